import type { Series } from '../../engine/indicators/series';
import type { Market } from '../../engine/market';
import type { Pane } from '../../engine/panes';
import type { TradeLog } from '../../engine/report/trades';
import type { Steps } from '../../engine/steps';
import type { Strategy } from '../../engine/strategy';
import type { PlacedTrades } from './placedTrades';
import type { Viewport } from './viewport';

import { boundsOf } from '../../engine/bounds';
import { panesOf } from '../../engine/panes';
import { lineValues } from '../../engine/plots';
import { placeTrades } from './placedTrades';

export type ChartRule = Pick<Strategy, 'buy' | 'sell'>;

/** All that a price chart draws from. With it, any viewport is drawn without reading every candle. */
export interface ChartData {
  market: Market;
  /** The whole period, without its warm-up. */
  period: Viewport;
  sell: ChartRule['sell'];
  panes: Pane[];
  /** The panes' lines, by label. */
  series: Record<string, Series>;
  trades: PlacedTrades;
}

export function* prepareChart(market: Market, rule: ChartRule, log?: TradeLog, onlyTrade?: number): Steps<ChartData> {
  const panes = panesOf([...rule.buy, ...rule.sell]);
  const series: ChartData['series'] = {};
  for (const line of panes.flatMap((pane) => pane.lines)) {
    series[line.label] = lineValues(market, line);
    yield;
  }
  const { open, high, low, close } = market.candles;
  for (const values of [open, high, low, close, ...Object.values(series)]) {
    boundsOf(values);
    yield;
  }
  const trades = yield* placeTrades(market, log, onlyTrade);
  const period = { from: market.start, span: market.end - market.start };
  return { market, period, sell: rule.sell, panes, series, trades };
}
