import {createFakeStorage} from '../../../dev/fakes/storage';
import {createSeededRandom} from '../../../test/seeded-random';
import {createApiClient} from '../../services/api/client';
import {ITEM_TYPES} from './item-types';
import {SyncQueue} from './sync-queue';

jest.useFakeTimers();

const SCHEDULE_COUNT = 1000;
const STEP_COUNT = 30;
const FAULTS = [
  'lostRequest',
  'lostReply',
  'errorAfterCommit',
  'unavailable',
  'unauthenticated',
];

/** A server that is idempotent on (membership, clientId), as the real one is, on a faulty network. */
const createFaultyServer = random => {
  const server = {orders: [], faultRate: 0.6};

  const commit = ({clientId, isValid}, membershipId) => {
    const isReplay = server.orders.some(
      order =>
        order.clientId === clientId && order.membershipId === membershipId,
    );
    if (!isReplay && isValid) {
      server.orders.push({clientId, membershipId});
    }
    return isValid ? [201, {clientId}] : [422, {code: 'product_inactive'}];
  };
  const answer = (config, fault) => {
    const refusal = {unavailable: 503, unauthenticated: 401}[fault];
    if (refusal) {
      return [refusal, {code: fault}];
    }
    const reply =
      fault === 'lostRequest' ||
      commit(JSON.parse(config.data), config.headers['X-Membership-Id']);
    if (fault === 'lostRequest' || fault === 'lostReply') {
      throw new Error('Network Error');
    }
    return fault === 'errorAfterCommit'
      ? [500, {code: 'internal_error'}]
      : reply;
  };

  server.sendRequest = async config => {
    await new Promise(resolve => setTimeout(resolve, random.next() * 500));
    const [status, data] = answer(
      config,
      random.next() < server.faultRate && random.pick(FAULTS),
    );
    return {status, data, headers: {}, config};
  };
  return server;
};

/** Runs one random schedule, then lets a last app start finish on a healthy link. */
const runSchedule = async seed => {
  const random = createSeededRandom(seed);
  const server = createFaultyServer(random);
  const storage = createFakeStorage();
  const api = createApiClient({httpAdapter: server.sendRequest});
  const startQueue = () =>
    new SyncQueue({
      userId: 'user',
      api,
      services: {storage},
      itemTypes: ITEM_TYPES,
      onSent() {},
    });
  const acceptedItems = [];
  let queue = startQueue();
  let membershipId = 'first';

  const enqueueOrder = async clientId => {
    const item = {
      type: 'order',
      clientId,
      membershipId,
      payload: {isValid: random.next() > 0.1},
    };
    await queue.enqueue(item).then(
      () => acceptedItems.push(item),
      () => {},
    );
  };
  const restart = () => {
    queue.dispose();
    queue = startQueue();
    queue.flush();
  };
  const steps = [
    enqueueOrder,
    enqueueOrder,
    restart,
    () => (membershipId = random.pick(['first', 'second'])),
    () => storage.setFull(random.next() < 0.3),
    () => jest.advanceTimersByTimeAsync(random.next() * 400),
    () => jest.advanceTimersByTimeAsync(random.next() * 8000),
  ];
  for (let index = 0; index < STEP_COUNT; index++) {
    await random.pick(steps)(`order-${index}`);
  }

  server.faultRate = 0;
  storage.setFull(false);
  restart();
  await jest.runAllTimersAsync();
  return {acceptedItems, server, queue};
};

const listViolations = ({acceptedItems, server, queue}) => {
  const acceptedIds = acceptedItems.map(item => item.clientId);
  const unexpectedOrders = server.orders.filter(
    order => !acceptedIds.includes(order.clientId),
  );
  const mishandledItems = acceptedItems.filter(({clientId, membershipId}) => {
    const copies = server.orders.filter(order => order.clientId === clientId);
    const isSavedOnce =
      copies.length === 1 && copies[0].membershipId === membershipId;
    const isVisiblyFailed = queue.failedItems.some(
      item => item.clientId === clientId,
    );
    return !(isSavedOnce || (copies.length === 0 && isVisiblyFailed));
  });
  return [...unexpectedOrders, ...mishandledItems, ...queue.waitingItems];
};

test('under random faults, each item ends on the server once or visibly failed', async () => {
  for (let seed = 1; seed <= SCHEDULE_COUNT; seed++) {
    const violations = listViolations(await runSchedule(seed));

    expect({seed, violations}).toEqual({seed, violations: []});
  }
}, 300_000);
