import {reaction} from 'mobx';
import {SalesDayStore} from '../visit/sales-day-store';
import {MyOrdersStore} from './my-orders-store';
import {OrderBookStore} from './order-book-store';

const RECENT_ORDER_COUNT = 10;

/**
 * Caches the details of the orders that a user is likely to open or repeat offline: the
 * most recent ones and, for a sales executive, the last one of each of today's stops.
 */
export class OrderPrefetchStore {
  #orderBook;
  #list;
  #day;
  #disposeReaction;
  #pendingPrefetch = Promise.resolve();
  #isDisposed = false;

  constructor(workspace) {
    this.#orderBook = workspace.getStore(OrderBookStore);
    this.#list = workspace.getStore(MyOrdersStore).list;
    this.#day =
      workspace.membership.role === 'sales'
        ? workspace.getStore(SalesDayStore)
        : null;
    const resources = [this.#list, this.#day?.resource].filter(Boolean);
    this.#disposeReaction = reaction(
      () => resources.map(resource => resource.updatedAt),
      updateTimes => {
        if (updateTimes.every(Boolean)) {
          this.#pendingPrefetch = this.#pendingPrefetch.then(() =>
            this.#prefetchOrders(),
          );
        }
      },
    );
  }

  dispose() {
    this.#isDisposed = true;
    this.#disposeReaction();
  }

  #listOrders() {
    const stopOrders = (this.#day?.stops ?? []).flatMap(({retailer}) =>
      retailer.recentOrders.slice(0, 1),
    );
    const orders = [
      ...stopOrders,
      ...this.#list.items.slice(0, RECENT_ORDER_COUNT),
    ];
    return [...new Map(orders.map(order => [order.id, order])).values()];
  }

  /** Sends one request at a time, which leaves a weak connection free for the user's own. */
  async #prefetchOrders() {
    const orders = this.#listOrders();
    for (const {id, status, net} of orders) {
      const detail = this.#orderBook.createDetail(id);
      await detail.restore();
      if (detail.data?.status !== status || detail.data.net !== net) {
        await detail.load();
      }
      if (detail.error || this.#isDisposed) {
        return;
      }
    }
    await this.#orderBook.evictDetailsExcept(orders.map(order => order.id));
  }
}
