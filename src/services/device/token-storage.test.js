import {createFakeTokenStorage} from '../../../dev/fakes/token-storage';
import {createTokenStorage} from './token-storage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({service}) =>
      passwords.has(service) && {password: passwords.get(service)},
    setGenericPassword: async (_username, password, {service}) =>
      passwords.set(service, password),
    resetGenericPassword: async ({service}) => passwords.delete(service),
  };
});

describe.each([
  ['keychain adapter', createTokenStorage],
  ['fake', createFakeTokenStorage],
])('%s', (_name, createService) => {
  test('returns the stored token', async () => {
    const tokenStorage = createService();

    await tokenStorage.setToken('token-1');

    expect(await tokenStorage.getToken()).toBe('token-1');
  });

  test('returns null after the token is cleared', async () => {
    const tokenStorage = createService();
    await tokenStorage.setToken('token-1');

    await tokenStorage.clearToken();

    expect(await tokenStorage.getToken()).toBeNull();
  });
});
