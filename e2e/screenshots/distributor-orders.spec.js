import {addMember} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {
  photographDataScreen,
  photographEmptyState,
  photographInvalidForm,
  photographNoResults,
  photographScreen,
  photographSubmission,
  photographToast,
} from '../support/photograph';
import {holdRequests, isWrite} from '../support/requests';

test('order inbox', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  await photographDataScreen(phone, 'order-inbox', () =>
    phone.restartWithoutCache(),
  );
  await photographNoResults(phone, 'order-inbox');
  await phone.press('Select');
  await phone.pressFirst(/-\d{6}/, 'checkbox');
  await photographScreen(phone, 'order-inbox-selection');
  await phone.press('Cancel');
  await phone.press('Filter by company');
  await phone.press('Sunfield Foods', 'radio');
  await phone.press(/^Accepted/, 'radio');
  await photographScreen(phone, 'order-inbox-filtered');
  await photographSubmission(phone, 'order-inbox', () =>
    phone.pressFirst(/^Dispatch/),
  );
});

test('order detail', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  await phone.expectText('Review');
  await photographDataScreen(phone, 'order-detail-distributor', () =>
    phone.pressFirst(/^Review/),
  );
  await phone.press('Reject');
  await photographScreen(phone, 'reject-sheet');
  await photographInvalidForm(phone, 'reject-sheet', () =>
    phone.press('Reject order'),
  );
  await phone.fill({Reason: 'Payment is overdue'});
  await photographSubmission(phone, 'reject-sheet', () =>
    phone.press('Reject order'),
  );
  await phone.press('Close');
  await phone.press('Edit quantities');
  await phone.pressFirst(/^One less/);
  await photographScreen(phone, 'edit-quantities');
  await photographSubmission(phone, 'edit-quantities', () =>
    phone.press('Save quantities'),
  );
});

test('delivery assignment', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  await photographDataScreen(phone, 'assignment', () =>
    phone.openTab('Deliveries'),
  );
  await phone.openTab(/^Failed/);
  await photographScreen(phone, 'assignment-failed-attempts');
  await phone.openTab(/^To assign/);
  await phone.pressFirst(/^Select all in /);
  await photographScreen(phone, 'assignment-selection');
  await phone.press(/^Assign \d/);
  await photographInvalidForm(phone, 'assign-sheet', () =>
    phone.press('Assign'),
  );
  await phone.press(/Metro Van 2/, 'radio');
  await photographScreen(phone, 'assign-sheet');
  await photographSubmission(phone, 'assign-sheet', () =>
    phone.press('Assign'),
  );
  await phone.press('Close');
  await photographDataScreen(phone, 'pick-list', () =>
    phone.press('Pick list'),
  );
});

test('the first orders', async ({openPhone}) => {
  const network = await createNetwork();
  const phone = await openPhone(network.distributor);
  await photographEmptyState(phone, 'order-inbox', 'Invite your shops');
  await phone.openTab('Deliveries');
  await photographEmptyState(phone, 'assignment', 'Nothing to assign');
  await network.placeOrder(await network.addProduct());
  await phone.press('Open orders');
  await phone.press('Accept SF-000001');
  await photographToast(phone, 'order-inbox', 'SF-000001 accepted');

  await phone.press('Plan deliveries');
  await phone.press(/^Select all in /);
  await phone.press('Assign 1');
  await photographEmptyState(phone, 'assign-sheet', /no delivery executive/);
  await phone.press('Close');
  await addMember(network.distributor, 'delivery');
  await phone.press('Assign 1');
  await phone.press('Assign');
  await photographToast(phone, 'assignment', 'Assigned 1 of 1');
  await phone.press('See assigned orders');
  await phone.press(/^Select all in /);
  await photographScreen(phone, 'assignment-assigned-selection');
});

test('a bulk action that fails for one order', async ({openPhone}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  const cancelledOrder = await network.placeOrder(product);
  await network.placeOrder(product);
  const phone = await openPhone(network.distributor);
  await phone.press('Select');
  await phone.press('Select all');
  const writes = await holdRequests(phone, isWrite);
  await phone.press('Accept 2');
  await network.retailer.post(`/orders/${cancelledOrder.id}/cancel`);
  await writes.release();
  await phone.expectText('Accepted 1 of 2');
  await photographScreen(phone, 'bulk-result');
});
