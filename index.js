import {registerRootComponent} from 'expo';
import {randomUUID} from 'expo-crypto';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {App} from './src/App';
import {createNetworkService} from './src/services/device/network';
import {createStorage} from './src/services/device/storage';
import {createTokenStorage} from './src/services/device/token-storage';

const services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  generateId: randomUUID,
  network: createNetworkService(),
  storage: createStorage(),
  tokenStorage: createTokenStorage(),
};

const PhoneRoot = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

registerRootComponent(PhoneRoot);
