import {Image} from 'expo-image';
import {makeObservable, observable, observableRef, runInAction} from 'mobx';
import * as authApi from '../../services/api/auth';
import {Account} from '../account/account';
import {clearAllCaches} from '../data/cache';

const ACCOUNT_KEY = 'account';

/** Who is signed in. The token is in the keychain, and the user's profile in storage. */
export class SessionStore {
  isRestored = false;
  /** @type {Account | null} */
  account = null;
  hasExpired = false;

  #root;

  /** `root` is `{services, api, connectivity}`. */
  constructor(root) {
    this.#root = root;
    makeObservable(this, {
      isRestored: observable,
      account: observableRef,
      hasExpired: observable,
    });
  }

  async restore() {
    const {storage, tokenStorage} = this.#root.services;
    try {
      const token = await tokenStorage.getToken();
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      const stored = JSON.parse(await storage.getItem(ACCOUNT_KEY));
      if (token && stored) {
        await this.#openAccount(token, stored.user);
      }
    } finally {
      runInAction(() => (this.isRestored = true));
    }
  }

  requestCode(identifier) {
    return authApi.requestCode(this.#root.api, identifier);
  }

  /** @param {import('../../services/api/schema').Credentials} credentials */
  async signIn(credentials) {
    const {token, user} = await authApi.signIn(this.#root.api, credentials);
    // Cleared first, so that an interruption cannot pair this user with another's token.
    await this.#root.services.tokenStorage.clearToken();
    await this.#saveUser(user);
    await this.#root.services.tokenStorage.setToken(token);
    await this.#openAccount(token, user);
  }

  /** Keeps the queued items, which are sent when the same user signs in again. */
  async signOut() {
    // Offline, the session cannot be revoked; the phone still forgets its token.
    authApi.signOut(this.account.api).catch(() => {});
    await this.#closeAccount({hasExpired: false});
    await clearAllCaches(this.#root.services.storage);
    await Image.clearDiskCache();
  }

  dispose() {
    this.account?.dispose();
  }

  #saveUser(user) {
    return this.#root.services.storage.setItem(
      ACCOUNT_KEY,
      JSON.stringify({user}),
    );
  }

  async #openAccount(token, user) {
    const {api, connectivity} = this.#root;
    const onResult = error => {
      connectivity.recordResult(error);
      if (this.account !== account) {
        return;
      }
      if (error?.code === 'unauthenticated') {
        this.#closeAccount({hasExpired: true});
      } else if (error?.code === 'membership_inactive') {
        account.memberships.load();
      }
    };
    const account = new Account({
      ...this.#root,
      api: api.extend({token, onResult}),
      user,
      saveUser: updatedUser => this.#saveUser(updatedUser),
    });
    await account.restore();
    this.account?.dispose();
    runInAction(() => Object.assign(this, {account, hasExpired: false}));
    account.start();
  }

  async #closeAccount({hasExpired}) {
    const {storage, tokenStorage} = this.#root.services;
    this.account.dispose();
    runInAction(() => Object.assign(this, {account: null, hasExpired}));
    await tokenStorage.clearToken();
    await storage.removeItem(ACCOUNT_KEY);
    await this.#root.services.notifications.cancelAll();
  }
}
