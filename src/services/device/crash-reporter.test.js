import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crash-reporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
});

test('records an error', () => {
  const error = new Error('Render failed');

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test.each([
  ['user-1', 'user-1'],
  [null, ''],
])('sends the user id %j as %j', (userId, expectedValue) => {
  createCrashReporter().setUserId(userId);

  expect(setUserId).toHaveBeenCalledWith('crashlytics', expectedValue);
});

test('does not call Crashlytics without a Firebase configuration', () => {
  getApps.mockReturnValue([]);
  const crashReporter = createCrashReporter();

  crashReporter.setUserId('user-1');
  crashReporter.recordError(new Error('Render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(setUserId).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
