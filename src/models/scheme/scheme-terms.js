// The terms of a scheme as its form holds them: `{type, value, minQty, freeQty}`, all text.
import i18next from 'i18next';
import {MAX_QTY} from '../../constants/limits';
import {formatCurrency, formatNumber} from '../../utils/format-number';
import {normalizeTypedAmount, parseMoney} from '../../utils/money';
import {quantityRules} from '../../utils/validation';
import {FULL_PERCENT, calculateLinePrice, parseScheme} from '../order/pricing';

export const SCHEME_TYPES = ['percent', 'flat', 'bxgy'];

// Two and a half times the threshold shows that the benefit repeats and the remainder earns none.
const EXAMPLE_QTY_FACTOR = 2.5;
const MIN_EXAMPLE_QTY = 5;

/** Returns the status of a scheme on `today`, a YYYY-MM-DD date. */
export const getSchemeStatus = ({startDate, endDate}, today) => {
  if (startDate > today) {
    return 'upcoming';
  }
  return endDate < today ? 'ended' : 'active';
};

export const schemeValueRules = {
  validate: (text, {type}) => {
    const value = parseMoney(normalizeTypedAmount(text));
    return type === 'percent'
      ? (value > 0 && value <= FULL_PERCENT) ||
          i18next.t('errors.invalid_percent')
      : value > 0 || i18next.t('errors.invalid_flat_discount');
  },
};

/** Converts the terms to the API's form, without those that the type does not use. */
export const serializeTerms = ({type, value, minQty, freeQty}) => ({
  type,
  minQty: Number(minQty),
  ...(type === 'bxgy'
    ? {freeQty: Number(freeQty)}
    : {value: normalizeTypedAmount(value)}),
});

const areTermsValid = terms =>
  [
    quantityRules.validate(terms.minQty),
    terms.type === 'bxgy'
      ? quantityRules.validate(terms.freeQty)
      : schemeValueRules.validate(terms.value, terms),
  ].every(result => result === true);

/**
 * Describes one order under the terms, such as "Order 25, get 2 free", at the price of `product`
 * if there is one. Returns null while the terms are incomplete.
 */
export const describeExample = (terms, product, currency) => {
  if (!areTermsValid(terms)) {
    return null;
  }
  const scheme = parseScheme(serializeTerms(terms));
  const qty = Math.min(
    Math.max(Math.floor(scheme.minQty * EXAMPLE_QTY_FACTOR), MIN_EXAMPLE_QTY),
    MAX_QTY,
  );
  // Without a product, a price equal to the discount keeps a flat discount below its cap.
  const unitPrice = product
    ? parseMoney(product.basePrice)
    : (scheme.value ?? 1);
  const {gross, net, discount, freeQty} = calculateLinePrice({
    qty,
    unitPrice,
    schemes: [scheme],
  });
  const formatMoney = amount =>
    formatCurrency(amount, currency, {trimZeros: true});
  const orderedQty = formatNumber(qty);

  if (scheme.type === 'bxgy') {
    return i18next.t('schemes.example.free', {
      qty: orderedQty,
      freeQty: formatNumber(freeQty),
    });
  }
  if (product) {
    return i18next.t('schemes.example.priced', {
      qty: orderedQty,
      name: product.name,
      net: formatMoney(net),
      gross: formatMoney(gross),
    });
  }
  const saving =
    scheme.type === 'flat'
      ? formatMoney(discount)
      : `${formatNumber(scheme.value / 100, 2)}%`;
  return i18next.t('schemes.example.saving', {qty: orderedQty, saving});
};
