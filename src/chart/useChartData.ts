import type { Market } from '../engine/market';
import type { TradeLog } from '../engine/report/trades';
import type { ChartData, ChartRule } from './viewport/chartData';

import { useCallback, useEffect, useState } from 'react';

import { CancelledError, paceSteps } from '../engine/steps';
import { prepareChart } from './viewport/chartData';

/** Prepares a chart in paced steps, and gives nothing until that is done. A failure goes to the error boundary. */
export function useChartData(market: Market, { buy, sell }: ChartRule, log?: TradeLog, onlyTrade?: number) {
  const prepare = useCallback(
    () => prepareChart(market, { buy, sell }, log, onlyTrade),
    [market, buy, sell, log, onlyTrade],
  );
  const [outcome, setOutcome] = useState<{ of: typeof prepare; data?: ChartData; error?: unknown }>();

  useEffect(() => {
    const signal = { aborted: false };
    paceSteps(prepare(), { signal }).then(
      (data) => setOutcome({ of: prepare, data }),
      (error: unknown) => error instanceof CancelledError || setOutcome({ of: prepare, error }),
    );
    return () => {
      signal.aborted = true;
    };
  }, [prepare]);

  if (outcome?.of !== prepare) return undefined;
  if (outcome.error) throw outcome.error;
  return outcome.data;
}
