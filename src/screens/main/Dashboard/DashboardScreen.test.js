import {fireEvent, screen} from '@testing-library/react-native';
import {buildPage} from '../../../../test/fake-server';
import {renderScreen} from '../../../../test/render-screen';
import {buildDashboard, buildReport} from '../../../../test/report-records';
import DashboardScreen from './DashboardScreen';

const PRODUCT_ROUTE = 'GET /reports/sales-by-product';

const renderDashboard = routes =>
  renderScreen(DashboardScreen, {
    role: 'admin',
    routes: {
      'GET /dashboard': buildDashboard(),
      'GET /dashboard/attention': {
        overdue: {retailerCount: 23, weeklyValue: '41000.00'},
        waitingOrders: [],
      },
      [PRODUCT_ROUTE]: buildReport(),
      ...routes,
    },
  });

test('a tile states its figure and the change on the previous period', async () => {
  await renderDashboard();

  expect(
    screen.getByRole('button', {
      name: 'Order value: ₹12.47L, up 24.7% on the previous period',
    }),
  ).toBeOnTheScreen();
});

test('a rate without a denominator is a dash', async () => {
  await renderDashboard({'GET /dashboard': buildDashboard({fillRate: null})});

  expect(screen.getByRole('button', {name: 'Fill rate: –'})).toBeOnTheScreen();
});

test('a tile opens its report for the same period', async () => {
  const {user, server} = await renderDashboard();
  await user.press(screen.getByRole('tab', {name: '7 days'}));

  await user.press(screen.getByRole('button', {name: /^Order value/}));

  expect(server.listRequests(PRODUCT_ROUTE).at(-1).params.period).toBe('7d');
});

test('a touch on the sales line shows the value of the nearest day', async () => {
  await renderDashboard();
  const chart = screen.getByRole('slider');
  fireEvent(
    screen.getByTestId('chart-canvas', {includeHiddenElements: true}),
    'layout',
    {
      nativeEvent: {layout: {width: 320}},
    },
  );

  fireEvent(chart, 'responderStart', {nativeEvent: {locationX: 180}});

  expect(screen.getByText('Sat 9 Jan · ₹1,200')).toBeOnTheScreen();
});

test('the waiting row opens the submitted orders', async () => {
  const {user, server} = await renderDashboard({
    'GET /dashboard/attention': {
      overdue: {retailerCount: 0, weeklyValue: '0.00'},
      waitingOrders: [{distributorName: 'Metro Traders', orderCount: 7}],
    },
  });

  await user.press(screen.getByText('7 orders waiting over a day'));

  expect(server.listRequests('GET /orders').at(-1).params.status).toEqual([
    'submitted',
  ]);
});

test('the overdue row opens the shops with their usual interval', async () => {
  const {user} = await renderDashboard({
    'GET /dashboard/overdue-retailers': buildPage([
      {
        id: 'retailer-1',
        name: 'Lakshmi Stores',
        areaName: 'North',
        intervalDays: 7,
        weeklyValue: '2100.00',
      },
    ]),
  });

  await user.press(screen.getByText('23 shops are overdue to reorder'));

  expect(
    await screen.findByText('Every 7 days · ₹2,100 a week'),
  ).toBeOnTheScreen();
});
