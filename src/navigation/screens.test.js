// Renders every registered screen with data. A new screen is included without a change here,
// unless it needs another role, route parameters or a new server route.
import {act, render, screen, userEvent} from '@testing-library/react-native';
import i18next from 'i18next';
import {createTestStores} from '../../test/create-test-stores';
import {
  buildOpenOrder,
  buildOverview,
  buildStop,
} from '../../test/delivery-records';
import {buildPage} from '../../test/fake-server';
import {
  buildSalesRetailer,
  buildSalesRoutes,
  buildScoutRoutes,
  buildSurvey,
  buildVisit,
} from '../../test/field-records';
import storedQueue from '../../test/fixtures/queue-format-1.json';
import {buildNotification} from '../../test/notification-records';
import {buildCompany, buildOrder, buildProduct} from '../../test/records';
import {renderScreen} from '../../test/render-screen';
import {
  buildDashboard,
  buildInsight,
  buildReport,
} from '../../test/report-records';
import {
  ROOT_AREA,
  buildArea,
  buildNetworkRoutes,
  buildRetailer,
  buildSalesRoute,
} from '../../test/setup-records';
import {
  buildSuggestion,
  buildSuggestionRoutes,
} from '../../test/suggestion-records';
import {App} from '../App';
import {DeliveryRunStore} from '../models/delivery/delivery-run-store';
import {SCREENS_BY_STAGE} from './screens';
import {TABS, TAB_NAMES_BY_ROLE} from './tabs';

const SCREENS = Object.assign({}, ...Object.values(SCREENS_BY_STAGE));
const ROLE_TAB_PAIRS = Object.entries(TAB_NAMES_BY_ROLE).flatMap(
  ([role, names]) => names.map(name => [role, name]),
);
const QUEUED_ORDER = storedQueue['queue:user-1:order-1'];
const TEAM_MEMBER = {
  membershipId: 'membership-1',
  name: 'Test Sales',
  role: 'sales',
  lastPing: null,
};
const IDENTIFIER = 'user@example.com';

/** The `renderScreen` options that differ from an admin without route parameters. */
const OPTIONS_BY_SCREEN = {
  AddContact: {params: {kind: 'phone'}},
  Cart: {role: 'retailer'},
  Companies: {role: 'distributor'},
  DeliveryDetail: {
    role: 'delivery',
    params: {deliveryId: 'delivery-1'},
    prepare: ({workspace}) =>
      workspace.getStore(DeliveryRunStore).resource.load(),
  },
  DistributorDetail: {params: {distributorId: 'distributor-1'}},
  EditQuantities: {role: 'distributor', params: {order: buildOrder()}},
  EditQueuedOrder: {role: 'sales', params: {item: QUEUED_ORDER}},
  EnterCode: {role: null, params: {identifier: IDENTIFIER}},
  Import: {params: {kind: 'products'}},
  LinkCode: {role: 'distributor'},
  NewRetailer: {role: 'scout'},
  OrderDetail: {params: {orderId: 'order-1'}},
  OrderPlaced: {role: 'sales', params: {items: [QUEUED_ORDER]}},
  PartyOrders: {params: {name: 'Lakshmi Stores', retailerId: 'retailer-1'}},
  PickList: {role: 'distributor', params: {orderIds: ['order-1']}},
  Prices: {role: 'distributor'},
  Report: {params: {name: 'sales-by-product'}},
  RequestCode: {
    role: null,
    params: {purpose: 'reset', identifier: IDENTIFIER},
  },
  RetailerDetail: {params: {retailerId: 'retailer-1'}},
  RetailerPin: {params: {retailer: buildRetailer()}},
  Shop: {role: 'sales', params: {retailer: buildSalesRetailer()}},
  ShopDetails: {role: 'retailer'},
  SignIn: {role: null},
  Staff: {role: 'distributor'},
  SurveyDetail: {params: {survey: buildSurvey()}},
  SurveyForm: {role: 'scout'},
  TeamDay: {params: {member: TEAM_MEMBER}},
  UncoveredRetailers: {
    params: {title: 'North', filters: {from: '2027-01-01', to: '2027-01-10'}},
  },
  Visit: {role: 'sales', params: {retailer: buildSalesRetailer()}},
};

const buildServerRoutes = () => ({
  ...buildSalesRoutes(),
  ...buildScoutRoutes(),
  ...buildNetworkRoutes(),
  ...buildSuggestionRoutes([buildSuggestion()]),
  'GET /areas': buildPage([ROOT_AREA, buildArea()]),
  'GET /companies': buildPage([buildCompany()]),
  'GET /dashboard': buildDashboard(),
  'GET /dashboard/overdue-retailers': buildPage([]),
  'GET /deliveries': buildPage([]),
  'GET /deliveries/open-orders': buildPage([buildOpenOrder()]),
  'GET /deliveries/overview': buildOverview(),
  'GET /deliveries/stops': buildPage([buildStop()]),
  'GET /insights': buildPage([buildInsight()]),
  'GET /notifications': buildPage([buildNotification()]),
  'GET /orders/counts': {items: []},
  'GET /orders/order-1': buildOrder(),
  'GET /price-list': buildPage([
    buildProduct({productId: 'product-1', currency: 'INR'}),
  ]),
  'GET /products': buildPage([buildProduct()]),
  'GET /reports/coverage/uncovered-retailers': buildPage([]),
  'GET /reports/sales-by-product': buildReport(),
  'GET /routes': buildPage([buildSalesRoute()]),
  'GET /schemes': buildPage([]),
  'GET /team': buildPage([TEAM_MEMBER]),
  'GET /team/membership-1/day': {
    today: '2027-01-04',
    visits: [buildVisit()],
    deliveries: [],
    skips: [],
    workdays: [],
    pings: [],
    distanceM: 0,
  },
  'POST /deliveries/pick-list': {rows: []},
});

/** A phone refuses text outside <Text>, which Jest and the preview both render. */
const findRawTexts = node =>
  (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') {
      return findRawTexts(child);
    }
    return node.type === 'Text' ? [] : [child];
  });

const expectLoadedScreen = async () => {
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  expect(findRawTexts({children: [screen.toJSON()].flat()})).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
};

beforeEach(() => {
  // The tab navigator and FlashList update their state from timers, which must run inside act().
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
});

test.each(Object.keys(SCREENS))('the %s screen renders', async name => {
  await renderScreen(SCREENS[name], {
    role: 'admin',
    routes: buildServerRoutes(),
    ...OPTIONS_BY_SCREEN[name],
  });

  await expectLoadedScreen();
});

test.each(ROLE_TAB_PAIRS)(
  'the app of the %s role opens %s',
  async (role, name) => {
    const {services, stores} = await createTestStores({
      role,
      routes: buildServerRoutes(),
    });
    // The app restores the session that these stores saved.
    stores.dispose();
    render(<App services={services} />);
    const tab = await screen.findByRole('tab', {
      name: i18next.t(`tabs.${name}`),
    });

    await userEvent.press(tab);

    expect(tab).toBeSelected();
    await expectLoadedScreen();
    expect(services.crashReporter.state.reports).toEqual([]);
  },
);

test('every tab belongs to a role', () => {
  const names = ROLE_TAB_PAIRS.map(([, name]) => name);

  expect(new Set(names)).toEqual(new Set(Object.keys(TABS)));
});
