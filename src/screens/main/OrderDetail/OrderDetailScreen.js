import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Header,
  IconButton,
  List,
  Notice,
  ResourceView,
  Screen,
  Skeleton,
  TotalsCard,
  ValueRow,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {findDeliveryProof} from '../../../models/order/order-history';
import {formatDateTime} from '../../../utils/dates';
import {formatAmount} from '../../../utils/format-number';
import {parseMoney} from '../../../utils/money';
import {runWithToast} from '../../../utils/toasts';
import {OrderAgainButton, canOrderAgain} from '../Cart/OrderAgainButton';
import {DeliveryProofCard} from './DeliveryProofCard';
import {OrderActions, hasOrderActions} from './OrderActions';
import {OrderHistoryCard} from './OrderHistoryCard';
import {OrderLineRow} from './OrderLineRow';
import {OrderPartiesCard} from './OrderPartiesCard';
import {OrderProgressCard} from './OrderProgressCard';
import {UnassignedOrderState} from './UnassignedOrderState';

const OrderDetailScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const store = useWorkspaceStore(OrderBookStore);
  const resource = useMemo(() => store.createDetail(orderId), [store, orderId]);
  const order = resource.data;
  const proof = order && findDeliveryProof(order);
  const {membership} = useWorkspace();
  const isBuyer = canOrderAgain(membership);
  if (membership.role === 'delivery' && resource.error?.status === 404) {
    return <UnassignedOrderState resource={resource} />;
  }

  return (
    <Screen
      header={
        <Header
          title={t('orderDetail.title', {number: order?.number ?? ''})}
          subtitle={order && formatDateTime(order.bookedAt)}
          action={
            order && (
              <IconButton
                icon="share-variant-outline"
                label={t('orderDetail.share')}
                onPress={() => runWithToast(() => store.shareOrder(order))}
              />
            )
          }
        />
      }
      footer={
        order &&
        (isBuyer || hasOrderActions(order)) && (
          <>
            <OrderActions order={order} />
            {isBuyer && <OrderAgainButton order={order} />}
          </>
        )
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
                {order.allowedActions.includes('edit') && (
                  <Button
                    compact
                    variant="secondary"
                    icon="pencil-outline"
                    title={t('editQuantities.title')}
                    onPress={() =>
                      navigation.navigate('EditQuantities', {order})
                    }
                  />
                )}
                {note && <Notice icon="text-box-outline" text={note} />}
                <TotalsCard
                  gross={parseMoney(gross)}
                  discount={parseMoney(discount)}
                  net={parseMoney(net)}
                  currency={currency}>
                  {order.status === 'partially_delivered' && (
                    <ValueRow
                      isTotal
                      color="warning"
                      label={t('delivery.deliveredValue')}
                      value={formatAmount(order.deliveredNet, currency)}
                    />
                  )}
                </TotalsCard>
                {proof && (
                  <DeliveryProofCard
                    proof={proof}
                    retailerName={order.retailerName}
                  />
                )}
                <OrderPartiesCard order={order} />
                <OrderHistoryCard order={order} />
              </>
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
});

export default OrderDetailScreen;
