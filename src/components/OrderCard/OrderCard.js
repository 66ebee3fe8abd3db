import {StyleSheet} from 'react-native';
import {Card} from '../Card/Card';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/** An order in a list. `details` are joined into one caption; `children` are its buttons. */
export const OrderCard = ({
  title,
  amount,
  isVoid,
  details,
  badge,
  onPress,
  children,
}) => (
  <Card style={styles.card}>
    <Touchable onPress={onPress} style={styles.summary}>
      <Row>
        <Text variant="rowTitle" numberOfLines={1} style={styles.grow}>
          {title}
        </Text>
        <Text
          variant="rowTitle"
          color={isVoid ? 'muted' : 'primary'}
          style={isVoid && styles.voidAmount}>
          {amount}
        </Text>
      </Row>
      <Row>
        <Text variant="caption" numberOfLines={2} style={styles.grow}>
          {details.join(' · ')}
        </Text>
        {badge}
      </Row>
    </Touchable>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: 14},
  summary: {gap: 6},
  grow: {flex: 1},
  voidAmount: {textDecorationLine: 'line-through'},
});
