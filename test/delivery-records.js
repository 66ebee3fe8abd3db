// Delivery records as the API returns them.
export const buildOrderDelivery = overrides => ({
  id: 'delivery-1',
  status: 'assigned',
  statusChangedAt: '2027-01-10T06:00:00Z',
  createdAt: '2027-01-10T06:00:00Z',
  deliveredAt: null,
  deliveryUserId: 'user-2',
  deliveryUserName: 'Metro Van 1',
  lat: null,
  lng: null,
  photoUrl: null,
  receivedBy: null,
  shortReason: null,
  failureReason: null,
  ...overrides,
});

export const buildStopLine = overrides => ({
  productId: 'product-1',
  name: 'Sunflower Oil 1 L',
  brand: 'Sunfield',
  unit: 'bottle',
  qty: 10,
  freeQty: 0,
  net: '1080.00',
  scheme: null,
  ...overrides,
});

export const buildStop = overrides => ({
  ...buildOrderDelivery({statusChangedAt: new Date().toISOString()}),
  position: null,
  orderId: 'order-1',
  orderNumber: 'SF-000001',
  orderStatus: 'dispatched',
  orderNote: null,
  retailerId: 'retailer-1',
  retailerName: 'Lakshmi Stores',
  retailerPhone: '08055500100',
  retailerLat: 12.9716,
  retailerLng: 77.5946,
  areaName: 'Market Road',
  currency: 'INR',
  lineCount: 1,
  net: '1080.00',
  deliveredQty: null,
  deliveredNet: null,
  lines: [buildStopLine()],
  ...overrides,
});

/** The form values that `DeliveryRunStore.completeDelivery` takes for a whole delivery. */
export const buildProof = () => ({
  entries: {},
  receivedBy: 'Shop owner',
  position: {lat: 12.9716, lng: 77.5946},
});

export const buildOverview = overrides => ({
  unassignedCount: 0,
  failedCount: 0,
  assignedCount: 0,
  executives: [
    {
      userId: 'user-2',
      name: 'Metro Van 1',
      active: true,
      assignedCount: 2,
      outCount: 3,
    },
  ],
  ...overrides,
});

export const buildOpenOrder = overrides => ({
  id: 'order-1',
  number: 'SF-000001',
  status: 'dispatched',
  retailerName: 'Lakshmi Stores',
  areaName: 'Market Road',
  currency: 'INR',
  lineCount: 1,
  net: '1080.00',
  allowedActions: ['assign'],
  delivery: null,
  ...overrides,
});
