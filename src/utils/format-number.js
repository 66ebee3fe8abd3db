import i18next from 'i18next';
import {memoize} from './collections';
import {parseMoney} from './money';

// Creating an Intl formatter is slow on a phone.
const getFormatter = memoize(key => new Intl.NumberFormat(...JSON.parse(key)));

const formatWithOptions = (value, locale, options) =>
  getFormatter(JSON.stringify([locale, options])).format(value);

export const formatNumber = (value, maximumFractionDigits = 0) =>
  formatWithOptions(value, i18next.language, {maximumFractionDigits});

/** With `trimZeros`, a whole amount has no decimals: ₹60 for ₹60.00. */
export const formatCurrency = (minorUnits, currency, {trimZeros} = {}) => {
  const digitCount = trimZeros && minorUnits % 100 === 0 ? 0 : 2;
  // Rupee amounts are grouped in lakhs and crores in every language.
  const locale =
    currency === 'INR' ? `${i18next.language}-IN` : i18next.language;
  return formatWithOptions(minorUnits / 100, locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
};

/** Formats a decimal string from the API. */
export const formatAmount = (amount, currency, options) =>
  formatCurrency(parseMoney(amount), currency, options);
