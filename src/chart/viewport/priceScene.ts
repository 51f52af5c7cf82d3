import type { Caret } from './carets';
import type { ChartData } from './chartData';
import type { PaneFrame, PaneScene } from './paneScene';
import type { Shape } from './sheet';
import type { StopStep } from './stops';
import type { ValueScale } from './valueScale';

import { CARET_OVERHANG, caretsOf, caretsPath } from './carets';
import { backdrop, extentInView, indicatorMarks } from './paneScene';
import { barsPath, columnPath, dotsPath } from './paths';
import { tradesHeld } from './placedTrades';
import { stopsPath, stopSteps } from './stops';
import { thin } from './thin';
import { fitScale, joinExtents, valueTicks, wantsLog } from './valueScale';
import { candlesIn, clamp, xOfCandle } from './viewport';

/** Leaves room for a caret on the highest and the lowest price. */
const MARGIN_POINTS = 16;

/** Candles at least this wide show their range from low to high behind the close line. */
const RANGE_FROM_POINTS = 4;

const showsRanges = ({ strip }: PaneFrame) => strip.buckets.size === 1 && strip.width / strip.span >= RANGE_FROM_POINTS;

function priceScale(data: ChartData, frame: PaneFrame, stops: readonly StopStep[], choice?: boolean): ValueScale {
  const { open, high, low, close } = data.market.candles;
  const { view, height } = frame;
  const inView = (columns: Float64Array[]) => joinExtents(columns.map((values) => extentInView(values, view)));
  // Orders fill at opens, so those must fit too.
  const prices = inView(showsRanges(frame) ? [low, high] : [open, close]);
  const all = joinExtents([prices, inView(data.panes[0].lines.map(({ label }) => data.series[label]))]);
  const isLog = wantsLog(prices, choice);
  // A distant stop is left off the chart, where it would press the price flat.
  const reach = all.low - (all.high - all.low);
  const near = stops.filter(({ from, to, price }) => to > view.from && from < view.from + view.span && price >= reach);
  const lowest = near.reduce((least, { price }) => Math.min(least, price), all.low);
  const extent = { low: isLog ? Math.max(lowest, prices.low / 2) : lowest, high: all.high };
  return fitScale(extent, height, MARGIN_POINTS, isLog);
}

/** A column over each trade that is at least a point wide, and a second one over the chosen trade. */
function tints({ trades }: ChartData, { strip, height }: PaneFrame, chosen?: number): Shape[] {
  const { first, last } = candlesIn(strip);
  const edge = (candle: number) => clamp(xOfCandle(candle, strip, strip.width), 0, strip.width);
  const isGain = (trade: number) => trades.pnls[trade] > 0;
  const held = tradesHeld(trades, first - 1, last, strip.span / strip.width);
  const groups = [held.filter(isGain), held.filter((trade) => !isGain(trade)), chosen === undefined ? [] : [chosen]];
  return groups.map((group) => ({
    layer: 'tint',
    ink: group.every(isGain) ? 'accent' : 'loss',
    path: group.map((trade) => columnPath(edge(trades.entries[trade]), edge(trades.exits[trade]), height)).join(''),
  }));
}

export function priceScene(
  data: ChartData,
  frame: PaneFrame,
  { isLog, chosenTrade }: { isLog?: boolean; chosenTrade?: number },
): PaneScene & { carets: Caret[] } {
  const { strip, height } = frame;
  const { width, buckets } = strip;
  const { xs } = buckets;
  const { high, low, close } = data.market.candles;
  const stops = stopSteps(data, strip, width);
  const scale = priceScale(data, frame, stops, isLog);
  const ticks = valueTicks(scale);
  const ysOf = (values: Float64Array) => thin(values, buckets).map(scale.y);
  const overlays = indicatorMarks(data, data.panes[0], strip, scale);
  const buys = caretsOf('buy', data.trades.fills.buy, strip, width, scale);
  const sells = caretsOf('sell', data.trades.fills.sell, strip, width, scale);
  const under: Shape[] = [
    ...backdrop(strip, ticks, height),
    ...tints(data, frame, chosenTrade),
    ...overlays.shapes,
    { layer: 'ranges', ink: 'muted', path: showsRanges(frame) ? barsPath(xs, ysOf(high), ysOf(low), 1) : '' },
    { layer: 'stop', ink: 'loss', path: stopsPath(stops, strip, width, scale) },
  ];
  const over: Shape[] = [
    { layer: 'point', ink: 'strong', path: xs.length === 1 ? dotsPath(xs, ysOf(close)) : '' },
    { layer: 'buys', ink: 'buy', path: caretsPath(buys) },
    { layer: 'sells', ink: 'sell', path: caretsPath(sells) },
  ];
  const strokes = overlays.strokes.concat({ ink: 'strong', thickness: buckets.size > 2 ? 1.2 : 1.5, ys: ysOf(close) });
  const sheet = { width: width + CARET_OVERHANG, height, xs, under, strokes, over };
  return { sheet, scale, ticks, carets: [...buys, ...sells] };
}
