import {createFakeStorage} from '../../../dev/fakes/storage';
import {Cache} from './cache';

test('a value above the storage limit is read back whole', async () => {
  const cache = new Cache(createFakeStorage(), 'owner');
  const value = 'चाय🍵'.repeat(300_000);

  await cache.write('catalog', value);

  expect((await cache.read('catalog')).value === value).toBe(true);
});

test('a closed cache stores nothing', async () => {
  const storage = createFakeStorage();
  const cache = new Cache(storage, 'owner');
  cache.close();

  await cache.write('orders', []);

  expect(await storage.getAllKeys()).toEqual([]);
});
