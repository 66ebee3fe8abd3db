import {deletePhoto} from '../../services/api/photos';
import * as productsApi from '../../services/api/products';
import {PagedList} from '../data/paged-list';
import {buildPhotoItem} from '../photo/photo-queue-item';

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

  /** Applies the value of a PhotoField to a saved product. A new photo uploads in the background. */
  async savePhoto(product, photo) {
    const {api, services} = this.#workspace;
    if (photo?.path) {
      await this.#workspace.enqueue(
        buildPhotoItem(services, {
          path: photo.path,
          name: product.name,
          subjectType: 'product',
          subjectId: product.id,
        }),
      );
    } else if (photo === null && product.photoUrl) {
      await this.#workspace.applyChange(
        TOPICS,
        deletePhoto(api, product.photoUrl),
      );
    }
  }
}
