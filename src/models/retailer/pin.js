const DEGREE_LIMITS = {lat: 90, lng: 180};
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** Six decimals are about 10 cm. */
export const formatCoordinate = degrees => String(Number(degrees.toFixed(6)));

/** Returns the degrees in `text`, or null unless they are in range for `axis`, 'lat' or 'lng'. */
export const parseCoordinate = (text, axis) => {
  const decimal = text.trim().replace(',', '.');
  const isValid =
    DECIMAL_PATTERN.test(decimal) &&
    Math.abs(Number(decimal)) <= DEGREE_LIMITS[axis];
  return isValid ? Number(decimal) : null;
};

/** Returns `{lat, lng}` as numbers, or null unless both texts are valid. */
export const parsePin = texts => {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lng = parseCoordinate(texts.lng, 'lng');
  return lat === null || lng === null ? null : {lat, lng};
};
