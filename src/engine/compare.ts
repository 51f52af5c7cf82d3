import type { Bounds } from './bounds';
import type { Series } from './indicators/series';
import type { Signal } from './signal';

import { BLOCK_SHIFT, BLOCK_SIZE, boundsOf } from './bounds';
import { firstDefined } from './indicators/series';
import { onset } from './signal';
import { TOLERANCE } from './tolerance';

/** A series, or a level that is the same on every candle. */
type Operand = Series | number;

/** Measuring bounds costs a few comparisons, so it pays only for a series that keeps coming back. */
const USES_BEFORE_BOUNDS = 3;

const uses = new WeakMap<Series, number>();

function isReused(operand: Operand): boolean {
  if (typeof operand === 'number') return true;
  const count = (uses.get(operand) ?? 0) + 1;
  uses.set(operand, count);
  return count > USES_BEFORE_BOUNDS;
}

/** A level reads as a series of one value: its index mask is 0. */
function readable(operand: Operand): [values: Series, indexMask: number] {
  return typeof operand === 'number' ? [Float64Array.of(operand), 0] : [operand, -1];
}

function markAbove(a: Series, aMask: number, b: Series, bMask: number, bounds?: [Bounds, Bounds]): Signal {
  const length = aMask ? a.length : b.length;
  const out = new Int32Array(Math.ceil(length / BLOCK_SIZE));
  const tolerance = TOLERANCE;
  for (let block = 0; block < out.length; block++) {
    const from = block << BLOCK_SHIFT;
    const to = Math.min(length, from + BLOCK_SIZE);
    if (bounds) {
      if (bounds[0].highest[block & aMask] - bounds[1].lowest[block & bMask] <= tolerance) continue;
      if (bounds[0].lowest[block & aMask] - bounds[1].highest[block & bMask] > tolerance) {
        out[block] = -1 >>> (BLOCK_SIZE - (to - from));
        continue;
      }
    }
    let bits = 0;
    for (let i = from; i < to; i++) bits |= +(a[i & aMask] - b[i & bMask] > tolerance) << i;
    out[block] = bits;
  }
  return out;
}

/** Where `a` is above `b`. A value that is not yet defined is neither above nor below. */
export function above(a: Operand, b: Operand): Signal {
  const [aValues, aMask] = readable(a);
  const [bValues, bMask] = readable(b);
  const skipBlocks = [a, b].filter(isReused).length === 2;
  return markAbove(aValues, aMask, bValues, bMask, skipBlocks ? [boundsOf(aValues), boundsOf(bValues)] : undefined);
}

export function below(a: Operand, b: Operand): Signal {
  return above(b, a);
}

/** Where `a` is above `b` and was not on the candle before, both being defined on both candles. */
export function crossesAbove(a: Operand, b: Operand): Signal {
  return onset(above(a, b), Math.max(firstDefined(readable(a)[0]), firstDefined(readable(b)[0])));
}

export function crossesBelow(a: Operand, b: Operand): Signal {
  return crossesAbove(b, a);
}
