import {addMember} from '../support/api';
import {test} from '../support/fixtures';
import {createDeliveryMarket} from '../support/market';
import {createNetwork} from '../support/network';
import {
  photographDataScreen,
  photographEmptyState,
  photographNoResults,
  photographOffline,
  photographScreen,
  photographState,
  photographSubmission,
  photographToast,
} from '../support/photograph';
import {photographPendingCall} from '../support/photograph-pending-call';

test('delivery run', async ({openPhone}) => {
  const {executive} = await createDeliveryMarket();
  const phone = await openPhone(executive);
  await photographDataScreen(phone, 'my-deliveries', () =>
    phone.restartWithoutCache(),
  );
  await photographSubmission(phone, 'my-deliveries-optimize', () =>
    phone.press('Optimize order'),
  );
  await phone.press('Optimize order');
  await phone.expectText('Undo');
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press(/^Start run/);
  await phone.expectText('Location is not shared');
  await phone.expectNoText('You are out for delivery');
  await photographState(phone, 'my-deliveries-permission-denied');
  await phone.scrollToEnd();
  await phone.press(/Being prepared/);
  await photographScreen(phone, 'delivery-detail-not-dispatched');
  await phone.press('Back');
  await phone.press(/Corner Provisions.*items/);
  await photographScreen(phone, 'delivery-detail-later-stop');
});

test('a short delivery', async ({openPhone}) => {
  const {executive} = await createDeliveryMarket();
  const phone = await openPhone(executive);
  await phone.press('Deliver');
  await photographScreen(phone, 'delivery-detail');
  await photographOffline(phone, 'delivery-detail');
  await phone.press('One less Assam Tea 250 g');
  await phone.press('Complete');
  await photographScreen(phone, 'delivery-detail-invalid');
  await phone.press('Damaged', 'radio');
  await phone.fill({'Received by': 'Shop owner'});
  await phone.press('Take a delivery photo');
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press('Complete');
  await photographState(phone, 'delivery-detail-permission-denied');
  await phone.callFake('location', 'setPermission', 'granted');
  await photographPendingCall(
    phone,
    'delivery-detail-submitting',
    ['location', 'getCurrentPosition'],
    () => phone.press('Complete'),
  );
  await phone.expectText('Delivery complete');
  await photographScreen(phone, 'delivery-confirmation');
  await phone.press('Done');
  await phone.press(/Partly delivered/);
  await phone.expectText('Delivered short');
  await phone.getText('See where it was delivered').scrollIntoViewIfNeeded();
  await photographScreen(phone, 'order-detail-proof');
});

test('a failed attempt', async ({openPhone}) => {
  const {executive} = await createDeliveryMarket();
  const phone = await openPhone(executive);
  await phone.press(/^Start run/);
  await photographToast(phone, 'my-deliveries', 'You are out for delivery');
  await phone.press('Deliver');
  await phone.press('Not delivered');
  await photographScreen(phone, 'delivery-failure-sheet');
  await phone.setConnected(false);
  await phone.press('Shop closed', 'radio');
  await phone.press('Record failed attempt');
  await phone.expectText('Attempt saved');
  await photographState(phone, 'delivery-confirmation-offline');
  await phone.press('Done');
  await photographScreen(phone, 'my-deliveries-in-progress');
});

test('a delivery that is reassigned at the shop', async ({openPhone}) => {
  const {distributor, executive, orders} = await createDeliveryMarket();
  const phone = await openPhone(executive);
  await phone.press('Deliver');
  await phone.fill({'Received by': 'Shop owner'});
  await phone.press('Take a delivery photo');
  const {userId} = await addMember(distributor, 'delivery');
  await distributor.post(`/orders/${orders[0].id}/assign`, {
    deliveryUserId: userId,
  });
  await phone.expectText(/no longer assigned/);
  await photographState(phone, 'delivery-detail-reassigned');
  await phone.press('Complete');
  await phone.expectText('Delivery not sent');
  await photographState(phone, 'delivery-confirmation-failed');
  await phone.press('Sync status');
  await photographScreen(phone, 'sync-status-delivery');
  await phone.press('Back');
  await phone.expectText('Not sent');
  await photographState(phone, 'my-deliveries-not-sent');
  await phone.press(/^Notifications/);
  await phone.expectText('New delivery for you');
  await phone.scrollToEnd();
  await phone.pressFirst(new RegExp(orders[0].number));
  await phone.expectText('No longer your delivery');
  await photographScreen(phone, 'order-detail-unassigned');
});

test('a refused delivery that is corrected', async ({openPhone}) => {
  const {executive} = await createDeliveryMarket();
  const phone = await openPhone(executive);
  await phone.page.route(
    '**/deliveries',
    route =>
      route.fulfill({
        status: 422,
        json: {
          code: 'over_delivery',
          params: {name: 'Assam Tea 250 g', max: 5},
        },
      }),
    {times: 1},
  );
  await phone.press('Deliver');
  await phone.fill({'Received by': 'Shop owner'});
  await phone.press('Complete');
  await phone.press('Sync status');
  await photographState(phone, 'sync-status-editable-delivery');
  await phone.press('Edit and resend');
  await phone.press('One less Assam Tea 250 g');
  await phone.press('Missing', 'radio');
  await photographScreen(phone, 'delivery-correction');
  await phone.press('Save and resend');
  await phone.expectText('Delivery complete');
});

test('delivery history and menu', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Delivery executive');
  await phone.waitForResponses();
  await photographState(phone, 'my-deliveries-demo');
  await photographDataScreen(phone, 'delivery-history', async () => {
    await phone.restartWithoutCache();
    await phone.openTab('History');
  });
  await photographNoResults(phone, 'delivery-history');
  await phone.openTab('Menu');
  await photographScreen(phone, 'menu-delivery');
});

test('a delivery executive with no deliveries', async ({openPhone}) => {
  const {distributor} = await createNetwork();
  const phone = await openPhone(await addMember(distributor, 'delivery'));
  await photographEmptyState(phone, 'my-deliveries', 'No deliveries yet');
  await phone.openTab('History');
  await photographEmptyState(phone, 'delivery-history', 'No past deliveries');
});
