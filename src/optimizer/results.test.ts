import { describe, expect, test } from 'vitest';

import { rangeOf } from '../../dev/testing/searches';
import { createGrid } from '../engine/search/grid';
import { USD } from '../format/money';
import { applyFilters, initialFilters } from './filters';
import { createLandscape, judgeNeighbours } from './landscape';
import { heatShapes, lineShapes, SHADES } from './mapShapes';
import { createTally } from './progress';
import { marksOf } from './wording';

const row = (totalPnl, trades = 20, index = 0, score = 1) => ({ index, metrics: { totalPnl, trades, score } });

describe('filters', () => {
  const rows = [row(900, 4), row(50, 10), row(-20, 30), row(-5, 9), row(0, 0)];

  test('"10+ trades" starts on only when a row has that many', () => {
    expect(initialFilters(rows)).toEqual({ enoughTrades: true, profitable: false });
    expect(initialFilters([row(900, 4), row(5, 9)]).enoughTrades).toBe(false);
  });

  test.each([
    [true, false, [50, -20], 'Hiding 3 rows with under 10 trades.'],
    [false, true, [900, 50], 'Hiding 3 rows without a profit.'],
    [true, true, [50], 'Hiding 3 rows with under 10 trades, and 1 more without a profit.'],
    [false, false, [900, 50, -20, -5, 0], null],
  ])('with 10+ trades %s and Profitable %s they say what they hide', (enoughTrades, profitable, pnls, note) => {
    const { shown, hiddenNote } = applyFilters(rows, { enoughTrades, profitable });
    expect(shown.map(({ metrics }) => metrics.totalPnl)).toEqual(pnls);
    expect(hiddenNote).toBe(note);
  });

  test('rows are marked for few trades and for a loss', () => {
    expect(rows.map(marksOf)).toEqual([
      ['Under 10 trades'],
      [],
      ['Lost money'],
      ['Under 10 trades', 'Lost money'],
      ['No trades'],
    ]);
  });
});

describe('the landscape', () => {
  const grid = createGrid([rangeOf('a', 1, 2, 1), rangeOf('b', 1, 3, 1), rangeOf('c', 1, 4, 1)]);
  const rows = Array.from({ length: grid.size }, (_, index) => row(index, 20, index));
  const landscape = createLandscape(
    grid,
    rows.filter(({ index }) => index !== 5),
  );
  const indexes = (cells) => cells.map((cell) => cell?.index);

  test('a slice holds the other parameters where the row has them, and has holes', () => {
    expect(landscape.sliceThrough(rows[18], 2, 0).map(indexes)).toEqual([
      [4, undefined, 6, 7],
      [16, 17, 18, 19],
    ]);
    expect(landscape.sliceThrough(rows[18], 1).map(indexes)).toEqual([[14, 18, 22]]);
  });

  test('neighbours stop at the edge of the grid, and leave out what was not tested', () => {
    expect(indexes(landscape.neighboursOf(rows[0]))).toEqual([1, 4, 12, 13, 16, 17]);
    expect(indexes(landscape.neighboursOf(rows[3]))).toEqual([2, 6, 7, 14, 15, 18, 19]);
  });

  test.each([
    [100, [90, 60, 70, -10], 'also did well'],
    [100, [20, 10, 30], 'may be luck'],
    [100, [200, 200, -10, -10], 'may be luck'],
    [-10, [50, 60], 'made no money'],
    [100, [100], 'Too few'],
  ])('a row of %i among %j: %s', (pnl, around, title) => {
    expect(
      judgeNeighbours(
        row(pnl),
        around.map((each) => row(each)),
        USD,
      ).title,
    ).toMatch(title);
  });
});

describe('the map', () => {
  const size = { width: 100, height: 100 };

  test('gains and losses share one scale, and a loss also has a sign', () => {
    const cells = [
      [row(-50), row(100)],
      [row(0), undefined],
    ];
    const { shades, minusSigns, outline } = heatShapes(cells, cells[0][1], size);
    expect(shades.map(([shade]) => shade)).toEqual([-SHADES / 2, SHADES, 0]);
    expect(minusSigns).toBe('M21.5 24h5');
    expect(outline).toEqual({ x: 50, y: 0, width: 48, height: 48 });
  });

  test('a line breaks at a hole, and lies level when nothing traded', () => {
    const cells = [[row(0), row(0), undefined, row(0)]];
    expect(lineShapes(cells, cells[0][3], size)).toMatchObject({
      path: 'M12.5 50h0L37.5 50M87.5 50h0',
      ring: { cx: 87.5, cy: 50 },
    });
  });
});

describe('progress', () => {
  const hundred = Array.from({ length: 100 }, () => row(1));

  test('the best so far is the row that would head the table', () => {
    const tally = createTally(10);
    const [lucky, steady] = [row(900, 4, 0, 100), row(50, 30, 1, 6)];
    expect(tally.add([lucky], 0).best).toBe(lucky);
    expect(tally.add([row(80, 30, 2, 5), steady], 1)).toEqual({ tested: 3, best: steady, secondsLeft: null });
  });

  test('the time left leaves out the start and any time in the background', () => {
    const tally = createTally(1000);
    expect(tally.add(hundred, 5000).secondsLeft).toBeNull();
    expect(tally.add(hundred, 6000).secondsLeft).toBe(8);
    expect(tally.add(hundred, 600_000).secondsLeft).toBe(7);
    tally.forgetPace();
    expect(tally.add(hundred, 601_000).secondsLeft).toBeNull();
    expect(tally.add(hundred, 603_000).secondsLeft).toBe(10);
  });
});
