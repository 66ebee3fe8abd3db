import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {
  buildOpenOrder,
  buildOrderDelivery,
  buildOverview,
} from '../../../../test/delivery-records';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {describePlatform} from '../../../../test/platform';
import {buildCompany, buildOrder} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import DeliveryAssignmentScreen from '../DeliveryAssignment/DeliveryAssignmentScreen';
import PickListScreen from '../DeliveryAssignment/PickListScreen';
import OrderInboxScreen from '../OrderInbox/OrderInboxScreen';
import OrdersScreen from '../Orders/OrdersScreen';

const BULK_ROUTE = 'POST /orders/bulk-actions';

const pressControl = async (user, name, role = 'button') =>
  user.press(await screen.findByRole(role, {name}));

const buildOrders = (...overridesList) =>
  overridesList.map((overrides, index) =>
    buildOrder({
      id: `order-${index + 1}`,
      number: `SF-00000${index + 1}`,
      ...overrides,
    }),
  );

const renderInbox = routes =>
  renderScreen(OrderInboxScreen, {
    role: 'distributor',
    routes: {
      'GET /orders': buildPage(
        buildOrders({allowedActions: ['accept']}, {allowedActions: ['accept']}),
      ),
      'GET /orders/counts': {
        items: [
          {
            status: 'submitted',
            count: 2,
            totals: [{currency: 'INR', amount: '1200.00'}],
          },
          {status: 'delivered', count: 3, totals: []},
          {status: 'partially_delivered', count: 1, totals: []},
        ],
      },
      'GET /companies': buildPage([buildCompany()]),
      ...routes,
    },
  });

const renderAssignment = (orders, routes) =>
  renderScreen(DeliveryAssignmentScreen, {
    role: 'distributor',
    routes: {
      'GET /deliveries/overview': buildOverview(),
      'GET /deliveries/open-orders': buildPage(
        orders.map((order, index) =>
          buildOpenOrder({id: `order-${index + 1}`, ...order}),
        ),
      ),
      ...routes,
    },
  });

describe('the inbox', () => {
  test('counts whole and partial deliveries under one chip', async () => {
    await renderInbox();

    expect(
      await screen.findByRole('radio', {name: 'Delivered 4'}),
    ).toBeOnTheScreen();
  });

  test('totals the new orders', async () => {
    await renderInbox();

    expect(await screen.findByText('2 orders · ₹1,200')).toBeOnTheScreen();
  });

  test('applies the company filter to the list and the counts', async () => {
    const {user, server} = await renderInbox();

    await pressControl(user, 'Filter by company');
    await pressControl(user, /Sunfield Foods/, 'radio');

    const companyIds = ['GET /orders', 'GET /orders/counts'].map(
      name => server.listRequests(name).at(-1).params.companyId,
    );
    expect(companyIds).toEqual(['company-1', 'company-1']);
  });

  test('keeps the search when the status changes', async () => {
    const {user} = await renderInbox();
    await user.paste(screen.getByRole('searchbox'), 'Lakshmi');

    await pressControl(user, 'Accepted', 'radio');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Lakshmi');
  });

  test('confirms a bulk action without failures in a toast', async () => {
    const results = [{error: null}, {error: null}];
    const {user} = await renderInbox({[BULK_ROUTE]: {results}});

    await pressControl(user, 'Select');
    await pressControl(user, 'Select all');
    await pressControl(user, 'Accept 2');

    expect(await screen.findByText('Accepted 2 of 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Done'})).toBeNull();
  });

  test('reloads the counts too when the list is tried again', async () => {
    const {user, server} = await renderInbox({
      'GET /orders': () => Promise.reject(buildRefusal(500, 'internal_error')),
    });

    await pressControl(user, 'Try again');

    expect(server.listRequests('GET /orders/counts')).toHaveLength(2);
  });

  test('shows the result of each order when a bulk action fails for one', async () => {
    const results = [{error: null}, {error: {code: 'order_status_changed'}}];
    const {user} = await renderInbox({[BULK_ROUTE]: {results}});

    await pressControl(user, 'Select');
    await pressControl(user, 'Select all');
    await pressControl(user, 'Accept 2');

    expect(await screen.findByText('SF-000001 · Accepted')).toBeOnTheScreen();
    expect(
      screen.getByText('SF-000002 · Order status changed; refresh'),
    ).toBeOnTheScreen();
  });
});

describePlatform('android', () => {
  test('the back button ends the selection', async () => {
    const {user} = await renderInbox();
    await pressControl(user, 'Select');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', {name: 'Select'})).toBeOnTheScreen();
  });
});

