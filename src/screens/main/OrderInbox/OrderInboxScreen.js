import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  HomeHeader,
  PagedListView,
  PlacedOrderCard,
  Toolbar,
} from '../../../components';
import {useResourceWatch, useWorkspace} from '../../../hooks';
import {OrderBrowser} from '../../../models/order/order-browser';
import {formatAmount} from '../../../utils/format-number';
import {OrderFilters} from '../Orders/OrderFilters';
import {OrderSelectionLayout} from '../OrderSelection/OrderSelectionLayout';
import {SelectionBar} from '../OrderSelection/SelectionBar';
import {useOrderSelection} from '../OrderSelection/use-order-selection';
import {EmptyInbox} from './EmptyInbox';
import {InboxOrderCard} from './InboxOrderCard';

const SELECTABLE_FILTERS = ['new', 'accepted', 'dispatched'];

const OrderInboxScreen = observer(() => {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const [browser] = useState(() => new OrderBrowser(workspace, 'new'));
  const {list, statusFilter, party} = browser;
  const selection = useOrderSelection(list);
  useResourceWatch(browser.counts);
  useEffect(() => browser.reloadCountsOnFilterChange(), [browser]);

  const summary = [
    t('inbox.orderCount', {
      count: browser.getCount(statusFilter) ?? list.items.length,
    }),
    ...browser.totals.map(({amount, currency}) =>
      formatAmount(amount, currency, {trimZeros: true}),
    ),
  ].join(' · ');

  return (
    <OrderSelectionLayout selection={selection} header={<HomeHeader />}>
      <Toolbar>
        <OrderFilters
          browser={browser}
          partyTitle={t('inbox.filterByCompany')}
        />
        {list.items.length > 0 && (
          <SelectionBar
            selection={selection}
            summary={summary}
            isSelectable={SELECTABLE_FILTERS.includes(statusFilter)}
          />
        )}
      </Toolbar>
      <PagedListView
        key={`${statusFilter}:${party?.id}`}
        list={list}
        renderItem={order =>
          selection.isActive ? (
            <PlacedOrderCard order={order} {...selection.getCardProps(order)} />
          ) : (
            <InboxOrderCard order={order} />
          )
        }
        emptyState={<EmptyInbox browser={browser} />}
      />
    </OrderSelectionLayout>
  );
});

export default OrderInboxScreen;
