import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/test-logins';
import {createAdmin, getDemoActor} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {photographScreen, photographState} from '../support/photograph';

test('sign-in, workspaces and menu', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.press('Sign in');
  await photographState(phone, 'sign-in-invalid');
  await phone.fill({
    'Email or phone': TEST_LOGINS['Two workspaces'],
    Password: TEST_PASSWORD,
  });
  await photographScreen(phone, 'sign-in');
  await phone.press('Sign in');
  await phone.expectText('Metro Traders');
  await photographScreen(phone, 'workspace-picker');
  await phone.press(/^Metro Traders/);
  await phone.openTab('Menu');
  await photographScreen(phone, 'menu');
  await phone.press(/^Switch workspace/);
  await photographScreen(phone, 'workspace-sheet');
});

test('catalog', async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Company admin']),
  );
  await phone.openTab('Catalog');
  await photographScreen(phone, 'catalog');
  await phone.press(/^Assam Tea 250 g/);
  await photographScreen(phone, 'product-form');
  await phone.fill({'Price per unit': '0'});
  await phone.press('Save');
  await photographState(phone, 'product-form-invalid');
  await phone.press('Back');
  await photographState(phone, 'product-form-discard');
  await phone.press('Discard');
  await phone.fill({'Search products, brands or SKU': 'paint'});
  await phone.expectText('Clear search');
  await photographState(phone, 'catalog-no-results');
});

test('catalog without data', async ({openPhone}) => {
  const phone = await openPhone();
  const isProductList = url => url.pathname === '/products';
  const heldRoutes = [];
  await phone.page.route(isProductList, route => heldRoutes.push(route));
  await phone.signIn(await createAdmin());
  await phone.openTab('Catalog');
  await photographState(phone, 'catalog-loading');
  await phone.page.route(isProductList, route => route.fulfill({status: 502}));
  await Promise.all(heldRoutes.map(route => route.fulfill({status: 502})));
  await phone.expectText('Try again');
  await photographState(phone, 'catalog-error');
  await phone.page.unroute(isProductList);
  await phone.press('Try again');
  await phone.expectText('Add your first product');
  await photographScreen(phone, 'catalog-empty');
});

test('shop, cart and orders', async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Retailer));
  await phone.press(/Ordering for/);
  await photographState(phone, 'distributor-sheet');
  await phone.press('Metro Traders', 'radio');
  await phone.openTab('Cart');
  await photographState(phone, 'cart-empty');
  await phone.openTab('Shop');
  await phone.press('Offers', 'radio');
  await phone.addToCart('Masala Chips 50 g', 28);
  await phone.addToCart('Sunflower Oil 1 L', 5);
  await phone.press('Quantity of Sunflower Oil 1 L: 5');
  await photographScreen(phone, 'quantity-sheet');
  await phone.press('Done');
  await phone.press('All', 'radio');
  await phone.addToCart('Assam Tea 250 g', 6);
  await photographScreen(phone, 'shop');
  await phone.press(/View cart/);
  await photographScreen(phone, 'cart');
  await phone.openTab('Shop');
  await phone.press('Brightline', 'radio');
  await phone.addToCart('Dishwash Bar 200 g', 12);
  await phone.press(/View cart/);
  await photographState(phone, 'cart-two-companies');
  await phone.press(/^Place 2 orders/);
  await phone.expectText('Order placed');
  await photographScreen(phone, 'order-placed');
  await phone.press('Done');
  await photographScreen(phone, 'my-orders');
  await phone.press(/3 items · just now/);
  await photographScreen(phone, 'order-detail-retailer');
});

test('offline orders', async ({openPhone}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  const phone = await openPhone(network.retailer);
  await phone.expectText(product.name);
  await network.admin.patch(`/products/${product.id}`, {basePrice: '130'});
  await phone.setConnected(false);
  await phone.orderProduct(product.name, 5);
  await phone.expectText('Order saved');
  await photographState(phone, 'order-placed-offline');
  await phone.press('Done');
  await photographState(phone, 'my-orders-offline');
  await phone.press(/^Offline/);
  await photographScreen(phone, 'sync-status-waiting');
  await network.admin.patch(`/products/${product.id}`, {basePrice: '140'});
  await phone.setConnected(true);
  await phone.expectText('Failed');
  await photographScreen(phone, 'sync-status-failed');
  await network.admin.patch(`/products/${product.id}`, {active: false});
  await phone.press('Edit and resend');
  await phone.expectText('No longer sold');
  await photographScreen(phone, 'edit-queued-order');
});
