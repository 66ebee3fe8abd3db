import {TEST_LOGINS} from '../../dev/test-logins';
import {getDemoActor} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {photographScreen, photographState} from '../support/photograph';

const REPORT_TITLES = {
  'sales-by-product': 'Sales by product',
  'sales-by-area': 'Sales by area',
  'sales-by-distributor': 'Sales by distributor',
  'sales-by-salesperson': 'Sales by salesperson',
  'order-status': 'Order status',
  'visit-compliance': 'Visit compliance',
  'brand-coverage': 'Brand coverage',
  coverage: 'Market coverage',
};

const getDemoAdmin = () => getDemoActor(TEST_LOGINS['Company admin']);

test('dashboard and insights', async ({openPhone}) => {
  const phone = await openPhone(await getDemoAdmin());
  await photographScreen(phone, 'dashboard');
  await phone.openTab('7 days');
  await phone.press('Sales, last 30 days', 'slider');
  await photographState(phone, 'dashboard-day-value');
  await phone.press(/overdue to reorder/);
  await photographScreen(phone, 'overdue-shops');
  await phone.press('Back');

  await phone.openTab('Reports');
  await phone.press(/^Insights/);
  await phone.press('Generate');
  await phone.expectText('Saved results');
  await photographScreen(phone, 'insights');
});

test('reports', async ({openPhone}) => {
  const phone = await openPhone(await getDemoAdmin());
  await phone.openTab('Reports');
  await photographScreen(phone, 'reports');
  for (const [name, title] of Object.entries(REPORT_TITLES)) {
    await phone.press(new RegExp(`^${title}`));
    await photographScreen(phone, `report-${name}`);
    await phone.press('Back');
  }
  await phone.press(/^Market coverage/);
  await phone.press(/^East Market/);
  await photographScreen(phone, 'uncovered-shops');
});

test('reports of a distributor', async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Distributor));
  await phone.openTab('Reports');
  await photographState(phone, 'reports-distributor');
  await phone.press(/^Sales by product/);
  await photographScreen(phone, 'report-distributor');
  await phone.press('Back');
  await phone.press(/^Market coverage/);
  await photographScreen(phone, 'report-distributor-coverage');
});

test('loading states', async ({openPhone}) => {
  const phone = await openPhone(await getDemoAdmin());
  // A handler that neither fulfills nor continues leaves the request pending.
  await phone.page.route(/\/(dashboard\?|reports\/)/, () => {});
  await phone.openTab('Today');
  await photographState(phone, 'dashboard-loading');
  await phone.openTab('Reports');
  await phone.press(/^Sales by product/);
  await photographState(phone, 'report-loading');
});

test('report and insight states', async ({openPhone}) => {
  const phone = await openPhone((await createNetwork()).admin);
  await photographScreen(phone, 'dashboard-no-orders');
  await phone.openTab('Reports');
  await phone.press(/^Sales by product/);
  await photographScreen(phone, 'report-empty');
  await phone.openTab('Custom');
  await phone.press(/^End date/);
  await phone.fill({'End date': '2020-01-01'});
  await phone.press('Apply');
  await photographScreen(phone, 'report-reversed-range');
  await phone.press('Close');
  await phone.press('Back');

  await phone.press(/^Insights/);
  await photographScreen(phone, 'insights-empty');
  await phone.press('Generate');
  await phone.expectText('Not enough data yet');
  await photographScreen(phone, 'insights-not-enough-data');
  await phone.press('Back');

  await phone.setConnected(false);
  await phone.press(/^Order status/);
  await phone.expectText('Try again');
  await photographState(phone, 'report-offline');
});
