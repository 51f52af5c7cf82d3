import type { Tick } from './sheet';
import type { Viewport } from './viewport';

import { firstAtOrAfter } from '../../engine/candles';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../engine/timeframes';
import { formatUtc } from '../../format/dates';
import { candlesIn, xOfCandle } from './viewport';

/** The room that the widest label needs at the usual text size. */
export const TIME_LABEL_WIDTH = 60;

const MONTH_MS = 30 * DAY_MS;
const YEAR_MS = 12 * MONTH_MS;

/** No step is much over twice the one before, so even a narrow chart has two or more labels. */
const STEPS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((count) => count * MINUTE_MS),
  ...[1, 2, 4, 8, 12].map((count) => count * HOUR_MS),
  ...[1, 2, 4, 7, 14].map((count) => count * DAY_MS),
  ...[1, 2, 3, 6].map((count) => count * MONTH_MS),
  ...[1, 2, 5].map((count) => count * YEAR_MS),
];

function multiples(step: number, lowest: number, highest: number): number[] {
  const first = Math.ceil(lowest / step);
  return Array.from({ length: Math.floor(highest / step) - first + 1 }, (_, index) => (first + index) * step);
}

function roundTimes(stepMs: number, first: number, last: number): number[] {
  if (stepMs < MONTH_MS) return multiples(stepMs, first, last);
  const monthOf = (time: number) => 12 * (new Date(time).getUTCFullYear() - 1970) + new Date(time).getUTCMonth();
  return multiples(stepMs / MONTH_MS, monthOf(first - 1) + 1, monthOf(last)).map((month) => Date.UTC(1970, month));
}

function roomFor(stepMs: number): number {
  return TIME_LABEL_WIDTH * (stepMs >= MONTH_MS && stepMs < YEAR_MS ? 1 : 0.85);
}

function labelOf(time: number, stepMs: number): string {
  if (stepMs >= MONTH_MS) return formatUtc(time, stepMs >= YEAR_MS ? 'YYYY' : 'MMM YYYY');
  return formatUtc(time, time % DAY_MS === 0 ? 'D MMM' : 'HH:mm');
}

/** Round UTC times from `first` to `last`, clear of each other. `xOf` gives NaN for a time that has no place. */
export function timeTicks(first: number, last: number, xOf: (time: number) => number, textScale: number): Tick[] {
  const pointsAMs = Math.max(1, xOf(last) - xOf(first)) / (last - first);
  const stepMs = STEPS_MS.find((step) => step * pointsAMs >= 1.1 * roomFor(step) * textScale) ?? 10 * YEAR_MS;
  const room = roomFor(stepMs) * textScale;
  const ticks: Tick[] = [];
  for (const time of roundTimes(stepMs, first, last)) {
    const at = xOf(time);
    if (at - room >= (ticks[ticks.length - 1]?.at ?? -Infinity)) ticks.push({ at, label: labelOf(time, stepMs) });
  }
  return ticks;
}

/** Ticks on the candles of a viewport that open at round times. */
export function candleTicks(times: Float64Array, view: Viewport, width: number, textScale: number): Tick[] {
  const { first, last } = candlesIn(view);
  const xOf = (time: number) => {
    const candle = firstAtOrAfter(times, time);
    return times[candle] === time ? xOfCandle(candle, view, width) : NaN;
  };
  return timeTicks(times[first], times[last], xOf, textScale);
}
