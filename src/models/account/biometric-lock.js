import i18next from 'i18next';
import {action, makeObservable, observable, runInAction} from 'mobx';

const MAX_FAILURE_COUNT = 3;

/** Hides a stored session at launch until a fingerprint or face is accepted. */
export class BiometricLock {
  isAvailable = false;
  /** 'on', 'off', or null until the user has answered the offer on this phone. */
  choice = null;
  isLocked = false;
  failureCount = 0;
  prefersPassword = false;

  #services;
  #key;

  constructor(services, userId) {
    this.#services = services;
    this.#key = `biometricUnlock:${userId}`;
    makeObservable(this, {
      isAvailable: observable,
      choice: observable,
      isLocked: observable,
      failureCount: observable,
      prefersPassword: observable,
      choosePassword: action,
    });
  }

  get isEnabled() {
    return this.choice === 'on';
  }

  get shouldOffer() {
    return this.isAvailable && this.choice === null;
  }

  get hasReachedFailureLimit() {
    return this.failureCount >= MAX_FAILURE_COUNT;
  }

  get needsPassword() {
    return (
      this.prefersPassword || this.hasReachedFailureLimit || !this.isAvailable
    );
  }

  /** `isLaunch` is false after a sign-in, which has just proved who the user is. */
  async restore({isLaunch}) {
    const {biometrics, storage} = this.#services;
    const [isAvailable, choice] = await Promise.all([
      biometrics.isAvailable(),
      storage.getItem(this.#key),
    ]);
    runInAction(() =>
      Object.assign(this, {
        isAvailable,
        choice,
        isLocked: isLaunch && choice === 'on',
      }),
    );
  }

  /** The system does not report single mismatches, so a cancelled prompt counts as a failure. */
  async unlock() {
    const isAccepted = await this.#prompt();
    runInAction(() =>
      isAccepted ? (this.isLocked = false) : this.failureCount++,
    );
  }

  choosePassword() {
    this.prefersPassword = true;
  }

  /** Turns on only after an accepted prompt, so that the user is not locked out. */
  async enable() {
    if (await this.#prompt()) {
      await this.#saveChoice('on');
    }
  }

  disable() {
    return this.#saveChoice('off');
  }

  async #prompt() {
    const result = await this.#services.biometrics.prompt({
      title: i18next.t('biometrics.prompt'),
      cancelLabel: i18next.t('common.cancel'),
    });
    return result === 'success';
  }

  async #saveChoice(choice) {
    await this.#services.storage.setItem(this.#key, choice);
    runInAction(() => (this.choice = choice));
  }
}
