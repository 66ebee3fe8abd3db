// Money is an integer count of minor units in the app and a decimal string in the API.
const MONEY_PATTERN = /^(\d{1,12})(?:\.(\d{1,2}))?$/;

/** Returns minor units, or null unless `text` is a decimal with at most two places. */
export const parseMoney = text => {
  const match = MONEY_PATTERN.exec(text);
  return (
    match && Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'))
  );
};

export const serializeMoney = minorUnits => {
  const digits = String(minorUnits).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

export const roundToWholeAmount = minorUnits =>
  Math.round(minorUnits / 100) * 100;

/** Converts a typed amount to the API's form. Some keypads offer only a decimal comma. */
export const normalizeTypedAmount = text =>
  text.trim().replace(/,(?=\d{1,2}$)/, '.');

/** Computes `amount * numerator / denominator`, rounded half up. The product can exceed 2^53. */
export const prorateHalfUp = (amount, numerator, denominator) =>
  Number(
    (2n * BigInt(amount) * BigInt(numerator) + BigInt(denominator)) /
      (2n * BigInt(denominator)),
  );
