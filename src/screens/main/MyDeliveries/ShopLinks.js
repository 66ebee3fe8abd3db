import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';
import {useServices} from '../../../hooks';

export const CallShopButton = ({stop, ...props}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <IconButton
      icon="phone-outline"
      label={t('common.call', {name: stop.retailerName})}
      onPress={() => links.callPhone(stop.retailerPhone)}
      {...props}
    />
  );
};

/** Opens the phone's maps app. A shop without a pin has no button. */
export const DirectionsButton = ({stop, ...props}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  const {retailerLat: lat, retailerLng: lng, retailerName: label} = stop;
  return lat === null ? null : (
    <IconButton
      icon="directions"
      label={t('delivery.directions', {name: label})}
      onPress={() => links.openMaps({lat, lng, label})}
      {...props}
    />
  );
};
