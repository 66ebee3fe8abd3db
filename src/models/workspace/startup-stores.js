import {ShopStore} from '../shop/shop-store';
import {SuggestionStore} from '../suggestion/suggestion-store';

/** The stores that start with a workspace. All others are created on first use. */
export const STARTUP_STORES = {
  admin: [],
  distributor: [],
  sales: [ShopStore],
  delivery: [],
  scout: [],
  retailer: [ShopStore, SuggestionStore],
};
