import type { Market } from '../engine/market';
import type { TradeLog } from '../engine/report/trades';
import type { Strategy } from '../engine/strategy';

export interface PriceChartProps {
  market: Market;
  strategy: Strategy;
  /** The stored trades. They are placed by their times, never recomputed. */
  trades: TradeLog;
  /** The time at which a re-run's parent ended. */
  dividerTime?: number;
  /** Each new object moves the chart to that trade. */
  showTrade?: { index: number };
  onOpenTrade(index: number): void;
}

/** The height that the chart of a rule takes, so that a screen can keep its place while the candles load. */
export function usePriceChartHeight(_strategy: Strategy): number {
  return 380;
}

export function PriceChart(_props: PriceChartProps) {
  return null;
}
