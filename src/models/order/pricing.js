// Line pricing. The server has the same rules; both are tested against test/vectors/pricing.json.
import {parseMoney, prorateHalfUp} from '../../utils/money';

// 100%, in the hundredths of a percent that a scheme's value counts.
export const FULL_PERCENT = 100_00;

/** Converts a scheme from the API, whose `value` is a decimal string, for pricing. */
export const parseScheme = scheme => ({
  ...scheme,
  value: scheme.value && parseMoney(scheme.value),
});

const calculateBenefit = (scheme, qty, gross) => {
  const multiple = Math.floor(qty / scheme.minQty);
  switch (scheme.type) {
    case 'percent':
      return {
        discount:
          gross -
          prorateHalfUp(gross, FULL_PERCENT - scheme.value, FULL_PERCENT),
        freeQty: 0,
      };
    case 'flat':
      return {discount: Math.min(gross, scheme.value * multiple), freeQty: 0};
    case 'bxgy':
      return {discount: 0, freeQty: scheme.freeQty * multiple};
    default:
      throw new Error(
        `scheme.type must be percent, flat or bxgy, got ${scheme.type}`,
      );
  }
};

/**
 * Applies the scheme with the largest benefit. `schemes` are parsed, eligible and oldest first.
 * @returns {{gross: number, discount: number, net: number, freeQty: number, scheme: ?object}}
 */
export const calculateLinePrice = ({qty, unitPrice, schemes}) => {
  const gross = qty * unitPrice;
  let best = {discount: 0, freeQty: 0, scheme: null};
  for (const scheme of schemes.filter(({minQty}) => qty >= minQty)) {
    const {discount, freeQty} = calculateBenefit(scheme, qty, gross);
    const gain =
      discount - best.discount + (freeQty - best.freeQty) * unitPrice;
    // A tie goes to the cash discount, then to the older scheme.
    if (gain > 0 || (gain === 0 && discount > best.discount)) {
      best = {discount, freeQty, scheme};
    }
  }
  return {gross, net: gross - best.discount, ...best};
};
