import type { Market } from '../market';
import type { Series } from './series';

import { blank, cached } from './series';

/**
 * The highest (`direction` 1) or lowest (-1) of the last `length` values, at a cost that does not grow with `length`:
 * a window is the tail of one stretch of `length` values and the head of the next.
 */
function rollingExtreme(market: Market, source: Series, length: number, direction: number): Series {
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
}

export const highestHigh = cached('highestHigh', (market, length: number) =>
  rollingExtreme(market, market.candles.high, length, 1),
);

export const lowestLow = cached('lowestLow', (market, length: number) =>
  rollingExtreme(market, market.candles.low, length, -1),
);
