import {watchSentRecords} from '../sync/watch-sent-records';
import {OrderBookStore} from './order-book-store';

/** The orders of a retailer or a sales executive, kept current and cached on every screen. */
export class MyOrdersStore {
  #workspace;
  #disposers;

  constructor(workspace) {
    this.#workspace = workspace;
    const orderBook = workspace.getStore(OrderBookStore);
    this.list = orderBook.createList();
    /** Separate from `list`, which other stores read and which must therefore stay unfiltered. */
    this.searchResults = orderBook.createList();
    this.#disposers = [
      this.list.watch(),
      watchSentRecords(workspace, 'order', order => {
        orderBook.createDetail(order.id).setData(order);
        this.list.upsertItem(order);
      }),
    ];
  }

  /** The queue's orders, newest first. One whose reply was lost is already in `list`. */
  get queuedItems() {
    return this.#workspace
      .listQueuedItems('order')
      .filter(item => !this.findOrder(item.clientId))
      .reverse();
  }

  findOrder(clientId) {
    return this.list.items.find(order => order.clientId === clientId);
  }

  dispose() {
    this.#disposers.forEach(dispose => dispose());
  }
}
