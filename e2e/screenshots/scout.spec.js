import {addMember} from '../support/api';
import {test} from '../support/fixtures';
import {createMarket} from '../support/market';
import {
  photographDataScreen,
  photographEmptyState,
  photographNoResults,
  photographOffline,
  photographScreen,
  photographState,
  photographToast,
} from '../support/photograph';
import {photographPendingCall} from '../support/photograph-pending-call';
import {refuseNextWrite} from '../support/requests';

const openScoutPhone = async openPhone => {
  const {admin} = await createMarket();
  return openPhone(await addMember(admin, 'scout'));
};

test("a scout's surveys and menu", async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Retail scout');
  await photographDataScreen(phone, 'surveys', () =>
    phone.restartWithoutCache(),
  );
  await phone.pressFirst(/brands/);
  await photographScreen(phone, 'survey-detail');
  await photographOffline(phone, 'survey-detail');
  await phone.press('Back');
  await photographNoResults(phone, 'surveys');
  await phone.openTab('Menu');
  await photographScreen(phone, 'menu-scout');
});

test('a first survey and its conversion', async ({openPhone}) => {
  const phone = await openScoutPhone(openPhone);
  await photographEmptyState(phone, 'surveys', 'Survey your first shop');
  await phone.callFake('location', 'setPermission', 'denied');
  await photographPendingCall(
    phone,
    'survey-form-loading',
    ['location', 'getCurrentPosition'],
    () => phone.press('New survey'),
  );
  await photographState(phone, 'survey-form-permission-denied');
  await phone.press('Save survey');
  await photographState(phone, 'survey-form-invalid');
  await phone.callFake('location', 'setPermission', 'granted');
  await phone.callFake('location', 'setPosition', {lat: 12.9718});
  await phone.press('Use my location');
  await phone.press('Sunfield', 'checkbox');
  await phone.press('Sunfield has the largest share', 'radio');
  await phone.press('Add another brand');
  await phone.fill({'Brand name': 'Goldrop'});
  await photographScreen(phone, 'survey-brand-sheet');
  await phone.press('Add');
  await phone.fill({'Shop name': 'Laxmi Stores'});
  await photographScreen(phone, 'survey-form');
  await phone.setConnected(false);
  await photographState(phone, 'survey-form-offline');
  await photographPendingCall(
    phone,
    'survey-form-submitting',
    ['storage', 'setMany'],
    () => phone.press('Save survey'),
  );
  await photographToast(phone, 'survey-form', 'Survey saved');
  await phone.press(/^Laxmi Stores/);
  await phone.press('Add as a retailer');
  await phone.fill({Phone: '08055500100'});
  await photographScreen(phone, 'new-retailer-from-survey');
});

test('new retailer', async ({openPhone}) => {
  const phone = await openScoutPhone(openPhone);
  await phone.openTab('New retailer');
  await photographScreen(phone, 'new-retailer');
  await photographOffline(phone, 'new-retailer');
  await phone.press('Add retailer');
  await photographScreen(phone, 'new-retailer-invalid');
  await phone.fill({
    "Owner's name": 'Shop Owner',
    Phone: '9845011111',
    'Shop name': 'Green Basket',
  });
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press('Use my location');
  await photographState(phone, 'new-retailer-permission-denied');
  await photographPendingCall(
    phone,
    'new-retailer-submitting',
    ['storage', 'setMany'],
    () => phone.press('Add retailer'),
  );
  await photographToast(phone, 'new-retailer', 'Retailer saved');
});

test('a refused survey', async ({openPhone}) => {
  const phone = await openScoutPhone(openPhone);
  await refuseNextWrite(phone, '/surveys', 422, 'invalid_value');
  await phone.press('New survey');
  await phone.fill({'Shop name': 'Green Basket'});
  await phone.press('Sunfield', 'checkbox');
  await phone.press('Save survey');
  await phone.press(/Failed/);
  await phone.press('Edit and resend');
  await phone.expectNoText('Survey saved');
  await photographScreen(phone, 'edit-queued-survey');
  await phone.press('Save and resend');
  await phone.expectText('Everything is sent');
});

test('a refused retailer', async ({openPhone}) => {
  const phone = await openScoutPhone(openPhone);
  await refuseNextWrite(phone, '/retailers', 404, 'not_found');
  await phone.openTab('New retailer');
  await phone.fill({
    'Shop name': 'Green Basket',
    "Owner's name": 'Shop Owner',
    Phone: '9845011111',
  });
  await phone.press('Add retailer');
  await phone.press(/needs your attention/);
  await phone.press('Edit and resend');
  await phone.expectNoText('Retailer saved');
  await photographScreen(phone, 'edit-queued-retailer');
  await phone.press('Save and resend');
  await phone.expectText('Everything is sent');
});
