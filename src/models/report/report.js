/** Returns the change in percent, or null without an earlier value. Takes API amounts too. */
export const calculateChange = (value, previousValue) =>
  Number(previousValue) ? (100 * value) / previousValue - 100 : null;

/** Returns the difference of two percentages in points, or null if either is missing. */
export const calculatePointChange = (value, previousValue) =>
  Number.isFinite(value) && Number.isFinite(previousValue)
    ? value - previousValue
    : null;

/** Sorts by `label` or by a figure. A row without the figure comes last in both directions. */
export const sortRows = (rows, {field, isDescending}) => {
  const direction = isDescending ? -1 : 1;
  const {compare: compareLabels} = new Intl.Collator(undefined, {
    numeric: true,
  });
  return [...rows].sort((first, second) => {
    const [firstValue, secondValue] = [first[field], second[field]];
    if (firstValue === null || secondValue === null) {
      return Number(firstValue === null) - Number(secondValue === null);
    }
    return (
      direction *
      (field === 'label'
        ? compareLabels(firstValue, secondValue)
        : firstValue - secondValue)
    );
  });
};

/** A second press on a column reverses it. Labels start ascending, and figures descending. */
export const toggleSort = (sort, field) => ({
  field,
  isDescending: sort?.field === field ? !sort.isDescending : field !== 'label',
});
