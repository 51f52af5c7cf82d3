import type { Market } from '../market';
import type { Watch } from './watch';

import { BLOCK_SHIFT, blockEnd, boundsOf } from '../bounds';
import { TOLERANCE } from '../tolerance';

/** A price that is set at entry: a stop that the close falls to, or a target that it rises to. */
export class FixedLevelWatch implements Watch {
  private readonly close: Float64Array;
  /** Each block's furthest close towards the level. */
  private readonly furthest: Float64Array;
  private readonly direction: number;

  constructor(
    market: Market,
    role: 'stop' | 'target',
    private readonly levelFor: (entry: number) => number,
  ) {
    this.close = market.candles.close;
    this.furthest = boundsOf(this.close)[role === 'stop' ? 'lowest' : 'highest'];
    this.direction = role === 'stop' ? -1 : 1;
  }

  seek(entry: number, from: number, until: number): number {
    const { close, furthest, direction } = this;
    const reached = this.levelFor(entry) * direction - TOLERANCE;
    let i = from;
    while (i < until) {
      const to = Math.min(until, blockEnd(i));
      if (furthest[i >> BLOCK_SHIFT] * direction >= reached) {
        for (; i < to; i++) if (close[i] * direction >= reached) return i;
      }
      i = to;
    }
    return i;
  }

  stopAfter(entry: number): number {
    const level = this.levelFor(entry);
    return this.direction > 0 || Number.isNaN(level) ? -Infinity : level;
  }
}
