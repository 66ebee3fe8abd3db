import i18next from 'i18next';
import {listNotifications} from '../../services/api/notifications';
import {Resource} from '../data/resource';
import {describeNotification} from './notification';

// After a long absence the bell counts the rest.
const MAX_SHOWN_COUNT = 5;
const MAX_KNOWN_ID_COUNT = 50;

/** Shows each new unread notification once in the phone's notification tray. */
export class NotificationPresenter {
  #account;
  #knownIds;
  #isStopped = false;

  constructor(account) {
    this.#account = account;
    this.#knownIds = new Resource(account, {
      cacheName: 'knownNotificationIds',
      topics: ['notification'],
      fetchData: knownIds => this.#showNewNotifications(knownIds),
    });
  }

  /** @returns {() => void} A function that stops. */
  start() {
    const {backgroundFetch} = this.#account.services;
    const stopWatching = this.#knownIds.watch();
    const unsubscribe = backgroundFetch.subscribe(this.#knownIds.load);
    return () => {
      this.#isStopped = true;
      stopWatching();
      unsubscribe();
    };
  }

  /** `knownIds` is undefined after a sign-in, when nothing counts as new. */
  async #showNewNotifications(knownIds) {
    const {items} = await listNotifications(this.#account.api, {
      limit: MAX_SHOWN_COUNT,
    });
    const newItems = items.filter(({id}) => !knownIds?.includes(id));
    if (knownIds && !this.#isStopped) {
      for (const item of newItems.filter(({readAt}) => !readAt).reverse()) {
        await this.#showNotification(item);
      }
    }
    const ids = [...newItems.map(({id}) => id), ...(knownIds ?? [])];
    return ids.slice(0, MAX_KNOWN_ID_COUNT);
  }

  #showNotification(notification) {
    const {id, membershipId, orderId} = notification;
    const {title, body} = describeNotification(notification);
    if (notification.type === 'invite_received') {
      this.#account.changes.publish('membership');
    }
    return this.#account.services.notifications.show({
      id,
      title,
      body,
      data: {id, membershipId, ...(orderId && {orderId})},
      channelName: i18next.t('notifications.channel'),
    });
  }
}
