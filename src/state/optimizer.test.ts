import { expect, test, vi } from 'vitest';

import { createFakePriceSource, withFaults } from '../../dev/fakePriceSource';
import { strategyOf, TEST_NOW } from '../../dev/testing/rules';
import { createManualWorkers } from '../../dev/testing/searches';
import { startTestApp } from '../../dev/testing/testApp';
import { withValues } from '../engine/edit';
import { DEFAULT_PRESET, PRESETS } from '../engine/presets';
import { ruleOfRow } from '../optimizer/outcome';
import { NOTHING_VALID, readSetup } from '../optimizer/setup';
import { formatCoverage, formatSkipped } from '../optimizer/wording';

const EMA = { strategy: DEFAULT_PRESET.strategy, origin: null };
const LARGE = { 'buy1.fast': [5, 24, 1], 'buy1.slow': [30, 150, 5] };

async function open(services = {}) {
  const { workers, started } = createManualWorkers();
  const app = await startTestApp({ workers, ...services });
  const { optimizer } = app;
  const onDone = vi.fn();

  /** Searches `ranges` alone, or without them what the screen suggests. */
  async function search(order, ranges) {
    const fields = readSetup(order.strategy, optimizer.$choices.get()).cards.flatMap((card) => card.fields);
    for (const { slot, parameter } of ranges ? fields : []) {
      const [min, max, step] = (ranges[parameter.key] ?? ['', '', '']).map(String);
      optimizer.setEntry(slot, { isChecked: parameter.key in ranges, min, max, step });
    }
    await optimizer.start(order, onDone);
    return optimizer.$outcome.get();
  }

  const workersStarted = () => vi.waitUntil(() => started[0], { timeout: 30_000 });
  return { ...app, search, onDone, started, workersStarted };
}

test.each(PRESETS)(
  'a row of $name, saved or applied and run, has its figures and the warning',
  async ({ strategy }) => {
    const app = await open();
    const outcome = await app.search({ strategy, origin: null });
    const row = outcome.results[3];
    await app.optimizer.saveRow(outcome, row, () => {});
    const applied = ruleOfRow(outcome, row);
    await app.run(applied.strategy, applied.origin);
    expect(app.history.$runs.get()).toHaveLength(2);
    for (const run of app.history.$runs.get()) {
      expect(run.metrics).toEqual(row.metrics);
      expect(run.advice).toContain('overfit');
      expect(run.origin).toMatchObject({ tried: outcome.grid.size, overfit: outcome.overfit });
    }
  },
);

test('a row saved days later is still run on the search’s candles, and a double tap saves one', async () => {
  let now = TEST_NOW;
  const { search, optimizer, history } = await open({ now: () => now });
  const outcome = await search(EMA);
  now += 30 * 86_400_000;
  const save = () => optimizer.saveRow(outcome, outcome.results[0], () => {});
  await Promise.all([save(), save()]);
  expect(history.$runs.get().map(({ metrics }) => metrics)).toEqual([outcome.results[0].metrics]);
});

test('a second search remembers the values, the count and the measurement of the first', async () => {
  const app = await open();
  const first = await app.search(EMA);
  const second = await app.search(ruleOfRow(first, first.results[0]), { 'sell2.percent': [4, 6, 1] });
  const { strategy, origin } = ruleOfRow(second, second.results[0]);
  expect(origin).toMatchObject({ tried: first.results.length + 3, overfit: first.overfit });
  const stopUndone = withValues(strategy, { 'sell2.percent': 3 });
  expect((await app.run(stopUndone, origin)).origin).toEqual(origin);
  const allUndone = withValues(stopUndone, { 'buy1.fast': 9, 'sell1.fast': 9, 'buy1.slow': 51, 'sell1.slow': 51 });
  expect((await app.run(allUndone, origin)).origin).toBeNull();
  const fresh = await app.search({ strategy: allUndone, origin }, { 'sell2.percent': [4, 6, 1] });
  expect(ruleOfRow(fresh, fresh.results[0]).origin.tried).toBe(3);
});

test('a cancelled search ranks what it tested, and double taps start no other', async () => {
  const { search, optimizer, onDone, started, workersStarted } = await open();
  const [searching] = [search(EMA, LARGE), search(EMA)];
  (await workersStarted()).deliver(125);
  optimizer.task.reset();
  await search(EMA);
  const outcome = await searching;
  const scores = outcome.results.map(({ metrics }) => metrics.score);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
  expect(formatCoverage(outcome)).toBe('Cancelled after 125 of 500 combinations (25%)');
  expect(ruleOfRow(outcome, outcome.results[0]).origin.tried).toBe(125);
  expect(started).toHaveLength(1);
  expect(onDone).toHaveBeenCalledOnce();
  expect(optimizer.$progress.get()).toBeNull();
});

test('a search cancelled before its first result leaves the last results in place', async () => {
  const { search, optimizer, onDone, workersStarted } = await open();
  const first = await search(EMA);
  const searching = search(EMA, LARGE);
  await workersStarted();
  optimizer.task.reset();
  expect(await searching).toBe(first);
  expect(onDone).toHaveBeenCalledOnce();
});

test('invalid combinations are skipped, and said to be', async () => {
  const outcome = await (await open()).search(EMA, { 'buy1.fast': [30, 70, 10] });
  expect(outcome.results).toHaveLength(2);
  expect(formatCoverage(outcome)).toBeNull();
  expect(formatSkipped(outcome)).toBe('Skipped 3 of 5: Fast must be less than Slow.');
});

test('a grid whose combinations each break a different order is refused before any download', async () => {
  const { search, optimizer } = await open({ prices: {} });
  const strategy = strategyOf('emaCrossUp', 'stagedTrailingStop');
  expect(await search({ strategy, origin: null }, { 'sell1.profit2': [1, 31, 30] })).toBeNull();
  expect(optimizer.task.$status.get()).toMatchObject({
    message: NOTHING_VALID,
    detail: 'Profit 1 must be less than Profit 2. Profit 2 must be less than Profit 3.',
  });
});

test('a busy price source can be retried, until the rule changes', async () => {
  let fault = 'error';
  const { search, optimizer, onDone } = await open({
    prices: withFaults(
      createFakePriceSource(() => TEST_NOW),
      () => fault,
    ),
  });
  expect(await search(EMA)).toBeNull();
  optimizer.dropStaleFailure(PRESETS[1].strategy);
  expect(optimizer.task.$status.get().state).toBe('idle');
  await search(EMA);
  optimizer.dropStaleFailure(EMA.strategy);
  fault = 'none';
  optimizer.task.$status.get().offers[0].run();
  await vi.waitFor(() => expect(onDone).toHaveBeenCalledOnce(), { timeout: 30_000 });
});
