import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// The library binds one SQL variable per key, and SQLite allows 999 before Android 12.
const MAX_KEY_COUNT = 999;

const splitIntoBatches = items =>
  Array.from({length: Math.ceil(items.length / MAX_KEY_COUNT)}, (_, index) =>
    items.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
  );

/**
 * String storage by key, whose operations take effect in the order of their calls. `setMany` is
 * atomic up to MAX_KEY_COUNT keys. Android refuses a value larger than 2 MB.
 */
export const createStorage = () => {
  const database = createAsyncStorage('shelfway');
  let lastOperation = Promise.resolve();

  // The library runs its calls on a thread pool, where a later write can overtake an earlier one.
  const enqueueOperation = operation => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
  const enqueueBatches = (items, runBatch) =>
    enqueueOperation(() => Promise.all(splitIntoBatches(items).map(runBatch)));

  return {
    getAllKeys: () => enqueueOperation(() => database.getAllKeys()),
    getItem: key => enqueueOperation(() => database.getItem(key)),
    setItem: (key, value) =>
      enqueueOperation(() => database.setItem(key, value)),
    removeItem: key => enqueueOperation(() => database.removeItem(key)),

    async getMany(keys) {
      const results = await enqueueBatches(keys, batch =>
        database.getMany(batch),
      );
      return Object.assign({}, ...results);
    },
    async setMany(valuesByKey) {
      await enqueueBatches(Object.entries(valuesByKey), batch =>
        database.setMany(Object.fromEntries(batch)),
      );
    },
    async removeMany(keys) {
      await enqueueBatches(keys, batch => database.removeMany(batch));
    },
  };
};
