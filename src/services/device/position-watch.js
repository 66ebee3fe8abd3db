import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

const MAX_POSITION_AGE_MS = 5000;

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

/**
 * Shares the library's single native watch, at the shortest interval that a subscriber needs.
 *
 * Single fixes use it too. In geolocation 3.4.0, getCurrentPosition() ignores `timeout` with
 * Play services, and on iOS it ends a running watch.
 */
export const createPositionWatch = () => {
  const subscribers = new Set();
  let watch = null;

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

  const updateWatch = () => {
    const intervalMs = Math.min(
      ...[...subscribers].map(subscriber => subscriber.intervalMs),
    );
    if (watch?.intervalMs === intervalMs) {
      return;
    }
    if (watch) {
      Geolocation.clearWatch(watch.id);
      watch = null;
    }
    if (subscribers.size > 0) {
      const id = Geolocation.watchPosition(emitPosition, emitError, {
        enableHighAccuracy: true,
        maximumAge: 0,
        distanceFilter: 0,
        interval: intervalMs,
      });
      watch = {id, intervalMs};
    }
  };

  return {
    /**
     * @param {{intervalMs: number, onPosition: (position: Position) => void, onError?: Function}} subscriber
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
