import {test} from '../support/fixtures';
import {createMarket, createSalesMarket} from '../support/market';
import {
  photographScreen,
  photographState,
  photographToast,
} from '../support/photograph';
import {refuseNextWrite} from '../support/requests';

test('an offline visit whose route and prices changed', async ({openPhone}) => {
  const {admin, sales, products, route, addRoute} = await createSalesMarket();
  const phone = await openPhone(sales);
  await phone.openMenuEntry(/^Sync status/);
  await phone.expectText(/^5 products/);
  await photographState(phone, 'sync-status-empty');
  await phone.press('Back');
  await phone.openTab('Route');
  await phone.waitForResponses();
  await phone.setConnected(false);
  await phone.press('Check in');
  await phone.press('Start with these');
  await phone.press(/View cart/);
  await phone.press(/^Place order/);
  await phone.expectText('Order saved');
  await photographState(phone, 'order-placed-offline');
  await phone.press('Back to visit');
  await phone.press(/^Shelf photo/);
  await phone.expectText('Saved');
  await phone.press('Back');
  await phone.openTab('My orders');
  await photographState(phone, 'my-orders-waiting');
  await phone.press(/^Offline/);
  await photographScreen(phone, 'sync-status-offline');

  await addRoute();
  await admin.delete(`/routes/${route.id}`);
  await admin.patch(`/products/${products[0].id}`, {basePrice: '140'});
  await phone.setConnected(true);
  await phone.expectText(/^Prices or offers changed/);
  await photographScreen(phone, 'sync-status-failed');
  await admin.patch(`/products/${products[0].id}`, {active: false});
  await phone.press('Edit and resend');
  await phone.expectText('No longer sold');
  await photographScreen(phone, 'edit-queued-order');
});

test('an order that is refused at once', async ({openPhone}) => {
  const {retailer} = await createMarket();
  const phone = await openPhone(retailer);
  await phone.openMenuEntry(/^Sync status/);
  await phone.press('Sync now');
  await photographToast(phone, 'sync-status', 'Nothing is left to send');
  await phone.press('Back');
  await phone.page.route('**/orders', route =>
    route.fulfill({
      status: 422,
      json: {code: 'out_of_stock', params: {name: 'Assam Tea 250 g'}},
    }),
  );
  await phone.orderProduct('Assam Tea 250 g', 6);
  await phone.expectText('The order was not placed');
  await photographState(phone, 'order-placed-failed');
  await phone.press('Review the order');
  await phone.press('Discard');
  await photographState(phone, 'sync-status-discard-dialog');
});

test('a refused check-out', async ({openPhone}) => {
  const {sales} = await createSalesMarket();
  const phone = await openPhone(sales);
  await refuseNextWrite(
    phone,
    '/visits/check-outs',
    422,
    'no_order_reason_required',
  );
  await phone.press('Check in');
  await phone.press(/^No order/);
  await phone.press('Enough stock', 'radio');
  await phone.press('Check out');
  await phone.press(/needs your attention/);
  await phone.expectNoText('Checked out');
  await phone.press('Edit and resend');
  await photographScreen(phone, 'sync-status-reason-sheet');
  await phone.press('Owner away', 'radio');
  await phone.press('Save and resend');
  await phone.expectText('Everything is sent');
});
