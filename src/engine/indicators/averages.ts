import type { Market } from '../market';
import type { Series } from './series';

import { blank, cached, firstDefined, scaled } from './series';

/** A rolling sum is added up afresh this often, so that its rounding error cannot build up. */
const RESUM_EVERY = 4096;

function sumOf(source: Series, from: number, count: number): number {
  let sum = 0;
  for (let i = from; i < from + count; i++) sum += source[i];
  return sum;
}

/** The mean of the last `length` values. */
export function movingMean(market: Market, source: Series, length: number): Series {
  const first = firstDefined(source) + length - 1;
  const out = blank(market).fill(NaN, 0, first);
  for (let from = first; from < out.length; from += RESUM_EVERY) {
    let sum = sumOf(source, from - length + 1, length);
    out[from] = sum / length;
    for (let i = from + 1, to = Math.min(out.length, from + RESUM_EVERY); i < to; i++) {
      sum += source[i] - source[i - length];
      out[i] = sum / length;
    }
  }
  return out;
}

/** Starts as the mean of the first `length` values; each later value then counts for `weight`. */
function decayingMean(market: Market, source: Series, length: number, weight: number): Series {
  const first = firstDefined(source) + length - 1;
  const out = blank(market).fill(NaN, 0, first);
  if (first >= out.length) return out;
  const keep = 1 - weight;
  let mean = sumOf(source, first - length + 1, length) / length;
  out[first] = mean;
  for (let i = first + 1, end = out.length; i < end; i++) {
    mean = mean * keep + source[i] * weight;
    out[i] = mean;
  }
  return out;
}

export function exponentialMean(market: Market, source: Series, length: number): Series {
  return decayingMean(market, source, length, 2 / (length + 1));
}

/** The slower average that Wilder used in RSI, ATR and DMI. */
export function wilderMean(market: Market, source: Series, length: number): Series {
  return decayingMean(market, source, length, 1 / length);
}

/** Simple moving average: every close in the window counts the same. */
export const sma = cached('sma', (market, length: number) => movingMean(market, market.candles.close, length));

/** Exponential moving average: recent closes count for more. */
export const ema = cached('ema', (market, length: number) => exponentialMean(market, market.candles.close, length));

/** The price that lies `percent` under the SMA. */
export const discountedSma = cached('discountedSma', (market, length: number, percent: number) =>
  scaled(market, sma(market, length), 1 - percent / 100),
);
