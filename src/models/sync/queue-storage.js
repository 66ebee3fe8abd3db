import {listKeys} from '../data/storage-keys';

const FORMAT_VERSION = 1;

/** Keeps each queued item of one user under its own key. */
export class QueueStorage {
  #storage;
  #prefix;

  constructor(storage, userId) {
    this.#storage = storage;
    this.#prefix = `queue:${userId}:`;
  }

  async readItems() {
    const keys = await listKeys(this.#storage, this.#prefix);
    const values = Object.values(await this.#storage.getMany(keys));
    return values.filter(Boolean).map(value => JSON.parse(value));
  }

  /** Stores all of `items` or none. */
  writeItems(items) {
    const entries = items.map(item => [
      this.#prefix + item.clientId,
      JSON.stringify({...item, formatVersion: FORMAT_VERSION}),
    ]);
    return this.#storage.setMany(Object.fromEntries(entries));
  }

  removeItems(items) {
    return this.#storage.removeMany(
      items.map(item => this.#prefix + item.clientId),
    );
  }
}
