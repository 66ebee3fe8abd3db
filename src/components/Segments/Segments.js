import {createStyles, radii, shadows} from '../../theme';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/** A segmented control over `options`, each `{value, label}`. */
export const Segments = ({options, value, onChange}) => {
  const styles = useStyles();
  return (
    <Row gap={0} role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            hitSlop={{top: 5, bottom: 5}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'muted'}
              numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  track: {
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.mutedTint,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 2,
  },
  selected: {backgroundColor: colors.surface, boxShadow: shadows.raised},
}));
