import type { Condition, Rule } from '../strategy';
import type { Grid } from './grid';

import { CONDITIONS } from '../conditions';
import { rowWithValues } from '../edit';
import { allRows, paramKey } from '../strategy';
import { conditionProblems } from '../validate';

/** How many values of one parameter can keep their series cached at 200,000 candles. */
const TILE_WIDTH = 24;

/**
 * The grid's axes from slowest to fastest. A row's axes stay together, so that each of its settings is worked out once,
 * and the row with the most settings goes first, so that the fewest have to stay cached. Within a row, parameters are
 * declared in the order in which its series depend on them: lengths before levels.
 */
function nesting(rule: Rule, { ranges, axes }: Grid): number[] {
  const settings = (group: number[]) => group.reduce((product, axis) => product * axes[axis].length, 1);
  const groups = allRows(rule).map((row) =>
    Object.keys(CONDITIONS[row.type].params)
      .map((name) => ranges.findIndex((range) => range.param === paramKey(row.id, name)))
      .filter((axis) => axis >= 0),
  );
  const nested = groups.sort((a, b) => settings(b) - settings(a)).flat();
  const stray = ranges.find((_, axis) => !nested.includes(axis));
  if (stray) throw new Error(`${stray.param} is not a parameter of this rule, or has two ranges.`);
  return nested;
}

/** Reads a position on some axes as the digits of one number, after a leading digit `first`. */
function numberAlong(axes: number[], grid: Grid, position: number[], first: number): number {
  return axes.reduce((number, axis) => number * grid.axes[axis].length + position[axis], first);
}

/** Gives a test of whether a row is valid in a combination. It checks each of the row's own settings once. */
function validityOf(row: Condition, grid: Grid): (index: number, position: number[]) => boolean {
  const isOwn = (key: string) => key.startsWith(paramKey(row.id, ''));
  const own = grid.ranges.flatMap(({ param, linked = [] }, axis) => ([param, ...linked].some(isOwn) ? axis : []));
  const known: boolean[] = [];
  return (index, position) =>
    (known[numberAlong(own, grid, position, 0)] ??=
      conditionProblems(rowWithValues(row, grid.paramsOf(index))).length === 0);
}

/** The valid combinations, in an order in which neighbours share series. The others are skipped. */
export function visitOrder(rule: Rule, grid: Grid): number[] {
  const nested = nesting(rule, grid);
  const fastest = nested[nested.length - 1];
  const width = grid.axes[fastest]?.length ?? 1;
  const tiles = Math.ceil(width / TILE_WIDTH);
  const rowChecks = allRows(rule).map((row) => validityOf(row, grid));
  const turns: [index: number, turn: number][] = [];
  for (let index = 0; index < grid.size; index++) {
    const position = grid.positionOf(index);
    if (!rowChecks.every((isValid) => isValid(index, position))) continue;
    const tile = Math.floor(((position[fastest] ?? 0) * tiles) / width);
    turns.push([index, numberAlong(nested, grid, position, tile)]);
  }
  return turns.sort((a, b) => a[1] - b[1]).map(([index]) => index);
}
