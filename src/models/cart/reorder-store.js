import {ApiError} from '../../services/api/client';
import {getRetailer} from '../../services/api/retailers';
import {ShopStore} from '../shop/shop-store';

/** Refreshes `resource`, and rejects only if it has no saved value either. */
const loadResource = async resource => {
  await resource.load();
  if (resource.data === undefined) {
    throw resource.error;
  }
};

/** Repeats a past order in the cart of its shop and distributor. */
export class ReorderStore {
  #workspace;
  #shop;

  constructor(workspace) {
    this.#workspace = workspace;
    this.#shop = workspace.getStore(ShopStore);
  }

  /** Splits the order's lines by today's catalog, or by the saved one when there is no signal. */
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
    const {api, membership} = this.#workspace;
    const shop = this.#shop;
    const retailer =
      membership.role === 'retailer'
        ? shop.ownRetailer
        : await getRetailer(api, retailerId);
    await loadResource(shop.distributors);
    const distributor = shop
      .listDistributorsOf(retailer)
      .find(({id}) => id === distributorId);
    if (!distributor) {
      throw new ApiError(422, {code: 'distributor_unavailable'});
    }
    const cart = shop.getCart(retailer, distributor);
    await Promise.all([cart.restore(), loadResource(cart.catalogResource)]);
    return cart;
  }
}
