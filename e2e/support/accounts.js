import {TEST_PASSWORD} from '../../dev/test-logins';
import {getLatestCode} from './api';

/** Presses "Send code" and types the code that arrives at `identifier`. */
export const submitCode = async (phone, identifier) => {
  await phone.press('Send code');
  await phone.expectText('Enter your code');
  await phone.fill({'6-digit code': await getLatestCode(identifier)});
};

/** Goes from the sign-in screen to the workspace picker as a new user. */
export const createAccount = async (phone, identifier, name) => {
  await phone.press('Create an account');
  await phone.expectText('Create your account');
  await phone.fill({'Email or phone': identifier});
  await submitCode(phone, identifier);
  await phone.fill({'Your name': name, 'New password': TEST_PASSWORD});
  await phone.press('Continue');
  await phone.expectText('Choose a workspace');
};

export const openProfile = async phone => {
  await phone.openTab('Menu');
  await phone.press(/Profile, language and password/);
};

/** Signs in on a phone with an enrolled fingerprint, and accepts the offer to use it. */
export const enableBiometrics = async (phone, actor) => {
  await phone.callFake('biometrics', 'setEnrolled', true);
  await phone.fill({
    'Email or phone': actor.identifier,
    Password: TEST_PASSWORD,
  });
  await phone.press('Sign in');
  await phone.press('Turn on');
  await phone.press(new RegExp(`^${actor.orgName}`));
  await phone.expectText('Menu');
};
