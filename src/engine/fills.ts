import type { Watch } from './exits/watch';
import type { Market } from './market';
import type { Signal } from './signal';
import type { Rule } from './strategy';

import { buySignal, positionCap, sellWatch } from './chain';
import { nextSet } from './signal';

/**
 * The candles at whose open each trade was bought and sold, in entry order. A trade that is still open has the market's
 * `end` as its exit. The arrays are reused by the next simulation on the same market.
 */
export interface Fills {
  entries: Int32Array;
  exits: Int32Array;
}

const FIRST_REACH = 256;

/** Looks ahead in growing strides, so that a row which never fires costs little more than the trade is long. */
function exitFor(watch: Watch, entry: number, end: number): number {
  for (let from = entry, reach = FIRST_REACH; from < end; reach *= 4) {
    const until = Math.min(end, from + reach);
    from = watch.seek(entry, from, until);
    if (from < until) return from + 1;
  }
  return end;
}

function trade({ start, end }: Market, buy: Signal, sell: Watch, cap: number, { entries, exits }: Fills): number {
  /** For each of the `cap` places, the first close at which it is empty. One about to be sold is still taken. */
  const freeAt = new Int32Array(cap);
  // A signal on the last candle has no next open to fill at.
  const lastSignal = end - 1;
  let count = 0;
  for (let from = start; ; count++) {
    let place = 0;
    for (let other = 1; other < cap; other++) if (freeAt[other] < freeAt[place]) place = other;
    const signal = nextSet(buy, Math.max(from, freeAt[place]), lastSignal);
    if (signal >= lastSignal) return count;
    from = entries[count] = signal + 1;
    freeAt[place] = exits[count] = exitFor(sell, from, end);
  }
}

/** The one simulation. Signals are judged at a candle's close, and orders, stops too, fill at the next open. */
export function simulate(market: Market, rule: Rule): Fills {
  const buy = buySignal(market, rule.buy);
  const sell = sellWatch(market, rule.sell);
  const entries = market.cache.get('entries', () => new Int32Array(market.end));
  const exits = market.cache.get('exits', () => new Int32Array(market.end));
  const count = trade(market, buy, sell, positionCap(rule.sell), { entries, exits });
  return { entries: entries.subarray(0, count), exits: exits.subarray(0, count) };
}
