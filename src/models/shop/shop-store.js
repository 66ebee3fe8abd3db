import i18next from 'i18next';
import {action, makeObservable, observable, reaction, runInAction} from 'mobx';
import {listDistributors} from '../../services/api/distributors';
import {listIds, memoize} from '../../utils/collections';
import {Cart} from '../cart/cart';
import {Clock} from '../data/clock';
import {fetchAllPages} from '../data/paged-list';
import {Resource} from '../data/resource';
import {CatalogResource} from './catalog-resource';

const CHOICES_CACHE_NAME = 'distributorChoices';

/**
 * What a retailer or a sales executive orders from: distributors, their catalogs and the carts.
 * A `retailer` is `{id, name}`, plus `areaId` and `distributorIds` when a sales executive orders.
 */
export class ShopStore {
  distributorIdsByRetailerId = new Map();

  #workspace;
  #carts = new Map();
  #disposers;

  constructor(workspace) {
    this.#workspace = workspace;
    this.distributors = new Resource(workspace, {
      cacheName: 'distributors',
      topics: ['distributor'],
      fetchData: () =>
        fetchAllPages(params => listDistributors(workspace.api, params)),
    });
    this.getCatalogResource = memoize(
      distributorId => new CatalogResource(workspace, distributorId),
    );
    makeObservable(this, {
      distributorIdsByRetailerId: observable,
      chooseDistributor: action,
    });
    workspace.cache
      .read(CHOICES_CACHE_NAME)
      .then(
        entry =>
          entry &&
          runInAction(() => this.distributorIdsByRetailerId.merge(entry.value)),
      );
    this.#disposers = [this.distributors.watch()];
    if (workspace.membership.role === 'retailer') {
      this.#disposers.push(
        reaction(
          () => listIds(this.activeDistributors),
          distributorIds => this.prefetchCatalogs(distributorIds),
        ),
      );
    }
  }

  get activeDistributors() {
    return (
      this.distributors.data?.filter(distributor => distributor.active) ?? []
    );
  }

  get ownRetailer() {
    const {orgId, orgName} = this.#workspace.membership;
    return {id: orgId, name: orgName};
  }

  /** Caches the catalogs, since the phone can be offline when the order is taken. */
  prefetchCatalogs(distributorIds) {
    return Promise.all(
      distributorIds.map(id => this.getCatalogResource(id).load()),
    );
  }

  listDistributorsOf({distributorIds}) {
    return this.activeDistributors.filter(
      ({id}) => distributorIds?.includes(id) ?? true,
    );
  }

  getChosenDistributor(retailer) {
    const distributors = this.listDistributorsOf(retailer);
    const chosenId = this.distributorIdsByRetailerId.get(retailer.id);
    // Ids are time-ordered, so a new distributor does not displace the usual one as the default.
    const [oldestId] = listIds(distributors).sort();
    const findDistributor = distributorId =>
      distributors.find(({id}) => id === distributorId);
    return findDistributor(chosenId) ?? findDistributor(oldestId);
  }

  chooseDistributor(retailerId, distributorId) {
    this.distributorIdsByRetailerId.set(retailerId, distributorId);
    this.#workspace.cache.write(CHOICES_CACHE_NAME, [
      ...this.distributorIdsByRetailerId,
    ]);
  }

  getCart(retailer, distributor) {
    const cacheName = `cart:${retailer.id}:${distributor.id}`;
    if (!this.#carts.has(cacheName)) {
      const cart = this.#createCart({retailer, distributor, cacheName});
      cart.restore();
      this.#carts.set(cacheName, cart);
    }
    return this.#carts.get(cacheName);
  }

  /** Gives each cart its shop's current record, since the area selects the schemes. */
  updateCartRetailers(retailersById) {
    for (const cart of this.#carts.values()) {
      cart.setRetailer(retailersById.get(cart.retailer.id) ?? cart.retailer);
    }
  }

  /** Returns a cart for editing a failed order. The item stays queued until it is replaced. */
  createCartFromItem(item) {
    const {retailer, distributor, lines} = item.summary;
    const cart = this.#createCart({
      retailer,
      distributor,
      replacedClientId: item.clientId,
    });
    cart.setContents({lines, note: item.payload.note});
    return cart;
  }

  listSavedData() {
    return this.activeDistributors.flatMap(({id, name}) => {
      const {catalog, updatedAt} = this.getCatalogResource(id);
      const title =
        catalog &&
        i18next.t('shop.savedCatalog', {count: catalog.products.length, name});
      return catalog
        ? [{key: id, icon: 'archive-outline', title, updatedAt}]
        : [];
    });
  }

  dispose() {
    this.#disposers.forEach(dispose => dispose());
  }

  #createCart(options) {
    const catalogResource = this.getCatalogResource(options.distributor.id);
    return new Cart(this.#workspace, {
      ...options,
      catalogResource,
      clock: this.#workspace.getStore(Clock),
    });
  }
}
