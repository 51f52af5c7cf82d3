import type { Services } from './services';
import type { Settings } from './storage/preferences';

import { useStore } from '@nanostores/react';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from './screens/Navigator';
import { createAppState } from './state/appState';
import { AppContext } from './state/context';
import { Frame, layout } from './ui/Frame';
import { THEMES } from './ui/theme';
import { ThemeProvider } from './ui/ThemeProvider';

interface AppProps {
  services: Services;
  /** Lets the system's own pickers and bars follow the chosen appearance. */
  onAppearance?(appearance: Settings['appearance']): void;
}

export function App({ services, onAppearance }: AppProps) {
  const [app] = useState(() => createAppState(services));
  const [isLoaded, setLoaded] = useState(false);
  const { appearance } = useStore(app.settings.$settings);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[appearance === 'system' ? system : appearance];

  useEffect(() => {
    void app.load().then(() => setLoaded(true));
  }, [app]);

  useEffect(() => {
    if (isLoaded) onAppearance?.(appearance);
  }, [isLoaded, appearance, onAppearance]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <AppContext value={app}>
          <Frame>
            <ThemeProvider theme={theme}>{isLoaded && <Navigator />}</ThemeProvider>
          </Frame>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
