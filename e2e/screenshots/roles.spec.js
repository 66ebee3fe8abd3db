// Screens that several roles share, as the roles that the feature specs do not sign in as.
import {TEST_LOGINS} from '../../dev/test-logins';
import {getDemoActor} from '../support/api';
import {test} from '../support/fixtures';
import {photographScreen} from '../support/photograph';

const MENU_PICTURE_NAMES = {
  'Sales executive': 'menu-sales',
  'Delivery executive': 'menu-delivery',
  'Retail scout': 'menu-scout',
  Retailer: 'menu-retailer',
};

for (const [loginName, pictureName] of Object.entries(MENU_PICTURE_NAMES)) {
  test(`menu: ${loginName}`, async ({openPhone}) => {
    const phone = await openPhone(await getDemoActor(TEST_LOGINS[loginName]));
    await phone.openTab('Menu');
    await photographScreen(phone, pictureName);
  });
}

test("a company's surveys", async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Company admin']),
  );
  await phone.openTab('Menu');
  await phone.press('Surveys');
  await photographScreen(phone, 'surveys-admin');
});

test("a distributor's staff and retailer", async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Distributor));
  await phone.openTab('Menu');
  await phone.press('Staff');
  await photographScreen(phone, 'staff');
  await phone.press('Back');
  await phone.openTab('Retailers');
  await phone.fill({'Search by shop, owner or phone': 'Lakshmi Stores'});
  await phone.press(/^Lakshmi Stores/);
  await photographScreen(phone, 'retailer-detail-distributor');
});

test("a sales executive's orders", async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Sales executive']),
  );
  await phone.openTab('My orders');
  await photographScreen(phone, 'my-orders-sales');
  await phone.page.getByRole('button', {name: /SF-/}).first().click();
  await photographScreen(phone, 'order-detail-sales');
});
