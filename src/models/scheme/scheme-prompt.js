import i18next from 'i18next';
import {MAX_QTY} from '../../constants/limits';
import {formatCurrency, formatNumber} from '../../utils/format-number';
import {calculateLinePrice} from '../order/pricing';

const getThresholdQty = ({type, minQty}, qty) =>
  type === 'percent' ? minQty : Math.ceil(qty / minQty) * minQty;

/**
 * Finds the nearest larger quantity at which a scheme raises the line's benefit.
 * @returns {?{addedQty: number, current: object, next: object}} With both line prices.
 */
export const findSchemePrompt = ({qty, unitPrice, schemes}) => {
  const calculateBenefit = price => price.discount + price.freeQty * unitPrice;
  const current = calculateLinePrice({qty, unitPrice, schemes});
  const prompts = schemes
    .map(scheme => ({scheme, nextQty: getThresholdQty(scheme, qty)}))
    .filter(({nextQty}) => qty > 0 && qty < nextQty && nextQty <= MAX_QTY)
    .flatMap(({scheme, nextQty}) => {
      const next = calculateLinePrice({qty: nextQty, unitPrice, schemes});
      const isGain =
        next.scheme === scheme &&
        calculateBenefit(next) > calculateBenefit(current);
      return isGain ? [{addedQty: nextQty - qty, current, next}] : [];
    });
  return prompts.sort((a, b) => a.addedQty - b.addedQty)[0] ?? null;
};

const formatDiscount = (discount, currency) =>
  formatCurrency(discount, currency, {trimZeros: true});

/** A line has one scheme, so a prompt also names the benefit that the new one replaces. */
export const describeSchemePrompt = ({addedQty, current, next}, currency) => {
  const freeQty = next.freeQty - current.freeQty;
  const amount = formatDiscount(
    Math.abs(next.discount - current.discount),
    currency,
  );
  const values = {qty: addedQty, freeQty: Math.abs(freeQty), amount};
  const gain = next.freeQty > 0 ? 'free' : 'discount';
  const previous =
    current.freeQty > 0 ? 'free' : current.discount > 0 ? 'discount' : 'none';
  return i18next.t(`schemePrompt.${previous}.${gain}`, values);
};

/** The short text of what a scheme gave a priced line, or null. */
export const describeLineBenefit = ({discount, freeQty}, currency) => {
  if (discount > 0) {
    return i18next.t('cart.saved', {
      amount: formatDiscount(discount, currency),
    });
  }
  return freeQty > 0
    ? i18next.t('cart.freeBadge', {qty: formatNumber(freeQty)})
    : null;
};
