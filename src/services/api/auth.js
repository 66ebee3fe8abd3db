export const requestCode = (api, identifier) =>
  api.post('/auth/otp', {identifier});

/**
 * @param {import('./schema').Credentials} credentials
 * @returns {Promise<import('./schema').SessionRead>}
 */
export const signIn = (api, credentials) =>
  api.post('/auth/login', credentials);

export const signOut = api => api.post('/auth/logout');

/** @returns {Promise<import('./schema').UserRead>} */
export const getCurrentUser = api => api.get('/me');
