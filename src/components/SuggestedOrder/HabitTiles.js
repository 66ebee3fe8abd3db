import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrow} from '../../hooks';
import {spacing} from '../../theme';
import {formatDaysAgo} from '../../utils/dates';
import {formatCurrency} from '../../utils/format-number';
import {parseMoney, roundToWholeAmount} from '../../utils/money';
import {Card} from '../Card/Card';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

const Tile = ({label, value}) => {
  const isNarrow = useIsNarrow();
  return (
    <Card
      accessible
      aria-label={`${label} ${value}`}
      style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Text variant="caption">{label}</Text>
      <Text variant={isNarrow ? 'label' : 'rowTitle'} color="title">
        {value}
      </Text>
    </Card>
  );
};

/** When a shop last ordered, for how much it usually does, and how often. */
export const HabitTiles = ({habits}) => {
  const {t} = useTranslation();
  const {lastOrderDate, usualNet, currency, intervalDays} = habits;
  const usualAmount = roundToWholeAmount(parseMoney(usualNet));
  return (
    <Row wrap gap={spacing.inner} style={styles.tiles}>
      <Tile
        label={t('suggestions.lastOrder')}
        value={formatDaysAgo(lastOrderDate)}
      />
      <Tile
        label={t('suggestions.usualValue')}
        value={formatCurrency(usualAmount, currency, {trimZeros: true})}
      />
      <Tile
        label={t('suggestions.interval')}
        value={
          intervalDays ? t('suggestions.dayCount', {count: intervalDays}) : '–'
        }
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {flexGrow: 1, gap: 2, padding: spacing.gap},
  narrowTile: {alignItems: 'center', paddingHorizontal: 4},
});
