import type { Timeframe } from '../engine/timeframes';
import type { Block } from './candleBlock';
import type { KeyValueStore } from './keyValueStore';

import { z } from 'zod';

import { blockAt, blockRange, packBlock, unpackBlock } from './candleBlock';
import { seal, unseal } from './envelope';
import { createQueue, removeAll } from './keyValueStore';

export const CACHE_LIMIT_BYTES = 60_000_000;

const PREFIX = 'candleCache:';
const SIZES_KEY = `${PREFIX}sizes`;
/** What a block counts for when its own size was not recorded. */
const TYPICAL_BLOCK_BYTES = 50_000;

/** Enough for the longest period, so that running an edited rule again reads nothing. About 10 MB. */
const BLOCKS_IN_MEMORY = 210;

function keyOf(timeframe: Timeframe, number: number): string {
  const { from, to } = blockRange(timeframe, number);
  return `${PREFIX}${timeframe}:${from / 1000}-${to / 1000}`;
}

export type CandleCache = ReturnType<typeof openCandleCache>;

export function openCandleCache(store: KeyValueStore, limitBytes = CACHE_LIMIT_BYTES) {
  const enqueue = createQueue();
  /** Each block's size by key, the least recently used first. */
  let known: Map<string, number> | undefined;

  const inMemory = new Map<string, Block>();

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

  function hold(key: string, block: Block | undefined) {
    inMemory.delete(key);
    if (block) inMemory.set(key, block);
    const [oldest] = inMemory.keys();
    if (inMemory.size > BLOCKS_IN_MEMORY) inMemory.delete(oldest);
    return block;
  }

  return {
    /** The block's candles are shared: copy them before changing them. */
    async read(timeframe: Timeframe, number: number): Promise<Block | undefined> {
      const key = keyOf(timeframe, number);
      if (!(known ?? (await enqueue(sizes))).has(key)) return undefined;
      markUsed(key);
      return hold(key, inMemory.get(key) ?? unpackBlock((await store.getMany([key]))[key]));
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
        hold(key, block);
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
        inMemory.clear();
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
