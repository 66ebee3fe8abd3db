import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  Text,
} from '../../../components';
import {
  useAccount,
  useIsNarrow,
  useQueueOutcome,
  useWorkspace,
} from '../../../hooks';
import {SalesDayStore} from '../../../models/visit/sales-day-store';
import {getErrorMessage} from '../../../utils/errors';
import {formatAmount} from '../../../utils/format-number';
import {CheckOutButton} from '../Visit/CheckOutButton';

const PlacedOrderRow = observer(({item, onOpen}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const order = useAccount().syncQueue.sentRecords.get(item.clientId);
  const {companyName, currency, lines} = item.summary;
  return (
    <ListRow
      leading={!isNarrow && <IconTile icon="receipt-text-outline" />}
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

/** During a visit to the shop `retailerId`, checking out is the usual next step. */
const DoneButtons = observer(({retailerId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  if (workspace.membership.role === 'retailer') {
    return (
      <Button
        grow
        title={t('common.done')}
        onPress={() => navigation.popTo('Tabs', {screen: 'MyOrdersTab'})}
      />
    );
  }
  const {openVisit} = workspace.getStore(SalesDayStore);
  const goBack = () => navigation.goBack();
  return openVisit?.retailerId === retailerId ? (
    <>
      <Button
        variant="secondary"
        title={t('visit.backToVisit')}
        onPress={goBack}
      />
      <CheckOutButton visit={openVisit} />
    </>
  ) : (
    <Button grow title={t('common.done')} onPress={goBack} />
  );
});

/** Follows the queued orders `route.params.items` until the server has them. */
const OrderPlacedScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {items} = route.params;
  const {outcome, error, iconProps} = useQueueOutcome(items);
  const distributor = items[0].summary.distributor.name;

  const footer = error ? (
    <Button
      grow
      title={t('orderPlaced.review')}
      onPress={() => navigation.replace('SyncStatus')}
    />
  ) : (
    <DoneButtons retailerId={items[0].payload.retailerId} />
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
