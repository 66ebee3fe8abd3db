import CartScreen from '../screens/main/Cart/CartScreen';
import CatalogScreen from '../screens/main/Catalog/CatalogScreen';
import DashboardScreen from '../screens/main/Dashboard/DashboardScreen';
import DeliveryAssignmentScreen from '../screens/main/DeliveryAssignment/DeliveryAssignmentScreen';
import MenuScreen from '../screens/main/Menu/MenuScreen';
import DeliveryHistoryScreen from '../screens/main/MyDeliveries/DeliveryHistoryScreen';
import MyDeliveriesScreen from '../screens/main/MyDeliveries/MyDeliveriesScreen';
import MyOrdersScreen from '../screens/main/MyOrders/MyOrdersScreen';
import NetworkScreen from '../screens/main/Network/NetworkScreen';
import RetailersScreen from '../screens/main/Network/RetailersScreen';
import NewRetailerScreen from '../screens/main/NewRetailer/NewRetailerScreen';
import OrderInboxScreen from '../screens/main/OrderInbox/OrderInboxScreen';
import ReportsScreen from '../screens/main/Reports/ReportsScreen';
import RouteScreen from '../screens/main/Route/RouteScreen';
import SalesRetailersScreen from '../screens/main/SalesRetailers/SalesRetailersScreen';
import ShopScreen from '../screens/main/Shop/ShopScreen';
import SurveysScreen from '../screens/main/Surveys/SurveysScreen';

/** Each tab's label is `tabs.<name>`. An inactive tab shows the icon's outline variant. */
export const TABS = {
  CartTab: {component: CartScreen, icon: 'cart'},
  CatalogTab: {component: CatalogScreen, icon: 'archive'},
  DashboardTab: {component: DashboardScreen, icon: 'home'},
  DeliveryAssignmentTab: {component: DeliveryAssignmentScreen, icon: 'truck'},
  DeliveryHistoryTab: {
    component: DeliveryHistoryScreen,
    icon: 'clipboard-text-clock',
  },
  InboxTab: {component: OrderInboxScreen, icon: 'inbox'},
  MenuTab: {component: MenuScreen, icon: 'view-grid'},
  MyDeliveriesTab: {component: MyDeliveriesScreen, icon: 'truck'},
  MyOrdersTab: {component: MyOrdersScreen, icon: 'receipt-text'},
  NetworkTab: {component: NetworkScreen, icon: 'store'},
  NewRetailerTab: {component: NewRetailerScreen, icon: 'store-plus'},
  ReportsTab: {component: ReportsScreen, icon: 'chart-box'},
  RetailersTab: {component: RetailersScreen, icon: 'store'},
  RouteTab: {component: RouteScreen, icon: 'map-marker'},
  SalesRetailersTab: {component: SalesRetailersScreen, icon: 'store'},
  ShopTab: {component: ShopScreen, icon: 'storefront'},
  SurveysTab: {component: SurveysScreen, icon: 'clipboard-text'},
};

export const TAB_NAMES_BY_ROLE = {
  admin: ['DashboardTab', 'CatalogTab', 'NetworkTab', 'ReportsTab', 'MenuTab'],

  distributor: [
    'InboxTab',
    'DeliveryAssignmentTab',
    'RetailersTab',
    'ReportsTab',
    'MenuTab',
  ],

  sales: ['RouteTab', 'SalesRetailersTab', 'MyOrdersTab', 'MenuTab'],

  delivery: ['MyDeliveriesTab', 'DeliveryHistoryTab', 'MenuTab'],

  scout: ['SurveysTab', 'NewRetailerTab', 'MenuTab'],

  retailer: ['ShopTab', 'CartTab', 'MyOrdersTab', 'MenuTab'],
};
