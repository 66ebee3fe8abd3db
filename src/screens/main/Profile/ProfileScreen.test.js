import {screen} from '@testing-library/react-native';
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
