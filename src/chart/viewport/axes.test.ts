import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, TIMEFRAMES } from '../../engine/timeframes';
import { candleTicks } from './timeTicks';
import { fitScale, valueTicks, wantsLog } from './valueScale';

const labels = (ticks) => ticks.map(({ label }) => label);
const timesFrom = (start, stepMs, length) => Float64Array.from({ length }, (_, i) => start + i * stepMs);
const ticksOf = (times, width = 324) => candleTicks(times, { from: 0, span: times.length }, width, 1);

test('any range of prices fills its pane and gets two or more different labels', () => {
  fc.assert(
    fc.property(fc.nat(60), fc.nat(100), fc.boolean(), (size, spread, isLog) => {
      const low = 10 ** (size / 10);
      const high = low * (1 + 10 ** (spread / 12 - 4));
      const scale = fitScale({ low, high }, 245, 16, isLog);
      expect([scale.y(high), scale.y(low)]).toEqual([expect.closeTo(16), expect.closeTo(229)]);
      const texts = labels(valueTicks(scale));
      expect(texts.length).toBeGreaterThanOrEqual(2);
      expect(new Set(texts).size).toBe(texts.length);
    }),
  );
});

test('the axis turns logarithmic past five times, unless the user has chosen', () => {
  expect([500, 501].map((high) => wantsLog({ low: 100, high }))).toEqual([false, true]);
  expect(wantsLog({ low: 100, high: 501 }, false)).toBe(false);
  expect(wantsLog({ low: 100, high: 101 }, true)).toBe(true);
  const scale = fitScale({ low: 800, high: 100_000 }, 180, 16, true);
  expect(labels(valueTicks(scale))).toEqual(['1,000', '3,000', '10,000', '30,000', '100,000']);
  expect(scale.y(-5)).toSatisfy((y) => y > 180 && y < Infinity);
});

test('a flat line lies in the middle', () => {
  for (const value of [0, 1e-9, 65_000])
    expect(fitScale({ low: value, high: value }, 200, 10).y(value)).toBeCloseTo(100);
});

test('time labels are round in UTC and as fine as the view needs', () => {
  const start = Date.UTC(2024, 1, 28, 12);
  expect(labels(ticksOf(timesFrom(start, HOUR_MS, 24)))).toEqual(['16:00', '29 Feb', '08:00']);
  const days = (count) => labels(ticksOf(timesFrom(Date.UTC(2016, 10, 20), DAY_MS, count)));
  expect(days(100)).toEqual(['Dec 2016', 'Jan 2017', 'Feb 2017']);
  expect(days(3652)).toEqual(['2018', '2020', '2022', '2024', '2026']);
});

test('a label after a hole stays on its candle', () => {
  const times = timesFrom(Date.UTC(2024, 0, 1), HOUR_MS, 120).filter((_, i) => i < 40 || i >= 52);
  expect(ticksOf(times)).toContainEqual({ label: '4 Jan', at: 3 * 60.5 });
  expect(labels(ticksOf(times))).not.toContain('3 Jan');
});

test('every timeframe and zoom has time labels, clear of each other, on the narrowest phone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(TIMEFRAMES)),
      fc.integer({ min: 24, max: 3652 }),
      fc.nat(999),
      ({ stepMs }, count, skip) => {
        const ticks = ticksOf(timesFrom(Date.UTC(2015, 0, 1) + skip * stepMs, stepMs, count), 254);
        expect(ticks.length).toBeGreaterThan(0);
        ticks.slice(1).forEach(({ at }, i) => expect(at - ticks[i].at).toBeGreaterThan(50));
      },
    ),
  );
});
