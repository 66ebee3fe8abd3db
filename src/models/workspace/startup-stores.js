import {DeliveryRunStore} from '../delivery/delivery-run-store';
import {ShopStore} from '../shop/shop-store';
import {SuggestionStore} from '../suggestion/suggestion-store';

/** The stores that start with a workspace. All others are created on first use. */
export const STARTUP_STORES = {
  admin: [],
  distributor: [],
  sales: [ShopStore],
  delivery: [DeliveryRunStore],
  scout: [],
  retailer: [ShopStore, SuggestionStore],
};
