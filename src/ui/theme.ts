import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { Theme } from '../format/palette';

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from '../format/palette';

export type { ColorName, Theme } from '../format/palette';
export { pnlColor, THEMES } from '../format/palette';

export const GUTTER = 16;
export const TOUCH_SIZE = 44;
export const RADIUS = { tag: 2, chip: 4, field: 6, sheet: 12 } as const;

/** Each weight is a family of its own, which is the one way of naming them that iOS and Android share. */
export const FONTS = { regular: 'Inter-Regular', medium: 'Inter-Medium', bold: 'Inter-SemiBold' } as const;

/** Text follows the device's size setting up to this factor. */
export const MAX_FONT_SCALE = 1.5;

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Gives a hook for a style sheet, built once for each theme. */
export function makeStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Theme['colors']) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? (StyleSheet.create(build(theme.colors)) as T);
    sheets.set(theme, sheet);
    return sheet;
  };
}
