import type { ReactElement } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import PlacesScreen from '@app/features/places/screens/PlacesScreen';
import HomeScreen from '@app/screens/home/HomeScreen';
import SettingsScreen from '@app/screens/settings/SettingsScreen';
import type { TabRoutes } from '@app/routes';

import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export default TabNavigator;
