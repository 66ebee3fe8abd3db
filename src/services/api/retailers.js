/** @returns {Promise<import('./schema').PageRetailerRead>} */
export const listRetailers = (api, params) => api.get('/retailers', params);

/** @returns {Promise<import('./schema').RetailerRead>} */
export const getRetailer = (api, retailerId) =>
  api.get(`/retailers/${retailerId}`);

/** @param {import('./schema').RetailerCreate} retailer */
export const createRetailer = (api, retailer) =>
  api.post('/retailers', retailer);

/** @param {import('./schema').RetailerUpdate} changes */
export const updateRetailer = (api, retailerId, changes) =>
  api.patch(`/retailers/${retailerId}`, changes);
