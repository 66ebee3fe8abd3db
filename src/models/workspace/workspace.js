import {action, makeObservable, observableRef} from 'mobx';
import {Cache} from '../data/cache';
import {ChangeFeed} from '../data/change-feed';
import {STARTUP_STORES} from './startup-stores';

/**
 * The client, cache and stores of one membership. A switch discards all of them, so a late
 * response cannot reach the next workspace.
 */
export class Workspace {
  #stores = new Map();

  constructor(account, membership) {
    this.account = account;
    this.services = account.services;
    this.membership = membership;
    this.api = account.api.extend({membershipId: membership.id});
    this.cache = new Cache(account.services.storage, membership.id);
    this.changes = new ChangeFeed();
    makeObservable(this, {membership: observableRef, setMembership: action});
    STARTUP_STORES[membership.role].forEach(StoreClass =>
      this.getStore(StoreClass),
    );
  }

  /** Returns the one instance of `StoreClass`, whose constructor takes this workspace. */
  getStore(StoreClass) {
    if (!this.#stores.has(StoreClass)) {
      this.#stores.set(StoreClass, new StoreClass(this));
    }
    return this.#stores.get(StoreClass);
  }

  /** What the stores keep for offline use, as `{key, icon, title, updatedAt}`. */
  listSavedData() {
    return [...this.#stores.values()].flatMap(
      store => store.listSavedData?.() ?? [],
    );
  }

  enqueue(...items) {
    const membershipId = this.membership.id;
    return this.account.syncQueue.enqueue(
      ...items.map(item => ({...item, membershipId})),
    );
  }

  /** Lists this membership's waiting and failed items of one type, oldest first. */
  listQueuedItems(type) {
    return this.account.syncQueue.items.filter(
      item => item.type === type && item.membershipId === this.membership.id,
    );
  }

  /** Awaits a write, then reloads `topics`. A failure reloads too: it can mean stale data. */
  async applyChange(topics, request) {
    try {
      return await request;
    } finally {
      this.changes.publish(...topics);
    }
  }

  /** `applyChange` for an edit of the organization `orgId`, which can rename this workspace. */
  async applyOrgChange(orgId, topics, request) {
    const result = await this.applyChange(topics, request);
    if (orgId === this.membership.orgId) {
      this.account.changes.publish('membership');
    }
    return result;
  }

  setMembership(membership) {
    this.membership = membership;
  }

  dispose() {
    this.#stores.forEach(store => store.dispose?.());
    this.cache.close();
  }
}
