import {randomUUID} from 'node:crypto';
import {addMember} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const OIL = 'Sunflower Oil 1 L';

/** Returns a network with a delivery executive and a new order of `qty` units at 10% off. */
const createOrder = async qty => {
  const network = await createNetwork();
  const product = await network.addProduct();
  await network.addScheme(product);
  const executive = await addMember(network.distributor, 'delivery');
  const {id} = await network.placeOrder(product, qty);
  const path = `/orders/${id}`;
  return {
    ...network,
    executive,
    path,
    getOrder: () => network.retailer.get(path),
    assignTo: ({userId}) =>
      network.distributor.post(`${path}/assign`, {deliveryUserId: userId}),
  };
};

const createDispatchedOrder = async qty => {
  const scenario = await createOrder(qty);
  await scenario.distributor.post(`${scenario.path}/accept`);
  await scenario.distributor.post(`${scenario.path}/dispatch`);
  await scenario.assignTo(scenario.executive);
  return scenario;
};

const changeQty = async (phone, from, to) => {
  await phone.press(`Quantity of ${OIL}: ${from}`);
  await phone.fill({Quantity: String(to)});
  await phone.press('Done');
};

const openDeliveryForm = async phone => {
  await phone.press('Deliver');
  await phone.fill({'Received by': 'Shop owner'});
};

const takePhoto = async phone => {
  await phone.press('Take a delivery photo');
  await expect(phone.getControl('button', 'Remove photo')).toBeVisible();
};

test('the retailer follows an edit, dispatch, assignment and a short delivery made offline', async ({
  openPhone,
}) => {
  const scenario = await createOrder(12);
  const [shop, office, van] = await Promise.all(
    [scenario.retailer, scenario.distributor, scenario.executive].map(
      openPhone,
    ),
  );
  await shop.openTab('My orders');
  await shop.press(/SF-000001/);
  await shop.expectText('Waiting to be accepted');

  await office.press('Review SF-000001');
  await office.press('Edit quantities');
  await changeQty(office, 12, 10);
  await office.expectText('₹1,296.00 → ₹1,080.00');
  await office.press('Save quantities');
  await shop.expectText('Reduced from 12 to 10');

  await office.press('Accept order');
  await office.press('Dispatch');
  await shop.expectText('On its way');

  await office.press('Assign');
  await office.press(/Test delivery/, 'radio');
  await office.press('Assign');
  await shop.expectText('Assigned to Test delivery');

  await van.press('Start run · 1 stop');
  await shop.expectText('Out for delivery');

  await van.setConnected(false);
  await van.restart();
  await openDeliveryForm(van);
  await changeQty(van, 10, 8);
  await van.press('Damaged', 'radio');
  await takePhoto(van);
  await van.press('Complete');
  await van.expectText('Delivery saved', 'Offline – 1 item waiting');
  expect((await scenario.getOrder()).status).toBe('dispatched');

  await van.setConnected(true);
  await van.expectText('Delivery complete');
  await shop.expectText(
    'Delivered short',
    'Delivered 8 of 10',
    '₹864.00',
    'Short because: Damaged',
  );
  await expect(shop.getControl('img', 'Delivery photo')).toBeVisible();
});

test('acceptance check 8: delivering 8 of 10 is blocked without a reason and partial with one', async ({
  openPhone,
}) => {
  const scenario = await createDispatchedOrder(10);
  const van = await openPhone(scenario.executive);
  await openDeliveryForm(van);
  await changeQty(van, 10, 8);

  await van.press('Complete');
  await van.expectText('Choose a reason to complete this delivery');
  expect((await scenario.getOrder()).status).toBe('dispatched');

  await van.press('Missing', 'radio');
  await van.press('Complete');
  await van.expectText('Delivery complete');
  expect(await scenario.getOrder()).toMatchObject({
    status: 'partially_delivered',
    deliveredNet: '864.00',
    net: '1080.00',
  });
});

test('an offline delivery of a reassigned order fails and keeps its proof', async ({
  openPhone,
}) => {
  const scenario = await createDispatchedOrder(10);
  const van = await openPhone(scenario.executive);
  await openDeliveryForm(van);
  await van.setConnected(false);
  await takePhoto(van);
  await van.press('Complete');
  await van.expectText('Delivery saved');
  await scenario.assignTo(await addMember(scenario.distributor, 'delivery'));

  await van.setConnected(true);
  await van.expectText('Delivery not sent');

  await scenario.assignTo(scenario.executive);
  await van.restart();
  await van.press(/Lakshmi Stores.*Not sent/);
  await van.press('Try again');
  await van.expectText('Everything is sent');
  expect((await scenario.getOrder()).deliveries).toMatchObject([
    {receivedBy: 'Shop owner', photoUrl: expect.stringMatching(/^\/photos\//)},
  ]);
});

test('an optimized run keeps its order after a restart', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  const executive = await addMember(network.distributor, 'delivery');
  // The corners of a square, in an order whose path crosses itself.
  const pins = {
    'North West': [13, 77],
    'South East': [12.9, 77.1],
    'North East': [13, 77.1],
    'South West': [12.9, 77],
  };
  for (const [name, [lat, lng]] of Object.entries(pins)) {
    const shop = await network.addShop({name, lat, lng});
    const owner = await addMember(network.admin, 'retailer', {orgId: shop.id});
    const order = await owner.post('/orders', {
      clientId: randomUUID(),
      distributorId: network.distributor.orgId,
      retailerId: shop.id,
      lines: [{productId: product.id, qty: 1}],
    });
    await network.distributor.post(`/orders/${order.id}/accept`);
    await network.distributor.post(`/orders/${order.id}/assign`, {
      deliveryUserId: executive.userId,
    });
  }
  const van = await openPhone(executive);

  await van.press('Optimize order');
  await van.expectText('Undo');
  await van.restart();

  await expect(van.getControl('button', 'Stop 3: South East')).toBeVisible();
});
