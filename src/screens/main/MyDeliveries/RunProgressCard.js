import {useTranslation} from 'react-i18next';
import {HeroCard, HeroFigure, ProgressBar, Row} from '../../../components';
import {hasSyncError} from '../../../models/delivery/delivery';
import {formatNumber} from '../../../utils/format-number';

export const RunProgressCard = ({stops}) => {
  const {t} = useTranslation();
  const countStops = status =>
    stops.filter(stop => stop.status === status && !hasSyncError(stop)).length;
  const deliveredCount = countStops('delivered');
  const failedCount = countStops('failed');
  const remainingCount = stops.length - deliveredCount - failedCount;
  return (
    <HeroCard>
      <Row spread wrap>
        <HeroFigure
          label={t('orderStatus.delivered')}
          value={t('delivery.progress', {
            done: deliveredCount,
            total: stops.length,
          })}
        />
        <HeroFigure
          label={t('delivery.remaining')}
          value={formatNumber(remainingCount)}
        />
        <HeroFigure
          label={t('delivery.notDelivered')}
          value={formatNumber(failedCount)}
        />
      </Row>
      <ProgressBar
        progress={1 - remainingCount / stops.length}
        tone="onHero"
        trackColor="heroTrack"
      />
    </HeroCard>
  );
};
