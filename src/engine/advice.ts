import type { Metrics } from './metrics';
import type { Checks } from './report/checks';
import type { Rule } from './strategy';

import { limitsLosses } from './chain';

/** With fewer trades than this, a result is mostly chance. */
export const ENOUGH_TRADES = 10;
export const DEEP_DRAWDOWN_PCT = 30;
export const LOW_WIN_RATE_PCT = 30;
/** A profit that a fee per side under this would erase is within reach of ordinary exchange fees. */
export const FEE_CAUTION_PCT = 0.5;

/** Every advice code with its severity, in the order that a Result shows them. */
export const ADVICE_SEVERITY = {
  overfit: 'warn',
  noTrades: 'info',
  fewTrades: 'warn',
  noStopLoss: 'warn',
  deepDrawdown: 'warn',
  lowWinRate: 'warn',
  lostMoney: 'info',
  feesEatProfit: 'info',
} as const;

export type AdviceCode = keyof typeof ADVICE_SEVERITY;

export const ADVICE_CODES = Object.keys(ADVICE_SEVERITY) as AdviceCode[];

export function adviceFor(rule: Rule, metrics: Metrics, checks: Checks, optimized: boolean): AdviceCode[] {
  const raised: Record<AdviceCode, boolean> = {
    overfit: optimized,
    noTrades: metrics.trades === 0,
    fewTrades: metrics.trades < ENOUGH_TRADES,
    noStopLoss: !limitsLosses(rule.sell),
    deepDrawdown: metrics.maxDrawdownPct > DEEP_DRAWDOWN_PCT,
    lowWinRate: metrics.trades > 0 && metrics.winRate < LOW_WIN_RATE_PCT,
    lostMoney: metrics.totalPnl < 0,
    feesEatProfit: checks.breakEvenFeePct !== null && checks.breakEvenFeePct < FEE_CAUTION_PCT,
  };
  return ADVICE_CODES.filter((code) => raised[code]);
}
