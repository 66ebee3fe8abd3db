import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../../test/press-button';
import {renderScreen} from '../../../../test/render-screen';
import {SetupChecklist} from './SetupChecklist';

const renderChecklist = overrides =>
  renderScreen(SetupChecklist, {
    role: 'admin',
    routes: {
      'GET /companies/setup-progress': {
        hasProduct: true,
        hasDistributor: true,
        hasRetailer: true,
        hasInvite: true,
        ...overrides,
      },
    },
  });

test('an open step leads to its form', async () => {
  const {user} = await renderChecklist({hasRetailer: false});

  await pressButton(user, /Add a retailer/);

  expect(screen.getByText('New retailer')).toBeOnTheScreen();
});

test('it is hidden once every step is done', async () => {
  await renderChecklist();

  expect(screen.queryByText('Get your first order')).toBeNull();
});
