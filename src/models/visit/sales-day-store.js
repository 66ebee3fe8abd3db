import i18next from 'i18next';
import {computed, makeObservable, reaction} from 'mobx';
import {getSalesDay, listSalesRetailers} from '../../services/api/visits';
import {sumBy} from '../../utils/collections';
import {getLocalDate} from '../../utils/dates';
import {parseMoney} from '../../utils/money';
import {Clock} from '../data/clock';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';
import {MyOrdersStore} from '../order/my-orders-store';
import {isVoid} from '../order/order';
import {ShopStore} from '../shop/shop-store';
import {SuggestionStore} from '../suggestion/suggestion-store';
import {
  JOURNAL_TYPES,
  buildDayRecords,
  getProgress,
  listRoutesOfDate,
} from './day-records';
import {WriteJournal} from './write-journal';

const findOpenRecord = (records, endField) =>
  records.at(-1)?.[endField] ? undefined : records.at(-1);

/** A sales executive's shops and today's progress, correct with or without a connection. */
export class SalesDayStore {
  #workspace;
  #clock;
  #journal;
  #disposers;

  constructor(workspace) {
    this.#workspace = workspace;
    this.#journal = new WriteJournal(workspace, JOURNAL_TYPES);
    this.#clock = workspace.getStore(Clock);
    this.resource = new Resource(workspace, {
      cacheName: 'salesDay',
      topics: ['route', 'retailer'],
      fetchData: () => this.#fetchDay(),
    });
    makeObservable(this, {
      today: computed,
      records: computed,
      retailersById: computed,
      routes: computed,
      stops: computed,
    });
    /** Resolves when the state saved on the phone has been read. */
    this.restored = this.#journal.restore().then(() => this.resource.restore());
    const myOrders = workspace.getStore(MyOrdersStore);
    this.#disposers = [
      () => this.#journal.dispose(),
      this.resource.watch(),
      reaction(() => this.today, this.resource.load),
      reaction(
        () => this.resource.data,
        salesDay => this.#handleDay(salesDay),
      ),
      // The day is too large to reload for every 'order' change.
      reaction(
        () => myOrders.list.data,
        () => this.#hasStaleOrder(myOrders) && this.resource.load(),
      ),
    ];
  }

  get today() {
    return getLocalDate(this.#workspace.membership.timeZone, this.#clock.now);
  }

  get records() {
    return buildDayRecords(this.resource.data, this.#journal.items, {
      date: this.today,
      timeZone: this.#workspace.membership.timeZone,
    });
  }

  get retailersById() {
    return new Map(
      this.resource.data?.retailers.map(retailer => [retailer.id, retailer]),
    );
  }

  get routes() {
    return listRoutesOfDate(this.resource.data?.routes ?? [], this.today);
  }

  /** The active shops of today's routes, each once, with its `number` and progress. */
  get stops() {
    const retailerIds = new Set(
      this.routes.flatMap(route => route.retailerIds),
    );
    return [...retailerIds]
      .filter(id => this.retailersById.has(id))
      .map((id, index) => ({
        ...this.getStop(this.retailersById.get(id)),
        number: index + 1,
      }));
  }

  /** The shop of the open visit, or else the first pending stop. */
  get currentStop() {
    const {openVisit} = this;
    if (!openVisit) {
      return this.stops.find(stop => stop.status === 'pending');
    }
    const retailer = openVisit.retailer ?? {
      id: openVisit.retailerId,
      name: openVisit.retailerName,
    };
    return (
      this.stops.find(stop => stop.id === retailer.id) ?? this.getStop(retailer)
    );
  }

  get openVisit() {
    return findOpenRecord(this.records.visits, 'checkOutAt');
  }

  get openWorkday() {
    return findOpenRecord(this.records.workdays, 'endedAt');
  }

  /** What the executive is doing, for a ping; null outside work. */
  get activity() {
    if (this.openVisit) {
      return 'visit';
    }
    return this.openWorkday ? 'travel' : null;
  }

  get bookedValue() {
    return sumBy(this.records.orders, order => parseMoney(order.net));
  }

  getStop(retailer) {
    return {
      id: retailer.id,
      retailer: {
        ...retailer,
        ...this.retailersById.get(retailer.id),
        ...this.records.pins.get(retailer.id),
      },
      ...getProgress(this.records, retailer.id),
    };
  }

  /** Lists the saved shops whose name, owner or phone contains `query`, by name. */
  searchRetailers(query) {
    const text = query.trim().toLowerCase();
    return [...this.retailersById.values()]
      .filter(({name, ownerName, phone}) =>
        [name, ownerName, phone].some(value =>
          value.toLowerCase().includes(text),
        ),
      )
      .sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
  }

  /** For a territory with more shops than the phone saves. */
  createRetailerList() {
    return new PagedList(this.#workspace, {
      topics: ['retailer'],
      fetchPage: params => listSalesRetailers(this.#workspace.api, params),
    });
  }

  listSavedData() {
    const {data, updatedAt} = this.resource;
    if (!data) {
      return [];
    }
    const title = i18next.t('route.savedData', {
      retailers: i18next.t('route.shopCount', {count: data.retailers.length}),
      routes: i18next.t('route.routeCount', {count: data.routes.length}),
    });
    return [{key: 'salesDay', icon: 'store-outline', title, updatedAt}];
  }

  dispose() {
    this.#disposers.forEach(dispose => dispose());
  }

  /** Whether one of today's orders has been rejected, cancelled or repriced. */
  #hasStaleOrder(myOrders) {
    return this.records.orders.some(({clientId, net}) => {
      const order = myOrders.findOrder(clientId);
      return order && (isVoid(order) || order.net !== net);
    });
  }

  async #fetchDay() {
    await this.restored;
    const includedClientIds = this.#journal.listSentClientIds();
    return {...(await getSalesDay(this.#workspace.api)), includedClientIds};
  }

  #handleDay({routes, retailers, includedClientIds}) {
    this.#journal.remove(includedClientIds);
    const distributorIds = new Set(
      retailers.flatMap(retailer => retailer.distributorIds),
    );
    const shop = this.#workspace.getStore(ShopStore);
    shop.updateCartRetailers(this.retailersById);
    shop.prefetchCatalogs([...distributorIds]);
    const stopIds = new Set(routes.flatMap(route => route.retailerIds));
    this.#workspace
      .getStore(SuggestionStore)
      .prefetch(retailers.filter(({id}) => stopIds.has(id)));
  }
}
