import type { Fills } from '../fills';
import type { Market } from '../market';
import type { Steps } from '../steps';
import type { Sizing } from '../strategy';

import { ENOUGH_TRADES } from '../advice';
import { fillPrice } from '../market';
import { quantityAt } from '../strategy';
import { isAbove } from '../tolerance';

/** What a result should be held against. */
export interface Checks {
  /** The trade size × the most positions held at once, bought at the first open and kept to the last close. */
  buyHoldPnl: number;
  /** The same, sold and bought again at every open, so that it does not compound, as a rule cannot. */
  alwaysInPnl: number;
  /** The fee per side that would leave no profit; null without a profit. */
  breakEvenFeePct: number | null;
  /** The share of 199 shifts of all the trades in time that the real timing beat; null with too little to go on. */
  timingRank: number | null;
}

/** A timing rank under this does not stand out from luck. */
export const CONVINCING_TIMING_RANK = 95;

export const TIMING_PARTS = 200;

/** What buy and hold buys: the trade size × the most positions that the rule held at once, and at least one. */
export function holdSizingOf({ sizingMode, sizingValue }: Sizing, mostPositions: number): Sizing {
  return { sizingMode, sizingValue: sizingValue * Math.max(1, mostPositions) };
}

/** The P/L of one trade bought at the open of candle `from` and kept to the last close. */
export function holdPnl(market: Market, sizing: Sizing, from = market.start): number {
  const price = fillPrice(market, from);
  return (fillPrice(market, market.end) - price) * quantityAt(sizing, price);
}

/** The period's opens and its last close. */
function pricePath(market: Market, room: number): Float64Array {
  const path = new Float64Array(room);
  path.set(market.candles.open.subarray(market.start));
  path[market.end - market.start] = fillPrice(market, market.end);
  return path;
}

export function alwaysInPnl(market: Market, sizing: Sizing): number {
  const count = market.end - market.start;
  const path = pricePath(market, count + 1);
  let pnl = 0;
  for (let i = 0; i < count; i++) pnl += (path[i + 1] - path[i]) * quantityAt(sizing, path[i]);
  return pnl;
}

/** The path twice, end to end by ratio, so that a shifted trade can run past the end without a jump in price. */
function repeatedPath(market: Market): Float64Array {
  const count = market.end - market.start;
  const path = pricePath(market, 2 * count + 1);
  const growth = path[count] / path[0];
  for (let i = 1; i <= count; i++) path[count + i] = path[i] * growth;
  return path;
}

function summedReturns(path: Float64Array, { entries, exits }: Fills, shift: number): number {
  let sum = 0;
  for (let k = 0, count = entries.length; k < count; k++) sum += path[exits[k] + shift] / path[entries[k] + shift] - 1;
  return sum;
}

export function* timingRank(market: Market, fills: Fills): Steps<number | null> {
  const count = market.end - market.start;
  if (fills.entries.length < ENOUGH_TRADES || count < TIMING_PARTS) return null;
  const path = repeatedPath(market);
  const real = summedReturns(path, fills, -market.start);
  let beaten = 0;
  for (let part = 1; part < TIMING_PARTS; part++) {
    yield;
    if (isAbove(real, summedReturns(path, fills, Math.floor((part * count) / TIMING_PARTS) - market.start))) beaten++;
  }
  return (100 * beaten) / (TIMING_PARTS - 1);
}
