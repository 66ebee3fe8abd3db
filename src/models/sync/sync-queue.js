import {
  computed,
  makeObservable,
  observable,
  observableRef,
  observableShallow,
  runInAction,
} from 'mobx';
import {Backoff} from '../../utils/backoff';
import {QueueStorage} from './queue-storage';

const MAX_SERVER_ERROR_COUNT = 5;
const TRANSIENT_STATUSES = [0, 401, 408, 429];
const UNSENT_STATE = {error: null, serverErrorCount: 0};

export class StorageFullError extends Error {
  code = 'storage_full';
}

const isTransient = ({status}) =>
  TRANSIENT_STATUSES.includes(status) || status > 500;

// A proxy or a captive portal can answer 403 or 404, which is no refusal by the API.
const isServerError = ({status, code}) =>
  status === 500 || code === 'server_unavailable';

// A failure in the removal or update of a stored item only causes an idempotent resend.
const ignoreError = () => {};

/**
 * One user's writes from the field: each is stored, then sent, then removed.
 *
 * An item is `{type, clientId, membershipId, payload, summary, dependsOn}`. `summary` is for
 * display, and `dependsOn` lists the clientIds that must reach the server first. An item with
 * an `error` has failed and waits for the user.
 */
export class SyncQueue {
  items = [];
  sendingClientId = null;
  isBackingOff = false;
  lastSentAt = null;
  /** The server's record of each item sent since the app started, by clientId. */
  sentRecords = new Map();

  #context;
  #storage;
  #backoff = new Backoff();
  #pendingRestore = null;
  #pendingFlush = null;
  #lastSequence = 0;
  #isDisposed = false;

  /** `context` is `{userId, api, services, itemTypes, onSent}`. */
  constructor(context) {
    this.#context = context;
    this.#storage = new QueueStorage(context.services.storage, context.userId);
    makeObservable(this, {
      items: observableRef,
      sendingClientId: observable,
      isBackingOff: observable,
      lastSentAt: observable,
      sentRecords: observableShallow,
      waitingItems: computed,
      failedItems: computed,
    });
  }

  get waitingItems() {
    return this.items.filter(item => !item.error);
  }

  get failedItems() {
    return this.items.filter(item => item.error);
  }

