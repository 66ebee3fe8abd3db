// The figures of dashboards and reports. An amount is the API's decimal string, or its number.
import {differenceInMonths} from 'date-fns/differenceInMonths';
import {parseISO} from 'date-fns/parseISO';
import i18next from 'i18next';
import {formatDate, formatWithPattern} from './dates';
import {formatCurrency, formatNumber} from './format-number';

const NO_VALUE = '–';
// Hermes does not implement Intl's compact notation on iOS.
const INDIAN_SCALES = {crore: 1e7, lakh: 1e5, thousand: 1e3};
const SCALES = {billion: 1e9, million: 1e6, thousand: 1e3};
const MIN_COMPACT_AMOUNT = 100_000;

const abbreviateNumber = (value, currency, formatScaledValue) => {
  const scales = Object.entries(currency === 'INR' ? INDIAN_SCALES : SCALES);
  const [name, scale] = scales.find(([, size]) => value >= size) ?? [];
  return name
    ? i18next.t(`scales.${name}`, {value: formatScaledValue(value / scale)})
    : formatScaledValue(value);
};

export const formatPercent = value =>
  value === null ? NO_VALUE : `${formatNumber(value, 1)}%`;

export const formatWholeAmount = (amount, currency) =>
  formatCurrency(Math.round(amount) * 100, currency, {trimZeros: true});

/** Gives ₹12.47L for 1,247,000, and a smaller amount in full. */
export const formatCompactAmount = (amount, currency) =>
  amount < MIN_COMPACT_AMOUNT
    ? formatWholeAmount(amount, currency)
    : abbreviateNumber(amount, currency, value =>
        formatCurrency(Math.round(value * 100), currency, {trimZeros: true}),
      );

/** Gives 60k for 60,000. `currency` selects lakhs or millions. */
export const formatAxisValue = (value, currency) =>
  abbreviateNumber(value, currency, scaledValue =>
    formatNumber(scaledValue, 2),
  );

/** The start of a range shorter than six months has no year. */
export const formatDateRange = ({from, to}) => {
  if (from === to) {
    return formatDate(to);
  }
  const isShort = differenceInMonths(parseISO(to), parseISO(from)) < 6;
  return `${formatWithPattern(from, isShort ? 'd MMM' : 'd MMM yyyy')} – ${formatDate(to)}`;
};
