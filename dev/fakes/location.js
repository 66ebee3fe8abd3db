import {action} from 'mobx';
import {DeviceError} from '../../src/services/device/device-error';
import {createFakeState} from './fake-state';

const TRACKING_INTERVAL_MS = 60_000;
// The centre of the demo data's Market Road area.
const DEFAULT_POSITION = {
  lat: 12.9716,
  lng: 77.5946,
  accuracyM: 8,
  mocked: false,
};

export const createFakeLocationService = (links, persistence) => {
  const [state, setState] = createFakeState(
    'location',
    {permission: 'granted', signal: 'ok', position: DEFAULT_POSITION},
    persistence,
  );
  // Tracking ends with the process.
  setState({trackingNotification: null});
  let tracking = null;

  const readPosition = () => ({
    ...state.position,
    at: new Date().toISOString(),
  });
  const emitPosition = action(() => {
    if (state.permission === 'granted' && state.signal === 'ok') {
      tracking?.onPosition(readPosition());
    }
  });
  const checkPermission = action(async () =>
    state.permission === 'undetermined' ? 'denied' : state.permission,
  );
  const requestPermission = action(() => {
    if (state.permission === 'undetermined') {
      setState({permission: 'granted'});
    }
    return checkPermission();
  });
  const stopTracking = async () => {
    clearInterval(tracking?.timer);
    tracking = null;
    setState({trackingNotification: null});
  };

  return {
    state,
    setPermission: permission => setState({permission}),
    setSignal: signal => setState({signal}),
    setPosition(values) {
      setState({position: {...state.position, ...values}});
      emitPosition();
    },

    checkPermission,
    requestPermission,
    async getCurrentPosition({isSilent = false} = {}) {
      const permission = await (isSilent
        ? checkPermission()
        : requestPermission());
      if (permission !== 'granted') {
        throw new DeviceError(permission, `Location access is ${permission}`);
      }
      if (state.signal !== 'ok') {
        throw new DeviceError(state.signal, `Location signal: ${state.signal}`);
      }
      return readPosition();
    },
    async openSettings() {
      await links.openSettings();
    },
    startTracking: action(async ({title, body, onPosition}) => {
      stopTracking();
      if (state.permission !== 'granted') {
        return false;
      }
      const timer = setInterval(emitPosition, TRACKING_INTERVAL_MS);
      // Lets Jest exit after a test that leaves tracking on.
      timer.unref?.();
      tracking = {onPosition, timer};
      setState({trackingNotification: {title, body}});
      Promise.resolve().then(emitPosition);
      return true;
    }),
    stopTracking,
  };
};
