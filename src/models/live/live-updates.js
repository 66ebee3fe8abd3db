import {reaction} from 'mobx';
import {AppState} from 'react-native';

// A bulk action sends one message per order, and the screens need to reload only once.
const RELOAD_INTERVAL_MS = 400;

/** Turns the messages of the PushService into reloads of the data on screen. */
export class LiveUpdates {
  #account;
  #pendingTopics = new Set();
  #reloadTimer = null;
  #nextReloadMs = 0;

  constructor(account) {
    this.#account = account;
  }

  /** @returns {() => void} A function that disconnects. */
  start() {
    const account = this.#account;
    const {connectivity, services} = account;
    // The system can have dropped the socket while the app was suspended.
    const appState = AppState.addEventListener(
      'change',
      state => state === 'active' && this.#register(),
    );
    const disposers = [
      () => appState.remove(),
      services.push.onMessage(message => this.#handleMessage(message)),
      reaction(
        () => [account.workspace, connectivity.isConnected],
        () => this.#register(),
        {fireImmediately: true},
      ),
      () => services.push.unregister(),
      () => clearTimeout(this.#reloadTimer),
    ];
    return () => disposers.forEach(dispose => dispose());
  }

  #register() {
    const {api, connectivity, services, workspace} = this.#account;
    if (connectivity.isConnected) {
      const membershipId = workspace?.membership.id;
      services.push.register({token: api.token, membershipId});
    } else {
      services.push.unregister();
    }
  }

  #handleMessage({type}) {
    if (type === 'ready') {
      this.#account.refresh();
    } else if (type === 'refused') {
      // The reply signs the user out, or closes the workspace that has ended.
      this.#account.memberships.load();
    } else {
      this.#pendingTopics.add(type);
      this.#scheduleReload();
    }
  }

  /** The first message needs no timer, because Android pauses timers in the background. */
  #scheduleReload() {
    clearTimeout(this.#reloadTimer);
    const delayMs = this.#nextReloadMs - globalThis.performance.now();
    if (delayMs > 0) {
      this.#reloadTimer = setTimeout(
        () => this.#publishPendingTopics(),
        delayMs,
      );
    } else {
      this.#publishPendingTopics();
    }
  }

  #publishPendingTopics() {
    const topics = [...this.#pendingTopics];
    this.#pendingTopics.clear();
    this.#account.changes.publish(...topics);
    this.#account.workspace?.changes.publish(...topics);
    this.#nextReloadMs = globalThis.performance.now() + RELOAD_INTERVAL_MS;
  }
}
