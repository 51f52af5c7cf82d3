import type { SearchRow } from '../engine/search/search';
import type { Clash } from './clashes';
import type { SearchOutcome } from './outcome';

import { ENOUGH_TRADES } from '../engine/advice';
import { formatDateSpan } from '../format/dates';
import { formatCount, formatNumber } from '../format/numbers';
import { formatSizing } from '../format/rule';
import { clashesIn } from './clashes';
import { hasEnoughTrades, lostMoney } from './filters';

/** A count that a slip of the thumb can make astronomical. */
export function formatSize(count: number, noun: string): string {
  return count > 1e9 ? `Over a billion ${noun}s` : formatCount(count, noun);
}

export function formatTimeLeft(seconds: number): string {
  return `about ${seconds < 90 ? `${Math.max(1, seconds)} s` : `${Math.round(seconds / 60)} min`} left`;
}

/** What a high score can hide. */
export function marksOf(row: SearchRow): string[] {
  const tradesMark = row.metrics.trades === 0 ? 'No trades' : `Under ${ENOUGH_TRADES} trades`;
  return [...(hasEnoughTrades(row) ? [] : [tradesMark]), ...(lostMoney(row) ? ['Lost money'] : [])];
}

/** How far a cancelled search got; null for a whole one. */
export function formatCoverage({ results, order }: SearchOutcome): string | null {
  if (results.length === order.length) return null;
  const percent = Math.floor((100 * results.length) / order.length);
  return `Cancelled after ${formatNumber(results.length)} of ${formatCount(order.length, 'combination')} (${percent || 'under 1'}%)`;
}

export function formatClashes(clashes: readonly Clash[]): string {
  return Array.from(new Set(clashes.map(({ message }) => message))).join(' ');
}

/** Which combinations were left out, and why; null if none was. */
export function formatSkipped({ strategy, grid, order }: SearchOutcome): string | null {
  if (order.length === grid.size) return null;
  return `Skipped ${formatNumber(grid.size - order.length)} of ${formatNumber(grid.size)}: ${formatClashes(clashesIn(strategy, grid))}`;
}

/** What a search's figures were measured on. */
export function formatScope({ strategy, prices }: SearchOutcome): string {
  const { candles, start, end } = prices.market;
  const dates = formatDateSpan(candles.time[start], candles.time[end - 1]);
  return `${strategy.timeframe} · ${dates} · ${formatSizing(strategy)} a trade, before fees`;
}
