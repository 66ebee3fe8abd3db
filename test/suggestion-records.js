import {buildPage} from './fake-server';

export const buildSuggestion = overrides => ({
  productId: 'product-1',
  qty: 12,
  reason: 'In 5 of the last 6 orders',
  reasonCode: 'frequent',
  purchaseCount: 5,
  recentOrderCount: 6,
  lastOrderDate: '2027-01-01',
  ...overrides,
});

/** The route that gives every queried shop the same `items`. */
export const buildSuggestionRoutes = (items, habits = null) => ({
  'POST /suggested-orders/query': ({body: {distributorId, retailerIds}}) =>
    buildPage(
      retailerIds.map(retailerId => ({
        retailerId,
        distributorId,
        items,
        habits,
      })),
    ),
});
