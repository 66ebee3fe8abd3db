import {TEST_LOGINS} from '../../dev/test-logins';
import {addMember, createAdmin, getDemoActor} from '../support/api';
import {createSalesNetwork} from '../support/field';
import {test} from '../support/fixtures';
import {photographScreen, photographState} from '../support/photograph';

test('surveys and new retailer', async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Retail scout']),
  );
  await photographScreen(phone, 'surveys');
  await phone.page
    .getByRole('button', {name: /brands/})
    .first()
    .click();
  await photographScreen(phone, 'survey-detail');
  await phone.press('Add as a retailer');
  await phone.fill({Phone: '08055500000'});
  await phone.press('Add retailer');
  await photographScreen(phone, 'new-retailer-from-survey');
  await phone.press('Back');
  await phone.press('Discard');
  await phone.press('New survey');
  await phone.fill({'Shop name': 'Laxmi Stores'});
  await phone.press('Sunfield', 'checkbox');
  await phone.press('Crispo', 'checkbox');
  await phone.press('Sunfield has the largest share', 'radio');
  await phone.page.getByLabel('Shop name').scrollIntoViewIfNeeded();
  await photographScreen(phone, 'survey-form');
  await phone.press('Back');
  await phone.press('Discard');
  await phone.openTab('New retailer');
  await photographScreen(phone, 'new-retailer');
});

test('no surveys', async ({openPhone}) => {
  const phone = await openPhone(await addMember(await createAdmin(), 'scout'));
  await phone.expectText('Survey your first shop');
  await photographState(phone, 'surveys-empty');
});

test('team activity', async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Company admin']),
  );
  await phone.openTab('Menu');
  await phone.press('Team activity');
  await photographScreen(phone, 'team');
  await phone.press(/^Sunfield Sales 1/);
  await phone.press('Previous day');
  await phone.expectText('Start of day');
  await photographScreen(phone, 'team-day');
});

test("a distributor's team", async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Distributor));
  await phone.openTab('Menu');
  await phone.press('Team activity');
  await phone.expectText('Metro Van 2');
  await photographState(phone, 'team-distributor');
  await phone.press(/^Metro Van 2/);
  await phone.expectText('Travelled');
  await photographState(phone, 'team-day-delivery');
});

test('a flagged visit with a photo', async ({openPhone}) => {
  const {admin, sales} = await createSalesNetwork();
  const salesPhone = await openPhone(sales);
  await salesPhone.callFake('location', 'setPosition', {lat: 12.9761});
  await salesPhone.press('Check in');
  await salesPhone.press(/^Shelf photo/);
  const phone = await openPhone(admin);
  await phone.openTab('Menu');
  await phone.press('Team activity');
  await phone.press(/^Test sales/);
  await phone.getControl('button', 'Photo at Lakshmi Stores').waitFor();
  await photographState(phone, 'team-day-flagged');
  await phone.press('Photo at Lakshmi Stores');
  await photographState(phone, 'team-day-photo');
  await phone.press('Close');
  await phone.press('Previous day');
  await phone.expectText('No activity on this day');
  await photographState(phone, 'team-day-empty');
});
