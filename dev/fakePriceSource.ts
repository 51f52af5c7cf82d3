import type { PriceSource } from '../src/prices/source';

import { floorToCandle, TIMEFRAMES } from '../src/engine/timeframes';
import { LISTED_AT, pause, PriceSourceError } from '../src/prices/source';
import { sampleCandles } from './samplePrices';

export const FAULTS = { none: 'Normal', delay: 'Delay', error: 'Error', rateLimit: 'Rate limit', offline: 'Offline' };

export type Fault = keyof typeof FAULTS;

const DELAY_MS = 1200;
const SAMPLE_RATES = { EUR: 1.1, GBP: 1.3 };

/** Serves the sample series up to `now`, with no network. */
export function createFakePriceSource(now: () => number): PriceSource {
  return {
    async getCandles({ timeframe, last, limit }) {
      await pause(0);
      const { stepMs } = TIMEFRAMES[timeframe];
      const to = floorToCandle(Math.min(last + stepMs, now()), timeframe);
      return sampleCandles(timeframe, { from: Math.max(LISTED_AT, to - limit * stepMs), to });
    },
    getRate: async (currency) => ({ usdPerUnit: SAMPLE_RATES[currency], time: now() }),
  };
}

/** `source`, slowed or failing as `fault` says at the time of each call. */
export function withFaults(source: PriceSource, fault: () => Fault): PriceSource {
  async function afterFault<T>(call: () => Promise<T>): Promise<T> {
    if (fault() === 'delay') await pause(DELAY_MS);
    const cause = fault();
    if (cause === 'none' || cause === 'delay') return call();
    throw new PriceSourceError(cause === 'offline' ? 'offline' : 'busy', { cause });
  }
  return {
    getCandles: (request, signal) => afterFault(() => source.getCandles(request, signal)),
    getRate: (currency) => afterFault(() => source.getRate(currency)),
  };
}
