import {StyleSheet} from 'react-native';
import {radii, useColors} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const DEFAULT_ICONS = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** A tinted line of text. `action` is `{title, onPress, role?, label?}`. */
export const Notice = ({
  text,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone] ?? 'information-outline',
  action,
  style,
}) => (
  <Row
    role={tone === 'danger' ? 'alert' : undefined}
    style={[
      styles.notice,
      {backgroundColor: useColors()[`${tone}Tint`]},
      style,
    ]}>
    <Icon name={icon} size={18} color={tone} />
    <Text variant="label" color={tone} style={styles.text}>
      {text}
    </Text>
    {action && (
      <Touchable
        role={action.role}
        label={action.label ?? action.title}
        onPress={action.onPress}
        hitSlop={15}>
        <Text variant="label" color={tone} style={styles.action}>
          {action.title}
        </Text>
      </Touchable>
    )}
  </Row>
);

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  text: {flex: 1},
  action: {textDecorationLine: 'underline'},
});
