import {ShopStore} from '../src/models/shop/shop-store';
import {buildDistributor, buildProduct} from './records';

/** Puts five units of the default product in a retailer's cart, and returns the cart. */
export const fillCart = async ({workspace}) => {
  const shop = workspace.getStore(ShopStore);
  const cart = shop.getCart(shop.ownRetailer, buildDistributor());
  await cart.catalogResource.load();
  cart.setQty(buildProduct(), 5);
  return cart;
};
