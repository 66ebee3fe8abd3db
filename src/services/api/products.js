/** @returns {Promise<import('./schema').PageProductRead>} */
export const listProducts = (api, params) => api.get('/products', params);

/** @param {import('./schema').ProductCreate} product */
export const createProduct = (api, product) => api.post('/products', product);

/** @param {import('./schema').ProductUpdate} changes */
export const updateProduct = (api, productId, changes) =>
  api.patch(`/products/${productId}`, changes);
