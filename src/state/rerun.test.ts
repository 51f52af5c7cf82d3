import { expect, it, vi } from 'vitest';

import { strategyOf, TEST_NOW } from '../../dev/testing/rules';
import { startTestApp } from '../../dev/testing/testApp';
import { DAY_MS } from '../engine/timeframes';

async function rerunAfter(days, strategy) {
  let now = TEST_NOW + 0.4 * DAY_MS;
  const app = await startTestApp({ now: () => now });
  const parent = await app.run(strategy);
  now += days * DAY_MS;
  const outcome = { app, parent, task: app.createTask() };
  await app.runner.rerun(outcome.task, parent, (child) => (outcome.child = child));
  return outcome;
}

it('keeps the parent’s start, ends now, and outlives the parent', async () => {
  const { app, parent, child } = await rerunAfter(90);
  expect(child).toMatchObject({
    parentRunId: parent.id,
    dataStart: '2025-01-02T08:00:00.000Z',
    dataEnd: '2027-04-02T04:00:00.000Z',
  });
  const { open, close } = (await app.markets.load(child)).candles;
  expect(child.sinceParent).toMatchObject({
    candles: 540,
    unseenCandles: 540,
    trades: child.metrics.trades - parent.metrics.trades,
    pnlChange: child.metrics.totalPnl - parent.metrics.totalPnl,
    buyHoldPnl: expect.closeTo(1000 * (close.at(-1) / open.at(-540) - 1)),
  });
  expect(child.sinceParent.trades).toBeGreaterThan(0);
  await app.history.remove([parent.id]);
  const later = await startTestApp({ storage: app.storage });
  expect(later.history.$runs.get()).toEqual([child]);
  expect((await later.history.readDetail(child)).trades.count).toBe(child.metrics.trades);
});

it('changes by exactly nothing with no new candle', async () => {
  expect((await rerunAfter(0)).child.sinceParent).toMatchObject({ candles: 0, pnlChange: 0, trades: 0, buyHoldPnl: 0 });
});

it('does not call candles unseen that had closed before the parent was saved', async () => {
  const past = { timeframe: '1d', period: 'custom', customStart: '2026-01-01', customEnd: '2026-12-01' };
  expect((await rerunAfter(5, strategyOf('dipStreak', 'barsHeld', past))).child.sinceParent).toMatchObject({
    candles: 36,
    unseenCandles: 5,
  });
});

it('offers only the time since the parent once the range has outgrown the limit', async () => {
  const outcome = await rerunAfter(50, strategyOf('emaCrossUp', 'stopLoss', { timeframe: '1m', period: '3mo' }));
  const { message, offers } = outcome.task.$status.get();
  expect([message, outcome.child]).toEqual(['Choose a shorter period or longer timeframe.', undefined]);
  offers[0].run();
  await vi.waitFor(() => expect(outcome.child).toBeDefined(), 30_000);
  expect(outcome.child.sinceParent).toMatchObject({
    includesParent: false,
    candles: 72_000,
    pnlChange: outcome.child.metrics.totalPnl,
  });
});

it('refuses when the clock has been set back', async () => {
  const { task, child } = await rerunAfter(-30);
  expect([task.$status.get().message, child]).toEqual([expect.stringContaining('clock'), undefined]);
});
