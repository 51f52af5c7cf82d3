import type { Params } from '../strategy';

export const MAX_COMBINATIONS = 3000;

/** The values that a search tries for one parameter, named like `buy1.fast`. */
export interface ParamRange {
  param: string;
  min: number;
  max: number;
  step: number;
  /** Other parameters that take the same value. */
  linked?: string[];
}

/** Removes binary rounding error: 0.1 + 0.2 becomes 0.3. */
const tidy = (value: number) => Number(value.toFixed(10));

export function countValues({ min, max, step }: ParamRange): number {
  return Math.floor(tidy(max - min) / step + 1e-9) + 1;
}

export function rangeValues(range: ParamRange): number[] {
  return Array.from({ length: countValues(range) }, (_, k) => tidy(range.min + k * range.step));
}

export function countCombinations(ranges: readonly ParamRange[]): number {
  return ranges.reduce((product, range) => product * countValues(range), 1);
}

/** Every combination of some ranges, numbered so that the last range varies fastest. */
export interface Grid {
  ranges: readonly ParamRange[];
  size: number;
  /** Each range's values. */
  axes: number[][];
  /** Where a combination lies on each axis. */
  positionOf(index: number): number[];
  /** A combination's values, linked parameters included. */
  paramsOf(index: number): Params;
}

export function createGrid(ranges: readonly ParamRange[]): Grid {
  const broken = ranges.find(({ min, max, step }) => !(min < max && step > 0));
  if (broken) throw new Error(`${broken.param}: min must be less than max, and step more than 0.`);
  const size = countCombinations(ranges);
  if (size > MAX_COMBINATIONS) throw new Error(`${size} combinations is over the limit of ${MAX_COMBINATIONS}.`);
  const axes = ranges.map(rangeValues);
  const strides = ranges.map((_, axis) => countCombinations(ranges.slice(axis + 1)));
  const positionOf = (index: number) => axes.map((values, axis) => Math.floor(index / strides[axis]) % values.length);
  const paramsOf = (index: number) => {
    const params: Record<string, number> = {};
    positionOf(index).forEach((place, axis) => {
      const { param, linked = [] } = ranges[axis];
      for (const key of [param, ...linked]) params[key] = axes[axis][place];
    });
    return params;
  };
  return { ranges, size, axes, positionOf, paramsOf };
}
