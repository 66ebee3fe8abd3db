import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, userEvent} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ToastHost} from '../src/components';
import {AccountContext, StoresContext, WorkspaceContext} from '../src/hooks';
import {SCREENS_BY_STAGE} from '../src/navigation/screens';
import {createTestStores} from './create-test-stores';

const Stack = createNativeStackNavigator();
const ALL_SCREENS = Object.assign({}, ...Object.values(SCREENS_BY_STAGE));

/**
 * Renders one screen, from which the user can navigate to all others. `options` is
 * `{role, routes, params, prepare}`; `prepare` receives the test stores before the first render.
 */
export const renderScreen = async (
  ScreenComponent,
  {params, prepare, ...options} = {},
) => {
  const context = await createTestStores(options);
  await prepare?.(context);
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <StoresContext value={context.stores}>
        <AccountContext value={context.account}>
          <WorkspaceContext value={context.workspace}>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen
                  name="Subject"
                  component={ScreenComponent}
                  initialParams={params}
                />
                {Object.entries(ALL_SCREENS).map(([name, component]) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </WorkspaceContext>
        </AccountContext>
      </StoresContext>
      <ToastHost />
    </GestureHandlerRootView>,
  );
  // Lets the screen's first requests finish.
  await act(async () => {});
  return {...context, navigation, user: userEvent.setup()};
};
