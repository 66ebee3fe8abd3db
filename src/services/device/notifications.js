import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {ANDROID_NOTIFICATION} from './android-notification';
import {TRACKING_NOTIFICATION_ID} from './foreground-service';
import {createPressDispatcher} from './press-dispatcher';

const isAuthorized = ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// On Android, notifee reads a text as HTML, and a shop's name can contain anything.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

export const createNotifications = () => {
  const {dispatchPress, onPress} = createPressDispatcher();
  // Android can report the tap that launched the app both as an event and as the initial one.
  const pressedIds = new Set();

  const handlePress = ({id, data = {}}) => {
    if (id !== TRACKING_NOTIFICATION_ID && !pressedIds.has(id)) {
      pressedIds.add(id);
      dispatchPress(data);
    }
  };
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    checkPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),

    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),

    /** Replaces the notification with the same `id`. The values of `data` are strings. */
    async show({id, title, body, data = {}, channelName}) {
      const channelId = await notifee.createChannel({
        id: 'updates',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      pressedIds.delete(id);
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {...ANDROID_NOTIFICATION, channelId},
        ios: {sound: 'default'},
      });
    },

    /** Leaves the notification of a running foreground service. */
    cancelAll: () => notifee.cancelDisplayedNotifications(),

    /**
     * Also delivers a tap made before subscribing, such as the one that launched the app.
     * @param {(data: Record<string, string>) => void} listener
     * @returns {() => void} A function that unsubscribes.
     */
    onPress(listener) {
      // iOS reports the launching tap as an event.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => initial && handlePress(initial.notification));
      }
      return onPress(listener);
    },
  };
};
