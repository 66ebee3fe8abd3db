const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** In-memory AsyncStorage with Android's limit on one value. */
export const createFakeStorage = () => {
  const values = new Map();
  let isFull = false;

  const setMany = async entries => {
    for (const [key, value] of Object.entries(entries)) {
      if (isFull || new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
        throw new Error(`Storage refused the value of key ${key}`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  };
  const removeMany = async keys => keys.forEach(key => values.delete(key));

  return {
    setFull(value) {
      isFull = value;
    },

    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: (key, value) => setMany({[key]: value}),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
  };
};
