import {
  createTestStores,
  restartStores,
} from '../../../test/create-test-stores';
import {buildProof, buildStop} from '../../../test/delivery-records';
import {buildPage, buildRefusal} from '../../../test/fake-server';
import {DeliveryRunStore} from './delivery-run-store';

const openRun = async (stops = [buildStop()], routes = {}) => {
  const context = await createTestStores({
    role: 'delivery',
    routes: {'GET /deliveries/stops': buildPage(stops), ...routes},
  });
  const store = context.workspace.getStore(DeliveryRunStore);
  await store.resource.load();
  return {...context, store};
};

const buildStops = (...retailerIds) =>
  retailerIds.map((retailerId, index) =>
    buildStop({id: `delivery-${index}`, retailerId}),
  );

test('a run started offline is out', async () => {
  const {store, services} = await openRun();
  services.network.setConnected(false);

  await store.startRun();

  expect(store.isOut).toBe(true);
});

test('starting leaves an order that is not dispatched waiting', async () => {
  const {store, services} = await openRun([
    buildStop(),
    buildStop({id: 'delivery-2', orderStatus: 'accepted'}),
  ]);
  services.network.setConnected(false);

  await store.startRun();

  expect(store.stops.map(stop => stop.status)).toEqual(['out', 'assigned']);
});

test('a stop left out on an earlier day starts again with the next run', async () => {
  const {store, services} = await openRun([
    buildStop({status: 'out', statusChangedAt: '2026-12-01T06:00:00Z'}),
  ]);
  services.network.setConnected(false);
  expect(store.isOut).toBe(false);

  await store.startRun();

  expect(store.isOut).toBe(true);
});

test('the run ends with its last stop', async () => {
  const {store, services} = await openRun([buildStop({status: 'out'})]);
  services.network.setConnected(false);

  await store.recordFailedAttempt(store.stops[0], 'Shop closed');

  expect(store.isOut).toBe(false);
});

test('a stop completed offline is still delivered after a restart', async () => {
  const {store, services} = await openRun();
  services.network.setConnected(false);
  await store.completeDelivery(store.stops[0], buildProof());

  const {session} = await restartStores(services);
  const restartedStore = session.account.workspace.getStore(DeliveryRunStore);
  await restartedStore.resource.load();

  expect(restartedStore.stops[0].status).toBe('delivered');
});

test('a sent stop stays delivered when the next load fails', async () => {
  const {store, server, account} = await openRun([buildStop()], {
    'POST /deliveries': {id: 'delivery-1'},
  });
  server.routes['GET /deliveries/stops'] = () =>
    Promise.reject(buildRefusal(503, 'server_unavailable'));

  await store.completeDelivery(store.stops[0], buildProof());
  await account.syncQueue.flush();

  expect(store.stops[0]).toMatchObject({
    status: 'delivered',
    queuedItem: undefined,
  });
});

test('a sent stop stays delivered when an older list arrives late', async () => {
  const {store, server, account} = await openRun([buildStop()], {
    'POST /deliveries': {id: 'delivery-1'},
  });
  server.routes['GET /deliveries/stops'] = jest
    .fn()
    .mockImplementationOnce(async () => {
      await store.completeDelivery(store.stops[0], buildProof());
      await account.syncQueue.flush();
      return buildPage([buildStop()]);
    })
    .mockRejectedValue(buildRefusal(503, 'server_unavailable'));

  await store.resource.load();

  expect(store.stops[0].status).toBe('delivered');
});

test('a run started offline on an earlier day is not started on reconnection', async () => {
  const {store, services, server, account} = await openRun();
  services.network.setConnected(false);
  jest.useFakeTimers({now: new Date('2020-01-01T06:00:00Z')});
  await store.startRun();
  await account.syncQueue.flush();
  jest.useRealTimers();

  services.network.setConnected(true);
  await account.syncQueue.flush();

  expect(server.listRequests('POST /deliveries/start')).toEqual([]);
});

test('a stop finished on an earlier day is left out', async () => {
  const {store} = await openRun([
    buildStop({status: 'delivered', statusChangedAt: '2020-01-01T06:00:00Z'}),
  ]);

  expect(store.stops).toEqual([]);
});

test('reordering keeps the orders of one shop together', async () => {
  const {store, server} = await openRun(buildStops('a', 'b', 'a'), {
    'PUT /deliveries/sequence': {},
  });

  await store.reorderStops(['b', 'a']);

  expect(server.listRequests('PUT /deliveries/sequence')[0].body).toEqual({
    deliveryIds: ['delivery-1', 'delivery-0', 'delivery-2'],
  });
});

describe('after a completion has failed with 409', () => {
  const openConflictedRun = async listedStops => {
    const context = await openRun([buildStop({status: 'out'})], {
      'POST /deliveries': () =>
        Promise.reject(buildRefusal(409, 'order_status_changed')),
    });
    const {store, server, account} = context;
    const item = await store.completeDelivery(store.stops[0], buildProof());
    await account.syncQueue.flush();
    server.routes['GET /deliveries/stops'] = buildPage(listedStops);
    await store.resource.load();
    return {...context, item};
  };

  test('the stop stays listed although the server omits it', async () => {
    const {store} = await openConflictedRun([]);

    expect(store.stops).toMatchObject([
      {retailerName: 'Lakshmi Stores', queuedItem: {error: {status: 409}}},
    ]);
  });

  test('the run is not out while a stale list still has the stop', async () => {
    const {store} = await openConflictedRun([buildStop({status: 'out'})]);

    expect(store.isOut).toBe(false);
  });

  test('the run stays out for its other stops', async () => {
    const {store} = await openConflictedRun([
      buildStop({id: 'delivery-2', orderId: 'order-2', status: 'out'}),
    ]);

    expect(store.isOut).toBe(true);
  });

  test('an order that is assigned back is not offered for a second delivery', async () => {
    const {store} = await openConflictedRun([buildStop({id: 'delivery-2'})]);

    expect(store.stops).toMatchObject([
      {id: 'delivery-2', status: 'delivered'},
    ]);
  });

  test('discarding the completion removes the reassigned stop', async () => {
    const {store, account, item} = await openConflictedRun([]);

    await account.syncQueue.discard(item.clientId);

    expect(store.stops).toEqual([]);
  });
});

test('an unacknowledged failed attempt leaves the next assignment open', async () => {
  const {store, services} = await openRun();
  services.network.setConnected(false);
  await store.recordFailedAttempt(store.stops[0], 'Shop closed');

  store.resource.setData([
    buildStop({status: 'failed'}),
    buildStop({id: 'delivery-2'}),
  ]);

  expect(store.openStops).toMatchObject([{id: 'delivery-2'}]);
});
