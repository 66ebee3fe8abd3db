import {TEST_PASSWORD} from '../../dev/test-logins';
import {enableBiometrics, openProfile} from '../support/accounts';
import {createAdmin} from '../support/api';
import {test} from '../support/fixtures';
import {
  photographInvalidForm,
  photographOffline,
  photographScreen,
  photographSubmission,
  photographToast,
} from '../support/photograph';

test('menu and workspace sheet', async ({openDemoPhone}) => {
  const admin = await openDemoPhone('Company admin');
  await admin.openTab('Menu');
  await photographScreen(admin, 'menu-admin');
  const distributor = await openDemoPhone('Distributor');
  await distributor.openTab('Menu');
  await photographScreen(distributor, 'menu-distributor');
  const phone = await openDemoPhone('Two workspaces');
  await phone.openMenuEntry(/^Switch workspace/);
  await photographScreen(phone, 'workspace-sheet');
  await phone.press('Close');
  await phone.press('Sign out');
  await photographScreen(phone, 'sign-out');
});

test('profile and password', async ({openPhone}) => {
  const phone = await openPhone();
  const saveForm = () => phone.press('Save');
  await enableBiometrics(phone, await createAdmin());
  await openProfile(phone);
  await photographScreen(phone, 'profile');
  await photographOffline(phone, 'profile');
  await phone.press(/Change your name/);
  await photographScreen(phone, 'name-sheet');
  await photographSubmission(phone, 'name-sheet', saveForm);
  await phone.fill({'Your name': ''});
  await photographInvalidForm(phone, 'name-sheet', saveForm);
  await phone.press('Close');

  await phone.press('Change password');
  await photographScreen(phone, 'change-password');
  await photographInvalidForm(phone, 'change-password', saveForm);
  await phone.fill({
    'Current password': TEST_PASSWORD,
    'New password': 'second-password',
  });
  await photographSubmission(phone, 'change-password', saveForm);
  await saveForm();
  await photographToast(phone, 'change-password', 'Password changed');
});

test('a second contact and account deletion', async ({openPhone}) => {
  const phone = await openPhone(await createAdmin());
  await openProfile(phone);
  await phone.press('Add a phone number');
  await photographScreen(phone, 'add-contact');
  await photographInvalidForm(phone, 'add-contact', () =>
    phone.press('Send code'),
  );
  await phone.fill({'Phone number': '+1 202 555 0143'});
  await photographSubmission(phone, 'add-contact', () =>
    phone.press('Send code'),
  );
  await phone.press('Back');

  const deleteAccount = () => phone.press('Delete my account');
  await phone.press('Delete account');
  await photographScreen(phone, 'delete-account');
  await photographInvalidForm(phone, 'delete-account', deleteAccount);
  await phone.fill({'Current password': TEST_PASSWORD});
  await photographSubmission(phone, 'delete-account', deleteAccount);
});
