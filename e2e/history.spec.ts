import { button, field, openApp, openTab, run, storedValues, text } from '../dev/testing/drive';
import { fillHistory } from '../dev/testing/fillHistory';
import { strategyOf } from '../dev/testing/rules';
import { startTestApp } from '../dev/testing/testApp';
import { PRESETS } from '../src/engine/presets';
import { USD } from '../src/format/money';
import { backToHistory, drag, group, runRow, runRows, storedRuns } from './support/screens';
import { expect, test } from './support/test';

const [EMA, BOLLINGER, RSI] = PRESETS.map(({ name }) => name);

async function openFull(page, starred) {
  const app = await startTestApp();
  const first = await app.run(strategyOf('emaCrossUp', 'stopLoss', { period: '1mo' }));
  await app.history.setLabels(first.id, { name: 'The oldest', starred });
  await fillHistory(app, { ...first, starred }, 100);
  await openApp(page, { stored: app.storage.values });
}

/** Opens History with three presets that were run two months ago. */
async function openHistory(page, spoil = (runs) => runs) {
  const app = await startTestApp({ now: () => Date.now() - 60 * 86_400_000 });
  for (const { strategy } of PRESETS.slice(0, 3)) await app.run(strategy);
  await app.history.setLabels(app.history.$runs.get()[0].id, { tags: ['Trend'] });
  const { values } = app.storage;
  await openApp(page, { stored: values.set('runs', spoil(values.get('runs'))) });
  await openTab(page, 'History');
  return values.get('runs');
}

test('Acceptance 9: History cap', async ({ page }) => {
  await openFull(page, false);
  await button(page, 'Run').click();
  await expect(page.getByRole('dialog')).toContainText('“The oldest”');
  await button(page, 'Don’t save').click();
  await button(page, 'Save to History').click();
  expect((await storedRuns(page)).at(-1).name).toBe('The oldest');
  await button(page, 'Remove and save').click();
  await expect(page.getByRole('status')).toHaveText('Saved to History');
  const names = (await storedRuns(page)).map(({ name }) => name);
  expect([names.length, names[0], names.at(-1)]).toEqual([100, EMA, 'Run 2']);
});

test('with 100 starred runs, the Result shows unsaved and nothing is removed', async ({ page }) => {
  await openFull(page, true);
  const before = await storedRuns(page);
  await run(page);
  await expect(text(page, 'all 100 runs are starred')).toBeVisible();
  await backToHistory(page);
  await expect(runRow(page, EMA)).toContainText('Unsaved');
  expect(await storedRuns(page)).toEqual(before);
});

test('Acceptance 10: Re-run', async ({ page }) => {
  await openHistory(page);
  await runRow(page, RSI).click();
  await button(page, 'Re-run').click();
  const since = group(page, 'Since the original run');
  await expect(since).toContainText('the one test on prices that nobody had seen');
  const [child, parent] = await storedRuns(page);
  expect(child).toMatchObject({ parentRunId: parent.id, dataStart: parent.dataStart });
  expect(child.metrics.totalPnl).not.toBe(parent.metrics.totalPnl);
  await expect(button(page, `P/L change ${USD.pnl(child.metrics.totalPnl - parent.metrics.totalPnl)}`)).toBeVisible();
  await button(page, `Original: ${RSI}`).click();
  await expect(since).toHaveCount(0);
  await button(page, /^Re-run to/).click();
  await expect(since).toBeVisible();
});

