import {formatWithPattern} from '../../utils/dates';

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// An ISO week date, in any week, lets date-fns name the day in the user's language.
export const formatWeekday = weekday =>
  formatWithPattern(`2024-W01-${weekday}`, 'EEE');
