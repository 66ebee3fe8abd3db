import {getCatalogSnapshot} from '../../services/api/distributors';
import {Resource} from '../data/resource';
import {Catalog} from './catalog';

/** A distributor's catalog, which is downloaded again only after it has changed. */
export class CatalogResource extends Resource {
  #indexedData;
  #catalog = null;

  constructor(workspace, distributorId) {
    super(workspace, {
      cacheName: `catalog:${distributorId}`,
      topics: ['catalog'],
      fetchData: previous =>
        getCatalogSnapshot(workspace.api, distributorId, previous),
    });
  }

  /** @returns {Catalog | null} */
  get catalog() {
    if (this.data !== this.#indexedData) {
      this.#indexedData = this.data;
      this.#catalog = new Catalog(this.data.body);
    }
    return this.#catalog;
  }
}
