import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkLocationAccuracy,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

/** @typedef {'granted' | 'approximate' | 'denied'} LocationPermission */

const getAndroidPermission = async getStatuses => {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  // Android 12 and later ignore a request for fine location alone.
  const statuses = await getStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
    return 'granted';
  }
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED
    ? 'approximate'
    : 'denied';
};

const getIosPermission = async getStatuses => {
  const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
  const statuses = await getStatuses([LOCATION_WHEN_IN_USE]);
  if (statuses[LOCATION_WHEN_IN_USE] !== RESULTS.GRANTED) {
    return 'denied';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
};

const getPermission = Platform.select({
  android: getAndroidPermission,
  ios: getIosPermission,
});

/** @returns {Promise<LocationPermission>} */
export const checkLocationPermission = () => getPermission(checkMultiple);

/** @returns {Promise<LocationPermission>} */
export const requestLocationPermission = () => getPermission(requestMultiple);
