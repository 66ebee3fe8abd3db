import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Column, Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/**
 * A title and subtitle between `leading` and `trailing`. A pressable row without `trailing`
 * shows a chevron. `action` is a separate control, kept outside the row's own press target.
 */
export const ListRow = ({
  leading,
  title,
  subtitle,
  subtitleColor,
  trailing,
  action,
  onPress,
  children,
  ...props
}) => {
  const Container = onPress ? Touchable : Row;
  const hasChevron = onPress && trailing === undefined && !action;
  return (
    <Row>
      <Container onPress={onPress} style={styles.content} {...props}>
        {leading}
        <Column grow gap={1}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color={subtitleColor} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        {hasChevron ? (
          <Icon name="chevron-right" size={20} color="muted" />
        ) : (
          trailing
        )}
      </Container>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 12,
  },
});
