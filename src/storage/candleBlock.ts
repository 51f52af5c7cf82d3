import type { Candles } from '../engine/candles';
import type { TimeRange } from '../engine/periods';
import type { Timeframe } from '../engine/timeframes';

import { z } from 'zod';

import { buildCandles, CANDLE_COLUMNS } from '../engine/candles';
import { TIMEFRAMES } from '../engine/timeframes';
import { columnSchema, packTimes, unpackTimes } from './columns';
import { seal, unseal } from './envelope';

export const BLOCK_CANDLES = 1000;

/** Block n of a timeframe holds the candles numbered from 1,000 × n, counted from 1970. */
export interface Block {
  candles: Candles;
  /** The block holds all that the source has from its start up to this time. */
  coveredTo: number;
  fetchedAt: string;
}

const blockSchema = z
  .object({ fetchedAt: z.string(), coveredTo: z.number(), candles: z.record(z.enum(CANDLE_COLUMNS), columnSchema) })
  .refine(({ candles }) => CANDLE_COLUMNS.every((name) => candles[name].length === candles.time.length));

export function blockRange(timeframe: Timeframe, number: number): TimeRange {
  const span = BLOCK_CANDLES * TIMEFRAMES[timeframe].stepMs;
  return { from: number * span, to: (number + 1) * span };
}

export function blockAt(timeframe: Timeframe, time: number): number {
  return Math.floor(time / (BLOCK_CANDLES * TIMEFRAMES[timeframe].stepMs));
}

export function packBlock({ candles, ...rest }: Block): string {
  const columns = Object.fromEntries(CANDLE_COLUMNS.map((name) => [name, Array.from(candles[name])]));
  return seal({ ...rest, candles: { ...columns, time: packTimes(candles.time) } });
}

/** A block that cannot be read counts as missing: the source has it. */
export function unpackBlock(text: string | null): Block | undefined {
  const opened = unseal(text ?? '', { schema: blockSchema });
  if (opened.state !== 'whole') return undefined;
  const { candles, ...rest } = opened.data;
  const columns = { ...candles, time: unpackTimes(candles.time) };
  return { ...rest, candles: buildCandles((name) => new Float64Array(columns[name])) };
}
