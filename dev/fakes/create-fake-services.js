import {createFakeBackgroundFetch} from './background-fetch';
import {createFakeBiometrics} from './biometrics';
import {createFakeCrashReporter} from './crash-reporter';
import {FakeDatePicker} from './DatePicker';
import {createFakeDocumentPicker} from './document-picker';
import {createFakeLinks} from './links';
import {createFakeLocationService} from './location';
import {createFakeMapView} from './MapView';
import {createFakeNetwork} from './network';
import {createFakeNotifications} from './notifications';
import {createFakePhotos} from './photos';
import {createFakePush} from './push';
import {createFakeSharing} from './sharing';
import {createFakeTokenStorage} from './token-storage';

/** The counterpart of the `services` in index.js, for the preview and for Jest. */
export const createFakeServices = ({
  apiUrl,
  sendRequest,
  serverPush,
  storage,
  persistence,
}) => {
  const links = createFakeLinks(persistence);
  return {
    apiUrl,
    backgroundFetch: createFakeBackgroundFetch(),
    biometrics: createFakeBiometrics(persistence),
    crashReporter: createFakeCrashReporter(persistence),
    DatePicker: FakeDatePicker,
    documentPicker: createFakeDocumentPicker(),
    generateId: () => globalThis.crypto.randomUUID(),
    links,
    location: createFakeLocationService(links, persistence),
    MapView: createFakeMapView(persistence),
    network: createFakeNetwork(sendRequest, persistence),
    notifications: createFakeNotifications(persistence),
    photos: createFakePhotos(persistence),
    push: createFakePush(serverPush),
    sharing: createFakeSharing(),
    storage,
    tokenStorage: createFakeTokenStorage(persistence),
  };
};
