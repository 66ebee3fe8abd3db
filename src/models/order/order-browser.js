import {
  action,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import {listCompanies} from '../../services/api/companies';
import {listDistributors} from '../../services/api/distributors';
import {countOrders} from '../../services/api/orders';
import {sumBy} from '../../utils/collections';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';
import {OrderBookStore} from './order-book-store';

export const STATUSES_BY_FILTER = {
  new: ['submitted'],
  accepted: ['accepted'],
  dispatched: ['dispatched'],
  delivered: ['delivered', 'partially_delivered'],
  closed: ['rejected', 'cancelled'],
  all: [],
};

// A distributor filters by company, and a company by distributor.
const PARTY_FILTERS = {
  distributor: {parameter: 'companyId', listParties: listCompanies},
  admin: {parameter: 'distributorId', listParties: listDistributors},
};

/** A list of orders with its status filter, party filter and search. */
export class OrderBrowser {
  statusFilter;
  /** The chosen company or distributor, or null for all. */
  party = null;
  list;

  #workspace;
  #partyFilter;

  constructor(workspace, statusFilter) {
    this.#workspace = workspace;
    this.#partyFilter = PARTY_FILTERS[workspace.membership.role];
    this.statusFilter = statusFilter;
    this.list = this.#createList();
    this.counts = new Resource(workspace, {
      cacheName: 'orderCounts',
      topics: ['order'],
      isCacheable: () => !this.party && !this.list.searchText,
      fetchData: () =>
        countOrders(workspace.api, {
          companyId: this.party?.id,
          search: this.list.searchText.trim(),
        }),
    });
    makeObservable(this, {
      statusFilter: observable,
      party: observableRef,
      list: observableRef,
      setFilters: action,
    });
  }

  /** `filters` is `{statusFilter?, party?}`. The search is kept. */
  setFilters(filters) {
    const {searchText} = this.list;
    Object.assign(this, filters);
    this.list = this.#createList();
    this.list.searchText = searchText;
  }

  /** Reloads the counts on each change of party or search, until the returned function is called. */
  reloadCountsOnFilterChange() {
    return reaction(
      () => `${this.party?.id}:${this.list.appliedSearch}`,
      () => this.counts.load(),
    );
  }

  /** Returns the number of orders under `statusFilter`, or null until the counts are loaded. */
  getCount(statusFilter) {
    return this.counts.data
      ? sumBy(this.#listCounts(statusFilter), ({count}) => count)
      : null;
  }

  /** The value of the listed orders as `{currency, amount}`. Only open statuses have one. */
  get totals() {
    if (!this.counts.data || this.statusFilter === 'all') {
      return [];
    }
    return this.#listCounts(this.statusFilter).flatMap(({totals}) => totals);
  }

  createPartyList = () =>
    new PagedList(this.#workspace, {
      cacheName: 'orderParties',
      fetchPage: params =>
        this.#partyFilter.listParties(this.#workspace.api, params),
    });

  #listCounts(statusFilter) {
    const statuses = STATUSES_BY_FILTER[statusFilter];
    return this.counts.data.items.filter(
      ({status}) => statuses.length === 0 || statuses.includes(status),
    );
  }

  #createList() {
    return this.#workspace.getStore(OrderBookStore).createList({
      status: STATUSES_BY_FILTER[this.statusFilter],
      [this.#partyFilter.parameter]: this.party?.id,
    });
  }
}
