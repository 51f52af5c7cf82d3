import { atom } from 'nanostores';

import { firstAtOrAfter } from '../engine/candles';

const FEWEST_CANDLES = 20;

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

export type View = ReturnType<typeof createView>;

/** The stretch of time that the exported chart shows, and the candle under its crosshair. */
export function createView(time: Float64Array, stepMs: number) {
  const lastIndex = time.length - 1;
  const whole = { min: time[0] - stepMs / 2, max: time[lastIndex] + stepMs / 2 };
  const $range = atom(whole);
  const $cursor = atom<number | null>(null);

  const span = () => $range.get().max - $range.get().min;
  const allowedSpan = (wanted: number) => clamp(wanted, FEWEST_CANDLES * stepMs, whole.max - whole.min);
  /** A place is a share of the plot's width, from 0 to 1. */
  const timeAt = (place: number) => $range.get().min + place * span();

  /** Shows `wantedSpan` with the time `at` at `place`, as far as the period allows. */
  function show(at: number, place: number, wantedSpan: number) {
    const width = allowedSpan(wantedSpan);
    const min = clamp(at - place * width, whole.min, whole.max - width);
    $range.set({ min, max: min + width });
  }

  return {
    $range,
    $cursor,
    show,
    isWhole: () => span() >= whole.max - whole.min,
    showAll: () => $range.set(whole),
    zoom: (factor: number, place = 0.5) => show(timeAt(place), place, span() / factor),
    pan: (widths: number) => show(timeAt(widths), 0, span()),

    pointAt(place: number) {
      $cursor.set(Math.min(lastIndex, firstAtOrAfter(time, timeAt(clamp(place, 0, 1)) - stepMs / 2)));
    },

    /** Moves the crosshair by whole candles, and the view with it at the edges. */
    step(candles: number) {
      const index = clamp(($cursor.get() ?? firstAtOrAfter(time, timeAt(0.5))) + candles, 0, lastIndex);
      if (time[index] < timeAt(0) || time[index] > timeAt(1)) show(time[index], 0.5, span());
      $cursor.set(index);
    },
  };
}
