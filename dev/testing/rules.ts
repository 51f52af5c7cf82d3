import type { ConditionType } from '../../src/engine/conditions';
import type { Market } from '../../src/engine/market';
import type { Condition, Join, Side, Strategy } from '../../src/engine/strategy';
import type { Timeframe } from '../../src/engine/timeframes';

import { candlesFromRows } from '../../src/engine/candles';
import { withRow } from '../../src/engine/edit';
import { createMarket, WARM_UP_CANDLES } from '../../src/engine/market';
import { DEFAULT_PRESET } from '../../src/engine/presets';
import { floorToCandle, TIMEFRAMES } from '../../src/engine/timeframes';
import { sampleCandles } from '../samplePrices';

/** The time at which tests and benchmarks run, unless they say otherwise. */
export const TEST_NOW = Date.UTC(2027, 0, 2, 0, 30);

/** Rows from text such as `rsiBelow(level=25) OR dipStreak AND closeAboveEma(length=50)`. */
export function rowsOf(side: Side, chain: string): Condition[] {
  const rows = Array.from(chain.matchAll(/(?:(AND|OR) )?(\w+)(?:\((.*?)\))?/g));
  return rows.reduce<Condition[]>((built, [, join, type, values = '']) => {
    const params = Array.from(values.matchAll(/(\w+)=([-\d.]+)/g), ([, name, value]) => [name, Number(value)]);
    return withRow(built, side, type as ConditionType, Object.fromEntries(params), join as Join | undefined);
  }, []);
}

/** The default preset's period and size with other conditions. */
export function strategyOf(buy: string, sell: string, more: Partial<Strategy> = {}): Strategy {
  return { ...DEFAULT_PRESET.strategy, buy: rowsOf('buy', buy), sell: rowsOf('sell', sell), presetId: null, ...more };
}

/** `count` sample candles up to `now`, with their warm-up. */
export function sampleMarket(count: number, timeframe: Timeframe = '1m', now = TEST_NOW): Market {
  const to = floorToCandle(now, timeframe);
  const from = to - (count + WARM_UP_CANDLES) * TIMEFRAMES[timeframe].stepMs;
  return createMarket(sampleCandles(timeframe, { from, to }), WARM_UP_CANDLES);
}

/** Daily candles from 1 January 2024 with no warm-up. Each is one price, or `[open, high, low, close]`. */
export function dailyMarket(prices: readonly (number | readonly number[])[]): Market {
  const rows = prices.map((price, day) => [
    Date.UTC(2024, 0, 1 + day) / 1000,
    ...(typeof price === 'number' ? [price, price, price, price] : price),
    1,
  ]);
  return createMarket(candlesFromRows(rows), 0);
}
