import {buildMembership} from './records';

export const buildNotification = overrides => ({
  id: 'notification-1',
  type: 'order_placed',
  createdAt: '2027-01-10T06:00:00Z',
  readAt: null,
  membershipId: buildMembership('distributor').id,
  orgName: 'Metro Traders',
  role: 'distributor',
  orderId: 'order-1',
  orderNumber: 'SF-001284',
  orderStatus: 'submitted',
  orderDeliveredQty: null,
  retailerName: 'Lakshmi Stores',
  distributorName: 'Metro Traders',
  ...overrides,
});

export const buildInviteNotification = () =>
  buildNotification({
    type: 'invite_received',
    membershipId: 'invite-1',
    orgName: 'Brightline Paints',
    role: 'scout',
    orderId: null,
    orderNumber: null,
    orderStatus: null,
  });
