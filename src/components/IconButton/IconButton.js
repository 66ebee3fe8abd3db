import {StyleSheet} from 'react-native';
import {sizes} from '../../theme';
import {Icon} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {Touchable} from '../Touchable/Touchable';

/** With `tone`, the icon sits on a tinted square. */
export const IconButton = ({
  icon,
  label,
  size = 24,
  color,
  tone,
  style,
  children,
  ...props
}) => (
  <Touchable label={label} style={[styles.button, style]} {...props}>
    {tone ? (
      <IconTile icon={icon} tone={tone} />
    ) : (
      <Icon name={icon} size={size} color={color} />
    )}
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
