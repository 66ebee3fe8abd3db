import * as pricesApi from '../../services/api/prices';
import {PagedList} from '../data/paged-list';

const TOPICS = ['catalog'];

/** A distributor's own prices and stock flags. */
export class PriceListStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  createList() {
    return new PagedList(this.#workspace, {
      cacheName: 'prices',
      topics: TOPICS,
      fetchPage: params => pricesApi.listPrices(this.#workspace.api, params),
    });
  }

  /** A null `price` returns the product to the company's price. */
  updatePrice(productId, {price, inStock}) {
    return this.#workspace.applyChange(
      TOPICS,
      pricesApi.updatePrice(this.#workspace.api, productId, {price, inStock}),
    );
  }
}
