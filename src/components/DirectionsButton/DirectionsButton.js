import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks';
import {hasPin} from '../../utils/distance';
import {IconButton} from '../IconButton/IconButton';

/** Opens the maps app at a shop, if it has a pin. `isPlain` omits the tinted square, for a header. */
export const DirectionsButton = ({name, lat, lng, isPlain}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    hasPin({lat, lng}) && (
      <IconButton
        icon="directions"
        tone={isPlain ? undefined : 'primary'}
        label={t('delivery.directions', {name})}
        onPress={() => links.openMaps({lat, lng, label: name})}
      />
    )
  );
};
