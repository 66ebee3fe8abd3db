import i18next from 'i18next';
import {
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import {AppState} from 'react-native';
import {Clock} from '../data/clock';
import {enqueuePing} from './ping-queue-item';
import {createWorkSource} from './work-sources';

const PING_INTERVAL_MS = 5 * 60_000;
// Positions arrive about once a minute; without this, one that is early would delay the ping.
const INTERVAL_TOLERANCE_MS = 10_000;
const LAST_PING_CACHE_NAME = 'lastPingAt';

// The next position replaces one that could not be read or stored.
const ignoreError = () => {};

/** Takes a ping every 5 minutes while a sales or delivery executive is at work. */
export class TrackingStore {
  /** 'off', 'on', or 'blocked' during work without precise location permission. */
  status = 'off';
  lastPosition = null;

  #workspace;
  #source;
  #lastPingAt = null;
  #restored;
  #pendingUpdate;
  #disposers;
  #isDisposed = false;

  constructor(workspace) {
    this.#workspace = workspace;
    this.#source = createWorkSource(workspace);
    makeObservable(this, {
      status: observable,
      lastPosition: observableRef,
      activity: computed,
    });
    this.#restored = Promise.all([
      workspace.cache
        .read(LAST_PING_CACHE_NAME)
        .then(entry => (this.#lastPingAt = entry?.value)),
      this.#source.restored,
    ]);
    this.#pendingUpdate = this.#restored;
    this.#disposers = [
      reaction(() => this.activity, this.#scheduleUpdate, {
        fireImmediately: true,
      }),
      // The permission can change while the app is in the background.
      workspace.changes.subscribeToRefresh(this.#scheduleUpdate),
      workspace.services.backgroundFetch.subscribe(this.#handleBackgroundFetch),
    ];
  }

  /** The activity of a ping taken now, or null outside work. */
  get activity() {
    return this.#source.getActivity();
  }

  /** Takes a ping if one is due, and sends the queue. */
  #handleBackgroundFetch = async () => {
    const {account, services} = this.#workspace;
    await this.#restored;
    if (this.#isPingDue(new Date())) {
      await services.location
        .getCurrentPosition({isSilent: true})
        .then(this.#handlePosition, ignoreError);
    }
    await account.syncQueue.flush();
  };

  dispose() {
    this.#isDisposed = true;
    this.#disposers.forEach(dispose => dispose());
    this.#scheduleUpdate();
  }

  // One at a time, so that a slow start cannot finish after the stop that followed it.
  #scheduleUpdate = () => {
    this.#pendingUpdate = this.#pendingUpdate
      .then(() => this.#updateWatch())
      .catch(ignoreError);
  };

  async #updateWatch() {
    const {location} = this.#workspace.services;
    const isWorking = this.activity !== null && !this.#isDisposed;
    const isAllowed =
      isWorking && (await location.checkPermission()) === 'granted';
    if (!isAllowed) {
      if (this.status === 'on') {
        await location.stopTracking();
      }
      runInAction(() =>
        Object.assign(this, {
          status: isWorking ? 'blocked' : 'off',
          lastPosition: null,
        }),
      );
      return;
    }
    // Android refuses to start a foreground service from the background.
    if (this.status !== 'on' && AppState.currentState !== 'background') {
      const hasStarted = await location.startTracking({
        title: i18next.t('tracking.notificationTitle'),
        body: i18next.t('tracking.notificationBody', {
          name: this.#workspace.membership.orgName,
        }),
        onPosition: this.#handlePosition,
      });
      runInAction(() => (this.status = hasStarted ? 'on' : 'blocked'));
    }
  }

  #isPingDue(time) {
    // Timers pause in the background, and work ends at midnight.
    this.#workspace.getStore(Clock).update();
    if (this.activity === null || this.#isDisposed) {
      return false;
    }
    // The absolute value also covers a clock that was set back.
    const elapsedMs = this.#lastPingAt
      ? Math.abs(time - new Date(this.#lastPingAt))
      : Infinity;
    return elapsedMs >= PING_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
  }

  #handlePosition = async position => {
    const {at, lat, lng, accuracyM} = position;
    runInAction(() => (this.lastPosition = position));
    if (this.#isPingDue(new Date(at))) {
      this.#lastPingAt = at;
      this.#workspace.cache.write(LAST_PING_CACHE_NAME, at);
      const ping = {at, lat, lng, accuracyM, activity: this.activity};
      await enqueuePing(this.#workspace, ping).catch(ignoreError);
    }
  };
}
