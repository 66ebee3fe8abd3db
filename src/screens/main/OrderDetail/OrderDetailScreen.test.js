import {screen} from '@testing-library/react-native';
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
