import {screen} from '@testing-library/react-native';
import {when} from 'mobx';
import {buildPage} from '../../../../test/fake-server';
import {buildOrder} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {MyOrdersStore} from '../../../models/order/my-orders-store';
import MyOrdersScreen from './MyOrdersScreen';

const renderOrders = prepare =>
  renderScreen(MyOrdersScreen, {
    role: 'retailer',
    routes: {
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
