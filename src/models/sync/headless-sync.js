import '../../locales/i18n';
import {createStores} from '../create-stores';

/** Restores the session without a screen, runs the background work, and closes it again. */
export const runHeadlessSync = async (services, runListeners) => {
  const stores = createStores(services);
  try {
    await stores.session.restore();
    await runListeners();
  } finally {
    stores.dispose();
  }
};
