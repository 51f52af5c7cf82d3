import { z } from 'zod';

/** A long list of numbers. It is checked in one pass, where `z.array` would build a result for each item. */
export const columnSchema = z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isFinite));

/** Times as the seconds since the one before, which takes a quarter of the room. */
export function packTimes(times: ArrayLike<number>): number[] {
  return Array.from(times, (time, index) => (time - (index > 0 ? times[index - 1] : 0)) / 1000);
}

export function unpackTimes(gaps: readonly number[]): number[] {
  let time = 0;
  return gaps.map((gap) => (time += gap * 1000));
}
