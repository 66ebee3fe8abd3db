import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HeroCard, HeroFigure, ProgressBar, Row} from '../../../components';
import {useServices} from '../../../hooks';
import {hasSyncError, isOpen} from '../../../models/delivery/delivery';
import {describeOutcome} from '../../../models/delivery/delivery-labels';
import {radii, useColors} from '../../../theme';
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

export const RunMap = ({stops, nextStop}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const {MapView} = useServices();
  const getTone = stop => {
    if (!isOpen(stop)) {
      return describeOutcome(stop).tone;
    }
    return stop.id === nextStop?.id ? 'primary' : 'muted';
  };
  const pins = stops
    .filter(stop => stop.retailerLat !== null)
    .map(stop => ({
      id: stop.id,
      lat: stop.retailerLat,
      lng: stop.retailerLng,
      label: String(stop.number),
      title: t('delivery.pin', {number: stop.number, name: stop.retailerName}),
      color: colors[getTone(stop)],
    }));
  const openStop = deliveryId => {
    if (stops.some(stop => stop.id === deliveryId && isOpen(stop))) {
      navigation.navigate('DeliveryDetail', {deliveryId});
    }
  };
  return (
    pins.length > 0 && (
      <MapView
        pins={pins}
        line={pins}
        onPinPress={openStop}
        accessibilityLabel={t('delivery.map')}
        style={styles.map}
      />
    )
  );
};

const styles = StyleSheet.create({
  map: {height: 150, borderRadius: radii.card},
});
