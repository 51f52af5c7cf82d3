export const CANDLE_COLUMNS = ['time', 'open', 'high', 'low', 'close', 'volume'] as const;

export type CandleColumn = (typeof CANDLE_COLUMNS)[number];

/** Closed candles as columns, oldest first. `time` is each candle's open, in Unix milliseconds. There may be holes. */
export type Candles = Readonly<Record<CandleColumn, Float64Array>>;

/** Builds candles one column at a time. */
export function buildCandles(column: (name: CandleColumn, position: number) => Float64Array): Candles {
  return Object.fromEntries(CANDLE_COLUMNS.map((name, position) => [name, column(name, position)])) as Candles;
}

/** From rows of `[Unix seconds, open, high, low, close, volume]`. */
export function candlesFromRows(rows: readonly (readonly number[])[]): Candles {
  return buildCandles((name, position) =>
    Float64Array.from(rows, (row) => row[position] * (name === 'time' ? 1000 : 1)),
  );
}

/** A view of the candles from index `from` up to, not including, `to`. */
export function sliceCandles(candles: Candles, from: number, to: number): Candles {
  return buildCandles((name) => candles[name].subarray(from, to));
}

/** The index of the first value that is at least `target`, or the length if there is none. */
export function firstAtOrAfter(sorted: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
