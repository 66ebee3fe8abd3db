import Geolocation from '@react-native-community/geolocation';
import {AppState, Linking, Platform} from 'react-native';
import {DeviceError} from './device-error';
import {createForegroundService} from './foreground-service';
import {
  checkLocationPermission,
  requestLocationPermission,
} from './location-permission';
import {createPositionWatch} from './position-watch';

const FIX_TIMEOUT_MS = 20_000;
const FIX_INTERVAL_MS = 1000;
const TRACKING_INTERVAL_MS = 60_000;
const SUFFICIENT_ACCURACY_M = 100;

/** Resolves with the first accurate position, or at the timeout with the most accurate one. */
const waitForFix = positionWatch => {
  let timer;
  let unsubscribe;
  let bestPosition = null;

  return new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      if (bestPosition) {
        resolve(bestPosition);
      } else {
        reject(
          new DeviceError('timeout', `No position in ${FIX_TIMEOUT_MS} ms`),
        );
      }
    }, FIX_TIMEOUT_MS);

    unsubscribe = positionWatch.subscribe({
      intervalMs: FIX_INTERVAL_MS,
      onPosition(position) {
        if (position.accuracyM <= SUFFICIENT_ACCURACY_M) {
          resolve(position);
        } else if (position.accuracyM < (bestPosition?.accuracyM ?? Infinity)) {
          bestPosition = position;
        }
      },
      onError: reject,
    });
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
};

const isAndroidBackground = () =>
  Platform.OS === 'android' && AppState.currentState === 'background';

const createIosBackgroundMode = () => ({
  // With `authorizationLevel: 'always'` this is the library's only working way to allow
  // background updates. They continue if the user keeps "While Using the App".
  start: () => Geolocation.requestAuthorization(),
  stop() {},
});

export const createLocationService = () => {
  const positionWatch = createPositionWatch();
  const backgroundMode =
    Platform.OS === 'android'
      ? createForegroundService()
      : createIosBackgroundMode();
  let tracking = null;

  const stopTracking = async () => {
    tracking?.unsubscribe?.();
    tracking = null;
    await backgroundMode.stop();
  };

  return {
    checkPermission: checkLocationPermission,
    requestPermission: requestLocationPermission,

    /**
     * Asks for permission unless `isSilent`. Rejects with a DeviceError whose code is `denied`,
     * `approximate`, `disabled` or `timeout`. iOS reports switched-off location as `denied`.
     * @returns {Promise<import('./position-watch').Position>}
     */
    async getCurrentPosition({isSilent = false} = {}) {
      const permission = await (isSilent
        ? checkLocationPermission()
        : requestLocationPermission());
      if (permission !== 'granted') {
        throw new DeviceError(permission, `Location access is ${permission}`);
      }
      if (isSilent && isAndroidBackground() && !tracking) {
        throw new DeviceError(
          'denied',
          'Android reports no background position without the foreground service',
        );
      }
      return waitForFix(positionWatch);
    },

    /** Opens the settings page where the user can resolve `errorCode`. */
    openSettings: errorCode =>
      errorCode === 'disabled' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    /**
     * Reports positions in the background too: every minute on Android, and up to every second
     * on iOS. `title` and `body` are the text of Android's notification.
     * @returns {Promise<boolean>} False without permission, which it never asks for.
     */
    async startTracking({title, body, onPosition}) {
      tracking?.unsubscribe?.();
      const request = {};
      tracking = request;
      const permission = await checkLocationPermission();
      if (tracking !== request) {
        return false;
      }
      if (permission !== 'granted') {
        await stopTracking();
        return false;
      }
      const backgroundStart = backgroundMode.start({title, body});
      request.unsubscribe = positionWatch.subscribe({
        intervalMs: TRACKING_INTERVAL_MS,
        onPosition,
      });
      await backgroundStart;
      return true;
    },

    stopTracking,
  };
};
