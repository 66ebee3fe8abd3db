import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/test-logins';
import {enableBiometrics, openProfile} from '../support/accounts';
import {
  createAdmin,
  generateEmail,
  getDemoActor,
  getLatestCode,
} from '../support/api';
import {test} from '../support/fixtures';
import {photographScreen, photographState} from '../support/photograph';

test('a new account', async ({openPhone}) => {
  const identifier = generateEmail();
  const phone = await openPhone();
  await phone.callFake('biometrics', 'setEnrolled', true);
  await phone.press('Create an account');
  await photographScreen(phone, 'create-account');
  await phone.fill({'Email or phone': identifier});
  await phone.press('Send code');
  await phone.fill({'6-digit code': '482'});
  await photographScreen(phone, 'enter-code');
  await phone.fill({'6-digit code': await getLatestCode(identifier)});
  await phone.fill({'Your name': 'Head Office', 'New password': TEST_PASSWORD});
  await photographScreen(phone, 'complete-account');
  await phone.press('Continue');
  await phone.expectText('Not now');
  await photographScreen(phone, 'biometric-offer');
  await phone.press('Not now');
  await photographScreen(phone, 'workspace-picker-empty');
  const admin = await createAdmin();
  await admin.post('/invites', {identifier, role: 'scout', orgId: admin.orgId});
  await phone.restart();
  await phone.expectText('Accept');
  await photographScreen(phone, 'workspace-picker-invite');
  await phone.press('Set up a company');
  await photographScreen(phone, 'company-setup');
  await phone.press(/^Currency/);
  await photographScreen(phone, 'select-sheet');
});

test('sign-in without a password', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.press('Forgot password?');
  await photographScreen(phone, 'forgot-password');
  await phone.press('Back');
  await phone.openTab('One-time code');
  await photographScreen(phone, 'sign-in-code');
});

test('unlocking', async ({openPhone}) => {
  const phone = await openPhone();
  await enableBiometrics(phone, await createAdmin());
  await openProfile(phone);
  await photographScreen(phone, 'profile');
  for (const [title, name] of [
    ['Add a phone number', 'add-contact'],
    ['Change password', 'change-password'],
    ['Delete account', 'delete-account'],
  ]) {
    await phone.press(title);
    await photographScreen(phone, name);
    await phone.press('Back');
  }
  await phone.callFake('biometrics', 'setResult', 'failed');
  await phone.setConnected(false);
  await phone.restart();
  await phone.expectText('Shelfway is locked');
  await photographScreen(phone, 'unlock');
  await phone.press('Use password');
  await photographScreen(phone, 'unlock-password-offline');
});

test('users', async ({openPhone}) => {
  const phone = await openPhone(
    await getDemoActor(TEST_LOGINS['Company admin']),
  );
  await phone.openTab('Menu');
  await photographScreen(phone, 'menu-admin');
  await phone.press('Users');
  await photographScreen(phone, 'users');
  await phone.press(/^Sunfield Scout/);
  await photographState(phone, 'member-sheet');
  await phone.press('Close');
  await phone.openTab('Pending invites');
  await photographScreen(phone, 'users-pending');
  await phone.press('Invite a user');
  await photographScreen(phone, 'invite');
});
