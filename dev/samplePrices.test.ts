import { expect, it } from 'vitest';

import { ADVICE_SEVERITY } from '../src/engine/advice';
import { backtest } from '../src/engine/backtest';
import { marketFor } from '../src/engine/market';
import { resolveRange } from '../src/engine/periods';
import { DEFAULT_PRESET } from '../src/engine/presets';
import { DAY_MS, HOUR_MS, TIMEFRAME_IDS } from '../src/engine/timeframes';
import { sampleCandles } from './samplePrices';

it.each(TIMEFRAME_IDS)('%s candles add up to the daily candle', (timeframe) => {
  const day = { from: Date.UTC(2026, 5, 9), to: Date.UTC(2026, 5, 10) };
  const { open, high, low, close, volume } = sampleCandles(timeframe, day);
  const daily = sampleCandles('1d', { from: day.from - DAY_MS, to: day.to });
  expect([open[0], Math.max(...high), Math.min(...low), close.at(-1)]).toEqual([
    daily.close[0],
    daily.high[1],
    daily.low[1],
    daily.close[1],
  ]);
  expect(volume.reduce((sum, coins) => sum + coins)).toBeCloseTo(daily.volume[1], 6);
});

it('lets the default preset raise no warning, on clock dates through more than a whole cycle', () => {
  const { strategy } = DEFAULT_PRESET;
  const last = Date.UTC(2031, 6, 1);
  const candles = sampleCandles(strategy.timeframe, { from: Date.UTC(2022, 0, 1), to: last });
  const warnings = [];
  for (let now = Date.UTC(2025, 0, 1); now < last; now += 100 * HOUR_MS) {
    const { advice } = backtest(marketFor(candles, resolveRange(strategy, now)), strategy).summary;
    warnings.push(...advice.filter((code) => ADVICE_SEVERITY[code] === 'warn'));
  }
  expect(warnings).toEqual([]);
});
