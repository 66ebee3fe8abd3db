import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../../hooks';
import {isOpen} from '../../../models/delivery/delivery';
import {describeOutcome} from '../../../models/delivery/delivery-labels';
import {radii, useColors} from '../../../theme';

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
