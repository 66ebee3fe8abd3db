import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observableRef,
  reaction,
} from 'mobx';

const CACHE_NAME = 'writeJournal';

/**
 * The writes that the cached server data may not include yet: those in the queue, and those
 * sent since the last load. Without the second kind, a sent visit would be missing until a reload.
 */
export class WriteJournal {
  retainedItems = [];

  #workspace;
  #types;
  #disposeReaction;

  constructor(workspace, types) {
    this.#workspace = workspace;
    this.#types = types;
    makeObservable(this, {
      retainedItems: observableRef,
      // Sending an item leaves `items` equal, so a sync recomputes and renders nothing.
      queuedItems: computed({equals: compareShallow}),
      items: computed({equals: compareShallow}),
      retain: action,
    });
    this.#disposeReaction = reaction(
      () => this.queuedItems,
      (_items, previousItems) => this.#handleQueueChange(previousItems),
    );
  }

  get queuedItems() {
    return this.#types.flatMap(type => this.#workspace.listQueuedItems(type));
  }

  /** Oldest first. */
  get items() {
    const entries = [...this.retainedItems, ...this.queuedItems].map(item => [
      item.clientId,
      item,
    ]);
    return [...new Map(entries).values()].sort(
      (a, b) =>
        a.createdAt.localeCompare(b.createdAt) || a.sequence - b.sequence,
    );
  }

  async restore() {
    const entry = await this.#workspace.cache.read(CACHE_NAME);
    this.retain([...(entry?.value ?? []), ...this.items]);
  }

  /** Lists the items that have left the queue, which a load that starts now will include. */
  listSentClientIds() {
    const {syncQueue} = this.#workspace.account;
    return this.items
      .map(item => item.clientId)
      .filter(clientId => !syncQueue.findItem(clientId));
  }

  remove(clientIds) {
    this.retain(this.items.filter(item => !clientIds.includes(item.clientId)));
  }

  retain(items) {
    if (!compareShallow(items, this.retainedItems)) {
      this.retainedItems = items;
      this.#workspace.cache.write(CACHE_NAME, this.items);
    }
  }

  dispose() {
    this.#disposeReaction();
  }

  /** Retains every queued item, and drops those that the user discarded. */
  #handleQueueChange(previousItems) {
    const {syncQueue} = this.#workspace.account;
    const discardedClientIds = previousItems
      .map(item => item.clientId)
      .filter(
        clientId =>
          !syncQueue.findItem(clientId) && !syncQueue.sentRecords.has(clientId),
      );
    this.remove(discardedClientIds);
  }
}
