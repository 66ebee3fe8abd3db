import {addMember} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const OIL = 'Sunflower Oil 1 L';

const openShopOffline = async (openPhone, retailer) => {
  const phone = await openPhone(retailer);
  await phone.expectText(OIL);
  await phone.setConnected(false);
  return phone;
};

const queueOrder = async (phone, productName, qty) => {
  await phone.orderProduct(productName, qty);
  await phone.expectText('Order saved');
  await phone.press('Done');
};

const listNets = async actor =>
  (await actor.listItems('/orders')).map(order => order.net).reverse();

test('the cart survives a restart offline', async ({openPhone}) => {
  const network = await createNetwork();
  await network.addProduct();
  const phone = await openShopOffline(openPhone, network.retailer);
  await phone.addToCart(OIL, 5);
  await phone.expectText('1 item · ₹600.00');

  await phone.restart();

  await phone.expectText('Offline', '1 item · ₹600.00');
});

test('a price rise fails a queued order until the user confirms the new total', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  await network.addScheme(product);
  const phone = await openShopOffline(openPhone, network.retailer);
  await queueOrder(phone, OIL, 5);
  await network.admin.patch(`/products/${product.id}`, {basePrice: '130'});

  await phone.setConnected(true);
  await phone.press('1 item needs your attention');
  await phone.expectText(
    'Prices or offers changed. The total was ₹540.00 and is now ₹585.00.',
  );
  await phone.press('Confirm and send · ₹585.00');

  await phone.expectText('Everything is sent');
  expect(await listNets(network.distributor)).toEqual(['585.00']);
});

test('an order whose reply is lost is saved once', async ({openPhone}) => {
  const network = await createNetwork();
  await network.addProduct();
  const phone = await openPhone(network.retailer);
  let isReplyLost = true;
  await phone.page.route('**/orders', async route => {
    const response = await route.fetch();
    await (isReplyLost ? route.abort() : route.fulfill({response}));
  });
  await phone.orderProduct(OIL, 5);
  await expect.poll(() => listNets(network.distributor)).toEqual(['600.00']);

  isReplyLost = false;

  await phone.expectText('Order placed', 'SF-000001');
  expect(await listNets(network.distributor)).toEqual(['600.00']);
});

test('a refused order blocks no other, and can be edited and resent', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.addProduct();
  const jam = await network.addProduct({name: 'Fruit Jam', basePrice: '135'});
  const phone = await openShopOffline(openPhone, network.retailer);
  await queueOrder(phone, OIL, 1);
  await phone.openTab('Shop');
  await phone.addToCart('Fruit Jam', 1);
  await queueOrder(phone, OIL, 2);
  await queueOrder(phone, OIL, 3);
  await phone.expectText('Offline – 3 items waiting');
  await network.admin.patch(`/products/${jam.id}`, {active: false});

  await phone.setConnected(true);
  await phone.press('1 item needs your attention');
  await phone.expectText('Fruit Jam is no longer sold');
  await expect
    .poll(() => listNets(network.distributor))
    .toEqual(['120.00', '360.00']);
  await phone.press('Edit and resend');
  await phone.press('Remove Fruit Jam');
  await phone.press('Place order · ₹240.00');

  await phone.expectText('Order placed');
  expect(await listNets(network.distributor)).toEqual([
    '120.00',
    '360.00',
    '240.00',
  ]);
});

test('queued orders wait for their own user while another uses the phone', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.addProduct();
  const colleague = await addMember(network.retailer, 'retailer');
  const phone = await openShopOffline(openPhone, network.retailer);
  await queueOrder(phone, OIL, 1);
  await queueOrder(phone, OIL, 2);
  await phone.signOut();
  await phone.setConnected(true);

  await phone.signIn(colleague);
  await phone.openTab('My orders');
  await phone.expectText('No orders yet');
  await phone.signOut();
  await phone.signIn(network.retailer);

  const listPlacers = async () =>
    (await network.distributor.listItems('/orders')).map(
      order => order.placedBy,
    );
  await expect
    .poll(listPlacers)
    .toEqual([network.retailer.userId, network.retailer.userId]);
});
