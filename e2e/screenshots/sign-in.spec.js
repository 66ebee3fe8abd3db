import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/test-logins';
import {enableBiometrics, submitCode} from '../support/accounts';
import {createAdmin, createUser, generateEmail} from '../support/api';
import {test} from '../support/fixtures';
import {
  photographInvalidForm,
  photographNoResults,
  photographOffline,
  photographScreen,
  photographState,
  photographSubmission,
} from '../support/photograph';
import {holdRequests} from '../support/requests';

test('sign-in with a password', async ({openPhone}) => {
  const phone = await openPhone();
  const signIn = () => phone.press('Sign in');
  await photographInvalidForm(phone, 'sign-in', signIn);
  await phone.fill({
    'Email or phone': TEST_LOGINS['Two workspaces'],
    Password: TEST_PASSWORD,
  });
  await photographScreen(phone, 'sign-in');
  await photographSubmission(phone, 'sign-in', signIn);
  await phone.setConnected(false);
  await signIn();
  await phone.expectText(/No connection/);
  await photographState(phone, 'sign-in-offline');
});

test('sign-in with a code', async ({openPhone}) => {
  const {identifier} = await createUser('Head Office');
  const phone = await openPhone();
  await phone.openTab('One-time code');
  await photographScreen(phone, 'sign-in-code');
  await phone.fill({'Email or phone': identifier});
  await phone.press('Send code');
  await phone.fill({'6-digit code': '482'});
  await photographScreen(phone, 'enter-code');
  await photographInvalidForm(phone, 'enter-code', () =>
    phone.press('Verify code'),
  );
  await photographSubmission(phone, 'enter-code', () =>
    phone.fill({'6-digit code': '482913'}),
  );
});

test('a forgotten password', async ({openPhone}) => {
  const {identifier} = await createUser('Head Office');
  const phone = await openPhone();
  await phone.fill({'Email or phone': identifier});
  await phone.press('Forgot password?');
  await photographScreen(phone, 'forgot-password');
  await submitCode(phone, identifier);
  await phone.expectText('Choose a new password');
  await photographScreen(phone, 'new-password');
});

test('a new account', async ({openPhone}) => {
  const identifier = generateEmail();
  const phone = await openPhone();
  await phone.callFake('biometrics', 'setEnrolled', true);
  await phone.press('Create an account');
  await photographScreen(phone, 'create-account');
  await photographInvalidForm(phone, 'create-account', () =>
    phone.press('Send code'),
  );
  await phone.fill({'Email or phone': identifier});
  await photographSubmission(phone, 'create-account', () =>
    phone.press('Send code'),
  );
  await submitCode(phone, identifier);

  await photographInvalidForm(phone, 'complete-account', () =>
    phone.press('Continue'),
  );
  await phone.fill({'Your name': 'Head Office', 'New password': TEST_PASSWORD});
  await photographScreen(phone, 'complete-account');
  await photographSubmission(phone, 'complete-account', () =>
    phone.press('Continue'),
  );
  await phone.press('Continue');
  await phone.expectText('Not now');
  await photographScreen(phone, 'biometric-offer');
  await phone.press('Not now');
  await phone.expectText('Check for invites');
  await photographScreen(phone, 'workspace-picker-empty');

  const admin = await createAdmin();
  await admin.post('/invites', {identifier, role: 'scout', orgId: admin.orgId});
  await phone.restart();
  await phone.expectText('Accept');
  await photographScreen(phone, 'workspace-picker-invite');
  await photographSubmission(phone, 'workspace-picker', () =>
    phone.press('Accept'),
  );
});

test('workspace picker and company set-up', async ({openPhone}) => {
  const phone = await openPhone();
  const reads = await holdRequests(phone, request =>
    request.url().includes('/memberships'),
  );
  await phone.fill({
    'Email or phone': TEST_LOGINS['Two workspaces'],
    Password: TEST_PASSWORD,
  });
  await phone.press('Sign in');
  await phone.expectText('Choose a workspace');
  await photographState(phone, 'workspace-picker-loading');
  await reads.fail();
  await phone.expectText('Try again');
  await photographState(phone, 'workspace-picker-error');
  await reads.release();
  await phone.press('Try again');
  await phone.expectText('Metro Traders');
  await photographScreen(phone, 'workspace-picker');
  await photographOffline(phone, 'workspace-picker');

  const createCompany = () => phone.press('Create company');
  await phone.press('Set up a company');
  await photographInvalidForm(phone, 'company-setup', createCompany);
  await phone.fill({'Company name': 'Sunfield Foods'});
  await photographScreen(phone, 'company-setup');
  await photographSubmission(phone, 'company-setup', createCompany);
  await phone.press(/^Currency/);
  await photographScreen(phone, 'select-sheet');
  await photographNoResults(phone, 'select-sheet');
});

test('unlocking', async ({openPhone}) => {
  const phone = await openPhone();
  await enableBiometrics(phone, await createAdmin());
  await phone.callFake('biometrics', 'setResult', 'failed');
  await phone.restart();
  await phone.expectText('Shelfway is locked');
  await photographScreen(phone, 'unlock');
  await phone.press('Use password');
  await photographScreen(phone, 'unlock-password');
  await photographOffline(phone, 'unlock-password');
  await photographInvalidForm(phone, 'unlock-password', () =>
    phone.press('Unlock'),
  );
  await phone.fill({Password: TEST_PASSWORD});
  await photographSubmission(phone, 'unlock-password', () =>
    phone.press('Unlock'),
  );
});
