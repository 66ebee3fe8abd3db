import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  EmptyState,
  Header,
  Notice,
  OrderCard,
  PagedListView,
  Screen,
  SearchField,
  Toolbar,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {describeOutcome} from '../../../models/delivery/delivery-labels';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';
import {translateReason} from '../../../models/reason/preset-reasons';
import {formatDateTime} from '../../../utils/dates';
import {formatAmount} from '../../../utils/format-number';

const DeliveryHistoryScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const list = useWorkspaceStore(DeliveryRunStore).history;

  const renderDelivery = delivery => {
    const {orderId, failureReason} = delivery;
    // After a failed attempt the order is no longer the executive's to open.
    const isDelivered = delivery.status === 'delivered';
    return (
      <OrderCard
        title={delivery.retailerName}
        amount={
          isDelivered && formatAmount(delivery.deliveredNet, delivery.currency)
        }
        details={[
          delivery.orderNumber,
          formatDateTime(delivery.statusChangedAt),
        ]}
        badge={<Badge {...describeOutcome(delivery)} />}
        onPress={
          isDelivered
            ? () => navigation.navigate('OrderDetail', {orderId})
            : undefined
        }>
        {failureReason && (
          <Notice tone="warning" text={translateReason(failureReason)} />
        )}
      </OrderCard>
    );
  };

  return (
    <Screen header={<Header title={t('tabs.DeliveryHistoryTab')} />}>
      {!list.isEmpty && (
        <Toolbar>
          <SearchField list={list} placeholder={t('inbox.search')} />
        </Toolbar>
      )}
      <PagedListView
        list={list}
        renderItem={renderDelivery}
        emptyState={
          <EmptyState
            icon="history"
            title={t('delivery.noHistoryTitle')}
            message={t('delivery.noHistoryMessage')}
            onRefresh={list.load}
          />
        }
      />
    </Screen>
  );
});

export default DeliveryHistoryScreen;
