import {createFakeStorage} from '../../../dev/fakes/storage';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

describe.each([
  ['AsyncStorage adapter', createStorage],
  ['fake', createFakeStorage],
])('%s', (_name, createService) => {
  let storage;

  beforeEach(async () => {
    storage = createService();
    await storage.removeMany(await storage.getAllKeys());
  });

  test('returns a stored value', async () => {
    await storage.setItem('cart', '[]');

    expect(await storage.getItem('cart')).toBe('[]');
  });

  test('returns null for each missing key', async () => {
    await storage.setMany({cart: '[]'});

    expect(await storage.getMany(['cart', 'account'])).toEqual({
      cart: '[]',
      account: null,
    });
  });

  test('does not list a removed key', async () => {
    await storage.setMany({cart: '[]', account: '{}'});

    await storage.removeItem('cart');

    expect(await storage.getAllKeys()).toEqual(['account']);
  });
});
