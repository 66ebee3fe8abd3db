import {
  buildInviteNotification,
  buildNotification,
} from '../../../test/notification-records';
import '../../locales/i18n';
import {describeNotification} from './notification';

const buildStatusChange = (orderStatus, overrides) =>
  buildNotification({type: 'order_status_changed', orderStatus, ...overrides});

describe('describeNotification', () => {
  test.each([
    ['New order', buildNotification()],
    ['Order rejected', buildStatusChange('rejected')],
    [
      'Nothing delivered',
      buildStatusChange('partially_delivered', {orderDeliveredQty: 0}),
    ],
    [
      'Order dispatched',
      buildStatusChange('dispatched', {orderDeliveredQty: 0}),
    ],
    ['New update', buildNotification({type: 'added_later'})],
  ])('gives the title "%s"', (expectedTitle, notification) => {
    expect(describeNotification(notification).title).toBe(expectedTitle);
  });

  test.each([
    ['SF-001284 · Lakshmi Stores', buildNotification()],
    ['SF-001284 · Metro Traders', buildNotification({role: 'retailer'})],
    ['Brightline Paints · Retail scout', buildInviteNotification()],
  ])('gives the body "%s"', (expectedBody, notification) => {
    expect(describeNotification(notification).body).toBe(expectedBody);
  });
});
