import {act, screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fake-server';
import {renderScreen} from '../../../../test/render-screen';
import SignInScreen from './SignInScreen';

jest.useFakeTimers();

const requestCode = async routes => {
  const context = await renderScreen(SignInScreen, {
    routes: {'POST /auth/otp': {}, ...routes},
  });
  const {user} = context;
  await user.paste(screen.getByLabelText('Email or phone'), 'user@example.com');
  await user.press(screen.getByRole('button', {name: 'Create an account'}));
  await user.press(screen.getByRole('button', {name: 'Send code'}));
  return context;
};

test('a pasted message signs in with its six digits', async () => {
  const {user, server} = await requestCode();

  await user.paste(
    await screen.findByLabelText('6-digit code'),
    '482 913 is your Shelfway code',
  );

  expect(server.listRequests('POST /auth/login')[0].body.code).toBe('482913');
});

test('a wrong code is reported under the field', async () => {
  const {user} = await requestCode({
    'POST /auth/login': () => Promise.reject(buildRefusal(401, 'wrong_code')),
  });

  await user.paste(await screen.findByLabelText('6-digit code'), '000000');

  expect(
    await screen.findByText('That code is not right or has expired'),
  ).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  await requestCode();
  await screen.findByText(/You can ask for a new code/);

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(
    screen.getByRole('button', {name: 'Send a new code'}),
  ).toBeOnTheScreen();
});

const submitWithReturnKey = async () => {
  const context = await renderScreen(SignInScreen, {
    routes: {'POST /auth/login': () => new Promise(() => {})},
  });
  const {user} = context;
  await user.paste(screen.getByLabelText('Email or phone'), 'user@example.com');
  await user.type(screen.getAllByLabelText('Password').at(-1), 'password', {
    submitEditing: true,
  });
  return context;
};

test('the return key shows the button as busy', async () => {
  await submitWithReturnKey();

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
});

test('a tap after the return key sends no second request', async () => {
  const {user, server} = await submitWithReturnKey();

  await user.press(screen.getByRole('button', {name: 'Sign in'}));

  expect(server.listRequests('POST /auth/login')).toHaveLength(1);
});
