import {randomUUID} from 'node:crypto';
import {addMember, createAdmin} from './api';

/** Creates a company with the distributor Metro Traders and the shop Lakshmi Stores. */
export const createNetwork = async ({
  distributorName = 'Metro Traders',
  retailerName = 'Lakshmi Stores',
  timeZone,
} = {}) => {
  const admin = await createAdmin('Sunfield Foods', timeZone);
  const {id: distributorId} = await admin.post('/distributors', {
    name: distributorName,
  });
  const addShop = overrides =>
    admin.post('/retailers', {
      name: retailerName,
      ownerName: 'Shop Owner',
      phone: '08055500100',
      category: 'grocery',
      lat: 12.9716,
      lng: 77.5946,
      distributorIds: [distributorId],
      ...overrides,
    });
  const {id: retailerId} = await addShop();
  const [distributor, retailer] = await Promise.all([
    addMember(admin, 'distributor', {orgId: distributorId}),
    addMember(admin, 'retailer', {orgId: retailerId}),
  ]);

  return {
    admin,
    distributor,
    retailer,
    addShop,

    addProduct: overrides =>
      admin.post('/products', {
        sku: randomUUID().slice(0, 8),
        name: 'Sunflower Oil 1 L',
        brand: 'Sunfield',
        unit: 'bottle',
        packSize: 12,
        basePrice: '120.00',
        ...overrides,
      }),

    /** By default, 10% off. */
    addScheme: (product, overrides) =>
      admin.post('/schemes', {
        type: 'percent',
        value: '10',
        minQty: 1,
        productIds: [product.id],
        startDate: '2020-01-01',
        endDate: '2099-12-31',
        ...overrides,
      }),

    placeOrder: (product, qty = 5) =>
      retailer.post('/orders', {
        clientId: randomUUID(),
        distributorId,
        retailerId,
        lines: [{productId: product.id, qty}],
      }),
  };
};
