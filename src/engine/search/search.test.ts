import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyStrategy } from '../../../dev/testing/arbitraries';
import { sampleMarket, strategyOf } from '../../../dev/testing/rules';
import { backtest } from '../backtest';
import { CONDITIONS } from '../conditions';
import { withValues } from '../edit';
import { createMarket } from '../market';
import { finishSteps } from '../steps';
import { allRows } from '../strategy';
import { createGrid, rangeValues } from './grid';
import { originIn, tunedValues } from './origin';
import { overfitOf } from './overfit';
import { search } from './search';

const { candles, start } = sampleMarket(600, '4h');
const fresh = (cacheBytes) => createMarket(candles, start, cacheBytes);
const rule = strategyOf('emaCrossUp', 'trailingStop');

it.each([
  [0.1, 0.7, 0.1, [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7]],
  [1, 20, 7, [1, 8, 15]],
])('counts %d to %d by %d without rounding error', (min, max, step, values) => {
  expect(rangeValues({ min, max, step })).toEqual(values);
});

it('skips invalid combinations, and refuses a grid that is too large or names no parameter', () => {
  const over = (param, max) => search(fresh(), rule, [{ param, min: 48, max, step: 1 }]);
  expect(over('buy1.fast', 52)).toMatchObject({ skipped: 3, results: { length: 2 } });
  expect(() => over('buy1.fast', 1e12)).toThrow('over the limit');
  expect(() => over('buy9.fast', 52)).toThrow('not a parameter');
});

it('gives each row the figures of a single run, however small the cache', () => {
  fc.assert(
    fc.property(anyStrategy, fc.constantFrom(30_000, 200_000, 60_000_000), (strategy, cacheBytes) => {
      const ranges = allRows(strategy)
        .slice(-4)
        .map(({ id, type, params }) => {
          const [name, { step }] = Object.entries(CONDITIONS[type].params)[0];
          return { param: `${id}.${name}`, min: params[name], max: params[name] + 1.5 * step, step };
        });
      const market = fresh(cacheBytes);
      const { results } = search(market, strategy, ranges);
      const singly = results.map(({ params }) => backtest(fresh(), withValues(strategy, params)).summary.metrics);
      expect(results.map((row) => row.metrics)).toEqual(singly);
      expect(market.cache.bytes).toBeLessThanOrEqual(cacheBytes);
    }),
    { numRuns: 80 },
  );
});

describe('overfit figures', () => {
  const grid = createGrid([{ param: 'buy1.fast', min: 5, max: 8, step: 1 }]);
  const figures = (...tables) => {
    const trials = tables.map((slices, index) => ({
      index,
      slices,
      mostPositions: 1,
      metrics: { trades: slices.some(Boolean) ? 12 : 0 },
    }));
    return finishSteps(overfitOf(fresh(), rule, grid, trials));
  };
  const steady = (pnl) => Array(10).fill(pnl);
  const swings = [1, 2, 4, 8, 16, 32, 64, 128, 256, -511];

  it('are 0 when one setting is best throughout', () => {
    expect(figures(steady(1), steady(3), steady(2))).toMatchObject({
      overfitChance: 0,
      heldOutParams: { 'buy1.fast': 6 },
      heldOutPnl: 9,
      heldOutStanding: 100,
    });
  });

  it('are 100 when whatever wins one half loses the other', () => {
    expect(
      figures(
        swings,
        swings.map((pnl) => -pnl),
      ),
    ).toMatchObject({ overfitChance: 100, heldOutPnl: -127, heldOutStanding: 0 });
  });

  it('leave out repeats and settings that never traded', () => {
    expect(figures(steady(1), steady(1.001), steady(0))).toBeNull();
  });
});

it('keeps a search with its rule for as long as one tuned value is in it', () => {
  const params = { 'buy1.fast': 11, 'sell1.percent': 2.5 };
  const origin = { tuned: tunedValues(rule, params) };
  expect(originIn(withValues(rule, params), origin)).toBe(origin);
  expect(originIn(strategyOf('rsiBelow', 'takeProfit OR trailingStop(percent=2.5)'), origin)).toBe(origin);
  expect(originIn(rule, origin)).toBeNull();
});
