import type { ChartData } from './chartData';
import type { Viewport } from './viewport';

import { firstAtOrAfter } from '../../engine/candles';
import { formatDateTime } from '../../format/dates';
import { formatPrice } from '../../format/money';
import { formatCount, formatNumber } from '../../format/numbers';
import { extentInView } from './paneScene';
import { countFills, tradesHeld } from './placedTrades';
import { candlesIn } from './viewport';

/** What is in view, for screen readers. */
export function describeView({ market, series, trades }: ChartData, view: Viewport): string {
  const { time, close } = market.candles;
  const { first, last } = candlesIn(view);
  const { low, high } = extentInView(close, view);
  const lines = Object.keys(series).join(', ');
  const fills = (['buy', 'sell'] as const).map((side) =>
    formatCount(countFills(trades.fills[side], first, last), side),
  );
  return (
    `Price chart from ${formatDateTime(time[first])} to ${formatDateTime(time[last])}${lines && `, with ${lines}`}. ` +
    `Closes lie between ${formatPrice(low)} and ${formatPrice(high)}. It marks ${fills.join(' and ')}.`
  );
}

/** What the rule did on a candle, if anything. */
export function describeCandle({ trades }: ChartData, candle: number) {
  for (const [side, verb] of [
    ['sell', 'Sold'],
    ['buy', 'Bought'],
  ] as const) {
    const { candles, prices } = trades.fills[side];
    const fill = firstAtOrAfter(candles, candle);
    if (candles[fill] !== candle) continue;
    const isBoth = side === 'sell' && countFills(trades.fills.buy, candle, candle) > 0;
    return isBoth ? { text: 'Sold, then bought' } : { text: `${verb} ${formatPrice(prices[fill])}`, side };
  }
  const held = tradesHeld(trades, candle, candle);
  if (held.length === 0) return undefined;
  return { text: held.length === 1 ? `In trade ${formatNumber(held[0] + 1)}` : `In ${held.length} trades` };
}
