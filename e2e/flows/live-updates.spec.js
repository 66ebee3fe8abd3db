import {addMember, createAdmin} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

/** Waits for a notification in the phone's tray, and taps it. */
const tapNotification = async (phone, title) => {
  const findNotification = async () =>
    (await phone.getFakeState('notifications')).shown.find(
      notification => notification.title === title,
    );
  await expect.poll(findNotification).toBeDefined();
  await phone.callFake('notifications', 'press', (await findNotification()).id);
};

test("a retailer's screens follow the server, also after a reconnection", async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  const order = await network.placeOrder(product);
  const phone = await openPhone(network.retailer);
  await phone.expectText('Sunflower Oil 1 L');

  await network.admin.patch(`/products/${product.id}`, {name: 'Gold Oil 1 L'});
  await phone.expectText('Gold Oil 1 L');

  await phone.openTab('My orders');
  await phone.expectText('Submitted');
  await network.distributor.post(`/orders/${order.id}/accept`);
  await phone.expectText('Accepted');

  await phone.setConnected(false);
  await network.distributor.post(`/orders/${order.id}/dispatch`);
  await phone.setConnected(true);
  await phone.expectText('Dispatched');
});

test('the bell counts a new order until its notification is opened', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const phone = await openPhone(network.distributor);

  await network.placeOrder(await network.addProduct());
  await phone.press('Notifications, 1 unread');
  await phone.press(/^New order, SF-000001 · Lakshmi Stores/);
  await phone.expectText('Order SF-000001');
  await phone.press('Back');
  await phone.openTab('Unread');

  await phone.expectText('Nothing unread');
});

test('a tap opens the order in its workspace, but not over a changed form', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  const otherAdmin = await createAdmin('Brightline Paints');
  const phone = await openPhone(
    await addMember(otherAdmin, 'admin', {user: network.distributor}),
  );
  await phone.openTab('Catalog');
  await phone.press('Add product');
  await phone.fill({SKU: 'P-01'});

  await network.placeOrder(product);
  await tapNotification(phone, 'New order');
  await phone.press('Discard');
  await network.placeOrder(product);
  await tapNotification(phone, 'New order');

  await phone.expectText('Order SF-000002');
  await phone.press('Back');
  await phone.expectText('Metro Traders', 'Distributor');
});

test('an invite can be accepted from its notification, and disabling ends it', async ({
  openPhone,
}) => {
  const user = await createAdmin();
  const inviter = await createAdmin('Brightline Paints');
  const phone = await openPhone(user);

  const invite = await inviter.post('/invites', {
    identifier: user.identifier,
    role: 'scout',
    orgId: inviter.orgId,
  });
  await tapNotification(phone, 'You are invited');
  await phone.press(/^Accept/);
  await expect
    .poll(async () => (await phone.getFakeState('push')).credentials)
    .toMatchObject({membershipId: invite.id});
  await inviter.post(`/members/${invite.id}/disable`);

  await phone.expectText('Choose a workspace');
});
