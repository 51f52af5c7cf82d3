import { describe, expect, it, vi } from 'vitest';

import { interceptStore } from '../../dev/standIns/interceptStore';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { fillHistory } from '../../dev/testing/fillHistory';
import { strategyOf } from '../../dev/testing/rules';
import { startTestApp } from '../../dev/testing/testApp';

const RULE = strategyOf('rsiBelow', 'stopLoss OR takeProfit', { period: '3mo' });
const names = (app) => app.history.$runs.get().map((run) => run.name);

async function withRuns(count, starred = false) {
  const app = await startTestApp();
  const run = await app.run(RULE);
  await app.history.setLabels(run.id, { name: 'Run 1', starred });
  await fillHistory(app, { ...run, starred }, count);
  return app;
}

it('names a run after its preset or its rule, and numbers repeats', async () => {
  const app = await startTestApp();
  for (const strategy of [undefined, undefined, RULE]) await app.run(strategy);
  expect(names(app)).toEqual(['RSI oversold 14/30 → Stop-loss +1', 'EMA golden cross (2)', 'EMA golden cross']);
});

it('saves one run for a double tap', async () => {
  const app = await startTestApp();
  const task = app.createTask();
  const onDone = vi.fn();
  await Promise.all([1, 2].map(() => app.runner.run(task, { strategy: RULE, origin: null }, onDone)));
  expect([onDone.mock.calls.length, names(app).length]).toEqual([1, 1]);
});

describe('the 101st run', () => {
  it('takes the place of the oldest unstarred run, which the question names', async () => {
    const app = await withRuns(100);
    await app.history.toggleStar(app.history.$runs.get()[99].id);
    const asked = [];
    app.prompts.$question.listen((question) => question && asked.push(question.message) && question.answer(true));
    await app.run();
    expect(asked).toEqual([expect.stringContaining('“Run 2”')]);
    expect([names(app).length, names(app)[0], ...names(app).slice(-2)]).toEqual([
      100,
      'EMA golden cross',
      'Run 3',
      'Run 1',
    ]);
    await vi.waitFor(() => expect(app.storage.values.has('runDetail:copy-2:0')).toBe(false));
  });

  it.each([
    ['declined', false, 'History is full at 100 runs'],
    ['all are starred', true, 'all 100 runs are starred'],
  ])('stays unsaved when %s, and can be saved later with its labels', async (_, starred, reason) => {
    const app = await withRuns(100, starred);
    app.prompts.$question.listen((question) => question?.answer(false));
    const { id } = await app.run();
    await app.history.setLabels(id, { note: 'keep me' });
    const [unsaved] = app.history.$unsaved.get();
    expect([unsaved.reason, names(app).at(-1)]).toEqual([expect.stringContaining(reason), 'Run 1']);
    await app.history.remove(['copy-50']);
    await app.history.save(unsaved.run, unsaved.detail);
    expect([app.history.$runs.get()[0].note, app.history.$unsaved.get()]).toEqual(['keep me', []]);
  });
});

it('changes nothing in memory when a write fails, and says so', async () => {
  const { storage } = await withRuns(2);
  const app = await startTestApp({
    storage: interceptStore(storage, (method) => method === 'setMany' && Promise.reject(new Error('full'))),
  });
  const before = app.history.$runs.get();
  await app.history.toggleStar('copy-2');
  await app.history.remove(['copy-2']);
  await app.run();
  expect(app.history.$runs.get()).toBe(before);
  expect([app.prompts.$toast.get().message, app.history.$unsaved.get()[0].reason]).toEqual(
    Array(2).fill(expect.stringContaining('Could not save')),
  );
});

it('undoes a delete, each run going back to its place', async () => {
  const app = await withRuns(4);
  await app.history.remove(['copy-2', 'copy-4']);
  expect([names(app), app.prompts.$toast.get().message]).toEqual([['Run 3', 'Run 1'], '2 runs deleted']);
  app.prompts.takeToastAction();
  await vi.waitFor(() => expect(names(app)).toEqual(['Run 4', 'Run 3', 'Run 2', 'Run 1']));
});

it('renames a tag across runs, merging it with its namesake, and removes it', async () => {
  const { history } = await withRuns(3);
  await history.setLabels('copy-2', { tags: ['dips', 'Trend'] });
  await history.setLabels('copy-3', { tags: ['dips', '押し目 📉'] });
  await history.replaceTag('dips', ' trend ');
  expect(history.$runs.get().map((run) => run.tags)).toEqual([['Trend', '押し目 📉'], ['Trend'], []]);
  await history.replaceTag('TREND', null);
  expect(history.$tags.get()).toEqual([{ tag: '押し目 📉', count: 1 }]);
});

describe('stored data that does not open whole', () => {
  async function relaunch(spoil) {
    const { values } = (await withRuns(3)).storage;
    const spoilt = spoil(values.get('runs'));
    values.set('runs', spoilt);
    const details = [...values].filter(([key]) => key.startsWith('runDetail:'));
    return { app: await startTestApp({ storage: createMemoryStore(values) }), values, spoilt, details };
  }

  it.each([
    ['garbage', () => '\u0000garbage', []],
    ['cut short', (text) => text.slice(0, -200), ['Run 3', 'Run 2']],
    ['one bad run', (text) => text.replace('"name":"Run 2"', '"name":2'), ['Run 3', 'Run 1']],
  ])('%s: what is readable opens, the rest is kept aside, and saving goes on', async (_, spoil, readable) => {
    const { app, values, spoilt, details } = await relaunch(spoil);
    expect([app.history.$health.get(), names(app)]).toEqual(['damaged', readable]);
    await app.history.remove([(await app.run()).id]);
    await app.run();
    await app.cache.clear();
    const later = await startTestApp({ storage: createMemoryStore(values) });
    expect([later.history.$health.get(), names(later)]).toEqual(['sound', ['EMA golden cross', ...readable]]);
    expect([...values]).toEqual(expect.arrayContaining([['damaged:runs:1', spoilt], ...details]));
  });

  it('a newer format is left alone, and new results stay unsaved', async () => {
    const { app, values, spoilt, details } = await relaunch((text) => text.replace('"version":1', '"version":99'));
    await app.run();
    expect([app.history.$health.get(), app.history.$unsaved.get()[0].reason]).toEqual([
      'newer',
      expect.stringContaining('newer version'),
    ]);
    expect([...values]).toEqual(expect.arrayContaining([['runs', spoilt], ...details]));
  });

  it('damaged trades leave the run and its totals', async () => {
    const { app, values } = await relaunch((text) => text);
    values.set('runDetail:copy-3:1', '{}');
    await expect(app.history.readDetail(app.history.$runs.get()[0])).rejects.toThrow('list of trades is damaged');
    expect(names(app)).toHaveLength(3);
  });
});
