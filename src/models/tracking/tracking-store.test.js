import {createTestStores} from '../../../test/create-test-stores';
import {buildStop} from '../../../test/delivery-records';
import {buildPage} from '../../../test/fake-server';
import {buildSalesRetailer} from '../../../test/field-records';
import {
  advanceMinutes,
  openSalesDay,
  restartSalesDay,
} from '../../../test/open-sales-day';
import {DeliveryRunStore} from '../delivery/delivery-run-store';
import {runHeadlessSync} from '../sync/headless-sync';

const listBatches = server =>
  server.listRequests('POST /pings').map(({body}) => body.pings);

const listPingTimes = server =>
  listBatches(server)
    .flat()
    .map(ping => ping.at.slice(11, 16));

const startDay = async prepare => {
  const context = await openSalesDay();
  prepare?.(context.services);
  await context.visits.startDay();
  await advanceMinutes(0);
  return context;
};

test('pings every 5 minutes after the day starts', async () => {
  const {server} = await startDay();

  await advanceMinutes(19);

  expect(listPingTimes(server)).toEqual(['04:30', '04:35', '04:40', '04:45']);
});

test('takes no ping before the day starts', async () => {
  const {server, services} = await openSalesDay();

  await advanceMinutes(30);
  await services.backgroundFetch.emit();

  expect(listPingTimes(server)).toEqual([]);
});

test('takes no ping after the day ends', async () => {
  const {server, visits} = await startDay();

  await visits.endDay();
  await advanceMinutes(30);

  expect(listPingTimes(server)).toEqual(['04:30']);
});

test('pings only until check-out when the day was not started', async () => {
  const {server, visits, day} = await openSalesDay();
  await visits.checkIn(buildSalesRetailer());
  await advanceMinutes(6);

  await visits.checkOut(day.openVisit, {outcome: 'closed'});
  await advanceMinutes(30);

  expect(listBatches(server).flat()).toMatchObject([
    {activity: 'visit'},
    {activity: 'visit'},
  ]);
});

test("a day that is left open stops pinging at the company's midnight", async () => {
  jest.setSystemTime(new Date('2027-01-04T18:22:00Z'));
  const {server} = await startDay();

  await advanceMinutes(30);

  expect(listPingTimes(server)).toEqual(['18:22', '18:27']);
});

test('takes no ping without permission', async () => {
  const {server, services} = await startDay(({location}) =>
    location.setPermission('denied'),
  );

  await advanceMinutes(30);
  await services.backgroundFetch.emit();

  expect(listPingTimes(server)).toEqual([]);
});

test('sign-out removes the tracking notification', async () => {
  const {stores, services} = await startDay();

  await stores.session.signOut();
  await advanceMinutes(0);

  expect(services.location.state.trackingNotification).toBeNull();
});

test('offline pings survive a restart and arrive as one batch', async () => {
  const context = await startDay(({network}) => network.setConnected(false));
  await advanceMinutes(6);
  const {server, services} = await restartSalesDay(context);
  await advanceMinutes(5);

  services.network.setConnected(true);
  await advanceMinutes(0);

  expect(listBatches(server).map(pings => pings.length)).toEqual([3]);
});

test('a background fetch takes the ping that the watch missed', async () => {
  const {server, services} = await startDay();
  jest.setSystemTime(new Date('2027-01-04T04:45:00Z'));

  await services.backgroundFetch.emit();

  expect(listPingTimes(server)).toEqual(['04:30', '04:45']);
});

test('the headless task pings for a day that was started before termination', async () => {
  const {server, services, stores} = await startDay();
  stores.dispose();
  await advanceMinutes(15);

  await runHeadlessSync(services, services.backgroundFetch.emit);

  expect(listPingTimes(server)).toEqual(['04:30', '04:45']);
});

test('a delivery executive pings only while deliveries are out', async () => {
  const {server, workspace} = await createTestStores({
    role: 'delivery',
    routes: {
      'GET /deliveries/stops': buildPage([buildStop()]),
      'POST /pings': {},
    },
  });
  const run = workspace.getStore(DeliveryRunStore);
  const reportStatus = async (status, minuteCount) => {
    run.resource.setData([buildStop({status})]);
    await advanceMinutes(minuteCount);
  };

  await advanceMinutes(10);
  await reportStatus('out', 6);
  await reportStatus('delivered', 30);

  expect(listPingTimes(server)).toEqual(['04:40', '04:45']);
});

test('a run that is left open stops pinging at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 4, 23, 52));
  const {server, workspace} = await createTestStores({
    role: 'delivery',
    routes: {
      'GET /deliveries/stops': buildPage([buildStop({status: 'out'})]),
      'POST /pings': {},
    },
  });
  await workspace.getStore(DeliveryRunStore).resource.load();

  await advanceMinutes(30);

  expect(listPingTimes(server)).toHaveLength(2);
});
