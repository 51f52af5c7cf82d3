import type { ChartData } from './chartData';
import type { ValueScale } from './valueScale';
import type { Viewport } from './viewport';

import { followStop } from '../../engine/stopLevel';
import { tenth } from './paths';
import { tradesHeld } from './placedTrades';
import { candlesIn, xOfCandle } from './viewport';

/** A stop that stood at one price from candle `from` up to, not including, `to`. */
export interface StopStep {
  trade: number;
  from: number;
  to: number;
  price: number;
}

/** The stop of a narrower trade would be a speck. */
const NARROWEST_TRADE_POINTS = 4;
const STEP_POINTS = 2;

/** The stop of each trade in a strip: the price that each close was judged against. */
export function stopSteps({ market, sell, trades }: ChartData, strip: Viewport, width: number): StopStep[] {
  const stopAfter = followStop(market, sell);
  if (!stopAfter) return [];
  const { first, last } = candlesIn(strip);
  const stride = Math.max(1, Math.round((STEP_POINTS * strip.span) / width));
  const steps: StopStep[] = [];
  for (const trade of tradesHeld(trades, first, last, (NARROWEST_TRADE_POINTS * strip.span) / width)) {
    const entry = trades.entries[trade];
    const end = Math.min(trades.exits[trade], last + 1);
    let step: StopStep | undefined;
    for (let from = Math.max(entry, first); from < end; from += stride) {
      const to = Math.min(end, from + stride);
      const price = stopAfter(entry, from);
      if (step?.price === price) step.to = to;
      else if (price > 0) steps.push((step = { trade, from, to, price }));
    }
  }
  return steps;
}

export function stopsPath(steps: readonly StopStep[], strip: Viewport, width: number, scale: ValueScale): string {
  const edge = (candle: number) => tenth(xOfCandle(candle - 0.5, strip, width));
  const pieces = steps.map(({ trade, from, to, price }, index) => {
    const y = tenth(scale.y(price));
    return `${steps[index - 1]?.trade === trade ? 'V' : `M${edge(from)} `}${y}H${edge(to)}`;
  });
  return pieces.join('');
}

/** The stop that a fall would reach first at a candle's close, or NaN when none is live. */
export function nearestStop({ market, sell, trades }: ChartData, candle: number): number {
  const stopAfter = followStop(market, sell);
  const prices = tradesHeld(trades, candle, candle).map((trade) => stopAfter?.(trades.entries[trade], candle) ?? 0);
  return Math.max(0, ...prices) || NaN;
}
