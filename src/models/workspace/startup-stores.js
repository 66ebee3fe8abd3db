import {DeliveryRunStore} from '../delivery/delivery-run-store';
import {OrderPrefetchStore} from '../order/order-prefetch-store';
import {ShopStore} from '../shop/shop-store';
import {SuggestionStore} from '../suggestion/suggestion-store';
import {ScoutStore} from '../survey/scout-store';
import {TrackingStore} from '../tracking/tracking-store';
import {SalesDayStore} from '../visit/sales-day-store';

/** The stores that start with a workspace. All others are created on first use. */
export const STARTUP_STORES = {
  admin: [],
  distributor: [],
  sales: [ShopStore, SalesDayStore, TrackingStore, OrderPrefetchStore],
  delivery: [DeliveryRunStore, TrackingStore],
  scout: [ScoutStore],
  retailer: [ShopStore, SuggestionStore, OrderPrefetchStore],
};
