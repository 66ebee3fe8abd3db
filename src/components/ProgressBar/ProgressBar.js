import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme';

/** Decorative: the text beside it states the figure. `progress` runs from 0 to 1. */
export const ProgressBar = ({
  progress,
  tone = 'primary',
  trackColor = 'mutedTint',
}) => {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View
        style={[
          styles.bar,
          {width: `${100 * progress}%`, backgroundColor: colors[tone]},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({bar: {height: 6, borderRadius: 3}});
