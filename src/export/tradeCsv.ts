import type { TradeLog } from '../engine/report/trades';
import type { Steps } from '../engine/steps';
import type { Run } from '../storage/run';

import Papa from 'papaparse';

import { formatChain, formatExitReason } from '../format/rule';
import { RESULT_DISCLAIMER } from '../learn/disclaimer';
import { csvTime } from './candleCsv';
import { scopeOf, titleOf, warningOf } from './wording';

/** Without it Excel reads the file in the region's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const TRADES_PER_PIECE = 250;

const TRADE_HEADER = [
  'trade',
  'buy_time_utc',
  'buy_price_usd',
  'sell_time_utc',
  'sell_price_usd',
  'quantity_btc',
  'pnl_usd',
  'pnl_percent',
  'bars_held',
  'sold_by',
  'status',
];

/** Where a cell could start with a formula sign. Excel in much of Europe also starts a cell after each semicolon. */
const BEFORE_FORMULA = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;

function textCells(texts: string[]): string {
  return Papa.unparse([texts.map((text) => text.replace(BEFORE_FORMULA, "$1'"))]);
}

/** Writes one trade's cells. Its few texts are escaped once, since there can be 200,000 rows. */
function tradeWriter({ strategy: { sell } }: Run, { columns }: TradeLog) {
  const { entryTime, entryPrice, exitTime, exitPrice, qty, pnl, barsHeld, exitRow } = columns;
  const closedBy = sell.map((_, row) => textCells([formatExitReason(sell, row), 'closed']));
  return (k: number) =>
    [
      k + 1,
      csvTime(entryTime[k]),
      entryPrice[k],
      csvTime(exitTime[k]),
      exitPrice[k],
      qty[k].toFixed(8),
      pnl[k].toFixed(6),
      (100 * (exitPrice[k] / entryPrice[k] - 1)).toFixed(4),
      barsHeld[k],
      exitRow[k] < 0 ? ',open' : closedBy[exitRow[k]],
    ].join();
}

/**
 * One row a trade. What is said of the whole run stands in the last columns of the first row: lines above or below the
 * table would break it for a spreadsheet or a data frame, and repeating it would swell the file.
 */
export function* tradeCsv(run: Run, trades: TradeLog): Steps<string[]> {
  const about = {
    run: titleOf(run),
    period: scopeOf(run),
    buy_rule: formatChain(run.strategy.buy),
    sell_rule: formatChain(run.strategy.sell),
    overfit_warning: warningOf(run) ?? '',
    disclaimer: RESULT_DISCLAIMER,
  };
  const tradeCells = tradeWriter(run, trades);
  const firstCells = trades.count > 0 ? tradeCells(0) : `${','.repeat(TRADE_HEADER.length - 1)}no trades`;
  const rowEnd = `${','.repeat(Object.keys(about).length)}\r\n`;
  const header = textCells([...TRADE_HEADER, ...Object.keys(about)]);
  const pieces = [`${BYTE_ORDER_MARK}${header}\r\n${firstCells},${textCells(Object.values(about))}\r\n`];
  for (let from = 1; from < trades.count; from += TRADES_PER_PIECE) {
    const length = Math.min(TRADES_PER_PIECE, trades.count - from);
    pieces.push(Array.from({ length }, (_, k) => tradeCells(from + k)).join(rowEnd) + rowEnd);
    yield (from + length) / trades.count;
  }
  return pieces;
}
