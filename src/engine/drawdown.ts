import type { Holdings } from './holdings';
import type { Market } from './market';

import { BLOCK_SHIFT, BLOCK_SIZE, blockEnd, boundsOf } from './bounds';

export interface Drawdown {
  /** The largest fall of cumulative P/L from its peak, in USD, taken at every close. */
  maxDrawdown: number;
  /** The largest ratio of that fall to capital + peak, at most 100. */
  maxDrawdownPct: number;
}

export function drawdownOf(market: Market, holdings: Holdings): Drawdown {
  const { close } = market.candles;
  const { lowest, highest } = boundsOf(close);
  const { from, quantity: quantities, offset: offsets, capital: rises } = holdings;
  const worst = { fall: 0, ratio: 0 };
  /** Notes a fall from the peak, and gives the largest that would set no record of either kind. */
  const record = (fall: number, stake: number) => {
    if (fall > worst.fall) worst.fall = fall;
    if (fall > worst.ratio * stake) worst.ratio = fall / stake;
    return Math.min(worst.fall, worst.ratio * stake);
  };
  let capital = 0;
  let peak = 0;
  /** P/L between this and the peak sets no new record, so blocks that stay there need no closer look. */
  let floor = 0;
  for (let stretch = 0, rise = 0, count = from.length; stretch < count; stretch++) {
    if (rise < rises.length && rises[rise].stretch === stretch) {
      floor = peak - record(peak - floor, capital + peak);
      capital = rises[rise++].cost;
    }
    const quantity = quantities[stretch];
    const offset = offsets[stretch];
    let i = from[stretch];
    const end = quantity === 0 ? i + 1 : stretch + 1 < count ? from[stretch + 1] : close.length;
    while (i < end) {
      const to = Math.min(end, blockEnd(i));
      const low = quantity * lowest[i >> BLOCK_SHIFT] + offset;
      const high = quantity * highest[i >> BLOCK_SHIFT] + offset;
      if (high <= peak && (low >= floor || to - i === BLOCK_SIZE)) {
        if (low < floor) floor = low;
        i = to;
      }
      for (; i < to; i++) {
        const pnl = quantity * close[i] + offset;
        if (pnl < floor) {
          floor = pnl;
        } else if (pnl > peak) {
          floor = pnl - record(peak - floor, capital + peak);
          peak = pnl;
        }
      }
    }
  }
  record(peak - floor, capital + peak);
  return { maxDrawdown: worst.fall, maxDrawdownPct: Math.min(100, 100 * worst.ratio) };
}
