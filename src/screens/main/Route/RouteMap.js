import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../../hooks';
import {radii, useColors} from '../../../theme';
import {hasPin} from '../../../utils/distance';
import {STOP_TONES} from './stop-labels';

export const RouteMap = ({stops, currentStopId}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const {MapView} = useServices();

  const getColor = ({id, status}) => {
    if (id === currentStopId) {
      return colors.primary;
    }
    return status === 'pending' ? colors.text : colors[STOP_TONES[status]];
  };
  const pins = stops
    .filter(stop => hasPin(stop.retailer))
    .map(stop => ({
      id: stop.id,
      lat: stop.retailer.lat,
      lng: stop.retailer.lng,
      label: String(stop.number),
      title: t('route.pin', {number: stop.number, name: stop.retailer.name}),
      color: getColor(stop),
    }));

  return (
    pins.length > 0 && (
      <MapView
        accessibilityLabel={t('route.map')}
        pins={pins}
        line={pins}
        onPinPress={id =>
          navigation.navigate('Visit', {
            retailer: stops.find(stop => stop.id === id).retailer,
          })
        }
        style={styles.map}
      />
    )
  );
};

const styles = StyleSheet.create({
  map: {height: 170, borderRadius: radii.card},
});
