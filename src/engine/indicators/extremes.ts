import type { Formula } from './series';

import { blank, cached } from './series';

/**
 * The highest high (`direction` 1) or lowest low (-1) of the last `length` candles, at a cost that does not grow with
 * `length`: a window is the tail of one stretch of that many candles and the head of the next.
 */
const extreme = cached('extreme', (market, direction: number, length: number) => {
  const source = direction > 0 ? market.candles.high : market.candles.low;
  const out = blank(market).fill(NaN, 0, length - 1);
  const tails = new Float64Array(length);
  for (let pivot = length - 1; pivot < out.length; pivot += length) {
    let best = -Infinity;
    for (let back = 0; back < length; back++) {
      const value = source[pivot - back] * direction;
      if (value > best) best = value;
      tails[length - 1 - back] = best;
    }
    best = -Infinity;
    for (let ahead = 0, count = Math.min(length, out.length - pivot); ahead < count; ahead++) {
      const value = source[pivot + ahead] * direction;
      if (value > best) best = value;
      const tail = tails[ahead];
      out[pivot + ahead] = (tail > best ? tail : best) * direction;
    }
  }
  return out;
});

export const highestHigh: Formula<[length: number]> = (market, length) => extreme(market, 1, length);

export const lowestLow: Formula<[length: number]> = (market, length) => extreme(market, -1, length);
