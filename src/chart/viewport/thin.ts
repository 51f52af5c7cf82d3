import type { Extent } from './valueScale';
import type { Viewport } from './viewport';

import { BLOCK_SHIFT, BLOCK_SIZE, boundsOf } from '../../engine/bounds';
import { xOfCandle } from './viewport';

/** Each bucket gives a line two points. */
const MOST_BUCKETS = 500;
const NARROWEST_BUCKET_POINTS = 1.5;

/** The candles of a strip in groups: bucket `k` holds those from `edges[k]` up to `edges[k + 1]`. */
export interface Buckets {
  size: number;
  edges: number[];
  /** Where the points of a thinned line lie. */
  xs: number[];
}

/** The extent of a series between each edge and the next, reading whole blocks at once. NaN is skipped. */
export function extentsBetween(values: Float64Array, edges: readonly number[]): Extent[] {
  const { lowest, highest } = boundsOf(values);
  const [size, shift] = [BLOCK_SIZE, BLOCK_SHIFT];
  return edges.slice(1).map((to, bucket) => {
    let low = Infinity;
    let high = -Infinity;
    for (let i = edges[bucket]; i < to;) {
      const isBlock = to - i >= size && i % size === 0 && lowest[i >> shift] <= highest[i >> shift];
      const least = isBlock ? lowest[i >> shift] : values[i];
      const most = isBlock ? highest[i >> shift] : least;
      if (least < low) low = least;
      if (most > high) high = most;
      i += isBlock ? size : 1;
    }
    return { low, high };
  });
}

/**
 * Buckets lie on a grid that depends on the zoom alone, so a line keeps its shape wherever it is panned to. A `detail`
 * under 1 gives that share of the most buckets.
 */
export function bucketsOf(strip: Viewport, width: number, period: Viewport, detail = 1): Buckets {
  const wanted = Math.ceil(strip.span / Math.min(detail * MOST_BUCKETS, width / NARROWEST_BUCKET_POINTS));
  const size = wanted > 2 * BLOCK_SIZE ? Math.ceil(wanted / BLOCK_SIZE) * BLOCK_SIZE : wanted;
  const end = Math.min(period.from + period.span, Math.ceil((strip.from + strip.span + 1) / size) * size);
  const edges = [Math.max(period.from, Math.floor((strip.from - 1) / size) * size)];
  const xs: number[] = [];
  for (let from = edges[0]; from < end;) {
    const to = Math.min(end, from - (from % size) + size);
    const inset = Math.max(0, (to - from) / 4 - 0.5);
    xs.push(xOfCandle(from + inset, strip, width));
    if (to - from > 1) xs.push(xOfCandle(to - 1 - inset, strip, width));
    edges.push(to);
    from = to;
  }
  return { size, edges, xs };
}

/** A value for each of the buckets' `xs`: the lowest and the highest of each bucket, so that spikes survive. */
export function thin(values: Float64Array, { edges }: Buckets): number[] {
  const kept: number[] = [];
  extentsBetween(values, edges).forEach(({ low, high }, bucket) => {
    const first = edges[bucket];
    const last = edges[bucket + 1] - 1;
    const isFalling = values[first] > values[last];
    kept.push(low > high ? NaN : isFalling ? high : low);
    if (last > first) kept.push(low > high ? NaN : isFalling ? low : high);
  });
  return kept;
}
