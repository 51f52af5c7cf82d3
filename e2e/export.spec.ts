import { readFileSync } from 'node:fs';

import { button, openApp, openTab, pick, run, text } from '../dev/testing/drive';
import { AWKWARD_NAME, SEARCH_ORIGIN } from '../dev/testing/exportedRun';
import { startTestApp } from '../dev/testing/testApp';
import { DEFAULT_PRESET } from '../src/engine/presets';
import { createMoney, USD } from '../src/format/money';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/test';

const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
const THREE_FILES = [/_trades\.csv/, /_chart\.html/, /_indicators\.py/];

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByRole('link', { name }).click()]);
  return readFileSync(await file.path());
}

/** Opens an optimized run with a private note, saved earlier, whose candles have left the cache. */
async function openSavedRun(page, visit, strategy = DEFAULT_PRESET.strategy) {
  const app = await startTestApp();
  const saved = await app.run(strategy, SEARCH_ORIGIN);
  await app.history.setLabels(saved.id, { name: AWKWARD_NAME, note: 'secret note', tags: ['secret'] });
  await app.cache.clear();
  await openApp(page, { ...visit, stored: app.storage.values });
  await openTab(page, 'History');
  await text(page, AWKWARD_NAME).click();
  return saved;
}

test('Acceptance 11: Email export', async ({ page }) => {
  await openApp(page);
  await run(page);
  await button(page, 'Email').click();
  const composer = dialog(page, 'Mail composer');
  await expect(composer.getByRole('link')).toHaveText(THREE_FILES);
  await expect(dialog(page, 'Email this run')).toBeHidden();

  const trades = Number((await composer.innerText()).match(/Trades (\d+)/)[1]);
  const csv = await download(page, /\.csv/);
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv.toString().trimEnd().split('\r\n')).toHaveLength(1 + trades);
  expect((await download(page, /\.html/)).toString()).toContain('EMA golden cross</h1>');
  expect((await download(page, /\.py/)).toString()).toContain('"ema_50": ema(candles, length=50)');
});

test('with no mail account the files go to the share sheet, and cancelling it is no error', async ({ page }) => {
  await openSavedRun(page, { query: '?mail=none' });
  await button(page, 'Email').click();
  await dialog(page, 'Share sheet').getByRole('button', { name: 'Cancel' }).click();
  await expect(text(page, 'No mail account was found')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Share the files').click();
  await expect(dialog(page, 'Share sheet').getByRole('link')).toHaveText(THREE_FILES);
});

test('offline without candles, Email says why and offers the other two files', async ({ page }) => {
  await openSavedRun(page, { query: '?source=offline' });
  await button(page, 'Email').click();
  await expect(dialog(page, 'Email this run').getByRole('alert')).toContainText('Check your connection');
  await button(page, 'Email without the chart').click({ trial: true });
  await expectAccessible(page);
  await button(page, 'Email without the chart').click();
  await expect(dialog(page, 'Mail composer').getByRole('link')).toHaveText([/\.csv/, /\.py/]);
});

test('a slow export shows progress and can be cancelled', async ({ page }) => {
  await openSavedRun(page, { query: '?source=delay' }, { ...DEFAULT_PRESET.strategy, timeframe: '1h', period: '10y' });
  await button(page, 'Email').click();
  const sheet = dialog(page, 'Email this run');
  await expect(sheet.getByRole('progressbar')).toBeVisible();
  await sheet.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a failed write is shown, and Retry carries on', async ({ page }) => {
  await openSavedRun(page, { query: '?disk=full' });
  await button(page, 'Share').click();
  await button(page, 'Share picture').click();
  await expect(page.getByRole('alert')).toContainText('out of space');
  await button(page, 'Close').click();
  await button(page, 'Email').click();
  await expect(dialog(page, 'Email this run').getByRole('alert')).toContainText('out of space');
  await pick(page, 'Disk', 'Disk free');
  await button(page, 'Retry').click();
  await expect(dialog(page, 'Mail composer').getByRole('link')).toHaveText(THREE_FILES);
});

test('Share previews the card and hands on its picture and summary, in the display currency', async ({ page }) => {
  const { metrics } = await openSavedRun(page, { settings: { currency: 'EUR' } });
  const inEuros = createMoney('EUR', 1.1).pnl(metrics.totalPnl);
  const facts = [
    AWKWARD_NAME,
    inEuros,
    metrics.score.toFixed(1),
    'EMA golden cross 20/50',
    '1 Jan 2027',
    '61% of splits',
    'historical',
  ];
  await button(page, 'Share').click();
  const preview = dialog(page, 'Share this result');
  for (const fact of [...facts, 'historical, before fees']) await expect(preview).toContainText(fact);
  await expect(preview.getByRole('img', { name: /Cumulative P\/L/ })).toBeVisible();
  await expect(preview).not.toContainText('secret');
  await button(page, 'Share picture').click({ trial: true });
  await expectAccessible(page);

  await button(page, 'Share picture').click();
  const shared = dialog(page, 'Share sheet');
  for (const fact of facts) await expect(shared).toContainText(fact);
  await expect(shared).not.toContainText('secret');
  const picture = await download(page, /_result\.png/);
  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect(picture.readUInt32BE(16)).toBe(356);
  expect(picture.length).toBeGreaterThan(20_000);

  await button(page, 'Done').click();
  await button(page, 'Email').click();
  await expect(dialog(page, 'Mail composer')).toContainText(USD.pnl(metrics.totalPnl));
});
