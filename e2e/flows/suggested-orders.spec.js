import {randomUUID} from 'node:crypto';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const OIL = 'Sunflower Oil 1 L';

const getLatestOrder = async ({retailer}) =>
  (await retailer.listItems('/orders'))[0];

test('a retailer places the saved usual order in three taps with no signal', async ({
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
