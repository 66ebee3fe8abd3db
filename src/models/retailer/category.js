import i18next from 'i18next';

const CATEGORIES = [
  'grocery',
  'pharmacy',
  'kiosk',
  'bakery',
  'supermarket',
  'hardware',
  'other',
];

/** A category from an import or another client is free text, and is shown as it is. */
export const formatCategory = category =>
  CATEGORIES.includes(category)
    ? i18next.t(`shopCategories.${category}`)
    : category;

export const listCategoryOptions = () =>
  CATEGORIES.map(value => ({value, label: formatCategory(value)}));
