const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Runs a callback after a delay that doubles on each use until `reset`. */
export class Backoff {
  #delayMs = null;
  #timer = null;

  schedule(callback) {
    // Jitter keeps the clients of a restarted server from retrying at the same time.
    const nextDelayMs = this.#delayMs
      ? this.#delayMs * 2
      : FIRST_DELAY_MS * (1 + Math.random());
    this.#delayMs = Math.min(nextDelayMs, MAX_DELAY_MS);
    clearTimeout(this.#timer);
    this.#timer = setTimeout(callback, this.#delayMs);
  }

  reset() {
    clearTimeout(this.#timer);
    this.#delayMs = null;
  }
}
