import type { Market } from './market';
import type { Condition } from './strategy';

import { foldChain, rowWatch, testsOf } from './chain';
import { CONDITIONS } from './conditions';

/**
 * The price to which a close must fall for the stops alone to sell the position bought on candle `entry`, as it stands
 * after the close of candle `index` (`entry - 1`: as first placed). It is -Infinity while no stop is live.
 * For one entry, ask in rising order of `index`.
 */
export type StopLevel = (entry: number, index: number) => number;

/** Follows the live stop of a sell chain, or gives null when its stops cannot sell by themselves. */
export function followStop(market: Market, sell: readonly Condition[]): StopLevel | null {
  const levelOf = (row: Condition): StopLevel | null => {
    if (CONDITIONS[row.type].kind !== 'stop') return null;
    const watch = rowWatch(market, row);
    return watch.stopAfter?.bind(watch) ?? null;
  };
  return foldChain(testsOf(sell), levelOf, {
    AND: (a, b) => a && b && ((entry, index) => Math.min(a(entry, index), b(entry, index))),
    OR: (a, b) => (a && b ? (entry, index) => Math.max(a(entry, index), b(entry, index)) : (a ?? b)),
  });
}
