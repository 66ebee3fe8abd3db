import * as membersApi from '../../services/api/members';
import {PagedList} from '../data/paged-list';

const TOPICS = ['member'];
const REQUESTS_BY_ACTION = {
  resend: membersApi.resendInvite,
  revoke: membersApi.revokeInvite,
  disable: membersApi.disableMember,
  enable: membersApi.enableMember,
};

export const ROLES_BY_ORG_TYPE = {
  company: ['sales', 'scout', 'admin'],
  distributor: ['distributor', 'delivery'],
  retailer: ['retailer'],
};

/** The members and pending invites of the organizations that the workspace may see. */
export class MemberStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  createList(filters = {}) {
    return new PagedList(this.#workspace, {
      cacheName: `members:${JSON.stringify(filters)}`,
      topics: TOPICS,
      fetchPage: params =>
        membersApi.listMembers(this.#workspace.api, {...filters, ...params}),
    });
  }

  invite(values) {
    return this.#workspace.applyChange(
      TOPICS,
      membersApi.createInvite(this.#workspace.api, values),
    );
  }

  /** `action` is one of the member's `allowedActions`. */
  performAction(memberId, action) {
    return this.#workspace.applyChange(
      TOPICS,
      REQUESTS_BY_ACTION[action](this.#workspace.api, memberId),
    );
  }
}
