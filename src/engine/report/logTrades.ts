import type { Fills } from '../fills';
import type { Market } from '../market';
import type { Steps } from '../steps';
import type { StopLevel } from '../stopLevel';
import type { Rule } from '../strategy';
import type { TradeLog } from './trades';

import { rowSignal } from '../chain';
import { CONDITIONS, linesOf } from '../conditions';
import { fillPrice } from '../market';
import { lineValues } from '../plots';
import { isSet } from '../signal';
import { followStop } from '../stopLevel';
import { quantityAt } from '../strategy';
import { isAbove } from '../tolerance';
import { triggerFinder } from './exitReasons';
import { TRADE_COLUMNS } from './trades';

type Columns = TradeLog['columns'];

function recordExtremes({ candles }: Market, entry: number, exit: number, columns: Columns, k: number): void {
  const { high, low, time } = candles;
  let best = entry;
  let worst = entry;
  for (let i = entry + 1; i < exit; i++) {
    if (high[i] > high[best]) best = i;
    if (low[i] < low[worst]) worst = i;
  }
  // The sale itself can be the extreme, when the price gaps.
  const sold = columns.exitPrice[k];
  columns.bestPrice[k] = Math.max(high[best], sold);
  columns.bestTime[k] = sold > high[best] ? columns.exitTime[k] : time[best];
  columns.worstPrice[k] = Math.min(low[worst], sold);
  columns.worstTime[k] = sold < low[worst] ? columns.exitTime[k] : time[worst];
}

/** During a candle, a real order would rest at the stop that the close before it had set. */
function lowPassedStop({ candles }: Market, stop: StopLevel, entry: number, until: number): boolean {
  for (let i = entry; i < until; i++) if (isAbove(stop(entry, i - 1), candles.low[i])) return true;
  return false;
}

function tradeRecorder(market: Market, rule: Rule, columns: Columns) {
  const { time, close } = market.candles;
  const buySignals = rule.buy.map((row) => rowSignal(market, row));
  const findTrigger = triggerFinder(market, rule.sell);
  const liveStop = followStop(market, rule.sell);
  const rowStops = rule.sell.map((row) => (CONDITIONS[row.type].kind === 'stop' ? followStop(market, [row]) : null));
  return (k: number, entry: number, exit: number) => {
    const isOpen = exit === market.end;
    const entryPrice = (columns.entryPrice[k] = fillPrice(market, entry));
    const exitPrice = (columns.exitPrice[k] = fillPrice(market, exit));
    const qty = (columns.qty[k] = quantityAt(rule, entryPrice));
    const pnl = (columns.pnl[k] = (exitPrice - entryPrice) * qty);
    const exitRow = (columns.exitRow[k] = isOpen ? -1 : findTrigger(entry, exit - 1));
    const soldByStop = isOpen ? null : rowStops[exitRow];
    columns.entryTime[k] = time[entry];
    columns.exitTime[k] = time[isOpen ? exit - 1 : exit];
    columns.barsHeld[k] = exit - entry;
    columns.buyClose[k] = close[entry - 1];
    columns.sellClose[k] = close[exit - 1];
    for (let row = 0; row < buySignals.length; row++)
      columns.buyRowsTrue[k] += +isSet(buySignals[row], entry - 1) << row;
    if (soldByStop) columns.stopPrice[k] = soldByStop(entry, exit - 1);
    // The candle whose close fired the stop does not count: there the test and a real order agree.
    if (liveStop && pnl > 0)
      columns.passedStop[k] = +lowPassedStop(market, liveStop, entry, soldByStop ? exit - 1 : exit);
    recordExtremes(market, entry, exit, columns, k);
  };
}

/** Writes down all that a Result says of each trade, so that it can be shown without the candles. */
export function* logTrades(market: Market, rule: Rule, { entries, exits }: Fills): Steps<TradeLog> {
  const count = entries.length;
  const columns = Object.fromEntries(TRADE_COLUMNS.map((name) => [name, new Float64Array(count)])) as Columns;
  const record = tradeRecorder(market, rule, columns);
  for (let k = 0; k < count; k++) {
    record(k, entries[k], exits[k]);
    if (k % 64 === 0 || exits[k] - entries[k] > 256) yield;
  }
  const readings: TradeLog['readings'] = {};
  for (const line of linesOf(rule.buy)) {
    const values = lineValues(market, line);
    readings[line.label] = Float64Array.from(entries).map((entry) => values[entry - 1]);
    yield;
  }
  return { count, columns, readings };
}
