/** The fake server's route for each type of queue item. */
export const ROUTES_BY_ITEM_TYPE = {
  checkOut: 'POST /visits/check-outs',
  conversion: 'POST /surveys/conversions',
  delivery: 'POST /deliveries',
  failedAttempt: 'POST /deliveries/failed-attempts',
  order: 'POST /orders',
  photo: 'POST /photos',
  pings: 'POST /pings',
  retailer: 'POST /retailers',
  retailerPin: 'PATCH /retailers/retailer-1',
  runStart: 'POST /deliveries/start',
  skip: 'POST /visits/skips',
  survey: 'POST /surveys',
  visit: 'POST /visits',
  workday: 'POST /workdays',
  workdayEnd: 'POST /workdays/ends',
};
