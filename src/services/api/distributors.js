/** @returns {Promise<import('./schema').PageDistributorRead>} */
export const listDistributors = (api, params) =>
  api.get('/distributors', params);

/** @returns {Promise<{etag: string, body: import('./schema').CatalogSnapshot}>} */
export const getCatalogSnapshot = (api, distributorId, previous) =>
  api.getIfChanged(`/distributors/${distributorId}/catalog`, previous);
