import {formatPercent, formatWholeAmount} from '../../../utils/format-figures';
import {formatNumber} from '../../../utils/format-number';

const PERCENT_FIELDS = [
  'compliance',
  'coverage',
  'fillRate',
  'stopCompletion',
  'topShelfShare',
];

export const isPercentField = field => PERCENT_FIELDS.includes(field);

/** Formats `figures[field]`, where `figures` is a row or the totals of a report. */
export const formatField = (
  figures,
  field,
  currency,
  formatAmount = formatWholeAmount,
) => {
  const value = figures[field];
  if (field === 'orderValue') {
    return formatAmount(value, currency);
  }
  return isPercentField(field) ? formatPercent(value) : formatNumber(value);
};
