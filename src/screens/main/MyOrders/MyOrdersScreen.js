import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  EmptyState,
  Header,
  OrderCard,
  PagedListView,
  PlacedOrderCard,
  Screen,
  SearchField,
  Toolbar,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {formatAge} from '../../../utils/dates';
import {formatAmount} from '../../../utils/format-number';

const MyOrdersScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const isRetailer = useWorkspace().membership.role === 'retailer';
  const store = useWorkspaceStore(OrderBookStore);
  const list = useMemo(() => store.createList(), [store]);

  // An order whose reply was lost is on the server and still in the queue.
  const listedClientIds = new Set(list.items.map(order => order.clientId));
  const queuedCards = store.queuedItems
    .filter(item => !listedClientIds.has(item.clientId))
    .map(({clientId, summary, payload, createdAt, error}) => (
      <OrderCard
        key={clientId}
        title={isRetailer ? summary.distributor.name : summary.retailer.name}
        amount={formatAmount(payload.expectedNet, summary.currency)}
        details={[
          t('common.itemCount', {count: summary.lines.length}),
          formatAge(createdAt),
        ]}
        badge={
          error ? (
            <Badge tone="danger" text={t('sync.failed')} />
          ) : (
            <Badge icon="clock-outline" text={t('sync.waiting')} />
          )
        }
        onPress={() => navigation.navigate('SyncStatus')}
      />
    ));

  return (
    <Screen header={<Header title={t('tabs.MyOrdersTab')} />}>
      {!list.isEmpty && (
        <Toolbar>
          <SearchField
            list={list}
            placeholder={
              isRetailer ? t('orders.searchByNumber') : t('orders.search')
            }
          />
        </Toolbar>
      )}
      <PagedListView
        list={list}
        header={queuedCards.length > 0 && queuedCards}
        isHeaderContent
        renderItem={order => (
          <PlacedOrderCard
            order={order}
            title={isRetailer ? order.distributorName : order.retailerName}
          />
        )}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t('orders.emptyTitle')}
            message={t('orders.emptyMessage')}
            onRefresh={list.load}>
            {isRetailer && (
              <Button
                title={t('cart.browse')}
                onPress={() => navigation.navigate('ShopTab')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
});

export default MyOrdersScreen;
