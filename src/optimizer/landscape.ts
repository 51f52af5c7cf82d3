import type { Grid } from '../engine/search/grid';
import type { SearchRow } from '../engine/search/search';
import type { Money } from '../format/money';

import { formatNumber } from '../format/numbers';
import { madeMoney } from './filters';

export type Landscape = ReturnType<typeof createLandscape>;

/** A search's rows by their place in the grid. */
export function createLandscape(grid: Grid, rows: readonly SearchRow[]) {
  const byIndex = new Map(rows.map((row) => [row.index, row]));
  const sizes = grid.axes.map((values) => values.length);
  const strideOf = (axis: number) => sizes.slice(axis + 1).reduce((product, size) => product * size, 1);

  /** The combinations that differ from `index` on `axis` alone, and itself. */
  function along(index: number, axis: number): number[] {
    const stride = strideOf(axis);
    const first = index - grid.positionOf(index)[axis] * stride;
    return grid.axes[axis].map((_, place) => first + place * stride);
  }

  return {
    /** The plane through `row`, or without `down` the line. It has a hole wherever nothing was tested. */
    sliceThrough: (row: SearchRow, across: number, down?: number) =>
      (down === undefined ? [row.index] : along(row.index, down)).map((index) =>
        along(index, across).map((cell) => byIndex.get(cell)),
      ),

    /** The tested rows that are at most one step from `row` in every parameter. */
    neighboursOf(row: SearchRow): SearchRow[] {
      const block = grid.positionOf(row.index).reduce(
        (indexes, place, axis) => {
          const moves = [-1, 0, 1].filter((move) => place + move >= 0 && place + move < sizes[axis]);
          const offsets = moves.map((move) => move * strideOf(axis));
          return indexes.flatMap((index) => offsets.map((offset) => index + offset));
        },
        [row.index],
      );
      return block.flatMap((index) => (index !== row.index && byIndex.get(index)) || []);
    },
  };
}

/** Neighbours hold up when this share of them made money, and on average they kept this share of the row's P/L. */
const PLATEAU = { profitable: 0.75, kept: 0.5 };

/** A word on whether a row stands on a plateau or on a lone peak, which is more likely luck. */
export function judgeNeighbours(row: SearchRow, neighbours: readonly SearchRow[], money: Money) {
  const count = neighbours.length;
  const verdict = (title: string, message: string, holdsUp = false) => ({ title, message, holdsUp });
  if (count < 2) return verdict('Too few neighbours to judge', 'Under two of the settings next to it were tested.');
  const profitable = neighbours.filter(madeMoney).length;
  const mean = neighbours.reduce((sum, { metrics }) => sum + metrics.totalPnl, 0) / count;
  const facts = `${formatNumber(profitable)} of ${formatNumber(count)} next to it made money. They average ${money.pnl(mean, 'brief')}.`;
  if (!madeMoney(row)) return verdict('It made no money', facts);
  return profitable >= PLATEAU.profitable * count && mean >= PLATEAU.kept * row.metrics.totalPnl
    ? verdict('Its neighbours also did well, on these prices', facts, true)
    : verdict('Its neighbours did worse, so it may be luck', facts);
}
