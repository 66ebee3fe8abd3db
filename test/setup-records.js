// Records of the set-up screens, as the API returns them.
import {buildPage} from './fake-server';
import {buildDistributor, buildOrder} from './records';

export const ROOT_AREA = {
  id: 'area-root',
  name: 'All areas',
  parentId: null,
  parentName: null,
};

export const buildArea = overrides => ({
  id: 'area-1',
  name: 'North',
  parentId: ROOT_AREA.id,
  parentName: ROOT_AREA.name,
  ...overrides,
});

export const buildRetailer = overrides => ({
  id: 'retailer-1',
  name: 'Lakshmi Stores',
  ownerName: 'Shop Owner',
  phone: '08055500100',
  category: 'grocery',
  lat: 12.9716,
  lng: 77.5946,
  areaId: 'area-1',
  areaName: 'North',
  distributorIds: ['distributor-1'],
  companyIds: ['company-1'],
  active: true,
  ...overrides,
});

/** The routes that the lists and details of shops and distributors read. */
export const buildNetworkRoutes = retailerOverrides => {
  const retailer = buildRetailer(retailerOverrides);
  const distributor = buildDistributor({areas: [buildArea()]});
  return {
    'GET /retailers': buildPage([retailer]),
    'GET /retailers/retailer-1': retailer,
    'PATCH /retailers/retailer-1': retailer,
    'GET /distributors': buildPage([distributor]),
    'GET /distributors/distributor-1': distributor,
    'GET /orders': buildPage([buildOrder()]),
    'GET /members': {...buildPage([]), canInvite: true},
  };
};

export const buildSalesRoute = overrides => ({
  id: 'route-1',
  name: 'Market Road',
  areaId: 'area-1',
  areaName: 'North',
  salesUserId: 'user-2',
  salesUserName: 'Test Sales',
  weekdays: [1, 4],
  stops: ['City Mart', 'Corner Stores', 'Lotus Bakery'].map((name, index) => ({
    retailerId: `retailer-${index + 1}`,
    name,
    lat: 12.97 + index / 100,
    lng: 77.59,
    active: true,
  })),
  ...overrides,
});
