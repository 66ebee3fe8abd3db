/** @returns {Promise<import('./schema').MemberPage>} */
export const listMembers = (api, params) => api.get('/members', params);

/** @param {import('./schema').InviteCreate} invite */
export const createInvite = (api, invite) => api.post('/invites', invite);

export const resendInvite = (api, inviteId) =>
  api.post(`/invites/${inviteId}/resend`);

export const revokeInvite = (api, inviteId) =>
  api.delete(`/invites/${inviteId}`);

export const disableMember = (api, memberId) =>
  api.post(`/members/${memberId}/disable`);

export const enableMember = (api, memberId) =>
  api.post(`/members/${memberId}/enable`);
