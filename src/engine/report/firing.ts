import type { Watch } from '../exits/watch';
import type { Fills } from '../fills';
import type { Market } from '../market';
import type { Steps } from '../steps';
import type { Rule } from '../strategy';

import { buySignal, rowSignal, rowWatch, testsOf } from '../chain';
import { CONDITIONS } from '../conditions';
import { countSet } from '../signal';
import { allRows } from '../strategy';

/** How often each part of a rule was true, which explains a run that never bought or never sold. */
export interface Firing {
  /** By condition id: the candles on which the row was true or, for a row that needs a position, the trades. */
  rows: Record<string, number>;
  /** The candles on which the whole buy chain was true. */
  buyChain: number;
}

function tradesHit(watch: Watch, { entries, exits }: Fills): number {
  return entries.reduce((count, entry, k) => count + +(watch.seek(entry, entry, exits[k]) < exits[k]), 0);
}

export function* firingOf(market: Market, rule: Rule, fills: Fills): Steps<Firing> {
  const rows: Firing['rows'] = {};
  for (const row of testsOf(allRows(rule))) {
    rows[row.id] = CONDITIONS[row.type].signal
      ? countSet(rowSignal(market, row), market.start)
      : tradesHit(rowWatch(market, row), fills);
    yield;
  }
  return { rows, buyChain: countSet(buySignal(market, rule.buy), market.start) };
}
