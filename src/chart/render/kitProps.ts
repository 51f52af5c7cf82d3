import type { LineChartProps } from 'react-native-chart-kit/v2';
import type { Ink, Sheet } from '../viewport/sheet';

/** The room that chart-kit keeps around a plot that has no labels. */
export const KIT_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };

type Row = Record<string, number | null>;

const noLabel = () => '';

/**
 * Sets chart-kit up so that one unit of either axis is one point, which lets its lines share the sheet's scales, the
 * logarithmic one included. Its plot begins `left` points from the sheet's edge.
 */
export function kitProps({ xs, strokes, width, height }: Sheet, colorOf: (ink: Ink) => string) {
  const keys = strokes.map((_, line) => `y${line}`);
  // An empty row past each edge makes the plot cover the sheet, because chart-kit clips to its own width.
  const left = Math.min(0, xs[0]) - 1;
  const right = Math.max(width, xs[xs.length - 1]) + 1;
  const data = [left, ...xs, right].map((x, index) => {
    const row: Row = { x };
    for (let line = 0; line < keys.length; line++) {
      const y = strokes[line].ys[index - 1] ?? NaN;
      row[keys[line]] = Number.isNaN(y) ? null : height - y;
    }
    return row;
  });
  const props: LineChartProps<Row> = {
    data,
    xKey: 'x',
    series: strokes.map(({ ink, thickness }, line) => ({
      yKey: keys[line],
      color: colorOf(ink),
      strokeWidth: thickness,
    })),
    width: right - left + KIT_PADDING.left + KIT_PADDING.right,
    height: height + KIT_PADDING.top + KIT_PADDING.bottom,
    yDomain: [0, height],
    connectNulls: true,
    decimation: false,
    showDots: false,
    legend: false,
    labelStrategy: 'hide',
    formatXLabel: noLabel,
    formatYLabel: noLabel,
    accessibilityLabel: '',
  };
  return { left, props };
}
