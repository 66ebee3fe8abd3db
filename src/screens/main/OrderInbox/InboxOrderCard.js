import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge, Button, PlacedOrderCard, Row} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {spacing} from '../../../theme';
import {runWithToast} from '../../../utils/toasts';

const CHANNEL_ICONS = {retailer: 'store-outline', sales: 'account-outline'};

/** An order with the button for its next step, if that takes one tap. */
export const InboxOrderCard = ({order}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useWorkspaceStore(OrderBookStore);
  const {id, number, channel, allowedActions} = order;
  const nextStep = [
    {
      action: 'accept',
      title: t('common.accept'),
      label: t('inbox.acceptOrder', {number}),
      onPress: () =>
        runWithToast(
          () => store.acceptOrder(id),
          t('orderDetail.acceptedToast', {number}),
        ),
    },
    {
      action: 'dispatch',
      title: t('orderDetail.dispatch'),
      label: t('inbox.dispatchOrder', {number}),
      onPress: () =>
        runWithToast(
          () => store.dispatchOrder(id),
          t('orderDetail.dispatchedToast', {number}),
        ),
    },
  ].find(step => allowedActions.includes(step.action));

  if (!nextStep) {
    return <PlacedOrderCard order={order} />;
  }
  return (
    <PlacedOrderCard
      order={order}
      {...(order.status === 'submitted' && {
        badge: (
          <Badge
            icon={CHANNEL_ICONS[channel]}
            text={t(`orderChannel.${channel}`)}
          />
        ),
      })}>
      {/* The key keeps a spinner from moving to the next order when the list recycles a card. */}
      <Row key={id} gap={spacing.gap}>
        <Button
          grow
          compact
          variant="secondary"
          title={t('inbox.review')}
          label={t('inbox.reviewOrder', {number})}
          onPress={() => navigation.navigate('OrderDetail', {orderId: id})}
        />
        <Button
          grow
          compact
          title={nextStep.title}
          label={nextStep.label}
          onPress={nextStep.onPress}
        />
      </Row>
    </PlacedOrderCard>
  );
};
