import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that either platform accepts.
const FETCH_INTERVAL_MINUTES = 15;

const runTasks = async (taskId, tasks) => {
  await Promise.allSettled(tasks.map(async task => task()));
  BackgroundFetch.finish(taskId);
};

export const createBackgroundFetch = () => {
  const listeners = new Set();

  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    taskId => runTasks(taskId, [...listeners]),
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

    /** Android runs `task` instead of the listeners after the app was terminated. */
    registerHeadlessTask(task) {
      BackgroundFetch.registerHeadlessTask(({taskId, timeout}) =>
        runTasks(taskId, timeout ? [] : [task]),
      );
    },
  };
};
