import type { Shape, Sheet, Stroke, Tick } from './sheet';

import { backdrop } from './paneScene';
import { bandPath, dotsPath, horizontalsPath } from './paths';
import { timeTicks } from './timeTicks';
import { extentOfValues, fitScale, joinExtents, valueTicks } from './valueScale';

export interface Curve {
  label: string;
  color: string;
  /** Rising, and unevenly spaced. Each curve has times of its own. */
  time: readonly number[];
  values: readonly number[];
  /** `area` is filled to zero, and `thin` is a benchmark behind the others. */
  style?: 'area' | 'thin';
}

interface CurveOptions {
  width: number;
  height: number;
  textScale: number;
  format(value: number): string;
  dividerTime?: number;
}

const COLUMN_POINTS = 2;
const MARGIN_POINTS = 8;
const INSET_POINTS = 3;
const THICKNESS = { thin: 1, area: 1.3, line: 1.7 };

/** Two values for each column, its lowest and highest in the order they came. NaN fills what is left. */
function intoColumns({ time, values }: Curve, columnOf: (time: number) => number, columns: number): number[] {
  const slots = new Array<number>(2 * columns).fill(NaN);
  for (let first = 0, next = 0; first < time.length; first = next) {
    const column = columnOf(time[first]);
    let [lowest, highest] = [first, first];
    for (next = first + 1; next < time.length && columnOf(time[next]) === column; next++) {
      if (values[next] < values[lowest]) lowest = next;
      if (values[next] >= values[highest]) highest = next;
    }
    slots[2 * column] = values[Math.min(lowest, highest)];
    if (lowest !== highest) slots[2 * column + 1] = values[Math.max(lowest, highest)];
  }
  return slots;
}

/** Curves with times of their own, on one time axis and one value axis that includes zero. */
export function curveScene(curves: readonly Curve[], { width, height, textScale, format, dividerTime }: CurveOptions) {
  const times = joinExtents(curves.map(({ time }) => extentOfValues(time)));
  const shareOf = (time: number) => (times.high > times.low ? (time - times.low) / (times.high - times.low) : 0.5);
  const inner = width - INSET_POINTS;
  const xOf = (time: number) => shareOf(time) * inner;
  const columns = Math.max(1, Math.round(inner / COLUMN_POINTS));
  const columnOf = (time: number) => Math.min(columns - 1, Math.floor(shareOf(time) * columns));
  const xs = Array.from({ length: 2 * columns }, (_, slot) => ((slot + 0.5) * inner) / (2 * columns));

  const extent = joinExtents([{ low: 0, high: 0 }, ...curves.map(({ values }) => extentOfValues(values))]);
  const scale = fitScale(extent, height, MARGIN_POINTS);
  const zero = scale.y(0);
  // Amounts finer than the format can write would repeat one label.
  const isTelling = ({ at, label }: Tick, all: Tick[]) =>
    extent.low < extent.high && /[1-9]/.test(label) && all.every((other) => other.at === at || other.label !== label);
  const rows = valueTicks(scale, { format }).filter((tick, _, all) => tick.at === zero || isTelling(tick, all));
  const ticks = times.low <= times.high ? timeTicks(times.low, times.high, xOf, textScale) : [];

  const under = backdrop({ width, ticks, dividers: dividerTime === undefined ? [] : [xOf(dividerTime)] }, rows, height);
  under.push({ layer: 'level', ink: 'muted', path: horizontalsPath([zero], width) });
  const strokes: Stroke[] = [];
  const over: Shape[] = [];
  for (const curve of curves) {
    const ink = { color: curve.color };
    const ys = intoColumns(curve, columnOf, columns).map(scale.y);
    const stroke = { ink, ys, thickness: THICKNESS[curve.style ?? 'line'] };
    if (curve.style === 'thin') strokes.unshift(stroke);
    else strokes.push(stroke);
    if (curve.style === 'area') under.push({ layer: 'area', ink, path: bandPath(xs, ys, [...xs].fill(zero)) });
    const isSpeck = columnOf(curve.time[0]) === columnOf(curve.time[curve.time.length - 1]);
    if (isSpeck) over.push({ layer: 'point', ink, path: dotsPath(xs, ys) });
  }
  const sheet: Sheet = { width, height, xs, under, strokes, over };
  return { sheet, valueTicks: rows, timeTicks: ticks };
}
