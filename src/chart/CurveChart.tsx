export interface Curve {
  label: string;
  color: string;
  /** Rising, and unevenly spaced. Each curve has times of its own. */
  time: readonly number[];
  values: readonly number[];
  /** `area` is filled to zero, and `thin` is a benchmark behind the others. */
  style?: 'area' | 'thin';
}

export interface CurveChartProps {
  curves: readonly Curve[];
  /** The whole height, axes included. */
  height: number;
  /** Writes a value on the axis. */
  format(value: number): string;
  dividerTime?: number;
  /** What the chart shows, for screen readers. */
  summary: string;
}

/** Amounts over time around a zero line: cumulative P/L, drawdown, compared runs. The caller draws the legend. */
export function CurveChart(_props: CurveChartProps) {
  return null;
}
