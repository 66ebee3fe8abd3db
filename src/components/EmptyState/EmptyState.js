import {StyleSheet} from 'react-native';
import {ScreenContent} from '../Screen/Screen';
import {Column} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Illustration} from './Illustration';

/** Fills the screen's body. `children` are its buttons. */
export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  onRefresh,
  children,
}) => (
  <ScreenContent onRefresh={onRefresh} style={styles.content}>
    <Illustration icon={icon} tone={tone} />
    <Column gap={8} style={styles.texts}>
      <Text variant="figure" role="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
    {children}
  </ScreenContent>
);

const styles = StyleSheet.create({
  content: {justifyContent: 'center', paddingHorizontal: 40},
  texts: {marginTop: 4, marginBottom: 12},
});
