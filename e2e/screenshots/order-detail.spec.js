import {randomUUID} from 'node:crypto';
import {addMember} from '../support/api';
import {test} from '../support/fixtures';
import {createMarket} from '../support/market';
import {
  photographDataScreen,
  photographScreen,
  photographState,
  photographSubmission,
  photographToast,
} from '../support/photograph';

const openOrder = async (phone, {number}) => {
  await phone.openTab('My orders');
  await phone.press(new RegExp(number));
  await phone.expectText(`Order ${number}`);
};

test('an order that is too old to be prefetched', async ({openPhone}) => {
  const {distributor, retailer, assignOrder, bookOrder} = await createMarket();
  const order = await bookOrder(retailer, {hoursAgo: 3});
  await assignOrder(order, await addMember(distributor, 'delivery'));
  await Promise.all(Array.from({length: 10}, () => bookOrder(retailer)));
  const phone = await openPhone(retailer);
  await phone.openTab('My orders');
  await phone.fill({'Search by order number': order.number});
  await phone.expectNoText('Submitted');
  await phone.expectText('Dispatched');
  await photographDataScreen(phone, 'order-detail', () =>
    phone.press(new RegExp(order.number)),
  );
});

test('a cancellation', async ({openPhone}) => {
  const {retailer, bookOrder} = await createMarket();
  const order = await bookOrder(retailer);
  const phone = await openPhone(retailer);
  await openOrder(phone, order);
  await photographScreen(phone, 'order-detail-submitted');
  await phone.press('Cancel order');
  await photographState(phone, 'order-cancel-dialog');
  await photographSubmission(phone, 'order-cancel', () =>
    phone.press('Cancel order'),
  );
  await phone.press('Cancel order');
  await phone.expectText('Keep order');
  await phone.press('Cancel order');
  await phone.expectText('This order was cancelled');
  await photographToast(phone, 'order-cancel', `${order.number} cancelled`);
});

test('a rejected order that is ordered again', async ({openPhone}) => {
  const {admin, distributor, retailer, products, bookOrder} =
    await createMarket();
  const order = await bookOrder(retailer);
  await distributor.post(`/orders/${order.id}/reject`, {
    reason: 'Payment is overdue',
  });
  await admin.patch(`/products/${products[0].id}`, {active: false});
  const phone = await openPhone(retailer);
  await openOrder(phone, order);
  await photographScreen(phone, 'order-detail-rejected');
  await phone.press('Order again');
  await phone.expectText('No longer sold');
  await photographScreen(phone, 'order-again-unavailable');
  await phone.press('Continue with 2 items');
  await photographToast(
    phone,
    'order-again',
    "Added to the cart at today's prices",
  );
});

test('short and refused deliveries', async ({openPhone}) => {
  const {distributor, retailer, assignOrder, bookOrder} = await createMarket();
  const executive = await addMember(distributor, 'delivery');
  const deliverOrder = async (getQty, shortReason) => {
    const order = await bookOrder(retailer);
    await assignOrder(order, executive);
    await executive.post('/deliveries', {
      clientId: randomUUID(),
      orderId: order.id,
      lines: order.lines.map(({productId, qty}) => ({
        productId,
        deliveredQty: getQty(qty),
      })),
      shortReason,
      receivedBy: 'Shop owner',
      lat: 12.9716,
      lng: 77.5946,
    });
    return order;
  };
  const shortOrder = await deliverOrder(qty => Math.min(qty, 18), 'Damaged');
  const refusedOrder = await deliverOrder(() => 0, 'Refused');

  const phone = await openPhone(retailer);
  await openOrder(phone, shortOrder);
  await photographScreen(phone, 'order-detail-short');
  await phone.press('Back');
  await openOrder(phone, refusedOrder);
  await photographState(phone, 'order-detail-nothing-delivered');
});

test('an order after a failed attempt', async ({openPhone}) => {
  const {distributor, retailer, assignOrder, bookOrder} = await createMarket();
  const executive = await addMember(distributor, 'delivery');
  const order = await bookOrder(retailer);
  await assignOrder(order, executive);
  await executive.post('/deliveries/failed-attempts', {
    clientId: randomUUID(),
    orderId: order.id,
    reason: 'Shop closed',
  });

  const phone = await openPhone(retailer);
  await openOrder(phone, order);
  await photographScreen(phone, 'order-detail-failed-attempt');
});
