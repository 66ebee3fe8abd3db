import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, HeroCard, Row, Text} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {createStyles} from '../../../theme';
import {formatCurrency, formatNumber} from '../../../utils/format-number';

const Figure = ({label, value}) => (
  <Column gap={2} accessible aria-label={`${label} ${value}`}>
    <Text variant="caption" color="onHero">
      {label}
    </Text>
    <Text variant="figure" color="onHero">
      {value}
    </Text>
  </Column>
);

export const DaySummaryCard = observer(({day}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {currency} = useWorkspace().membership;
  const {stops, records} = day;
  const visitedCount = stops.filter(stop => stop.visit).length;
  const hasStops = stops.length > 0;
  return (
    <HeroCard>
      <Row spread wrap>
        <Figure
          label={t('route.visited')}
          value={
            hasStops
              ? t('route.progress', {visitedCount, stopCount: stops.length})
              : formatNumber(records.visits.length)
          }
        />
        <Figure
          label={t('route.orders')}
          value={formatNumber(records.orders.length)}
        />
        <Figure
          label={t('route.bookedToday')}
          value={formatCurrency(day.bookedValue, currency, {trimZeros: true})}
        />
      </Row>
      {hasStops && (
        <View aria-hidden style={styles.track}>
          <View
            style={[
              styles.bar,
              {width: `${(100 * visitedCount) / stops.length}%`},
            ]}
          />
        </View>
      )}
    </HeroCard>
  );
});

const useStyles = createStyles(colors => ({
  track: {marginTop: 2, borderRadius: 3, backgroundColor: colors.heroTrack},
  bar: {height: 6, borderRadius: 3, backgroundColor: colors.onHero},
}));
