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
  const [retailerPhone, distributorPhone, deliveryPhone] = await Promise.all(
    [scenario.retailer, scenario.distributor, scenario.executive].map(
      openPhone,
    ),
  );
  await retailerPhone.openTab('My orders');
  await retailerPhone.press(/SF-000001/);
  await retailerPhone.expectText('Waiting to be accepted');

  await distributorPhone.press('Review SF-000001');
  await distributorPhone.press('Edit quantities');
  await changeQty(distributorPhone, 12, 10);
  await distributorPhone.expectText('₹1,296.00 → ₹1,080.00');
  await distributorPhone.press('Save quantities');
  await retailerPhone.expectText('Reduced from 12 to 10');

  await distributorPhone.press('Accept order');
  await distributorPhone.press('Dispatch');
  await retailerPhone.expectText('On its way');

  await distributorPhone.press('Assign');
  await distributorPhone.press(/Test delivery/, 'radio');
  await distributorPhone.press('Assign');
  await retailerPhone.expectText('Assigned to Test delivery');

  await deliveryPhone.press('Start run · 1 stop');
  await retailerPhone.expectText('Out for delivery');

  await deliveryPhone.setConnected(false);
  await deliveryPhone.restart();
  await openDeliveryForm(deliveryPhone);
  await changeQty(deliveryPhone, 10, 8);
  await deliveryPhone.press('Damaged', 'radio');
  await takePhoto(deliveryPhone);
  await deliveryPhone.press('Complete');
  await deliveryPhone.expectText('Delivery saved', 'Offline – 1 item waiting');
  expect((await scenario.getOrder()).status).toBe('dispatched');

  await deliveryPhone.setConnected(true);
  await deliveryPhone.expectText('Delivery complete');
  await retailerPhone.expectText(
    'Delivered short',
    'Delivered 8 of 10',
    '₹864.00',
    'Short because: Damaged',
  );
  await expect(retailerPhone.getControl('img', 'Delivery photo')).toBeVisible();
});

test('acceptance check 8: delivering 8 of 10 is blocked without a reason and partial with one', async ({
  openPhone,
}) => {
  const scenario = await createDispatchedOrder(10);
  const deliveryPhone = await openPhone(scenario.executive);
  await openDeliveryForm(deliveryPhone);
  await changeQty(deliveryPhone, 10, 8);

  await deliveryPhone.press('Complete');
  await deliveryPhone.expectText('Choose a reason to complete this delivery');
  expect((await scenario.getOrder()).status).toBe('dispatched');

  await deliveryPhone.press('Missing', 'radio');
  await deliveryPhone.press('Complete');
  await deliveryPhone.expectText('Delivery complete');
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
  const deliveryPhone = await openPhone(scenario.executive);
  await openDeliveryForm(deliveryPhone);
  await deliveryPhone.setConnected(false);
  await takePhoto(deliveryPhone);
  await deliveryPhone.press('Complete');
  await deliveryPhone.expectText('Delivery saved');
  await scenario.assignTo(await addMember(scenario.distributor, 'delivery'));

  await deliveryPhone.setConnected(true);
  await deliveryPhone.expectText('Delivery not sent');

  await scenario.assignTo(scenario.executive);
  await deliveryPhone.restart();
  await deliveryPhone.press(/Lakshmi Stores.*Not sent/);
  await deliveryPhone.press('Try again');
  await deliveryPhone.expectText('Everything is sent');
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
  const deliveryPhone = await openPhone(executive);

  await deliveryPhone.press('Optimize order');
  await deliveryPhone.expectText('Undo');
  await deliveryPhone.restart();

  await expect(
    deliveryPhone.getControl('button', 'Stop 3: South East'),
  ).toBeVisible();
});
