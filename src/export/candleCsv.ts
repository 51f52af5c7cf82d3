import type { Candles } from '../engine/candles';

import { CANDLE_COLUMNS } from '../engine/candles';

/** "2027-01-02 08:00", in UTC. Excel reads this as a date in every region, and ISO's "T" and "Z" in none. */
export function csvTime(time: number): string {
  const iso = new Date(time).toISOString();
  return `${iso.slice(0, 10)} ${iso.slice(11, 16)}`;
}

/** The file that the exported chart offers and the exported Python reads. */
export function candleCsv({ time, open, high, low, close, volume }: Candles): string {
  const rows = Array.from(time, (at, i) => [csvTime(at), open[i], high[i], low[i], close[i], volume[i]].join());
  return [CANDLE_COLUMNS.join(), ...rows, ''].join('\r\n');
}
