import type { Candles } from '../engine/candles';
import type { Timeframe } from '../engine/timeframes';
import type { ForeignCurrency } from '../format/money';

const BUSY_MESSAGE = 'Price source busy, try again shortly';

/** BTC/USD has no prices before this day. */
export const LISTED_AT = Date.UTC(2011, 7, 18);

/** `offline`: the source could not be reached. `busy`: it refused, took too long, or answered with something else. */
export class PriceSourceError extends Error {
  constructor(
    readonly kind: 'busy' | 'offline',
    options?: ErrorOptions,
  ) {
    super(BUSY_MESSAGE, options);
  }
}

export interface PageRequest {
  timeframe: Timeframe;
  /** The open time of the last candle wanted. */
  last: number;
  /** How many candles, counted back from `last`: 1 to 1,000. */
  limit: number;
}

export interface Rate {
  usdPerUnit: number;
  time: number;
}

/** Public prices, and nothing else: there is no call here that could place an order or name a user. */
export interface PriceSource {
  /** Closed candles, oldest first, each once. The page may be short or empty, and may reach further back than asked. */
  getCandles(request: PageRequest, signal?: AbortSignal): Promise<Candles>;
  getRate(currency: ForeignCurrency): Promise<Rate>;
}

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
