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

export const dispatchOrder = (api, orderId) =>
  api.post(`/orders/${orderId}/dispatch`);

export const assignOrder = (api, orderId, deliveryUserId) =>
  api.post(`/orders/${orderId}/assign`, {deliveryUserId});

/** @param {import('./schema').OrderLineReduction[]} lines */
export const reduceOrderLines = (api, orderId, lines) =>
  api.patch(`/orders/${orderId}/lines`, {lines});

/** @returns {Promise<import('./schema').ReductionPreview>} */
export const previewOrderLines = (api, orderId, lines) =>
  api.post(`/orders/${orderId}/lines/preview`, {lines});

/** @returns {Promise<import('./schema').OrderCounts>} */
export const countOrders = (api, params) => api.get('/orders/counts', params);

/**
 * @param {import('./schema').BulkAction} bulkAction
 * @returns {Promise<import('./schema').BulkActionRead>}
 */
export const performBulkAction = (api, bulkAction) =>
  api.post('/orders/bulk-actions', bulkAction);
