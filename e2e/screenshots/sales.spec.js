import {TEST_LOGINS} from '../../dev/test-logins';
import {addMember, createAdmin, getDemoActor} from '../support/api';
import {createSalesNetwork} from '../support/field';
import {test} from '../support/fixtures';
import {photographScreen, photographState} from '../support/photograph';

test('route, visit and retailers', async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Sales executive']),
  );
  await phone.expectText('Next');
  await photographScreen(phone, 'route');
  await phone.press('Skip');
  await photographState(phone, 'route-skip');
  await phone.press('Close');
  await phone.openTab('Retailers');
  await photographScreen(phone, 'sales-retailers');
  await phone.fill({'Search shop, owner or phone': 'Lakshmi Stores'});
  await phone.press(/^Lakshmi Stores/);
  await phone.expectText('Suggested order');
  await photographScreen(phone, 'visit-shop');

  // Offline from here on, which leaves the demo's day unchanged.
  await phone.setConnected(false);
  await phone.press('Back');
  await phone.openTab('Route');
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press('Check in');
  await photographState(phone, 'route-location-denied');
  await phone.callFake('location', 'setPermission', 'granted');
  await phone.press('Check in');
  await phone.expectText('Book order');
  await photographScreen(phone, 'visit');
  await phone.press(/^No order/);
  await photographState(phone, 'visit-no-order');
  await phone.press('Close');
  await phone.press('Start with these');
  await photographScreen(phone, 'shop-sales');
  await phone.press(/View cart/);
  await photographScreen(phone, 'cart-sales');
  await phone.press(/^Place order/);
  await phone.press('Done');
  await phone.press(/^Shelf photo/);
  await photographState(phone, 'visit-ordered');
  await phone.press(/^Offline/);
  await photographState(phone, 'visit-sync-status');
});

test('a day with no route', async ({openPhone}) => {
  const phone = await openPhone(await addMember(await createAdmin(), 'sales'));
  await phone.expectText('No route today');
  await photographScreen(phone, 'route-empty');
  await phone.openTab('Retailers');
  await photographState(phone, 'sales-retailers-empty');
});

test('a route that is loading, then fails', async ({openPhone}) => {
  const {sales} = await createSalesNetwork();
  const phone = await openPhone();
  const heldRoute = new Promise(resolve =>
    phone.page.route('**/sales-day', resolve),
  );
  await phone.signIn(sales);
  await photographState(phone, 'route-loading');
  await phone.page.route('**/sales-day', route => route.fulfill({status: 502}));
  await (await heldRoute).fulfill({status: 502});
  await phone.expectText('Try again');
  await photographState(phone, 'route-error');
});

test('a visit whose route was deleted', async ({openPhone}) => {
  const {admin, sales} = await createSalesNetwork();
  const phone = await openPhone(sales);
  await phone.expectText('Next');
  const [route] = await admin.listItems('/routes');
  await phone.setConnected(false);
  await admin.delete(`/routes/${route.id}`);
  await phone.press('Check in');
  await phone.setConnected(true);
  await phone.press(/needs your attention/);
  await photographScreen(phone, 'visit-refused');
});
