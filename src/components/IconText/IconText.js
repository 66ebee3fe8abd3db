import {StyleSheet} from 'react-native';
import {Icon} from '../Icon/Icon';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

/** One line of caption after a small icon. */
export const IconText = ({icon, text}) => (
  <Row gap={6} style={styles.shrinkable}>
    <Icon name={icon} size={16} color="muted" />
    <Text variant="caption" numberOfLines={1} style={styles.shrinkable}>
      {text}
    </Text>
  </Row>
);

const styles = StyleSheet.create({shrinkable: {flexShrink: 1}});
