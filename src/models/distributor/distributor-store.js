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
