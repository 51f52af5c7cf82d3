import { button, field, openApp, openTab, pick, run, storedValues, text } from '../dev/testing/drive';
import { strategyOf } from '../dev/testing/rules';
import { startTestApp } from '../dev/testing/testApp';
import { backToHistory, group, runRow, storedRuns } from './support/screens';
import { expect, test } from './support/test';

const BUSY = 'Price source busy, try again shortly';
const LONG_DOWNLOAD = strategyOf('emaCrossUp', 'stopLoss', { timeframe: '1m', period: '3mo' });
const cachedBlocks = async (page) =>
  Object.keys(await storedValues(page)).filter((key) => key.startsWith('candleCache:1m')).length;

async function visitedLastWeek() {
  const app = await startTestApp({ now: () => Date.now() - 7 * 86_400_000 });
  return { earlier: await app.run(), stored: app.storage.values };
}

test('Acceptance 12: Offline with cache', async ({ page, context }) => {
  const { earlier, stored } = await visitedLastWeek();
  await openApp(page, { stored });
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await run(page);
  await expect(text(page, /^Data as of .* UTC\. Newer prices could not be loaded/)).toBeVisible();
  expect((await storedRuns(page))[0]).toMatchObject({
    dataStart: earlier.dataStart,
    dataEnd: earlier.dataEnd,
    metrics: earlier.metrics,
  });

  await context.setOffline(false);
  await button(page, 'Back').click();
  await run(page);
  await expect(text(page, /^Data as of/)).toHaveCount(0);
  await context.setOffline(true);
  await button(page, 'Back').click();
  await run(page);
  await expect(text(page, /^Data as of/)).toBeVisible();
});

for (const fault of ['Error', 'Rate limit', 'Offline']) {
  test(`${fault} before and during a download keeps the Builder, and Retry finishes the run`, async ({ page }) => {
    await openApp(page, { strategy: LONG_DOWNLOAD });
    await field(page, 'EMA golden cross Fast').fill('17');
    await pick(page, 'Price source', fault);
    await button(page, 'Run').click();
    await expect(page.getByRole('alert')).toContainText(BUSY);
    await expect(button(page, 'Use cached data')).toHaveCount(0);

    await pick(page, 'Price source', 'Delay');
    await button(page, 'Retry').click();
    await expect.poll(() => cachedBlocks(page)).toBeGreaterThan(1);
    await pick(page, 'Price source', fault);
    await expect(page.getByRole('alert')).toContainText(BUSY);
    await expect(field(page, 'EMA golden cross Fast')).toHaveValue('17');
    expect(await storedRuns(page)).toEqual([]);

    await pick(page, 'Price source', 'Normal');
    await button(page, 'Retry').click();
    await button(page, 'Re-run').waitFor();
    const [{ candleCount, dataStart, dataEnd }] = await storedRuns(page);
    expect(candleCount).toBe((Date.parse(dataEnd) - Date.parse(dataStart)) / 60_000 + 1);
    expect(candleCount).toBeGreaterThan(128_000);
  });
}

test('a busy source offers the cached data', async ({ page }) => {
  await openApp(page, { ...(await visitedLastWeek()), query: '?source=rateLimit' });
  await button(page, 'Run').click();
  await button(page, 'Use cached data').click();
  await expect(text(page, /^Data as of/)).toBeVisible();
});

test('a download can be cancelled, and one that is left finishes without pulling the user back', async ({ page }) => {
  await openApp(page, { strategy: LONG_DOWNLOAD, query: '?source=delay' });
  await button(page, 'Run').click();
  await expect(page.getByRole('progressbar', { name: /^Loading 1\d\d,\d+ candles/ })).toBeVisible();
  await expect.poll(() => cachedBlocks(page)).toBeGreaterThan(1);
  await button(page, 'Cancel').click();
  await button(page, 'Run').click();
  await openTab(page, 'Settings');
  await pick(page, 'Price source', 'Normal');
  await expect(page.getByRole('status')).toContainText('has finished', { timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await button(page, 'View').click();
  await expect(group(page, 'Headline figures')).toBeVisible();
  expect(await storedRuns(page)).toHaveLength(1);
});

test('on a full disk the app opens, and a Result shows unsaved and can be saved later', async ({ page }) => {
  await page.goto('/?disk=full');
  await button(page, 'Accept').click();
  await run(page);
  await expect(text(page, /Could not save.*It stays here until the app closes/)).toBeVisible();
  await backToHistory(page);
  await expect(runRow(page, 'EMA golden cross')).toContainText('Unsaved');
  await pick(page, 'Disk', 'Disk free');
  await runRow(page, 'EMA golden cross').click();
  await button(page, 'Save to History').dblclick();
  await expect(page.getByText('Saved to History')).toBeVisible();
  expect(await storedRuns(page)).toHaveLength(1);
});

test.describe('a screen that throws', () => {
  test.use({ expectedErrors: /TypeError/ });

  test('leaves the rest of the app working', async ({ page }) => {
    const { stored } = await visitedLastWeek();
    await openApp(page, { stored: stored.set('runs', stored.get('runs').replace('"exitRow":1', '"exitRow":7')) });
    await openTab(page, 'History');
    await runRow(page, 'EMA golden cross').click();
    await expect(text(page, 'This screen could not be shown')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Builder');
    await run(page);
    expect(await storedRuns(page)).toHaveLength(2);
  });
});
