export const BLOCK_SHIFT = 5;
export const BLOCK_SIZE = 1 << BLOCK_SHIFT;

/** The lowest and highest value of each block of 32, which lets a scan skip blocks where nothing can happen. */
export interface Bounds {
  lowest: Float64Array;
  highest: Float64Array;
}

const measured = new WeakMap<Float64Array, Bounds>();

/** The index just past the block that holds `index`. */
export function blockEnd(index: number): number {
  return (index | (BLOCK_SIZE - 1)) + 1;
}

/** A series is undefined (NaN) only at its start. Such a block gets NaN bounds, so no comparison skips it. */
function measure(values: Float64Array): Bounds {
  const blocks = Math.ceil(values.length / BLOCK_SIZE);
  const lowest = new Float64Array(blocks);
  const highest = new Float64Array(blocks);
  for (let block = 0; block < blocks; block++) {
    const from = block << BLOCK_SHIFT;
    const to = Math.min(values.length, from + BLOCK_SIZE);
    let low = values[from];
    let high = low;
    for (let i = from + 1; i < to; i++) {
      const value = values[i];
      if (value < low) low = value;
      if (value > high) high = value;
    }
    lowest[block] = low;
    highest[block] = high;
  }
  return { lowest, highest };
}

export function boundsOf(values: Float64Array): Bounds {
  let bounds = measured.get(values);
  if (!bounds) measured.set(values, (bounds = measure(values)));
  return bounds;
}
