import type { ReactNode } from 'react';
import type { MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { FONTS, ThemeContext } from './theme';

function paperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const flat = colors.background;
  return {
    ...base,
    roundness: 1.5,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: flat,
      surface: flat,
      surfaceVariant: colors.field,
      onSurface: colors.strong,
      onSurfaceVariant: colors.body,
      outline: colors.pressed,
      outlineVariant: colors.divider,
      error: colors.loss,
      backdrop: colors.scrim,
      elevation: { level0: 'transparent', level1: flat, level2: flat, level3: flat, level4: flat, level5: flat },
    },
  };
}

export function ThemeProvider({ theme, children }: { theme: Theme; children: ReactNode }) {
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={useMemo(() => paperTheme(theme), [theme])}>{children}</PaperProvider>
    </ThemeContext>
  );
}
