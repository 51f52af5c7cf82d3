// The app's colours. They are here, below ui/, because the exported chart page uses them too.

import { HALF_A_CENT } from './money';

const DARK_COLORS = {
  background: '#16171a',
  strong: '#eceef1',
  body: '#adb1b8',
  muted: '#8f939a',
  divider: '#26272b',
  grid: '#202124',
  field: '#242528',
  pressed: '#323335',
  accent: '#0ecb81',
  onAccent: '#10231b',
  loss: '#f6465d',
  buy: '#0ba7da',
  sell: '#fa6b67',
  warning: '#ff9800',
  accentTint: '#152e26',
  buyTint: '#15232c',
  lossTint: '#2a1a1f',
  warningTint: '#2c2317',
  ripple: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#ffffff',
  strong: '#18181b',
  body: '#3f3f46',
  muted: '#67676f',
  divider: '#e8e8ea',
  grid: '#f0f0f1',
  field: '#f3f3f4',
  pressed: '#e0e0e0',
  accent: '#087a53',
  onAccent: '#ffffff',
  loss: '#c92a45',
  buy: '#0878a0',
  sell: '#c8433f',
  warning: '#b45309',
  accentTint: '#e6f2ed',
  buyTint: '#eef6f9',
  lossTint: '#fcf0f2',
  warningTint: '#fdf5ea',
  ripple: 'rgba(0, 0, 0, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** For indicator lines and compared runs, in order. Each is also legible as text on the background. */
  series: readonly string[];
}

export const THEMES: Record<'dark' | 'light', Theme> = {
  dark: {
    isDark: true,
    colors: DARK_COLORS,
    series: ['#ff9800', '#b388ff', '#4dd0e1', '#f48fb1', '#d4e157', '#82b1ff', '#bcaaa4', '#80cbc4'],
  },
  light: {
    isDark: false,
    colors: LIGHT_COLORS,
    series: ['#b45309', '#7c3aed', '#0e7490', '#be185d', '#5f7306', '#1d4ed8', '#795548', '#0f766e'],
  },
};

/** Green for a gain, red for a loss, and plain for what rounds to nothing. */
export function pnlColor(value: number): ColorName {
  return Math.abs(value) < HALF_A_CENT ? 'strong' : value > 0 ? 'accent' : 'loss';
}
