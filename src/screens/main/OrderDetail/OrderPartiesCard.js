import {useTranslation} from 'react-i18next';
import {Avatar, CallButton, ListCard, ListRow} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {findOpenDelivery} from '../../../models/order/order-history';

const PartyRow = ({name, subtitle, phone, tone}) => (
  <ListRow
    leading={<Avatar name={name} tone={tone} />}
    title={name}
    subtitle={subtitle}
    action={phone && <CallButton name={name} phone={phone} />}
  />
);

/** The parties of the order other than the user's own organization. */
export const OrderPartiesCard = ({order}) => {
  const {t} = useTranslation();
  const {orgType} = useWorkspace().membership;
  const delivery = findOpenDelivery(order);
  return (
    <ListCard>
      {delivery && (
        <PartyRow
          name={delivery.deliveryUserName}
          subtitle={
            delivery.status === 'out'
              ? t('orderDetail.outForDelivery')
              : t('roles.delivery')
          }
          tone="violet"
        />
      )}
      {orgType !== 'retailer' && (
        <PartyRow
          name={order.retailerName}
          subtitle={t('roles.retailer')}
          phone={order.retailerPhone}
          tone="success"
        />
      )}
      {orgType !== 'distributor' && (
        <PartyRow
          name={order.distributorName}
          subtitle={
            orgType === 'retailer'
              ? t('orderDetail.yourDistributor')
              : t('roles.distributor')
          }
          phone={order.distributorPhone}
        />
      )}
      {orgType === 'distributor' && (
        <PartyRow
          name={order.companyName}
          subtitle={t('orderDetail.company')}
          tone="warning"
        />
      )}
      {order.channel === 'sales' && (
        <PartyRow
          name={order.placedByName}
          subtitle={t('orderDetail.bookedBy')}
          tone="violet"
        />
      )}
    </ListCard>
  );
};
