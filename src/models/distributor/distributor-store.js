import * as distributorsApi from '../../services/api/distributors';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';

const TOPICS = ['distributor'];

/** The distributors that an admin or the distributor itself edits, and their link codes. */
export class DistributorStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  createList() {
    return new PagedList(this.#workspace, {
      cacheName: 'distributorPages',
      topics: TOPICS,
      fetchPage: params =>
        distributorsApi.listDistributors(this.#workspace.api, params),
    });
  }

  /** Resolves with the only active distributor, or null if there are none or several. */
  async findSoleDistributor() {
    const list = this.createList();
    await list.load();
    const distributors = list.items.filter(({active}) => active);
    return distributors.length === 1 && !list.data.nextCursor
      ? distributors[0]
      : null;
  }

  createDetail(distributorId) {
    return new Resource(this.#workspace, {
      cacheName: `distributor:${distributorId}`,
      topics: TOPICS,
      fetchData: () =>
        distributorsApi.getDistributor(this.#workspace.api, distributorId),
    });
  }

  createDistributor(values) {
    return this.#workspace.applyChange(
      TOPICS,
      distributorsApi.createDistributor(this.#workspace.api, values),
    );
  }

  updateDistributor(distributorId, changes) {
    return this.#workspace.applyOrgChange(
      distributorId,
      TOPICS,
      distributorsApi.updateDistributor(
        this.#workspace.api,
        distributorId,
        changes,
      ),
    );
  }

  createLinkCode() {
    return distributorsApi.createLinkCode(this.#workspace.api);
  }

  redeemLinkCode(code) {
    return this.#workspace.applyChange(
      TOPICS,
      distributorsApi.redeemLinkCode(this.#workspace.api, code),
    );
  }
}
