import type { Candles } from '../../src/engine/candles';

import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import Papa from 'papaparse';

import { CANDLE_COLUMNS, candlesFromRows } from '../../src/engine/candles';

/** Candles from rows of `[Unix seconds, open, high, low, close, volume]`, refusing any row that is not one. */
export function checkedCandles(rows: number[][]): Candles {
  rows.forEach((row, index) => {
    if (row.length !== CANDLE_COLUMNS.length || !row.every(Number.isFinite) || Math.min(...row.slice(1, 5)) <= 0) {
      throw new Error(`Candle ${index + 1} is not six numbers (${CANDLE_COLUMNS.join(', ')}) with prices above 0.`);
    }
    if (index > 0 && row[0] <= rows[index - 1][0])
      throw new Error(`Candle ${index + 1} is not later than the one before.`);
  });
  return candlesFromRows(rows);
}

/** Reads a gzipped CSV with the header `time,open,high,low,close,volume` and times in Unix seconds. */
export function readCandleFile(path: string): Candles {
  const [header = [], ...rows] = Papa.parse<string[]>(gunzipSync(readFileSync(path)).toString(), {
    skipEmptyLines: 'greedy',
  }).data;
  if (header.map((name) => name.trim().toLowerCase()).join() !== CANDLE_COLUMNS.join()) {
    throw new Error(`${path} must start with the header ${CANDLE_COLUMNS.join()}.`);
  }
  return checkedCandles(rows.map((row) => row.map((cell) => (cell.trim() === '' ? NaN : Number(cell)))));
}
