import {ScrollView, View} from 'react-native';
import {createStyles, sizes, spacing} from '../../theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

export const Chip = ({label, isSelected, role = 'radio', onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

/** One choice among `options`, each `{value, label}`. They scroll sideways unless `wrap`. */
export const Chips = ({options, value, onChange, wrap}) => {
  const styles = useStyles();
  const chips = options.map(option => (
    <Chip
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return wrap ? (
    <View role="radiogroup" style={styles.wrapped}>
      {chips}
    </View>
  ) : (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {chips}
    </ScrollView>
  );
};

const useStyles = createStyles(colors => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.inner},
  // Reaches the edges of the padded screen or card around it.
  scroller: {
    flexGrow: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -4,
  },
  scrollerContent: {gap: spacing.inner, paddingHorizontal: spacing.screen},
}));
