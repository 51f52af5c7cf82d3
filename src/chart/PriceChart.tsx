import type { Market } from '../engine/market';
import type { TradeLog } from '../engine/report/trades';
import type { Strategy } from '../engine/strategy';

import { View } from 'react-native';

import { Placeholder } from '../ui/Placeholder';
import { GUTTER } from '../ui/theme';
import { LiveChart } from './LiveChart';
import { useOwnWidth, useTextRoom } from './render/measures';
import { useChartData } from './useChartData';
import { usePriceLayout } from './usePriceLayout';
import { CARET_OVERHANG } from './viewport/carets';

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
export function usePriceChartHeight(strategy: Strategy): number {
  return usePriceLayout(strategy).height;
}

/** A run's closes, indicators and trades, to pan, zoom and read. It takes its parent's full width. */
export function PriceChart({ market, strategy, trades, ...more }: PriceChartProps) {
  const own = useOwnWidth();
  const width = own.width - useTextRoom().axisWidth - CARET_OVERHANG;
  const layout = usePriceLayout(strategy);
  const data = useChartData(market, strategy, trades);
  return (
    <View onLayout={own.onLayout} style={{ height: layout.height }}>
      {data && width > GUTTER ? (
        <LiveChart data={data} layout={layout} width={width} {...more} />
      ) : (
        <Placeholder height={layout.height} label="Drawing the chart" />
      )}
    </View>
  );
}
