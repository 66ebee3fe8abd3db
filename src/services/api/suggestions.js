/**
 * @param {import('./schema').SuggestedOrderQuery} query
 * @returns {Promise<import('./schema').PageSuggestedOrder>}
 */
export const listSuggestedOrders = (api, query) =>
  api.post('/suggested-orders/query', query);
