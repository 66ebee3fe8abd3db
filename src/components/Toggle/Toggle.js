import {View} from 'react-native';
import {useController} from 'react-hook-form';
import {createStyles} from '../../theme';
import {ListRow} from '../ListRow/ListRow';

/** A list row that is a switch as a whole. Other props go to ListRow. */
export const ToggleRow = ({value, onChange, ...props}) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
};

export const ToggleField = ({control, name, ...props}) => {
  const {field} = useController({control, name});
  return <ToggleRow value={field.value} onChange={field.onChange} {...props} />;
};

const useStyles = createStyles(colors => ({
  track: {
    width: 44,
    padding: 3,
    borderRadius: 13,
    backgroundColor: colors.muted,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
}));
