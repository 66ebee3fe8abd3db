import {useMemo} from 'react';
import {PlacedOrderCard} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';

export const usePartyOrders = ({retailerId, distributorId}) => {
  const store = useWorkspaceStore(OrderBookStore);
  return useMemo(
    () => store.createList({retailerId, distributorId}),
    [store, retailerId, distributorId],
  );
};

/** Among the orders of the shop `retailerId`, the title names the supplier instead of the shop. */
export const PartyOrderCard = ({order, retailerId}) => {
  const isAdmin = useWorkspace().membership.role === 'admin';
  const supplierName = isAdmin ? order.distributorName : order.companyName;
  return (
    <PlacedOrderCard
      order={order}
      title={retailerId ? supplierName : order.retailerName}
    />
  );
};
