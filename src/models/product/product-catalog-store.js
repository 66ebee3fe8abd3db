import * as productsApi from '../../services/api/products';
import {PagedList} from '../data/paged-list';

const TOPICS = ['catalog'];

/** A company's own products, as its admin edits them. */
export class ProductCatalogStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  createList() {
    return new PagedList(this.#workspace, {
      cacheName: 'products',
      topics: TOPICS,
      fetchPage: params =>
        productsApi.listProducts(this.#workspace.api, params),
    });
  }

  /** Creates a product when `productId` is undefined. */
  saveProduct(productId, values) {
    const {api} = this.#workspace;
    const request = productId
      ? productsApi.updateProduct(api, productId, values)
      : productsApi.createProduct(api, values);
    return this.#workspace.applyChange(TOPICS, request);
  }
}
