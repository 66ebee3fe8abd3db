import {screen} from '@testing-library/react-native';
import {buildPage} from '../../../../test/fake-server';
import {pressButton} from '../../../../test/press-button';
import {buildCompany} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import CompaniesScreen from './CompaniesScreen';

const openLinkCode = async () => {
  const member = {
    id: 'member-1',
    name: 'Warehouse Desk',
    identifier: 'desk@example.com',
    role: 'distributor',
    status: 'active',
    allowedActions: [],
  };
  const context = await renderScreen(CompaniesScreen, {
    role: 'distributor',
    routes: {
      'GET /companies': buildPage([buildCompany()]),
      'GET /members': buildPage([member]),
      'POST /distributors/link-codes': {
        code: 'AAAA-BBBB-CCCC',
        expiresAt: '2027-01-17T10:00:00Z',
      },
    },
  });
  await pressButton(context.user, 'Link another company');
  await screen.findByText('Warehouse Desk');
  return context;
};

test('no code is created before the users are confirmed', async () => {
  const {server} = await openLinkCode();

  expect(server.listRequests('POST /distributors/link-codes')).toEqual([]);
});

test('the code can be shared', async () => {
  const {user, services} = await openLinkCode();

  await pressButton(user, 'Yes, create a link code');
  await pressButton(user, 'Share code');

  expect(services.sharing.state.shared[0].text).toContain('AAAA-BBBB-CCCC');
});
