import {buildPage} from './fake-server';
import {buildShopRoutes} from './records';

export const buildSalesRetailer = overrides => ({
  id: 'retailer-1',
  name: 'Lakshmi Stores',
  ownerName: 'Shop Owner',
  phone: '08055500100',
  category: 'grocery',
  lat: 12.9716,
  lng: 77.5946,
  areaId: 'area-1',
  areaName: 'Market Road',
  distributorIds: ['distributor-1'],
  active: true,
  recentOrders: [],
  ...overrides,
});

/** By default, one route for every weekday that has all of `retailers`. */
export const buildSalesDay = ({
  retailers = [buildSalesRetailer()],
  ...overrides
} = {}) => ({
  workdays: [],
  visits: [],
  skips: [],
  orders: [],
  routes: [
    {
      id: 'route-1',
      name: 'Market Road route',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      retailerIds: retailers.map(retailer => retailer.id),
    },
  ],
  retailers,
  hasMoreRetailers: false,
  ...overrides,
});

/** The routes that a sales executive's day reads and writes. */
export const buildSalesRoutes = salesDay => ({
  ...buildShopRoutes(),
  'GET /sales-day': buildSalesDay(salesDay),
  'POST /suggested-orders/query': buildPage([]),
  'POST /visits': {},
  'POST /visits/check-outs': {},
  'POST /visits/skips': {},
  'POST /workdays': {},
  'POST /workdays/ends': {},
  'POST /photos': {},
  'POST /pings': {},
});

export const buildVisit = overrides => ({
  id: 'visit-1',
  clientId: 'client-1',
  retailerId: 'retailer-1',
  retailerName: 'Lakshmi Stores',
  checkInAt: '2027-01-04T04:30:00Z',
  checkInLat: 12.9716,
  checkInLng: 77.5946,
  distanceM: 38,
  locationMocked: false,
  compliant: true,
  checkOutAt: '2027-01-04T04:40:00Z',
  autoClosed: false,
  outcome: 'ordered',
  reason: null,
  photoUrl: null,
  ...overrides,
});

export const buildSurvey = overrides => ({
  id: 'survey-1',
  clientId: 'client-1',
  scoutName: 'Test Scout',
  surveyedAt: '2027-01-04T04:30:00Z',
  shopName: 'Green Basket',
  lat: 12.97,
  lng: 77.59,
  category: 'grocery',
  brandsPresent: ['Sunfield', 'Goldrop'],
  topBrand: 'Goldrop',
  notes: null,
  convertedRetailerId: null,
  ...overrides,
});

export const buildScoutRoutes = () => ({
  'GET /surveys': buildPage([buildSurvey()]),
  'GET /surveys/reference': {
    ownBrands: ['Sunfield'],
    competitorBrands: ['Goldrop'],
    areas: [],
    distributors: [],
    nearbyShops: [{name: 'Lakshmi Stores', lat: 12.9718, lng: 77.5946}],
    // The checksum of 9845000001.
    phoneChecksums: [5008857],
  },
  'POST /surveys': buildSurvey(),
  'POST /retailers': {},
});
