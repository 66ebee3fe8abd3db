import {Image} from 'expo-image';
import {makeObservable, observable, observableRef, runInAction} from 'mobx';
import * as authApi from '../../services/api/auth';
import {Account} from '../account/account';
import {clearAllCaches} from '../data/cache';

const ACCOUNT_KEY = 'account';

// Offline, the session cannot be revoked; the phone still deletes its token.
const revokeSession = account => authApi.signOut(account.api).catch(() => {});

/** Who is signed in. The token is in the keychain, and the user's profile in storage. */
export class SessionStore {
  isRestored = false;
  /** @type {Account | null} */
  account = null;
  hasExpired = false;
  isResettingPassword = false;

  #root;

  /** `root` is `{services, api, connectivity, language}`. */
  constructor(root) {
    this.#root = root;
    makeObservable(this, {
      isRestored: observable,
      account: observableRef,
      hasExpired: observable,
      isResettingPassword: observable,
    });
  }

  /** Which screens the user may see. */
  get stage() {
    if (!this.account) {
      return 'signedOut';
    }
    const {lock, user, workspace} = this.account;
    if (lock.isLocked) {
      return 'locked';
    }
    if (!user.name || !user.hasPassword || this.isResettingPassword) {
      return 'incompleteAccount';
    }
    if (lock.shouldOffer) {
      return 'biometricOffer';
    }
    return workspace ? 'workspace' : 'noWorkspace';
  }

  async restore() {
    const {storage, tokenStorage} = this.#root.services;
    try {
      await this.#root.language.restore();
      const token = await tokenStorage.getToken();
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      const stored = JSON.parse(await storage.getItem(ACCOUNT_KEY));
      if (token && stored) {
        await this.#openAccount(token, stored.user, {isLaunch: true});
      }
    } finally {
      runInAction(() => (this.isRestored = true));
    }
  }

  requestCode(identifier) {
    return authApi.requestCode(this.#root.api, identifier);
  }

  /** @param {import('../../services/api/schema').Credentials} credentials */
  async signIn(credentials, {isPasswordReset = false} = {}) {
    const {token, user} = await authApi.signIn(this.#root.api, credentials);
    // Cleared first, so that an interruption cannot pair this user with another's token.
    await this.#root.services.tokenStorage.clearToken();
    await this.#saveUser(user);
    await this.#root.services.tokenStorage.setToken(token);
    await this.#root.language.adoptUserLocale(user.locale);
    // Unlocking by password replaces a session that is still valid.
    const replacedAccount = this.account;
    runInAction(() => (this.isResettingPassword = isPasswordReset));
    await this.#openAccount(token, user, {isLaunch: false});
    if (replacedAccount) {
      revokeSession(replacedAccount);
    }
  }

  /** Saves the name and password that the stage 'incompleteAccount' asks for. */
  async completeAccount(values) {
    await this.account.updateUser(values);
    runInAction(() => (this.isResettingPassword = false));
  }

  async deleteAccount(currentPassword) {
    const {account} = this;
    await authApi.deleteAccount(account.api, currentPassword);
    await this.#clearAccountData(account);
  }

  /** Keeps the queued items, which are sent when the same user signs in again. */
  signOut() {
    revokeSession(this.account);
    return this.#clearAccountData(this.account);
  }

  dispose() {
    this.account?.dispose();
  }

  async #clearAccountData(account) {
    await this.#closeAccount(account, {hasExpired: false});
    await clearAllCaches(this.#root.services.storage);
    await Image.clearDiskCache();
    if (account.lock.isEnabled) {
      await account.lock.disable();
    }
  }

  #saveUser(user) {
    return this.#root.services.storage.setItem(
      ACCOUNT_KEY,
      JSON.stringify({user}),
    );
  }

  async #openAccount(token, user, {isLaunch}) {
    const {api, connectivity} = this.#root;
    const onResult = error => {
      connectivity.recordResult(error);
      if (this.account !== account) {
        return;
      }
      if (error?.code === 'unauthenticated') {
        this.#closeAccount(account, {hasExpired: true});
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
    await account.restore({isLaunch});
    this.account?.dispose();
    runInAction(() => Object.assign(this, {account, hasExpired: false}));
    account.start();
  }

  async #closeAccount(account, {hasExpired}) {
    const {storage, tokenStorage, notifications} = this.#root.services;
    account.dispose();
    runInAction(() => Object.assign(this, {account: null, hasExpired}));
    await tokenStorage.clearToken();
    await storage.removeItem(ACCOUNT_KEY);
    await notifications.cancelAll();
  }
}
