import type { Market } from '../market';
import type { Watch } from './watch';

/**
 * A stop that only rises, and so has to be walked from the entry. Where each entry's walk ended is remembered under
 * `key`, because other combinations of a search buy on the same candles.
 */
export abstract class MovingStopWatch implements Watch {
  protected stop = -Infinity;
  /** The high point that the stop hangs from. */
  protected peak = -Infinity;
  private entry = -1;
  /** The first candle that the walk has not passed. */
  private cursor = 0;
  /** By entry: the first hit + 1, or minus the candle before which there is none, or 0 when nothing is known. */
  private readonly known: Int32Array;

  constructor({ cache, end }: Market, key: string) {
    this.known = cache.get(key, () => new Int32Array(cache.allocate(end * Int32Array.BYTES_PER_ELEMENT)).fill(0));
  }

  /** Sets `stop` and `peak` for a new position. */
  protected abstract place(entry: number): void;

  /** Moves the stop on from `cursor`. Returns the first candle from `from` on whose close has fallen to it, or `until`. */
  protected abstract walk(cursor: number, from: number, until: number): number;

  seek(entry: number, from: number, until: number): number {
    const known = this.known[entry];
    if (known > from) return known - 1;
    if (-known >= until) return Math.max(from, -known);
    const hit = this.advance(entry, from, until);
    const isFirstHit = known <= 0 && from <= Math.max(entry, -known);
    if (isFirstHit) this.known[entry] = hit < until ? hit + 1 : -hit;
    return hit;
  }

  stopAfter(entry: number, index: number): number {
    this.advance(entry, index + 1, index + 1);
    return this.stop;
  }

  private advance(entry: number, from: number, until: number): number {
    if (entry !== this.entry) {
      this.entry = entry;
      this.cursor = entry;
      this.place(entry);
    }
    if (this.cursor < until) this.cursor = this.walk(this.cursor, from, until);
    return Math.max(from, this.cursor);
  }
}
