import {createApiClient} from '../services/api/client';
import {checkHealth} from '../services/api/health';
import {ConnectivityStore} from './connectivity/connectivity-store';
import {SessionStore} from './session/session-store';

export const createStores = services => {
  const api = createApiClient({
    apiUrl: services.apiUrl,
    httpAdapter: services.network.httpAdapter,
    onResult: error => connectivity.recordResult(error),
  });
  // The probe's outcome arrives through `onResult`.
  const connectivity = new ConnectivityStore(services.network, () =>
    checkHealth(api).catch(() => {}),
  );
  const session = new SessionStore({services, api, connectivity});

  return {
    services,
    connectivity,
    session,
    dispose() {
      session.dispose();
      connectivity.dispose();
    },
  };
};
