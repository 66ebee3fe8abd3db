import {Children, Fragment, memo} from 'react';
import {View} from 'react-native';
import {createStyles, radii, shadows, spacing} from '../../theme';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

export const Divider = memo(() => <View style={useStyles().divider} />);

/** A padded surface. `accessory` sits opposite the `title`. */
export const Card = ({
  title,
  accessory,
  onPress,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.surface, styles.padded, style]}
      {...props}>
      {title && (
        <Row spread>
          <Text variant="rowTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </Container>
  );
};

/** A card of rows, with a divider between them. */
export const ListCard = ({children}) => {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.rows]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
};

/** One row of a virtualized list whose rows together look like a ListCard. */
export const ListCardSegment = ({isFirst, isLast, style, children}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        style,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: {padding: spacing.card, gap: spacing.gap},
  rows: {paddingHorizontal: spacing.card},
  title: {flexShrink: 1},
  divider: {height: 1, backgroundColor: colors.border},
  // A shadow would fall on the neighboring segment, so an outline takes its role.
  segment: {
    paddingHorizontal: spacing.card - 1,
    backgroundColor: colors.surface,
    borderColor: colors.mutedTint,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
