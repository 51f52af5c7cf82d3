import type { Bounds } from '../bounds';
import type { Candles } from '../candles';
import type { Market } from '../market';

import { BLOCK_SHIFT, BLOCK_SIZE, blockEnd, boundsOf } from '../bounds';
import { TOLERANCE } from '../tolerance';
import { MovingStopWatch } from './movingStop';

/** The stop for a position's best price so far. It must never fall as `best` rises. */
type StopFor = (best: number, entryPrice: number) => number;

/** A stop that follows the best of the entry price and the closes since. */
export class TrailingWatch extends MovingStopWatch {
  private readonly candles: Candles;
  private readonly bounds: Bounds;
  private entryPrice = NaN;

  constructor(
    market: Market,
    key: string,
    private readonly stopFor: StopFor,
  ) {
    super(market, key);
    this.candles = market.candles;
    this.bounds = boundsOf(market.candles.close);
  }

  protected place(entry: number): void {
    this.entryPrice = this.candles.open[entry];
    this.peak = this.entryPrice;
    this.stop = this.stopFor(this.peak, this.entryPrice);
  }

  protected walk(cursor: number, from: number, until: number): number {
    const { close } = this.candles;
    const { lowest, highest } = this.bounds;
    const { stopFor, entryPrice } = this;
    const tolerance = TOLERANCE;
    let { peak, stop } = this;
    let i = cursor;
    blocks: while (i < until) {
      const to = Math.min(until, blockEnd(i));
      if (to - i === BLOCK_SIZE) {
        const blockPeak = Math.max(peak, highest[i >> BLOCK_SHIFT]);
        const blockStop = blockPeak > peak ? stopFor(blockPeak, entryPrice) : stop;
        if (to <= from || lowest[i >> BLOCK_SHIFT] - blockStop > tolerance) {
          peak = blockPeak;
          stop = blockStop;
          i = to;
        }
      }
      for (; i < to; i++) {
        const price = close[i];
        if (price > peak) {
          peak = price;
          stop = stopFor(peak, entryPrice);
        }
        if (price - stop <= tolerance && i >= from) break blocks;
      }
    }
    this.peak = peak;
    this.stop = stop;
    return i;
  }
}
