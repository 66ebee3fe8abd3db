import {openSalesDay} from '../../../test/open-sales-day';
import {buildOrder} from '../../../test/records';
import {ReorderStore} from './reorder-store';

const EXPECTED_LINES = [{productId: 'product-1', qty: 5}];

test("a sales executive's order is repeated with no connection", async () => {
  const {workspace, services} = await openSalesDay();
  services.network.setConnected(false);

  const plan = await workspace.getStore(ReorderStore).planReorder(buildOrder());

  expect(plan.availableLines).toMatchObject(EXPECTED_LINES);
});

test('the cached catalog is used when the server gives no reply in 2 seconds', async () => {
  const {workspace, server} = await openSalesDay();
  server.routes['GET /distributors/distributor-1/catalog'] = () =>
    new Promise(() => {});

  const pendingPlan = workspace
    .getStore(ReorderStore)
    .planReorder(buildOrder());
  await jest.advanceTimersByTimeAsync(2000);

  expect((await pendingPlan).availableLines).toMatchObject(EXPECTED_LINES);
});
