import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CallButton,
  DirectionsRow,
  Header,
  ListCard,
  Notice,
  Screen,
  ScreenContent,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {
  calculateDeliveredLine,
  findCurrentStop,
  isOpen,
} from '../../../models/delivery/delivery';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';
import {hasPin} from '../../../utils/distance';
import {DeliveryConfirmation} from './DeliveryConfirmation';
import {DeliveryForm} from './DeliveryForm';
import {DeliveryLineRow} from './DeliveryLineRow';

/**
 * The open stop `route.params.deliveryId`, or that of the refused delivery `route.params.item`,
 * then the confirmation of its outcome.
 */
const DeliveryDetailScreen = observer(({route}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(DeliveryRunStore);
  const {deliveryId, item: refusedItem} = route.params;
  // A reassignment removes the stop from the store, and must not erase what was entered.
  const [stop, setStop] = useState(() =>
    refusedItem
      ? store.findEditableStop(refusedItem)
      : store.stops.find(({id}) => id === deliveryId),
  );
  const currentStop = findCurrentStop(store.stops, stop);
  if (currentStop && isOpen(currentStop) && currentStop !== stop) {
    setStop(currentStop);
  }
  // The next stop's card in My deliveries has its own directions button.
  const [isNextStop] = useState(stop.id === store.nextStop?.id);
  const [queuedItem, setQueuedItem] = useState(null);
  if (queuedItem) {
    return <DeliveryConfirmation item={queuedItem} />;
  }

  const headerProps = {
    title: stop.retailerName,
    subtitle: `${t('delivery.stopNumber', {number: stop.number, total: Math.max(store.stops.length, stop.number)})} · ${stop.orderNumber}`,
    headerAction: (
      <CallButton isPlain name={stop.retailerName} phone={stop.retailerPhone} />
    ),
  };
  const pin = {lat: stop.retailerLat, lng: stop.retailerLng};
  const notices = (
    <>
      {!currentStop && <Notice tone="danger" text={t('delivery.reassigned')} />}
      {stop.orderNote && (
        <Notice icon="text-box-outline" text={stop.orderNote} />
      )}
      {!isNextStop && !refusedItem && hasPin(pin) && (
        <ListCard>
          <DirectionsRow name={stop.retailerName} {...pin} />
        </ListCard>
      )}
    </>
  );
  if (stop.orderStatus === 'dispatched') {
    return (
      <DeliveryForm
        stop={stop}
        refusedItem={refusedItem}
        headerProps={headerProps}
        notices={notices}
        onQueued={setQueuedItem}
      />
    );
  }
  return (
    <Screen
      header={<Header {...headerProps} action={headerProps.headerAction} />}>
      <ScreenContent onRefresh={store.resource.load}>
        <Notice tone="warning" text={t('delivery.awaitingDispatch')} />
        {notices}
        <ListCard>
          {stop.lines.map(line => (
            <DeliveryLineRow
              key={line.productId}
              line={line}
              delivered={calculateDeliveredLine(line, {qty: line.qty})}
            />
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  );
});

export default DeliveryDetailScreen;
