import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {enIN} from 'date-fns/locale/en-IN';
import {hi} from 'date-fns/locale/hi';
import {parseISO} from 'date-fns/parseISO';
import i18next from 'i18next';
import {memoize} from './collections';

const DATE_LOCALES = {en: enIN, hi};
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const getZoneFormatter = memoize(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export const getLocalDate = (timeZone, instant = new Date()) => {
  const [month, day, year] = getZoneFormatter(timeZone)
    .format(instant)
    .split('/');
  return `${year}-${month}-${day}`;
};

// The functions below take an ISO date or time and show it in the phone's time zone.

export const formatWithPattern = (isoText, pattern) =>
  format(parseISO(isoText), pattern, {locale: DATE_LOCALES[i18next.language]});

export const formatTime = isoText => formatWithPattern(isoText, 'HH:mm');

export const formatDate = isoText =>
  formatWithPattern(
    isoText,
    isThisYear(parseISO(isoText)) ? 'd MMM' : 'd MMM yyyy',
  );

export const formatDay = isoText => {
  if (isToday(parseISO(isoText))) {
    return i18next.t('time.today');
  }
  return isYesterday(parseISO(isoText))
    ? i18next.t('time.yesterday')
    : formatDate(isoText);
};

export const formatDaysAgo = isoText => {
  const count = differenceInCalendarDays(new Date(), parseISO(isoText));
  return count > 1 ? i18next.t('time.daysAgo', {count}) : formatDay(isoText);
};

export const formatDateTime = isoText =>
  `${formatDay(isoText)}, ${formatTime(isoText)}`;

export const formatAge = isoText => {
  const minuteCount = differenceInMinutes(new Date(), parseISO(isoText));
  if (minuteCount < 1) {
    return i18next.t('time.justNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18next.t('time.minutesAgo', {count: minuteCount});
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return i18next.t('time.hoursAgo', {
      count: Math.floor(minuteCount / MINUTES_PER_HOUR),
    });
  }
  return i18next.t('time.daysAgo', {
    count: Math.floor(minuteCount / MINUTES_PER_DAY),
  });
};
