import {
  createTestStores,
  restartStores,
} from '../../../test/create-test-stores';
import {
  buildSuggestion,
  buildSuggestionRoutes,
} from '../../../test/suggestion-records';
import {SuggestionStore} from './suggestion-store';

const prefetchTwoShops = async () => {
  const context = await createTestStores({
    role: 'sales',
    routes: buildSuggestionRoutes([buildSuggestion({qty: 7})]),
  });
  await context.workspace.getStore(SuggestionStore).prefetch([
    {id: 'retailer-1', distributorIds: ['distributor-1']},
    {id: 'retailer-2', distributorIds: ['distributor-1']},
  ]);
  return context;
};

test('the shops of one distributor are prefetched in one request', async () => {
  const {server} = await prefetchTwoShops();

  expect(
    server
      .listRequests('POST /suggested-orders/query')
      .map(({body}) => body.retailerIds),
  ).toEqual([['retailer-1', 'retailer-2']]);
});

test('prefetched suggestions are restored after a restart', async () => {
  const {services} = await prefetchTwoShops();
  const {workspace} = (await restartStores(services)).session.account;
  const resource = workspace
    .getStore(SuggestionStore)
    .getResource('retailer-2', 'distributor-1');

  await resource.restore();

  expect(resource.data.items[0].qty).toBe(7);
});
