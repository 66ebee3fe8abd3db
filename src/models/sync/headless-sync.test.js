import {createTestStores} from '../../../test/create-test-stores';
import {buildOrder} from '../../../test/records';
import {runHeadlessSync} from './headless-sync';

const createStoresWithQueuedOrder = async () => {
  const context = await createTestStores({
    role: 'retailer',
    routes: {'POST /orders': buildOrder()},
  });
  context.services.network.setConnected(false);
  await context.workspace.enqueue({
    type: 'order',
    clientId: 'id-1',
    payload: {},
  });
  await context.account.syncQueue.flush();
  return context;
};

test('sends the stored queue after the app was terminated', async () => {
  const {stores, services, server} = await createStoresWithQueuedOrder();
  stores.dispose();
  services.network.setConnected(true);

  await runHeadlessSync(services, services.backgroundFetch.emit);

  expect(server.listRequests('POST /orders')).toHaveLength(1);
});

test('leaves no store running afterwards', async () => {
  const {stores, services, server} = await createStoresWithQueuedOrder();
  stores.dispose();
  await runHeadlessSync(services, services.backgroundFetch.emit);

  services.network.setConnected(true);
  await services.backgroundFetch.emit();

  expect(server.listRequests('POST /orders')).toHaveLength(0);
});
