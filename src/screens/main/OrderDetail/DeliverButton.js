import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';

/** Takes an executive from an order, such as one opened from a notification, to its stop. */
export const DeliverButton = observer(({orderId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stop = useWorkspaceStore(DeliveryRunStore).openStops.find(
    openStop => openStop.orderId === orderId,
  );
  return (
    <Button
      grow
      disabled={!stop}
      title={t('delivery.deliver')}
      onPress={() =>
        navigation.replace('DeliveryDetail', {deliveryId: stop.id})
      }
    />
  );
});
