import notifee from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import {AppState, Linking} from 'react-native';
import {describePlatform} from '../../../test/platform';
import {createLocationService} from './location';
import {
  checkLocationPermission,
  requestLocationPermission,
} from './location-permission';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('./location-permission', () => ({
  checkLocationPermission: jest.fn(),
  requestLocationPermission: jest.fn(),
}));

const NOTIFICATION_TEXT = {title: 'Route in progress', body: 'Location is on'};
const DISABLED_ERROR = {code: 2, message: 'No location provider available.'};

let location;
let watch;

const emitPosition = ({ageMs = 0, mocked = false, ...coords} = {}) =>
  watch.onPosition({
    coords: {latitude: 12.97, longitude: 77.59, accuracy: 8, ...coords},
    timestamp: Date.now() - ageMs,
    mocked,
  });

/** The result of getCurrentPosition() when `emitEvents` runs and then the timeout passes. */
const runFix = async (emitEvents = () => {}, options = undefined) => {
  const result = location.getCurrentPosition(options).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  emitEvents();
  await jest.advanceTimersByTimeAsync(20_000);
  return result;
};

const startTracking = (onPosition = () => {}) =>
  location.startTracking({...NOTIFICATION_TEXT, onPosition});

const runServiceTask = () =>
  notifee.registerForegroundService.mock.lastCall[0]();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-01-10T06:00:00Z')});
  AppState.currentState = 'active';
  watch = null;
  Geolocation.watchPosition.mockImplementation(
    (onPosition, onError, options) => {
      watch = {onPosition, onError, options};
    },
  );
  Geolocation.clearWatch.mockImplementation(() => {
    watch = null;
  });
  checkLocationPermission.mockResolvedValue('granted');
  requestLocationPermission.mockResolvedValue('granted');
  location = createLocationService();
});

describe('getCurrentPosition', () => {
  test('resolves with the coordinates, accuracy and mocked flag', async () => {
    expect(await runFix(() => emitPosition({mocked: true}))).toEqual({
      lat: 12.97,
      lng: 77.59,
      accuracyM: 8,
      mocked: true,
      at: '2027-01-10T06:00:00.000Z',
    });
  });

  test('asks for a high-accuracy position that is not cached', async () => {
    await runFix();

    expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
      enableHighAccuracy: true,
      maximumAge: 0,
    });
  });

  test('clears the watch afterwards', async () => {
    await runFix(emitPosition);

    expect(watch).toBeNull();
  });

  test('falls back to the most accurate position at the timeout', async () => {
    const position = await runFix(() =>
      [900, 150, 400].forEach(accuracy => emitPosition({accuracy})),
    );

    expect(position.accuracyM).toBe(150);
  });

  test.each([
    ['at 0,0', {latitude: 0, longitude: 0}],
    ['with a negative accuracy', {accuracy: -1}],
  ])('times out with only a position %s', async (_name, coords) => {
    expect((await runFix(() => emitPosition(coords))).code).toBe('timeout');
  });

  test.each(['denied', 'approximate'])('rejects with %s', async permission => {
    requestLocationPermission.mockResolvedValue(permission);

    expect((await runFix()).code).toBe(permission);
  });

  test.each([
    ['denied', 1, 'User denied access to location services.'],
    ['disabled', 2, 'Location not available (FusedLocationProvider/settings).'],
    ['disabled', 2, 'No location provider available.'],
    ['timeout', 2, 'Location not available (FusedLocationProvider).'],
  ])(
    'rejects with %s for error %i "%s"',
    async (expectedCode, code, message) => {
      const error = await runFix(() => watch.onError({code, message}));

      expect(error.code).toBe(expectedCode);
    },
  );

  test('shows no permission prompt when silent', async () => {
    await runFix(emitPosition, {isSilent: true});

    expect(requestLocationPermission).not.toHaveBeenCalled();
  });
});

describe('tracking', () => {
  test('continues at its own interval after a single fix', async () => {
    const onPosition = jest.fn();
    await startTracking(onPosition);
    await runFix(emitPosition);

    emitPosition({latitude: 13});

    expect(onPosition.mock.lastCall[0].lat).toBe(13);
    expect(watch.options.interval).toBe(60_000);
  });

  test('does not start without precise permission', async () => {
    checkLocationPermission.mockResolvedValue('approximate');

    expect(await startTracking()).toBe(false);
    expect(watch).toBeNull();
  });

  test('replaces the listener on a second start', async () => {
    const firstListener = jest.fn();
    await startTracking(firstListener);
    await startTracking();

    emitPosition();

    expect(firstListener).not.toHaveBeenCalled();
  });

  test('clears the watch', async () => {
    await startTracking();

    await location.stopTracking();
    await jest.advanceTimersByTimeAsync(3000);

    expect(watch).toBeNull();
  });

  test('stays off when stopped while starting', async () => {
    await Promise.all([startTracking(), location.stopTracking()]);

    expect(watch).toBeNull();
  });
});

describePlatform('ios', () => {
  test('ignores the cached position that starts a watch', async () => {
    const error = await runFix(() => emitPosition({ageMs: 60_000}));

    expect(error.code).toBe('timeout');
  });

  test('keeps the tracking watch during a fix in the background', async () => {
    await startTracking();
    AppState.currentState = 'background';

    await runFix(emitPosition, {isSilent: true});

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('allows background updates for tracking', async () => {
    await startTracking();

    expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });
});

describePlatform('android', () => {
  test("tracks in a location service with the caller's text", async () => {
    await startTracking();

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Route in progress',
      body: 'Location is on',
      android: {asForegroundService: true, foregroundServiceTypes: [8]},
    });
  });

  test('starts the service only once the app is visible', async () => {
    AppState.currentState = 'background';
    await startTracking();
    expect(notifee.displayNotification).not.toHaveBeenCalled();

    AppState.addEventListener.mock.lastCall[1]('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('stops the service with tracking', async () => {
    await startTracking();

    await location.stopTracking();

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test("resolves the service's task only when tracking stops", async () => {
    const handleTaskEnd = jest.fn();
    await startTracking();
    runServiceTask().then(handleTaskEnd);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(handleTaskEnd).not.toHaveBeenCalled();

    await location.stopTracking();
    await jest.advanceTimersByTimeAsync(0);

    expect(handleTaskEnd).toHaveBeenCalledTimes(1);
  });

  test("resolves a service's task that starts after tracking stopped", async () => {
    await startTracking();
    await location.stopTracking();

    expect(await runServiceTask()).toBeUndefined();
  });

  test('does not clear a watch that Play services may still be registering', async () => {
    await startTracking();

    await location.stopTracking();
    await jest.advanceTimersByTimeAsync(2999);

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('retries a tracking watch that started with location switched off', async () => {
    await startTracking();

    watch.onError(DISABLED_ERROR);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test('does not retry after tracking stopped', async () => {
    await startTracking();
    watch.onError(DISABLED_ERROR);

    await location.stopTracking();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(watch).toBeNull();
  });

  test('refuses a background fix without the service', async () => {
    AppState.currentState = 'background';

    expect((await runFix(() => {}, {isSilent: true})).code).toBe('denied');
  });

  test('takes a background fix while the service runs', async () => {
    await startTracking();
    AppState.currentState = 'background';

    expect((await runFix(emitPosition, {isSilent: true})).lat).toBe(12.97);
  });

  test('opens the location switch when location is disabled', async () => {
    await location.openSettings('disabled');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});
