import CartScreen from '../screens/main/Cart/CartScreen';
import CatalogScreen from '../screens/main/Catalog/CatalogScreen';
import MenuScreen from '../screens/main/Menu/MenuScreen';
import MyOrdersScreen from '../screens/main/MyOrders/MyOrdersScreen';
import OrderInboxScreen from '../screens/main/OrderInbox/OrderInboxScreen';
import ShopScreen from '../screens/main/Shop/ShopScreen';

/** Each tab's label is `tabs.<name>`. An inactive tab shows the icon's outline variant. */
export const TABS = {
  CartTab: {component: CartScreen, icon: 'cart'},
  CatalogTab: {component: CatalogScreen, icon: 'archive'},
  InboxTab: {component: OrderInboxScreen, icon: 'inbox'},
  MenuTab: {component: MenuScreen, icon: 'view-grid'},
  MyOrdersTab: {component: MyOrdersScreen, icon: 'receipt-text'},
  ShopTab: {component: ShopScreen, icon: 'storefront'},
};

export const TAB_NAMES_BY_ROLE = {
  admin: ['CatalogTab', 'MenuTab'],

  distributor: ['InboxTab', 'MenuTab'],

  sales: ['MyOrdersTab', 'MenuTab'],

  delivery: ['MenuTab'],

  scout: ['MenuTab'],

  retailer: ['ShopTab', 'CartTab', 'MyOrdersTab', 'MenuTab'],
};
