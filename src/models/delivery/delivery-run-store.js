import {isSameDay} from 'date-fns/isSameDay';
import {startOfDay} from 'date-fns/startOfDay';
import i18next from 'i18next';
import {computed, computedStruct, makeObservable, reaction} from 'mobx';
import * as deliveriesApi from '../../services/api/deliveries';
import {groupBy, sumBy} from '../../utils/collections';
import {serializeMoney} from '../../utils/money';
import {Clock} from '../data/clock';
import {PagedList, fetchAllPages} from '../data/paged-list';
import {Resource} from '../data/resource';
import {buildPhotoItem} from '../photo/photo-queue-item';
import {
  calculateDeliveredLines,
  canStart,
  findCurrentStop,
  isOpen,
} from './delivery';
import {applyQueueItem, DELIVERY_ITEM_TYPES} from './delivery-queue-items';

const TOPICS = ['order'];

const getSortPosition = stop => stop.position ?? Number.MAX_SAFE_INTEGER;

const isListedOn = (date, stop) =>
  isOpen(stop) ||
  Boolean(stop.queuedItem) ||
  isSameDay(date, stop.statusChangedAt);

/** A run ends at midnight, so a stop that is still out waits for the next run. */
const expireRun = (date, stop) =>
  stop.status === 'out' && !isSameDay(date, stop.statusChangedAt)
    ? {...stop, status: 'assigned'}
    : stop;

/** A delivery executive's stops for today, with the writes that are still on the phone. */
export class DeliveryRunStore {
  #workspace;
  #clock;
  #disposers;

