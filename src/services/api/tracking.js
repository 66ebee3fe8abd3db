/** @param {import('./schema').PingBatchCreate} batch */
export const createPings = (api, batch) => api.post('/pings', batch);

/** @returns {Promise<import('./schema').PageTeamMemberRead>} */
export const listTeam = (api, params) => api.get('/team', params);

/** @returns {Promise<import('./schema').TeamDay>} */
export const getTeamDay = (api, membershipId, date) =>
  api.get(`/team/${membershipId}/day`, {date});
