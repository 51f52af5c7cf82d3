import type { Candles } from '../../src/engine/candles';
import type { Market } from '../../src/engine/market';
import type { ParamRange } from '../../src/engine/search/grid';
import type { Strategy } from '../../src/engine/strategy';

import { backtest } from '../../src/engine/backtest';
import { withValues } from '../../src/engine/edit';
import { marketFor } from '../../src/engine/market';
import { resolveRange } from '../../src/engine/periods';
import { tradeAt } from '../../src/engine/report/trades';
import { createGrid } from '../../src/engine/search/grid';
import { search } from '../../src/engine/search/search';
import { visitOrder } from '../../src/engine/search/visitOrder';
import { TIMEFRAMES } from '../../src/engine/timeframes';
import { assertRunnable } from '../../src/engine/validate';

function cutMarket(candles: Candles, strategy: Strategy): Market {
  const lastClose = candles.time[candles.time.length - 1] + TIMEFRAMES[strategy.timeframe].stepMs;
  const range = resolveRange(strategy, strategy.period === 'custom' ? Infinity : lastClose);
  if (!(range.from < range.to)) throw new Error('The period needs candles, and a start date no later than its end.');
  return marketFor(candles, range);
}

export function answerRun(candles: Candles, strategy: Strategy) {
  const { summary, detail } = backtest(cutMarket(candles, strategy), strategy);
  const trades = Array.from({ length: detail.trades.count }, (_, index) => {
    const { entryTime, exitTime, entryPrice, exitPrice, qty, pnl, barsHeld, open, exitRow } = tradeAt(
      detail.trades,
      index,
    );
    return {
      entryTime: new Date(entryTime).toISOString(),
      exitTime: new Date(exitTime).toISOString(),
      ...{ entryPrice, exitPrice, qty, pnl, barsHeld, open },
      exitConditionId: exitRow === null ? null : strategy.sell[exitRow].id,
    };
  });
  return { ...summary, trades };
}

export function answerSearch(candles: Candles, strategy: Strategy, ranges: ParamRange[]) {
  const started = performance.now();
  const market = cutMarket(candles, strategy);
  // The values that the ranges replace do not have to be valid.
  const grid = createGrid(ranges);
  const [valid] = visitOrder(strategy, grid);
  assertRunnable(market, valid === undefined ? strategy : withValues(strategy, grid.paramsOf(valid)));
  return { ...search(market, strategy, ranges), elapsedMs: performance.now() - started };
}
