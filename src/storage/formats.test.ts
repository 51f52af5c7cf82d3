import { expect, it } from 'vitest';
import { z } from 'zod';

import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { startTestApp } from '../../dev/testing/testApp';
import { tradeAt } from '../engine/report/trades';
import { unseal } from './envelope';
// What version 1 wrote. It is never edited: every later version must open it.
import version1 from './samples/version1.json';

it('opens format version 1 whole', async () => {
  const { history, settings, draft } = await startTestApp({
    storage: createMemoryStore(new Map(Object.entries(version1))),
  });
  expect([history, settings, draft].map(({ $health }) => $health.get())).toEqual(['sound', 'sound', 'sound']);
  expect(settings.$settings.get()).toMatchObject({ disclaimerAccepted: true, currency: 'EUR', appearance: 'light' });
  expect(draft.$draft.get()).toMatchObject(JSON.parse(version1.draft).data);
  expect(history.$runs.get()).toMatchObject(JSON.parse(version1.runs).data.runs);

  const [child, parent] = history.$runs.get();
  expect(parent).toMatchObject({
    starred: true,
    tags: ['trend', '押し目 📉'],
    note: 'First line\nSecond line',
    origin: { tried: 26 },
  });
  expect(child).toMatchObject({
    parentRunId: parent.id,
    sinceParent: { parentName: 'Dips "and" crosses', candles: 120 },
  });
  for (const run of [child, parent]) {
    const { trades, curves } = await history.readDetail(run);
    const first = tradeAt(trades, 0);
    expect(trades.columns.pnl.reduce((sum, pnl) => sum + pnl)).toBeCloseTo(run.metrics.totalPnl, 8);
    expect([curves.time[0], curves.time.at(-1)]).toEqual([run.dataStart, run.dataEnd].map(Date.parse));
    expect(first.exitTime - first.entryTime).toBe(first.barsHeld * 4 * 3_600_000);
    expect(first.readings).toHaveProperty('RSI 14');
  }
});

it('runs each migration from the stored version on, in order', () => {
  const format = { schema: z.string(), migrations: { 1: (data) => `${data} two`, 3: (data) => `${data} four` } };
  expect(unseal('{"version":1,"data":"one"}', format, 4)).toEqual({ state: 'whole', data: 'one two four' });
  expect(unseal('{"version":2,"data":"two"}', format, 4)).toEqual({ state: 'whole', data: 'two four' });
});
