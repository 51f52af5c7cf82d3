import { afterEach, expect, test, vi } from 'vitest';

import { sampleMarket, strategyOf } from '../../dev/testing/rules';
import { createManualWorkers, rangeOf } from '../../dev/testing/searches';
import { createGrid } from '../engine/search/grid';
import { rankTrials, search } from '../engine/search/search';
import { visitOrder } from '../engine/search/visitOrder';
import { finishSteps } from '../engine/steps';
import { createBridgedWorkers } from './bridge';
import { jobFor } from './job';
import { PATIENCE_TICKS, runSearch } from './runSearch';

const market = sampleMarket(4000, '4h');
const rule = strategyOf('emaCrossUp', 'emaCrossDown OR atrStop');
const ranges = [rangeOf('buy1.fast', 5, 43, 2, 'sell1.fast'), rangeOf('buy1.slow', 30, 125, 5, 'sell1.slow')];
const grid = createGrid(ranges);
const order = visitOrder(rule, grid);
const job = jobFor(market, rule, ranges);
const { skipped: _, ...expected } = search(market, rule, ranges);

function begin(workers, combinations = order) {
  const cancel = new AbortController();
  const heard = [];
  const onWorkersLost = vi.fn();
  const controls = { signal: cancel.signal, onTrials: (fresh) => heard.push(...fresh), onWorkersLost };
  const trials = runSearch(workers, job, combinations, controls);
  const ranking = trials.then((done) => finishSteps(rankTrials(market, rule, grid, done)));
  return { trials, ranking, heard, onWorkersLost, cancel: () => cancel.abort() };
}

afterEach(() => vi.useRealTimers());

test('workers give the results of a plain search, and are stopped afterwards', async () => {
  const { workers, started } = createManualWorkers();
  const { ranking, onWorkersLost } = begin(workers);
  started[0].deliver(100);
  started[0].deliver();
  expect(await ranking).toEqual(expected);
  expect(started[0].isStopped).toBe(true);
  expect(onWorkersLost).not.toHaveBeenCalled();
});

test.each([0, 150])(
  'workers that fail after %i trials leave the rest to batches, with none done twice',
  async (count) => {
    const { workers, started } = createManualWorkers();
    const { ranking, heard, onWorkersLost } = begin(workers);
    started[0].deliver(count);
    started[0].listener.onFailure();
    expect(await ranking).toEqual(expected);
    expect(heard).toHaveLength(order.length);
    expect(started[0].isStopped).toBe(true);
    expect(onWorkersLost).toHaveBeenCalledOnce();
  },
);

test('workers that throw on starting leave it all to batches', async () => {
  const start = () => {
    throw new Error('No workers here');
  };
  expect(await begin({ start }).ranking).toEqual(expected);
});

test('a page that never answers is closed, and the search still finishes', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const page = { post: vi.fn(), close: vi.fn() };
  const { ranking } = begin(createBridgedWorkers(() => page));
  vi.advanceTimersByTime(PATIENCE_TICKS * 1000);
  expect(await ranking).toEqual(expected);
  expect(page.post).not.toHaveBeenCalled();
  expect(page.close).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test('neither slow workers nor an hour in the background count as silence', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
  const { workers, started } = createManualWorkers();
  const { trials, onWorkersLost } = begin(workers);
  for (let round = 0; round < 3; round++) {
    vi.setSystemTime(Date.now() + 3_600_000);
    await vi.advanceTimersByTimeAsync((PATIENCE_TICKS - 1) * 1000);
    started[0].deliver(1);
  }
  started[0].deliver();
  expect(await trials).toHaveLength(order.length);
  expect(onWorkersLost).not.toHaveBeenCalled();
});

test('Cancel stops the workers and keeps what they had tested', async () => {
  const { workers, started } = createManualWorkers();
  const { trials, cancel } = begin(workers);
  started[0].deliver(40);
  cancel();
  expect((await trials).map(({ index }) => index)).toEqual(order.slice(0, 40));
  expect(started[0].isStopped).toBe(true);
});

test('a small search starts no workers, and Cancel stops its batches at once', async () => {
  const { workers, started } = createManualWorkers();
  const cancel = new AbortController();
  const onTrials = ([trial]) => trial.index === order[6] && cancel.abort();
  expect(await runSearch(workers, job, order.slice(0, 50), { signal: cancel.signal, onTrials })).toHaveLength(7);
  expect(started).toEqual([]);
});
