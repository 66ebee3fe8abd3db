import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../../test/press-button';
import {buildUser} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import ProfileScreen from './ProfileScreen';

test('the biometric toggle is hidden when none is enrolled', async () => {
  await renderScreen(ProfileScreen, {role: 'admin'});

  expect(screen.queryByRole('switch')).toBeNull();
});

test('a saved name is shown', async () => {
  const {user} = await renderScreen(ProfileScreen, {
    role: 'admin',
    routes: {'PATCH /me': ({body}) => buildUser(body)},
  });
  await user.press(screen.getByText('Change your name'));

  await user.paste(screen.getByLabelText('Your name'), 'Head Office');
  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText('Head Office')).toBeOnTheScreen();
});

test('a phone number is added with its code', async () => {
  const {user} = await renderScreen(ProfileScreen, {
    role: 'admin',
    routes: {
      'POST /auth/otp': {},
      'POST /me/contacts': buildUser({phone: '+12025550143'}),
    },
  });
  await user.press(screen.getByText('Add a phone number'));
  await user.paste(screen.getByLabelText('Phone number'), '+1 202 555 0143');
  await pressButton(user, 'Send code');

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482913');

  expect(await screen.findByText('+12025550143')).toBeOnTheScreen();
});

test('a new password of 7 characters is refused at the field', async () => {
  const {user} = await renderScreen(ProfileScreen, {role: 'admin'});
  await user.press(screen.getByText('Change password'));
  await user.paste(screen.getByLabelText('New password'), '1234567');

  await pressButton(user, 'Save');

  expect(await screen.findByText('Use 8 to 128 characters')).toBeOnTheScreen();
});

test('an unsent item prevents deleting the account', async () => {
  const {user} = await renderScreen(ProfileScreen, {
    role: 'admin',
    prepare: ({workspace}) =>
      workspace.enqueue({type: 'order', clientId: 'client-1', payload: {}}),
  });

  await pressButton(user, 'Delete account');

  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});
