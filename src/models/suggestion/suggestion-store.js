import {reaction} from 'mobx';
import {listSuggestedOrders} from '../../services/api/suggestions';
import {groupBy, listIds} from '../../utils/collections';
import {Resource} from '../data/resource';
import {ShopStore} from '../shop/shop-store';

// The server's limit on one query.
const MAX_BATCH_SIZE = 200;

/** The suggested order and ordering habits of each shop at each distributor. */
export class SuggestionStore {
  #workspace;
  #resources = new Map();
  #stopPrefetching = null;

  constructor(workspace) {
    this.#workspace = workspace;
    if (workspace.membership.role === 'retailer') {
      const shop = workspace.getStore(ShopStore);
      this.#stopPrefetching = reaction(
        () => listIds(shop.activeDistributors),
        distributorIds =>
          this.prefetch([{id: shop.ownRetailer.id, distributorIds}]),
      );
    }
  }

  /** Its data is a SuggestedOrder of the API. */
  getResource(retailerId, distributorId) {
    const cacheName = `suggestions:${retailerId}:${distributorId}`;
    if (!this.#resources.has(cacheName)) {
      const fetchData = async () =>
        (await this.#fetchOrders(distributorId, [retailerId]))[0];
      this.#resources.set(
        cacheName,
        new Resource(this.#workspace, {
          cacheName,
          topics: ['order', 'catalog'],
          fetchData,
        }),
      );
    }
    return this.#resources.get(cacheName);
  }

  /** Saves the suggestions of `retailers`, each `{id, distributorIds}`. Never rejects. */
  prefetch(retailers) {
    const links = retailers.flatMap(({id, distributorIds}) =>
      distributorIds.map(distributorId => ({id, distributorId})),
    );
    return Promise.allSettled(
      [...groupBy(links, link => link.distributorId)].map(
        ([distributorId, group]) =>
          this.#saveOrders(distributorId, listIds(group)),
      ),
    );
  }

  dispose() {
    this.#stopPrefetching?.();
  }

  async #saveOrders(distributorId, retailerIds) {
    for (let start = 0; start < retailerIds.length; start += MAX_BATCH_SIZE) {
      const batch = retailerIds.slice(start, start + MAX_BATCH_SIZE);
      for (const order of await this.#fetchOrders(distributorId, batch)) {
        await this.getResource(order.retailerId, distributorId).setData(order);
      }
    }
  }

  async #fetchOrders(distributorId, retailerIds) {
    const query = {distributorId, retailerIds};
    return (await listSuggestedOrders(this.#workspace.api, query)).items;
  }
}
