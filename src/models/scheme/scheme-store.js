import * as schemesApi from '../../services/api/schemes';
import {PagedList} from '../data/paged-list';

const TOPICS = ['catalog'];

/** A company's schemes, as its admin edits them. */
export class SchemeStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** `status` is 'active', 'upcoming' or 'ended'. */
  createList(status) {
    return new PagedList(this.#workspace, {
      cacheName: `schemes:${status}`,
      topics: TOPICS,
      fetchPage: params =>
        schemesApi.listSchemes(this.#workspace.api, {...params, status}),
    });
  }

  /** Creates a scheme when `schemeId` is undefined. */
  saveScheme(schemeId, values) {
    const {api} = this.#workspace;
    const request = schemeId
      ? schemesApi.updateScheme(api, schemeId, values)
      : schemesApi.createScheme(api, values);
    return this.#workspace.applyChange(TOPICS, request);
  }

  deleteScheme(schemeId) {
    return this.#workspace.applyChange(
      TOPICS,
      schemesApi.deleteScheme(this.#workspace.api, schemeId),
    );
  }
}
