import type { ReactNode } from 'react';
import type { Market } from '../../engine/market';
import type { Run } from '../../storage/run';

import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';

import { formatPercent } from '../../format/numbers';
import { EmptyState } from '../../ui/EmptyState';
import { Placeholder } from '../../ui/Placeholder';
import { useMarket } from './useRunData';

interface WithCandlesProps {
  run: Run;
  /** The height to keep free while loading. */
  height: number;
  /** May give nothing, while it waits for something else. */
  children(market: Market): ReactNode;
}

/** The place of a chart that needs a run's candles, which may have to be fetched again. */
export function WithCandles({ run, height, children }: WithCandlesProps) {
  const { value, problem, progress, retry } = useMarket(run);
  if (problem !== undefined) {
    return (
      <EmptyState
        icon={faChartLine}
        title="The chart needs prices that are not on this device"
        message={`${problem.replace(/\.$/, '')}. The figures here were saved with the run.`}
        action={{ label: 'Retry', run: retry }}
      />
    );
  }
  return (
    (value && children(value)) || (
      <Placeholder height={height} label={`Loading the chart ${formatPercent(100 * progress)}`} />
    )
  );
}
