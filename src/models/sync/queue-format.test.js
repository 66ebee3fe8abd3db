// A phone can be updated with items still queued. The fixture is what format version 1 stored,
// so its entries never change: a new type adds an entry, and a new format adds a fixture.
import {createFakeStorage} from '../../../dev/fakes/storage';
import openApi from '../../../server/openapi.json';
import {createFakeServer} from '../../../test/fake-server';
import storedItemsByKey from '../../../test/fixtures/queue-format-1.json';
import {ROUTES_BY_ITEM_TYPE} from '../../../test/queue-routes';
import {createApiClient} from '../../services/api/client';
import {ITEM_TYPES} from './item-types';
import {SyncQueue} from './sync-queue';

const STORED_ITEMS = Object.values(storedItemsByKey);
const {
  retailerPin: PIN_REQUEST,
  photo: PHOTO_REQUEST,
  ...JSON_REQUESTS_BY_TYPE
} = ROUTES_BY_ITEM_TYPE;

// A runStart item is sent only on the day of its creation.
jest.useFakeTimers({now: new Date('2027-01-10T05:20:00Z')});

const sendStoredItems = async () => {
  const storage = createFakeStorage();
  for (const [key, item] of Object.entries(storedItemsByKey)) {
    await storage.setItem(key, JSON.stringify(item));
  }
  const names = Object.values(ROUTES_BY_ITEM_TYPE);
  const server = createFakeServer(
    Object.fromEntries(names.map(name => [name, {}])),
  );
  const photos = {
    getFormPart: async path => `content of ${path}`,
    remove: async () => {},
  };
  const queue = new SyncQueue({
    userId: 'user-1',
    api: createApiClient({
      apiUrl: 'http://127.0.0.1',
      httpAdapter: server.sendRequest,
    }),
    services: {storage, photos},
    itemTypes: ITEM_TYPES,
    onSent: () => {},
  });
  await queue.flush();
  queue.dispose();
  return {server, storage};
};

const listRequiredFields = requestName => {
  const [method, path] = requestName.split(' ');
  const {content} = openApi.paths[path][method.toLowerCase()].requestBody;
  const schemaName = content['application/json'].schema.$ref.split('/').at(-1);
  return openApi.components.schemas[schemaName].required;
};

test('the fixture has an item of every type', () => {
  expect(STORED_ITEMS.map(item => item.type).sort()).toEqual(
    Object.keys(ITEM_TYPES).sort(),
  );
});

test('every stored item is sent and removed', async () => {
  const {storage} = await sendStoredItems();

  expect(await storage.getAllKeys()).toEqual([]);
});

describe.each(Object.entries(JSON_REQUESTS_BY_TYPE))(
  'a stored %s item',
  (type, requestName) => {
    const item = STORED_ITEMS.find(storedItem => storedItem.type === type);

    test('is sent once, with its payload and membership', async () => {
      const {server} = await sendStoredItems();

      expect(server.listRequests(requestName)).toMatchObject([
        {body: item.payload, headers: {'X-Membership-Id': item.membershipId}},
      ]);
    });

    test('has every field that the server requires', async () => {
      const {server} = await sendStoredItems();

      expect(Object.keys(server.listRequests(requestName)[0].body)).toEqual(
        expect.arrayContaining(listRequiredFields(requestName)),
      );
    });
  },
);

test('a stored retailerPin item updates its shop', async () => {
  const {server} = await sendStoredItems();

  expect(server.listRequests(PIN_REQUEST)[0].body).toEqual({
    lat: 12.9716,
    lng: 77.5946,
  });
});

test('a stored photo item uploads its file', async () => {
  const {server} = await sendStoredItems();

  expect(
    Object.fromEntries(server.listRequests(PHOTO_REQUEST)[0].body),
  ).toEqual({
    clientId: 'photo-1',
    subjectType: 'visit',
    subjectClientId: 'visit-1',
    file: 'content of photos/photo-1.jpg',
  });
});
