import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'shelfway.session';

export const createTokenStorage = () => ({
  /** @returns {Promise<string | null>} */
  async getToken() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    // Readable while the screen is locked, because the queue also syncs in the background.
    await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearToken() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
});
