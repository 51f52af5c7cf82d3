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
  const { from, capital: rises } = holdings;
  let capital = 0;
  let peak = 0;
  let worstFall = 0;
  let worstRatio = 0;
  /** P/L between this and the peak sets no record, so blocks that stay there need no closer look. */
  let floor = 0;
  for (let stretch = 0, rise = 0; stretch < from.length; stretch++) {
    if (rise < rises.length && rises[rise].stretch === stretch) capital = rises[rise++].cost;
    const quantity = holdings.quantity[stretch];
    const offset = holdings.offset[stretch];
    let i = from[stretch];
    const end = quantity === 0 ? i + 1 : stretch + 1 < from.length ? from[stretch + 1] : market.end;
    while (i < end) {
      const to = Math.min(end, blockEnd(i));
      const low = quantity * lowest[i >> BLOCK_SHIFT] + offset;
      const high = quantity * highest[i >> BLOCK_SHIFT] + offset;
      if (high <= peak && low >= floor) {
        i = to;
      } else if (to - i === BLOCK_SIZE && high > peak && high - low <= peak - floor) {
        floor += high - peak;
        peak = high;
        i = to;
      }
      for (; i < to; i++) {
        const pnl = quantity * close[i] + offset;
        if (pnl > peak) {
          floor += pnl - peak;
          peak = pnl;
        } else if (pnl < floor) {
          worstFall = Math.max(worstFall, peak - pnl);
          worstRatio = Math.max(worstRatio, (peak - pnl) / (capital + peak));
          floor = peak - Math.min(worstFall, worstRatio * (capital + peak));
        }
      }
    }
  }
  return { maxDrawdown: worstFall, maxDrawdownPct: Math.min(100, 100 * worstRatio) };
}
