import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** Lays out children vertically. `grow` fills the free space of the parent. */
export const Column = ({gap = spacing.gap, grow, style, ...props}) => (
  <View style={[{gap}, grow && styles.grow, style]} {...props} />
);

/** Lays out children horizontally, centered on the cross axis. */
export const Row = ({
  gap = spacing.inner,
  grow,
  spread,
  wrap,
  style,
  ...props
}) => (
  <View
    style={[
      styles.row,
      {gap},
      grow && styles.grow,
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  grow: {flex: 1},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});
