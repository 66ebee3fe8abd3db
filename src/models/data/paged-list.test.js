import {createFakeStorage} from '../../../dev/fakes/storage';
import {Cache} from './cache';
import {ChangeFeed} from './change-feed';
import {PagedList} from './paged-list';

jest.useFakeTimers();

const createScope = () => ({
  cache: new Cache(createFakeStorage(), 'owner'),
  changes: new ChangeFeed(),
});
const createList = (fetchPage, scope = createScope()) =>
  new PagedList(scope, {cacheName: 'list', topics: ['order'], fetchPage});

test('loadMore appends the next page', async () => {
  const list = createList(async ({cursor}) =>
    cursor ? {items: ['b']} : {items: ['a'], nextCursor: 'next'},
  );
  await list.load();

  await list.loadMore();

  expect(list.items).toEqual(['a', 'b']);
});

test('a failed load shows the cached unsearched items', async () => {
  const scope = createScope();
  const list = createList(
    async ({search}) => ({items: [search || 'all']}),
    scope,
  );
  await list.load();
  list.setSearchText('tea');
  await jest.runAllTimersAsync();
  const offlineList = createList(
    () => Promise.reject(new Error('offline')),
    scope,
  );

  await offlineList.load();

  expect(offlineList.items).toEqual(['all']);
});

test('a change during a request causes one further request', async () => {
  const scope = createScope();
  let requestCount = 0;
  const list = createList(async () => {
    if (++requestCount === 1) {
      scope.changes.publish('order');
      scope.changes.publish('order');
    }
    return {items: [requestCount]};
  }, scope);

  list.watch();
  await jest.runAllTimersAsync();

  expect(list.items).toEqual([2]);
});
