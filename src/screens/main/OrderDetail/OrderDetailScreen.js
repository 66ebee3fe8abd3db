import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Header,
  List,
  Notice,
  ResourceView,
  Screen,
  Skeleton,
  TotalsCard,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {formatDateTime} from '../../../utils/dates';
import {parseMoney} from '../../../utils/money';
import {OrderActions, hasOrderActions} from './OrderActions';
import {OrderLineRow} from './OrderLineRow';
import {OrderPartiesCard} from './OrderPartiesCard';
import {OrderProgressCard} from './OrderProgressCard';

const OrderDetailScreen = observer(({route}) => {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const store = useWorkspaceStore(OrderBookStore);
  const resource = useMemo(() => store.createDetail(orderId), [store, orderId]);
  const order = resource.data;

  return (
    <Screen
      header={
        <Header
          title={t('orderDetail.title', {number: order?.number ?? ''})}
          subtitle={order && formatDateTime(order.bookedAt)}
        />
      }
      footer={
        order && hasOrderActions(order) && <OrderActions order={order} />
      }>
      <ResourceView
        resource={resource}
        skeleton={<Skeleton hasTile count={4} />}>
        {({lines, note, gross, discount, net, currency}) => (
          <List
            isGrouped
            items={lines}
            keyExtractor={line => line.productId}
            onRefresh={resource.load}
            header={<OrderProgressCard order={order} />}
            renderItem={line => (
              <OrderLineRow line={line} currency={currency} />
            )}
            footer={
              <>
                {note && <Notice icon="text-box-outline" text={note} />}
                <TotalsCard
                  gross={parseMoney(gross)}
                  discount={parseMoney(discount)}
                  net={parseMoney(net)}
                  currency={currency}
                />
                <OrderPartiesCard order={order} />
              </>
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
});

export default OrderDetailScreen;
