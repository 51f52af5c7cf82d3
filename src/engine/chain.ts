import type { Watch } from './exits/watch';
import type { Market } from './market';
import type { Signal } from './signal';
import type { Condition, Join } from './strategy';

import { CONDITIONS } from './conditions';
import { BothWatch, EitherWatch, SignalWatch } from './exits/watch';
import { both, either } from './signal';

/** The rows that are tests. "Positions held" and the join after it drop out. */
export function testsOf(rows: readonly Condition[]): Condition[] {
  return rows.filter((row) => CONDITIONS[row.type].kind !== 'limit');
}

export function positionCap(sell: readonly Condition[]): number {
  return sell.find((row) => row.type === 'positionsHeld')?.params.count ?? 1;
}

/** Combines one value a test, left to right: `A OR B AND C` is `(A OR B) AND C`. */
export function foldChain<T>(
  tests: readonly Condition[],
  valueOf: (test: Condition, position: number) => T,
  combine: Record<Join, (left: T, right: T) => T>,
): T {
  let result = valueOf(tests[0], 0);
  for (let k = 1; k < tests.length; k++) result = combine[tests[k - 1].join ?? 'AND'](result, valueOf(tests[k], k));
  return result;
}

function keyOf({ type, params }: Condition): string {
  return type + JSON.stringify(params);
}

export function rowSignal(market: Market, row: Condition): Signal {
  const { signal } = CONDITIONS[row.type];
  if (!signal) throw new Error(`${row.type} cannot be judged without a position`);
  return market.cache.get(keyOf(row), () => signal(market, row.params));
}

export function rowWatch(market: Market, row: Condition): Watch {
  return CONDITIONS[row.type].watch?.(market, row.params, keyOf(row)) ?? new SignalWatch(rowSignal(market, row));
}

export function buySignal(market: Market, buy: readonly Condition[]): Signal {
  return foldChain(buy, (row) => rowSignal(market, row), { AND: both, OR: either });
}

export function sellWatch(market: Market, sell: readonly Condition[]): Watch {
  return foldChain(testsOf(sell), (row) => rowWatch(market, row), {
    AND: (left, right) => new BothWatch(left, right),
    OR: (left, right) => new EitherWatch(left, right),
  });
}

/** Whether the loss-limiting rows alone can make the chain true. `stopLoss AND rsiAbove` protects nobody. */
export function limitsLosses(sell: readonly Condition[]): boolean {
  const tests = testsOf(sell);
  const isStop = (row: Condition) => CONDITIONS[row.type].limitsLoss === true;
  return tests.length > 0 && foldChain(tests, isStop, { AND: (a, b) => a && b, OR: (a, b) => a || b });
}

/** Whether an AND asks for two one-candle events on the same candle. */
export function joinsCrosses(rows: readonly Condition[]): boolean {
  const tests = testsOf(rows);
  const crossesNeeded = (row: Condition) => +(CONDITIONS[row.type].kind === 'cross');
  const needsTwo = (_: Condition, last: number) =>
    foldChain(tests.slice(0, last + 1), crossesNeeded, { AND: (a, b) => a + b, OR: Math.min }) > 1;
  return tests.some(needsTwo);
}
