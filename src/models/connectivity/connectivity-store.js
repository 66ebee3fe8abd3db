import {action, actionBound, makeObservable, observable} from 'mobx';

const PROBE_DELAY_MS = 10_000;

/** Whether the server can be reached: NetInfo can report a connection that carries no data. */
export class ConnectivityStore {
  isConnected = true;
  isServerReachable = true;

  #probeServer;
  #probeTimer = null;
  #unsubscribe;

  constructor(network, probeServer) {
    this.#probeServer = probeServer;
    makeObservable(this, {
      isConnected: observable,
      isServerReachable: observable,
      setConnected: actionBound,
      recordResult: action,
    });
    this.#unsubscribe = network.subscribe(this.setConnected);
  }

  get isOnline() {
    return this.isConnected && this.isServerReachable;
  }

  setConnected(isConnected) {
    if (isConnected && !this.isConnected) {
      this.isServerReachable = true;
    }
    this.isConnected = isConnected;
  }

  /** Takes the ApiError of a finished request, or null. */
  recordResult(error) {
    this.isServerReachable = error?.status !== 0;
    clearTimeout(this.#probeTimer);
    if (!this.isServerReachable && this.isConnected) {
      this.#probeTimer = setTimeout(this.#probeServer, PROBE_DELAY_MS);
    }
  }

  dispose() {
    this.#unsubscribe();
    clearTimeout(this.#probeTimer);
  }
}
