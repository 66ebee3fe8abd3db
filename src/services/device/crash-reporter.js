import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

const DISABLED_REPORTER = {setUserId() {}, recordError() {}};

/** Reports nothing in a build without a Firebase configuration file. */
export const createCrashReporter = () => {
  if (getApps().length === 0) {
    return DISABLED_REPORTER;
  }
  // Also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();

  return {
    /** @param {string | null} userId */
    setUserId(userId) {
      // A failed report must not become an unhandled rejection, which would be reported again.
      setUserId(crashlytics, userId ?? '').catch(() => {});
    },

    recordError(error) {
      recordError(crashlytics, error);
    },
  };
};
