// The stack's screens by route name. The first of each table is its initial screen.
import SignInScreen from '../screens/auth/SignIn/SignInScreen';
import WorkspacePickerScreen from '../screens/auth/WorkspacePicker/WorkspacePickerScreen';
import CartScreen from '../screens/main/Cart/CartScreen';
import EditQueuedOrderScreen from '../screens/main/Cart/EditQueuedOrderScreen';
import OrderPlacedScreen from '../screens/main/Cart/OrderPlacedScreen';
import ProductFormScreen from '../screens/main/Catalog/ProductFormScreen';
import InsightsScreen from '../screens/main/Insights/InsightsScreen';
import NotificationsScreen from '../screens/main/Notifications/NotificationsScreen';
import OrderDetailScreen from '../screens/main/OrderDetail/OrderDetailScreen';
import OverdueRetailersScreen from '../screens/main/Reports/OverdueRetailersScreen';
import ReportScreen from '../screens/main/Reports/ReportScreen';
import UncoveredRetailersScreen from '../screens/main/Reports/UncoveredRetailersScreen';
import ShopScreen from '../screens/main/Shop/ShopScreen';
import SyncStatusScreen from '../screens/main/SyncStatus/SyncStatusScreen';
import {RoleTabs} from './RoleTabs';

export const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
};

export const ACCOUNT_SCREENS = {
  WorkspacePicker: WorkspacePickerScreen,
};

export const WORKSPACE_SCREENS = {
  Tabs: RoleTabs,
  Cart: CartScreen,
  EditQueuedOrder: EditQueuedOrderScreen,
  Insights: InsightsScreen,
  Notifications: NotificationsScreen,
  OrderDetail: OrderDetailScreen,
  OrderPlaced: OrderPlacedScreen,
  OverdueRetailers: OverdueRetailersScreen,
  ProductForm: ProductFormScreen,
  Report: ReportScreen,
  Shop: ShopScreen,
  SyncStatus: SyncStatusScreen,
  UncoveredRetailers: UncoveredRetailersScreen,
};
