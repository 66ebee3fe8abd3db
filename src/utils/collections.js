export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

export const listIds = records => records.map(({id}) => id);

/** @returns {Map} The items by key, in the order of first appearance. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};

/** Caches the result of a function of one string. */
export const memoize = compute => {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
};

/** Chooses the same option for the same text on every phone. */
export const pickByHash = (options, text) =>
  options[
    sumBy([...text], character => character.codePointAt(0)) % options.length
  ];

/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export const moveItem = (items, fromIndex, toIndex) => {
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
};
