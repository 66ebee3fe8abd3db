// Records as the API returns them.
const ORGS_BY_ROLE = {
  admin: ['company', 'Sunfield Foods'],
  sales: ['company', 'Sunfield Foods'],
  scout: ['company', 'Sunfield Foods'],
  distributor: ['distributor', 'Metro Traders'],
  delivery: ['distributor', 'Metro Traders'],
  retailer: ['retailer', 'Lakshmi Stores'],
};

export const buildUser = overrides => ({
  id: 'user-1',
  name: 'Test User',
  email: 'user@example.com',
  phone: null,
  locale: 'en',
  biometricEnabled: false,
  hasPassword: true,
  ...overrides,
});

export const buildMembership = (role, overrides) => {
  const [orgType, orgName] = ORGS_BY_ROLE[role];
  const isCompany = orgType === 'company';
  return {
    id: `membership-${role}`,
    userId: 'user-1',
    orgId: `${orgType}-1`,
    orgType,
    orgName,
    role,
    status: 'active',
    currency: isCompany ? 'INR' : null,
    timeZone: isCompany ? 'Asia/Kolkata' : null,
    ...overrides,
  };
};

export const buildDistributor = overrides => ({
  id: 'distributor-1',
  name: 'Metro Traders',
  phone: null,
  companyIds: ['company-1'],
  areaIds: [],
  active: true,
  ...overrides,
});

export const buildProduct = overrides => ({
  id: 'product-1',
  companyId: 'company-1',
  sku: 'P-01',
  name: 'Sunflower Oil 1 L',
  brand: 'Sunfield',
  unit: 'bottle',
  packSize: 12,
  basePrice: '120.00',
  price: '120.00',
  inStock: true,
  active: true,
  photoUrl: null,
  ...overrides,
});

export const buildScheme = overrides => ({
  id: 'scheme-1',
  type: 'percent',
  value: '10.00',
  minQty: 1,
  freeQty: null,
  productIds: ['product-1'],
  areaIds: null,
  startDate: '2020-01-01',
  endDate: '2099-12-31',
  ...overrides,
});

export const buildCompany = overrides => ({
  id: 'company-1',
  name: 'Sunfield Foods',
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
  ...overrides,
});

/** The routes that the Shop and Cart screens read. */
export const buildShopRoutes = catalog => ({
  'GET /distributors': {items: [buildDistributor()], nextCursor: null},
  'GET /distributors/distributor-1/catalog': {
    companies: [buildCompany()],
    products: [buildProduct()],
    schemes: [],
    ...catalog,
  },
});

const buildOrderLine = overrides => ({
  productId: 'product-1',
  name: 'Sunflower Oil 1 L',
  sku: 'P-01',
  brand: 'Sunfield',
  unit: 'bottle',
  photoUrl: null,
  unitPrice: '120.00',
  orderedQty: 5,
  qty: 5,
  schemeId: null,
  scheme: null,
  gross: '600.00',
  discount: '0.00',
  net: '600.00',
  freeQty: 0,
  deliveredQty: null,
  deliveredFreeQty: null,
  deliveredNet: null,
  ...overrides,
});

export const buildOrder = overrides => ({
  id: 'order-1',
  clientId: 'client-1',
  number: 'SF-000001',
  status: 'submitted',
  channel: 'retailer',
  companyId: 'company-1',
  companyName: 'Sunfield Foods',
  distributorId: 'distributor-1',
  distributorName: 'Metro Traders',
  distributorPhone: null,
  retailerId: 'retailer-1',
  retailerName: 'Lakshmi Stores',
  retailerPhone: '08055500100',
  placedBy: 'user-1',
  placedByName: 'Test User',
  currency: 'INR',
  lineCount: 1,
  gross: '600.00',
  discount: '0.00',
  net: '600.00',
  freeQty: 0,
  deliveredQty: null,
  deliveredNet: null,
  rejectReason: null,
  note: null,
  bookedAt: '2027-01-10T05:12:00Z',
  allowedActions: [],
  lines: [buildOrderLine()],
  deliveryUserId: null,
  deliveries: [],
  history: [{status: 'submitted', at: '2027-01-10T05:12:00Z'}],
  ...overrides,
});
