import {StyleSheet} from 'react-native';
import {
  Column,
  Header,
  Illustration,
  Screen,
  ScreenContent,
  Text,
} from '../../components';
import {useIsShort} from '../../hooks';

/** A step of signing in: an illustration, a title and one sentence above the controls. */
export const AuthLayout = ({icon, title, message, children}) => (
  <Screen header={<Header title="" />}>
    <ScreenContent style={styles.content}>
      {!useIsShort() && <Illustration icon={icon} />}
      <Column gap={8}>
        <Text variant="figure" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </ScreenContent>
  </Screen>
);

const styles = StyleSheet.create({content: {gap: 16, paddingHorizontal: 24}});
