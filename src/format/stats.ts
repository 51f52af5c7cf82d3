import type { Metrics } from '../engine/metrics';

import { formatNumber, formatPercent } from './numbers';

/** The four figures that stand beside a P/L, wherever it is shown. */
export function headlineStats({ score, winRate, trades, maxDrawdownPct }: Metrics) {
  return [
    { topic: 'score', label: 'Score', value: formatNumber(score, 1) },
    { topic: 'winRate', label: 'Win rate', value: trades > 0 ? formatPercent(winRate) : '–' },
    { topic: 'trades', label: 'Trades', value: formatNumber(trades) },
    { topic: 'maxDrawdownPct', label: 'Max drawdown', value: formatPercent(maxDrawdownPct, 1) },
  ] as const;
}