  constructor(workspace) {
    this.#workspace = workspace;
    this.#clock = workspace.getStore(Clock);
    this.resource = new Resource(workspace, {
      cacheName: 'deliveryStops',
      topics: TOPICS,
      fetchData: () =>
        fetchAllPages(params => deliveriesApi.listStops(workspace.api, params)),
    });
    this.history = new PagedList(workspace, {
      cacheName: 'deliveryHistory',
      topics: TOPICS,
      fetchPage: params =>
        deliveriesApi.listDeliveries(workspace.api, {
          ...params,
          status: ['delivered', 'failed'],
        }),
    });
    // Fills the cache, for a first visit to History offline.
    this.history.load();
    makeObservable(this, {
      today: computedStruct,
      queuedItems: computed,
      stops: computed,
      isOut: computed,
    });
    this.#disposers = [
      this.resource.watch(),
      reaction(
        () => this.queuedItems,
        (_items, previousItems) => this.#applySentItems(previousItems),
      ),
    ];
  }

  get today() {
    return startOfDay(this.#clock.now);
  }

  get queuedItems() {
    return Object.keys(DELIVERY_ITEM_TYPES).flatMap(type =>
      this.#workspace.listQueuedItems(type),
    );
  }

  /** In run order. A stop has its `number`, and the `queuedItem` of an outcome not yet sent. */
  get stops() {
    return this.queuedItems
      .reduce(applyQueueItem, this.resource.data ?? [])
      .filter(stop => isListedOn(this.today, stop))
      .map(stop => expireRun(this.today, stop))
      .sort(
        (a, b) =>
          getSortPosition(a) - getSortPosition(b) || (a.id < b.id ? -1 : 1),
      )
      .map((stop, index) => ({...stop, number: index + 1}));
  }

  get openStops() {
    return this.stops.filter(isOpen);
  }

  get nextStop() {
    return this.openStops.find(stop => stop.orderStatus === 'dispatched');
  }

  get startableStops() {
    return this.stops.filter(canStart);
  }

  /** Whether a started run has stops left. Location pings run for as long as it does. */
  get isOut() {
    return this.stops.some(stop => stop.status === 'out');
  }

  /** Each shop once, since one shop can have several orders. */
  get openRetailerIds() {
    return [...new Set(this.openStops.map(stop => stop.retailerId))];
  }

  /** Returns the open stop that the refused `item` can be entered for again, if there is one. */
  findEditableStop({summary}) {
    const stop = findCurrentStop(this.resource.data ?? [], summary.stop);
    return stop && isOpen(stop)
      ? {...stop, number: summary.stop.number}
      : undefined;
  }

  startRun() {
    return this.#workspace.enqueue({
      type: 'runStart',
      clientId: this.#workspace.services.generateId(),
      payload: {deliveryIds: this.startableStops.map(stop => stop.id)},
    });
  }

  /** Puts the open stops in the order of `retailerIds`, after the finished ones. */
  reorderStops(retailerIds) {
    const stopsByRetailerId = groupBy(this.openStops, stop => stop.retailerId);
    const deliveryIds = [
      ...this.stops.filter(stop => !isOpen(stop)),
      ...retailerIds.flatMap(id => stopsByRetailerId.get(id) ?? []),
    ].map(stop => stop.id);
    this.resource.setData(
      this.resource.data.map(stop =>
        deliveryIds.includes(stop.id)
          ? {...stop, position: deliveryIds.indexOf(stop.id)}
          : stop,
      ),
    );
    return this.#workspace.applyChange(
      TOPICS,
      deliveriesApi.setRunSequence(this.#workspace.api, deliveryIds),
    );
  }

  /** Queues the delivery and its photo, and resolves with the delivery's item. */
  async completeDelivery(stop, proof) {
    const deliveredAt = new Date().toISOString();
    const item = this.#buildDeliveryItem(stop, {...proof, deliveredAt});
    await this.#workspace.enqueue(item, ...this.#buildPhotoItems(item));
    return item;
  }

  /** Resends `refusedItem` with a new `proof`. It keeps its clientId, time and position. */
  async correctDelivery(refusedItem, stop, proof) {
    const {syncQueue} = this.#workspace.account;
    const {
      clientId,
      payload: {lat, lng, deliveredAt},
      summary,
    } = refusedItem;
    const item = {
      ...this.#buildDeliveryItem(stop, {
        ...proof,
        position: {lat, lng},
        deliveredAt,
      }),
      clientId,
    };
    if (proof.photoPath !== summary.photoPath) {
      const photoItem = syncQueue.items.find(({dependsOn}) =>
        dependsOn.includes(clientId),
      );
      await this.#workspace.enqueue(...this.#buildPhotoItems(item));
      if (photoItem) {
        await syncQueue.discard(photoItem.clientId);
      }
    }
    await syncQueue.resend(clientId, item);
    return item;
  }

  async recordFailedAttempt(stop, reason) {
    const attemptedAt = new Date().toISOString();
    const item = this.#buildItem('failedAttempt', stop, {
      payload: {reason, attemptedAt},
      outcome: {
        status: 'failed',
        statusChangedAt: attemptedAt,
      },
    });
    await this.#workspace.enqueue(item);
    return item;
  }

  listSavedData() {
    const {data, updatedAt} = this.resource;
    const title = i18next.t('delivery.savedStops', {
      count: this.openStops.length,
    });
    return data
      ? [{key: 'deliveryStops', icon: 'truck-outline', title, updatedAt}]
      : [];
  }

  dispose() {
    this.#disposers.forEach(dispose => dispose());
  }

  #buildDeliveryItem(
    stop,
    {entries, receivedBy, shortReason, position, deliveredAt, photoPath},
  ) {
    const lines = calculateDeliveredLines(stop, entries);
    const isShort = lines.some(line => line.isShort);
    return this.#buildItem('delivery', stop, {
      payload: {
        lines: lines.map(({productId, deliveredQty, deliveredFreeQty}) => ({
          productId,
          deliveredQty,
          deliveredFreeQty,
        })),
        receivedBy,
        shortReason: isShort ? shortReason : null,
        lat: position.lat,
        lng: position.lng,
        deliveredAt,
      },
      outcome: {
        status: 'delivered',
        statusChangedAt: deliveredAt,
        orderStatus: isShort ? 'partially_delivered' : 'delivered',
        deliveredQty: sumBy(lines, line => line.deliveredQty),
        deliveredNet: serializeMoney(sumBy(lines, line => line.deliveredNet)),
      },
      photoPath,
    });
  }

  #buildPhotoItems({clientId, summary: {stop, photoPath}}) {
    if (!photoPath) {
      return [];
    }
    return [
      buildPhotoItem(this.#workspace.services, {
        path: photoPath,
        name: stop.retailerName,
        subjectType: 'delivery',
        subjectClientId: clientId,
      }),
    ];
  }

  #buildItem(type, stop, {payload, ...summary}) {
    return {
      type,
      clientId: this.#workspace.services.generateId(),
      payload: {...payload, orderId: stop.orderId},
      summary: {...summary, stop: {...stop, lines: []}},
    };
  }

  /** Without this, a sent stop would reopen if the connection failed before the next load. */
  #applySentItems(items) {
    const {sentRecords} = this.#workspace.account.syncQueue;
    const sentItems = items.filter(item => sentRecords.has(item.clientId));
    if (sentItems.length > 0 && this.resource.data) {
      this.resource.setData(
        sentItems
          .reduce(applyQueueItem, this.resource.data)
          .map(stop => ({...stop, queuedItem: undefined})),
      );
    }
  }
}
