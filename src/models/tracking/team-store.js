import {getTeamDay, listTeam} from '../../services/api/tracking';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';

const TOPICS = ['visit', 'order'];

/** Where the field staff of a company or distributor are, and what each did on a date. */
export class TeamStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
    this.members = new PagedList(workspace, {
      cacheName: 'team',
      topics: TOPICS,
      fetchPage: params => listTeam(workspace.api, params),
    });
  }

  /** Without `date`, the server chooses its today. */
  createDay(membershipId, date) {
    return new Resource(this.#workspace, {
      topics: TOPICS,
      fetchData: () => getTeamDay(this.#workspace.api, membershipId, date),
    });
  }
}
