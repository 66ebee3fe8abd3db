import {addMember, createAdmin} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {photographScreen, photographState} from '../support/photograph';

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
  await photographScreen(phone, 'notification-bell');
  await phone.press('Notifications, 2 unread');
  await photographScreen(phone, 'notifications');
  await phone.setConnected(false);
  await photographState(phone, 'notifications-offline');
});

test('notifications without data', async ({openPhone}) => {
  const phone = await openPhone(await createAdmin());
  await phone.callFake('notifications', 'setPermission', false);
  await phone.press('Notifications');
  await photographScreen(phone, 'notifications-empty');
});

test('product photo', async ({openPhone}) => {
  const network = await createNetwork();
  await network.addProduct();
  const phone = await openPhone(network.admin);
  const showPhotoField = () =>
    phone.getText('Active').last().scrollIntoViewIfNeeded();
  await phone.openTab('Catalog');
  await phone.press(/^Sunflower Oil 1 L/);
  await phone.callFake('photos', 'setResult', 'denied');
  await phone.press('Take a product photo');
  await showPhotoField();
  await photographState(phone, 'product-photo-denied');
  await phone.callFake('photos', 'setResult', 'photo');
  await phone.press('Choose from gallery');
  await showPhotoField();
  await photographScreen(phone, 'product-photo');
  await phone.press('Save');
  await phone.page.waitForResponse(/\/photos\/.+/);
  await photographState(phone, 'product-photo-saved');
});
