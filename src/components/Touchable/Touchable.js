import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that shows the press: it dims, and with `shrinksOnPress` also shrinks slightly. */
export const Touchable = ({
  role = 'button',
  label,
  shrinksOnPress,
  disabled,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && (shrinksOnPress ? styles.scaled : styles.dimmed),
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  dimmed: {opacity: 0.6},
  scaled: {opacity: 0.88, transform: [{scale: 0.97}]},
  disabled: {opacity: 0.45},
});
