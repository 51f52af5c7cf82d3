// SVG path data. Points whose y is NaN are left out.

/** A tenth of a point is finer than any screen, and keeps paths short. */
export const tenth = (value: number) => Math.round(value * 10) / 10;

function marks(xs: readonly number[], ys: readonly number[], mark: (x: number, y: number, index: number) => string) {
  return ys.map((y, index) => (Number.isNaN(y) ? '' : mark(tenth(xs[index]), tenth(y), index)));
}

export function horizontalsPath(ys: readonly number[], width: number): string {
  return ys.map((y) => `M0 ${tenth(y)}H${tenth(width)}`).join('');
}

export function verticalsPath(xs: readonly number[], height: number): string {
  return xs.map((x) => `M${tenth(x)} 0V${height}`).join('');
}

export function columnPath(left: number, right: number, height: number): string {
  return `M${tenth(left)} 0H${tenth(right)}V${height}H${tenth(left)}Z`;
}

/** Strokes too short to see, whose round caps are the dots. */
export function dotsPath(xs: readonly number[], ys: readonly number[]): string {
  return marks(xs, ys, (x, y) => `M${x} ${y}h.1`).join('');
}

export function barsPath(xs: readonly number[], tops: readonly number[], bottoms: readonly number[], width: number) {
  const half = Math.max(0.3, tenth(width / 2));
  return marks(xs, tops, (x, y, i) => `M${x} ${y}h${half}V${tenth(bottoms[i])}h${-2 * half}V${y}Z`).join('');
}

/** The room between two lines, where both are defined. */
export function bandPath(xs: readonly number[], one: readonly number[], other: readonly number[]): string {
  const edge = (ys: readonly number[], twin: readonly number[]) =>
    marks(xs, ys, (x, y, index) => (Number.isNaN(twin[index]) ? '' : `L${x} ${y}`));
  const outline = edge(one, other).join('') + edge(other, one).reverse().join('');
  return outline && `M${outline.slice(1)}Z`;
}
