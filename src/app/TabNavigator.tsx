import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParams } from '../navigation/routes';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { renderScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';
import { useDirectionSync } from './useDirectionSync';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  useDirectionSync();
  return (
    <Tabs.Navigator
      screenLayout={renderScreenErrorBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
    >
      <Tabs.Screen name="Dashboard" getComponent={() => DashboardScreen} />
      <Tabs.Screen name="Jobs" getComponent={() => JobsScreen} />
      <Tabs.Screen name="Clients" getComponent={() => ClientsScreen} />
      <Tabs.Screen name="Search" getComponent={() => SearchScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
