import type { Candles } from '../candles';
import type { Series } from '../indicators/series';
import type { Market } from '../market';

import { TOLERANCE } from '../tolerance';
import { MovingStopWatch } from './movingStop';

/** A stop that hangs `multiplier` ATRs under the highest high since entry, and is never lowered. */
export class ChandelierWatch extends MovingStopWatch {
  private readonly candles: Candles;

  constructor(
    market: Market,
    key: string,
    private readonly range: Series,
    private readonly multiplier: number,
  ) {
    super(market, key);
    this.candles = market.candles;
  }

  protected place(): void {
    this.peak = -Infinity;
    this.stop = -Infinity;
  }

  protected walk(cursor: number, from: number, until: number): number {
    const { high, close } = this.candles;
    const { range, multiplier } = this;
    const tolerance = TOLERANCE;
    let { peak, stop } = this;
    let i = cursor;
    for (; i < until; i++) {
      if (high[i] > peak) peak = high[i];
      const hanging = peak - multiplier * range[i];
      if (hanging > stop) stop = hanging;
      if (close[i] - stop <= tolerance && i >= from) break;
    }
    this.peak = peak;
    this.stop = stop;
    return i;
  }
}
