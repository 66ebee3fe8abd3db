import {TEST_LOGINS} from '../../dev/test-logins';
import {createAdmin, getDemoActor} from '../support/api';
import {test} from '../support/fixtures';
import {photographScreen, photographState} from '../support/photograph';

const openDemoPhone = async (openPhone, loginName) =>
  openPhone(await getDemoActor(TEST_LOGINS[loginName]));

test('first run', async ({openPhone}) => {
  const admin = await createAdmin();
  await admin.post('/distributors', {name: 'Metro Traders'});
  const phone = await openPhone(admin);
  await phone.expectText('1 of 4');
  await photographScreen(phone, 'setup-checklist');
  await phone.press(/^Add a product/);
  await phone.press('Take a product photo');
  await phone.getControl('button', 'Retake').waitFor();
  await photographState(phone, 'product-form-new');
  await phone.press('Back');
  await phone.press('Discard');
  await phone.openTab('Network');
  await phone.openTab('Retailers');
  await phone.expectText('Add your first retailer');
  await photographState(phone, 'retailers-empty');
  await phone.press('Add retailer');
  await photographScreen(phone, 'retailer-form');
  await phone.fill({
    'Shop name': 'City Mart',
    "Owner's name": 'Shop Owner',
    Phone: '555010',
  });
  await phone.press('Save');
  await photographState(phone, 'retailer-form-invalid');
  await phone.fill({Phone: '08055500100'});
  await phone.press('Save');
  await phone.expectText('No orders yet');
  await photographState(phone, 'retailer-detail-new');
});

test('network', async ({openPhone}) => {
  const phone = await openDemoPhone(openPhone, 'Company admin');
  await phone.openTab('Network');
  await photographScreen(phone, 'distributors');
  await phone.press('Join with a link code');
  await photographScreen(phone, 'join-distributor');
  await phone.press('Back');
  await phone.press(/^Eastern Agencies/);
  await phone.getControl('button', 'See all orders').waitFor();
  await photographScreen(phone, 'distributor-detail');
  await phone.press('See all orders');
  await photographScreen(phone, 'distributor-orders');
  await phone.press('Back');
  await phone.press('Edit');
  await photographScreen(phone, 'distributor-form');
  await phone.press('Back');
  await phone.press('Back');
  await phone.openTab('Retailers');
  await photographScreen(phone, 'retailers');
  await phone.fill({'Search by shop, owner or phone': 'Lakshmi Stores'});
  await phone.press(/^Lakshmi Stores/);
  await photographScreen(phone, 'retailer-detail');
  await phone.press('Link a distributor');
  await phone.expectText('Already linked');
  await photographState(phone, 'retailer-link');
  await phone.press('Close');
  await phone.press(/^Shop location/);
  await photographScreen(phone, 'retailer-pin');
});

test('schemes', async ({openPhone}) => {
  const phone = await openDemoPhone(openPhone, 'Company admin');
  await phone.openTab('Menu');
  await phone.press('Schemes');
  await photographScreen(phone, 'schemes');
  await phone.press(/^Breakfast offer/);
  await photographScreen(phone, 'scheme-form');
  await phone.page
    .getByLabel('Type', {exact: true})
    .last()
    .selectOption('bxgy');
  await photographState(phone, 'scheme-form-free-units');
  await phone.press(/^Products/);
  await photographScreen(phone, 'scheme-products');
  await phone.openTab(/chosen$/);
  await photographState(phone, 'scheme-products-chosen');
});

test('areas and routes', async ({openPhone}) => {
  const phone = await openDemoPhone(openPhone, 'Company admin');
  await phone.openTab('Menu');
  await phone.press('Areas & Routes');
  await photographScreen(phone, 'areas');
  await phone.press(/^Market Road/);
  await photographScreen(phone, 'area-form');
  await phone.press('Back');
  await phone.openTab('Routes');
  await photographScreen(phone, 'routes');
  await phone.press(/^Market Road.*shops/);
  await photographScreen(phone, 'route-form');
  await phone.press('Optimize order');
  await phone.getText(/km/).first().waitFor();
  await phone.page.getByTestId('map').evaluate(map => map.scrollIntoView());
  await photographScreen(phone, 'route-stops');
  await phone.press('Lakshmi Stores');
  await photographState(phone, 'route-stop-sheet');
});

test('distributor set-up', async ({openPhone}) => {
  const phone = await openDemoPhone(openPhone, 'Distributor');
  await phone.openTab('Retailers');
  await photographScreen(phone, 'distributor-retailers');
  await phone.openTab('Menu');
  await phone.press('Prices');
  await photographScreen(phone, 'prices');
  await phone.press(/^Assam Tea 1 kg/);
  await photographScreen(phone, 'price-sheet');
  await phone.press('Close');
  await phone.press('Back');
  await phone.press('Companies');
  await photographScreen(phone, 'companies');
  await phone.press('Link another company');
  await photographScreen(phone, 'link-code-users');
  await phone.press('Yes, create a link code');
  await phone.expectText('Give this code to the company');
  await photographScreen(phone, 'link-code');
});

test('shop details', async ({openPhone}) => {
  const phone = await openDemoPhone(openPhone, 'Retailer');
  await phone.openTab('Menu');
  await phone.press('Shop details');
  await photographScreen(phone, 'shop-details');
});
