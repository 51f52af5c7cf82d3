import type { Market } from '../engine/market';
import type { TradeLog } from '../engine/report/trades';
import type { Strategy } from '../engine/strategy';

export interface StillChartProps {
  market: Market;
  /** Its rows give the indicators. Either side may be empty. */
  strategy: Pick<Strategy, 'timeframe' | 'buy' | 'sell'>;
  /** With it, the chart frames and marks that one trade. Without it, it shows the whole period. */
  trade?: { log: TradeLog; index: number };
  /** What the chart shows, for screen readers. */
  summary: string;
}

/** A small chart without gestures. */
export function StillChart(_props: StillChartProps) {
  return null;
}
