import { button, openApp, openTab, pick, run, storedValues, text } from '../dev/testing/drive';
import { group, storedRuns } from './support/screens';
import { expect, test } from './support/test';

test('a currency converts P/L alone, and only once there is a rate', async ({ page }) => {
  await openApp(page, { query: '?source=offline' });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'EUR' }).click();
  await expect(text(page, 'Still showing USD')).toBeVisible();
  await pick(page, 'Price source', 'Normal');
  await button(page, 'Retry').click();
  await expect(text(page, /€1 = \$1\.1000, the rate of \d+ \w+ 20\d\d/)).toBeVisible();
  await openTab(page, 'Builder');
  await run(page);
  const euros = Math.abs((await storedRuns(page))[0].metrics.totalPnl / 1.1);
  await expect(group(page, 'Headline figures')).toContainText(
    euros.toLocaleString('en', { style: 'currency', currency: 'EUR' }),
  );
  await expect(group(page, 'Headline figures')).toContainText('on $1,000 a trade');

  await page.goto('/?source=offline');
  await openTab(page, 'Settings');
  await expect(text(page, 'Using the last known rate')).toBeVisible();
});

test('Clear price cache removes the candleCache: keys alone', async ({ page }) => {
  await openApp(page, { stored: [['damaged:runs:1', 'kept']] });
  await run(page);
  await button(page, 'Back').click();
  const before = Object.entries(await storedValues(page));
  const kept = before.filter(([key]) => !key.startsWith('candleCache:'));
  expect(kept.length).toBeLessThan(before.length);
  await openTab(page, 'Settings');
  await expect(text(page, /^0\.\d MB of 60 MB/)).toBeVisible();
  await button(page, 'Clear price cache').click();
  await expect(text(page, /^Empty$/)).toBeVisible();
  expect(Object.entries(await storedValues(page))).toEqual(kept);
});

test('the appearance is kept, and About has the licences', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Builder' })).toHaveCSS('color', 'rgb(24, 24, 27)');
  await openTab(page, 'Settings');
  await button(page, /^About Version/).click();
  await button(page, /^@expo-google-fonts\/inter/).click();
  await expect(page.getByRole('dialog')).toContainText(/SIL Open Font License/i);
});
