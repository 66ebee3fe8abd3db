/** @returns {Promise<import('./schema').OptimizedRoute>} */
export const optimizeRoute = (api, retailerIds) =>
  api.post('/routes/optimize', {retailerIds});
