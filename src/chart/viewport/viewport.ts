// These run on both threads. A worklet is not hoisted, so each stands above its callers.

/** A stretch of the time axis, counted in candles: candle `i` lies from `i` to `i + 1`, so holes take no room. */
export interface Viewport {
  from: number;
  span: number;
}

/** The closest zoom. */
export const FEWEST_CANDLES = 24;

/** A strip is redrawn during a pinch once it is stretched or squeezed by this factor. */
const MOST_STRETCH = 1.4;

/** A released drag glides for this long, if its speed in screens a second is over the least. */
const GLIDE = { durationMs: 900, leastSpeed: 0.3, mostSpeed: 8 };

export function clamp(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.max(lowest, Math.min(highest, value));
}

/** The viewport of about `span` candles, inside the period, that has `place` at `share` of its width. */
export function viewAround(place: number, span: number, period: Viewport, share = 0.5): Viewport {
  'worklet';
  const allowed = Math.min(period.span, Math.max(FEWEST_CANDLES, span));
  return { from: clamp(place - share * allowed, period.from, period.from + period.span - allowed), span: allowed };
}

/** Follows a finger that has moved to the right by `screens` of the width. */
export function panBy(view: Viewport, screens: number, period: Viewport): Viewport {
  'worklet';
  return viewAround(view.from - screens * view.span, view.span, period, 0);
}

/** Magnifies by `factor`, keeping in place what lies at `share` of the width. */
export function zoomBy(view: Viewport, factor: number, period: Viewport, share = 0.5): Viewport {
  'worklet';
  return factor > 0 ? viewAround(view.from + share * view.span, view.span / factor, period, share) : view;
}

/** Where a drag released at `speed` screens a second comes to rest. A cubic ease-out then starts at that speed. */
export function glideFrom(view: Viewport, speed: number, period: Viewport): { from: number; durationMs: number } {
  'worklet';
  if (!(Math.abs(speed) >= GLIDE.leastSpeed)) return { from: view.from, durationMs: 0 };
  const screens = (clamp(speed, -GLIDE.mostSpeed, GLIDE.mostSpeed) * GLIDE.durationMs) / 3000;
  const { from } = panBy(view, screens, period);
  return { from, durationMs: GLIDE.durationMs * Math.abs((from - view.from) / (screens * view.span)) };
}

/** The middle of a candle, in points from the left edge. */
export function xOfCandle(candle: number, view: Viewport, width: number): number {
  'worklet';
  return ((candle + 0.5 - view.from) * width) / view.span;
}

/** The first and the last candle whose middle is in view. */
export function candlesIn(view: Viewport): { first: number; last: number } {
  'worklet';
  return { first: Math.ceil(view.from - 0.5), last: Math.floor(view.from + view.span - 0.5) };
}

/** The candle in view that is nearest to `x`. */
export function candleAtX(x: number, view: Viewport, width: number): number {
  'worklet';
  const { first, last } = candlesIn(view);
  return clamp(Math.floor(view.from + (x * view.span) / width), first, last);
}

export function middleOf(view: Viewport): number {
  'worklet';
  return view.from + view.span / 2;
}

/** What is drawn for a viewport: `screens` times as wide, so that there is something to pan into. */
export function stripAround(view: Viewport, screens: number, period: Viewport): Viewport {
  return viewAround(middleOf(view), view.span * screens, period);
}

/** Whether a moving viewport has used up half the spare room of the strip that was drawn around `drawn`. */
export function isRunningOut(live: Viewport, drawn: Viewport, screens: number): boolean {
  'worklet';
  const stretch = Math.max(live.span / drawn.span, drawn.span / live.span);
  const overhang = Math.max(drawn.from - live.from, live.from + live.span - drawn.from - drawn.span);
  return stretch > MOST_STRETCH || overhang > (drawn.span * (screens - 1)) / 4;
}

/** Moves a box of `width` that shows `drawn` so that it shows `live`. The scale is about the box's middle. */
export function shiftBetween(drawn: Viewport, live: Viewport, width: number): { translateX: number; scaleX: number } {
  'worklet';
  return { translateX: ((middleOf(drawn) - middleOf(live)) * width) / live.span, scaleX: drawn.span / live.span };
}
