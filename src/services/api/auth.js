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

/** @param {import('./schema').UserUpdate} changes */
export const updateCurrentUser = (api, changes) => api.patch('/me', changes);

/** @param {import('./schema').ContactCreate} contact */
export const addContact = (api, contact) => api.post('/me/contacts', contact);

export const deleteAccount = (api, currentPassword) =>
  api.post('/me/deletion', {currentPassword});
