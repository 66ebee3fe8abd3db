/** @returns {Promise<import('./schema').PageOrderSummary>} */
export const listOrders = (api, params) => api.get('/orders', params);

/** @returns {Promise<import('./schema').OrderRead>} */
export const getOrder = (api, orderId) => api.get(`/orders/${orderId}`);

/** @param {import('./schema').OrderCreate} order */
export const createOrder = (api, order) => api.post('/orders', order);

export const acceptOrder = (api, orderId) =>
  api.post(`/orders/${orderId}/accept`);

export const rejectOrder = (api, orderId, reason) =>
  api.post(`/orders/${orderId}/reject`, {reason});

export const cancelOrder = (api, orderId) =>
  api.post(`/orders/${orderId}/cancel`);
