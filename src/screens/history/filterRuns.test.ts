import { expect, it } from 'vitest';

import { strategyOf } from '../../../dev/testing/rules';
import { filterRuns, NO_FILTER } from './filterRuns';

const RUNS = [
  ['A', 'emaCrossUp', true, ['trend'], '', -5, 9],
  ['B', 'rsiBelow', true, ['Trend', 'dips'], 'Très bien', 30, 2],
  ['C', 'rsiBelow', false, ['dips'], '', 10, 4],
].map(([name, buy, starred, tags, note, totalPnl, score]) => ({
  name,
  strategy: strategyOf(buy, 'stopLoss'),
  starred,
  tags,
  note,
  metrics: { totalPnl, score },
}));

it.each([
  [{ sort: 'totalPnl' }, 'BCA'],
  [{ sort: 'score' }, 'ACB'],
  [{ tags: ['trend'] }, 'AB'],
  [{ tags: ['trend', 'dips'] }, 'B'],
  [{ text: 'oversold' }, 'BC'],
  [{ text: 'TRES' }, 'B'],
  [{ text: 'rsi', starred: true, tags: ['dips'] }, 'B'],
])('%j gives %s', (filter, names) => {
  expect(
    filterRuns(RUNS, { ...NO_FILTER, ...filter })
      .map((run) => run.name)
      .join(''),
  ).toBe(names);
});
