import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that either platform accepts.
const FETCH_INTERVAL_MINUTES = 15;

const runTask = async (taskId, task) => {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

export const createBackgroundFetch = () => {
  const listeners = new Set();
  const runListeners = () =>
    Promise.allSettled([...listeners].map(async listener => listener()));

  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    taskId => runTask(taskId, runListeners),
    taskId => BackgroundFetch.finish(taskId),
    // Rejects when the user has switched off Background App Refresh on iOS.
  ).catch(() => {});

  return {
    /**
     * @param {() => Promise<void>} listener Has about 30 seconds.
     * @returns {() => void} A function that unsubscribes.
     */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Android runs `task` when the app has been terminated, so nothing has subscribed yet.
     * @param {(runListeners: () => Promise<void>) => Promise<void>} task
     */
    registerHeadlessTask(task) {
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout
          ? BackgroundFetch.finish(taskId)
          : runTask(taskId, () => task(runListeners)),
      );
    },
  };
};
