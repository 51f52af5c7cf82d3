import { button, field, openApp, openTab, pick, run, storedValues, text } from '../dev/testing/drive';
import { strategyOf } from '../dev/testing/rules';
import { startTestApp } from '../dev/testing/testApp';
import { tradeAt } from '../src/engine/report/trades';
import { formatDateTime } from '../src/format/dates';
import { formatPrice, USD } from '../src/format/money';
import { group, runRow } from './support/screens';
import { expect, test } from './support/test';

const SPRING = { period: 'custom', customStart: '2024-03-01', customEnd: '2024-06-30' };

test('Acceptance 8: Advice', async ({ page }) => {
  await openApp(page);
  await button(page, 'Remove Trailing stop').click();
  await run(page);
  await expect(group(page, 'Advice')).toContainText('No stop-loss');
  await expect(group(page, 'Headline figures')).toContainText('no stop-loss');
  await button(page, 'Add a 5% stop-loss').click();
  await expect(field(page, 'Stop-loss Below the entry')).toHaveValue('5');
  await button(page, 'Undo').click();
  await expect(group(page, 'Stop-loss')).toHaveCount(0);
});

test('a run without trades says why', async ({ page }) => {
  await openApp(page, { strategy: strategyOf('emaCrossUp AND rsiCrossUp', 'stopLoss', SPRING) });
  await run(page);
  await expect(group(page, 'Advice')).toContainText(/was true on \d+ candles.*A cross lasts one candle/);
  await button(page, 'Join the buy conditions with OR').click();
  await run(page);
  await expect(button(page, /^Trades [1-9]/)).toBeVisible();
});

test('a saved run shows its stored figures and trades offline, and gets its chart back later', async ({ page }) => {
  const app = await startTestApp();
  const saved = await app.run(strategyOf('rsiBelow', 'stopLoss(percent=1) OR takeProfit(percent=3)', SPRING));
  const { trades } = await app.history.readDetail(saved);
  const stopped = tradeAt(trades, trades.columns.exitRow.lastIndexOf(0));
  await app.cache.clear();
  // A total that no recomputation would give.
  const runs = app.storage.values.get('runs').replace(/"totalPnl":[^,]+/, '"totalPnl":1234.56');
  await openApp(page, { stored: app.storage.values.set('runs', runs), query: '?source=offline' });
  await openTab(page, 'History');
  await runRow(page, saved.name).click();
  await expect(text(page, 'The chart needs prices that are not on this device')).toBeVisible();
  await expect(group(page, 'Reality check')).toContainText('P/L without the best three');

  await openTab(page, 'Monthly');
  await expect(text(page, /^(May|June) 2024$/).first()).toBeVisible();
  await openTab(page, 'Weekly');
  await expect(text(page, /^Week \d+ · /).first()).toBeVisible();
  await openTab(page, 'Trades');
  await button(page, new RegExp(`^${stopped.index + 1} .*Stop-loss 1%`)).click();
  for (const fact of [
    formatDateTime(stopped.entryTime),
    formatDateTime(stopped.exitTime),
    formatPrice(stopped.exitPrice),
    USD.pnl(stopped.pnl),
    `RSI 14: ${stopped.readings['RSI 14'].toFixed(2)}`,
    'It lost more than its stop',
    'Worst moment',
  ]) {
    await expect(text(page, fact).first()).toBeVisible();
  }

  await button(page, 'Show on the main chart').click();
  await pick(page, 'Price source', 'Normal');
  await button(page, 'Retry').click();
  await expect(button(page, 'Previous trade')).toBeVisible();
  await expect(group(page, 'Headline figures')).toContainText('+$1,234.56');
  expect((await storedValues(page)).runs).toBe(runs);
});

test('a long list of trades stays short in the page, also while a trade covers it', async ({ page }) => {
  await openApp(page, { strategy: strategyOf('dipStreak(count=1)', 'barsHeld(count=1)', { timeframe: '1h' }) });
  await run(page);
  await button(page, / 1 bar /)
    .first()
    .click();
  await button(page, 'Previous trade').click();
  await expect(page.getByRole('heading', { name: /^Trade [\d,]+ of \d,\d{3}$/ })).toBeVisible();
  expect(await page.getByText('Bars held 1 · 1 bar').count()).toBeLessThan(60);
});
