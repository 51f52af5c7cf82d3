import type { ReactNode } from 'react';
import type { LineChartRenderer } from 'react-native-chart-kit/v2';
import type { Sheet } from '../viewport/sheet';

import { createContext, memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { colorOf } from './ink';
import { KIT_PADDING, kitProps } from './kitProps';
import { Shapes } from './Shapes';

const SheetContext = createContext<(Sheet & { left: number }) | null>(null);

/** Puts the sheet's shapes into chart-kit's own SVG, because Android keeps a bitmap for each SVG. */
function Surface({ children }: { children?: ReactNode }) {
  const sheet = useContext(SheetContext);
  return (
    sheet && (
      <Svg width={Math.ceil(sheet.width)} height={sheet.height}>
        <Shapes shapes={sheet.under} />
        <G testID="lines" transform={`translate(${sheet.left - KIT_PADDING.left} ${-KIT_PADDING.top})`}>
          {children}
        </G>
        <Shapes shapes={sheet.over} />
      </Svg>
    )
  );
}

const Nothing = () => null;

/** Of all that chart-kit can draw, this keeps the lines. */
const LINES_ONLY: LineChartRenderer = {
  Surface,
  Layer: ({ name, children }: { name: string; children?: ReactNode }) => (name === 'data' ? children : null),
  Group: G,
  Path,
  Line,
  Circle,
  Rect: Nothing,
  Defs: Nothing,
  Text: Nothing,
  capabilities: { text: false, gradients: false },
};

/** Draws a sheet: its lines with chart-kit, between the shapes under and over them. */
export const SheetView = memo(function SheetView({ sheet }: { sheet: Sheet }) {
  const theme = useTheme();
  const { left, props } = kitProps(sheet, (ink) => colorOf(ink, theme));
  return (
    <View aria-hidden style={[styles.sheet, { width: sheet.width, height: sheet.height }]}>
      <SheetContext value={{ ...sheet, left }}>
        <LineChart {...props} renderer={LINES_ONLY} />
      </SheetContext>
    </View>
  );
});

const styles = StyleSheet.create({ sheet: { overflow: 'hidden', pointerEvents: 'none' } });
