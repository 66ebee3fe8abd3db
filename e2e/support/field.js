import {addMember} from './api';
import {createNetwork} from './network';

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** Returns a time zone in which it is about noon, so that no flow crosses the company's midnight. */
export const getNoonTimeZone = () => {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
};

/** Creates a network with one product, and a sales executive whose route has `stopCount` shops. */
export const createSalesNetwork = async (stopCount = 1) => {
  const network = await createNetwork({timeZone: getNoonTimeZone()});
  const shops = [{id: network.retailer.orgId, name: 'Lakshmi Stores'}];
  while (shops.length < stopCount) {
    shops.push(await network.addShop({name: `Shop ${shops.length + 1}`}));
  }
  const sales = await addMember(network.admin, 'sales');
  await network.addProduct();
  await network.admin.post('/routes', {
    name: 'Market Road route',
    salesUserId: sales.userId,
    weekdays: EVERY_WEEKDAY,
    retailerIds: shops.map(shop => shop.id),
  });
  return {...network, sales, shops};
};
