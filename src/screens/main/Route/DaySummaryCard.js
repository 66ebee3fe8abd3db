import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {HeroCard, HeroFigure, ProgressBar, Row} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {formatCurrency, formatNumber} from '../../../utils/format-number';

export const DaySummaryCard = observer(({day}) => {
  const {t} = useTranslation();
  const {currency} = useWorkspace().membership;
  const {stops, records} = day;
  const visitedCount = stops.filter(stop => stop.visit).length;
  const hasStops = stops.length > 0;
  return (
    <HeroCard>
      <Row spread wrap>
        <HeroFigure
          label={t('route.visited')}
          value={
            hasStops
              ? t('route.progress', {visitedCount, stopCount: stops.length})
              : formatNumber(records.visits.length)
          }
        />
        <HeroFigure
          label={t('route.orders')}
          value={formatNumber(records.orders.length)}
        />
        <HeroFigure
          label={t('route.bookedToday')}
          value={formatCurrency(day.bookedValue, currency, {trimZeros: true})}
        />
      </Row>
      {hasStops && (
        <ProgressBar
          progress={visitedCount / stops.length}
          tone="onHero"
          trackColor="heroTrack"
        />
      )}
    </HeroCard>
  );
});