  /** Counts `items` for display: a visit with its check-out once, background items not at all. */
  countItems(items) {
    const keys = items
      .filter(item => !this.#getType(item).isBackground)
      .map(item => this.#getType(item).getCountKey?.(item) ?? item.clientId);
    return new Set(keys).size;
  }

  findItem(clientId) {
    return this.items.find(item => item.clientId === clientId);
  }

  /** Resolves once all of `newItems` are stored; rejects with StorageFullError if none is. */
  async enqueue(...newItems) {
    await this.restore();
    const createdAt = new Date().toISOString();
    const {userId} = this.#context;
    await this.#saveItems(
      newItems.map(item => ({
        dependsOn: [],
        ...item,
        ...UNSENT_STATE,
        userId,
        createdAt,
        sequence: ++this.#lastSequence,
      })),
    );
    this.flush();
  }

  /** Sends a failed item again under its clientId, with `changes` such as a new payload. */
  async resend(clientId, changes) {
    const item = this.findItem(clientId);
    if (item?.error) {
      await this.#saveItems([{...item, ...changes, ...UNSENT_STATE}]);
      this.flush();
    }
  }

  /** Deletes an item, and the items that cannot be sent without it. */
  async discard(clientId) {
    const clientIds = new Set([clientId]);
    for (const item of this.items) {
      if (item.dependsOn.some(dependency => clientIds.has(dependency))) {
        clientIds.add(item.clientId);
      }
    }
    const items = this.items.filter(item => clientIds.has(item.clientId));
    await this.#deleteStoredItems(items);
    this.#removeFromMemory(items);
  }

  /** Reads the stored items, once. A failed read is repeated on the next call. */
  restore() {
    this.#pendingRestore ??= this.#storage.readItems().then(
      items => {
        this.#lastSequence = items.reduce(
          (last, item) => Math.max(last, item.sequence),
          0,
        );
        this.#upsertInMemory(items);
      },
      error => {
        this.#pendingRestore = null;
        throw error;
      },
    );
    return this.#pendingRestore;
  }

  /** Sends what can be sent now. Never rejects; concurrent calls share one run. */
  flush = () => {
    this.#pendingFlush ??= this.#sendItems();
    return this.#pendingFlush;
  };

  dispose() {
    this.#isDisposed = true;
    this.#backoff.reset();
  }

  async #sendItems() {
    let canContinue = await this.restore().then(
      () => true,
      () => false,
    );
    while (canContinue && this.#findNextItem()) {
      canContinue = await this.#sendItem(this.#findNextItem());
    }
    this.#pendingFlush = null;
    runInAction(() => (this.isBackingOff = !canContinue));
    if (canContinue || this.#isDisposed) {
      this.#backoff.reset();
    } else {
      this.#backoff.schedule(this.flush);
    }
  }

  #findNextItem() {
    if (this.#isDisposed) {
      return undefined;
    }
    const readyItems = this.waitingItems.filter(
      item => !item.dependsOn.some(id => this.findItem(id)),
    );
    return (
      readyItems.find(item => !this.#getType(item).isBackground) ??
      readyItems[0]
    );
  }

  /** @returns {Promise<boolean>} False if the queue must wait before the next attempt. */
  async #sendItem(item) {
    const {api, services, onSent} = this.#context;
    runInAction(() => (this.sendingClientId = item.clientId));
    let record;
    try {
      record = await this.#getType(item).send(
        api.extend({membershipId: item.membershipId}),
        item,
        services,
      );
    } catch (error) {
      return await this.#recordFailure(item, error);
    } finally {
      runInAction(() => (this.sendingClientId = null));
    }
    // The next session's queue can be sending the same item, and still needs its files.
    if (this.#isDisposed) {
      return true;
    }
    await this.#deleteStoredItems([item]).catch(ignoreError);
    runInAction(() => {
      this.sentRecords.set(item.clientId, record);
      this.lastSentAt = new Date().toISOString();
      this.#removeFromMemory([item]);
      onSent(item, record);
    });
    return true;
  }

  async #recordFailure(item, error) {
    if (this.#isDisposed || !this.findItem(item.clientId)) {
      return true;
    }
    if (isTransient(error)) {
      return false;
    }
    const serverErrorCount =
      item.serverErrorCount + (isServerError(error) ? 1 : 0);
    const hasFailed =
      !isServerError(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    const {status, code, params, serverMessage} = error;
    const updatedItem = {
      ...item,
      serverErrorCount,
      error: hasFailed ? {status, code, params, serverMessage} : null,
    };
    await this.#storage.writeItems([updatedItem]).catch(ignoreError);
    this.#upsertInMemory([updatedItem]);
    return hasFailed;
  }

  async #saveItems(items) {
    try {
      await this.#storage.writeItems(items);
    } catch (cause) {
      throw new StorageFullError(
        `Could not store ${items.length} queue items`,
        {cause},
      );
    }
    this.#upsertInMemory(items);
  }

  #upsertInMemory(items) {
    const allItems = [...this.#listItemsExcept(items), ...items];
    runInAction(
      () => (this.items = allItems.sort((a, b) => a.sequence - b.sequence)),
    );
  }

  #removeFromMemory(items) {
    runInAction(() => (this.items = this.#listItemsExcept(items)));
  }

  /** Deletes their files last, since an item that stays in storage is sent again. */
  async #deleteStoredItems(items) {
    await this.#storage.removeItems(items);
    items.forEach(item =>
      this.#getType(item)
        .cleanUp?.(item, this.#context.services)
        .catch(ignoreError),
    );
  }

  #listItemsExcept(items) {
    const clientIds = new Set(items.map(item => item.clientId));
    return this.items.filter(item => !clientIds.has(item.clientId));
  }

  #getType(item) {
    return this.#context.itemTypes[item.type];
  }
}
