import {autorun} from 'mobx';
import {createTestStores} from '../../../test/create-test-stores';
import {
  buildCompany,
  buildDistributor,
  buildProduct,
  buildScheme,
  buildShopRoutes,
} from '../../../test/records';
import {ShopStore} from '../shop/shop-store';

jest.useFakeTimers();

const createCart = async (
  catalog,
  retailer = {id: 'retailer-1', name: 'Lakshmi Stores'},
) => {
  const {workspace, services} = await createTestStores({
    role: 'retailer',
    routes: buildShopRoutes(catalog),
  });
  const cart = workspace
    .getStore(ShopStore)
    .getCart(retailer, buildDistributor());
  await cart.catalogResource.load();
  cart.catalog.products.forEach(product => cart.setQty(product, 5));
  return {cart, services};
};

const buildTwoCompanyCatalog = currency => ({
  companies: [buildCompany(), buildCompany({id: 'company-2', currency})],
  products: [
    buildProduct(),
    buildProduct({id: 'product-2', companyId: 'company-2', price: '10.00'}),
  ],
});

test('products of two companies become two orders', async () => {
  const {cart} = await createCart(buildTwoCompanyCatalog('INR'));

  const items = await cart.placeOrders();

  expect(items.map(item => item.payload.expectedNet)).toEqual([
    '600.00',
    '50.00',
  ]);
});

test('amounts in different currencies are not added', async () => {
  const {cart} = await createCart(buildTwoCompanyCatalog('USD'));

  expect(cart.totals).toMatchObject([
    {currency: 'INR', net: 600_00},
    {currency: 'USD', net: 50_00},
  ]);
});

test.each([
  ['has ended', {endDate: '2020-12-31'}],
  ['has not started', {startDate: '2099-01-01'}],
  ['covers another area', {areaIds: ['area-2']}],
])('a scheme that %s gives no discount', async (_name, overrides) => {
  const {cart} = await createCart(
    {schemes: [buildScheme(overrides)]},
    {id: 'retailer-1', areaId: 'area-1'},
  );

  expect(cart.totals[0].net).toBe(600_00);
});

test('an open cart drops a scheme that ends at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-31T23:59:00+05:30'));
  const {cart} = await createCart({
    schemes: [buildScheme({endDate: '2027-01-31'})],
  });
  const shownNets = [];
  const stopObserving = autorun(() => shownNets.push(cart.totals[0].net));

  await jest.advanceTimersByTimeAsync(120_000);
  stopObserving();

  expect(shownNets).toEqual([540_00, 600_00]);
});

test('an out-of-stock product prevents ordering', async () => {
  const {cart} = await createCart({products: [buildProduct({inStock: false})]});

  expect(cart.problemCode).toBe('cart_unavailable');
});

test('full storage keeps the cart', async () => {
  const {cart, services} = await createCart();
  services.storage.setFull(true);

  await expect(cart.placeOrders()).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(cart.getQty('product-1')).toBe(5);
});
