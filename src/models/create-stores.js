import {autorun} from 'mobx';
import {createApiClient} from '../services/api/client';
import {checkHealth} from '../services/api/health';
import {ConnectivityStore} from './connectivity/connectivity-store';
import {LanguageStore} from './language/language-store';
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
  const language = new LanguageStore(services.storage);
  const session = new SessionStore({services, api, connectivity, language});
  const stopReportingUserId = autorun(() =>
    services.crashReporter.setUserId(session.account?.user.id ?? null),
  );

  return {
    services,
    connectivity,
    language,
    session,
    dispose() {
      stopReportingUserId();
      session.dispose();
      connectivity.dispose();
    },
  };
};
