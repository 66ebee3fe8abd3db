import i18next from 'i18next';
import * as deliveriesApi from '../../services/api/deliveries';
import {shareCsv} from '../../utils/share-csv';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';

const TOPICS = ['order'];

/** A distributor's orders that wait for delivery, its executives' loads, and pick lists. */
export class DeliveryPlanningStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
    this.overview = new Resource(workspace, {
      cacheName: 'deliveryOverview',
      topics: TOPICS,
      fetchData: () => deliveriesApi.getDeliveryOverview(workspace.api),
    });
  }

  /** `filters` is `{state, deliveryUserId?}`. */
  createOpenOrderList(filters) {
    return new PagedList(this.#workspace, {
      cacheName: `openOrders:${JSON.stringify(filters)}`,
      topics: TOPICS,
      fetchPage: params =>
        deliveriesApi.listOpenOrders(this.#workspace.api, {
          ...filters,
          ...params,
        }),
    });
  }

  createPickList(orderIds) {
    return new Resource(this.#workspace, {
      topics: TOPICS,
      fetchData: () => deliveriesApi.getPickList(this.#workspace.api, orderIds),
    });
  }

  async sharePickList(orderIds) {
    const {api, services} = this.#workspace;
    const content = await deliveriesApi.getPickListCsv(
      api,
      orderIds,
      i18next.language,
    );
    await shareCsv(services.sharing, 'pick-list.csv', content);
  }
}
