import type { Watch } from './exits/watch';
import type { Market } from './market';
import type { Signal } from './signal';
import type { Steps } from './steps';
import type { Rule } from './strategy';

import { buySignal, positionCap, sellWatch } from './chain';
import { nextSet } from './signal';
import { finishSteps } from './steps';

/**
 * The candles at whose open each trade was bought and sold, in entry order. A trade that is still open has the market's
 * `end` as its exit. The arrays are reused by the next simulation on the same market.
 */
export interface Fills {
  entries: Int32Array;
  exits: Int32Array;
}

const FIRST_REACH = 256;
const TRADES_A_STEP = 4096;

/** Looks ahead in growing strides, so that a row which never fires costs little more than the trade is long. */
function exitFor(watch: Watch, entry: number, end: number): number {
  for (let from = entry, reach = FIRST_REACH; from < end; reach *= 4) {
    const until = Math.min(end, from + reach);
    from = watch.seek(entry, from, until);
    if (from < until) return from + 1;
  }
  return end;
}

/**
 * Adds up to a step's worth of trades to the `count` so far, and gives the new count. `freeAt` has, for each position
 * that the cap allows, the first close at which its place is empty: one about to be sold is still taken.
 */
function trade(
  { start, end }: Market,
  buy: Signal,
  sell: Watch,
  freeAt: Int32Array,
  fills: Fills,
  count: number,
): number {
  const { entries, exits } = fills;
  // A signal on the last candle has no next open to fill at.
  const lastSignal = end - 1;
  for (let from = count > 0 ? entries[count - 1] : start, limit = count + TRADES_A_STEP; count < limit; count++) {
    let place = 0;
    for (let other = 1; other < freeAt.length; other++) if (freeAt[other] < freeAt[place]) place = other;
    const signal = nextSet(buy, Math.max(from, freeAt[place]), lastSignal);
    if (signal >= lastSignal) break;
    from = entries[count] = signal + 1;
    freeAt[place] = exits[count] = exitFor(sell, from, end);
  }
  return count;
}

/** The one simulation. Signals are judged at a candle's close, and orders, stops too, fill at the next open. */
export function* simulateSteps(market: Market, rule: Rule): Steps<Fills> {
  const buy = buySignal(market, rule.buy);
  const sell = sellWatch(market, rule.sell);
  const entries = market.cache.get('entries', () => new Int32Array(market.end));
  const exits = market.cache.get('exits', () => new Int32Array(market.end));
  const freeAt = new Int32Array(positionCap(rule.sell));
  for (let before = 0; ; before += TRADES_A_STEP) {
    const count = trade(market, buy, sell, freeAt, { entries, exits }, before);
    if (count < before + TRADES_A_STEP) return { entries: entries.subarray(0, count), exits: exits.subarray(0, count) };
    yield;
  }
}

export function simulate(market: Market, rule: Rule): Fills {
  return finishSteps(simulateSteps(market, rule));
}
