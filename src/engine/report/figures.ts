import type { Fills } from '../fills';
import type { Market } from '../market';
import type { Steps } from '../steps';
import type { TradeLog } from './trades';

/** The trades that one sell row closed. `exitRow` is null for those still open. */
export interface ExitTotal {
  exitRow: number | null;
  trades: number;
  pnl: number;
}

/** The figures under a Result's chart. Those that need a trade of some kind are null without one. */
export interface Figures {
  wins: number;
  losses: number;
  averageWin: number | null;
  /** Negative. */
  averageLoss: number | null;
  bestTrade: number | null;
  worstTrade: number | null;
  /** In entry order. */
  longestLosingStreak: number;
  /** The share of closes at which a position was open. */
  timeInMarketPct: number;
  /** The value of all buys and sells, on which fees would be charged. */
  turnover: number;
  /** Total P/L less the three largest gains. */
  pnlWithoutBestThree: number;
  winnersPastStop: number;
  mostPositions: number;
  byExit: ExitTotal[];
}

function closesHeld({ entries, exits }: Fills): number {
  let held = 0;
  for (let k = 0, coveredTo = 0; k < entries.length; k++) {
    if (exits[k] <= coveredTo) continue;
    held += exits[k] - Math.max(coveredTo, entries[k]);
    coveredTo = exits[k];
  }
  return held;
}

function totalsByExit({ count, columns }: TradeLog): ExitTotal[] {
  const totals: ExitTotal[] = [0, 1, 2, null].map((exitRow) => ({ exitRow, trades: 0, pnl: 0 }));
  for (let k = 0; k < count; k++) {
    const total = totals[columns.exitRow[k] < 0 ? totals.length - 1 : columns.exitRow[k]];
    total.trades++;
    total.pnl += columns.pnl[k];
  }
  return totals.filter((total) => total.trades > 0);
}

function winsAndLosses(pnls: Float64Array) {
  const bestThree = [0, 0, 0];
  let [wins, gained, losses, lost, streak, longestLosingStreak] = [0, 0, 0, 0, 0, 0];
  let [best, worst] = [-Infinity, Infinity];
  for (let k = 0; k < pnls.length; k++) {
    const pnl = pnls[k];
    if (pnl > 0) {
      wins++;
      gained += pnl;
    } else if (pnl < 0) {
      losses++;
      lost += pnl;
    }
    streak = pnl < 0 ? streak + 1 : 0;
    if (streak > longestLosingStreak) longestLosingStreak = streak;
    if (pnl > best) best = pnl;
    if (pnl < worst) worst = pnl;
    if (pnl > bestThree[0]) bestThree.fill(pnl, 0, 1).sort((a, b) => a - b);
  }
  const otherGains = wins > bestThree.length ? gained - bestThree[0] - bestThree[1] - bestThree[2] : 0;
  return {
    wins,
    losses,
    averageWin: wins > 0 ? gained / wins : null,
    averageLoss: losses > 0 ? lost / losses : null,
    bestTrade: pnls.length > 0 ? best : null,
    worstTrade: pnls.length > 0 ? worst : null,
    longestLosingStreak,
    pnlWithoutBestThree: otherGains + lost,
  };
}

export function* figuresOf(market: Market, fills: Fills, log: TradeLog, mostPositions: number): Steps<Figures> {
  const { qty, entryPrice, exitPrice, pnl, passedStop } = log.columns;
  const outcomes = winsAndLosses(pnl);
  yield;
  const byExit = totalsByExit(log);
  yield;
  const timeInMarketPct = (100 * closesHeld(fills)) / (market.end - market.start);
  yield;
  return {
    ...outcomes,
    timeInMarketPct,
    turnover: qty.reduce((sum, quantity, k) => sum + quantity * (entryPrice[k] + exitPrice[k]), 0),
    winnersPastStop: passedStop.reduce((sum, flag) => sum + flag, 0),
    mostPositions,
    byExit,
  };
}
