import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ListCard,
  ListRow,
  OrderStatusBadge,
  Section,
} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {formatDay} from '../../../utils/dates';
import {formatAmount} from '../../../utils/format-number';

export const RecentOrders = ({retailer: {recentOrders = []}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currency} = useWorkspace().membership;
  return (
    recentOrders.length > 0 && (
      <Section title={t('visit.lastOrders')}>
        <ListCard>
          {recentOrders.map(order => (
            <ListRow
              key={order.id}
              title={formatAmount(order.net, currency)}
              subtitle={`${formatDay(order.bookedAt)} · ${t('common.itemCount', {count: order.lineCount})}`}
              trailing={<OrderStatusBadge order={order} />}
              onPress={() =>
                navigation.navigate('OrderDetail', {orderId: order.id})
              }
            />
          ))}
        </ListCard>
      </Section>
    )
  );
};
