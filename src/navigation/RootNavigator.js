import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useAccount, useWorkspace} from '../hooks';
import {useColors, useIsDark} from '../theme';
import {NotificationRouter} from './NotificationRouter';
import {
  ACCOUNT_SCREENS,
  SIGNED_OUT_SCREENS,
  WORKSPACE_SCREENS,
} from './screens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, animation: 'slide_from_right'};

/** The app remounts it for each account and workspace, which resets all screens. */
export const RootNavigator = () => {
  const colors = useColors();
  const account = useAccount();
  const workspace = useWorkspace();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {...DefaultTheme.colors, ...colors, card: colors.surface},
  };
  const signedInScreens = workspace ? WORKSPACE_SCREENS : ACCOUNT_SCREENS;
  const screens = account ? signedInScreens : SIGNED_OUT_SCREENS;

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {account && isReady && <NotificationRouter />}
    </NavigationContainer>
  );
};
