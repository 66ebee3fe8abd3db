import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isVoid} from '../../models/order/order';
import {formatAge} from '../../utils/dates';
import {formatAmount} from '../../utils/format-number';
import {OrderStatusBadge} from '../OrderStatusBadge/OrderStatusBadge';
import {OrderCard} from './OrderCard';

/** An order that the server holds. A press opens its detail. */
export const PlacedOrderCard = ({
  order,
  title = order.retailerName,
  details,
  ...props
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <OrderCard
      title={title}
      amount={formatAmount(order.deliveredNet ?? order.net, order.currency)}
      isVoid={isVoid(order)}
      details={
        details ?? [
          order.number,
          t('common.itemCount', {count: order.lineCount}),
          formatAge(order.bookedAt),
        ]
      }
      badge={<OrderStatusBadge order={order} />}
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
      {...props}
    />
  );
};