describe('delivery assignment', () => {
  test("shows each executive's load", async () => {
    await renderAssignment([]);

    expect(await screen.findByText('3 out · 2 waiting')).toBeOnTheScreen();
  });

  test('shows the reason of a failed attempt', async () => {
    const delivery = buildOrderDelivery({
      status: 'failed',
      failureReason: 'Shop closed',
    });

    await renderAssignment([{delivery}]);

    expect(await screen.findByText(/^Shop closed/)).toBeOnTheScreen();
  });

  test('assigns the orders of one area', async () => {
    const orders = [{areaName: 'Lake View'}, {areaName: 'Market Road'}];
    const {user, server} = await renderAssignment(orders, {
      [BULK_ROUTE]: {results: [{error: null}]},
    });

    await pressControl(user, 'Select all in Market Road');
    await pressControl(user, 'Assign 1');
    await pressControl(user, /Metro Van 1/, 'radio');
    await pressControl(user, 'Assign');

    expect(server.listRequests(BULK_ROUTE)[0].body).toEqual({
      action: 'assign',
      orderIds: ['order-2'],
      deliveryUserId: 'user-2',
    });
  });

  test('leads to the assigned orders once nothing is left to assign', async () => {
    const {user} = await renderAssignment([], {
      'GET /deliveries/overview': {...buildOverview(), assignedCount: 2},
    });

    await pressControl(user, 'See assigned orders');

    expect(screen.getByRole('tab', {name: 'Assigned 2'})).toBeSelected();
  });

  test('offers to reassign the assigned orders, and to dispatch them last', async () => {
    const {user} = await renderAssignment([
      {
        status: 'accepted',
        allowedActions: ['assign', 'dispatch'],
        delivery: buildOrderDelivery(),
      },
    ]);
    await pressControl(user, 'Assigned', 'tab');

    await pressControl(user, 'Select all in Market Road');

    const titles = screen
      .getAllByText(/^(Reassign|Dispatch 1)$/)
      .map(text => text.props.children);
    expect(titles).toEqual(['Reassign', 'Dispatch 1']);
  });

  test('chooses the only executive in advance', async () => {
    const {user} = await renderAssignment([{areaName: 'Lake View'}]);

    await pressControl(user, 'Select all in Lake View');
    await pressControl(user, 'Assign 1');

    expect(
      await screen.findByRole('radio', {name: /Metro Van 1/}),
    ).toBeChecked();
  });

  test('leads to the invite form when there is no executive', async () => {
    const {user} = await renderAssignment([{areaName: 'Lake View'}], {
      'GET /deliveries/overview': {...buildOverview(), executives: []},
    });
    await pressControl(user, 'Select all in Lake View');
    await pressControl(user, 'Assign 1');

    await pressControl(user, 'Invite a user');

    expect(screen.getByText('Send invite')).toBeOnTheScreen();
  });

  test('closes the executive sheet while the list is still reloading', async () => {
    const {user, server} = await renderAssignment([{areaName: 'Lake View'}], {
      [BULK_ROUTE]: {results: [{error: null}]},
    });
    await pressControl(user, 'Select all in Lake View');
    await pressControl(user, 'Assign 1');
    await pressControl(user, /Metro Van 1/, 'radio');
    server.routes['GET /deliveries/open-orders'] = () => new Promise(() => {});

    await pressControl(user, 'Assign');

    expect(screen.queryByRole('button', {name: 'Assign'})).toBeNull();
  });
});

test('the pick list is shared as CSV with a byte order mark', async () => {
  const row = {
    productId: 'product-1',
    name: 'Sunflower Oil 1 L',
    brand: 'Sunfield',
    unit: 'bottle',
    sku: 'P-01',
    packSize: 12,
    paidQty: 25,
    freeQty: 2,
    totalQty: 27,
    caseCount: 2,
    looseQty: 3,
  };
  const {user, services} = await renderScreen(PickListScreen, {
    role: 'distributor',
    params: {orderIds: ['order-1']},
    routes: {
      'POST /deliveries/pick-list': ({body}) =>
        body.format === 'csv' ? 'Company,SKU' : {rows: [row]},
    },
  });

  await pressControl(user, 'Share as CSV');

  expect(services.sharing.state.shared).toEqual([
    {
      fileName: 'pick-list.csv',
      content: '\uFEFFCompany,SKU',
      mimeType: 'text/csv',
    },
  ]);
});

test("an admin's order list names each distributor", async () => {
  await renderScreen(OrdersScreen, {
    role: 'admin',
    routes: {'GET /orders': buildPage([buildOrder()])},
  });

  expect(
    await screen.findByText(/^SF-000001 · Metro Traders/),
  ).toBeOnTheScreen();
});
