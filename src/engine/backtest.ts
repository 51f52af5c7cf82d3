import type { AdviceCode } from './advice';
import type { Market } from './market';
import type { Metrics } from './metrics';
import type { Checks } from './report/checks';
import type { Curves } from './report/curves';
import type { Figures } from './report/figures';
import type { Firing } from './report/firing';
import type { TradeLog } from './report/trades';
import type { Steps } from './steps';
import type { Rule } from './strategy';

import { adviceFor } from './advice';
import { rowWatch, testsOf } from './chain';
import { linesOf } from './conditions';
import { simulateSteps } from './fills';
import { holdingsOf } from './holdings';
import { metricsOf } from './metrics';
import { lineValues } from './plots';
import { alwaysInPnl, holdPnl, holdSizingOf, timingRank } from './report/checks';
import { curvesOf, sparklineOf } from './report/curves';
import { figuresOf } from './report/figures';
import { firingOf } from './report/firing';
import { logTrades } from './report/logTrades';
import { finishSteps } from './steps';
import { allRows } from './strategy';
import { assertRunnable } from './validate';

/** The small part of a result: what a list of runs keeps in memory. */
export interface BacktestSummary {
  candleCount: number;
  metrics: Metrics;
  checks: Checks;
  figures: Figures;
  advice: AdviceCode[];
  sparkline: number[];
}

/** The large part of a result: all else that can be shown without the candles. */
export interface BacktestDetail {
  trades: TradeLog;
  curves: Curves;
  firing: Firing;
}

export interface Backtest {
  summary: BacktestSummary;
  detail: BacktestDetail;
}

/** Tests a rule, in steps. `optimized` says that its values came from a search. Throws if it is not valid. */
export function* backtestSteps(market: Market, rule: Rule, optimized = false): Steps<Backtest> {
  assertRunnable(market, rule);
  // The simulation would compute all of this in one go. Filling the cache first keeps each step short.
  const tests = testsOf(allRows(rule));
  for (const [done, row] of tests.entries()) {
    for (const line of linesOf([row])) {
      lineValues(market, line);
      yield;
    }
    rowWatch(market, row);
    yield (0.4 * (done + 1)) / tests.length;
  }
  const fills = yield* simulateSteps(market, rule);
  yield 0.45;
  const holdings = holdingsOf(market, fills, rule);
  yield;
  const metrics = metricsOf(market, fills, holdings);
  yield 0.5;
  const trades = yield* logTrades(market, rule, fills);
  yield 0.7;
  const figures = yield* figuresOf(market, fills, trades, holdings.mostPositions);
  const firing = yield* firingOf(market, rule, fills);
  const holdSizing = holdSizingOf(rule, holdings.mostPositions);
  const curves = yield* curvesOf(market, holdings, holdSizing);
  yield 0.8;
  const checks = {
    buyHoldPnl: holdPnl(market, holdSizing),
    alwaysInPnl: alwaysInPnl(market, holdSizing),
    breakEvenFeePct: metrics.totalPnl > 0 ? (100 * metrics.totalPnl) / figures.turnover : null,
    timingRank: yield* timingRank(market, fills),
  };
  return {
    summary: {
      candleCount: market.end - market.start,
      metrics,
      checks,
      figures,
      advice: adviceFor(rule, metrics, checks, optimized),
      sparkline: sparklineOf(market, holdings),
    },
    detail: { trades, curves, firing },
  };
}

export function backtest(market: Market, rule: Rule, optimized = false): Backtest {
  return finishSteps(backtestSteps(market, rule, optimized));
}
