import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Card} from '../Card/Card';
import {ChoiceIcon} from '../ChoiceRow/ChoiceRow';
import {Column, Row} from '../Stack/Stack';
import {joinDetails} from '../Text/join-details';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/**
 * An order in a list. `details` are joined into one caption; `children` are its buttons.
 * A boolean `isSelected` makes it a checkbox.
 */
export const OrderCard = ({
  title,
  amount,
  isVoid,
  details,
  badge,
  isSelected,
  onPress,
  children,
}) => {
  const isCheckbox = isSelected !== undefined;
  const Container = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Container
        {...(isCheckbox && {role: 'checkbox', 'aria-checked': isSelected})}
        onPress={onPress}
        style={styles.summary}>
        {isCheckbox && <ChoiceIcon role="checkbox" isSelected={isSelected} />}
        <Column grow gap={6}>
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
              {joinDetails(details)}
            </Text>
            {badge}
          </Row>
        </Column>
      </Container>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: 14},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  grow: {flex: 1},
  voidAmount: {textDecorationLine: 'line-through'},
});
