import {listDistributors} from '../../services/api/distributors';
import * as retailersApi from '../../services/api/retailers';
import {PagedList, fetchAllPages} from '../data/paged-list';
import {Resource} from '../data/resource';

const TOPICS = ['retailer'];

/** The shops that an admin, a distributor or the shop itself edits. */
export class RetailerStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  createList(filters = {}) {
    return new PagedList(this.#workspace, {
      cacheName: `retailers:${JSON.stringify(filters)}`,
      topics: TOPICS,
      fetchPage: params =>
        retailersApi.listRetailers(this.#workspace.api, {
          ...filters,
          ...params,
        }),
    });
  }

  /** The value is the retailer plus its linked `distributors`. */
  createDetail(retailerId) {
    const {api} = this.#workspace;
    return new Resource(this.#workspace, {
      cacheName: `retailer:${retailerId}`,
      topics: TOPICS,
      fetchData: async () => {
        const [retailer, distributors] = await Promise.all([
          retailersApi.getRetailer(api, retailerId),
          fetchAllPages(params =>
            listDistributors(api, {...params, retailerId}),
          ),
        ]);
        return {...retailer, distributors};
      },
    });
  }

  createRetailer(values) {
    return this.#workspace.applyChange(
      TOPICS,
      retailersApi.createRetailer(this.#workspace.api, values),
    );
  }

  updateRetailer(retailerId, changes) {
    return this.#workspace.applyOrgChange(
      retailerId,
      TOPICS,
      retailersApi.updateRetailer(this.#workspace.api, retailerId, changes),
    );
  }
}
