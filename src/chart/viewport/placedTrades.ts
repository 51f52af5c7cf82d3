import type { Market } from '../../engine/market';
import type { TradeLog } from '../../engine/report/trades';
import type { Steps } from '../../engine/steps';
import type { Side } from '../../engine/strategy';

import { firstAtOrAfter } from '../../engine/candles';
import { clamp } from './viewport';

/** The fills of one side, in time order. */
export interface Fills {
  candles: number[];
  trades: number[];
  prices: number[];
}

/** Stored trades on a market's candles, in entry order, arranged so that those of any stretch are found quickly. */
export interface PlacedTrades {
  entries: number[];
  /** The candle at whose open each was sold, or the market's end while it is open. */
  exits: number[];
  /** The latest exit so far. Unlike `exits` it never falls, however many positions are open at once. */
  reach: number[];
  pnls: number[];
  fills: Record<Side, Fills>;
}

const TRADES_A_STEP = 2000;

function addFill({ candles, trades, prices }: Fills, candle: number, trade: number, price: number): void {
  let slot = candles.length;
  // It passes only the few earlier positions that are still open.
  for (; slot > 0 && candles[slot - 1] > candle; slot--) {
    candles[slot] = candles[slot - 1];
    trades[slot] = trades[slot - 1];
    prices[slot] = prices[slot - 1];
  }
  candles[slot] = candle;
  trades[slot] = trade;
  prices[slot] = price;
}

/** Places a log's trades by their times: all of them, or `only` that one. */
export function* placeTrades({ candles, start, end }: Market, log?: TradeLog, only?: number): Steps<PlacedTrades> {
  const buy: Fills = { candles: [], trades: [], prices: [] };
  const sell: Fills = { candles: [], trades: [], prices: [] };
  const placed: PlacedTrades = { entries: buy.candles, exits: [], reach: [], pnls: [], fills: { buy, sell } };
  if (!log) return placed;

  const { entryTime, exitTime, entryPrice, exitPrice, exitRow, barsHeld, pnl } = log.columns;
  const { time } = candles;
  const candleAt = (wanted: number, guess: number) =>
    time[guess] === wanted ? guess : clamp(firstAtOrAfter(time, wanted), start, end - 1);
  const count = only === undefined ? log.count : 1;
  for (let trade = 0, entry = start, reach = start; trade < count; trade++) {
    const row = only ?? trade;
    while (entry < end - 1 && time[entry] < entryTime[row]) entry++;
    const exit = exitRow[row] < 0 ? end : candleAt(exitTime[row], entry + barsHeld[row]);
    addFill(buy, entry, trade, entryPrice[row]);
    if (exit < end) addFill(sell, exit, trade, exitPrice[row]);
    reach = Math.max(reach, exit);
    placed.exits.push(exit);
    placed.reach.push(reach);
    placed.pnls.push(pnl[row]);
    if (trade % TRADES_A_STEP === TRADES_A_STEP - 1) yield;
  }
  return placed;
}

/** The trades that saw a close from candle `first` to `last`, and lasted at least `shortest` candles. */
export function tradesHeld({ entries, exits, reach }: PlacedTrades, first: number, last: number, shortest = 0) {
  const held: number[] = [];
  for (let trade = firstAtOrAfter(reach, first + 1), to = firstAtOrAfter(entries, last + 1); trade < to; trade++) {
    const exit = exits[trade];
    if (exit - entries[trade] >= shortest && exit > first) held.push(trade);
  }
  return held;
}

export function countFills({ candles }: Fills, first: number, last: number): number {
  return firstAtOrAfter(candles, last + 1) - firstAtOrAfter(candles, first);
}
