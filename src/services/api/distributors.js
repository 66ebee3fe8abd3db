/** @returns {Promise<import('./schema').PageDistributorRead>} */
export const listDistributors = (api, params) =>
  api.get('/distributors', params);

/** @returns {Promise<{etag: string, body: import('./schema').CatalogSnapshot}>} */
export const getCatalogSnapshot = (api, distributorId, previous) =>
  api.getIfChanged(`/distributors/${distributorId}/catalog`, previous);

/** @returns {Promise<import('./schema').DistributorRead>} */
export const getDistributor = (api, distributorId) =>
  api.get(`/distributors/${distributorId}`);

/** @param {import('./schema').DistributorCreate} distributor */
export const createDistributor = (api, distributor) =>
  api.post('/distributors', distributor);

/** @param {import('./schema').DistributorUpdate} changes */
export const updateDistributor = (api, distributorId, changes) =>
  api.patch(`/distributors/${distributorId}`, changes);

/** @returns {Promise<import('./schema').LinkCodeRead>} */
export const createLinkCode = api => api.post('/distributors/link-codes');

/** @returns {Promise<import('./schema').DistributorRead>} */
export const redeemLinkCode = (api, code) =>
  api.post('/distributors/links', {code});
