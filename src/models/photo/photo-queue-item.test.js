import {createTestStores} from '../../../test/create-test-stores';
import {buildRefusal} from '../../../test/fake-server';
import {buildPhotoItem} from './photo-queue-item';

const RECORD_ITEM = {
  type: 'order',
  clientId: 'record-1',
  payload: {bookedAt: '2027-01-04T04:30:00Z'},
};

/** Queues a record and its photo offline. */
const queueRecordWithPhoto = async routes => {
  const context = await createTestStores({
    role: 'sales',
    routes: {'POST /orders': {}, 'POST /photos': {}, ...routes},
  });
  const {services, workspace, account} = context;
  services.network.setConnected(false);
  const photoItem = buildPhotoItem(services, {
    path: await services.photos.capture(),
    name: 'Lakshmi Stores',
    subjectType: 'visit',
    subjectClientId: RECORD_ITEM.clientId,
  });
  await workspace.enqueue(RECORD_ITEM, photoItem);
  await account.syncQueue.flush();
  const reconnect = () => {
    services.network.setConnected(true);
    return account.syncQueue.flush();
  };
  return {...context, queue: account.syncQueue, photoItem, reconnect};
};

const refuseRequest = () => {
  throw buildRefusal(422, 'invalid_value');
};

test('names the record by its client id', async () => {
  const {server, reconnect} = await queueRecordWithPhoto();

  await reconnect();

  const [{body}] = server.listRequests('POST /photos');
  expect(body.get('subjectClientId')).toBe('record-1');
});

test('is left out of the banner count', async () => {
  const {queue} = await queueRecordWithPhoto();

  expect(queue.countItems(queue.waitingItems)).toBe(1);
});

test('waits while its record is refused', async () => {
  const {server, reconnect} = await queueRecordWithPhoto({
    'POST /orders': refuseRequest,
  });

  await reconnect();

  expect(server.listRequests('POST /photos')).toEqual([]);
});

test('fails without blocking its record', async () => {
  const {queue, reconnect} = await queueRecordWithPhoto({
    'POST /photos': refuseRequest,
  });

  await reconnect();

  expect(queue.items).toMatchObject([{type: 'photo', error: {status: 422}}]);
});

test('deletes the file once it is sent', async () => {
  const {services, reconnect} = await queueRecordWithPhoto();

  await reconnect();

  expect([...services.photos.state.paths]).toEqual([]);
});

test('deletes the file when its record is discarded', async () => {
  const {services, queue} = await queueRecordWithPhoto();

  await queue.discard(RECORD_ITEM.clientId);

  expect([...services.photos.state.paths]).toEqual([]);
});

test('fails when the file is gone', async () => {
  const {services, queue, photoItem, reconnect} = await queueRecordWithPhoto();
  await services.photos.remove(photoItem.payload.path);

  await reconnect();

  expect(queue.failedItems).toMatchObject([{error: {code: 'missing'}}]);
});
