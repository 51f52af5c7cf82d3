import type { Market } from '../engine/market';
import type { LoadOptions, PriceDeps } from '../prices/download';
import type { Run } from '../storage/run';

import { loadPrices, PeriodError } from '../prices/loadPrices';
import { PriceSourceError } from '../prices/source';
import { rangeOf } from '../storage/run';

export type Markets = ReturnType<typeof createMarkets>;

const keyOf = (run: Run) => `${run.strategy.timeframe} ${run.dataStart} ${run.dataEnd}`;

/** The candles behind saved runs, for their charts and exports. The last set stays in memory. */
export function createMarkets(deps: PriceDeps) {
  let last: { key: string; market: Market } | undefined;

  const remember = (run: Run, market: Market) => (last = { key: keyOf(run), market }).market;
  const known = (run: Run) => (last?.key === keyOf(run) ? last.market : undefined);

  async function reload(run: Run, options?: LoadOptions): Promise<Market> {
    const range = rangeOf(run);
    const rangeAt = (now: number) => ({ from: range.from, to: Math.min(now, range.to) });
    // The run's own end stands in for the clock, which may since have been set back.
    const request = { timeframe: run.strategy.timeframe, rangeAt };
    const { market, pricesFrom } = await loadPrices(
      { ...deps, now: () => Math.max(deps.now(), range.to) },
      request,
      options,
    );
    if (market.candles.time[market.end - 1] === Date.parse(run.dataEnd)) return remember(run, market);
    throw pricesFrom === 'staleCache'
      ? new PriceSourceError('offline')
      : new PeriodError('The price source no longer has all the candles of this run.');
  }

  return {
    remember,
    known,
    /** Exactly the candles that a run tested, fetched again if they have left the cache. */
    load: async (run: Run, options?: LoadOptions) => known(run) ?? reload(run, options),
  };
}
