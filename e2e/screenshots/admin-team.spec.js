import {createAdmin, generateEmail} from '../support/api';
import {createSalesNetwork} from '../support/field';
import {test} from '../support/fixtures';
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

test('users', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'users', () =>
    phone.openMenuEntry('Users'),
  );
  await photographNoResults(phone, 'users');
  await phone.press(/^Sunfield Scout/);
  await photographScreen(phone, 'member-sheet');
  await photographSubmission(phone, 'member-sheet', () =>
    phone.press('Disable access'),
  );
});

test('the first invite', async ({openPhone}) => {
  const phone = await openPhone(await createAdmin());
  const sendInvite = () => phone.press('Send invite');
  await phone.openMenuEntry('Team activity');
  await photographEmptyState(phone, 'team', 'No field staff yet');
  await phone.press('Back');
  await phone.press('Surveys');
  await photographEmptyState(phone, 'surveys-admin', 'No surveys yet');
  await phone.press('Back');
  await phone.press('Users');
  await phone.openTab('Pending invites');
  await photographEmptyState(phone, 'users', 'No pending invites');
  await phone.press('Invite a user');
  await photographScreen(phone, 'invite');
  await photographInvalidForm(phone, 'invite', sendInvite);
  await phone.fill({'Email or phone': generateEmail()});
  await photographSubmission(phone, 'invite', sendInvite);
  await sendInvite();
  await photographToast(phone, 'invite', 'Invite added');
});

test('team activity', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'team', () =>
    phone.openMenuEntry('Team activity'),
  );
  await photographNoResults(phone, 'team');
  await phone.press(/^Sunfield Sales 1/);
  // The last complete working day depends on when the demo was seeded.
  do {
    await phone.press('Previous day');
    await phone.expectText(
      /^(Start of day|No activity on this day|Travelled)$/,
    );
  } while (await phone.getText('No activity on this day').isVisible());
  await photographScreen(phone, 'team-day-complete');
});

test('a flagged visit with a photo', async ({openPhone}) => {
  const {admin, sales} = await createSalesNetwork();
  const salesPhone = await openPhone(sales);
  await salesPhone.callFake('location', 'setPosition', {lat: 12.9761});
  await salesPhone.press('Check in');
  await salesPhone.press(/^Shelf photo/);
  const phone = await openPhone(admin);
  await phone.openMenuEntry('Team activity');
  await phone.expectText('Test sales');
  await photographDataScreen(phone, 'team-day', () =>
    phone.press(/^Test sales/),
  );
  await phone.press('Photo at Lakshmi Stores');
  await photographState(phone, 'team-day-photo');
  await phone.press('Close');
  await phone.press('Previous day');
  await photographEmptyState(phone, 'team-day', 'No activity on this day');
});

test('surveys', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'surveys-admin', () =>
    phone.openMenuEntry('Surveys'),
  );
  await photographNoResults(phone, 'surveys-admin');
  await phone.pressFirst(/brands/);
  await photographScreen(phone, 'survey-detail-admin');
});
