import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {AppState} from 'react-native';
import {ANDROID_NOTIFICATION} from './android-notification';

export const TRACKING_NOTIFICATION_ID = 'tracking';

/** The Android service that keeps location updates coming while the app is in the background. */
export const createForegroundService = () => {
  let appStateSubscription = null;
  let displayRequest = null;
  const taskResolvers = [];

  // React Native keeps its timers running in the background until this task resolves.
  notifee.registerForegroundService(async () => {
    if (displayRequest) {
      await new Promise(resolve => taskResolvers.push(resolve));
    }
  });

  const displayNotification = async ({title, body}) => {
    const channelId = await notifee.createChannel({
      id: 'tracking',
      name: title,
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: TRACKING_NOTIFICATION_ID,
      title,
      body,
      android: {
        ...ANDROID_NOTIFICATION,
        channelId,
        ongoing: true,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      },
    });
  };

  return {
    /** Android starts a location service only for a visible app, so this waits until it is. */
    start(text) {
      const displayIfActive = appState => {
        if (appState === 'active') {
          appStateSubscription.remove();
          displayRequest = displayNotification(text);
        }
      };
      appStateSubscription?.remove();
      appStateSubscription = AppState.addEventListener(
        'change',
        displayIfActive,
      );
      displayIfActive(AppState.currentState);
      return displayRequest;
    },

    async stop() {
      appStateSubscription?.remove();
      if (displayRequest) {
        await Promise.allSettled([displayRequest]);
        displayRequest = null;
        taskResolvers.splice(0).forEach(resolve => resolve());
        await notifee.stopForegroundService();
      }
    },
  };
};
