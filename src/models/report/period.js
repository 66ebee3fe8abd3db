// A period is `{period}` for a preset that ends today, or `{from, to}` for a custom range.
// Both forms are the query parameters of a report.
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';

const DAY_COUNTS = {today: 1, '7d': 7, '30d': 30};

export const PERIOD_PRESETS = Object.keys(DAY_COUNTS);
export const DEFAULT_PERIOD = {period: '30d'};

/** @returns {{from: string, to: string}} */
export const resolveDates = ({period, from, to}, today) => {
  if (!period) {
    return {from, to};
  }
  const start = subDays(parseISO(today), DAY_COUNTS[period] - 1);
  return {from: formatISO(start, {representation: 'date'}), to: today};
};
