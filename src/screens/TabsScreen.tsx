import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from './shared/routes';

import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { BuilderScreen } from './builder/BuilderScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { LearnScreen } from './learn/LearnScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { BottomBar } from './shared/BottomBar';
import { ScreenBoundary } from './shared/ScreenBoundary';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Builder: faSliders, History: faClockRotateLeft, Learn: faBookOpen, Settings: faGear };

function tabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <BottomBar
        isTabs
        items={state.routes.map(({ name }, index) => ({
          label: name,
          icon: ICONS[name as keyof TabRoutes],
          active: index === state.index ? 'accent' : undefined,
          onPress: () => navigation.navigate(name),
        }))}
      />
    </View>
  );
}

export function TabsScreen() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary pushed={false}>{children}</ScreenBoundary>}
    >
      <Tab.Screen name="Builder" component={BuilderScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
