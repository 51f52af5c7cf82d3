import { expect, test } from 'vitest';

import { sampleMarket, strategyOf } from '../../dev/testing/rules';
import { backtest } from '../engine/backtest';
import { TYPES_BY_SIDE } from '../engine/conditions';
import { withValues } from '../engine/edit';
import { createGrid } from '../engine/search/grid';
import { visitOrder } from '../engine/search/visitOrder';
import { finishSteps } from '../engine/steps';
import { jobReader, writeJob } from './bridgeMessages';
import { jobFor, testerFor } from './job';
import { NO_CHOICES, readSetup } from './setup';

const market = sampleMarket(5000, '4h');

const rules = [
  ...TYPES_BY_SIDE.buy.map((type) => [type, strategyOf(type, 'barsHeld')]),
  ...TYPES_BY_SIDE.sell.map((type) => [type, strategyOf('dipStreak', `${type} OR barsHeld(count=200)`)]),
];

function messagesOf(job, order = [0]) {
  const messages = [];
  finishSteps(writeJob(job, order, (text) => messages.push(text)));
  return messages;
}

function read(messages) {
  let received;
  messages.forEach(jobReader((job, order) => (received = { job, order })));
  return received;
}

test.each(rules)('a %s trial on the far side of the bridge equals a single run', (_type, rule) => {
  const grid = createGrid(readSetup(rule, NO_CHOICES).ranges);
  const sent = visitOrder(rule, grid);
  const { job, order } = read(messagesOf(jobFor(market, rule, grid.ranges), sent));
  const index = order[order.length >> 1];
  const { metrics } = JSON.parse(JSON.stringify(testerFor(job)(index)));
  expect(order).toEqual(sent);
  expect(metrics.trades).toBeGreaterThan(0);
  expect(metrics).toEqual(backtest(market, withValues(rule, grid.paramsOf(index))).summary.metrics);
});

test('only the columns that the rule reads cross, once, at under 11 characters a value', () => {
  const job = jobFor(market, strategyOf('emaCrossUp', 'trailingStop'), []);
  const messages = messagesOf(job);
  expect(read(messages).job.columns).toEqual({ open: market.candles.open, close: market.candles.close });
  expect(messages.join('').length).toBeLessThan(2 * 11 * market.end);
});

test('a job with a piece missing is refused', () => {
  const messages = messagesOf(jobFor(market, strategyOf('emaCrossUp', 'trailingStop'), []));
  expect(() => read(messages.slice(1))).toThrow('Some candles did not cross');
});
