import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';

/** One value from the server, shown from the cache until the server answers. */
export class Resource {
  data = undefined;
  error = null;
  updatedAt = null;
  isLoading = false;

  #scope;
  #options;
  #pendingLoad = null;
  #isStale = false;
  #dataVersion = 0;

  /**
   * @param {{cache: import('./cache').Cache, changes: import('./change-feed').ChangeFeed}} scope
   * @param {object} options
   * @param {(previousData: any) => Promise<any>} options.fetchData
   * @param {string} [options.cacheName] Without it, the value is not kept for offline use.
   * @param {(data: any) => boolean} [options.isCacheable]
   * @param {string[]} [options.topics] The changes that reload the value while it is watched.
   */
  constructor(scope, options) {
    this.#scope = scope;
    this.#options = {topics: [], isCacheable: () => true, ...options};
    makeObservable(this, {
      data: observableRef,
      error: observableRef,
      updatedAt: observable,
      isLoading: observable,
      setData: action,
    });
  }

  /** Loads now and after each relevant change, until the returned function is called. */
  watch() {
    this.load();
    return this.#scope.changes.subscribe(this.#options.topics, this.load);
  }

  /** Never rejects. Calls during a request are merged into one further request. */
  load = () => {
    this.#isStale = true;
    this.#pendingLoad ??= this.#loadUntilCurrent();
    return this.#pendingLoad;
  };

  /** Shows the cached value, unless a newer one is already shown. */
  async restore() {
    const {cacheName} = this.#options;
    const entry =
      cacheName &&
      this.data === undefined &&
      (await this.#scope.cache.read(cacheName));
    if (entry && this.data === undefined) {
      runInAction(() =>
        Object.assign(this, {data: entry.value, updatedAt: entry.updatedAt}),
      );
    }
  }

  /** Shows and caches `data`. A request in progress can predate it, and is therefore repeated. */
  setData(data) {
    this.#dataVersion++;
    const {cacheName, isCacheable} = this.#options;
    const isUnchanged = data === this.data;
    Object.assign(this, {
      data,
      error: null,
      updatedAt: new Date().toISOString(),
    });
    if (cacheName && isCacheable(data)) {
      const {cache} = this.#scope;
      return isUnchanged
        ? cache.touch(cacheName)
        : cache.write(cacheName, data);
    }
  }

  async #loadUntilCurrent() {
    runInAction(() => (this.isLoading = true));
    await this.restore();
    while (this.#isStale) {
      this.#isStale = false;
      const requestedVersion = this.#dataVersion;
      try {
        const data = await this.#options.fetchData(this.data);
        if (requestedVersion === this.#dataVersion) {
          this.setData(data);
        } else {
          this.#isStale = true;
        }
      } catch (error) {
        runInAction(() => (this.error = error));
      }
    }
    this.#pendingLoad = null;
    runInAction(() => (this.isLoading = false));
  }
}
