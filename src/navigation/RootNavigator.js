import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useColors, useIsDark} from '../theme';
import {NotificationRouter} from './NotificationRouter';
import {SCREENS_BY_STAGE} from './screens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, animation: 'slide_from_right'};

/** The app remounts it for each session `stage` and workspace, which resets all screens. */
export const RootNavigator = ({stage}) => {
  const colors = useColors();

  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {...DefaultTheme.colors, ...colors, card: colors.surface},
  };
  const canOpenNotifications = stage === 'workspace' || stage === 'noWorkspace';

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {canOpenNotifications && isReady && <NotificationRouter />}
    </NavigationContainer>
  );
};
