import {fireEvent, screen} from '@testing-library/react-native';
import {buildPage} from '../../../../test/fake-server';
import {buildCompany} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {buildReport} from '../../../../test/report-records';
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
