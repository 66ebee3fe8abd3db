import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const MANY_KEYS = Array.from({length: 1200}, (_, index) => `ping-${index}`);
const MANY_VALUES = Object.fromEntries(MANY_KEYS.map(key => [key, '{}']));

afterEach(() => jest.restoreAllMocks());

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

  test('reads back more keys than one SQL statement can hold', async () => {
    await storage.setMany(MANY_VALUES);

    expect(await storage.getMany(MANY_KEYS)).toEqual(MANY_VALUES);
  });

  test('does not list a removed key', async () => {
    await storage.setMany({cart: '[]', account: '{}'});

    await storage.removeItem('cart');

    expect(await storage.getAllKeys()).toEqual(['account']);
  });
});

describe('calls to the library', () => {
  // The mock returns the same instance for the same name.
  const database = createAsyncStorage('shelfway');

  test.each([
    ['getMany', MANY_KEYS],
    ['setMany', MANY_VALUES],
    ['removeMany', MANY_KEYS],
  ])('%s passes at most 999 keys at a time', async (method, argument) => {
    const {mock} = jest.spyOn(database, method);

    await createStorage()[method](argument);

    expect(mock.calls.map(([batch]) => Object.keys(batch).length)).toEqual([
      999, 201,
    ]);
  });

  test('a removal does not overtake a slow write', async () => {
    const {setItem} = database;
    jest.spyOn(database, 'setItem').mockImplementation(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve));
      await setItem(key, value);
    });
    const storage = createStorage();

    await Promise.all([
      storage.setItem('cart', '[]'),
      storage.removeItem('cart'),
    ]);

    expect(await storage.getItem('cart')).toBeNull();
  });

  test('a failed write does not block the next one', async () => {
    jest
      .spyOn(database, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));
    const storage = createStorage();
    await expect(storage.setItem('cart', '[1]')).rejects.toThrow('Disk full');

    await storage.setItem('cart', '[2]');

    expect(await storage.getItem('cart')).toBe('[2]');
  });
});
