// Combines the server's copy of a day with the phone's own writes.
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {getLocalDate} from '../../utils/dates';
import {isVoid} from '../order/order';

const TIME_FIELDS = {
  workdays: 'startedAt',
  visits: 'checkInAt',
  skips: 'skippedAt',
  orders: 'bookedAt',
};

const addRecord = (records, {clientId, payload}, values) => {
  if (!records.has(clientId)) {
    records.set(clientId, {clientId, ...payload, ...values});
  }
};

const updateRecord = (records, clientId, values) => {
  if (records.has(clientId)) {
    records.set(clientId, {...records.get(clientId), ...values});
  }
};

// Each is idempotent, since the server's copy can already include the item.
const APPLIERS_BY_TYPE = {
  workday: (day, item) => addRecord(day.workdays, item),
  workdayEnd: (day, {payload}) =>
    updateRecord(day.workdays, payload.workdayClientId, payload),
  visit: (day, item) => addRecord(day.visits, item, item.summary),
  checkOut: (day, {payload}) =>
    updateRecord(day.visits, payload.visitClientId, payload),
  photo: (day, {payload, error}) =>
    !error &&
    updateRecord(day.visits, payload.subjectClientId, {hasPhoto: true}),
  skip: (day, item) => addRecord(day.skips, item),
  order: (day, item) =>
    !item.error && addRecord(day.orders, item, {net: item.payload.expectedNet}),
  retailerPin: (day, {payload: {retailerId, lat, lng}, error}) =>
    !error && day.pins.set(retailerId, {lat, lng}),
};

export const JOURNAL_TYPES = Object.keys(APPLIERS_BY_TYPE);

/** Returns the `workdays`, `visits`, `skips` and `orders` of `date`, oldest first, and new `pins`. */
export const buildDayRecords = (salesDay, items, {date, timeZone}) => {
  const day = {pins: new Map()};
  for (const name of Object.keys(TIME_FIELDS)) {
    day[name] = new Map(
      salesDay?.[name].map(record => [record.clientId, record]),
    );
  }
  items.forEach(item => APPLIERS_BY_TYPE[item.type](day, item));
  for (const [name, field] of Object.entries(TIME_FIELDS)) {
    day[name] = [...day[name].values()]
      .filter(
        record => getLocalDate(timeZone, new Date(record[field])) === date,
      )
      .sort((a, b) => new Date(a[field]) - new Date(b[field]));
  }
  return {...day, orders: day.orders.filter(order => !isVoid(order))};
};

export const listRoutesOfDate = (routes, date) =>
  routes.filter(route => route.weekdays.includes(getISODay(parseISO(date))));

/** Returns a shop's `status` for the day, with its last `visit`, last `skip` and `orders`. */
export const getProgress = (records, retailerId) => {
  const isOfRetailer = record => record.retailerId === retailerId;
  const visit = records.visits.filter(isOfRetailer).at(-1);
  const skip = records.skips.filter(isOfRetailer).at(-1);
  const orders = records.orders.filter(isOfRetailer);
  const status =
    (orders.length > 0 && 'ordered') ||
    (visit && 'visited') ||
    (skip && 'skipped') ||
    'pending';
  return {status, visit, skip, orders};
};
