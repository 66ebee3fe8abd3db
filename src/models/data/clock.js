import {actionBound, makeObservable, observableRef} from 'mobx';

const UPDATE_INTERVAL_MS = 30_000;

/** The time as an observable, so that a computed value that depends on the date follows midnight. */
export class Clock {
  now = new Date();

  #timer;
  #unsubscribe;

  constructor({changes}) {
    makeObservable(this, {now: observableRef, update: actionBound});
    this.#timer = setInterval(this.update, UPDATE_INTERVAL_MS);
    // Timers pause in the background, and a return to the foreground is a refresh.
    this.#unsubscribe = changes.subscribeToRefresh(this.update);
  }

  update() {
    this.now = new Date();
  }

  dispose() {
    clearInterval(this.#timer);
    this.#unsubscribe();
  }
}
