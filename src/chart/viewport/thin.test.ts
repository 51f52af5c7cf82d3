import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bucketsOf, extentsBetween, thin } from './thin';
import { viewAround, xOfCandle } from './viewport';

const period = { from: 2000, span: 200_000 };
const wave = Float64Array.from({ length: 202_000 }, (_, i) => (i < 70 ? NaN : Math.sin(i * i)));

test('extents equal a plain scan that skips undefined values', () => {
  fc.assert(
    fc.property(fc.nat(300), fc.nat(300), (from, count) => {
      const defined = wave.slice(from, from + count).filter((value) => !Number.isNaN(value));
      expect(extentsBetween(wave, [from, from + count])).toEqual([
        { low: Math.min(...defined), high: Math.max(...defined) },
      ]);
    }),
  );
});

test('at any zoom a line has at most about 1,000 points, and a spike of one candle survives in its place', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2000, max: 201_999 }), fc.nat(100), fc.constantFrom(-9, 9), (candle, zoom, spike) => {
      const strip = viewAround(candle, period.span ** (zoom / 100), period);
      const buckets = bucketsOf(strip, 972, period);
      const line = thin(wave.with(candle, spike), buckets);
      expect(line).toHaveLength(buckets.xs.length);
      expect(line.length).toBeLessThanOrEqual(1010);
      expect(Math.abs(buckets.xs[line.indexOf(spike)] - xOfCandle(candle, strip, 972))).toBeLessThan(2.5);
    }),
  );
});

test('up to 1,000 candles are drawn one by one, and the warm-up never', () => {
  const buckets = bucketsOf({ from: 2000, span: 998 }, 972, period);
  expect(thin(wave, buckets)).toEqual([...wave.slice(2000, 3000)]);
});
