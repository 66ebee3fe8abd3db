import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import {Toolbar} from '../Screen/Screen';
import {Segments} from '../Segments/Segments';

const Tab = createMaterialTopTabNavigator();
const SCREEN_OPTIONS = {lazy: true};

const renderTabBar = ({state, descriptors, navigation}) => (
  <Toolbar>
    <Segments
      options={state.routes.map(({key, name}) => ({
        value: name,
        label: descriptors[key].options.title,
      }))}
      value={state.routes[state.index].name}
      onChange={name => navigation.navigate(name)}
    />
  </Toolbar>
);

/** Pages that the user swipes between. Each of `tabs` is `{name, title, component}`. */
export const TopTabs = ({tabs}) => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenOptions={SCREEN_OPTIONS}
    backBehavior="none">
    {tabs.map(({name, title, component}) => (
      <Tab.Screen
        key={name}
        name={name}
        component={component}
        options={{title}}
      />
    ))}
  </Tab.Navigator>
);
