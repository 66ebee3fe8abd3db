// The stack's screens by route name. The first of each table is its initial screen.
import SignInScreen from '../screens/auth/SignIn/SignInScreen';
import WorkspacePickerScreen from '../screens/auth/WorkspacePicker/WorkspacePickerScreen';
import CartScreen from '../screens/main/Cart/CartScreen';
import EditQueuedOrderScreen from '../screens/main/Cart/EditQueuedOrderScreen';
import OrderPlacedScreen from '../screens/main/Cart/OrderPlacedScreen';
import ProductFormScreen from '../screens/main/Catalog/ProductFormScreen';
import OrderDetailScreen from '../screens/main/OrderDetail/OrderDetailScreen';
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
  OrderDetail: OrderDetailScreen,
  OrderPlaced: OrderPlacedScreen,
  ProductForm: ProductFormScreen,
  Shop: ShopScreen,
  SyncStatus: SyncStatusScreen,
};
