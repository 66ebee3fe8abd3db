import {screen} from '@testing-library/react-native';
import {buildScoutRoutes} from '../../../../test/field-records';
import {buildDistributor} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {ScoutStore} from '../../../models/survey/scout-store';
import NewRetailerScreen from './NewRetailerScreen';

const renderForm = reference => {
  const routes = buildScoutRoutes();
  Object.assign(routes['GET /surveys/reference'], reference);
  return renderScreen(NewRetailerScreen, {
    role: 'scout',
    routes,
    prepare: ({workspace}) => workspace.getStore(ScoutStore).resource.load(),
  });
};

test('a listed phone shows a warning', async () => {
  const {user} = await renderForm();

  await user.paste(screen.getByLabelText('Phone'), '+91 98450 00001');

  expect(
    screen.getByText('A shop with this phone number is already listed'),
  ).toBeOnTheScreen();
});

test("a company's only distributor is preselected", async () => {
  await renderForm({distributors: [buildDistributor()]});

  expect(
    screen.getByRole('button', {name: 'Distributor: Metro Traders'}),
  ).toBeOnTheScreen();
});
