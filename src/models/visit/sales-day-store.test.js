import {reaction} from 'mobx';
import {buildPage, buildRefusal} from '../../../test/fake-server';
import {
  buildSalesDay,
  buildSalesRetailer,
  buildVisit,
} from '../../../test/field-records';
import {
  advanceMinutes,
  openSalesDay,
  restartSalesDay,
} from '../../../test/open-sales-day';
import {
  buildDistributor,
  buildOrder,
  buildProduct,
  buildScheme,
  buildShopRoutes,
} from '../../../test/records';
import {ShopStore} from '../shop/shop-store';
import {getVisitFlag} from './visit';

const retailer = buildSalesRetailer();

const visitShop = async ({visits, day}) => {
  await visits.checkIn(retailer);
  await visits.checkOut(day.openVisit, {outcome: 'closed'});
  await advanceMinutes(0);
};

test.each([
  [12.9761, 500, 'far'],
  [12.9733, 189, null],
  [12.9735, 211, 'far'],
])(
  'a check-in at latitude %f is %i m away with flag %s',
  async (lat, distanceM, flag) => {
    const {services, visits, day} = await openSalesDay();
    await services.location.getCurrentPosition();
    services.location.setPosition({lat});

    await visits.checkIn(retailer);

    expect([day.openVisit.distanceM, getVisitFlag(day.openVisit)]).toEqual([
      distanceM,
      flag,
    ]);
  },
);

test('an open visit survives a restart offline', async () => {
  const context = await openSalesDay();
  context.services.network.setConnected(false);
  await context.visits.checkIn(retailer);

  const {day} = await restartSalesDay(context);

  expect(day.openVisit.retailerName).toBe('Lakshmi Stores');
});

test('a visit that was sent after the last load survives a restart offline', async () => {
  const context = await openSalesDay();
  await visitShop(context);
  context.services.network.setConnected(false);

  const {day, syncQueue} = await restartSalesDay(context);

  expect([syncQueue.items, day.stops[0].status]).toEqual([[], 'visited']);
});

test('a visit that the server also lists counts once', async () => {
  const context = await openSalesDay();
  await visitShop(context);
  const [{clientId}] = context.day.records.visits;
  context.server.routes['GET /sales-day'] = buildSalesDay({
    visits: [buildVisit({clientId})],
  });

  await context.day.resource.load();

  expect(context.day.records.visits).toMatchObject([{id: 'visit-1'}]);
});

test("sending the queue does not recompute the day's stops", async () => {
  const context = await openSalesDay();
  context.services.network.setConnected(false);
  await visitShop(context);
  context.server.routes['GET /sales-day'] = () => new Promise(() => {});
  const handleChange = jest.fn();
  const dispose = reaction(() => context.day.stops, handleChange);

  context.services.network.setConnected(true);
  await context.syncQueue.flush();
  dispose();

  expect(context.syncQueue.items).toEqual([]);
  expect(handleChange).not.toHaveBeenCalled();
});

describe("after an 'order' change", () => {
  const order = buildOrder({bookedAt: '2027-01-04T04:00:00Z', net: '600.00'});

  const changeOrder = async changes => {
    const context = await openSalesDay({orders: [order]});
    const orders = [{...order, ...changes}];
    context.server.routes['GET /orders'] = buildPage(orders);
    context.server.routes['GET /sales-day'] = buildSalesDay({orders});
    context.workspace.changes.publish('order');
    await advanceMinutes(0);
    return context;
  };

  test.each(['rejected', 'cancelled'])(
    'a %s order is not in the booked value',
    async status => {
      const {day} = await changeOrder({status});

      expect(day.bookedValue).toBe(0);
    },
  );

  test('a reduced order lowers the booked value', async () => {
    const {day} = await changeOrder({net: '480.00'});

    expect(day.bookedValue).toBe(480_00);
  });

  test('an accepted order does not reload the day', async () => {
    const {server} = await changeOrder({status: 'accepted'});

    expect(server.listRequests('GET /sales-day')).toHaveLength(1);
  });
});

test('an open visit to an unsaved shop keeps its distributors after a restart', async () => {
  const context = await openSalesDay();
  context.services.network.setConnected(false);
  await context.visits.checkIn(
    buildSalesRetailer({id: 'retailer-2', distributorIds: ['distributor-2']}),
  );

  const {day} = await restartSalesDay(context);

  expect(day.currentStop.retailer.distributorIds).toEqual(['distributor-2']);
});

test('an open cart gets the schemes of the area that its shop was moved to', async () => {
  const {workspace, server, day} = await openSalesDay();
  const cart = workspace
    .getStore(ShopStore)
    .getCart(retailer, buildDistributor());
  cart.setQty(buildProduct(), 5);
  Object.assign(server.routes, {
    ...buildShopRoutes({schemes: [buildScheme({areaIds: ['area-2']})]}),
    'GET /sales-day': buildSalesDay({
      retailers: [{...retailer, areaId: 'area-2'}],
    }),
  });

  await day.resource.load();
  await advanceMinutes(0);

  expect(cart.totals[0].net).toBe(540_00);
});

test('a discarded visit leaves the stop pending', async () => {
  const context = await openSalesDay();
  context.server.routes['POST /visits'] = () => {
    throw buildRefusal(404, 'not_found');
  };
  await visitShop(context);

  await context.syncQueue.discard(context.syncQueue.failedItems[0].clientId);

  expect(context.day.stops[0].status).toBe('pending');
});

test('two simultaneous check-ins open one visit', async () => {
  const {visits, day} = await openSalesDay();

  await Promise.all([visits.checkIn(retailer), visits.checkIn(retailer)]);

  expect(day.records.visits).toHaveLength(1);
});

test('a visit supersedes a skip', async () => {
  const context = await openSalesDay();
  await context.visits.skipStop(retailer, 'Road blocked');

  await visitShop(context);

  expect(context.day.stops[0].status).toBe('visited');
});

test("the next day's route starts at the company's midnight offline", async () => {
  const routes = [
    {id: 'route-2', name: 'Tuesday', weekdays: [2], retailerIds: [retailer.id]},
  ];
  const context = await openSalesDay({routes});
  context.services.network.setConnected(false);
  await visitShop(context);

  jest.setSystemTime(new Date('2027-01-04T18:30:00Z'));
  await advanceMinutes(1);

  expect(context.day.stops).toMatchObject([
    {id: 'retailer-1', status: 'pending'},
  ]);
});

describe('30 offline visits with 200 KB photos, after a restart', () => {
  const queueVisitsAndRestart = async () => {
    const context = await openSalesDay();
    const {services, visits, day} = context;
    services.network.setConnected(false);
    services.photos.setByteCount(200_000);
    for (let index = 0; index < 30; index++) {
      await visits.checkIn(retailer);
      await visits.addPhoto(day.openVisit, await services.photos.capture());
      await visits.checkOut(day.openVisit, {outcome: 'closed'});
    }
    return restartSalesDay(context);
  };

  test('count as 30 waiting items', async () => {
    const {syncQueue} = await queueVisitsAndRestart();

    expect(syncQueue.countItems(syncQueue.waitingItems)).toBe(30);
  });

  test('all sync with their photos', async () => {
    const {services, server, syncQueue} = await queueVisitsAndRestart();

    services.network.setConnected(true);
    await syncQueue.flush();

    const requestCounts = [
      'POST /visits',
      'POST /visits/check-outs',
      'POST /photos',
    ].map(name => server.listRequests(name).length);
    expect([requestCounts, syncQueue.items]).toEqual([[30, 30, 30], []]);
  });
});
