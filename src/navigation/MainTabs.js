import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CompareScreen } from '../screens/Compare/CompareScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { ProjectSearchScreen } from '../screens/ProjectSearch/ProjectSearchScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { ShortlistScreen } from '../screens/Shortlist/ShortlistScreen';
import { TrendsScreen } from '../screens/Trends/TrendsScreen';
import { MainTabBar } from './MainTabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <MainTabBar {...props} />;

export const MainTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Search" component={ProjectSearchScreen} />
    <Tabs.Screen name="Scan" component={ScanScreen} />
    <Tabs.Screen name="Compare" component={CompareScreen} />
    <Tabs.Screen name="Shortlist" component={ShortlistScreen} />
    <Tabs.Screen name="Trends" component={TrendsScreen} />
    <Tabs.Screen name="More" component={MoreScreen} />
  </Tabs.Navigator>
);
