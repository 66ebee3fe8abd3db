import {createAdmin} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {
  photographDataScreen,
  photographEmptyState,
  photographInvalidForm,
  photographNoResults,
  photographScreen,
  photographState,
  photographSubmission,
} from '../support/photograph';

const REPORT_TITLES = {
  'sales-by-area': 'Sales by area',
  'sales-by-distributor': 'Sales by distributor',
  'sales-by-salesperson': 'Sales by salesperson',
  'order-status': 'Order status',
  'visit-compliance': 'Visit compliance',
  'brand-coverage': 'Brand coverage',
  coverage: 'Market coverage',
};

test('dashboard', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'dashboard', () =>
    phone.restartWithoutCache(),
  );
  await phone.press('Sales, last 30 days', 'slider');
  await photographState(phone, 'dashboard-day-value');
  await photographDataScreen(phone, 'overdue-shops', () =>
    phone.press(/overdue to reorder/),
  );
  await photographNoResults(phone, 'overdue-shops');
});

test('overdue shops that have all ordered since', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await phone.expectText(/overdue to reorder/);
  await phone.page.route('**/dashboard/overdue-retailers*', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await phone.press(/overdue to reorder/);
  await photographEmptyState(phone, 'overdue-shops', 'No shop is overdue');
});

test('orders', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'admin-orders', () =>
    phone.openMenuEntry('Orders'),
  );
  await photographNoResults(phone, 'admin-orders');
  await phone.pressFirst(/SF-/);
  await photographScreen(phone, 'order-detail-admin');
});

test('sales by product and insights', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await phone.openTab('Reports');
  await photographScreen(phone, 'reports');
  await photographDataScreen(phone, 'report', () =>
    phone.press(/^Sales by product/),
  );
  await phone.openTab('Custom');
  await photographScreen(phone, 'period-sheet');
  await phone.press(/^End date/);
  await phone.fill({'End date': '2020-01-01'});
  await photographInvalidForm(phone, 'period-sheet', () =>
    phone.press('Apply'),
  );
  await phone.press('Close');
  await phone.press('Back');

  await phone.press(/^Insights/);
  await photographSubmission(phone, 'insights', () => phone.press('Generate'));
  await phone.press('Generate');
  await expect(phone.getControl('button', 'Generate')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await phone.press('Back');
  await phone.clearCache();
  await photographDataScreen(phone, 'insights', () => phone.press(/^Insights/));
});

test('the other reports', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await phone.openTab('Reports');
  for (const [name, title] of Object.entries(REPORT_TITLES)) {
    await phone.press(new RegExp(`^${title}`));
    await photographScreen(phone, `report-${name}`);
    await phone.press('Back');
  }
  await phone.press(/^Market coverage/);
  await phone.expectText('East Market');
  await photographDataScreen(phone, 'uncovered-shops', () =>
    phone.press(/^East Market/),
  );
  await photographNoResults(phone, 'uncovered-shops');
});

test('a new company', async ({openPhone}) => {
  const admin = await createAdmin();
  await admin.post('/distributors', {name: 'Metro Traders'});
  const phone = await openPhone(admin);
  await phone.expectText('1 of 4');
  await photographScreen(phone, 'setup-checklist');
  await phone.scrollToEnd();
  await photographEmptyState(
    phone,
    'dashboard',
    /^No orders in the last 30 days/,
  );
  await phone.openMenuEntry('Orders');
  await photographEmptyState(phone, 'admin-orders', 'No orders here');
  await phone.press('Back');
  await phone.openTab('Reports');
  await phone.press(/^Sales by product/);
  await photographEmptyState(phone, 'report', 'No orders in this period');
  await phone.press('Back');
  await phone.press(/^Insights/);
  await photographEmptyState(
    phone,
    'insights',
    'Find what needs your attention',
  );
  await phone.press('Generate');
  await phone.expectText('Not enough data yet');
  await photographState(phone, 'insights-not-enough-data');
});

test('a company whose shops all order', async ({openPhone}) => {
  const network = await createNetwork();
  const order = await network.placeOrder(await network.addProduct());
  await network.distributor.post(`/orders/${order.id}/accept`);
  const phone = await openPhone(network.admin);
  await phone.press(/^Coverage/);
  await phone.press(/1 of 1 shop/);
  await photographEmptyState(phone, 'uncovered-shops', 'Every shop is covered');
});
