import {registerRootComponent} from 'expo';
import {randomUUID} from 'expo-crypto';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {App} from './src/App';
import {runHeadlessSync} from './src/models/sync/headless-sync';
import {createBackgroundFetch} from './src/services/device/background-fetch';
import {createBiometrics} from './src/services/device/biometrics';
import {createCrashReporter} from './src/services/device/crash-reporter';
import {DatePicker} from './src/services/device/DatePicker';
import {createDocumentPicker} from './src/services/device/document-picker';
import {createLinks} from './src/services/device/links';
import {createLocationService} from './src/services/device/location';
import {createMapView} from './src/services/device/MapView';
import {createNetworkService} from './src/services/device/network';
import {createNotifications} from './src/services/device/notifications';
import {createPhotos} from './src/services/device/photos';
import {createSharing} from './src/services/device/sharing';
import {createStorage} from './src/services/device/storage';
import {createTokenStorage} from './src/services/device/token-storage';
import {PushService} from './src/services/push/push-service';

const services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  backgroundFetch: createBackgroundFetch(),
  biometrics: createBiometrics(),
  crashReporter: createCrashReporter(),
  DatePicker,
  documentPicker: createDocumentPicker(),
  generateId: randomUUID,
  links: createLinks(),
  location: createLocationService(),
  MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  network: createNetworkService(),
  notifications: createNotifications(),
  photos: createPhotos(),
  push: new PushService(process.env.EXPO_PUBLIC_API_URL),
  sharing: createSharing(),
  storage: createStorage(),
  tokenStorage: createTokenStorage(),
};

services.backgroundFetch.registerHeadlessTask(runListeners =>
  runHeadlessSync(services, runListeners),
);

const PhoneRoot = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

registerRootComponent(PhoneRoot);
