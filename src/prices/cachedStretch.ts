import type { Candles } from '../engine/candles';
import type { TimeRange } from '../engine/periods';
import type { Timeframe } from '../engine/timeframes';
import type { CandleCache } from '../storage/candleCache';

import { blockAt, blockRange } from '../storage/candleBlock';
import { joinCandles } from './assemble';

export interface Stretch extends TimeRange {
  candles: Candles;
}

/** The newest unbroken stretch of cached candles before `before`, reaching back no further than its end needs. */
export async function cachedStretch(
  cache: CandleCache,
  timeframe: Timeframe,
  before: number,
  neededFrom: (end: number) => number,
): Promise<Stretch | null> {
  const parts: Candles[] = [];
  let span: TimeRange | null = null;
  for (const number of await cache.list(timeframe)) {
    if (number > blockAt(timeframe, before - 1)) continue;
    const block = await cache.read(timeframe, number);
    if (span && block?.coveredTo !== span.from) break;
    if (!block) continue;
    parts.unshift(block.candles);
    const to: number = span ? span.to : Math.min(before, block.coveredTo);
    span = { from: blockRange(timeframe, number).from, to };
    if (span.from <= neededFrom(to)) break;
  }
  return span && { ...span, candles: joinCandles(parts) };
}
