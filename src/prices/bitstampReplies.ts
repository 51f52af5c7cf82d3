import type { Candles } from '../engine/candles';
import type { Rate } from './source';

import { z } from 'zod';

import { candlesFromRows } from '../engine/candles';
import { PriceSourceError } from './source';

const FIELDS = ['timestamp', 'open', 'high', 'low', 'close', 'volume'];

// Rows are checked by `candleRow`, since a schema for each of 6,000 fields would hold up the screen on every page.
const pageSchema = z.object({ data: z.object({ ohlc: z.custom<(Record<string, unknown> | null)[]>(Array.isArray) }) });

const positiveText = z.string().transform(Number).pipe(z.number().positive());
const tickerSchema = z.object({ last: positiveText, timestamp: positiveText });

function malformed(cause: unknown): never {
  throw new PriceSourceError('busy', { cause });
}

function candleRow(fields: Record<string, unknown> | null, stepSeconds: number): number[] {
  const row = FIELDS.map((name) => {
    const text = fields?.[name];
    return typeof text === 'string' && text !== '' ? Number(text) : NaN;
  });
  const isSound =
    row.every(Number.isFinite) &&
    row[0] % stepSeconds === 0 &&
    Math.min(row[1], row[3], row[4]) > 0 &&
    row[2] >= row[3] &&
    row[5] >= 0;
  return isSound ? row : malformed(fields);
}

export function parsePage(body: unknown, stepSeconds: number): Candles {
  const page = pageSchema.safeParse(body);
  if (!page.success) return malformed(page.error);
  // A row can come twice, and the later one is the complete one.
  const byTime = new Map<number, number[]>();
  for (const fields of page.data.data.ohlc) {
    const row = candleRow(fields, stepSeconds);
    byTime.set(row[0], row);
  }
  return candlesFromRows(Array.from(byTime.values()).sort((a, b) => a[0] - b[0]));
}

export function parseTicker(body: unknown): Rate {
  const ticker = tickerSchema.safeParse(body);
  return ticker.success
    ? { usdPerUnit: ticker.data.last, time: ticker.data.timestamp * 1000 }
    : malformed(ticker.error);
}
