/** @returns {Promise<import('./schema').SalesDay>} */
export const getSalesDay = api => api.get('/sales-day');

/** @returns {Promise<import('./schema').PageSalesRetailer>} */
export const listSalesRetailers = (api, params) =>
  api.get('/sales-day/retailers', params);

/** @param {import('./schema').VisitCreate} visit */
export const createVisit = (api, visit) => api.post('/visits', visit);

/** @param {import('./schema').CheckOutCreate} checkOut */
export const checkOutVisit = (api, checkOut) =>
  api.post('/visits/check-outs', checkOut);

/** @param {import('./schema').SkipCreate} skip */
export const createSkip = (api, skip) => api.post('/visits/skips', skip);

/** @param {import('./schema').WorkdayCreate} workday */
export const startWorkday = (api, workday) => api.post('/workdays', workday);

/** @param {import('./schema').WorkdayEndCreate} end */
export const endWorkday = (api, end) => api.post('/workdays/ends', end);
