import i18next from 'i18next';
import {action, makeObservable, observableRef, reaction} from 'mobx';
import {AppState} from 'react-native';
import * as authApi from '../../services/api/auth';
import * as companiesApi from '../../services/api/companies';
import * as membershipsApi from '../../services/api/memberships';
import {Cache} from '../data/cache';
import {ChangeFeed} from '../data/change-feed';
import {fetchAllPages} from '../data/paged-list';
import {Resource} from '../data/resource';
import {NotificationPresenter} from '../notification/notification-presenter';
import {NotificationStore} from '../notification/notification-store';
import {ITEM_TYPES} from '../sync/item-types';
import {SyncQueue} from '../sync/sync-queue';
import {Workspace} from '../workspace/workspace';
import {BiometricLock} from './biometric-lock';

const ACTIVE_MEMBERSHIP_CACHE_NAME = 'activeMembershipId';

/** Everything that belongs to one sign-in: the user, the queue and the open workspace. */
export class Account {
  /** @type {Workspace | null} */
  workspace = null;

  #saveUser;
  #disposers = [];
  #isDisposed = false;

  constructor({services, connectivity, api, user, saveUser}) {
    Object.assign(this, {services, connectivity, api, user});
    this.#saveUser = saveUser;
    this.lock = new BiometricLock(services, user.id);
    this.cache = new Cache(services.storage, user.id);
    this.changes = new ChangeFeed();
    this.memberships = new Resource(this, {
      cacheName: 'memberships',
      topics: ['membership'],
      fetchData: () =>
        fetchAllPages(params => membershipsApi.listMemberships(api, params)),
    });
    this.notifications = new NotificationStore(this);
    this.syncQueue = new SyncQueue({
      userId: user.id,
      api,
      services,
      itemTypes: ITEM_TYPES,
      onSent: item =>
        this.workspace?.changes.publish(...ITEM_TYPES[item.type].topics),
    });
    makeObservable(this, {
      user: observableRef,
      workspace: observableRef,
      setUser: action,
      openWorkspace: action,
    });
  }

  /** Reopens the last workspace from storage alone, so that the app starts offline. */
  async restore({isLaunch}) {
    await Promise.all([
      this.lock.restore({isLaunch}),
      this.memberships.restore(),
      this.syncQueue.restore(),
    ]);
    this.openWorkspace(
      (await this.cache.read(ACTIVE_MEMBERSHIP_CACHE_NAME))?.value,
    );
  }

  start() {
    const appState = AppState.addEventListener(
      'change',
      state => state === 'active' && this.refresh(),
    );
    this.#disposers = [
      () => appState.remove(),
      this.memberships.watch(),
      reaction(
        () => this.lock.isEnabled,
        () => this.reportPreferences(),
      ),
      new NotificationPresenter(this).start(),
      this.services.backgroundFetch.subscribe(this.syncQueue.flush),
      reaction(
        () => this.connectivity.isOnline,
        isOnline => isOnline && this.refresh(),
      ),
      reaction(
        () => this.memberships.data,
        () => this.openWorkspace(this.workspace?.membership.id),
      ),
    ];
    this.syncQueue.flush();
    // Offline, the stored profile stays in use.
    authApi
      .getCurrentUser(this.api)
      .then(user => this.setUser(user))
      .catch(() => {});
  }

  /** Reloads the shown data, and resolves when the queue has been tried. */
  refresh() {
    this.changes.publishAll();
    this.workspace?.changes.publishAll();
    return this.syncQueue.flush();
  }

  async setUser(user) {
    if (!this.#isDisposed) {
      this.user = user;
      await this.#saveUser(user);
    }
  }

  async updateUser(changes) {
    await this.setUser(await authApi.updateCurrentUser(this.api, changes));
  }

  async addContact(contact) {
    await this.setUser(await authApi.addContact(this.api, contact));
    // Invites to the new contact are now the user's.
    this.memberships.load();
  }

  /** Copies this phone's settings to the profile. They apply here even if that fails. */
  reportPreferences() {
    this.updateUser({
      locale: i18next.language,
      biometricEnabled: this.lock.isEnabled,
    }).catch(() => {});
  }

  /** Closes the open workspace instead if `membershipId` is not an active membership. */
  openWorkspace(membershipId) {
    const membership = this.memberships.data?.find(
      ({id, status}) => id === membershipId && status === 'active',
    );
    if (membership && membership.id === this.workspace?.membership.id) {
      this.workspace.setMembership(membership);
      return;
    }
    this.workspace?.dispose();
    this.workspace = membership ? new Workspace(this, membership) : null;
    this.cache.write(ACTIVE_MEMBERSHIP_CACHE_NAME, membership?.id ?? null);
  }

  async acceptInvite(inviteId) {
    const membership = await membershipsApi.acceptInvite(this.api, inviteId);
    this.#replaceMemberships([inviteId, membership.id], [membership]);
    this.openWorkspace(membership.id);
  }

  async declineInvite(inviteId) {
    await membershipsApi.declineInvite(this.api, inviteId);
    this.#replaceMemberships([inviteId], []);
  }

  /** Resolves with the new admin membership. */
  async createCompany(values) {
    const company = await companiesApi.createCompany(this.api, values);
    const membership = {
      id: company.membershipId,
      userId: this.user.id,
      orgId: company.id,
      orgType: 'company',
      orgName: company.name,
      role: 'admin',
      status: 'active',
      currency: company.currency,
      timeZone: company.timeZone,
    };
    this.#replaceMemberships([membership.id], [membership]);
    return membership;
  }

  dispose() {
    this.#isDisposed = true;
    this.#disposers.forEach(dispose => dispose());
    this.workspace?.dispose();
    this.syncQueue.dispose();
    this.cache.close();
  }

  #replaceMemberships(removedIds, added) {
    const kept = this.memberships.data.filter(
      ({id}) => !removedIds.includes(id),
    );
    this.memberships.setData([...kept, ...added]);
  }
}
