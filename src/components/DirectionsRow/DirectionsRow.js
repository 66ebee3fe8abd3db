import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks';
import {IconTile} from '../IconTile/IconTile';
import {ListRow} from '../ListRow/ListRow';

/** A list row that opens the maps app at a shop's pin. */
export const DirectionsRow = ({name, lat, lng}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <ListRow
      leading={<IconTile icon="directions" />}
      title={t('visit.directions')}
      onPress={() => links.openMaps({lat, lng, label: name})}
    />
  );
};
