import * as insightsApi from '../../services/api/insights';
import {PagedList} from '../data/paged-list';

/** A company's generated findings. The server writes them in the requested `locale`. */
export class InsightStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  createList(locale) {
    return new PagedList(this.#workspace, {
      cacheName: `insights:${locale}`,
      fetchPage: params =>
        insightsApi.listInsights(this.#workspace.api, {...params, locale}),
    });
  }

  generateInsight({from, to}, locale) {
    return insightsApi.createInsight(
      this.#workspace.api,
      {periodFrom: from, periodTo: to},
      locale,
    );
  }
}
