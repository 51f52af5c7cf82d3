import type { Pane } from '../../engine/panes';
import type { ChartData } from './chartData';
import type { Shape, Sheet, Stroke, Tick } from './sheet';
import type { Buckets } from './thin';
import type { Extent, ValueScale } from './valueScale';
import type { Viewport } from './viewport';

import { CARET_OVERHANG } from './carets';
import { bandPath, barsPath, dotsPath, horizontalsPath, verticalsPath } from './paths';
import { extentsBetween, thin } from './thin';
import { extentOfValues, fitScale, joinExtents, valueTicks } from './valueScale';
import { candlesIn } from './viewport';

/** The stretch that is drawn, with what its panes share. */
export interface Strip extends Viewport {
  width: number;
  buckets: Buckets;
  ticks: Tick[];
  dividers: number[];
}

export interface PaneFrame {
  view: Viewport;
  strip: Strip;
  height: number;
}

export interface PaneScene {
  sheet: Sheet;
  scale: ValueScale;
  ticks: Tick[];
}

const MARGIN_POINTS = 5;

export function extentInView(values: Float64Array, view: Viewport): Extent {
  const { first, last } = candlesIn(view);
  return extentsBetween(values, [first, last + 1])[0];
}

/** The grid, and the line at which a re-run's parent ended. */
export function backdrop(strip: Pick<Strip, 'width' | 'ticks' | 'dividers'>, rows: Tick[], height: number): Shape[] {
  const places = (ticks: Tick[]) => ticks.map(({ at }) => at);
  const grid = horizontalsPath(places(rows), strip.width) + verticalsPath(places(strip.ticks), height);
  return [
    { layer: 'grid', ink: 'grid', path: grid },
    { layer: 'divider', ink: 'body', path: verticalsPath(strip.dividers, height) },
  ];
}

/** A pane's indicators: strokes for its lines, and shapes for its fills, dots and bars. */
export function indicatorMarks({ series }: ChartData, pane: Pane, strip: Strip, scale: ValueScale) {
  const { xs, size } = strip.buckets;
  const ysOf = Object.fromEntries(
    pane.lines.map(({ label }) => [label, thin(series[label], strip.buckets).map(scale.y)]),
  );
  const shapes: Shape[] = [];
  const strokes: Stroke[] = [];
  for (const { label, ink, mark } of pane.lines) {
    const ys = ysOf[label];
    for (const [, other] of pane.bands.filter(([one]) => one === label)) {
      shapes.push({ layer: 'band', ink, path: bandPath(xs, ys, ysOf[other]) });
    }
    if (mark === 'line') strokes.push({ ink, thickness: 1.1, ys });
    else if (mark === 'dots') shapes.push({ layer: 'dots', ink, path: dotsPath(xs, ys) });
    else {
      const pitch = (Math.max(1, size / 2) * strip.width) / strip.span;
      const floor = new Array<number>(xs.length).fill(scale.y(0));
      shapes.push({ layer: 'bars', ink, path: barsPath(xs, ys, floor, Math.min(12, Math.max(1, 0.7 * pitch))) });
    }
  }
  return { shapes, strokes };
}

export function oscillatorScene(data: ChartData, pane: Pane, { view, strip, height }: PaneFrame): PaneScene {
  const floor = pane.lines.some(({ mark }) => mark === 'bars') ? [0] : [];
  const fixed = [...pane.levels, ...(pane.domain ?? floor)];
  const extents = pane.lines.map(({ label }) => extentInView(data.series[label], view));
  const extent = joinExtents([extentOfValues(fixed), ...extents]);
  const scale = fitScale(extent, height, MARGIN_POINTS);
  const ticks = extent.low <= extent.high ? valueTicks(scale, { values: pane.domain && fixed }) : [];
  const { shapes, strokes } = indicatorMarks(data, pane, strip, scale);
  const levels: Shape = { layer: 'level', ink: 'muted', path: horizontalsPath(pane.levels.map(scale.y), strip.width) };
  const under = [...backdrop(strip, [], height), levels, ...shapes];
  return {
    scale,
    ticks,
    sheet: { width: strip.width + CARET_OVERHANG, height, xs: strip.buckets.xs, under, strokes, over: [] },
  };
}
