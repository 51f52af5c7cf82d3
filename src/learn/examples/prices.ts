// Made-up prices for Learn's pictures. They stay near $100, years before Bitcoin, so that nobody takes them for its history.
import type { Market } from '../../engine/market';
import type { Timeframe } from '../../engine/timeframes';

import { candlesFromRows } from '../../engine/candles';
import { createMarket } from '../../engine/market';
import { TIMEFRAMES } from '../../engine/timeframes';

export const EXAMPLE_TIMEFRAME: Timeframe = '1d';

const FIRST_TIME = Date.UTC(2001, 0, 1);
const WARM_UP = 120;

/** From rows of `[open, high, low, close, volume]`, of which the first `warmUp` are not traded. */
export function marketOf(rows: readonly (readonly number[])[], warmUp = 0): Market {
  const secondsAt = (index: number) => (FIRST_TIME + (index - warmUp) * TIMEFRAMES[EXAMPLE_TIMEFRAME].stepMs) / 1000;
  return createMarket(candlesFromRows(rows.map((row, index) => [secondsAt(index), ...row])), warmUp);
}

/** A random walk that is the same for one seed on every device. `drift` adds to each candle's move, as a share. */
export function randomWalk(seed: number, count: number, drift: (index: number) => number = () => 0): Market {
  let state = seed;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const toCents = (price: number) => Math.round(price * 100) / 100;
  let close = 100;
  const rows = Array.from({ length: WARM_UP + count }, (_, index) => {
    const open = close;
    const move = drift(index) + 0.025 * (random() + random() + random() - 1.5);
    close = toCents(open * (1 + move));
    const high = toCents(Math.max(open, close) * (1 + 0.008 * random()));
    const low = toCents(Math.min(open, close) * (1 - 0.008 * random()));
    return [open, high, low, close, Math.round(20 + 25 * random() + 120_000 * move * move)];
  });
  return marketOf(rows, WARM_UP);
}

let shared: Market | undefined;

/** Prices with rises, falls and sideways stretches, so that every indicator has its good and bad moments. */
export function exampleMarket(): Market {
  return (shared ??= randomWalk(1, 730, (index) => 0.003 * Math.sin(index / 34) + 0.0035 * Math.sin(index / 9)));
}
