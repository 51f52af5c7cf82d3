import type { Candles } from '../engine/candles';
import type { TimeRange } from '../engine/periods';
import type { Timeframe } from '../engine/timeframes';
import type { Block } from '../storage/candleBlock';
import type { CandleCache } from '../storage/candleCache';
import type { PriceSource } from './source';

import { CancelledError, sparingly } from '../engine/steps';
import { floorToCandle, TIMEFRAMES } from '../engine/timeframes';
import { blockAt, blockRange } from '../storage/candleBlock';
import { closeTime, joinCandles } from './assemble';
import { fetchSpan } from './fetchSpan';
import { LISTED_AT, PriceSourceError } from './source';

const PARALLEL_PAGES = 4;

export interface PriceDeps {
  source: PriceSource;
  cache: CandleCache;
  now(): number;
}

export interface LoadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(done: number): void;
}

/** Gathers one timeframe's blocks for one load: from the cache where it can, from the source where it must. */
export class Download {
  usedSource = false;
  private readonly stepMs: number;
  private readonly blocks = new Map<number, Block>();
  /** When the newest candle seen so far closed. */
  private newestClose = -Infinity;

  constructor(
    private readonly deps: PriceDeps,
    private readonly timeframe: Timeframe,
    private readonly options: LoadOptions,
  ) {
    this.stepMs = TIMEFRAMES[timeframe].stepMs;
  }

  /** When the last candle of `range` that exists closed, or -Infinity. The device's clock may be ahead of the source. */
  async findEnd({ from, to }: TimeRange): Promise<number> {
    const { deps, timeframe } = this;
    const oldest = blockAt(timeframe, Math.max(from, LISTED_AT));
    for (let number = blockAt(timeframe, to - 1); number >= oldest && this.newestClose === -Infinity; number--) {
      await this.obtain(number, to);
    }
    // A past range that stops short has lost a page if the source has today's candles, so it must be asked for again.
    const present = floorToCandle(deps.now(), timeframe);
    if (this.newestClose < to && to < present && to > LISTED_AT) {
      this.blocks.clear();
      await this.obtain(blockAt(timeframe, present - 1), present);
    }
    return Math.min(to, this.newestClose);
  }

  /** Every block that `range` touches, newest first, so that a cancelled download keeps the most useful part. */
  async gather({ from, to }: TimeRange): Promise<Candles> {
    const first = blockAt(this.timeframe, Math.max(from, LISTED_AT));
    const numbers = Array.from({ length: blockAt(this.timeframe, to - 1) - first + 1 }, (_, k) => first + k);
    const waiting = [...numbers];
    const failures: unknown[] = [];
    const report = sparingly(this.options.onProgress);
    let done = 0;
    const work = async () => {
      for (let number = waiting.pop(); number !== undefined && failures.length === 0; number = waiting.pop()) {
        await this.obtain(number, to);
        report(++done / numbers.length);
      }
    };
    // Pages that are already on their way when one fails still arrive and are kept.
    await Promise.all(Array.from({ length: PARALLEL_PAGES }, () => work().catch((error) => failures.push(error))));
    if (failures.length > 0) throw failures[0];
    return joinCandles(await this.checkUnbroken(numbers));
  }

  /** Empty pages are expected before the source's first candle. After it, one is a page that went missing. */
  private async checkUnbroken(numbers: number[]): Promise<Candles[]> {
    const parts = numbers.flatMap((number) => this.blocks.get(number)?.candles ?? []);
    const isEmpty = parts.map((part) => part.time.length === 0);
    if (isEmpty[0]) isEmpty.unshift((await this.obtain(numbers[0] - 1, Infinity)).candles.time.length === 0);
    if (isEmpty.some((empty, index) => empty && isEmpty[index - 1] === false)) throw new PriceSourceError('busy');
    return parts;
  }

  /** A block that covers all of itself before `to`, as far as the source has it. */
  private async obtain(number: number, to: number): Promise<Block> {
    const { deps, timeframe, options } = this;
    if (options.signal?.aborted) throw new CancelledError();
    const whole = blockRange(timeframe, number);
    const seen = this.blocks.get(number);
    if (seen) return seen;
    const cached = await deps.cache.read(timeframe, number).catch(() => undefined);
    let block = cached ?? { candles: joinCandles([]), coveredTo: Math.max(whole.from, LISTED_AT), fetchedAt: '' };
    const missing = { from: block.coveredTo, to: Math.min(whole.to, to) };
    if (missing.from < missing.to) {
      const span = await fetchSpan(deps.source, timeframe, missing, this.newestClose >= missing.to, options.signal);
      this.usedSource = true;
      this.newestClose = Math.max(this.newestClose, span.newestClose);
      if (span.candles.time.length > 0) {
        block = await this.keep(
          number,
          joinCandles([block.candles, span.candles]),
          closeTime(span.candles, this.stepMs),
        );
      }
    }
    this.newestClose = Math.max(this.newestClose, closeTime(block.candles, this.stepMs));
    this.blocks.set(number, block);
    return block;
  }

  /** With no room to cache a block, the test still runs: the block is only fetched again next time. */
  private async keep(number: number, candles: Candles, coveredTo: number): Promise<Block> {
    const block = { candles, coveredTo, fetchedAt: new Date(this.deps.now()).toISOString() };
    await this.deps.cache.write(this.timeframe, number, block).catch(() => undefined);
    return block;
  }
}
