// What the exported chart's script is given. It carries no indicator series: the script computes those with the
// engine's own formulas, so the file's size does not depend on the rule.
import type { Fills } from '../../engine/fills';
import type { Market } from '../../engine/market';
import type { Pane } from '../../engine/panes';
import type { TradeLog } from '../../engine/report/trades';
import type { Steps } from '../../engine/steps';
import type { Sizing } from '../../engine/strategy';

import { firstAtOrAfter } from '../../engine/candles';
import { createMarket } from '../../engine/market';

interface ChartFacts {
  stepMs: number;
  panes: Pane[];
  sizing: Sizing;
  /** Each sell row in words. */
  exitReasons: string[];
  candleFileName: string;
}

export interface ChartData extends ChartFacts {
  market: Market;
  fills: Fills;
  /** The sell row that closed each trade; -1 while it is open. */
  exitRow: Float64Array;
}

/** Each column with the factor that makes its values whole: cents, satoshis, minutes. */
const CANDLE_SCALES = { time: 1 / 60_000, open: 100, high: 100, low: 100, close: 100, volume: 1e8 };
const TRADE_SCALES = { entryTime: 1 / 60_000, exitTime: 1 / 60_000, exitRow: 1 };
const ROWS_PER_PIECE = 1000;

type Table<Name extends string> = Record<Name, Float64Array>;

/** A number is the whole change from the value before. A string is a value that is not whole, written out. */
type PackedColumn = (number | string)[];

const unscaled = (whole: number, scale: number) => (scale < 1 ? Math.round(whole / scale) : whole / scale);

function packColumn(values: Float64Array, scale: number): PackedColumn {
  const packed: PackedColumn = [];
  for (let i = 0, before = 0, end = values.length; i < end; i++) {
    const value = values[i];
    const whole = Math.round(value * scale);
    if (unscaled(whole, scale) === value && whole <= Number.MAX_SAFE_INTEGER) {
      packed[i] = whole - before;
      before = whole;
    } else packed[i] = String(value);
  }
  return packed;
}

function unpackColumn(packed: PackedColumn, scale: number): number[] {
  let whole = 0;
  return packed.map((item) => (typeof item === 'string' ? Number(item) : unscaled((whole += item), scale)));
}

function* packTable<Name extends string>(table: Table<NoInfer<Name>>, scales: Record<Name, number>) {
  const names = Object.keys(scales) as Name[];
  for (let from = 0; from < table[names[0]].length; from += ROWS_PER_PIECE) {
    const piece = names.map((name) => packColumn(table[name].subarray(from, from + ROWS_PER_PIECE), scales[name]));
    yield (from > 0 ? ',\n' : '') + JSON.stringify(piece);
  }
}

function unpackTable<Name extends string>(pieces: PackedColumn[][], scales: Record<Name, number>): Table<Name> {
  const columns = (Object.keys(scales) as Name[]).map((name, place) => [
    name,
    new Float64Array(pieces.flatMap((piece) => unpackColumn(piece[place], scales[name]))),
  ]);
  return Object.fromEntries(columns);
}

/** JSON, in pieces, that is safe inside a script element. Every value reads back exactly. */
export function* packChartData(facts: ChartFacts, market: Market, trades: TradeLog): Steps<string[]> {
  const pieces = [`{"facts":${JSON.stringify(facts).replace(/</g, '\\u003c')},"start":${market.start}`];
  const tables = { candles: packTable(market.candles, CANDLE_SCALES), trades: packTable(trades.columns, TRADE_SCALES) };
  let rows = 0;
  for (const [name, table] of Object.entries(tables)) {
    pieces.push(`,"${name}":[`);
    for (const piece of table) {
      pieces.push(piece);
      yield Math.min(1, (rows += ROWS_PER_PIECE) / (market.end + trades.count));
    }
    pieces.push(']');
  }
  return [...pieces, '}'];
}

export function unpackChartData(json: string): ChartData {
  const { facts, start, candles, trades } = JSON.parse(json);
  const market = createMarket(unpackTable(candles, CANDLE_SCALES), start);
  const { entryTime, exitTime, exitRow } = unpackTable(trades, TRADE_SCALES);
  const candleAt = (time: number) => firstAtOrAfter(market.candles.time, time);
  const fills = {
    entries: Int32Array.from(entryTime, candleAt),
    exits: Int32Array.from(exitTime, (time, k) => (exitRow[k] < 0 ? market.end : candleAt(time))),
  };
  return { ...facts, market, fills, exitRow };
}
