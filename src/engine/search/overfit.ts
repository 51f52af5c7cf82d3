import type { Market } from '../market';
import type { Steps } from '../steps';
import type { Params, Sizing } from '../strategy';
import type { Grid } from './grid';
import type { Trial } from './trial';

import { holdPnl, holdSizingOf } from '../report/checks';
import { isAbove } from '../tolerance';
import { sliceEnd, SLICES } from './trial';

/** How well picking a winner worked in a search. It describes the search, not its top row. */
export interface Overfit {
  /** The share of the 252 ways to halve the period in which one half's winner was in the bottom half of the other. */
  overfitChance: number;
  /** The winner of the first 70% of the period. */
  heldOutParams: Params;
  /** Its P/L in the last 30%. */
  heldOutPnl: number;
  /** The share of the other combinations that it was above there. */
  heldOutStanding: number;
  /** Its trades over the whole period. */
  heldOutTrades: number;
  /** The time of the first candle of the last 30%, and what buying and holding made from there. */
  heldOutFrom: number;
  heldOutBuyHoldPnl: number;
  /** How many combinations traded and gave a result of their own. */
  distinctResults: number;
}

const MIN_CANDLES = 200;
export const TRAINING_SLICES = 7;
const ALL_SLICES = (1 << SLICES) - 1;

/** Each slice's P/L by combination. A set of slices is a bit mask. */
type SliceTable = Float64Array[];

const slicesIn = (table: SliceTable, set: number) => table.filter((_, slice) => set & (1 << slice));

function distinctTraders(trials: readonly Trial[]): Trial[] {
  const seen = new Set<string>();
  return trials.filter(({ metrics, slices }) => {
    const cents = slices.map((pnl) => Math.round(pnl * 100)).join();
    return metrics.trades > 0 && !seen.has(cents) && seen.add(cents);
  });
}

function totalsOver(table: SliceTable, set: number): Float64Array {
  const totals = new Float64Array(table[0].length);
  for (const pnls of slicesIn(table, set)) for (let k = 0, count = totals.length; k < count; k++) totals[k] += pnls[k];
  return totals;
}

function winnerOf(totals: Float64Array): number {
  let winner = 0;
  for (let k = 1; k < totals.length; k++) if (isAbove(totals[k], totals[winner])) winner = k;
  return winner;
}

/** The share of the others that combination `of` is above, a tie counting half. */
function standingIn(totals: Float64Array, of: number): number {
  let lead = 0;
  for (let k = 0; k < totals.length; k++) lead += +isAbove(totals[of], totals[k]) - +isAbove(totals[k], totals[of]);
  return 50 + (50 * lead) / (totals.length - 1);
}

function* chanceOf(table: SliceTable): Steps<number> {
  const standings: number[] = [];
  // The sets without the last slice, each with its complement, are all the halves.
  for (let set = 0; set <= ALL_SLICES >> 1; set++) {
    if (slicesIn(table, set).length !== SLICES / 2) continue;
    const [half, otherHalf] = [totalsOver(table, set), totalsOver(table, ALL_SLICES ^ set)];
    standings.push(standingIn(otherHalf, winnerOf(half)), standingIn(half, winnerOf(otherHalf)));
    yield;
  }
  const failures = standings.reduce((sum, standing) => sum + (standing < 50 ? 1 : standing === 50 ? 0.5 : 0), 0);
  return (100 * failures) / standings.length;
}

/** `trials` must be in grid order. Gives null under two distinct results or 200 candles. */
export function* overfitOf(
  market: Market,
  sizing: Sizing,
  grid: Grid,
  trials: readonly Trial[],
): Steps<Overfit | null> {
  const kept = distinctTraders(trials);
  if (kept.length < 2 || market.end - market.start < MIN_CANDLES) return null;
  const table = Array.from({ length: SLICES }, (_, slice) => Float64Array.from(kept, (trial) => trial.slices[slice]));
  const training = (1 << TRAINING_SLICES) - 1;
  const winner = winnerOf(totalsOver(table, training));
  const heldOut = totalsOver(table, ALL_SLICES ^ training);
  const from = sliceEnd(market, TRAINING_SLICES);
  return {
    overfitChance: yield* chanceOf(table),
    heldOutParams: grid.paramsOf(kept[winner].index),
    heldOutPnl: heldOut[winner],
    heldOutStanding: standingIn(heldOut, winner),
    heldOutTrades: kept[winner].metrics.trades,
    heldOutFrom: market.candles.time[from],
    heldOutBuyHoldPnl: holdPnl(market, holdSizingOf(sizing, kept[winner].mostPositions), from),
    distinctResults: kept.length,
  };
}
