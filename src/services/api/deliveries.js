import {CSV_CONFIG} from './request-configs';

/** @returns {Promise<import('./schema').PageDeliveryStop>} */
export const listStops = (api, params) => api.get('/deliveries/stops', params);

/** @returns {Promise<import('./schema').PageDeliveryRead>} */
export const listDeliveries = (api, params) => api.get('/deliveries', params);

export const startRun = (api, deliveryIds) =>
  api.post('/deliveries/start', {deliveryIds});

export const setRunSequence = (api, deliveryIds) =>
  api.put('/deliveries/sequence', {deliveryIds});

/** @param {import('./schema').DeliveryCreate} delivery */
export const completeDelivery = (api, delivery) =>
  api.post('/deliveries', delivery);

/** @param {import('./schema').FailedAttemptCreate} attempt */
export const recordFailedAttempt = (api, attempt) =>
  api.post('/deliveries/failed-attempts', attempt);

/** @returns {Promise<import('./schema').DeliveryOverview>} */
export const getDeliveryOverview = api => api.get('/deliveries/overview');

/** @returns {Promise<import('./schema').PageOpenOrderRead>} */
export const listOpenOrders = (api, params) =>
  api.get('/deliveries/open-orders', params);

/** @returns {Promise<import('./schema').PickList>} */
export const getPickList = (api, orderIds) =>
  api.post('/deliveries/pick-list', {orderIds});

/** @returns {Promise<string>} */
export const getPickListCsv = (api, orderIds, locale) =>
  api.post(
    '/deliveries/pick-list',
    {orderIds, locale, format: 'csv'},
    CSV_CONFIG,
  );
