import type { Side } from '../../engine/strategy';
import type { Fills } from './placedTrades';
import type { ValueScale } from './valueScale';
import type { Viewport } from './viewport';

import { firstAtOrAfter } from '../../engine/candles';
import { tenth } from './paths';
import { xOfCandle } from './viewport';

/** The mark of one fill, or of several that lie too close to tell apart. Its tip is on a real fill either way. */
export interface Caret {
  side: Side;
  x: number;
  y: number;
  trade: number;
  count: number;
  firstCandle: number;
  lastCandle: number;
}

/** How far a caret on the last candle reaches past the plot. */
export const CARET_OVERHANG = 6;

const CARET_HEIGHT = 10;
const CELL_POINTS = 18;
const TAP_RADIUS = 22;

/** Which way a caret's body lies from its tip: under a buy, over a sell. */
const DOWNWARD = { buy: 1, sell: -1 };

/** At most one caret for each cell of a grid that depends on the zoom alone, so panning does not regroup them. */
export function caretsOf(side: Side, fills: Fills, strip: Viewport, width: number, scale: ValueScale): Caret[] {
  const { candles, trades, prices } = fills;
  const cell = Math.max(1, Math.floor((CELL_POINTS * strip.span) / width));
  const carets: Caret[] = [];
  let first = firstAtOrAfter(candles, Math.floor(strip.from / cell) * cell);
  while (first < candles.length && candles[first] < strip.from + strip.span) {
    const cellStart = candles[first] - (candles[first] % cell);
    const next = firstAtOrAfter(candles, cellStart + cell);
    const shown = Math.min(next - 1, firstAtOrAfter(candles, cellStart + (cell >> 1)));
    carets.push({
      side,
      x: xOfCandle(candles[shown], strip, width),
      y: scale.y(prices[shown]),
      trade: trades[shown],
      count: next - first,
      firstCandle: candles[first],
      lastCandle: candles[next - 1],
    });
    first = next;
  }
  return carets;
}

/** A triangle for one fill, and two small ones in a stack for several. */
export function caretsPath(carets: readonly Caret[]): string {
  const shapes = carets.map(({ side, x, y, count }) => {
    const triangle = (offset: number, half: number, height: number) =>
      `M${tenth(x)} ${tenth(y + offset * DOWNWARD[side])}l${half} ${height * DOWNWARD[side]}h${-2 * half}Z`;
    return count === 1 ? triangle(0, 6.5, CARET_HEIGHT) : triangle(0, 5, 6.5) + triangle(5.5, 5, 6.5);
  });
  return shapes.join('');
}

/** The caret nearest to a tap, if one is within a fingertip of it. */
export function caretNear(carets: readonly Caret[], x: number, y: number): Caret | undefined {
  const distanceTo = (caret: Caret) => Math.hypot(caret.x - x, caret.y + (DOWNWARD[caret.side] * CARET_HEIGHT) / 2 - y);
  return carets.filter((caret) => distanceTo(caret) <= TAP_RADIUS).sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
