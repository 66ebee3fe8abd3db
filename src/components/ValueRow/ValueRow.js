import {StyleSheet} from 'react-native';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

/** A label with its value opposite. */
export const ValueRow = ({label, value, color, isTotal}) => (
  <Row spread accessible aria-label={`${label} ${value}`}>
    <Text variant={isTotal ? 'rowTitle' : 'body'}>{label}</Text>
    <Text
      variant={isTotal ? 'figure' : 'body'}
      color={color}
      align="right"
      style={styles.value}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({value: {flexShrink: 1}});
