/** @returns {Promise<import('./schema').PageNotificationRead>} */
export const listNotifications = (api, params) =>
  api.get('/notifications', params);

/** @returns {Promise<import('./schema').UnreadCountRead>} */
export const getUnreadCount = api => api.get('/notifications/unread-count');

export const markRead = (api, notificationId) =>
  api.post(`/notifications/${notificationId}/read`);

export const markReadThrough = (api, throughId) =>
  api.post('/notifications/read', {throughId});
