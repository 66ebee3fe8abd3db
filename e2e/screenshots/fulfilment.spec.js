import {randomUUID} from 'node:crypto';
import {TEST_LOGINS} from '../../dev/test-logins';
import {addMember, getDemoActor} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {photographScreen, photographState} from '../support/photograph';

const scrollDown = async ({page}) => {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 3000);
};

const pressFirst = (phone, name, role = 'button') =>
  phone.page.getByRole(role, {name}).first().click();

test('order inbox', async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Distributor));
  await photographScreen(phone, 'order-inbox');
  await pressFirst(phone, /^Review/);
  await photographScreen(phone, 'order-detail-distributor');
  await phone.press('Reject');
  await photographScreen(phone, 'reject-sheet');
  await phone.press('Close');
  await phone.press('Edit quantities');
  await pressFirst(phone, /^One less/);
  await photographScreen(phone, 'edit-quantities');
  await phone.press('Save quantities');
  await phone.getControl('button', 'Accept order').waitFor();
  await phone.press('Back');
  await phone.press('Select');
  await pressFirst(phone, /SF-/, 'checkbox');
  await photographScreen(phone, 'order-inbox-selection');
  await phone.press('Accept 1');
  await phone.expectText('Accepted 1 of 1');
  await photographScreen(phone, 'bulk-result');
  await phone.press('Done');
  await phone.press('Filter by company');
  await phone.expectText('Sunfield Foods');
  await photographState(phone, 'order-inbox-company-filter');
});

test('delivery assignment', async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Distributor));
  await phone.openTab('Deliveries');
  await photographScreen(phone, 'delivery-assignment');
  await phone.openTab(/^Failed/);
  await photographScreen(phone, 'delivery-assignment-failed');
  await phone.openTab(/^To assign/);
  await pressFirst(phone, /^Select all in /);
  await photographScreen(phone, 'delivery-assignment-selection');
  await phone.press(/^Assign \d/);
  await phone.press(/Metro Van 2/, 'radio');
  await photographScreen(phone, 'assign-sheet');
  await phone.press('Close');
  await phone.press('Pick list');
  await photographScreen(phone, 'pick-list');
});

test('delivery run', async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Delivery executive']),
  );
  await photographScreen(phone, 'my-deliveries');
  await phone.press('Optimize order');
  await phone.press(/^Start run/);
  await phone.expectText('Undo');
  await photographState(phone, 'my-deliveries-optimized');
  await phone.press('Deliver');
  await pressFirst(phone, /^One less/);
  await phone.fill({'Received by': 'Shop owner'});
  await phone.press('Complete');
  await photographScreen(phone, 'delivery-detail');
  await phone.press('Not delivered');
  await photographState(phone, 'delivery-failed-attempt');
  await phone.press('Close');
  await phone.press('Damaged', 'radio');
  await phone.press('Take a delivery photo');
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press('Complete');
  await photographState(phone, 'delivery-detail-permission-denied');
  await phone.callFake('location', 'setPermission', 'granted');
  await phone.setConnected(false);
  await phone.press('Complete');
  await phone.expectText('Delivery saved');
  await photographScreen(phone, 'delivery-confirmation');
  await phone.press('Done');
  await photographState(phone, 'my-deliveries-offline');
  await phone.setConnected(true);
  await phone.openTab('History');
  await phone.expectText(/Today/);
  await photographScreen(phone, 'delivery-history');
  await pressFirst(phone, /Today.*Partly delivered/);
  await photographScreen(phone, 'order-detail-delivered');
  await scrollDown(phone);
  await photographScreen(phone, 'order-detail-proof');
});

test('a delivery that was reassigned meanwhile', async ({openPhone}) => {
  const network = await createNetwork();
  const {distributor} = network;
  const {id} = await network.placeOrder(await network.addProduct());
  const assignToNewExecutive = async () => {
    const executive = await addMember(distributor, 'delivery');
    await distributor.post(`/orders/${id}/assign`, {
      deliveryUserId: executive.userId,
    });
    return executive;
  };
  await distributor.post(`/orders/${id}/accept`);
  const phone = await openPhone(await assignToNewExecutive());
  await phone.press(/Being prepared/);
  await photographState(phone, 'delivery-detail-not-dispatched');
  await distributor.post(`/orders/${id}/dispatch`);
  await phone.fill({'Received by': 'Shop owner'});
  await phone.press('Take a delivery photo');
  await assignToNewExecutive();
  await phone.expectText(/no longer assigned/);
  await photographState(phone, 'delivery-detail-reassigned');
  await phone.press('Complete');
  await phone.expectText('Delivery not sent');
  await photographState(phone, 'delivery-confirmation-failed');
  await phone.press('Sync status');
  await photographScreen(phone, 'sync-status-delivery');
  await phone.press('Back');
  await phone.expectText('Not sent');
  await photographScreen(phone, 'my-deliveries-not-sent');
  await phone.press(/^Notifications/);
  await pressFirst(phone, /SF-000001/);
  await phone.expectText('No longer your delivery');
  await photographScreen(phone, 'order-detail-unassigned');
});

test('orders of a company', async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Company admin']),
  );
  await phone.openTab('Menu');
  await phone.press(/^Orders$/);
  await photographScreen(phone, 'admin-orders');
});

test('finished orders of a shop', async ({openPhone}) => {
  const network = await createNetwork();
  const {distributor} = network;
  const product = await network.addProduct();
  const executive = await addMember(distributor, 'delivery');
  const rejected = await network.placeOrder(product);
  await distributor.post(`/orders/${rejected.id}/reject`, {
    reason: 'Payment is overdue',
  });
  const refused = await network.placeOrder(product);
  await distributor.post(`/orders/${refused.id}/accept`);
  await distributor.post(`/orders/${refused.id}/dispatch`);
  await distributor.post(`/orders/${refused.id}/assign`, {
    deliveryUserId: executive.userId,
  });
  await executive.post('/deliveries', {
    clientId: randomUUID(),
    orderId: refused.id,
    lines: [{productId: product.id, deliveredQty: 0}],
    shortReason: 'Refused',
    receivedBy: 'Shop owner',
    lat: 12.9716,
    lng: 77.5946,
  });

  const phone = await openPhone(network.retailer);
  await phone.openTab('My orders');
  await phone.press(/SF-000001/);
  await phone.expectText('Payment is overdue');
  await photographState(phone, 'order-detail-rejected');
  await phone.press('Back');
  await phone.press(/SF-000002/);
  await phone.expectText('Delivered 0 of 5');
  await photographState(phone, 'order-detail-nothing-delivered');
});

test('empty delivery screens', async ({openPhone}) => {
  const {distributor} = await createNetwork();
  const office = await openPhone(distributor);
  await office.openTab('Deliveries');
  await office.expectText('Nothing to assign');
  await photographState(office, 'delivery-assignment-empty');
  const van = await openPhone(await addMember(distributor, 'delivery'));
  await van.expectText('No deliveries yet');
  await photographState(van, 'my-deliveries-empty');
});
