/** @returns {Promise<import('./schema').PageAreaRead>} */
export const listAreas = (api, params) => api.get('/areas', params);

/** @param {import('./schema').AreaCreate} area */
export const createArea = (api, area) => api.post('/areas', area);

/** @param {import('./schema').AreaUpdate} changes */
export const updateArea = (api, areaId, changes) =>
  api.patch(`/areas/${areaId}`, changes);

export const deleteArea = (api, areaId) => api.delete(`/areas/${areaId}`);
