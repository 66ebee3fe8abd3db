import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  Text,
} from '../../../components';
import {useAccount, useQueueOutcome, useWorkspace} from '../../../hooks';
import {getErrorMessage} from '../../../utils/errors';
import {formatAmount} from '../../../utils/format-number';

const PlacedOrderRow = observer(({item, onOpen}) => {
  const {t} = useTranslation();
  const order = useAccount().syncQueue.sentRecords.get(item.clientId);
  const {companyName, currency, lines} = item.summary;
  return (
    <ListRow
      title={order?.number ?? companyName}
      subtitle={t('common.itemCount', {count: lines.length})}
      trailing={
        <Text variant="rowTitle">
          {formatAmount(order?.net ?? item.payload.expectedNet, currency)}
        </Text>
      }
      onPress={order && (() => onOpen(order.id))}
    />
  );
});

/** Follows the queued orders `route.params.items` until the server has them. */
const OrderPlacedScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {role} = useWorkspace().membership;
  const {items} = route.params;
  const {outcome, error, iconProps} = useQueueOutcome(items);
  const distributor = items[0].summary.distributor.name;

  const finish = () =>
    role === 'retailer'
      ? navigation.popTo('Tabs', {screen: 'MyOrdersTab'})
      : navigation.goBack();
  const footer = error ? (
    <Button
      grow
      title={t('orderPlaced.review')}
      onPress={() => navigation.replace('SyncStatus')}
    />
  ) : (
    <Button grow title={t('common.done')} onPress={finish} />
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        {...iconProps}
        title={t(`orderPlaced.${outcome}Title`)}
        message={
          error
            ? getErrorMessage(error)
            : t(`orderPlaced.${outcome}Message`, {distributor})
        }>
        <ListCard>
          {items.map(item => (
            <PlacedOrderRow
              key={item.clientId}
              item={item}
              onOpen={orderId => navigation.replace('OrderDetail', {orderId})}
            />
          ))}
        </ListCard>
      </EmptyState>
    </Screen>
  );
});

export default OrderPlacedScreen;
