import {createSalesNetwork} from '../support/field';
import {expect, test} from '../support/fixtures';
import {createSalesMarket} from '../support/market';

const OIL = 'Sunflower Oil 1 L';
// The queue sends its 42 items one at a time.
const SYNC_TIMEOUT_MS = 90_000;

const openRouteOffline = async (openPhone, sales) => {
  const phone = await openPhone(sales);
  await phone.openTab('Menu');
  await phone.press(/^Sync status/);
  await phone.expectText(/^1 product/);
  await phone.press('Back');
  await phone.openTab('Route');
  await phone.setConnected(false);
  return phone;
};

const orderOil = async phone => {
  await phone.press(`Add ${OIL}`);
  await phone.press(/View cart/);
  await phone.press(/^Place order/);
};

test('ten offline visits with orders and photos arrive once and in order', async ({
  openPhone,
}) => {
  test.slow();
  const {admin, sales, shops} = await createSalesNetwork(10);
  const phone = await openRouteOffline(openPhone, sales);
  await phone.callFake('photos', 'setByteCount', 200_000);
  await phone.restart();
  await phone.press('Start day');
  for (let count = 1; count <= shops.length; count++) {
    await phone.press('Check in');
    await phone.press(/^Shelf photo/);
    await phone.expectText('Saved');
    await phone.press('Book order');
    await orderOil(phone);
    await phone.expectText('Order saved');
    await phone.press('Check out');
    await phone.expectText(`${count} of 10`);
  }
  await phone.restart();
  await phone.expectText('Offline – 20 items waiting', '10 of 10', '₹1,200');

  await phone.setConnected(true);

  await phone.openTab('Menu');
  await phone.press(/^Sync status/);
  await expect(phone.getText('Everything is sent')).toBeVisible({
    timeout: SYNC_TIMEOUT_MS,
  });
  const visits = (await admin.listItems('/visits')).reverse();
  const orders = (await admin.listItems('/orders')).reverse();
  expect(visits).toMatchObject(
    shops.map(({name}) => ({
      retailerName: name,
      outcome: 'ordered',
      photoUrl: expect.stringMatching(/^\/photos\//),
    })),
  );
  expect(orders.map(order => order.retailerName)).toEqual(
    shops.map(shop => shop.name),
  );
});

test('acceptance check 5: an order booked offline arrives exactly once', async ({
  openPhone,
}) => {
  const {admin, sales} = await createSalesNetwork();
  const phone = await openRouteOffline(openPhone, sales);
  await phone.openTab('Retailers');
  await phone.press(/^Lakshmi Stores/);
  await phone.press('Order only');
  await orderOil(phone);
  await phone.press('Done');
  await phone.press('Back');
  await phone.openTab('My orders');
  await phone.expectText('Offline – 1 item waiting', 'Waiting');
  expect(await admin.listItems('/orders')).toEqual([]);

  await phone.setConnected(true);

  await phone.expectText('Submitted');
  expect(await admin.listItems('/orders')).toMatchObject([
    {net: '120.00', channel: 'sales'},
  ]);
});

test('acceptance check 6: a check-in 500 m away is saved and flagged', async ({
  openPhone,
}) => {
  const {admin, sales} = await createSalesNetwork();
  const phone = await openPhone(sales);
  await phone.callFake('location', 'setPosition', {lat: 12.9761});

  await phone.press('Check in');

  await phone.expectText(
    '500 m from the shop',
    'More than 200 m from the shop. This visit is flagged.',
  );
  await expect
    .poll(() => admin.listItems('/visits'))
    .toMatchObject([{distanceM: 500, compliant: false}]);
});

test('acceptance check 7: denied location shows the settings link and creates no visit', async ({
  openPhone,
}) => {
  const {admin, sales} = await createSalesNetwork();
  const phone = await openPhone(sales);
  await phone.callFake('location', 'setPermission', 'denied');

  await phone.press('Check in');

  await phone.expectText(
    'Shelfway needs your location to show that you are at the shop.',
    '0 of 1',
  );
  await phone.press('Open settings', 'link');
  expect((await phone.getFakeState('links')).opened).toEqual([
    {type: 'settings'},
  ]);
  expect(await admin.listItems('/visits')).toEqual([]);
});

test('a past order is opened and repeated offline', async ({openPhone}) => {
  const {sales} = await createSalesMarket();
  const phone = await openPhone(sales);
  await phone.expectText('Next');
  await expect
    .poll(async () => (await phone.callFake('storage', 'getAllKeys')).join())
    .toContain(':order:');
  await phone.waitForResponses();
  await phone.setConnected(false);
  await phone.restart();

  await phone.openTab('My orders');
  await phone.press(/SF-000003/);
  await phone.press('Order again');

  await phone.expectText('Place order · ₹3,196.00');
});

test("a distributor's rejection reaches the open route", async ({
  openPhone,
}) => {
  const {distributor, sales, bookOrder} = await createSalesMarket();
  const order = await bookOrder(sales);
  const phone = await openPhone(sales);
  await phone.expectText('Ordered', '₹1,576');
  await phone.waitForResponses();

  await distributor.post(`/orders/${order.id}/reject`, {
    reason: 'Out of stock',
  });

  await phone.expectText('₹0');
});
