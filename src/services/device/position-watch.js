import Geolocation from '@react-native-community/geolocation';
import {AppState, Platform} from 'react-native';
import {DeviceError} from './device-error';

const MAX_POSITION_AGE_MS = 5000;
// The time allowed for Play services to register a watch, which the library does not report.
const REGISTRATION_DELAY_MS = 3000;
const RETRY_DELAY_MS = 30_000;
const PERMISSION_DENIED = 1;
// Android uses one error code for both "switched off" and "no signal yet".
const DISABLED_MESSAGE_PATTERN =
  /FusedLocationProvider\/settings|No location provider available/;

/** @typedef {{lat: number, lng: number, accuracyM: number, mocked: boolean, at: string}} Position */

const isUsable = ({coords, timestamp}) => {
  // iOS starts each watch with its cached position. Android honours `maximumAge`, and its
  // timestamp can be satellite time, which a wrong phone clock would make look old.
  const isCached =
    Platform.OS === 'ios' && Date.now() - timestamp > MAX_POSITION_AGE_MS;
  const isOrigin = coords.latitude === 0 && coords.longitude === 0;
  return !isCached && !isOrigin && coords.accuracy >= 0;
};

const convertPosition = ({coords, mocked}) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  mocked: Boolean(mocked),
  at: new Date().toISOString(),
});

// With "While Using the App", iOS continues a watch in the background but does not start one.
const canRestartWatch = () =>
  Platform.OS !== 'ios' || AppState.currentState !== 'background';

/**
 * Shares the library's single native watch, at the shortest interval that a subscriber needs.
 *
 * Single fixes use it too. In geolocation 3.4.0, getCurrentPosition() ignores `timeout` with
 * Play services, and on iOS it ends a running watch.
 */
export const createPositionWatch = () => {
  const subscribers = new Set();
  let watch = null;
  let isRegistering = false;
  let updateTimer = null;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    authorizationLevel: 'always',
  });

  const emitPosition = response => {
    if (isUsable(response)) {
      const position = convertPosition(response);
      subscribers.forEach(({onPosition}) => onPosition(position));
    }
  };
  const emitError = error =>
    subscribers.forEach(({onError}) => onError?.(error));

  const handleError = ({code, message}) => {
    if (code === PERMISSION_DENIED) {
      emitError(new DeviceError('denied', message));
    } else if (DISABLED_MESSAGE_PATTERN.test(message)) {
      // The native watch was not registered, and will not be when location is switched on.
      stopWatch();
      scheduleUpdate(RETRY_DELAY_MS);
      emitError(new DeviceError('disabled', message));
    }
  };

  const startWatch = intervalMs => {
    const id = Geolocation.watchPosition(emitPosition, handleError, {
      enableHighAccuracy: true,
      maximumAge: 0,
      distanceFilter: 0,
      interval: intervalMs,
    });
    watch = {id, intervalMs};
    if (Platform.OS === 'android') {
      isRegistering = true;
      scheduleUpdate(REGISTRATION_DELAY_MS);
    }
  };

  const stopWatch = () => {
    if (watch) {
      Geolocation.clearWatch(watch.id);
    }
    watch = null;
    isRegistering = false;
  };

  const updateWatch = () => {
    // A watch that is cleared while it registers starts anyway, and can never be stopped.
    if (isRegistering) {
      return;
    }
    if (subscribers.size === 0) {
      stopWatch();
      return;
    }
    const intervalMs = Math.min(
      ...[...subscribers].map(subscriber => subscriber.intervalMs),
    );
    if (!watch || (watch.intervalMs !== intervalMs && canRestartWatch())) {
      stopWatch();
      startWatch(intervalMs);
    }
  };

  const scheduleUpdate = delayMs => {
    clearTimeout(updateTimer);
    updateTimer = setTimeout(() => {
      isRegistering = false;
      updateWatch();
    }, delayMs);
  };

  return {
    /**
     * @param {{intervalMs: number, onPosition: (position: Position) => void, onError?: (error: DeviceError) => void}} subscriber
     * @returns {() => void} A function that unsubscribes.
     */
    subscribe(subscriber) {
      subscribers.add(subscriber);
      updateWatch();
      return () => {
        subscribers.delete(subscriber);
        updateWatch();
      };
    },
  };
};
