import type { ReactNode } from 'react';
import type { ColorName } from '../../../ui/theme';

import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { COLUMN_WIDTH, useFrame } from '../../../ui/Frame';
import { FONTS, GUTTER, useTheme } from '../../../ui/theme';

/** The width between an article's gutters. */
export function useDrawingWidth(): number {
  return Math.min(useFrame().width, COLUMN_WIDTH) - 2 * GUTTER;
}

/** A canvas for a diagram. `summary` says what it shows, for screen readers. */
export function Drawing({ height, summary, children }: { height: number; summary: string; children: ReactNode }) {
  return (
    <View accessible role="img" aria-label={summary} style={styles.drawing}>
      <Svg width={useDrawingWidth()} height={height}>
        {children}
      </Svg>
    </View>
  );
}

interface LabelProps {
  x: number;
  /** The middle of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
}

export function Label({ x, y, text, anchor = 'start', color = 'body' }: LabelProps) {
  return (
    <SvgText
      x={x}
      y={y + 4}
      textAnchor={anchor}
      fill={useTheme().colors[color]}
      fontFamily={FONTS.medium}
      fontSize={12}
    >
      {text}
    </SvgText>
  );
}

/** A dashed line along one price. */
export function Level({ from, to, y, color = 'muted' }: { from: number; to: number; y: number; color?: ColorName }) {
  return <Line x1={from} x2={to} y1={y} y2={y} stroke={useTheme().colors[color]} strokeDasharray="3 3" />;
}

export const CANDLE_WIDTH = 14;

/** `ys` are the heights of its open, high, low and close. */
export function CandleShape({ x, ys: [open, high, low, close] }: { x: number; ys: readonly number[] }) {
  const color = useTheme().colors[close <= open ? 'accent' : 'loss'];
  return (
    <>
      <Line x1={x} x2={x} y1={high} y2={low} stroke={color} strokeWidth={1.5} />
      <Rect
        x={x - CANDLE_WIDTH / 2}
        y={Math.min(open, close)}
        width={CANDLE_WIDTH}
        height={Math.abs(close - open)}
        rx={1}
        fill={color}
      />
    </>
  );
}

const styles = StyleSheet.create({ drawing: { marginHorizontal: GUTTER } });
