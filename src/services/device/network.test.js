import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected});

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test('removes its listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);
  const unsubscribe = createNetworkService().subscribe(() => {});

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('disables the third-party reachability probe', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('reads the connection again on a return to the foreground', () => {
  createNetworkService();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  ['background', 'active'].forEach(handleAppState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
