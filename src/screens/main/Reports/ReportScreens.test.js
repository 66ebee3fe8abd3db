import {fireEvent, screen} from '@testing-library/react-native';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {buildCompany} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {
  buildDashboard,
  buildInsight,
  buildReport,
} from '../../../../test/report-records';
import DashboardScreen from '../Dashboard/DashboardScreen';
import InsightsScreen from '../Insights/InsightsScreen';
import ReportScreen from './ReportScreen';
import ReportsScreen from './ReportsScreen';

const PRODUCT_ROUTE = 'GET /reports/sales-by-product';
const SHOP = {
  id: 'retailer-1',
  name: 'Lakshmi Stores',
  phone: '08055500100',
  areaName: 'North',
  lastOrderDate: null,
};

const getButton = name => screen.getByRole('button', {name});
const getTab = name => screen.getByRole('tab', {name});
const getLastParams = (server, route) =>
  server.listRequests(route).at(-1).params;

describe('dashboard', () => {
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
      getButton('Order value: ₹12.47L, up 24.7% on the previous period'),
    ).toBeOnTheScreen();
  });

  test('a rate without a denominator is a dash', async () => {
    await renderDashboard({'GET /dashboard': buildDashboard({fillRate: null})});

    expect(getButton('Fill rate: –')).toBeOnTheScreen();
  });

  test('a tile opens its report for the same period', async () => {
    const {user, server} = await renderDashboard();
    await user.press(getTab('7 days'));

    await user.press(getButton(/^Order value/));

    expect(getLastParams(server, PRODUCT_ROUTE).period).toBe('7d');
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

    expect(getLastParams(server, 'GET /orders').status).toEqual(['submitted']);
  });

  test('the overdue row opens the shops with their usual interval', async () => {
    const {user} = await renderDashboard({
      'GET /dashboard/overdue-retailers': buildPage([
        {...SHOP, intervalDays: 7, weeklyValue: '2100.00'},
      ]),
    });

    await user.press(screen.getByText('23 shops are overdue to reorder'));

    expect(
      await screen.findByText('Every 7 days · ₹2,100 a week'),
    ).toBeOnTheScreen();
  });
});

describe('report', () => {
  const renderProductReport = (report, role = 'admin') =>
    renderScreen(ReportScreen, {
      role,
      params: {name: 'sales-by-product'},
      routes: {
        [PRODUCT_ROUTE]: ({params}) =>
          params.format === 'csv' ? 'Product,SKU' : buildReport(report),
      },
    });

  test('a distributor is offered only its own reports', async () => {
    await renderScreen(ReportsScreen, {role: 'distributor'});

    expect(screen.getAllByRole('button')).toHaveLength(4);
  });

  test('a column title sorts the rows', async () => {
    const {user} = await renderProductReport();

    await user.press(getButton('Sort by Units'));

    expect(screen.getAllByText(/Oil|Salt/)[0]).toHaveTextContent(
      'Iodised Salt 1 kg',
    );
  });

  test('an empty period shows its empty state', async () => {
    await renderProductReport({rows: []});

    expect(screen.getByText('No orders in this period')).toBeOnTheScreen();
  });

  test('a reversed range is refused at its end date', async () => {
    const {user} = await renderProductReport();
    await user.press(getTab('Custom'));
    await user.press(getButton(/^End date/));
    fireEvent.changeText(screen.getByTestId('date-picker-input'), '2020-01-01');

    await user.press(getButton('Apply'));

    expect(
      screen.getByText('The end date must not be before the start date'),
    ).toBeOnTheScreen();
  });

  test('the shared CSV file starts with a byte order mark', async () => {
    const {user, services} = await renderProductReport();

    await user.press(getButton('Share as CSV'));

    expect(services.sharing.state.shared).toEqual([
      {
        fileName: 'sales-by-product-2026-12-12-2027-01-10.csv',
        content: '\uFEFFProduct,SKU',
        mimeType: 'text/csv',
      },
    ]);
  });

  test("the CSV file is requested in the app's language", async () => {
    const {user, server} = await renderProductReport();

    await user.press(screen.getByRole('button', {name: 'Share as CSV'}));

    expect(server.listRequests(PRODUCT_ROUTE).at(-1).params.locale).toBe('en');
  });

  test('companies with different currencies cannot be combined', async () => {
    const companies = [
      buildCompany(),
      buildCompany({id: 'company-2', name: 'Zenith', currency: 'USD'}),
    ];

    await renderProductReport(
      {companies, canCombineCompanies: false},
      'distributor',
    );

    expect(
      screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel),
    ).toEqual(['Sunfield Foods', 'Zenith']);
  });
});

describe('coverage', () => {
  const UNCOVERED_ROUTE = 'GET /reports/coverage/uncovered-retailers';
  const totals = {
    activeRetailerCount: 2,
    coveredRetailerCount: 1,
    uncoveredRetailerCount: 1,
    coverage: 50,
  };
  const renderCoverage = (role, row) =>
    renderScreen(ReportScreen, {
      role,
      params: {name: 'coverage'},
      routes: {
        'GET /reports/coverage': buildReport({
          rows: [{...row, ...totals}],
          totals,
        }),
        [UNCOVERED_ROUTE]: buildPage([SHOP]),
      },
    });

  test('an area opens the shops that were not covered', async () => {
    const {user} = await renderCoverage('admin', {id: 'area-1', name: 'North'});

    await user.press(getButton(/^North/));

    expect(await screen.findByText('Lakshmi Stores')).toBeOnTheScreen();
  });

  test('a category is shown translated and requested by its API value', async () => {
    const {user, server} = await renderCoverage('distributor', {
      id: null,
      name: 'kiosk',
    });

    await user.press(getButton(/^Kiosk/));

    expect(getLastParams(server, UNCOVERED_ROUTE).category).toBe('kiosk');
  });
});

describe('insights', () => {
  const renderInsights = (insights, routes) =>
    renderScreen(InsightsScreen, {
      role: 'admin',
      routes: {'GET /insights': buildPage(insights), ...routes},
    });

  test('a period with too few orders says so', async () => {
    const params = {orderCount: 5, minOrderCount: 20};
    const {user} = await renderInsights([], {
      'POST /insights': () =>
        Promise.reject(buildRefusal(422, 'not_enough_data', {params})),
    });

    await user.press(getButton('Generate'));

    expect(await screen.findByText('Not enough data yet')).toBeOnTheScreen();
  });

  test('a finding opens its report for the same dates', async () => {
    const {user, server} = await renderInsights([buildInsight()], {
      [PRODUCT_ROUTE]: buildReport(),
    });

    await user.press(screen.getByText('Sales by product'));

    expect(getLastParams(server, PRODUCT_ROUTE)).toMatchObject({
      from: '2026-12-12',
      to: '2027-01-10',
    });
  });

  test('a saved result can be shown again', async () => {
    const items = [
      {...buildInsight().items[0], title: 'Sales rose', metric: '+12%'},
    ];
    const {user} = await renderInsights([
      buildInsight(),
      buildInsight({id: 'insight-0', items}),
    ]);

    await user.press(screen.getByText(/· Sales rose$/));

    expect(screen.getByText('+12%')).toBeOnTheScreen();
  });
});
