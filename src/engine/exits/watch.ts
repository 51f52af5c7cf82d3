import type { Signal } from '../signal';

import { nextSet } from '../signal';

/** A sell test, followed for one position at a time. A position is named by `entry`, the candle it was bought on. */
export interface Watch {
  /**
   * The first candle from `from` on at whose close the test is true. An answer of `until` or more says only that there
   * is none before that answer. For one entry, `from` must never go back.
   */
  seek(entry: number, from: number, until: number): number;
  /**
   * A stop's price after the close of candle `index`, or as first placed when `index` is before `entry`. It is
   * -Infinity while there is none. Ask in rising order, on a watch that is used for nothing else.
   */
  stopAfter?(entry: number, index: number): number;
}

/** A test that does not depend on the position. */
export class SignalWatch implements Watch {
  constructor(private readonly signal: Signal) {}

  seek(_entry: number, from: number, until: number): number {
    return nextSet(this.signal, from, until);
  }
}

/** True once the position has seen `count` closes. */
export class AgeWatch implements Watch {
  constructor(private readonly count: number) {}

  seek(entry: number, from: number): number {
    return Math.max(from, entry + this.count - 1);
  }
}

export class EitherWatch implements Watch {
  constructor(
    private readonly first: Watch,
    private readonly second: Watch,
  ) {}

  seek(entry: number, from: number, until: number): number {
    const hit = this.first.seek(entry, from, until);
    return Math.min(hit, this.second.seek(entry, from, Math.min(hit, until)));
  }
}

export class BothWatch implements Watch {
  constructor(
    private readonly first: Watch,
    private readonly second: Watch,
  ) {}

  seek(entry: number, from: number, until: number): number {
    for (let candidate = from; ;) {
      const hit = this.first.seek(entry, candidate, until);
      if (hit >= until) return hit;
      candidate = this.second.seek(entry, hit, until);
      if (candidate === hit || candidate >= until) return candidate;
    }
  }
}
