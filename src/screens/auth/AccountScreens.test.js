import {screen} from '@testing-library/react-native';
import {buildPage, buildRefusal} from '../../../test/fake-server';
import {pressButton} from '../../../test/press-button';
import {buildMembership, buildUser} from '../../../test/records';
import {renderScreen} from '../../../test/render-screen';
import BiometricOfferScreen from './Biometrics/BiometricOfferScreen';
import UnlockScreen from './Biometrics/UnlockScreen';
import CompanySetupScreen from './CompanySetup/CompanySetupScreen';
import CompleteAccountScreen from './CompleteAccount/CompleteAccountScreen';
import WorkspacePickerScreen from './WorkspacePicker/WorkspacePickerScreen';

const enrollFingerprint = ({services, account}) => {
  services.biometrics.setEnrolled(true);
  return account.lock.restore({isLaunch: true});
};

test('accepting an invite opens its workspace', async () => {
  const invite = buildMembership('retailer', {status: 'invited'});
  const {user, account} = await renderScreen(WorkspacePickerScreen, {
    role: 'admin',
    routes: {
      'GET /memberships': buildPage([invite]),
      'POST /memberships/membership-retailer/accept':
        buildMembership('retailer'),
    },
  });

  await pressButton(user, 'Accept');

  expect(account.workspace.membership.orgName).toBe('Lakshmi Stores');
});

test('a company needs a name', async () => {
  const {user} = await renderScreen(CompanySetupScreen, {role: 'admin'});

  await pressButton(user, 'Create company');

  expect(await screen.findByText('This field is required')).toBeOnTheScreen();
});

test('a new user saves a name and a password', async () => {
  const {user, server} = await renderScreen(CompleteAccountScreen, {
    role: 'admin',
    routes: {'PATCH /me': buildUser()},
    prepare: ({account}) =>
      account.setUser(buildUser({name: '', hasPassword: false})),
  });
  await user.paste(screen.getByLabelText('Your name'), 'Head Office');
  await user.paste(screen.getByLabelText('New password'), 'first-password');

  await pressButton(user, 'Continue');

  expect(server.listRequests('PATCH /me')[0].body).toEqual({
    name: 'Head Office',
    password: 'first-password',
  });
});

test('a password reset after ten minutes says to ask for a new code', async () => {
  const {user} = await renderScreen(CompleteAccountScreen, {
    role: 'admin',
    routes: {
      'PATCH /me': () =>
        Promise.reject(buildRefusal(422, 'wrong_current_password')),
    },
  });
  await user.paste(screen.getByLabelText('New password'), 'second-password');

  await pressButton(user, 'Continue');

  expect(await screen.findByText(/Your code has expired/)).toBeOnTheScreen();
});

test('accepting the offer turns biometric unlock on', async () => {
  const {user, account} = await renderScreen(BiometricOfferScreen, {
    role: 'admin',
    prepare: enrollFingerprint,
  });

  await pressButton(user, 'Turn on');

  expect(account.lock.isEnabled).toBe(true);
});

test('the password screen is one tap away from the lock', async () => {
  const {user} = await renderScreen(UnlockScreen, {
    role: 'admin',
    prepare: enrollFingerprint,
  });

  await pressButton(user, 'Use password');

  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});
