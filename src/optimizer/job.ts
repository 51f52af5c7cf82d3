import type { CandleColumn, Candles } from '../engine/candles';
import type { IndicatorId } from '../engine/indicators';
import type { Market } from '../engine/market';
import type { ParamRange } from '../engine/search/grid';
import type { Trial } from '../engine/search/trial';
import type { Rule } from '../engine/strategy';

import { buildCandles } from '../engine/candles';
import { plotsOf } from '../engine/conditions';
import { createMarket } from '../engine/market';
import { createGrid } from '../engine/search/grid';
import { runTrial } from '../engine/search/trial';
import { allRows } from '../engine/strategy';

/** All that testing a combination needs, as data that can be handed to a worker. */
export interface SearchJob {
  rule: Rule;
  ranges: readonly ParamRange[];
  start: number;
  end: number;
  /** Only the columns that the rule reads: on a phone, sending a column costs as much as hundreds of trials. */
  columns: Partial<Candles>;
}

const HIGH_AND_LOW = ['high', 'low'] as const;

/** What each indicator reads besides the opens and closes, which every rule needs for its fills. */
const EXTRA_COLUMNS: Record<IndicatorId, readonly CandleColumn[]> = {
  ema: [],
  sma: [],
  bollinger: [],
  macd: [],
  rsi: [],
  rci: [],
  atr: HIGH_AND_LOW,
  dmi: HIGH_AND_LOW,
  donchian: HIGH_AND_LOW,
  ichimoku: HIGH_AND_LOW,
  sar: HIGH_AND_LOW,
  stochastic: HIGH_AND_LOW,
  volume: ['volume'],
};

export function jobFor({ candles, start, end }: Market, rule: Rule, ranges: readonly ParamRange[]): SearchJob {
  const extra = plotsOf(allRows(rule)).flatMap(({ indicator }) => EXTRA_COLUMNS[indicator]);
  const columns = Object.fromEntries((['open', 'close', ...extra] as const).map((name) => [name, candles[name]]));
  return { rule, ranges, start, end, columns };
}

/** Gives a function that tests one of the job's combinations. Its calls share one cache of series. */
export function testerFor({ rule, ranges, start, end, columns }: SearchJob): (index: number) => Trial {
  const unread = new Float64Array(end).fill(NaN);
  const candles = buildCandles((name) => columns[name] ?? unread);
  const market = createMarket(candles, start);
  const grid = createGrid(ranges);
  return (index) => runTrial(market, rule, grid, index);
}
