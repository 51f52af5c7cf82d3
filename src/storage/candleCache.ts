import type { Candles } from '../engine/candles';
import type { TimeRange } from '../engine/periods';
import type { Timeframe } from '../engine/timeframes';
import type { KeyValueStore } from './keyValueStore';

import { z } from 'zod';

import { buildCandles, CANDLE_COLUMNS } from '../engine/candles';
import { TIMEFRAMES } from '../engine/timeframes';
import { columnSchema, packTimes, unpackTimes } from './columns';
import { seal, unseal } from './envelope';
import { createQueue, removeAll } from './keyValueStore';

export const BLOCK_CANDLES = 1000;
export const CACHE_LIMIT_BYTES = 60_000_000;

const PREFIX = 'candleCache:';
const SIZES_KEY = `${PREFIX}sizes`;
/** What a block counts for when its own size was not recorded. */
const TYPICAL_BLOCK_BYTES = 50_000;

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

function keyOf(timeframe: Timeframe, number: number): string {
  const { from, to } = blockRange(timeframe, number);
  return `${PREFIX}${timeframe}:${from / 1000}-${to / 1000}`;
}

function packBlock({ candles, ...rest }: Block): string {
  const columns = Object.fromEntries(CANDLE_COLUMNS.map((name) => [name, Array.from(candles[name])]));
  return seal({ ...rest, candles: { ...columns, time: packTimes(candles.time) } });
}

/** A block that cannot be read counts as missing: the source has it. */
function unpackBlock(text: string | null): Block | undefined {
  const opened = unseal(text ?? '', { schema: blockSchema });
  if (opened.state !== 'whole') return undefined;
  const { candles, ...rest } = opened.data;
  const columns = { ...candles, time: unpackTimes(candles.time) };
  return { ...rest, candles: buildCandles((name) => new Float64Array(columns[name])) };
}

export type CandleCache = ReturnType<typeof openCandleCache>;

export function openCandleCache(store: KeyValueStore, limitBytes = CACHE_LIMIT_BYTES) {
  const enqueue = createQueue();
  /** Each block's size by key, the least recently used first. */
  let known: Map<string, number> | undefined;

  const allKeys = async () => (await store.getAllKeys()).filter((key) => key.startsWith(PREFIX));

  async function sizes(): Promise<Map<string, number>> {
    if (known) return known;
    const stored = new Set((await allKeys()).filter((key) => key !== SIZES_KEY));
    const opened = unseal((await store.getMany([SIZES_KEY]))[SIZES_KEY] ?? '', {
      schema: z.record(z.string(), z.int()),
    });
    const recorded = opened.state === 'whole' ? opened.data : {};
    const unrecorded = Array.from(stored).filter((key) => !(key in recorded));
    const keys = [...unrecorded, ...Object.keys(recorded).filter((key) => stored.has(key))];
    return (known = new Map(keys.map((key) => [key, recorded[key] ?? TYPICAL_BLOCK_BYTES])));
  }

  const total = (blocks: Map<string, number>) => Array.from(blocks.values()).reduce((sum, bytes) => sum + bytes, 0);

  function markUsed(key: string, bytes = known?.get(key)) {
    if (bytes === undefined) return;
    known?.delete(key);
    known?.set(key, bytes);
  }

  return {
    async read(timeframe: Timeframe, number: number): Promise<Block | undefined> {
      const key = keyOf(timeframe, number);
      if (!(known ?? (await enqueue(sizes))).has(key)) return undefined;
      markUsed(key);
      return unpackBlock((await store.getMany([key]))[key]);
    },

    write: (timeframe: Timeframe, number: number, block: Block) =>
      enqueue(async () => {
        const blocks = await sizes();
        const [key, text] = [keyOf(timeframe, number), packBlock(block)];
        for (const oldest of blocks.keys()) {
          if (total(blocks) - (blocks.get(key) ?? 0) + text.length <= limitBytes) break;
          await store.removeMany([oldest]);
          blocks.delete(oldest);
        }
        await store.setMany({ [key]: text, [SIZES_KEY]: seal({ ...Object.fromEntries(blocks), [key]: text.length }) });
        markUsed(key, text.length);
      }),

    /** The numbers of a timeframe's stored blocks, newest first. */
    async list(timeframe: Timeframe): Promise<number[]> {
      const prefix = `${PREFIX}${timeframe}:`;
      const keys = Array.from((await enqueue(sizes)).keys()).filter((key) => key.startsWith(prefix));
      return keys.map((key) => blockAt(timeframe, parseInt(key.slice(prefix.length), 10) * 1000)).sort((a, b) => b - a);
    },

    bytes: () => enqueue(sizes).then(total),

    /** Resolves to whether there was anything to remove. */
    clear: () =>
      enqueue(async () => {
        const keys = await allKeys();
        known = undefined;
        await removeAll(store, keys);
        return keys.length > 0;
      }),
  };
}

/** A store for the user's own data: when a write fails, the price cache gives up its room and it is tried once more. */
export function withPriorityOver(cache: CandleCache, store: KeyValueStore): KeyValueStore {
  return {
    getMany: (keys) => store.getMany(keys),
    getAllKeys: () => store.getAllKeys(),
    removeMany: (keys) => store.removeMany(keys),
    async setMany(entries) {
      try {
        await store.setMany(entries);
      } catch (error) {
        if (!(await cache.clear())) throw error;
        await store.setMany(entries);
      }
    },
  };
}
