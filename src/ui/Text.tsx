import type { TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme';

import { Text as NativeText, StyleSheet } from 'react-native';

import { FONTS, MAX_FONT_SCALE, useTheme } from './theme';

const variants = StyleSheet.create({
  axis: { fontSize: 11, lineHeight: 14, fontFamily: FONTS.regular },
  caption: { fontSize: 11, lineHeight: 16, fontFamily: FONTS.bold, letterSpacing: 0.5, textTransform: 'uppercase' },
  small: { fontSize: 12, lineHeight: 17, fontFamily: FONTS.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.bold },
  reading: { fontSize: 15, lineHeight: 23, fontFamily: FONTS.regular },
  title: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.bold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: FONTS.bold },
  hero: { fontSize: 32, lineHeight: 40, fontFamily: FONTS.bold },
});

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

const USUAL_COLOR: Record<keyof typeof variants, ColorName> = {
  axis: 'muted',
  caption: 'muted',
  small: 'muted',
  body: 'body',
  reading: 'body',
  label: 'strong',
  title: 'strong',
  heading: 'strong',
  hero: 'strong',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
  /** Digits of equal width, for numbers that line up or change. */
  figures?: boolean;
}

export function Text({ variant = 'body', color, weight, align, figures, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' ? 1.1 : MAX_FONT_SCALE}
      {...props}
      style={[
        variants[variant],
        { color: colors[color ?? USUAL_COLOR[variant]], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        figures && styles.figures,
        style,
      ]}
    />
  );
}
