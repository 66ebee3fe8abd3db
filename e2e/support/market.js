// A company with enough records to fill the field roles' screens. Each spec creates its own.
import {randomUUID} from 'node:crypto';
import {addMember} from './api';
import {EVERY_WEEKDAY, getNoonTimeZone} from './field';
import {createNetwork} from './network';

const HOUR_MS = 3_600_000;
const PRODUCTS = [
  ['Sunflower Oil 1 L', 'Sunfield', 'bottle', 12, '120'],
  ['Masala Chips 50 g', 'Crispo', 'packet', 48, '16'],
  ['Assam Tea 250 g', 'Tealeaf', 'box', 24, '98'],
  ['Mixed Fruit Jam 500 g', 'Sunfield', 'jar', 12, '135'],
  ['Sona Masoori Premium Aged Raw Rice 25 kg', 'Sunfield', 'bag', 1, '1540'],
];
const ORDER_QUANTITIES = [5, 28, 6, 12];
// After Lakshmi Stores, which is at the fake location's default position.
const SHOPS = [
  ['New Bharat Mart', 12.9741, 77.5982],
  ['Sri Venkateshwara Provision and General Stores', 12.9702, 77.6021],
  ['City Supermarket', 12.9735, 77.6064],
  ['Corner Provisions', 12.9694, 77.6102],
  ['Ganesh Kiosk', null, null],
];

/** Adds five `products`, two schemes and six `shops` to a network. */
export const createMarket = async () => {
  const network = await createNetwork({timeZone: getNoonTimeZone()});
  const products = await Promise.all(
    PRODUCTS.map(([name, brand, unit, packSize, basePrice]) =>
      network.addProduct({name, brand, unit, packSize, basePrice}),
    ),
  );
  await network.addScheme(products[0]);
  await network.addScheme(products[1], {
    type: 'bxgy',
    value: null,
    minQty: 10,
    freeQty: 1,
  });
  const shops = [{id: network.retailer.orgId, name: network.retailer.orgName}];
  for (const [name, lat, lng] of SHOPS) {
    shops.push(await network.addShop({name, lat, lng}));
  }

  const bookOrder = (
    buyer,
    {shop = shops[0], lineCount = 3, hoursAgo = 0} = {},
  ) =>
    buyer.post('/orders', {
      clientId: randomUUID(),
      distributorId: network.distributor.orgId,
      retailerId: shop.id,
      bookedAt: new Date(Date.now() - hoursAgo * HOUR_MS).toISOString(),
      lines: ORDER_QUANTITIES.slice(0, lineCount).map((qty, index) => ({
        productId: products[index].id,
        qty,
      })),
    });

  const assignOrder = async ({id}, executive, {isDispatched = true} = {}) => {
    const {distributor} = network;
    await distributor.post(`/orders/${id}/accept`);
    await distributor.post(`/orders/${id}/assign`, {
      deliveryUserId: executive.userId,
    });
    if (isDispatched) {
      await distributor.post(`/orders/${id}/dispatch`);
    }
  };

  return {...network, products, shops, bookOrder, assignOrder};
};

/** Adds a sales executive whose route has every shop, and past orders at the first. */
export const createSalesMarket = async () => {
  const market = await createMarket();
  const sales = await addMember(market.admin, 'sales');
  const addRoute = () =>
    market.admin.post('/routes', {
      name: 'Market Road route',
      salesUserId: sales.userId,
      weekdays: EVERY_WEEKDAY,
      retailerIds: market.shops.map(shop => shop.id),
    });
  const route = await addRoute();
  for (const hoursAgo of [70, 48, 24]) {
    await market.bookOrder(sales, {lineCount: 4, hoursAgo});
  }
  return {...market, sales, route, addRoute};
};

/** Adds a delivery executive with an order for each shop. The last is not dispatched. */
export const createDeliveryMarket = async () => {
  const market = await createSalesMarket();
  const executive = await addMember(market.distributor, 'delivery');
  const orders = [];
  for (const shop of market.shops) {
    const order = await market.bookOrder(market.sales, {shop});
    await market.assignOrder(order, executive, {
      isDispatched: shop !== market.shops.at(-1),
    });
    orders.push(order);
  }
  return {...market, executive, orders};
};
