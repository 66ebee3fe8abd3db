/** @returns {Promise<import('./schema').PageSchemeRead>} */
export const listSchemes = (api, params) => api.get('/schemes', params);

/** @param {import('./schema').SchemeCreate} scheme */
export const createScheme = (api, scheme) => api.post('/schemes', scheme);

/** @param {import('./schema').SchemeUpdate} changes */
export const updateScheme = (api, schemeId, changes) =>
  api.patch(`/schemes/${schemeId}`, changes);

export const deleteScheme = (api, schemeId) =>
  api.delete(`/schemes/${schemeId}`);
