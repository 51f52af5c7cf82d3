import type { Candles } from '../../src/engine/candles';

import { firstAtOrAfter } from '../../src/engine/candles';

/**
 * Bitstamp's answer to a candle request, quirks included: every field is a string, the page is counted back from `end`,
 * one row comes twice with the first copy incomplete, and a candle without trades is priced at the next close.
 */
export function bitstampReply({ time, open, high, low, close, volume }: Candles, end: number, limit: number) {
  const to = firstAtOrAfter(time, end * 1000 + 1);
  const rows = [];
  for (let i = Math.max(0, to - limit); i < to; i++) {
    const price = (column: Float64Array) => String(volume[i] === 0 ? (close[i + 1] ?? close[i]) : column[i]);
    const row = {
      timestamp: String(time[i] / 1000),
      open: price(open),
      high: price(high),
      low: price(low),
      close: price(close),
      volume: String(volume[i]),
    };
    if (i === to - 100) rows.push({ ...row, close: row.open, volume: '0.5' });
    rows.push(row);
  }
  return { data: { pair: 'BTC/USD', ohlc: rows.slice(-limit) } };
}
