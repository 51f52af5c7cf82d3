import type { Candles } from './candles';
import type { TimeRange } from './periods';

import { ArrayCache } from './arrayCache';
import { firstAtOrAfter, sliceCandles } from './candles';

/** Indicators start this many candles before the period whatever the rule, so a search row equals a single run. */
export const WARM_UP_CANDLES = 2000;

/** With the block bounds that hang off cached series (a sixteenth more), this stays under 64 MB. */
const CACHE_BYTES = 60_000_000;

/** The candles of one test. Those before index `start` are warm-up, which is never traded or drawn. */
export interface Market {
  readonly candles: Candles;
  readonly start: number;
  /** The number of candles, warm-up included. */
  readonly end: number;
  readonly cache: ArrayCache;
}

export function createMarket(candles: Candles, start: number, cacheBytes = CACHE_BYTES): Market {
  return { candles, start, end: candles.time.length, cache: new ArrayCache(cacheBytes) };
}

/** Cuts a period and its warm-up out of `candles`. */
export function marketFor(candles: Candles, range: TimeRange): Market {
  const first = firstAtOrAfter(candles.time, range.from);
  const from = Math.max(0, first - WARM_UP_CANDLES);
  const to = Math.max(first, firstAtOrAfter(candles.time, range.to));
  return createMarket(sliceCandles(candles, from, to), first - from);
}

/** The price at which an order fills on candle `index`. Index `end` values what is still open, at the last close. */
export function fillPrice({ candles, end }: Market, index: number): number {
  return index < end ? candles.open[index] : candles.close[end - 1];
}
