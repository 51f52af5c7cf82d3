import type { Backtest } from '../engine/backtest';
import type { Market } from '../engine/market';
import type { Strategy } from '../engine/strategy';
import type { PriceRequest } from '../prices/loadPrices';
import type { Run, SinceParent } from '../storage/run';

import { firstAtOrAfter } from '../engine/candles';
import { holdPnl, holdSizingOf } from '../engine/report/checks';
import { floorToCandle } from '../engine/timeframes';
import { formatIsoDate } from '../format/dates';
import { rangeOf } from '../storage/run';

/** From `from` up to the last closed candle. */
export function requestUntilNow({ strategy: { timeframe } }: Run, from: number): PriceRequest {
  return { timeframe, rangeAt: (now) => ({ from, to: floorToCandle(now, timeframe) }) };
}

/** The parent's rule on the dates that its re-run covers. */
export function childStrategy(parent: Run, { candles, start, end }: Market): Strategy {
  const [customStart, customEnd] = [candles.time[start], candles.time[end - 1]].map(formatIsoDate);
  return { ...parent.strategy, period: 'custom', customStart, customEnd };
}

export function compareWithParent(parent: Run, market: Market, { summary, detail }: Backtest): SinceParent {
  const { time } = market.candles;
  const from = rangeOf(parent).to;
  const firstNew = Math.max(market.start, firstAtOrAfter(time, from));
  const firstUnseen = firstAtOrAfter(time, floorToCandle(Date.parse(parent.createdAt), parent.strategy.timeframe));
  const includesParent = firstNew > market.start;
  return {
    parentName: parent.name,
    from,
    includesParent,
    candles: market.end - firstNew,
    unseenCandles: market.end - Math.max(firstNew, firstUnseen),
    pnlChange: summary.metrics.totalPnl - (includesParent ? parent.metrics.totalPnl : 0),
    trades: detail.trades.count - firstAtOrAfter(detail.trades.columns.entryTime, from),
    buyHoldPnl: holdPnl(market, holdSizingOf(parent.strategy, summary.figures.mostPositions), firstNew),
  };
}
