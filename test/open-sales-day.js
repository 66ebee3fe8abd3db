import {SalesDayStore} from '../src/models/visit/sales-day-store';
import {VisitStore} from '../src/models/visit/visit-store';
import {createTestStores, restartStores} from './create-test-stores';
import {buildSalesRoutes} from './field-records';

// Monday at 10:00 in Asia/Kolkata.
const MONDAY_MORNING = new Date('2027-01-04T04:30:00Z');

beforeEach(() => jest.useFakeTimers({now: MONDAY_MORNING}));
afterEach(() => jest.useRealTimers());

export const advanceMinutes = minuteCount =>
  jest.advanceTimersByTimeAsync(minuteCount * 60_000);

const addSalesStores = async context => {
  const {workspace} = context.stores.session.account;
  await advanceMinutes(0);
  return {
    ...context,
    syncQueue: workspace.account.syncQueue,
    day: workspace.getStore(SalesDayStore),
    visits: workspace.getStore(VisitStore),
  };
};

/** Signs in as a sales executive under a fake clock, and waits for the day to load. */
export const openSalesDay = async salesDay =>
  addSalesStores(
    await createTestStores({role: 'sales', routes: buildSalesRoutes(salesDay)}),
  );

export const restartSalesDay = async ({stores, services, server}) => {
  await advanceMinutes(0);
  stores.dispose();
  await advanceMinutes(0);
  return addSalesStores({
    stores: await restartStores(services),
    services,
    server,
  });
};
