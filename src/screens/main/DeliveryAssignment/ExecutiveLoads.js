import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Avatar, Card, Column, Row, Text} from '../../../components';
import {describeLoad} from '../../../models/delivery/delivery-labels';
import {createStyles, spacing} from '../../../theme';

/** One card for each executive. A press shows that executive's orders. */
export const ExecutiveLoads = ({executives, selectedUserId, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {executives.map(executive => {
        const {userId, name, active} = executive;
        const isSelected = userId === selectedUserId;
        return (
          <Card
            key={userId}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onPress(userId)}
            style={[styles.card, isSelected && styles.selected]}>
            <Row>
              <Avatar
                name={name}
                tone={active ? 'violet' : 'muted'}
                size={36}
              />
              <Column gap={0} style={styles.texts}>
                <Text variant="rowTitle" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="caption" color={active ? 'muted' : 'danger'}>
                  {active
                    ? describeLoad(executive)
                    : `${t('common.inactive')} · ${describeLoad(executive)}`}
                </Text>
              </Column>
            </Row>
          </Card>
        );
      })}
    </ScrollView>
  );
};

const useStyles = createStyles(colors => ({
  scroller: {flexGrow: 0, marginHorizontal: -spacing.screen},
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: 4,
  },
  card: {
    minWidth: 172,
    maxWidth: 260,
    padding: 11,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selected: {borderColor: colors.primary},
  texts: {flexShrink: 1},
}));
