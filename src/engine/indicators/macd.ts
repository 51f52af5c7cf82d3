import { ema, exponentialMean } from './averages';
import { blend, cached } from './series';

/** How far the fast EMA is above the slow one. */
export const macd = cached('macd', (market, fast: number, slow: number) =>
  blend(market, ema(market, fast), 1, ema(market, slow), -1),
);

export const macdSignal = cached('macdSignal', (market, fast: number, slow: number, signal: number) =>
  exponentialMean(market, macd(market, fast, slow), signal),
);
