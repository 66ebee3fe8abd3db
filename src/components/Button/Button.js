import {useRef, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {createStyles, radii, sizes, useColors} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  dashed: 'primary',
  link: 'primary',
};

/**
 * While the promise that `onPress` returns is pending, shows a spinner and ignores taps.
 * `isLoading` shows the spinner for work that was started elsewhere.
 */
export const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  compact,
  grow,
  isLoading = false,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap before the next render.
  const isPendingRef = useRef(false);
  const isBusy = isPending || isLoading;
  const color = CONTENT_COLORS[variant];

  const handlePress = async () => {
    const result = isPendingRef.current ? null : onPress();
    if (result?.then) {
      isPendingRef.current = true;
      setIsPending(true);
      try {
        await result;
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    }
  };

  const textVariant =
    variant === 'link' ? 'label' : compact ? 'rowTitle' : 'button';
  return (
    <Touchable
      shrinksOnPress
      label={label}
      aria-busy={isBusy}
      hitSlop={compact ? 4 : 0}
      onPress={handlePress}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        grow && styles.grow,
        style,
      ]}
      {...props}>
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={textVariant}
        color={color}
        align="center"
        style={[styles.title, isBusy && styles.hidden]}>
        {title}
      </Text>
      {isBusy && (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      )}
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.control,
  },
  compact: {minHeight: 40},
  grow: {flex: 1},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.primaryTint},
  danger: {borderWidth: 1, borderColor: colors.danger},
  dashed: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary},
  link: {minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: 4},
  title: {flexShrink: 1},
  hidden: {opacity: 0},
  spinner: {position: 'absolute'},
}));
