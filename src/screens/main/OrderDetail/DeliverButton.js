import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {isOpen} from '../../../models/delivery/delivery';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';

/** Opens the executive's stop for `orderId`, or Sync status if its outcome is in the queue. */
export const DeliverButton = observer(({orderId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stops = useWorkspaceStore(DeliveryRunStore).stops.filter(
    stop => stop.orderId === orderId,
  );
  const openStop = stops.find(isOpen);
  if (!openStop && stops.some(stop => stop.queuedItem)) {
    return (
      <Button
        grow
        icon="cloud-upload-outline"
        title={t('delivery.showUnsent')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    );
  }
  return (
    <Button
      grow
      disabled={!openStop}
      title={t('delivery.deliver')}
      onPress={() =>
        navigation.replace('DeliveryDetail', {deliveryId: openStop.id})
      }
    />
  );
});
