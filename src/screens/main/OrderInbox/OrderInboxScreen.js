import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chips,
  EmptyState,
  HomeHeader,
  PagedListView,
  Screen,
  SearchField,
  Toolbar,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {InboxOrderCard} from './InboxOrderCard';

const STATUSES_BY_FILTER = {
  new: ['submitted'],
  accepted: ['accepted'],
  dispatched: ['dispatched'],
  delivered: ['delivered', 'partially_delivered'],
  closed: ['rejected', 'cancelled'],
  all: [],
};

const OrderInboxScreen = () => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(OrderBookStore);
  const [filter, setFilter] = useState('new');
  const list = useMemo(
    () => store.createList({status: STATUSES_BY_FILTER[filter]}),
    [store, filter],
  );

  return (
    <Screen header={<HomeHeader />}>
      <Toolbar>
        <SearchField list={list} placeholder={t('orders.search')} />
        <Chips
          options={Object.keys(STATUSES_BY_FILTER).map(value => ({
            value,
            label: t(`inbox.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <PagedListView
        key={filter}
        list={list}
        renderItem={order => <InboxOrderCard order={order} />}
        emptyState={
          <EmptyState
            icon="inbox-outline"
            title={
              filter === 'new' ? t('inbox.noNewTitle') : t('inbox.emptyTitle')
            }
            message={t('inbox.emptyMessage')}
            onRefresh={list.load}
          />
        }
      />
    </Screen>
  );
};

export default OrderInboxScreen;
