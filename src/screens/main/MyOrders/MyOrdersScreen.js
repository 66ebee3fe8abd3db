import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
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
import {MyOrdersStore} from '../../../models/order/my-orders-store';
import {formatAge} from '../../../utils/dates';
import {formatAmount} from '../../../utils/format-number';
import {SyncBadge} from '../SyncStatus/SyncBadge';

const QueuedOrderCard = ({
  item: {summary, payload, createdAt, error},
  ...props
}) => {
  const {t} = useTranslation();
  return (
    <OrderCard
      amount={formatAmount(payload.expectedNet, summary.currency)}
      details={[
        t('common.itemCount', {count: summary.lines.length}),
        formatAge(createdAt),
      ]}
      badge={<SyncBadge hasFailed={Boolean(error)} />}
      {...props}
    />
  );
};

const MyOrdersScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const isRetailer = useWorkspace().membership.role === 'retailer';
  const store = useWorkspaceStore(MyOrdersStore);
  const isSearching = store.searchResults.searchText.trim() !== '';
  const list = isSearching ? store.searchResults : store.list;

  const queuedCards = store.queuedItems.map(item => (
    <QueuedOrderCard
      key={item.clientId}
      item={item}
      title={
        isRetailer ? item.summary.distributor.name : item.summary.retailer.name
      }
      onPress={() => navigation.navigate('SyncStatus')}
    />
  ));

  return (
    <Screen header={<Header title={t('tabs.MyOrdersTab')} />}>
      {!list.isEmpty && (
        <Toolbar>
          <SearchField
            list={store.searchResults}
            placeholder={
              isRetailer ? t('orders.searchByNumber') : t('inbox.search')
            }
          />
        </Toolbar>
      )}
      <PagedListView
        list={list}
        header={!isSearching && queuedCards.length > 0 && queuedCards}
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
            {isRetailer ? (
              <Button
                title={t('cart.browse')}
                onPress={() => navigation.navigate('ShopTab')}
              />
            ) : (
              <Button
                title={t('route.findRetailer')}
                onPress={() => navigation.navigate('SalesRetailersTab')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
});

export default MyOrdersScreen;
