import type { Market } from '../market';
import type { Metrics } from '../metrics';
import type { Steps } from '../steps';
import type { Params, Rule } from '../strategy';
import type { Grid, ParamRange } from './grid';
import type { Overfit } from './overfit';
import type { Trial } from './trial';

import { finishSteps } from '../steps';
import { createGrid } from './grid';
import { overfitOf } from './overfit';
import { runTrial } from './trial';
import { visitOrder } from './visitOrder';

export interface SearchRow {
  /** The combination's number in the grid. */
  index: number;
  params: Params;
  metrics: Metrics;
}

export interface Ranking {
  results: SearchRow[];
  overfit: Overfit | null;
}

/** By score, then P/L, then grid order. */
export function byRank(a: Pick<Trial, 'index' | 'metrics'>, b: Pick<Trial, 'index' | 'metrics'>): number {
  return b.metrics.score - a.metrics.score || b.metrics.totalPnl - a.metrics.totalPnl || a.index - b.index;
}

/** Ranks trials, which may have finished in any order and may be only part of the grid. */
export function* rankTrials(market: Market, rule: Rule, grid: Grid, trials: readonly Trial[]): Steps<Ranking> {
  const inGridOrder = [...trials].sort((a, b) => a.index - b.index);
  const overfit = yield* overfitOf(market, rule, grid, inGridOrder);
  const rows = inGridOrder.map(({ index, metrics }) => ({ index, params: grid.paramsOf(index), metrics }));
  yield;
  return { results: rows.sort(byRank), overfit };
}

/** A whole search on this thread. */
export function search(market: Market, rule: Rule, ranges: readonly ParamRange[]): Ranking & { skipped: number } {
  const grid = createGrid(ranges);
  const trials = visitOrder(rule, grid).map((index) => runTrial(market, rule, grid, index));
  return { ...finishSteps(rankTrials(market, rule, grid, trials)), skipped: grid.size - trials.length };
}
