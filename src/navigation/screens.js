// The stack's screens by route name. The first of each table is its initial screen.
import BiometricOfferScreen from '../screens/auth/Biometrics/BiometricOfferScreen';
import UnlockScreen from '../screens/auth/Biometrics/UnlockScreen';
import CompanySetupScreen from '../screens/auth/CompanySetup/CompanySetupScreen';
import CompleteAccountScreen from '../screens/auth/CompleteAccount/CompleteAccountScreen';
import EnterCodeScreen from '../screens/auth/OneTimeCode/EnterCodeScreen';
import RequestCodeScreen from '../screens/auth/OneTimeCode/RequestCodeScreen';
import SignInScreen from '../screens/auth/SignIn/SignInScreen';
import WorkspacePickerScreen from '../screens/auth/WorkspacePicker/WorkspacePickerScreen';
import AreaFormScreen from '../screens/main/AreasAndRoutes/AreaFormScreen';
import AreasAndRoutesScreen from '../screens/main/AreasAndRoutes/AreasAndRoutesScreen';
import RouteFormScreen from '../screens/main/AreasAndRoutes/RouteFormScreen';
import CartScreen from '../screens/main/Cart/CartScreen';
import EditQueuedOrderScreen from '../screens/main/Cart/EditQueuedOrderScreen';
import OrderPlacedScreen from '../screens/main/Cart/OrderPlacedScreen';
import ProductFormScreen from '../screens/main/Catalog/ProductFormScreen';
import CompaniesScreen from '../screens/main/Companies/CompaniesScreen';
import LinkCodeScreen from '../screens/main/Companies/LinkCodeScreen';
import PickListScreen from '../screens/main/DeliveryAssignment/PickListScreen';
import DeliveryDetailScreen from '../screens/main/DeliveryDetail/DeliveryDetailScreen';
import ImportScreen from '../screens/main/Import/ImportScreen';
import InsightsScreen from '../screens/main/Insights/InsightsScreen';
import InviteScreen from '../screens/main/Members/InviteScreen';
import MembersScreen from '../screens/main/Members/MembersScreen';
import DistributorDetailScreen from '../screens/main/Network/DistributorDetailScreen';
import DistributorFormScreen from '../screens/main/Network/DistributorFormScreen';
import JoinDistributorScreen from '../screens/main/Network/JoinDistributorScreen';
import PartyOrdersScreen from '../screens/main/Network/PartyOrdersScreen';
import RetailerDetailScreen from '../screens/main/Network/RetailerDetailScreen';
import RetailerFormScreen from '../screens/main/Network/RetailerFormScreen';
import RetailerPinScreen from '../screens/main/Network/RetailerPinScreen';
import RetailersScreen from '../screens/main/Network/RetailersScreen';
import NewRetailerScreen from '../screens/main/NewRetailer/NewRetailerScreen';
import NotificationsScreen from '../screens/main/Notifications/NotificationsScreen';
import EditQuantitiesScreen from '../screens/main/OrderDetail/EditQuantitiesScreen';
import OrderDetailScreen from '../screens/main/OrderDetail/OrderDetailScreen';
import OrdersScreen from '../screens/main/Orders/OrdersScreen';
import PricesScreen from '../screens/main/Prices/PricesScreen';
import AddContactScreen from '../screens/main/Profile/AddContactScreen';
import ChangePasswordScreen from '../screens/main/Profile/ChangePasswordScreen';
import DeleteAccountScreen from '../screens/main/Profile/DeleteAccountScreen';
import ProfileScreen from '../screens/main/Profile/ProfileScreen';
import OverdueRetailersScreen from '../screens/main/Reports/OverdueRetailersScreen';
import ReportScreen from '../screens/main/Reports/ReportScreen';
import UncoveredRetailersScreen from '../screens/main/Reports/UncoveredRetailersScreen';
import SchemeFormScreen from '../screens/main/Schemes/SchemeFormScreen';
import SchemesScreen from '../screens/main/Schemes/SchemesScreen';
import ShopScreen from '../screens/main/Shop/ShopScreen';
import SurveyDetailScreen from '../screens/main/Surveys/SurveyDetailScreen';
import SurveyFormScreen from '../screens/main/Surveys/SurveyFormScreen';
import SurveysScreen from '../screens/main/Surveys/SurveysScreen';
import SyncStatusScreen from '../screens/main/SyncStatus/SyncStatusScreen';
import TeamActivityScreen from '../screens/main/TeamActivity/TeamActivityScreen';
import TeamDayScreen from '../screens/main/TeamActivity/TeamDayScreen';
import VisitScreen from '../screens/main/Visit/VisitScreen';
import {RoleTabs} from './RoleTabs';

const WORKSPACE_SCREENS = {
  Tabs: RoleTabs,
  AddContact: AddContactScreen,
  AreaForm: AreaFormScreen,
  AreasAndRoutes: AreasAndRoutesScreen,
  Cart: CartScreen,
  ChangePassword: ChangePasswordScreen,
  Companies: CompaniesScreen,
  CompanySetup: CompanySetupScreen,
  DeleteAccount: DeleteAccountScreen,
  DeliveryDetail: DeliveryDetailScreen,
  DistributorDetail: DistributorDetailScreen,
  DistributorForm: DistributorFormScreen,
  EditQuantities: EditQuantitiesScreen,
  EditQueuedOrder: EditQueuedOrderScreen,
  Import: ImportScreen,
  Insights: InsightsScreen,
  Invite: InviteScreen,
  JoinDistributor: JoinDistributorScreen,
  LinkCode: LinkCodeScreen,
  NewRetailer: NewRetailerScreen,
  Notifications: NotificationsScreen,
  OrderDetail: OrderDetailScreen,
  OrderPlaced: OrderPlacedScreen,
  Orders: OrdersScreen,
  OverdueRetailers: OverdueRetailersScreen,
  PartyOrders: PartyOrdersScreen,
  PickList: PickListScreen,
  Prices: PricesScreen,
  ProductForm: ProductFormScreen,
  Profile: ProfileScreen,
  Report: ReportScreen,
  RetailerDetail: RetailerDetailScreen,
  RetailerForm: RetailerFormScreen,
  RetailerPin: RetailerPinScreen,
  Retailers: RetailersScreen,
  RouteForm: RouteFormScreen,
  SchemeForm: SchemeFormScreen,
  Schemes: SchemesScreen,
  Shop: ShopScreen,
  ShopDetails: RetailerDetailScreen,
  Staff: MembersScreen,
  SurveyDetail: SurveyDetailScreen,
  SurveyForm: SurveyFormScreen,
  Surveys: SurveysScreen,
  SyncStatus: SyncStatusScreen,
  TeamActivity: TeamActivityScreen,
  TeamDay: TeamDayScreen,
  UncoveredRetailers: UncoveredRetailersScreen,
  Users: MembersScreen,
  Visit: VisitScreen,
};

export const SCREENS_BY_STAGE = {
  signedOut: {
    SignIn: SignInScreen,
    EnterCode: EnterCodeScreen,
    RequestCode: RequestCodeScreen,
  },
  locked: {Unlock: UnlockScreen},
  incompleteAccount: {CompleteAccount: CompleteAccountScreen},
  biometricOffer: {BiometricOffer: BiometricOfferScreen},
  noWorkspace: {
    WorkspacePicker: WorkspacePickerScreen,
    CompanySetup: CompanySetupScreen,
  },
  workspace: WORKSPACE_SCREENS,
};
