import {test} from '../support/fixtures';
import {createMarket} from '../support/market';
import {createNetwork} from '../support/network';
import {
  photographDataScreen,
  photographEmptyState,
  photographNoResults,
  photographOffline,
  photographScreen,
  photographState,
} from '../support/photograph';
import {photographPendingCall} from '../support/photograph-pending-call';
import {holdRequests, isScreenRead} from '../support/requests';

test('shop', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Retailer');
  await photographDataScreen(phone, 'shop', () => phone.restartWithoutCache());
  await phone.press(/Ordering for/);
  await photographScreen(phone, 'shop-distributor-sheet');
  await phone.press('Metro Traders', 'radio');
  await photographNoResults(phone, 'shop');
  await phone.press(/^(Your usual order|Best sellers)/);
  await photographScreen(phone, 'shop-usual-order-sheet');
  await phone.press('Add all');
  await photographState(phone, 'shop-usual-order-added');
  await phone.fill({'Search products, brands or SKU': 'Brightline'});
  await phone.pressFirst(/^Add \D/);
  await phone.press(/View cart/);
  await phone.scrollToEnd();
  await photographState(phone, 'cart-two-companies');
});

test('shop without products or distributor', async ({openPhone}) => {
  const {admin, distributor, retailer} = await createNetwork();
  const phone = await openPhone(retailer);
  await photographEmptyState(phone, 'shop', 'No products yet');
  await phone.openTab('Cart');
  await photographState(phone, 'cart-empty');
  await phone.openTab('My orders');
  await photographEmptyState(phone, 'my-orders', 'No orders yet');
  await admin.patch(`/distributors/${distributor.orgId}`, {active: false});
  await phone.restart();
  await phone.expectText('No distributor yet');
  await photographState(phone, 'shop-no-distributor');
});

test('cart and confirmation', async ({openPhone}) => {
  const {retailer, bookOrder} = await createMarket();
  await bookOrder(retailer, {lineCount: 4, hoursAgo: 48});
  const phone = await openPhone(retailer);
  await phone.addToCart('Sunflower Oil 1 L', 5);
  await phone.addToCart('Masala Chips 50 g', 28);
  await phone.addToCart('Assam Tea 250 g', 6);
  await photographScreen(phone, 'shop-with-cart');
  await phone.press('Quantity of Assam Tea 250 g: 6');
  await photographScreen(phone, 'shop-quantity-sheet');
  await phone.fill({Quantity: '0'});
  await phone.press('Done');
  await photographState(phone, 'shop-quantity-sheet-invalid');
  await phone.press('Close');
  await phone.press(/View cart/);
  await photographScreen(phone, 'cart');
  await photographOffline(phone, 'cart');
  await phone.press('Empty the cart');
  await photographState(phone, 'cart-clear-dialog');
  await phone.press('Cancel');
  await photographPendingCall(
    phone,
    'cart-submitting',
    ['storage', 'setMany'],
    () => phone.press(/^Place order/),
  );
  await phone.expectText('Order placed');
  await photographScreen(phone, 'order-placed');
});

test('a cart whose catalog is not cached', async ({openPhone}) => {
  const {retailer} = await createMarket();
  const phone = await openPhone(retailer);
  await phone.press('Add Sunflower Oil 1 L');
  await phone.waitForResponses();
  const keys = await phone.callFake('storage', 'getAllKeys');
  await phone.callFake(
    'storage',
    'removeMany',
    keys.filter(key => key.includes(':catalog:')),
  );
  const reads = await holdRequests(phone, isScreenRead);
  await phone.restart();
  await phone.openTab('Cart');
  await photographState(phone, 'cart-loading');
  await reads.fail();
  await phone.expectText('Try again');
  await photographState(phone, 'cart-error');
});

test("a retailer's orders", async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Retailer');
  await photographDataScreen(phone, 'my-orders', async () => {
    await phone.restartWithoutCache();
    await phone.openTab('My orders');
  });
  await photographNoResults(phone, 'my-orders');
});

test("a retailer's menu and shop details", async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Retailer');
  await phone.openTab('Menu');
  await photographScreen(phone, 'menu-retailer');
  await photographDataScreen(phone, 'shop-details', () =>
    phone.press('Shop details'),
  );
});
