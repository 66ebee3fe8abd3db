import {screen} from '@testing-library/react-native';
import {buildOrderDelivery, buildStop} from '../../../../test/delivery-records';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {pressButton} from '../../../../test/press-button';
import {buildOrder} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import OrderDetailScreen from './OrderDetailScreen';

const renderOrder = routes =>
  renderScreen(OrderDetailScreen, {
    role: 'distributor',
    params: {orderId: 'order-1'},
    routes,
  });

test('a 409 says that the status changed', async () => {
  const {user} = await renderOrder({
    'GET /orders/order-1': buildOrder({allowedActions: ['accept']}),
    'POST /orders/order-1/accept': () =>
      Promise.reject(buildRefusal(409, 'order_status_changed')),
  });

  await pressButton(user, 'Accept order');

  expect(
    await screen.findByText('Order status changed; refresh'),
  ).toBeOnTheScreen();
});

test('Try again reloads after a failure', async () => {
  const {user, server} = await renderOrder({});
  server.routes['GET /orders/order-1'] = buildOrder();

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Waiting to be accepted')).toBeOnTheScreen();
});

test('the headline after a failed attempt says that the order is waiting', async () => {
  const delivery = buildOrderDelivery({
    status: 'failed',
    failureReason: 'Shop closed',
  });

  await renderOrder({
    'GET /orders/order-1': buildOrder({
      status: 'dispatched',
      deliveries: [delivery],
    }),
  });

  expect(screen.getByText('Waiting for another attempt')).toBeOnTheScreen();
});

test('the order is shared as text', async () => {
  const {user, services} = await renderOrder({
    'GET /orders/order-1': buildOrder(),
  });

  await pressButton(user, 'Share order');

  expect(services.sharing.state.shared[0].text).toContain(
    '5 × Sunflower Oil 1 L · ₹600.00',
  );
});

test('a failed attempt appears in the history', async () => {
  const attempt = buildOrderDelivery({
    status: 'failed',
    failureReason: 'Shop closed',
  });

  await renderOrder({
    'GET /orders/order-1': buildOrder({deliveries: [attempt]}),
  });

  expect(await screen.findByText('Delivery attempt failed')).toBeOnTheScreen();
});

test('an edit shows the amount before and after', async () => {
  const {user} = await renderOrder({
    'GET /orders/order-1': buildOrder({allowedActions: ['edit']}),
    'POST /orders/order-1/lines/preview': {
      net: '480.00',
      lines: [{net: '480.00', freeQty: 0}],
    },
  });

  await pressButton(user, 'Edit quantities');
  await pressButton(user, 'One less Sunflower Oil 1 L');

  expect(await screen.findByText('₹600.00 → ₹480.00')).toBeOnTheScreen();
});

test("a delivery executive's 404 is explained as a reassignment", async () => {
  await renderScreen(OrderDetailScreen, {
    role: 'delivery',
    params: {orderId: 'order-1'},
    routes: {
      'GET /orders/order-1': () =>
        Promise.reject(buildRefusal(404, 'not_found')),
    },
  });

  expect(await screen.findByText('No longer your delivery')).toBeOnTheScreen();
});

test('"Deliver" opens the stop', async () => {
  const {user} = await renderScreen(OrderDetailScreen, {
    role: 'delivery',
    params: {orderId: 'order-1'},
    routes: {
      'GET /orders/order-1': buildOrder({allowedActions: ['deliver']}),
      'GET /deliveries/stops': buildPage([buildStop()]),
    },
  });

  await pressButton(user, 'Deliver');

  expect(await screen.findByText('10 to deliver')).toBeOnTheScreen();
});
