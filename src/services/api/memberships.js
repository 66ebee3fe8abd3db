/** @returns {Promise<import('./schema').PageMembershipRead>} */
export const listMemberships = (api, params) => api.get('/memberships', params);

/** @returns {Promise<import('./schema').MembershipRead>} */
export const acceptInvite = (api, membershipId) =>
  api.post(`/memberships/${membershipId}/accept`);

export const declineInvite = (api, membershipId) =>
  api.post(`/memberships/${membershipId}/decline`);
