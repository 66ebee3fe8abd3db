import {ShopStore} from '../models/shop/shop-store';
import {useWorkspaceStore} from './use-stores';

/** The chosen distributor and cart of `orderingRetailer`, by default the retailer user's own shop. */
export const useCart = orderingRetailer => {
  const shop = useWorkspaceStore(ShopStore);
  const retailer = orderingRetailer ?? shop.ownRetailer;
  const distributor = shop.getChosenDistributor(retailer);
  return {
    shop,
    retailer,
    cart: distributor && shop.getCart(retailer, distributor),
  };
};
