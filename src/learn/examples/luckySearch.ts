import { withValues } from '../../engine/edit';
import { simulate } from '../../engine/fills';
import { holdingsOf, pnlAt } from '../../engine/holdings';
import { createGrid } from '../../engine/search/grid';
import { TRAINING_SLICES } from '../../engine/search/overfit';
import { sliceEnd, SLICES } from '../../engine/search/trial';
import { randomWalk } from './prices';
import { exampleRule } from './rules';

/** One of the walks, about half of them, on which the early leader goes on to lose. */
const SEED = 4;
const POINTS_A_SLICE = 4;

const RANGES = [
  { param: 'buy1.count', min: 1, max: 4, step: 1 },
  { param: 'sell1.count', min: 2, max: 10, step: 2 },
];

/** A search on prices with no pattern in them: every setting's cumulative P/L, and how the early leader went on. */
export function luckySearch() {
  const market = randomWalk(SEED, 1000);
  const rule = exampleRule({ dipStreak: {} }, { barsHeld: {} });
  const grid = createGrid(RANGES);
  const closes = Array.from(
    { length: SLICES * POINTS_A_SLICE + 1 },
    (_, k) => sliceEnd(market, k / POINTS_A_SLICE) - 1,
  );
  const curves = Array.from({ length: grid.size }, (_, index) => {
    const holdings = holdingsOf(market, simulate(market, withValues(rule, grid.paramsOf(index))), rule);
    return closes.map((close) => pnlAt(market, holdings, close));
  });
  const picked = TRAINING_SLICES * POINTS_A_SLICE;
  const [winner, ...others] = curves.sort((a, b) => b[picked] - a[picked]);
  const time = closes.map((close) => market.candles.time[close]);
  return {
    search: { market, rule, ranges: RANGES },
    time,
    winner,
    others,
    pickedAt: time[picked],
    pnlBefore: winner[picked],
    pnlAfter: winner[winner.length - 1] - winner[picked],
  };
}
