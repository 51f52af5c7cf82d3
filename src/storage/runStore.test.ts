import fc from 'fast-check';
import { expect, it } from 'vitest';

import { interceptStore } from '../../dev/standIns/interceptStore';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { sampleMarket, strategyOf } from '../../dev/testing/rules';
import { startTestApp } from '../../dev/testing/testApp';
import { backtest } from '../engine/backtest';
import { MAX_TAGS, TEXT_LIMITS } from './labels';
import { detailKeys } from './runDetail';
import { MAX_RUNS, openRunStore } from './runStore';

const app = await startTestApp();
const RUN = await app.run(strategyOf('dipStreak(count=1)', 'barsHeld(count=2)', { timeframe: '1d', period: '1mo' }));
const DETAIL = await app.history.readDetail(RUN);

async function launch(storage) {
  const opened = { list: { runs: [] } };
  Object.assign(
    opened,
    openRunStore(storage, ({ data }) => (opened.list = data)),
  );
  await opened.load();
  return opened;
}

const anyAction = fc.record({
  kind: fc.constantFrom('save', 'save', 'star', 'tag', 'delete', 'undo', 'release'),
  target: fc.nat(3),
  overlaps: fc.boolean(),
});

/**
 * Plays actions against a store whose call number `faultAt` fails once (`failure`), or ends the process before it takes
 * effect (`restart`) or after (`lateRestart`). Gives what was acknowledged, and the runs of actions that were cut off.
 */
async function play(actions, fault, faultAt) {
  const disk = createMemoryStore();
  const seed = await launch(disk);
  for (const id of ['r0', 'r1']) await seed.save({ ...RUN, id }, DETAIL);
  const acknowledged = new Map(['r0', 'r1'].map((id) => [id, { starred: false, tags: [] }]));
  const cutOff = new Set();
  let calls = 0;
  const isDead = () => fault !== 'failure' && calls > faultAt;
  const store = await launch(
    interceptStore(disk, () => {
      const call = calls++;
      const fails = { failure: call === faultAt, restart: call >= faultAt, lateRestart: call > faultAt }[fault];
      if (fails) throw new Error(fault);
    }),
  );
  const removals = [];
  const pending = [];
  let saves = 2;
  for (const [step, { kind, target, overlaps }] of actions.entries()) {
    const removal = kind === 'undo' || kind === 'release' ? (removals.pop() ?? []) : [];
    const id = kind === 'save' ? `r${saves++}` : (removal[0]?.run.id ?? `r${target}`);
    let labels;
    const relabel = (change) => store.relabel((run) => (run.id === id ? (labels = change(run)) : null));
    const noteLabels = () => labels && acknowledged.set(id, { ...acknowledged.get(id), ...labels });
    const [start, note] = {
      save: [() => store.save({ ...RUN, id }, DETAIL), () => acknowledged.set(id, { starred: false, tags: [] })],
      star: [() => relabel((run) => ({ starred: !run.starred })), noteLabels],
      tag: [() => relabel((run) => ({ tags: [...run.tags, `t${step}`] })), noteLabels],
      delete: [() => store.remove([id]), (gone) => gone.length > 0 && removals.push(gone) && acknowledged.delete(id)],
      undo: [
        () => store.restore(removal),
        () => removal.map(({ run }) => acknowledged.set(id, { starred: run.starred, tags: run.tags })),
      ],
      release: [() => store.release(removal), () => undefined],
    }[kind];
    pending.push(
      start().then(
        (result) => (isDead() ? cutOff.add(id) : note(result)),
        () => undefined,
      ),
    );
    if (!overlaps) await Promise.all(pending);
  }
  await Promise.all(pending);
  await store.release([]);
  return { disk, acknowledged, cutOff, calls, inMemory: store.list.runs };
}

it('keeps all that it acknowledged and nothing by halves, whichever storage call fails or is the last', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyAction, { minLength: 3, maxLength: 9 }), async (actions) => {
      const { calls } = await play(actions, 'failure', Infinity);
      for (let faultAt = 0; faultAt < calls; faultAt++) {
        for (const fault of ['failure', 'restart', 'lateRestart']) {
          const { disk, acknowledged, cutOff, inMemory } = await play(actions, fault, faultAt);
          const { list, readDetail } = await launch(disk);
          const settled = (entries) => Object.fromEntries(entries.filter(([id]) => !cutOff.has(id)));
          expect(settled(list.runs.map(({ id, starred, tags }) => [id, { starred, tags }]))).toEqual(
            settled([...acknowledged]),
          );
          if (fault === 'failure' && faultAt > 0)
            expect(inMemory.map(({ id }) => id)).toEqual(list.runs.map(({ id }) => id));
          const keys = list.runs.flatMap((run) => detailKeys(run.id, run.metrics.trades));
          expect([...disk.values.keys()].sort()).toEqual([...keys, 'runs'].sort());
          for (const run of list.runs)
            expect((await readDetail(run)).trades.columns.pnl).toEqual(DETAIL.trades.columns.pnl);
        }
      }
    }),
    { numRuns: 60 },
  );
});

it('stores 20,000 trades exactly, in values under 1 MB', async () => {
  const rule = strategyOf(
    'dipStreak(count=1) OR aboveCloud OR belowLowerBand',
    'trailingStop(percent=0.05) OR positionsHeld(count=10)',
  );
  const { summary, detail } = backtest(sampleMarket(30_000), rule);
  const run = { ...RUN, ...summary };
  const disk = createMemoryStore();
  await (await launch(disk)).save(run, detail);
  const read = await (await launch(disk)).readDetail(run);
  expect(read.trades.count).toBeGreaterThan(20_000);
  expect([read.trades.columns, read.curves.time, read.firing]).toEqual([
    detail.trades.columns,
    detail.curves.time,
    detail.firing,
  ]);
  expect(read.trades.readings['SMA 20'][19_999]).toBeCloseTo(detail.trades.readings['SMA 20'][19_999], 2);
});

it('fits 100 runs with the longest rules, names, tags and notes in one value', async () => {
  const long = (kind) => '🚀'.repeat(TEXT_LIMITS[kind]);
  const strategy = strategyOf('stochasticCrossUp '.repeat(3), 'stagedTrailingStop '.repeat(3));
  const run = {
    ...(await app.run(strategy)),
    name: long('name'),
    note: long('note'),
    tags: Array(MAX_TAGS).fill(long('tag')),
  };
  const store = await launch(createMemoryStore());
  for (let k = 0; k < MAX_RUNS; k++) await store.save({ ...run, id: `${run.id}${k}` }, DETAIL);
  expect(store.list.runs).toHaveLength(MAX_RUNS);
});
