import {act, screen} from '@testing-library/react-native';
import {buildScoutRoutes} from '../../../../test/field-records';
import {renderScreen} from '../../../../test/render-screen';
import NewRetailerScreen from './NewRetailerScreen';

test('the only distributor is chosen when it loads after the form has opened', async () => {
  const {server, workspace} = await renderScreen(NewRetailerScreen, {
    role: 'scout',
  });
  server.routes['GET /surveys/reference'] = {
    ...buildScoutRoutes()['GET /surveys/reference'],
    distributors: [{id: 'distributor-1', name: 'Metro Traders'}],
  };

  await act(async () => workspace.changes.publishAll());

  expect(await screen.findByText('Metro Traders')).toBeOnTheScreen();
});
