import {ApiError} from '../../services/api/client';
import {getRetailer} from '../../services/api/retailers';
import {ShopStore} from '../shop/shop-store';
import {SalesDayStore} from '../visit/sales-day-store';

const REFRESH_TIMEOUT_MS = 2000;

/** Loads `resource` unless it has a cached value, and rejects if that fails. */
const ensureLoaded = async resource => {
  await resource.restore();
  if (resource.data === undefined) {
    await resource.load();
  }
  if (resource.data === undefined) {
    throw resource.error;
  }
};

/** Resolves when `resource` has reloaded, or on a slow connection after REFRESH_TIMEOUT_MS. */
const refreshWithTimeout = resource =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, REFRESH_TIMEOUT_MS);
    resource.load().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });

/** Repeats a past order in the cart of its shop and distributor. */
export class ReorderStore {
  #workspace;
  #shop;

  constructor(workspace) {
    this.#workspace = workspace;
    this.#shop = workspace.getStore(ShopStore);
  }

  /** Splits the order's lines by today's catalog, or by the saved one when offline. */
  async planReorder(order) {
    const cart = await this.#loadCart(order);
    const lines = order.lines.map(line => ({
      ...line,
      qty: line.orderedQty,
      product: cart.catalog.productsById.get(line.productId),
    }));
    return {
      cart,
      availableLines: lines.filter(({product}) => product?.inStock),
      unavailableLines: lines.filter(({product}) => !product?.inStock),
    };
  }

  applyReorder({cart, availableLines}) {
    this.#shop.chooseDistributor(cart.retailer.id, cart.distributor.id);
    cart.addLines(availableLines);
  }

  async #loadCart({retailerId, distributorId}) {
    const shop = this.#shop;
    const retailer = await this.#getRetailer(retailerId);
    await ensureLoaded(shop.distributors);
    const distributor = shop
      .listDistributorsOf(retailer)
      .find(({id}) => id === distributorId);
    if (!distributor) {
      throw new ApiError(422, {code: 'distributor_unavailable'});
    }
    const cart = shop.getCart(retailer, distributor);
    await Promise.all([
      cart.restore(),
      refreshWithTimeout(cart.catalogResource),
    ]);
    await ensureLoaded(cart.catalogResource);
    return cart;
  }

  async #getRetailer(retailerId) {
    const workspace = this.#workspace;
    if (workspace.membership.role === 'retailer') {
      return this.#shop.ownRetailer;
    }
    const {retailersById} = workspace.getStore(SalesDayStore);
    return (
      retailersById.get(retailerId) ?? getRetailer(workspace.api, retailerId)
    );
  }
}
