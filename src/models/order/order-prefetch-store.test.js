import {createTestStores} from '../../../test/create-test-stores';
import {buildPage} from '../../../test/fake-server';
import {
  buildSalesRetailer,
  buildSalesRoutes,
} from '../../../test/field-records';
import {buildOrder} from '../../../test/records';
import {OrderBookStore} from './order-book-store';

const order = buildOrder();

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

const openWorkspace = async (role, routes) => {
  const context = await createTestStores({
    role,
    routes: {
      'GET /orders': buildPage([order]),
      'GET /orders/order-1': order,
      ...routes,
    },
  });
  await flushPromises();
  return context;
};

const publishOrderChange = ({server, workspace}, routes) => {
  Object.assign(server.routes, routes);
  workspace.changes.publish('order');
  return flushPromises();
};

const readCachedOrder = async ({workspace}) => {
  const detail = workspace.getStore(OrderBookStore).createDetail('order-1');
  await detail.restore();
  return detail.data;
};

test('a recent order is cached before it is opened', async () => {
  const context = await openWorkspace('retailer');

  expect(await readCachedOrder(context)).toEqual(order);
});

test("the last order of a stop on today's route is cached", async () => {
  const context = await openWorkspace('sales', {
    ...buildSalesRoutes({
      retailers: [buildSalesRetailer({recentOrders: [order]})],
    }),
    'GET /orders': buildPage([]),
  });

  expect(await readCachedOrder(context)).toEqual(order);
});

test('an unchanged order is not downloaded again', async () => {
  const context = await openWorkspace('retailer');

  await publishOrderChange(context);

  expect(context.server.listRequests('GET /orders/order-1')).toHaveLength(1);
});

test('a new status replaces the cached order', async () => {
  const context = await openWorkspace('retailer');
  const acceptedOrder = buildOrder({status: 'accepted'});

  await publishOrderChange(context, {
    'GET /orders': buildPage([acceptedOrder]),
    'GET /orders/order-1': acceptedOrder,
  });

  expect(await readCachedOrder(context)).toEqual(acceptedOrder);
});

test('an order that is no longer recent is evicted', async () => {
  const context = await openWorkspace('retailer');

  await publishOrderChange(context, {'GET /orders': buildPage([])});

  expect(await readCachedOrder(context)).toBeUndefined();
});
