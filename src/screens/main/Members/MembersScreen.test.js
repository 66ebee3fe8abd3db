import {screen} from '@testing-library/react-native';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {pressButton} from '../../../../test/press-button';
import {renderScreen} from '../../../../test/render-screen';
import MenuScreen from '../Menu/MenuScreen';

const OWN_MEMBER = {
  id: 'membership-admin',
  userId: 'user-1',
  orgId: 'company-1',
  role: 'admin',
  status: 'active',
  name: 'Head Office',
  identifier: 'user@example.com',
  allowedActions: ['disable'],
};

const openUsers = async routes => {
  const context = await renderScreen(MenuScreen, {
    role: 'admin',
    routes: {'GET /members': buildPage([OWN_MEMBER]), ...routes},
  });
  await context.user.press(screen.getByText('Users'));
  return context;
};

test("the user's own membership warns before it is disabled", async () => {
  const {user} = await openUsers();

  await user.press(await screen.findByText('Head Office (you)'));

  expect(screen.getByText(/This is your own access/)).toBeOnTheScreen();
});

test('a refused action is explained in the sheet', async () => {
  const {user} = await openUsers({
    'POST /members/membership-admin/disable': () =>
      Promise.reject(buildRefusal(422, 'last_admin')),
  });
  await user.press(await screen.findByText('Head Office (you)'));

  await pressButton(user, 'Disable access');

  expect(await screen.findByText(/Add another admin first/)).toBeOnTheScreen();
});

test("an admin's invite is for a sales executive by default", async () => {
  const {user, server} = await openUsers({'POST /invites': {}});
  await pressButton(user, 'Invite a user');
  await user.paste(screen.getByLabelText('Email or phone'), 'new@example.com');

  await pressButton(user, 'Send invite');

  expect(server.listRequests('POST /invites')[0].body).toEqual({
    identifier: 'new@example.com',
    role: 'sales',
    orgId: 'company-1',
  });
});
