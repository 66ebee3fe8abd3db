import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  PagedListView,
  PlacedOrderCard,
  Screen,
  Toolbar,
} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {OrderBrowser} from '../../../models/order/order-browser';
import {formatAge} from '../../../utils/dates';
import {OrderFilters} from './OrderFilters';

const STATUS_FILTERS = [
  'all',
  'new',
  'accepted',
  'dispatched',
  'delivered',
  'closed',
];

/** A company's orders across its distributors. `route.params.statusFilter` presets the chips. */
const OrdersScreen = observer(({route}) => {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const [browser] = useState(
    () => new OrderBrowser(workspace, route.params?.statusFilter ?? 'all'),
  );
  const {list} = browser;

  return (
    <Screen header={<Header title={t('menu.Orders')} />}>
      <Toolbar>
        <OrderFilters
          browser={browser}
          partyTitle={t('inbox.filterByDistributor')}
          statusFilters={STATUS_FILTERS}
        />
      </Toolbar>
      <PagedListView
        key={`${browser.statusFilter}:${browser.party?.id}`}
        list={list}
        renderItem={order => (
          <PlacedOrderCard
            order={order}
            details={[
              order.number,
              order.distributorName,
              formatAge(order.bookedAt),
            ]}
          />
        )}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            onRefresh={list.load}
          />
        }
      />
    </Screen>
  );
});

export default OrdersScreen;
