import {StyleSheet} from 'react-native';
import {ScreenContent} from '../Screen/Screen';
import {IllustratedHeading} from './IllustratedHeading';

/** Fills the screen's body. `children` are its buttons; other props go to IllustratedHeading. */
export const EmptyState = ({onRefresh, children, ...props}) => (
  <ScreenContent onRefresh={onRefresh} style={styles.content}>
    <IllustratedHeading {...props} style={styles.heading} />
    {children}
  </ScreenContent>
);

const styles = StyleSheet.create({
  content: {justifyContent: 'center', paddingHorizontal: 40},
  heading: {marginBottom: 12},
});
