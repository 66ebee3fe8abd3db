import {createStyles, shadows, spacing} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';

/** The floating add button. The list under it takes `hasFloatingControl`. */
export const AddButton = ({label, onPress}) => (
  <Touchable
    shrinksOnPress
    label={label}
    onPress={onPress}
    style={useStyles().button}>
    <Icon name="plus" size={28} color="onPrimary" />
  </Touchable>
);

const useStyles = createStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.screen,
    padding: 14,
    borderRadius: 28,
    backgroundColor: colors.primary,
    boxShadow: shadows.hero,
  },
}));
