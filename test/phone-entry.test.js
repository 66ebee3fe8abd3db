import {render, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import '..';
import {createFakeServices} from '../dev/fakes/create-fake-services';
import {createFakeStorage} from '../dev/fakes/storage';
import {App} from '../src/App';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/app', () => ({getApps: () => []}));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  configure: async () => 2,
  registerHeadlessTask() {},
}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

const renderPhoneRoot = () => {
  const [PhoneRoot] = registerRootComponent.mock.lastCall;
  render(<PhoneRoot />);
  return screen.findByRole('button', {name: 'Sign in'});
};

test('starts at sign-in without Firebase or Mapbox keys', async () => {
  expect(await renderPhoneRoot()).toBeOnTheScreen();
});

test('each method of an adapter exists on its fake', async () => {
  await renderPhoneRoot();
  const {services} = screen.UNSAFE_getByType(App).props;
  const fakes = createFakeServices({storage: createFakeStorage()});

  const missingMethods = Object.entries(services).flatMap(([name, service]) =>
    Object.keys(service ?? {})
      .filter(key => typeof service[key] === 'function' && !fakes[name][key])
      .map(key => `${name}.${key}`),
  );

  // Only index.js calls this one.
  expect(missingMethods).toEqual(['backgroundFetch.registerHeadlessTask']);
});
