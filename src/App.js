import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ErrorBoundary, ToastHost} from './components';
import {
  AccountContext,
  StoresContext,
  WorkspaceContext,
  useStores,
} from './hooks';
import './locales/i18n';
import {createStores} from './models/create-stores';
import {LiveUpdates} from './models/live/live-updates';
import {RootNavigator} from './navigation/RootNavigator';
import {ThemeProvider, createStyles, useIsDark} from './theme';

const SessionGate = observer(() => {
  const {session, services} = useStores();
  const {isRestored, account, stage} = session;
  const workspace = stage === 'workspace' ? account.workspace : null;
  // Started here, because Android's headless task has an account and needs no socket.
  useEffect(
    () => (account ? new LiveUpdates(account).start() : undefined),
    [account],
  );
  return isRestored ? (
    <AccountContext value={account}>
      <WorkspaceContext value={workspace}>
        <ErrorBoundary crashReporter={services.crashReporter}>
          <RootNavigator
            key={workspace?.membership.id ?? stage}
            stage={stage}
          />
        </ErrorBoundary>
      </WorkspaceContext>
    </AccountContext>
  ) : null;
});

const AppRoot = ({services}) => {
  const styles = useStyles();
  const [stores, setStores] = useState(null);

  useEffect(() => {
    const newStores = createStores(services);
    newStores.session.restore();
    setStores(newStores);
    return newStores.dispose;
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <StoresContext value={stores}>{stores && <SessionGate />}</StoresContext>
      <ToastHost />
    </GestureHandlerRootView>
  );
};

/** `services` holds the adapters for everything native: real on a phone, fake in dev/. */
export const App = ({services}) => (
  <ThemeProvider>
    <AppRoot services={services} />
  </ThemeProvider>
);

const useStyles = createStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
