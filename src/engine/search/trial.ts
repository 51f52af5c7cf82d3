import type { Market } from '../market';
import type { Metrics } from '../metrics';
import type { Rule } from '../strategy';
import type { Grid } from './grid';

import { withValues } from '../edit';
import { simulate } from '../fills';
import { holdingsOf, pnlAt } from '../holdings';
import { metricsOf } from '../metrics';

export const SLICES = 10;

/** How one combination did. It is plain data, so it can cross to and from a worker as JSON. */
export interface Trial {
  /** The combination's number in the grid. */
  index: number;
  metrics: Metrics;
  mostPositions: number;
  /** The change in cumulative P/L in each tenth of the period. */
  slices: number[];
}

/** The index of the first candle after `count` slices. */
export function sliceEnd({ start, end }: Pick<Market, 'start' | 'end'>, count: number): number {
  return start + Math.floor((count * (end - start)) / SLICES);
}

/** Tests one valid combination. It recycles the market's cached series, so give a search a market of its own. */
export function runTrial(market: Market, rule: Rule, grid: Grid, index: number): Trial {
  market.cache.nextRound();
  const fills = simulate(market, withValues(rule, grid.paramsOf(index)));
  const holdings = holdingsOf(market, fills, rule);
  const slices: number[] = [];
  for (let slice = 1, before = 0; slice <= SLICES; slice++) {
    const after = pnlAt(market, holdings, sliceEnd(market, slice) - 1);
    slices.push(after - before);
    before = after;
  }
  return { index, metrics: metricsOf(market, fills, holdings), mostPositions: holdings.mostPositions, slices };
}
