import {
  createTestStores,
  restartStores,
} from '../../../test/create-test-stores';
import {buildOrder} from '../../../test/records';
import {OrderBookStore} from './order-book-store';

jest.useFakeTimers();

const createDetail = ({workspace}) =>
  workspace.getStore(OrderBookStore).createDetail('order-1');

test.each([
  ['2027-01-30', buildOrder()],
  ['2027-02-01', undefined],
])(
  'an order opened on 1 January is cached for 30 days (read on %s)',
  async (date, expectedOrder) => {
    jest.setSystemTime(new Date('2027-01-01'));
    const {account, services} = await createTestStores({
      role: 'distributor',
      routes: {'GET /orders/order-1': buildOrder()},
    });
    await createDetail(account).load();

    jest.setSystemTime(new Date(date));
    const detail = createDetail(
      (await restartStores(services)).session.account,
    );
    await jest.advanceTimersByTimeAsync(0);
    await detail.restore();

    expect(detail.data).toEqual(expectedOrder);
  },
);
