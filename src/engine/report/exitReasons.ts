import type { Market } from '../market';
import type { Condition } from '../strategy';

import { foldChain, rowWatch, testsOf } from '../chain';
import { CONDITIONS } from '../conditions';

/** The rows that made a chain true, a bit each. A false side of an AND cancels the other. */
const CONTRIBUTORS = {
  AND: (left: number, right: number) => (left && right ? left | right : 0),
  OR: (left: number, right: number) => left | right,
};

function precedence({ type }: Condition): number {
  return type === 'stopLoss' ? 0 : CONDITIONS[type].kind === 'stop' ? 1 : 2;
}

/**
 * Gives a function that names the sell row, by index, that sold a position on the close of candle `signal`: of the rows
 * that made the chain true, the stop-loss first, then any other stop, then row order.
 */
export function triggerFinder(market: Market, sell: readonly Condition[]): (entry: number, signal: number) => number {
  const tests = testsOf(sell);
  const watches = tests.map((row) => rowWatch(market, row));
  const ranked = tests.map((_, k) => k).sort((a, b) => precedence(tests[a]) - precedence(tests[b]) || a - b);
  return (entry, signal) => {
    const isTrue = (_: Condition, k: number) => (watches[k].seek(entry, signal, signal + 1) === signal ? 1 << k : 0);
    const contributors = foldChain(tests, isTrue, CONTRIBUTORS);
    return sell.indexOf(tests[ranked.find((k) => contributors & (1 << k)) ?? 0]);
  };
}
