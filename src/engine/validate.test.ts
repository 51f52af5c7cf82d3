import { expect, it } from 'vitest';

import { strategyOf, TEST_NOW } from '../../dev/testing/rules';
import { isPeriodAllowed, PERIOD_IDS, periodProblems, resolveRange } from './periods';
import { DEFAULT_PRESET, matchPreset, PRESETS } from './presets';
import { ruleProblems } from './validate';

it.each([
  ['emaCrossUp(fast=50)', 'stopLoss', 'buy1.fast', 'Fast must be less than Slow.'],
  ['emaCrossUp(fast=2.5)', 'stopLoss', 'buy1.fast', 'Use a whole number from 2 to 400.'],
  ['dipStreak', 'stopLoss(percent=100)', 'sell1.percent', 'Use a number from 0.05 to under 100.'],
  ['dipStreak', 'barsHeld(count=0)', 'sell1.count', 'Use a whole number from 1 to 10,000.'],
  ['dipStreak', 'stagedTrailingStop(trail2=6)', 'sell1.trail2', 'Trail 2 cannot be more than Trail 1.'],
  ['dipStreak', 'positionsHeld', 'sell', 'Add a condition that says when to sell.'],
  ['dipStreak', 'stopLoss OR positionsHeld OR positionsHeld', 'sell', 'Use "Positions held" only once.'],
  ['stopLoss', 'stopLoss', 'buy', '"stopLoss" is not a buy condition.'],
])('refuses %s / %s', (buy, sell, field, message) => {
  expect(ruleProblems(strategyOf(buy, sell))).toEqual([{ field, message }]);
});

it('has 11 presets that can run, and knows one only while it is unedited', () => {
  expect(PRESETS.map(({ strategy }) => [...ruleProblems(strategy), ...periodProblems(strategy, TEST_NOW)])).toEqual(
    Array(11).fill([]),
  );
  expect(matchPreset(strategyOf('emaCrossUp', 'emaCrossDown OR trailingStop(percent=3)'))).toBe(DEFAULT_PRESET);
  expect(matchPreset(strategyOf('emaCrossUp', 'emaCrossDown OR trailingStop(percent=4)'))).toBeUndefined();
});

it('counts a period back from the last closed candle', () => {
  expect(resolveRange(DEFAULT_PRESET.strategy, TEST_NOW)).toEqual({
    from: Date.UTC(2025, 0, 2),
    to: Date.UTC(2027, 0, 2),
  });
});

it.each([
  ['1m', '1d 3d 1w 1mo 3mo'],
  ['5m', '1d 3d 1w 1mo 3mo 6mo 1y'],
  ['1d', '1mo 3mo 6mo 1y 2y 3y 5y 10y'],
])('allows %s candles over %s', (timeframe, periods) => {
  expect(PERIOD_IDS.filter((period) => isPeriodAllowed(period, timeframe, TEST_NOW)).join(' ')).toBe(periods);
});

it.each([
  ['2026-05-01', '2026-05-01', undefined],
  ['2026-05-02', '2026-05-01', 'The start must be before the end.'],
  ['2026-12-01', '2027-01-03', 'The end can be no later than today (UTC).'],
  ['2026-02-30', '2026-05-01', 'Choose a start date.'],
  ['2026-01-01', '2026-05-19', 'Choose a shorter period or longer timeframe.'],
])('judges minute candles from %s to %s', (customStart, customEnd, message) => {
  expect(periodProblems({ timeframe: '1m', period: 'custom', customStart, customEnd }, TEST_NOW)[0]?.message).toBe(
    message,
  );
});
