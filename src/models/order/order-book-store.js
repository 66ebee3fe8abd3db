import {differenceInDays} from 'date-fns/differenceInDays';
import * as orderEndpoints from '../../services/api/orders';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';
import {buildOrderText} from './order-text';

const TOPICS = ['order'];
const DETAIL_CACHE_PREFIX = 'order:';
const MAX_DETAIL_AGE_DAYS = 30;

/** The orders that the server holds, and the actions on them. */
export class OrderBookStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
    workspace.cache.evict(
      DETAIL_CACHE_PREFIX,
      ({updatedAt}) =>
        differenceInDays(new Date(), updatedAt) > MAX_DETAIL_AGE_DAYS,
    );
  }

  createList(filters = {}) {
    return new PagedList(this.#workspace, {
      cacheName: `orders:${JSON.stringify(filters)}`,
      topics: TOPICS,
      fetchPage: params =>
        orderEndpoints.listOrders(this.#workspace.api, {...filters, ...params}),
    });
  }

  createDetail(orderId) {
    return new Resource(this.#workspace, {
      cacheName: DETAIL_CACHE_PREFIX + orderId,
      topics: TOPICS,
      fetchData: () => orderEndpoints.getOrder(this.#workspace.api, orderId),
    });
  }

  evictDetailsExcept(orderIds) {
    return this.#workspace.cache.evict(
      DETAIL_CACHE_PREFIX,
      ({id}) => !orderIds.includes(id),
    );
  }

  acceptOrder(orderId) {
    return this.#applyChange(orderEndpoints.acceptOrder, orderId);
  }

  rejectOrder(orderId, reason) {
    return this.#applyChange(orderEndpoints.rejectOrder, orderId, reason);
  }

  cancelOrder(orderId) {
    return this.#applyChange(orderEndpoints.cancelOrder, orderId);
  }

  dispatchOrder(orderId) {
    return this.#applyChange(orderEndpoints.dispatchOrder, orderId);
  }

  assignOrder(orderId, deliveryUserId) {
    return this.#applyChange(
      orderEndpoints.assignOrder,
      orderId,
      deliveryUserId,
    );
  }

  reduceOrderLines(orderId, lines) {
    return this.#applyChange(orderEndpoints.reduceOrderLines, orderId, lines);
  }

  /** Each load prices the `{productId, qty}` entries that `listLines` returns at that time. */
  createReductionPreview(orderId, listLines) {
    return new Resource(this.#workspace, {
      fetchData: () =>
        orderEndpoints.previewOrderLines(
          this.#workspace.api,
          orderId,
          listLines(),
        ),
    });
  }

  /** Resolves with `{order, error}` for each of `orders`. */
  async performBulkAction(action, orders, deliveryUserId) {
    const orderIds = orders.map(order => order.id);
    const {results} = await this.#applyChange(
      orderEndpoints.performBulkAction,
      {
        action,
        orderIds,
        deliveryUserId,
      },
    );
    return results.map(({error}, index) => ({order: orders[index], error}));
  }

  shareOrder(order) {
    return this.#workspace.services.sharing.shareText({
      title: order.number,
      text: buildOrderText(order),
    });
  }

  #applyChange(sendRequest, ...requestArguments) {
    return this.#workspace.applyChange(
      TOPICS,
      sendRequest(this.#workspace.api, ...requestArguments),
    );
  }
}
