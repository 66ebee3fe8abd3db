import {addMember, createAdmin} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {
  photographDataScreen,
  photographEmptyState,
  photographScreen,
  photographState,
  photographSubmission,
} from '../support/photograph';

test('bell and notifications', async ({openPhone}) => {
  const network = await createNetwork();
  const {distributor, retailer} = network;
  const product = await network.addProduct();
  const otherNetwork = await createNetwork({
    distributorName: 'City Agencies',
    retailerName: 'Sri Venkateshwara Provision and General Stores',
  });
  await addMember(otherNetwork.distributor, 'distributor', {user: retailer});
  const first = await network.placeOrder(product);
  await distributor.post(`/orders/${first.id}/accept`);
  await distributor.post(`/orders/${first.id}/dispatch`);
  const [newest] = await retailer.listItems('/notifications');
  await retailer.post('/notifications/read', {throughId: newest.id});
  const second = await network.placeOrder(product);
  await distributor.post(`/orders/${second.id}/reject`, {reason: 'No stock'});
  await otherNetwork.placeOrder(await otherNetwork.addProduct());

  const phone = await openPhone(retailer);
  await phone.expectText('Sunflower Oil 1 L');
  await photographState(phone, 'notifications-bell');
  await photographDataScreen(phone, 'notifications', () =>
    phone.press('Notifications, 2 unread'),
  );
  await photographSubmission(phone, 'notifications', () =>
    phone.press('Mark all as read'),
  );
  await phone.press('Mark all as read');
  await phone.openTab('Unread');
  await phone.expectText('Nothing unread');
  await photographState(phone, 'notifications-done');
});

test('notifications without data', async ({openPhone}) => {
  const phone = await openPhone(await createAdmin());
  await phone.press('Notifications');
  await photographEmptyState(phone, 'notifications', 'No notifications yet');
  await phone.press('Back');
  await phone.callFake('notifications', 'setPermission', false);
  await phone.press('Notifications');
  await photographScreen(phone, 'notifications-permission-denied');
});
