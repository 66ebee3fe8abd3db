/** @returns {Promise<import('./schema').PagePriceListItemRead>} */
export const listPrices = (api, params) => api.get('/price-list', params);

/** @param {import('./schema').PriceListItemUpdate} changes */
export const updatePrice = (api, productId, changes) =>
  api.put(`/price-list/${productId}`, changes);
