import type { Routes } from './shared/routes';

import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { OverlayHost } from '../ui/Overlay';
import { useTheme } from '../ui/theme';
import { CompareScreen } from './compare/CompareScreen';
import { ArticleScreen } from './learn/ArticleScreen';
import { OptimizeResultsScreen } from './optimize/OptimizeResultsScreen';
import { OptimizeSetupScreen } from './optimize/OptimizeSetupScreen';
import { ResultScreen } from './result/ResultScreen';
import { AboutScreen } from './settings/AboutScreen';
import { BOTTOM_BAR_HEIGHT } from './shared/BottomBar';
import { FirstLaunch } from './shared/DisclaimerSheet';
import { InfoProvider } from './shared/Info';
import { QuestionDialog } from './shared/QuestionDialog';
import { ScreenBoundary } from './shared/ScreenBoundary';
import { ToastBar } from './shared/ToastBar';
import { TabsScreen } from './TabsScreen';
import { TradeScreen } from './trade/TradeScreen';

const Stack = createNativeStackNavigator<Routes>();

/** The Builder has Run and Optimize above the tabs. */
const BUILDER_BUTTONS_HEIGHT = 52;

const screens = (
  <Stack.Navigator
    screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    screenLayout={({ route, children }) => <ScreenBoundary pushed={route.name !== 'Tabs'}>{children}</ScreenBoundary>}
  >
    <Stack.Screen name="Tabs" component={TabsScreen} />
    <Stack.Screen name="Result" component={ResultScreen} getId={({ params }) => params.runId} />
    <Stack.Screen name="Trade" component={TradeScreen} />
    <Stack.Screen name="Compare" component={CompareScreen} />
    <Stack.Screen name="OptimizeSetup" component={OptimizeSetupScreen} />
    <Stack.Screen name="OptimizeResults" component={OptimizeResultsScreen} />
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Navigator>
);

export function Navigator() {
  const { isDark, colors } = useTheme();
  const container = useNavigationContainerRef<Routes>();
  const [route, setRoute] = useState<string | undefined>('Builder');
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [isDark, colors],
  );
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => setRoute(container.getCurrentRoute()?.name)}
    >
      <OverlayHost>
        <InfoProvider>{screens}</InfoProvider>
        <FirstLaunch />
        <QuestionDialog />
        <ToastBar clearance={BOTTOM_BAR_HEIGHT + 14 + (route === 'Builder' ? BUILDER_BUTTONS_HEIGHT : 0)} />
      </OverlayHost>
    </NavigationContainer>
  );
}
