import {listKeys} from './storage-keys';

const KEY_PREFIX = 'cache:';
// At three UTF-8 bytes per character, a chunk stays below Android's 2 MB limit on one value.
const CHUNK_LENGTH = 500_000;

const splitIntoChunks = text => {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const end = start + CHUNK_LENGTH;
    const splitsSurrogatePair = text.codePointAt(end - 1) > 0xffff;
    chunks.push(text.slice(start, splitsSurrogatePair ? end - 1 : end));
    start += chunks.at(-1).length;
  }
  return chunks;
};

const getHeaderKey = key => key.split('#')[0];

export const clearAllCaches = async storage =>
  storage.removeMany(await listKeys(storage, KEY_PREFIX));

/** JSON values of one user or membership. A storage failure acts as a cache miss. */
export class Cache {
  #storage;
  #prefix;
  #isClosed = false;

  constructor(storage, ownerId) {
    this.#storage = storage;
    this.#prefix = `${KEY_PREFIX}${ownerId}:`;
  }

  /** @returns {Promise<{value: any, updatedAt: string} | null>} */
  async read(name) {
    try {
      const header = await this.#readHeader(name);
      if (!header) {
        return null;
      }
      const keys = Array.from({length: header.chunkCount}, (_, index) =>
        this.#getChunkKey(name, index),
      );
      const chunks = await this.#storage.getMany(keys);
      const value = JSON.parse(keys.map(key => chunks[key]).join(''));
      return {value, updatedAt: header.updatedAt};
    } catch {
      return null;
    }
  }

  /** @returns {Promise<boolean>} Whether the value was stored. */
  write(name, value) {
    const chunks = splitIntoChunks(JSON.stringify(value));
    return this.#store({
      ...this.#buildHeaderEntry(name, chunks.length),
      ...Object.fromEntries(
        chunks.map((chunk, index) => [this.#getChunkKey(name, index), chunk]),
      ),
    });
  }

  /** Records that the stored value is still current, without writing it again. */
  async touch(name) {
    const header = await this.#readHeader(name).catch(() => null);
    return (
      header !== null &&
      this.#store(this.#buildHeaderEntry(name, header.chunkCount))
    );
  }

  /** Removes each value named `namePrefix` plus an id for which `isEvicted({id, updatedAt})`. */
  async evict(namePrefix, isEvicted) {
    const prefix = this.#prefix + namePrefix;
    try {
      const keys = await listKeys(this.#storage, prefix);
      const headers = await this.#storage.getMany([
        ...new Set(keys.map(getHeaderKey)),
      ]);
      await this.#storage.removeMany(
        keys.filter(key =>
          isEvicted({
            ...JSON.parse(headers[getHeaderKey(key)]),
            id: getHeaderKey(key).slice(prefix.length),
          }),
        ),
      );
    } catch {
      // The next call removes the remaining values.
    }
  }

  /** Ignores later writes, so that a late response stores nothing after sign-out. */
  close() {
    this.#isClosed = true;
  }

  async #store(entries) {
    if (this.#isClosed) {
      return false;
    }
    return this.#storage.setMany(entries).then(
      () => true,
      () => false,
    );
  }

  async #readHeader(name) {
    return JSON.parse(await this.#storage.getItem(this.#prefix + name));
  }

  #buildHeaderEntry(name, chunkCount) {
    const updatedAt = new Date().toISOString();
    return {[this.#prefix + name]: JSON.stringify({chunkCount, updatedAt})};
  }

  #getChunkKey(name, index) {
    return `${this.#prefix}${name}#${index}`;
  }
}
