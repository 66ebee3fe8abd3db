import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  observableShallow,
} from 'mobx';
import {getLocalDate} from '../../utils/dates';
import {serializeMoney} from '../../utils/money';
import {calculateLinePrice} from '../order/pricing';
import {isOrderTooLarge, splitIntoOrders, sumByCurrency} from './cart-totals';

/** What one shop is about to order from one distributor, priced on the phone. */
export class Cart {
  /** `{productId, name, qty}` by product id. `name` is shown if the product leaves the catalog. */
  lines = new Map();
  note = '';

  #workspace;
  #cacheName;
  #clock;

  constructor(
    workspace,
    {
      retailer,
      distributor,
      catalogResource,
      clock,
      cacheName,
      replacedClientId,
    },
  ) {
    Object.assign(this, {
      retailer,
      distributor,
      catalogResource,
      replacedClientId,
    });
    this.#workspace = workspace;
    this.#cacheName = cacheName;
    this.#clock = clock;
    makeObservable(this, {
      retailer: observableRef,
      lines: observableShallow,
      note: observable,
      datesByCompanyId: computedStruct,
      orders: computed,
      totals: computed,
      unavailableLines: computed,
      setRetailer: action,
      setContents: action,
      setQty: action,
      addLines: action,
      setNote: action,
      removeProduct: action,
    });
  }

  get catalog() {
    return this.catalogResource.catalog;
  }

  get datesByCompanyId() {
    return new Map(
      this.catalog.companies.map(({id, timeZone}) => [
        id,
        getLocalDate(timeZone, this.#clock.now),
      ]),
    );
  }

  /** The orders that this cart becomes, one per company. */
  get orders() {
    const availableLines = [...this.lines.values()].filter(line =>
      this.#isAvailable(line),
    );
    return splitIntoOrders(
      availableLines.map(({productId, qty}) =>
        this.priceProduct(this.catalog.productsById.get(productId), qty),
      ),
    );
  }

  get totals() {
    return sumByCurrency(this.orders);
  }

  get unavailableLines() {
    return [...this.lines.values()].filter(line => !this.#isAvailable(line));
  }

  /** The code of the error that prevents ordering, or null. */
  get problemCode() {
    if (this.unavailableLines.length > 0) {
      return 'cart_unavailable';
    }
    if (this.orders.some(isOrderTooLarge)) {
      return 'cart_too_large';
    }
    return this.orders.length === 0 ? 'empty_order' : null;
  }

  getQty(productId) {
    return this.lines.get(productId)?.qty ?? 0;
  }

  listSchemes(product) {
    const date = this.datesByCompanyId.get(product.companyId);
    return this.catalog.listEligibleSchemes(product.id, {
      date,
      areaId: this.retailer.areaId,
    });
  }

  priceProduct(product, qty) {
    const schemes = this.listSchemes(product);
    return {
      product,
      qty,
      ...calculateLinePrice({qty, unitPrice: product.unitPrice, schemes}),
    };
  }

  async restore() {
    const entry = await this.#workspace.cache.read(this.#cacheName);
    if (entry && this.lines.size === 0) {
      this.setContents(entry.value);
    }
  }

  setRetailer(retailer) {
    this.retailer = retailer;
  }

  setContents({lines, note}) {
    this.lines.replace(lines.map(line => [line.productId, line]));
    this.note = note;
    return this.#save();
  }

  setQty({id: productId, name}, qty) {
    if (qty === 0) {
      this.removeProduct(productId);
      return;
    }
    this.lines.set(productId, {productId, name, qty});
    this.#save();
  }

  /** Raises each line's `product` to at least its `qty`, so a second call adds nothing. */
  addLines(lines) {
    for (const {product, qty} of lines) {
      const {id: productId, name} = product;
      this.lines.set(productId, {
        productId,
        name,
        qty: Math.max(qty, this.getQty(productId)),
      });
    }
    this.#save();
  }

  removeProduct(productId) {
    this.lines.delete(productId);
    this.#save();
  }

  setNote(note) {
    this.note = note;
    this.#save();
  }

  clear() {
    return this.setContents({lines: [], note: ''});
  }

  /** Queues the orders and empties the cart. Resolves with the queued items. */
  async placeOrders() {
    const items = this.orders.map(order => this.#buildQueueItem(order));
    const replacement = items.find(
      item => item.clientId === this.replacedClientId,
    );
    if (replacement) {
      await this.#workspace.account.syncQueue.resend(
        replacement.clientId,
        replacement,
      );
    } else {
      await this.#workspace.enqueue(...items);
    }
    await this.clear();
    return items;
  }

  #buildQueueItem({company, lines, net, freeQty}) {
    const {retailer, distributor} = this;
    return {
      type: 'order',
      // An edited order can only lose lines, so it stays one company's order.
      clientId: this.replacedClientId ?? this.#workspace.services.generateId(),
      payload: {
        retailerId: retailer.id,
        distributorId: distributor.id,
        lines: lines.map(({product, qty}) => ({productId: product.id, qty})),
        bookedAt: new Date().toISOString(),
        expectedNet: serializeMoney(net),
        expectedFreeQty: freeQty,
        note: this.note.trim(),
      },
      summary: {
        retailer: {
          id: retailer.id,
          name: retailer.name,
          areaId: retailer.areaId,
        },
        distributor: {id: distributor.id, name: distributor.name},
        companyName: company.name,
        currency: company.currency,
        lines: lines.map(({product}) => this.lines.get(product.id)),
      },
    };
  }

  #isAvailable({productId}) {
    return this.catalog?.productsById.get(productId)?.inStock === true;
  }

  #save() {
    const contents = {lines: [...this.lines.values()], note: this.note};
    return (
      this.#cacheName && this.#workspace.cache.write(this.#cacheName, contents)
    );
  }
}
