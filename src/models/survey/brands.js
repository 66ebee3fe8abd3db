export const isSameBrand = (first, second) =>
  first.toLowerCase() === second?.toLowerCase();

/** Keeps the first spelling of each brand. */
export const removeDuplicateBrands = brands =>
  brands.filter(
    (brand, index) =>
      brands.findIndex(other => isSameBrand(other, brand)) === index,
  );
