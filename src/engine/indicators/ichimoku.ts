import { highestHigh, lowestLow } from './extremes';
import { blend, cached, scaled } from './series';

/** The middle of the last `length` candles' range: Ichimoku's conversion and base lines. */
export const midpoint = cached('midpoint', (market, length: number) =>
  blend(market, highestHigh(market, length), 0.5, lowestLow(market, length), 0.5),
);

// The cloud at a candle was computed `base - 1` candles earlier, so it holds nothing from the future.

export const spanA = cached('spanA', (market, conversion: number, base: number) =>
  blend(market, midpoint(market, conversion), 0.5, midpoint(market, base), 0.5, base - 1),
);

export const spanB = cached('spanB', (market, span: number, base: number) =>
  scaled(market, midpoint(market, span), 1, base - 1),
);
