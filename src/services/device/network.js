import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export const createNetworkService = () => {
  // The default reachability probe calls a Google address.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // Expo's global fetch cannot upload a file by its URI; XMLHttpRequest can.
    httpAdapter: 'xhr',

    /**
     * Calls `listener` with the current state and after each change.
     * @param {(isConnected: boolean) => void} listener
     * @returns {() => void} A function that unsubscribes.
     */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
