import type { Holdings } from '../holdings';
import type { Market } from '../market';
import type { Steps } from '../steps';
import type { Sizing } from '../strategy';

import { pnlAt } from '../holdings';
import { quantityAt } from '../strategy';

/** A few hundred closes of the period, in USD, chosen so that every peak, trough and deepest fall is among them. */
export interface Curves {
  time: number[];
  pnl: number[];
  buyHold: number[];
  /** The fall of `pnl` from its peak so far: 0 or more. */
  drawdown: number[];
}

const CURVE_BUCKETS = 240;
const SPARKLINE_POINTS = 40;

function pnlAtEveryClose({ candles, start, end }: Market, { from, quantity, offset }: Holdings): Float64Array {
  const pnl = new Float64Array(end);
  for (let i = end - 1, stretch = from.length - 1; i >= start; i--) {
    if (i < from[stretch]) stretch--;
    pnl[i] = quantity[stretch] * candles.close[i] + offset[stretch];
  }
  return pnl;
}

function fallFromPeak(pnl: Float64Array): Float64Array {
  const fall = new Float64Array(pnl.length);
  for (let i = 0, peak = 0, end = pnl.length; i < end; i++) {
    if (pnl[i] > peak) peak = pnl[i];
    fall[i] = peak - pnl[i];
  }
  return fall;
}

function tellingCloses(pnl: Float64Array, fall: Float64Array, from: number, to: number): number[] {
  let [lowest, highest, deepest] = [from, from, from];
  for (let i = from + 1; i < to; i++) {
    if (pnl[i] < pnl[lowest]) lowest = i;
    if (pnl[i] > pnl[highest]) highest = i;
    if (fall[i] > fall[deepest]) deepest = i;
  }
  return Array.from(new Set([lowest, highest, deepest, to - 1])).sort((a, b) => a - b);
}

export function* curvesOf(market: Market, holdings: Holdings, holdSizing: Sizing): Steps<Curves> {
  const { start, end } = market;
  const { time, open, close } = market.candles;
  const pnl = pnlAtEveryClose(market, holdings);
  yield;
  const fall = fallFromPeak(pnl);
  const kept = [start];
  const width = Math.ceil((end - start) / CURVE_BUCKETS);
  for (let from = start + 1; from < end; from += width) {
    yield;
    kept.push(...tellingCloses(pnl, fall, from, Math.min(end, from + width)));
  }
  const held = quantityAt(holdSizing, open[start]);
  return {
    time: kept.map((i) => time[i]),
    pnl: kept.map((i) => pnl[i]),
    buyHold: kept.map((i) => (close[i] - open[start]) * held),
    drawdown: kept.map((i) => fall[i]),
  };
}

/** Cumulative P/L at even steps from 0 to the total, short enough to keep in the list of runs. */
export function sparklineOf(market: Market, holdings: Holdings): number[] {
  const count = market.end - market.start;
  const steps = Math.min(count, SPARKLINE_POINTS - 1);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const index = market.start - 1 + Math.round((step * count) / steps);
    return Number(pnlAt(market, holdings, index).toPrecision(4));
  });
}
