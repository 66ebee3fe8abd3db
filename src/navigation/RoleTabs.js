import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useWorkspace} from '../hooks';
import {TabBar} from './TabBar';
import {TABS, TAB_NAMES_BY_ROLE} from './tabs';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = {headerShown: false};
const renderTabBar = props => <TabBar {...props} />;

export const RoleTabs = () => {
  const {role} = useWorkspace().membership;
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {TAB_NAMES_BY_ROLE[role].map(name => (
        <Tab.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tab.Navigator>
  );
};
