import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { SearchRow } from '../../engine/search/search';
import type { Axis } from '../../optimizer/axes';
import type { Cells, Size } from '../../optimizer/mapShapes';

import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Text as SvgText } from 'react-native-svg';

import { formatValue } from '../../optimizer/axes';
import { labelledPlaces } from '../../optimizer/mapShapes';
import { COLUMN_WIDTH, useFrame } from '../../ui/Frame';
import { FONTS, GUTTER, useTheme } from '../../ui/theme';

export interface MapProps {
  cells: Cells;
  across: Axis;
  winner: SearchRow;
  /** What the map shows, for screen readers. The table reaches every cell without it. */
  summary: string;
  onPick(row: SearchRow): void;
}

interface MapFrameProps extends Omit<MapProps, 'winner'> {
  plot: Size & { left: number };
  sideLabels: readonly { text: string; at: number }[];
  children: ReactNode;
}

const TOP = 5;
const FOOT = 20;
const DIGIT_WIDTH = 7;

const widthOf = (labels: readonly string[]) => DIGIT_WIDTH * Math.max(...labels.map((label) => label.length));

/** An axis's longest label is at one of its ends, or next to one. */
export const endLabels = (axis: Axis) =>
  [...axis.values.slice(0, 2), ...axis.values.slice(-2)].map((value) => formatValue(axis, value));

/** Where the plot lies, right of the longest of `sideLabels`. */
export function usePlotSpan(sideLabels: readonly string[]) {
  const left = GUTTER + widthOf(sideLabels) + 7;
  return { left, width: Math.min(useFrame().width, COLUMN_WIDTH) - left - GUTTER };
}

/** The axes round a map. A tap picks the setting under the finger. */
export function MapFrame({ cells, across, summary, onPick, plot, sideLabels, children }: MapFrameProps) {
  const { left, width, height } = plot;
  const type = { fill: useTheme().colors.muted, fontSize: 11, fontFamily: FONTS.regular };
  const pressed = useRef<SearchRow>(undefined);
  const labelWidth = widthOf(endLabels(across));
  const footLabels = labelledPlaces(across.values.length, width, labelWidth + 26).filter(
    ({ at }) => at + labelWidth / 2 < width + GUTTER,
  );

  function press({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const line = cells[Math.floor(((locationY - TOP) / height) * cells.length)];
    pressed.current = line?.[Math.floor(((locationX - left) / width) * line.length)];
  }

  return (
    <Pressable
      role="img"
      aria-label={summary}
      tabIndex={-1}
      onPressIn={press}
      onPress={() => pressed.current && onPick(pressed.current)}
    >
      <View style={styles.drawing}>
        <Svg width={left + width + GUTTER} height={TOP + height + FOOT}>
          <G transform={`translate(${left} ${TOP})`}>
            {children}
            {sideLabels.map(({ text, at }) => (
              <SvgText key={at} x={-7} y={at + 3} textAnchor="end" {...type}>
                {text}
              </SvgText>
            ))}
            {footLabels.map(({ place, at }) => (
              <SvgText key={place} x={at} y={height + 14} textAnchor="middle" {...type}>
                {formatValue(across, across.values[place])}
              </SvgText>
            ))}
          </G>
        </Svg>
      </View>
    </Pressable>
  );
}

// A touch is located within the view that it lands on, which must be the frame and not a shape.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
