import {when} from 'mobx';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {buildRefusal} from '../../../test/fake-server';
import {StorageFullError, SyncQueue} from './sync-queue';

jest.useFakeTimers();

const buildItem = (clientId, overrides) => ({
  type: 'order',
  clientId,
  membershipId: 'm1',
  ...overrides,
});

/** `errors` maps a clientId to the error of each attempt to send it. */
const createQueue = ({
  errors = {},
  storage = createFakeStorage(),
  userId = 'u1',
} = {}) => {
  const sent = [];
  const send = async (api, {clientId}) => {
    if (errors[clientId]) {
      throw errors[clientId];
    }
    sent.push(
      api.membershipId === 'm1' ? clientId : `${clientId}@${api.membershipId}`,
    );
    return {};
  };
  const cleanUp = jest.fn(async () => {});
  const queue = new SyncQueue({
    userId,
    api: {extend: options => options},
    services: {storage},
    itemTypes: {order: {send}, photo: {send, cleanUp, isBackground: true}},
    onSent: () => {},
  });
  const enqueueAndFlush = async (...items) => {
    await queue.enqueue(...items);
    await queue.flush();
  };
  return {queue, sent, errors, storage, cleanUp, enqueueAndFlush};
};

const listIds = items => items.map(item => item.clientId);
const NETWORK_ERROR = buildRefusal(0, 'network');
const REFUSAL = buildRefusal(422, 'product_inactive');

test('sends the oldest item first', async () => {
  const {sent, enqueueAndFlush} = createQueue();

  await enqueueAndFlush(buildItem('b'), buildItem('a'));

  expect(sent).toEqual(['b', 'a']);
});

test('sends an item with the membership that created it', async () => {
  const {sent, enqueueAndFlush} = createQueue();

  await enqueueAndFlush(buildItem('a', {membershipId: 'm2'}));

  expect(sent).toEqual(['a@m2']);
});

test('sends each item once when one is enqueued during a send', async () => {
  const {queue, sent} = createQueue();

  await Promise.all([
    queue.enqueue(buildItem('a')),
    queue.flush(),
    queue.enqueue(buildItem('b')),
  ]);
  await queue.flush();

  expect(sent).toEqual(['a', 'b']);
});

test.each([0, 401, 408, 429, 502])(
  'status %i keeps the item and those behind it',
  async status => {
    const {queue, enqueueAndFlush} = createQueue({
      errors: {a: buildRefusal(status)},
    });

    await enqueueAndFlush(buildItem('a'), buildItem('b'));

    expect(listIds(queue.waitingItems)).toEqual(['a', 'b']);
  },
);

test('a network error does not store the item again', async () => {
  const {storage, enqueueAndFlush} = createQueue({errors: {a: NETWORK_ERROR}});
  jest.spyOn(storage, 'setMany');

  await enqueueAndFlush(buildItem('a'));

  expect(storage.setMany).toHaveBeenCalledTimes(1);
});

test('retries after a delay', async () => {
  const {sent, errors, enqueueAndFlush} = createQueue({
    errors: {a: NETWORK_ERROR},
  });
  await enqueueAndFlush(buildItem('a'));
  delete errors.a;

  await jest.advanceTimersByTimeAsync(2000);

  expect(sent).toEqual(['a']);
});

test('five replies of 500 fail the item and release the next', async () => {
  const {queue, sent, enqueueAndFlush} = createQueue({
    errors: {a: buildRefusal(500)},
  });
  await enqueueAndFlush(buildItem('a'), buildItem('b'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect([listIds(queue.failedItems), sent]).toEqual([['a'], ['b']]);
});

test("a proxy's own 404 page is retried", async () => {
  const {sent, errors, enqueueAndFlush} = createQueue({
    errors: {a: buildRefusal(404, 'server_unavailable')},
  });
  await enqueueAndFlush(buildItem('a'));
  delete errors.a;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sent).toEqual(['a']);
});

test('a sent photo that stays in storage keeps its file', async () => {
  const {storage, cleanUp, enqueueAndFlush} = createQueue();
  jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('Disk full'));

  await enqueueAndFlush(buildItem('photo', {type: 'photo'}));

  expect(cleanUp).not.toHaveBeenCalled();
});

test('a reply after dispose leaves the item to the next session', async () => {
  const {queue, storage, enqueueAndFlush} = createQueue();
  when(
    () => queue.sendingClientId === 'a',
    () => queue.dispose(),
  );

  await enqueueAndFlush(buildItem('a'));

  expect(await storage.getAllKeys()).toEqual(['queue:u1:a']);
});

test('a refusal fails only that item', async () => {
  const {queue, sent, enqueueAndFlush} = createQueue({errors: {b: REFUSAL}});

  await enqueueAndFlush(buildItem('a'), buildItem('b'), buildItem('c'));

  expect([listIds(queue.failedItems), sent]).toEqual([['b'], ['a', 'c']]);
});

test('an item waits behind its failed dependency until that is resent', async () => {
  const {queue, sent, errors, enqueueAndFlush} = createQueue({
    errors: {a: REFUSAL},
  });
  await enqueueAndFlush(buildItem('a'), buildItem('b', {dependsOn: ['a']}));
  delete errors.a;

  await queue.resend('a');
  await queue.flush();

  expect(sent).toEqual(['a', 'b']);
});

test('discarding an item discards its dependents', async () => {
  const {queue, storage, enqueueAndFlush} = createQueue({errors: {a: REFUSAL}});
  await enqueueAndFlush(buildItem('a'), buildItem('b', {dependsOn: ['a']}));

  await queue.discard('a');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a photo that times out does not block a later order', async () => {
  const {sent, enqueueAndFlush} = createQueue({errors: {photo: NETWORK_ERROR}});

  await enqueueAndFlush(buildItem('photo', {type: 'photo'}), buildItem('a'));

  expect(sent).toEqual(['a']);
});

test('a restart sends the stored items', async () => {
  const {storage, enqueueAndFlush} = createQueue({errors: {a: NETWORK_ERROR}});
  await enqueueAndFlush(buildItem('a'));
  const restarted = createQueue({storage});

  await restarted.queue.flush();

  expect(restarted.sent).toEqual(['a']);
});

test('another user neither sees nor sends the stored items', async () => {
  const {storage, enqueueAndFlush} = createQueue({errors: {a: NETWORK_ERROR}});
  await enqueueAndFlush(buildItem('a'));
  const other = createQueue({storage, userId: 'u2'});

  await other.queue.flush();

  expect([other.queue.items, other.sent]).toEqual([[], []]);
});

test('full storage rejects the item and sends nothing', async () => {
  const {queue, sent, storage} = createQueue();
  storage.setFull(true);

  await expect(queue.enqueue(buildItem('a'))).rejects.toThrow(StorageFullError);
  await queue.flush();

  expect(sent).toEqual([]);
});
