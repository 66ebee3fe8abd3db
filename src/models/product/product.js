/** The units that the product form offers. An import can bring any other text. */
export const PRODUCT_UNITS = [
  'piece',
  'packet',
  'bottle',
  'box',
  'jar',
  'can',
  'bag',
  'kg',
  'litre',
];
