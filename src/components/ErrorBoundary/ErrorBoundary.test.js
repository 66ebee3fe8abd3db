import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../test/render-screen';
import {useServices} from '../../hooks';
import {ErrorBoundary} from './ErrorBoundary';

const BrokenScreen = () => {
  throw new Error('render failed');
};
const GuardedScreen = () => (
  <ErrorBoundary crashReporter={useServices().crashReporter}>
    <BrokenScreen />
  </ErrorBoundary>
);

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a rendering error shows the recovery screen', async () => {
  await renderScreen(GuardedScreen, {role: 'admin'});

  expect(screen.getByRole('button', {name: 'Start again'})).toBeOnTheScreen();
});

test('a rendering error is reported with the user id alone', async () => {
  const {services} = await renderScreen(GuardedScreen, {role: 'admin'});

  expect(services.crashReporter.state.reports).toEqual([
    {userId: 'user-1', message: 'render failed'},
  ]);
});
