import {createAdmin} from '../support/api';
import {expect, test} from '../support/fixtures';
import {
  photographDataScreen,
  photographEmptyState,
  photographInvalidForm,
  photographNoResults,
  photographScreen,
  photographState,
  photographSubmission,
  photographToast,
} from '../support/photograph';

test('distributors', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'distributors', () =>
    phone.openTab('Network'),
  );
  await photographNoResults(phone, 'distributors');
  await photographDataScreen(phone, 'distributor-detail', () =>
    phone.press(/^Eastern Agencies/),
  );
  await phone.press('Edit');
  await photographScreen(phone, 'distributor-form');
  await phone.press('Back');
  await phone.press(/^Retailers/);
  await photographScreen(phone, 'distributor-shops');
  await phone.press('Back');
  await phone.press('Deactivate');
  await photographState(phone, 'distributor-deactivation');
  await phone.press('Cancel');
});

test("a distributor's orders", async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await phone.openTab('Network');
  await phone.press(/^Eastern Agencies/);
  await phone.getControl('button', 'See all orders').waitFor();
  // The detail screen has cached the same list.
  await phone.clearCache();
  await photographDataScreen(phone, 'party-orders', () =>
    phone.press('See all orders'),
  );
  await photographNoResults(phone, 'party-orders');
});

test('retailers', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await phone.openTab('Network');
  await photographDataScreen(phone, 'retailers', () =>
    phone.openTab('Retailers'),
  );
  await photographNoResults(phone, 'retailers');
  await phone.fill({'Search by shop, owner or phone': 'Lakshmi Stores'});
  await expect(
    phone.page.getByRole('button', {name: / · /}).first(),
  ).toContainText('Lakshmi Stores');
  await photographDataScreen(phone, 'retailer-detail', () =>
    phone.press(/^Lakshmi Stores/),
  );
  await phone.press('Link a distributor');
  await phone.expectText('Already linked');
  await photographState(phone, 'retailer-link');
  await phone.press('Close');
  await phone.press(/^Shop location/);
  await photographScreen(phone, 'retailer-pin');
});

test('the first distributor', async ({openPhone}) => {
  const phone = await openPhone(await createAdmin());
  const saveForm = () => phone.press('Save');
  const redeemCode = () => phone.press('Add to my network');
  await phone.openTab('Network');
  await photographEmptyState(
    phone,
    'distributors',
    'Add your first distributor',
  );
  await phone.press('Join with a link code');
  await photographScreen(phone, 'join-distributor');
  await photographInvalidForm(phone, 'join-distributor', redeemCode);
  await phone.fill({'Link code': 'AAAA-BBBB-CCCC'});
  await photographSubmission(phone, 'join-distributor', redeemCode);
  await phone.press('Back');
  await phone.press('Discard');

  await phone.press('Add distributor');
  await photographInvalidForm(phone, 'distributor-form', saveForm);
  await phone.fill({'Business name': 'Metro Traders'});
  await photographSubmission(phone, 'distributor-form', saveForm);
  await saveForm();
  await photographToast(phone, 'distributor-form', 'Distributor saved');
});

test('the first retailer', async ({openPhone}) => {
  const admin = await createAdmin();
  await admin.post('/distributors', {name: 'Metro Traders'});
  const phone = await openPhone(admin);
  const saveForm = () => phone.press('Save');
  await phone.openTab('Network');
  await phone.openTab('Retailers');
  await photographEmptyState(phone, 'retailers', 'Add your first retailer');
  await phone.press('Add retailer');
  await photographScreen(phone, 'retailer-form');
  await phone.fill({
    'Shop name': 'City Mart',
    "Owner's name": 'Shop Owner',
    Phone: '555010',
  });
  await photographInvalidForm(phone, 'retailer-form', saveForm);
  await phone.fill({Phone: '08055500100'});
  await photographSubmission(phone, 'retailer-form', saveForm);
  await saveForm();
  await photographToast(phone, 'retailer-form', 'Shop saved');

  await phone.press(/^Set the shop's pin/);
  await photographInvalidForm(phone, 'retailer-pin', saveForm);
  await phone.callFake('location', 'setPermission', 'denied');
  await phone.press('Use my current location');
  await phone.expectText('Open settings');
  await photographState(phone, 'retailer-pin-permission-denied');
  await phone.callFake('location', 'setPermission', 'granted');
  await phone.press('Use my current location');
  await phone.expectNoText(/^Enter a number/);
  await photographSubmission(phone, 'retailer-pin', saveForm);
  await saveForm();
  await photographToast(phone, 'retailer-pin', 'Pin saved');
});
