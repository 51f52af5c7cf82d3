import type { ChartData } from './chartData';
import type { Viewport } from './viewport';

import { firstAtOrAfter } from '../../engine/candles';
import { middleOf, viewAround } from './viewport';

type Framed = Pick<ChartData, 'trades' | 'period'>;

const OPENING = { trades: 6, fewestCandles: 90, mostCandles: 400 };

/** The last few trades, or the whole period when there are none. */
export function openingView({ trades: { entries, exits, reach }, period }: Framed): Viewport {
  const last = entries.length - 1;
  if (last < 0) return period;
  const end = Math.max(exits[last], Math.min(reach[last], entries[last] + OPENING.mostCandles));
  const earliest = Math.max(last + 1 - OPENING.trades, firstAtOrAfter(entries, end - OPENING.mostCandles));
  const start = entries[Math.min(last, earliest)];
  return viewAround((start + end + 1) / 2, Math.max(OPENING.fewestCandles, 1.25 * (end - start)), period);
}

/** One trade with what led up to it. The zoom of `current` is kept if the trade reads well at it. */
export function viewOfTrade({ trades, period }: Framed, trade: number, current?: Viewport): Viewport {
  const length = trades.exits[trade] - trades.entries[trade];
  const fitted = Math.max(48, 1.8 * length);
  const span = current && current.span >= 1.2 * length && current.span <= 4 * fitted ? current.span : fitted;
  return viewAround(trades.entries[trade] + (length + 1) / 2, span, period);
}

/**
 * Where the previous and next buttons lead: either side of the chosen trade while it is in view, and otherwise either
 * side of the view's middle.
 */
export function tradesAround({ trades: { entries, exits } }: Framed, view: Viewport, chosen?: number) {
  const isInView = chosen !== undefined && exits[chosen] >= view.from && entries[chosen] < view.from + view.span;
  const next = isInView ? chosen + 1 : firstAtOrAfter(entries, middleOf(view));
  const previous = isInView ? chosen - 1 : next - 1;
  return {
    previous: previous >= 0 ? previous : undefined,
    current: isInView ? chosen : undefined,
    next: next < entries.length ? next : undefined,
  };
}
