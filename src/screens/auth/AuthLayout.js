import {StyleSheet} from 'react-native';
import {
  Header,
  IllustratedHeading,
  Screen,
  ScreenContent,
} from '../../components';
import {useIsShort} from '../../hooks';

/** A step of signing in: an illustration, a title and one sentence above the controls. */
export const AuthLayout = ({children, ...headingProps}) => (
  <Screen header={<Header title="" />}>
    <ScreenContent style={styles.content}>
      <IllustratedHeading {...headingProps} hasIllustration={!useIsShort()} />
      {children}
    </ScreenContent>
  </Screen>
);

const styles = StyleSheet.create({content: {gap: 16, paddingHorizontal: 24}});
