import {randomUUID} from 'node:crypto';
import {subDays} from 'date-fns/subDays';
import {createSalesNetwork} from '../support/field';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const OIL = 'Sunflower Oil 1 L';

const getLatestOrder = async ({retailer}) =>
  (await retailer.listItems('/orders'))[0];

test('a retailer places the saved usual order in three taps offline', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.placeOrder(await network.addProduct(), 6);
  const phone = await openPhone(network.retailer);
  await phone.expectText('1 item · about ₹720');
  await phone.setConnected(false);
  await phone.restart();

  await phone.press('Add all');
  await phone.press(/View cart/);
  await phone.press(/^Place order/);

  await phone.expectText('Order saved');
  await phone.setConnected(true);
  await phone.expectText('SF-000002');
  expect((await getLatestOrder(network)).net).toBe('720.00');
});

test('a scheme prompt adds the units that earn the next free one', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  await network.addScheme(product, {type: 'bxgy', minQty: 10, freeQty: 1});
  const phone = await openPhone(network.retailer);
  await phone.addToCart(OIL, 28);
  await phone.expectText('+2 free', 'Add 2 more to get 1 more free');
  await phone.press(/View cart/);

  await phone.press(`Add 2 more ${OIL}`);

  await phone.expectText('You get 3 units free');
  await phone.press(/^Place order/);
  await phone.expectText('SF-000001');
  expect((await getLatestOrder(network)).freeQty).toBe(3);
});

test("ordering again uses today's prices and names what is out of stock", async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const {admin, distributor, retailer} = network;
  const oil = await network.addProduct();
  const tea = await network.addProduct({name: 'Assam Tea 250 g'});
  await retailer.post('/orders', {
    clientId: randomUUID(),
    distributorId: distributor.orgId,
    retailerId: retailer.orgId,
    lines: [oil, tea].map(({id}) => ({productId: id, qty: 5})),
  });
  await admin.patch(`/products/${oil.id}`, {basePrice: '130'});
  await distributor.put(`/price-list/${tea.id}`, {inStock: false});
  const phone = await openPhone(retailer);
  await phone.openTab('My orders');
  await phone.press(/SF-000001/);

  await phone.press('Order again');

  await phone.expectText('1 product is not available', 'Out of stock');
  await phone.press('Continue with 1 item');
  await phone.expectText('Place order · ₹650.00');
});

/** Returns a sales network in which the executive has booked 7 units for the shop yesterday. */
const createBookedNetwork = async () => {
  const network = await createSalesNetwork();
  const [product] = await network.admin.listItems('/products');
  await network.sales.post('/orders', {
    clientId: randomUUID(),
    distributorId: network.distributor.orgId,
    retailerId: network.retailer.orgId,
    lines: [{productId: product.id, qty: 7}],
    bookedAt: subDays(new Date(), 1).toISOString(),
  });
  return network;
};

test("a sales executive starts a visit's order from the suggestions", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createBookedNetwork()).sales);
  await phone.press('Check in');
  await phone.expectText('Usual order', '₹840', 'In the last order');

  await phone.press('Start with these');

  await phone.expectText('1 item · ₹840.00');
});

test('a sales executive orders again for the same shop', async ({
  openPhone,
}) => {
  const network = await createBookedNetwork();
  const phone = await openPhone(network.sales);
  await phone.openTab('My orders');
  await phone.press(/SF-000001/);

  await phone.press('Order again');
  await phone.press(/^Place order/);

  await phone.expectText('SF-000002');
  expect((await getLatestOrder(network)).net).toBe('840.00');
});
