import type { TradeLog } from './trades';

import moment from 'moment';

import { DAY_MS } from '../timeframes';

export type SummaryUnit = 'month' | 'isoWeek';

export interface SummaryRow {
  /** The first moment of the month or ISO week, UTC; null for the row of trades that are still open. */
  start: number | null;
  trades: number;
  wins: number;
  pnl: number;
}

/** Trades grouped by exit time, oldest first. Open trades come last in a row of their own, so rows add up to the total. */
export function summarize({ count, columns }: TradeLog, unit: SummaryUnit): SummaryRow[] {
  const rows = new Map<number | null, SummaryRow>();
  const startByDay = new Map<number, number>();
  const startOf = (time: number) => {
    const day = time - (time % DAY_MS);
    let start = startByDay.get(day);
    if (start === undefined) startByDay.set(day, (start = moment.utc(day).startOf(unit).valueOf()));
    return start;
  };
  for (let k = 0; k < count; k++) {
    const start = columns.exitRow[k] < 0 ? null : startOf(columns.exitTime[k]);
    let row = rows.get(start);
    if (!row) rows.set(start, (row = { start, trades: 0, wins: 0, pnl: 0 }));
    row.trades++;
    row.pnl += columns.pnl[k];
    if (columns.pnl[k] > 0) row.wins++;
  }
  return Array.from(rows.values()).sort((a, b) => (a.start ?? Infinity) - (b.start ?? Infinity));
}
