import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Icon,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
} from '../../../components';
import {useServices} from '../../../hooks';
import {hasPin} from '../../../utils/distance';

export const PinCard = ({retailer}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useServices();
  const {name, lat, lng} = retailer;
  const openEditor = () => navigation.navigate('RetailerPin', {retailer});
  return (
    <ListCard>
      {hasPin(retailer) ? (
        <ListRow
          leading={<IconTile icon="map-marker-outline" />}
          title={t('pin.title')}
          subtitle={t('pin.isSet')}
          trailing={<Icon name="pencil-outline" size={20} color="muted" />}
          action={
            <IconButton
              icon="directions"
              tone="primary"
              label={t('pin.openMaps')}
              onPress={() => links.openMaps({lat, lng, label: name})}
            />
          }
          onPress={openEditor}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="map-marker-plus-outline" tone="warning" />}
          title={t('pin.set')}
          subtitle={t('pin.missingHint')}
          onPress={openEditor}
        />
      )}
    </ListCard>
  );
};
