import CartScreen from '../screens/main/Cart/CartScreen';
import CatalogScreen from '../screens/main/Catalog/CatalogScreen';
import DashboardScreen from '../screens/main/Dashboard/DashboardScreen';
import MenuScreen from '../screens/main/Menu/MenuScreen';
import MyOrdersScreen from '../screens/main/MyOrders/MyOrdersScreen';
import NetworkScreen from '../screens/main/Network/NetworkScreen';
import RetailersScreen from '../screens/main/Network/RetailersScreen';
import OrderInboxScreen from '../screens/main/OrderInbox/OrderInboxScreen';
import ReportsScreen from '../screens/main/Reports/ReportsScreen';
import ShopScreen from '../screens/main/Shop/ShopScreen';

/** Each tab's label is `tabs.<name>`. An inactive tab shows the icon's outline variant. */
export const TABS = {
  CartTab: {component: CartScreen, icon: 'cart'},
  CatalogTab: {component: CatalogScreen, icon: 'archive'},
  DashboardTab: {component: DashboardScreen, icon: 'home'},
  InboxTab: {component: OrderInboxScreen, icon: 'inbox'},
  MenuTab: {component: MenuScreen, icon: 'view-grid'},
  MyOrdersTab: {component: MyOrdersScreen, icon: 'receipt-text'},
  NetworkTab: {component: NetworkScreen, icon: 'store'},
  ReportsTab: {component: ReportsScreen, icon: 'chart-box'},
  RetailersTab: {component: RetailersScreen, icon: 'store'},
  ShopTab: {component: ShopScreen, icon: 'storefront'},
};

export const TAB_NAMES_BY_ROLE = {
  admin: ['DashboardTab', 'CatalogTab', 'NetworkTab', 'ReportsTab', 'MenuTab'],

  distributor: ['InboxTab', 'RetailersTab', 'ReportsTab', 'MenuTab'],

  sales: ['MyOrdersTab', 'MenuTab'],

  delivery: ['MenuTab'],

  scout: ['MenuTab'],

  retailer: ['ShopTab', 'CartTab', 'MyOrdersTab', 'MenuTab'],
};
