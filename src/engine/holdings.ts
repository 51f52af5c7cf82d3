import type { Fills } from './fills';
import type { Market } from './market';
import type { Sizing } from './strategy';

import { firstAtOrAfter } from './candles';
import { quantityAt } from './strategy';

/**
 * The period as stretches in which nothing is bought or sold. Within stretch k, cumulative P/L at a close is
 * `quantity[k] × close + offset[k]`. The arrays are reused by the next simulation on the same market.
 */
export interface Holdings {
  /** The first candle of each stretch. */
  from: Int32Array;
  quantity: Float64Array;
  /** The P/L of closed trades, less the entry cost of the open ones. */
  offset: Float64Array;
  /** Each rise in the most entry cost held at once, with the stretch that it starts in. */
  capital: { stretch: number; cost: number }[];
  mostPositions: number;
  /** The BTC that each trade bought, in entry order. */
  bought: Float64Array;
}

export function holdingsOf(market: Market, { entries, exits }: Fills, sizing: Sizing): Holdings {
  const { cache, end } = market;
  const { open } = market.candles;
  const from = cache.get('stretchFrom', () => new Int32Array(end));
  const quantity = cache.get('stretchQuantity', () => new Float64Array(end));
  const offset = cache.get('stretchOffset', () => new Float64Array(end));
  const bought = cache.get('bought', () => new Float64Array(end));
  const capital: Holdings['capital'] = [];
  /** The open trades, the next to be sold last. */
  const held: number[] = [];
  let heldCount = 0;
  let heldQuantity = 0;
  let heldCost = 0;
  let mostCost = 0;
  let banked = 0;
  let next = 0;
  let stretch = 0;
  for (let at = market.start; at < end; stretch++) {
    while (heldCount > 0 && exits[held[heldCount - 1]] === at) {
      const sold = bought[held[--heldCount]];
      const entryPrice = open[entries[held[heldCount]]];
      banked += (open[at] - entryPrice) * sold;
      heldQuantity = heldCount > 0 ? heldQuantity - sold : 0;
      heldCost = heldCount > 0 ? heldCost - sold * entryPrice : 0;
    }
    if (next < entries.length && entries[next] === at) {
      let place = heldCount++;
      for (; place > 0 && exits[held[place - 1]] < exits[next]; place--) held[place] = held[place - 1];
      held[place] = next;
      heldQuantity += bought[next] = quantityAt(sizing, open[at]);
      heldCost += bought[next++] * open[at];
      if (heldCost > mostCost) capital.push({ stretch, cost: (mostCost = heldCost) });
    }
    from[stretch] = at;
    quantity[stretch] = heldQuantity;
    offset[stretch] = banked - heldCost;
    at = Math.min(next < entries.length ? entries[next] : end, heldCount > 0 ? exits[held[heldCount - 1]] : end);
  }
  return { from: from.subarray(0, stretch), quantity, offset, capital, mostPositions: held.length, bought };
}

/** Cumulative P/L at the close of candle `index`, open positions included. It is 0 before the period. */
export function pnlAt(market: Market, { from, quantity, offset }: Holdings, index: number): number {
  const stretch = firstAtOrAfter(from, index + 1) - 1;
  return stretch < 0 ? 0 : quantity[stretch] * market.candles.close[index] + offset[stretch];
}
