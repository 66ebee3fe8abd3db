/** @returns {Promise<import('./schema').PageRouteRead>} */
export const listRoutes = (api, params) => api.get('/routes', params);

/** @param {import('./schema').RouteCreate} route */
export const createRoute = (api, route) => api.post('/routes', route);

/** @param {import('./schema').RouteUpdate} changes */
export const updateRoute = (api, routeId, changes) =>
  api.patch(`/routes/${routeId}`, changes);

export const deleteRoute = (api, routeId) => api.delete(`/routes/${routeId}`);
