import '@expo/metro-runtime';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import i18next from 'i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {App} from '../src/App';
import {PushService} from '../src/services/push/push-service';
import {createFakeServices} from './fakes/create-fake-services';
import {ControlPanel} from './preview/ControlPanel';
import {setFontScale} from './preview/font-scale';
import {getNativeProps} from './preview/native-props';

// The status bar and home indicator of a typical phone.
const PHONE_INSETS = {top: 40, bottom: 20, left: 0, right: 0};
const FONTS = {
  'Inter-Regular': require('../src/assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../src/assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../src/assets/fonts/Inter-Bold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

const services = createFakeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sendRequest: axios.getAdapter('xhr'),
  serverPush: new PushService(process.env.EXPO_PUBLIC_API_URL),
  storage: createAsyncStorage('shelfway'),
  persistence: window.localStorage,
});
// The end-to-end tests drive and inspect the app through these globals.
Object.assign(window, {
  fakeServices: services,
  getNativeProps,
  hideToast: Toast.hide,
  i18next,
  setFontScale,
});

const PreviewRoot = () => {
  const [areFontsLoaded] = useFonts(FONTS);
  return (
    <SafeAreaInsetsContext.Provider value={PHONE_INSETS}>
      {areFontsLoaded && <App services={services} />}
      <ControlPanel services={services} />
    </SafeAreaInsetsContext.Provider>
  );
};

registerRootComponent(PreviewRoot);
