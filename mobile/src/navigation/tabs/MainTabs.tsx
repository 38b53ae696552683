import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorBoundary, TabBar, type TabItem, useKeyboardOpen } from '../../components/common';
import { useUnread } from '../../hooks/useUnread';
import { usePreferences } from '../../hooks/useStore';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { WelcomeScreen } from '../../screens/home/WelcomeScreen';
import { LibraryScreen } from '../../screens/library/LibraryScreen';
import { SocialScreen } from '../../screens/social/SocialScreen';
import { StoreScreen } from '../../screens/store/StoreScreen';
import { shellStrings } from '../../strings/shell';
import type { TabRoutes } from '../routes/shell';
import { toolsTabScreens } from '../stacks';
import { ScreenStack } from '../stacks/ScreenStack';

const Tabs = createBottomTabNavigator<TabRoutes>();
const labels = shellStrings.tabs;

const tabs: TabItem[] = [
  { key: 'Home', label: labels.home, icon: 'home-outline', activeIcon: 'home' },
  { key: 'Library', label: labels.library, icon: 'library-outline', activeIcon: 'library' },
  { key: 'Store', label: labels.store, icon: 'storefront-outline', activeIcon: 'storefront' },
  { key: 'Social', label: labels.social, icon: 'people-outline', activeIcon: 'people' },
  { key: 'ToolsTab', label: labels.tools, icon: 'calculator-outline', activeIcon: 'calculator' },
];

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const unreadChats = useUnread('chats');
  if (useKeyboardOpen()) return null;

  function select(name: string): void {
    const route = state.routes.find((each) => each.name === name);
    // A tab's stack hears this, and returns to its first screen on a second press.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  }

  const marked = tabs.map((tab) => ({ ...tab, dot: tab.key === 'Social' && unreadChats > 0 }));
  return <TabBar tabs={marked} active={state.routeNames[state.index] ?? 'Home'} onSelect={select} />;
}

const ToolsStack = (): ReactElement => <ScreenStack first="Tools" screens={toolsTabScreens} />;

export function MainTabs(): ReactElement {
  if (!usePreferences().welcomed) return <WelcomeScreen />;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Store" component={StoreScreen} />
      <Tabs.Screen name="Social" component={SocialScreen} />
      <Tabs.Screen name="ToolsTab" component={ToolsStack} />
    </Tabs.Navigator>
  );
}
