/** One trade. Times are candle opens in Unix milliseconds. An open trade is valued at the last close. */
export interface Trade {
  /** Its place in entry order, from 0. */
  index: number;
  entryTime: number;
  exitTime: number;
  entryPrice: number;
  exitPrice: number;
  qty: number;
  pnl: number;
  pnlPct: number;
  barsHeld: number;
  open: boolean;
  /** The index in the strategy's sell rows of the triggering condition; null while open. */
  exitRow: number | null;
  /** The close that gave the buy signal. */
  buyClose: number;
  /** For each buy row, whether it was true at that close. */
  buyRowsTrue: boolean[];
  /** The buy rows' indicator lines at that close, by label. A line that was not yet defined is left out. */
  readings: Record<string, number>;
  /** The last close that the position saw: the one that gave the sell signal. */
  sellClose: number;
  /** The triggering stop's price at that close; null when no stop sold it. */
  stopPrice: number | null;
  /** The highest and lowest price traded while it was held, and their candles. */
  bestPrice: number;
  bestTime: number;
  worstPrice: number;
  worstTime: number;
  /** A winner whose low passed through its stop before it was sold: a real stop order would have closed it there. */
  passedStop: boolean;
}

export const TRADE_COLUMNS = [
  'entryTime',
  'exitTime',
  'entryPrice',
  'exitPrice',
  'qty',
  'pnl',
  'barsHeld',
  'exitRow',
  'buyClose',
  'buyRowsTrue',
  'sellClose',
  'stopPrice',
  'bestPrice',
  'bestTime',
  'worstPrice',
  'worstTime',
  'passedStop',
] as const;

export type TradeColumn = (typeof TRADE_COLUMNS)[number];

/**
 * A run's trades as columns, in entry order, because there can be 200,000 of them. `exitRow` is -1 while open,
 * `buyRowsTrue` has a bit a row, `stopPrice` is 0 where there is none, and `passedStop` is 0 or 1.
 */
export interface TradeLog {
  count: number;
  columns: Record<TradeColumn, Float64Array>;
  /** The buy rows' indicator lines at each buy signal, by label; NaN where a line was not yet defined. */
  readings: Record<string, Float64Array>;
}

export function tradeAt({ columns, readings }: TradeLog, index: number): Trade {
  const row = Object.fromEntries(TRADE_COLUMNS.map((name) => [name, columns[name][index]])) as Record<
    TradeColumn,
    number
  >;
  const defined = Object.entries(readings).filter(([, values]) => !Number.isNaN(values[index]));
  return {
    ...row,
    index,
    pnlPct: 100 * (row.exitPrice / row.entryPrice - 1),
    open: row.exitRow < 0,
    exitRow: row.exitRow < 0 ? null : row.exitRow,
    buyRowsTrue: [1, 2, 4].map((bit) => (row.buyRowsTrue & bit) !== 0),
    readings: Object.fromEntries(defined.map(([label, values]) => [label, values[index]])),
    stopPrice: row.stopPrice > 0 ? row.stopPrice : null,
    passedStop: row.passedStop === 1,
  };
}
