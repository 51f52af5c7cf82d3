import type { SearchOutcome } from '../../optimizer/outcome';

import { faCircleStop } from '@fortawesome/free-solid-svg-icons/faCircleStop';
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';

import { TIMEFRAMES } from '../../engine/timeframes';
import { formatCoverage, formatSkipped } from '../../optimizer/wording';
import { Banner, DataBanner } from '../shared/Banner';

/** Says when a search saw less than was asked for: old prices, or part of the ranges. */
export function SearchNotices({ outcome }: { outcome: SearchOutcome }) {
  const { market, pricesFrom } = outcome.prices;
  const lastClose = market.candles.time[market.end - 1] + TIMEFRAMES[outcome.strategy.timeframe].stepMs;
  const coverage = formatCoverage(outcome);
  const skipped = formatSkipped(outcome);
  return (
    <>
      {pricesFrom === 'staleCache' && <DataBanner pricesFrom={pricesFrom} asOf={lastClose} />}
      {coverage !== null && <Banner icon={faCircleStop} message={coverage} isWarning />}
      {skipped !== null && <Banner icon={faForwardStep} message={skipped} isWarning={false} />}
    </>
  );
}