test('a swiped-away sheet keeps its name, tags and note, and the filters combine', async ({ page }) => {
  await openHistory(page);
  await runRow(page, EMA).click();
  await button(page, 'Star').click();
  await button(page, 'Tags/Notes').click();
  await expect(button(page, 'Add tag Trend')).toBeVisible();
  await field(page, 'Name').fill('<b>Mine</b>');
  await field(page, 'Add a tag').fill(' trend , 押し目 📉');
  await field(page, 'Note').fill('🙂'.repeat(1001));
  const swipeAway = () => drag(page, page.getByRole('heading', { name: 'Tags and notes' }), 0, 420);
  await swipeAway();
  await expect(text(page, 'Not saved yet')).toBeVisible();
  await expect(text(page, '1,001 of 1,000')).toBeVisible();
  await field(page, 'Note').fill('Halving year');
  await swipeAway();
  await button(page, 'Back').click();
  expect((await storedRuns(page))[2]).toMatchObject({
    name: '<b>Mine</b>',
    starred: true,
    tags: ['Trend', '押し目 📉'],
    note: 'Halving year',
  });

  await page.getByRole('checkbox', { name: 'Trend' }).click();
  await expect(runRows(page)).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Starred' }).click();
  await field(page, /^Search names/).fill('HALVING');
  await expect(runRows(page)).toHaveText([/<b>Mine<\/b>/]);
  await field(page, /^Search names/).fill('overbought');
  await button(page, 'Clear filters').click();
  await button(page, `Star ${BOLLINGER}`).click();
  await expect(button(page, `Unstar ${BOLLINGER}`)).toBeVisible();

  await button(page, 'Manage tags').click();
  await button(page, 'Rename Trend').click();
  await field(page, 'New name for Trend').fill('slow');
  await button(page, 'Save name').click();
  await button(page, 'Remove 押し目 📉 from all runs').click();
  await button(page, 'Remove tag').click();
  await expect.poll(async () => (await storedRuns(page)).map(({ tags }) => tags)).toEqual([['slow'], [], ['slow']]);
});

test('runs are deleted by a swipe or several at once, with Undo', async ({ page }) => {
  await openHistory(page);
  const before = await storedRuns(page);
  await drag(page, runRow(page, BOLLINGER), -170, 0);
  await expect(runRows(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(runRows(page)).toHaveCount(3);
  expect(await storedRuns(page)).toEqual(before);

  await button(page, 'Select runs').click();
  for (const name of [BOLLINGER, RSI]) await runRow(page, name).click();
  await button(page, 'Delete').click();
  await expect(runRows(page)).toHaveText([new RegExp(EMA)]);
  await button(page, 'Dismiss message').click();
  const details = async () => Object.keys(await storedValues(page)).filter((key) => key.startsWith('runDetail:'));
  await expect.poll(details).toEqual([0, 1].map((piece) => `runDetail:${before[2].id}:${piece}`));
});

test('Compare marks the best, and says what differs', async ({ page }) => {
  await openHistory(page);
  await button(page, 'Compare').click();
  for (const name of [EMA, BOLLINGER, RSI]) await runRow(page, name).click();
  await button(page, 'Compare').click();
  const totals = (await storedRuns(page)).map(({ metrics }) => metrics.totalPnl);
  const cells = totals.map(
    (usd, k) => `${'ABC'[k]} ${USD.pnl(usd, 'brief')}${usd === Math.max(...totals) ? ' (best)' : ''}`,
  );
  await expect(button(page, `Total P/L: ${cells.join(', ')}`)).toBeVisible();
  await expect(text(page, 'These runs differ in dates and timeframe')).toBeVisible();
  await expect(group(page, 'Buy')).toContainText(/RSI cross up.*Below lower band.*EMA golden cross/);
  await expect(page.getByRole('img', { name: /^Cumulative P\/L/ })).toBeVisible();
});

test('a damaged run is reported and kept aside, and the others open', async ({ page }) => {
  const spoilt = await openHistory(page, (runs) => runs.replace(`"name":"${RSI}"`, '"name":'));
  await expect(text(page, 'Your history had damaged data')).toBeVisible();
  await expect(runRows(page)).toHaveCount(2);
  expect((await storedValues(page))['damaged:runs:1']).toBe(spoilt);
});

test('a history from a newer version is reported and left alone', async ({ page }) => {
  const newer = await openHistory(page, (runs) => runs.replace('"version":1', '"version":99'));
  await expect(text(page, 'Your history came from a newer Hindcast')).toBeVisible();
  await openTab(page, 'Builder');
  await run(page);
  await expect(button(page, 'Save to History')).toBeVisible();
  expect((await storedValues(page)).runs).toBe(newer);
});

test('a tablet shows History and the open run side by side', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openHistory(page);
  await runRow(page, EMA).click();
  await expect(group(page, 'Headline figures')).toContainText(USD.pnl((await storedRuns(page))[2].metrics.totalPnl));
  const [row, result] = [await runRow(page, EMA).boundingBox(), await group(page, 'Headline figures').boundingBox()];
  expect(result.x).toBeGreaterThanOrEqual(row.x + row.width);
});

test('the tags sheet stays usable in the room that a keyboard leaves', async ({ page }) => {
  await openHistory(page);
  await runRow(page, EMA).click();
  await button(page, 'Tags/Notes').click();
  await field(page, 'Note').click();
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(field(page, 'Note')).toBeInViewport({ ratio: 0.9 });
});
