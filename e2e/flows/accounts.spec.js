import {randomInt} from 'node:crypto';
import {TEST_PASSWORD} from '../../dev/test-logins';
import {enableBiometrics, openProfile, submitCode} from '../support/accounts';
import {
  addMember,
  createAdmin,
  createUser,
  generateEmail,
} from '../support/api';
import {expect, test} from '../support/fixtures';

test('acceptance check 11: three biometric failures show the password screen', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await enableBiometrics(phone, await createAdmin());
  await phone.callFake('biometrics', 'setResult', 'failed');

  await phone.restart();
  await phone.expectText('That did not work. Try again or use your password.');
  await phone.press('Use fingerprint or face');
  await phone.press('Use fingerprint or face');

  await phone.expectText('Enter your password');
  await phone.fill({Password: TEST_PASSWORD});
  await phone.press('Unlock');
  await phone.expectText('Menu');
});

test('a one-time code signs a user in', async ({openPhone}) => {
  const admin = await createAdmin();
  const phone = await openPhone();
  await phone.openTab('One-time code');
  await phone.fill({'Email or phone': admin.identifier});

  await submitCode(phone, admin.identifier);

  await phone.expectText('Choose a workspace', 'Sunfield Foods');
});

test('a forgotten password is replaced after a code', async ({openPhone}) => {
  const admin = await createAdmin();
  const phone = await openPhone();
  await phone.fill({'Email or phone': admin.identifier});
  await phone.press('Forgot password?');
  await submitCode(phone, admin.identifier);
  await phone.fill({'New password': 'another-password'});
  await phone.press('Continue');
  await phone.expectText('Choose a workspace');
  await phone.press('Sign out');
  await phone.expectText('Sign out?');
  await phone.press('Sign out');

  await phone.fill({
    'Email or phone': admin.identifier,
    Password: 'another-password',
  });
  await phone.press('Sign in');

  await phone.expectText('Choose a workspace');
});

test('an invite to an added phone number can be declined', async ({
  openPhone,
}) => {
  const [admin, inviter] = await Promise.all([
    createAdmin(),
    createAdmin('Brightline Paints'),
  ]);
  const number = `+9198${randomInt(10_000_000, 99_999_999)}`;
  await inviter.post('/invites', {
    identifier: number,
    role: 'scout',
    orgId: inviter.orgId,
  });
  const phone = await openPhone(admin);
  await openProfile(phone);
  await phone.press('Add a phone number');
  await phone.fill({'Phone number': number});
  await submitCode(phone, number);
  await phone.expectText(number);

  await phone.press(/^Switch workspace/);
  await phone.press('Decline the invite to Brightline Paints');
  await phone.press('Decline');

  await phone.expectNoText('Brightline Paints');
  expect(await inviter.listItems('/members?status=invited')).toEqual([]);
});

test('Hindi stays chosen after a restart', async ({openPhone}) => {
  const phone = await openPhone(await createAdmin());
  await openProfile(phone);
  await phone.openTab('हिन्दी');
  await phone.expectText('प्रोफ़ाइल');

  await phone.restart();

  await phone.expectText('कैटलॉग');
});

test('a changed password ends the other sessions', async ({openPhone}) => {
  const admin = await createAdmin();
  const phone = await openPhone(admin);
  await openProfile(phone);
  await phone.press('Change password');

  await phone.fill({
    'Current password': TEST_PASSWORD,
    'New password': 'another-password',
  });
  await phone.press('Save');

  await phone.expectText('Password changed');
  await expect(admin.get('/me')).rejects.toThrow('401');
});

test('a deleted account returns to sign-in and leaves the company', async ({
  openPhone,
}) => {
  const admin = await createAdmin();
  const phone = await openPhone(await addMember(admin, 'admin'));
  await openProfile(phone);
  await phone.press('Delete account');

  await phone.fill({'Current password': TEST_PASSWORD});
  await phone.press('Delete my account');

  await phone.expectText('Forgot password?');
  expect(await admin.listItems('/members')).toHaveLength(1);
});

test('an admin resends and revokes an invite', async ({openPhone}) => {
  const identifier = generateEmail();
  const phone = await openPhone(await createAdmin());
  await phone.openTab('Menu');
  await phone.press('Users');
  await phone.press('Invite a user');
  await phone.fill({'Email or phone': identifier});
  await phone.press('Send invite');

  await phone.press(new RegExp(identifier));
  await phone.press('Resend invite');
  await phone.expectText('The invite will be sent again');
  await phone.press(new RegExp(identifier));
  await phone.press('Revoke invite');

  await phone.expectNoText(identifier);
});

test('disabling a member closes their open workspace', async ({openPhone}) => {
  const admin = await createAdmin();
  const member = await addMember(admin, 'admin', {
    user: await createUser('Second Admin'),
  });
  const memberPhone = await openPhone(member);
  const adminPhone = await openPhone(admin);
  await adminPhone.openTab('Menu');
  await adminPhone.press('Users');

  await adminPhone.press(/^Second Admin/);
  await adminPhone.press('Disable access');

  await memberPhone.expectText('Ask your company admin for an invite');
});
