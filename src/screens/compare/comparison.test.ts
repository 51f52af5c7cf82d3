import { expect, it } from 'vitest';

import { strategyOf } from '../../../dev/testing/rules';
import { startTestApp } from '../../../dev/testing/testApp';
import { USD } from '../../format/money';
import { metricRows, ruleParts } from './comparison';

const app = await startTestApp();
const trader = await app.run();
const idle = await app.run(
  strategyOf('rsiBelow(level=1)', 'emaCrossDown OR trailingStop(percent=3)', { sizingValue: 50 }),
);
const bestOf = (runs) =>
  Object.fromEntries(metricRows(runs, USD).map(({ topic, cells }) => [topic, cells.findIndex((cell) => cell.isBest)]));

it('marks the best of each row, but never a run that did not trade for its lack of drawdown', () => {
  expect(bestOf([idle, trader])).toMatchObject({ totalPnl: 1, maxDrawdownPct: 1, trades: -1 });
  const calmer = { ...trader, metrics: { ...trader.metrics, maxDrawdownPct: 1, profitFactor: null } };
  expect(bestOf([trader, calmer])).toMatchObject({ totalPnl: -1, maxDrawdownPct: 1, profitFactor: 1 });
});

it('finds what differs between the rules', () => {
  expect(ruleParts([trader, idle]).flatMap((part) => (part.differs ? part.label : []))).toEqual(['Buy', 'Trade size']);
});
