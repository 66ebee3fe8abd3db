import {
  checkLocationAccuracy,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';
import {describePlatform} from '../../../test/platform';
import {
  checkLocationPermission,
  requestLocationPermission,
} from './location-permission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

test('a check shows no prompt', async () => {
  await checkLocationPermission();

  expect(requestMultiple).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'blocked', 'denied'],
  ])('fine %s with coarse %s is %s', async (fine, coarse, expectedResult) => {
    checkMultiple.mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    });

    expect(await checkLocationPermission()).toBe(expectedResult);
  });

  test('requests fine and coarse location together', async () => {
    await requestLocationPermission();

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });
});

describePlatform('ios', () => {
  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('%s accuracy is %s', async (accuracy, expectedResult) => {
    checkLocationAccuracy.mockResolvedValueOnce(accuracy);

    expect(await requestLocationPermission()).toBe(expectedResult);
  });

  test('a blocked permission is denied', async () => {
    checkMultiple.mockResolvedValueOnce({
      'ios.permission.LOCATION_WHEN_IN_USE': 'blocked',
    });

    expect(await checkLocationPermission()).toBe('denied');
  });
});
