import { withValues } from '../../engine/edit';
import { simulate } from '../../engine/fills';
import { holdingsOf, pnlAt } from '../../engine/holdings';
import { createGrid } from '../../engine/search/grid';
import { TRAINING_SLICES } from '../../engine/search/overfit';
import { sliceEnd, SLICES } from '../../engine/search/trial';
import { randomWalk } from './prices';
import { exampleRule } from './rules';

/** A walk with the outcome that luck gives on average: the early winner goes on to be middling. */
const SEED = 1;
const POINTS_A_SLICE = 4;

const RANGES = [
  { param: 'buy1.count', min: 1, max: 4, step: 1 },
  { param: 'sell1.count', min: 2, max: 8, step: 2 },
];

/**
 * A search on prices with no pattern in them. `early` and `late` hold every setting's cumulative P/L in that part of
 * the period, counted from its start. The early winner comes first in both.
 */
export function luckySearch() {
  const market = randomWalk(SEED, 1000);
  const rule = exampleRule({ dipStreak: {} }, { barsHeld: {} });
  const grid = createGrid(RANGES);
  const closes = Array.from(
    { length: SLICES * POINTS_A_SLICE + 1 },
    (_, k) => sliceEnd(market, k / POINTS_A_SLICE) - 1,
  );
  const picked = TRAINING_SLICES * POINTS_A_SLICE;
  const curves = Array.from({ length: grid.size }, (_, index) => {
    const holdings = holdingsOf(market, simulate(market, withValues(rule, grid.paramsOf(index))), rule);
    return closes.map((close) => pnlAt(market, holdings, close));
  }).sort((a, b) => b[picked] - a[picked]);
  const part = (from: number, to: number) => ({
    time: closes.slice(from, to + 1).map((close) => market.candles.time[close]),
    curves: curves.map((curve) => curve.slice(from, to + 1).map((pnl) => pnl - curve[from])),
    winnerPnl: curves[0][to] - curves[0][from],
  });
  return { market, rule, ranges: RANGES, early: part(0, picked), late: part(picked, closes.length - 1) };
}
