import type { Market } from '../market';

/** One value a candle. It is NaN until enough candles have passed, and never after that. */
export type Series = Float64Array;

export type Formula<Args extends number[]> = (market: Market, ...args: Args) => Series;

/** Computes a series once for each market and arguments. Callers must not change what they get. */
export function cached<Args extends number[]>(name: string, compute: Formula<Args>): Formula<Args> {
  // The more arguments a series has, the fewer combinations of a search share it.
  return (market, ...args) => market.cache.get(`${name}(${args})`, () => compute(market, ...args), args.length > 1);
}

/** Room for a series. Every value must be written. Ask for it after the series that it is computed from. */
export function blank(market: Market): Series {
  return new Float64Array(market.cache.allocate(market.end * Float64Array.BYTES_PER_ELEMENT));
}

export function firstDefined(series: Series): number {
  let index = 0;
  while (index < series.length && Number.isNaN(series[index])) index++;
  return index;
}

/** `source` × `factor`, as it was `delay` candles earlier. */
export function scaled(market: Market, source: Series, factor: number, delay = 0): Series {
  const out = blank(market).fill(NaN, 0, delay);
  for (let i = delay, end = out.length; i < end; i++) out[i] = source[i - delay] * factor;
  return out;
}

/** `a` × `aWeight` + `b` × `bWeight`, as it was `delay` candles earlier. */
export function blend(market: Market, a: Series, aWeight: number, b: Series, bWeight: number, delay = 0): Series {
  const out = blank(market).fill(NaN, 0, delay);
  for (let i = 0, end = out.length - delay; i < end; i++) out[i + delay] = a[i] * aWeight + b[i] * bWeight;
  return out;
}
