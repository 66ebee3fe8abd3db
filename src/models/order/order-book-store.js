import * as ordersApi from '../../services/api/orders';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';

const TOPICS = ['order'];

/** The orders that the server holds, and the actions on them. */
export class OrderBookStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** Orders that have not reached the server, newest first. */
  get queuedItems() {
    return this.#workspace.listQueuedItems('order').reverse();
  }

  createList(filters = {}) {
    return new PagedList(this.#workspace, {
      cacheName: `orders:${JSON.stringify(filters)}`,
      topics: TOPICS,
      fetchPage: params =>
        ordersApi.listOrders(this.#workspace.api, {...filters, ...params}),
    });
  }

  createDetail(orderId) {
    return new Resource(this.#workspace, {
      cacheName: `order:${orderId}`,
      topics: TOPICS,
      fetchData: () => ordersApi.getOrder(this.#workspace.api, orderId),
    });
  }

  acceptOrder(orderId) {
    return this.#applyChange(ordersApi.acceptOrder, orderId);
  }

  rejectOrder(orderId, reason) {
    return this.#applyChange(ordersApi.rejectOrder, orderId, reason);
  }

  cancelOrder(orderId) {
    return this.#applyChange(ordersApi.cancelOrder, orderId);
  }

  #applyChange(sendRequest, ...requestArguments) {
    return this.#workspace.applyChange(
      TOPICS,
      sendRequest(this.#workspace.api, ...requestArguments),
    );
  }
}
