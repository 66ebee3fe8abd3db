import i18next from 'i18next';
import * as reportsApi from '../../services/api/reports';
import {shareCsv} from '../../utils/share-csv';
import {debounceChanges} from '../data/debounce-changes';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';

// Longer than for other screens, because a report costs the server more than a page of a list.
const RELOAD_DELAY_MS = 1500;
const TOPICS = ['order', 'retailer'];
const TOPICS_BY_REPORT = {
  'visit-compliance': ['visit'],
  'brand-coverage': ['survey'],
};

/** The dashboard, the reports and the lists of shops behind them. */
export class ReportStore {
  #api;
  #sharing;
  #scope;

  constructor({api, cache, changes, services}) {
    this.#api = api;
    this.#sharing = services.sharing;
    this.#scope = {cache, changes: debounceChanges(changes, RELOAD_DELAY_MS)};
  }

  createDashboard(preset) {
    return new Resource(this.#scope, {
      cacheName: `dashboard:${preset}`,
      topics: TOPICS,
      fetchData: () => reportsApi.getDashboard(this.#api, preset),
    });
  }

  createAttention() {
    return new Resource(this.#scope, {
      cacheName: 'attention',
      topics: TOPICS,
      fetchData: () => reportsApi.getAttention(this.#api),
    });
  }

  createReport(name, params) {
    return new Resource(this.#scope, {
      // Custom ranges are unlimited in number, so only presets are cached.
      cacheName: params.period && `report:${name}:${JSON.stringify(params)}`,
      topics: TOPICS_BY_REPORT[name] ?? TOPICS,
      fetchData: () => reportsApi.getReport(this.#api, name, params),
    });
  }

  createOverdueList() {
    return new PagedList(this.#scope, {
      cacheName: 'overdue-retailers',
      topics: TOPICS,
      fetchPage: params => reportsApi.listOverdueRetailers(this.#api, params),
    });
  }

  createUncoveredList(filters) {
    return new PagedList(this.#scope, {
      topics: TOPICS,
      fetchPage: params =>
        reportsApi.listUncoveredRetailers(this.#api, {...filters, ...params}),
    });
  }

  /** `params` must hold `from` and `to`, which name the file. */
  async shareReport(name, params) {
    const content = await reportsApi.getReportCsv(this.#api, name, {
      ...params,
      locale: i18next.language,
    });
    await this.#shareCsv(name, params, content);
  }

  async shareUncoveredRetailers(params) {
    const content = await reportsApi.getUncoveredRetailersCsv(this.#api, {
      ...params,
      locale: i18next.language,
    });
    await this.#shareCsv('shops-not-covered', params, content);
  }

  #shareCsv(name, {from, to}, content) {
    return shareCsv(this.#sharing, `${name}-${from}-${to}.csv`, content);
  }
}
