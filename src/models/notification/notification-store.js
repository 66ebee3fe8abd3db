import {actionBound, makeObservable, observableRef} from 'mobx';
import * as notificationsApi from '../../services/api/notifications';
import {PagedList} from '../data/paged-list';
import {Resource} from '../data/resource';

const TOPICS = ['notification'];
const PERMISSION_CACHE_NAME = 'hasRequestedNotificationPermission';

/** The notifications of one user, from all of the user's workspaces. */
export class NotificationStore {
  /** The tapped `{id, membershipId, orderId}`. It outlives the workspace switch that opens it. */
  tappedNotification = null;

  #account;

  constructor(account) {
    this.#account = account;
    this.unread = new Resource(account, {
      cacheName: 'unreadNotificationCount',
      topics: TOPICS,
      fetchData: () => notificationsApi.getUnreadCount(account.api),
    });
    makeObservable(this, {
      tappedNotification: observableRef,
      setTappedNotification: actionBound,
    });
  }

  get unreadCount() {
    return this.unread.data?.unreadCount ?? 0;
  }

  createList({unread}) {
    return new PagedList(this.#account, {
      cacheName: unread ? 'unreadNotifications' : 'notifications',
      topics: TOPICS,
      fetchPage: params =>
        notificationsApi.listNotifications(this.#account.api, {
          ...params,
          unread,
        }),
    });
  }

  setTappedNotification(notification) {
    this.tappedNotification = notification;
  }

  /** Never rejects: offline, the notification opens and stays unread. */
  markRead(notificationId) {
    return notificationsApi.markRead(this.#account.api, notificationId).then(
      () => this.#account.changes.publish(...TOPICS),
      () => {},
    );
  }

  /** Marks `newestId` and all older ones, so that one which has just arrived stays unread. */
  async markAllRead(newestId) {
    await notificationsApi.markReadThrough(this.#account.api, newestId);
    this.#account.changes.publish(...TOPICS);
  }

  /** Shows the system's permission prompt, once per sign-in. */
  async requestPermissionOnce() {
    const {cache, services} = this.#account;
    if (!(await cache.read(PERMISSION_CACHE_NAME))) {
      await cache.write(PERMISSION_CACHE_NAME, true);
      await services.notifications.requestPermission();
    }
  }
}
