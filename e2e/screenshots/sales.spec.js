import {addMember, createAdmin} from '../support/api';
import {test} from '../support/fixtures';
import {createSalesMarket} from '../support/market';
import {
  photographDataScreen,
  photographEmptyState,
  photographNoResults,
  photographOffline,
  photographScreen,
  photographState,
  photographToast,
} from '../support/photograph';
import {photographPendingCall} from '../support/photograph-pending-call';
import {holdRequests} from '../support/requests';

test('route', async ({openPhone}) => {
  const {sales} = await createSalesMarket();
  const phone = await openPhone(sales);
  await photographDataScreen(phone, 'route', () => phone.restartWithoutCache());
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press('Start day');
  await phone.press('Check in');
  await photographState(phone, 'route-permission-denied');
  await phone.callFake('location', 'setPermission', 'granted');
  await phone.press('Skip');
  await phone.press('Skip this shop');
  await photographScreen(phone, 'route-skip-invalid');
  await phone.press('Road blocked', 'radio');
  await phone.press('Skip this shop');
  await phone.expectText('Skipped');
  await photographPendingCall(
    phone,
    'route-submitting',
    ['location', 'getCurrentPosition'],
    () => phone.press('Check in'),
  );
  await phone.expectText(/This visit is flagged/);
  await photographState(phone, 'visit-flagged');
  await phone.press('Back');
  await photographScreen(phone, 'route-in-progress');
  await phone.press('End day');
  await photographState(phone, 'route-end-day-dialog');
  await phone.press('End day');
  await photographToast(phone, 'route-end-day', 'Day ended');
});

test('a visit with an order', async ({openPhone}) => {
  const {sales} = await createSalesMarket();
  const phone = await openPhone(sales);
  await phone.callFake('location', 'setPosition', {lat: 12.9719});
  await phone.press('Check in');
  await phone.expectText('Start with these');
  await photographScreen(phone, 'visit');
  await photographOffline(phone, 'visit');
  await phone.press('Start with these');
  await photographScreen(phone, 'shop-sales');
  await phone.press(/View cart/);
  await photographState(phone, 'cart-sales');
  await phone.press(/^Place order/);
  await phone.expectText('Order placed');
  await photographScreen(phone, 'order-placed-sales');
  await phone.press('Back to visit');
  await phone.press(/^Shelf photo/);
  await phone.expectText('Saved');
  await photographScreen(phone, 'visit-ordered');
  await phone.press('Check out');
  await photographToast(phone, 'visit', 'Checked out');
});

test('a visit whose suggestions are not cached', async ({openPhone}) => {
  const {sales} = await createSalesMarket();
  const phone = await openPhone();
  const queries = await holdRequests(phone, request =>
    request.url().includes('/suggested-orders'),
  );
  await phone.signIn(sales);
  await phone.press('Check in');
  await phone.expectText('Suggested order');
  await photographState(phone, 'visit-loading');
  await queries.fail();
  await phone.expectText('Try again');
  await photographState(phone, 'visit-error');
});

test('a visit without an order', async ({openPhone}) => {
  const {sales} = await createSalesMarket();
  const phone = await openPhone(sales);
  await phone.press(/Ganesh Kiosk/);
  await phone.press('Check in');
  await phone.expectText('Location unverified');
  await photographState(phone, 'visit-unpinned');
  await phone.callFake('photos', 'setResult', 'denied');
  await phone.press(/^Shelf photo/);
  await photographState(phone, 'visit-camera-denied');
  await phone.press(/^Shop closed/);
  await photographState(phone, 'visit-closed-dialog');
  await phone.press('Cancel');
  await phone.press(/^No order/);
  await photographScreen(phone, 'visit-no-order-sheet');
  await phone.press('Close');
  await phone.press('Back');
  await phone.press(/Lakshmi Stores.*Pending/);
  await photographState(phone, 'visit-shop-other-visit-open');
});

test("a sales executive's retailers", async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Sales executive');
  await phone.expectText('Booked today');
  await photographState(phone, 'route-demo');
  await photographDataScreen(phone, 'sales-retailers', async () => {
    await phone.restartWithoutCache();
    await phone.openTab('Retailers');
  });
  await photographNoResults(phone, 'sales-retailers');
  await phone.fill({'Search shop, owner or phone': 'Lakshmi Stores'});
  await phone.press(/^Lakshmi Stores/);
  await phone.expectText('Start with these');
  await photographScreen(phone, 'visit-shop');
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press('Check in');
  await phone.scrollToEnd();
  await photographState(phone, 'visit-shop-permission-denied');
});

test("a sales executive's orders and menu", async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Sales executive');
  await phone.openTab('Menu');
  await photographScreen(phone, 'menu-sales');
  await phone.openTab('My orders');
  await photographScreen(phone, 'my-orders-sales');
  await phone.pressFirst(/SF-/);
  await photographScreen(phone, 'order-detail-sales');
});

test('a day with no route', async ({openPhone}) => {
  const {admin, sales, route} = await createSalesMarket();
  // getUTCDay counts from Sunday as 0, so this is tomorrow's ISO weekday.
  await admin.patch(`/routes/${route.id}`, {
    weekdays: [new Date().getUTCDay() + 1],
  });
  const phone = await openPhone(sales);
  await phone.expectText('No route today');
  await photographScreen(phone, 'route-day-off');
});

test('a sales executive with no route', async ({openPhone}) => {
  const phone = await openPhone(await addMember(await createAdmin(), 'sales'));
  await photographEmptyState(phone, 'route', 'No route yet');
  await phone.openTab('Retailers');
  await photographState(phone, 'sales-retailers-empty');
  await phone.openTab('My orders');
  await photographEmptyState(phone, 'my-orders-sales', 'No orders yet');
});
