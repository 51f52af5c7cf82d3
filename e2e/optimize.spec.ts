// Setting a search up and running it.
import { setCores } from '../dev/testing/chromiumWebView';
import { button, field, openApp, pick, text } from '../dev/testing/drive';
import { checkbox, resultsHeading, setRanges, startSearch, tableRow } from '../dev/testing/searches';
import { expect, test } from './support/test';

const FAST = 'EMA golden cross Fast';
const SLOW = 'EMA golden cross Slow';
const FIVE_HUNDRED = { [FAST]: [5, 24, 1], [SLOW]: [30, 150, 5] };

async function openSetup(page, ranges = {}) {
  await openApp(page);
  await button(page, 'Optimize').click();
  await setRanges(page, ranges);
}

/** Lets the real workers' trials through a few a second until `hurry()`, so a search is midway on any machine. */
function trickleTrials(page) {
  return page.addInitScript(() => {
    const held = [];
    let atOnce = 1;
    window.hurry = () => (atOnce = Infinity);
    window.workersStarted = 0;
    setInterval(() => held.splice(0, atOnce).forEach((release) => release()), 200);
    window.Worker = class extends Worker {
      constructor(url) {
        super(url);
        window.workersStarted++;
        this.addEventListener('message', (event) => {
          event.stopImmediatePropagation();
          for (const trial of event.data) held.push(() => this.onmessage?.({ data: [trial] }));
        });
      }
    };
  });
}

const rowNames = (page, count) =>
  Promise.all(Array.from({ length: count }, (_, k) => tableRow(page, k + 1).getAttribute('aria-label')));

test('Acceptance 6: Optimization limit', async ({ page }) => {
  await openSetup(page, { [FAST]: [5, 100, 1], [SLOW]: [101, 140, 1] });
  await expect(text(page, '3,840 combinations')).toBeVisible();
  await expect(text(page, 'The limit is 3,000')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await field(page, `${FAST} Max`).fill('79');
  await expect(text(page, '3,000 combinations')).toBeVisible();
  await startSearch(page);
  await expect(text(page, '3,000 tested')).toBeVisible();
});

test('Acceptance 7: Cancel optimization', async ({ page }) => {
  await trickleTrials(page);
  await openSetup(page, FIVE_HUNDRED);
  await button(page, 'Start').click();
  await expect(text(page, /^\d{2,3} of 500 · about \d+ (s|min) left$/)).toBeVisible();
  await expect(text(page, /^Fast \d+, Slow \d+$/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(text(page, /Cancelled after \d+ of 500 combinations \(\d+%\)/)).toBeVisible();
  await expect(tableRow(page, 1)).toBeInViewport();
  const scores = (await rowNames(page, 3)).map((name) => Number(/Score (\d+\.\d)/.exec(name)[1]));
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
  await expect.poll(() => page.workers()).toEqual([]);
});

test('One worker, several, and none give the same screen', async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  const screens = [];
  for (const prepare of [
    () => setCores(page, 2),
    () => setCores(page, 8),
    () => page.addInitScript('delete window.Worker'),
  ]) {
    await prepare();
    await openSetup(page, FIVE_HUNDRED);
    await startSearch(page);
    screens.push([
      await text(page, /% of splits/).textContent(),
      await text(page, /first 70%/).textContent(),
      ...(await rowNames(page, 3)),
    ]);
  }
  expect(screens.slice(1)).toEqual([screens[0], screens[0]]);
});

test('A double tap starts one search, which goes on when its screen is left', async ({ page }) => {
  await trickleTrials(page);
  await setCores(page, 2);
  await openSetup(page, FIVE_HUNDRED);
  await button(page, 'Start').evaluate((start) => [1, 2].forEach(() => start.click()));
  await expect(text(page, /of 500 · about/)).toBeVisible();
  await button(page, 'Back').click();
  await page.evaluate('hurry()');
  await button(page, 'View').click();
  await expect(text(page, '500 tested')).toBeVisible();
  expect(await page.evaluate('workersStarted')).toBe(1);
});

test('Coming back in mid-search shows its progress, then its results, and both ranges and results stay', async ({
  page,
}) => {
  await trickleTrials(page);
  await openSetup(page, FIVE_HUNDRED);
  await button(page, 'Start').click();
  await button(page, 'Back').click();
  await button(page, 'Optimize').click();
  await expect(text(page, /of 500 · about/)).toBeVisible();
  await page.evaluate('hurry()');
  await expect(resultsHeading(page)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Optimize').click();
  await expect(field(page, `${SLOW} Max`)).toHaveValue('150');
  await button(page, /Results of the last search/).click();
  await expect(text(page, '500 tested')).toBeVisible();
});

test('A range that cannot be searched says why beside its fields', async ({ page }) => {
  await openSetup(page);
  const card = page.getByRole('group', { name: 'EMA golden cross' });
  for (const [range, message] of [
    [[30, 10, 1], 'Max: Use a number above Min.'],
    [[5, 30, 0], 'Step: Use a number above 0.'],
    [['five', 30, 1], 'Min: Enter a number'],
    [[100, 120, 5], 'Fast must be less than Slow. No combination meets that.'],
  ]) {
    await setRanges(page, { [FAST]: range });
    await expect(card.getByText(message)).toBeVisible();
    await expect(button(page, 'Start')).toBeDisabled();
  }
  await setRanges(page, { [FAST]: [30, 70, 10], [SLOW]: null });
  await startSearch(page);
  await expect(text(page, 'Skipped 3 of 5: Fast must be less than Slow.')).toBeVisible();
});

test('Unlinked, the sell side keeps its own EMAs', async ({ page }) => {
  await openSetup(page, { [FAST]: [5, 15, 5] });
  await expect(checkbox(page, 'EMA dead cross Fast')).toBeHidden();
  await checkbox(page, 'Move EMA dead cross with EMA golden cross').uncheck();
  await expect(checkbox(page, 'EMA dead cross Fast')).not.toBeChecked();
  await startSearch(page);
  await tableRow(page, 1).click();
  await expect(text(page, 'EMA dead cross 20/50')).toBeVisible();
});

test('Offline, a search fails with Retry at first, and later uses the cache and says so', async ({ page }) => {
  await openSetup(page);
  await pick(page, 'Price source', 'Offline');
  await button(page, 'Start').click();
  await expect(text(page, 'Price source busy, try again shortly')).toBeVisible();
  await pick(page, 'Price source', 'Normal');
  await button(page, 'Retry').click();
  await expect(resultsHeading(page)).toBeVisible();
  await expect(text(page, /Data as of/)).toBeHidden();
  await button(page, 'Back').click();
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await pick(page, 'Price source', 'Offline');
  await startSearch(page);
  await expect(text(page, /Data as of/)).toBeVisible();
});
