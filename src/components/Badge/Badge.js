import {StyleSheet} from 'react-native';
import {radii, useColors} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

export const Badge = ({text, tone = 'muted', icon}) => (
  <Row
    gap={4}
    style={[styles.badge, {backgroundColor: useColors()[`${tone}Tint`]}]}>
    {icon && <Icon name={icon} size={14} color={tone} />}
    <Text variant="badge" color={tone} numberOfLines={1}>
      {text}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 8, paddingVertical: 4, borderRadius: radii.badge},
});
