import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../../hooks';
import {radii, useColors} from '../../../theme';
import {hasPin} from '../../../utils/distance';

// A pin holds two digits. The line still passes through the later stops.
const MAX_PIN_COUNT = 99;

export const RoutePreview = ({stops}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {MapView} = useServices();
  const line = stops.filter(hasPin);
  const pins = stops
    .slice(0, MAX_PIN_COUNT)
    .map(({id, name, lat, lng}, index) => ({
      id,
      lat,
      lng,
      title: name,
      label: String(index + 1),
      color: colors.primary,
    }));
  return line.length > 0 ? (
    <MapView
      accessibilityLabel={t('salesRoutes.map')}
      pins={pins}
      line={line}
      style={styles.map}
    />
  ) : null;
};

const styles = StyleSheet.create({
  map: {height: 200, borderRadius: radii.card},
});
