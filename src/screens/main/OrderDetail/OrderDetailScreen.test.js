import {screen} from '@testing-library/react-native';
import {buildOrderDelivery} from '../../../../test/delivery-records';
import {buildRefusal} from '../../../../test/fake-server';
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

  await user.press(await screen.findByRole('button', {name: 'Accept order'}));

  expect(
    await screen.findByText('Order status changed; refresh'),
  ).toBeOnTheScreen();
});

test('Try again reloads after a failure', async () => {
  const {user, server} = await renderOrder({});
  server.routes['GET /orders/order-1'] = buildOrder();

  await user.press(await screen.findByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Waiting to be accepted')).toBeOnTheScreen();
});

test('the order is shared as text', async () => {
  const {user, services} = await renderOrder({
    'GET /orders/order-1': buildOrder(),
  });

  await user.press(await screen.findByRole('button', {name: 'Share order'}));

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

  await user.press(
    await screen.findByRole('button', {name: 'Edit quantities'}),
  );
  await user.press(
    screen.getByRole('button', {name: 'One less Sunflower Oil 1 L'}),
  );

  expect(await screen.findByText('₹600.00 → ₹480.00')).toBeOnTheScreen();
});
