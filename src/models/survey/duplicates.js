import {calculateDistanceM, hasPin} from '../../utils/distance';

const MAX_DUPLICATE_DISTANCE_M = 50;
const MIN_NAME_SIMILARITY = 0.6;
const MIN_NAME_LENGTH = 3;
const PHONE_CHECKSUM_MODULUS = 9_999_991;

/** The server sends these in place of the shops' phones, which a scout may not read. */
export const calculatePhoneChecksum = phone =>
  Number(phone.replace(/\D/g, '').slice(-10)) % PHONE_CHECKSUM_MODULUS;

const normalizeName = name => name.toLowerCase().replace(/[\s.,'’&()-]/g, '');

const collectBigrams = text =>
  new Set(
    Array.from({length: text.length - 1}, (_, index) =>
      text.slice(index, index + 2),
    ),
  );

/** True when one name contains the other, or by the Dice coefficient of their bigrams. */
const areNamesSimilar = (firstName, secondName) => {
  const [first, second] = [firstName, secondName].map(normalizeName);
  if (Math.min(first.length, second.length) < MIN_NAME_LENGTH) {
    return false;
  }
  if (first.includes(second) || second.includes(first)) {
    return true;
  }
  const [firstBigrams, secondBigrams] = [first, second].map(collectBigrams);
  const sharedCount = [...firstBigrams].filter(bigram =>
    secondBigrams.has(bigram),
  ).length;
  return (
    (2 * sharedCount) / (firstBigrams.size + secondBigrams.size) >=
    MIN_NAME_SIMILARITY
  );
};

/** Returns `{name, distanceM}` of the nearest of `shops` within 50 m that has a similar name. */
export const findSimilarShop = (shops, name, position) =>
  shops
    .filter(hasPin)
    .map(shop => ({
      name: shop.name,
      distanceM: calculateDistanceM(position, shop),
    }))
    .filter(
      shop =>
        shop.distanceM <= MAX_DUPLICATE_DISTANCE_M &&
        areNamesSimilar(name, shop.name),
    )
    .sort((a, b) => a.distanceM - b.distanceM)[0];
