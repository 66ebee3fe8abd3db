import {screen} from '@testing-library/react-native';
import {when} from 'mobx';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {fillCart} from '../../../../test/fill-cart';
import {buildOrder, buildShopRoutes} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {MyOrdersStore} from '../../../models/order/my-orders-store';
import MyOrdersScreen from './MyOrdersScreen';

const renderOrders = prepare =>
  renderScreen(MyOrdersScreen, {
    role: 'retailer',
    routes: {
      ...buildShopRoutes(),
      'GET /orders': ({params}) =>
        buildPage(params.search ? [] : [buildOrder()]),
    },
    prepare,
  });

test('a placed order is listed', async () => {
  await renderOrders();

  expect(await screen.findByText(/SF-000001/)).toBeOnTheScreen();
});

test('the orders are listed when the screen is first opened offline', async () => {
  await renderOrders(async ({workspace, services}) => {
    await when(() => workspace.getStore(MyOrdersStore).list.data);
    services.network.setConnected(false);
  });

  expect(await screen.findByText(/SF-000001/)).toBeOnTheScreen();
});

test('a search without matches offers to clear it', async () => {
  const {user} = await renderOrders();

  await user.paste(screen.getByRole('searchbox'), 'SF-9');

  expect(await screen.findByText('Clear search')).toBeOnTheScreen();
});

test('a sent order stays listed when the list cannot be reloaded', async () => {
  await renderOrders(async context => {
    const cart = await fillCart(context);
    Object.assign(context.server.routes, {
      'GET /orders': () => Promise.reject(buildRefusal(500, 'internal_error')),
      'POST /orders': buildOrder({id: 'order-2', number: 'SF-000002'}),
    });
    await cart.placeOrders();
    await context.account.syncQueue.flush();
  });

  expect(await screen.findByText(/SF-000002/)).toBeOnTheScreen();
});
