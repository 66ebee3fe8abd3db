/** Tells loaded data that a kind of record, such as 'order', has changed on the server. */
export class ChangeFeed {
  #subscriptions = new Set();

  /** @returns {() => void} A function that unsubscribes. */
  subscribe(topics, listener) {
    const subscription = {topics, listener};
    this.#subscriptions.add(subscription);
    return () => this.#subscriptions.delete(subscription);
  }

  /** Calls `listener` on `publishAll` only. */
  subscribeToRefresh(listener) {
    return this.subscribe([], listener);
  }

  publish(...changedTopics) {
    for (const {topics, listener} of [...this.#subscriptions]) {
      if (topics.some(topic => changedTopics.includes(topic))) {
        listener();
      }
    }
  }

  /** For a reconnection or a return to the foreground, when any change may have been missed. */
  publishAll() {
    [...this.#subscriptions].forEach(({listener}) => listener());
  }
}
