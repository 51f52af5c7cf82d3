import { button, field, openApp, openTab, run, text } from '../dev/testing/drive';
import { INDICATOR_NAMES } from '../src/engine/indicators';
import { ARTICLES } from '../src/learn/articles';
import { GLOSSARY } from '../src/learn/glossary';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/test';

const search = (page) => field(page, 'Search terms and guides');
const sheet = (page, name) => page.getByRole('dialog', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const rowOf = (scope, { title, summary }) => scope.getByRole('button', { name: `${title} ${summary}` });
const article = (id) => ARTICLES.find((other) => other.id === id);

async function openLearn(page, visit = {}) {
  await openApp(page, visit);
  await openTab(page, 'Learn');
}

async function closeSheet(page) {
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('every page, its pictures and the glossary work offline, without a request', async ({ page, context }) => {
  test.slow();
  await openApp(page);
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await openTab(page, 'Learn');
  for (const next of ARTICLES) {
    await rowOf(page, next).click();
    await expect(heading(page, next.title)).toBeVisible();
    const figures = page.getByRole('figure').filter({ hasText: 'Made-up prices' });
    await expect(figures.last().getByRole('img').locator('path, rect').first()).toBeAttached();
    if (next.id in INDICATOR_NAMES) {
      await expect(figures.filter({ has: page.getByText('Sell', { exact: true }) })).toHaveCount(2);
      await expect(text(page, GLOSSARY[next.id].example)).toBeVisible();
    }
  }
  await button(page, 'Back').click();

  await search(page).fill('slippage');
  await rowOf(page, GLOSSARY.slippage).click();
  await expect(sheet(page, 'Slippage')).toContainText(GLOSSARY.slippage.example);
  expect(requests).toEqual([]);
});

test('an ⓘ opens its entry, whose related terms can be followed and retraced', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await button(page, 'About Trailing stop').click();
  await expect(sheet(page, 'Trailing stop')).toContainText(GLOSSARY.trailingStop.example);
  await expect(sheet(page, 'Trailing stop')).toContainText('Below the best closeDefault 5%');

  await button(page, '3-stage trailing stop').click();
  await expect(text(page, GLOSSARY.stagedTrailingStop.summary)).toBeInViewport();
  await button(page, 'Back to Trailing stop').click();
  await expect(sheet(page, 'Trailing stop')).toBeVisible();

  await rowOf(page, article('fills')).click();
  await expect(heading(page, 'Signal, then fill')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Run')).toBeVisible();
});

test('an entry opened from a page does not offer that same page', async ({ page }) => {
  await openLearn(page);
  await rowOf(page, article('results')).click();
  await button(page, /^Score \d/).click();
  await expect(sheet(page, 'Score')).toContainText('It is not a grade.');
  await expect(heading(page, 'Read more')).toHaveCount(0);
});

test('the glossary filters by category, and scrolls to its end', async ({ page }) => {
  await openLearn(page);
  await openTab(page, 'Glossary');
  await expect(rowOf(page, GLOSSARY.backtest)).toBeVisible();
  await page.getByRole('radio', { name: 'Metrics' }).click();
  await expect(rowOf(page, GLOSSARY.backtest)).toHaveCount(0);
  await rowOf(page, GLOSSARY.averageWin).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(rowOf(page, GLOSSARY.worstTrade)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await page.getByRole('radio', { name: 'Sell' }).click();
  await expect(rowOf(page, GLOSSARY.stagedTrailingStop)).toBeInViewport();
});

test('search knows abbreviations, puts the best match on top, and says when nothing matches', async ({ page }) => {
  await openLearn(page);
  const top = async (locator) => (await locator.boundingBox()).y;
  for (const [query, id] of Object.entries({ sl: 'stopLoss', PnL: 'totalPnl', ' ohlc ': 'candle' })) {
    await search(page).fill(query);
    const belowCaption = async () =>
      (await top(rowOf(page, GLOSSARY[id]))) - (await top(heading(page, /^\d+ terms?$/)));
    await expect.poll(belowCaption).toBeLessThan(50);
  }
  await search(page).fill('moon lambo');
  await expect(text(page, 'No term or guide matches')).toBeVisible();
  await button(page, 'Show everything').click();
  await expect(heading(page, 'Start here')).toBeVisible();
});

test('Try it puts the rule in the Builder, where it can be undone or run', async ({ page }) => {
  await openApp(page);
  const tryIt = async () => {
    await openTab(page, 'Learn');
    await rowOf(page, article('sma')).click();
    await button(page, 'Try it').click();
    await expect(field(page, 'SMA golden cross Slow')).toHaveValue('50');
  };
  await tryIt();
  await button(page, 'Undo').click();
  await expect(field(page, 'EMA golden cross Slow')).toBeVisible();
  await tryIt();
  await run(page);
  await expect(button(page, /^Trades [1-9]\d+$/)).toBeVisible();
});

for (const appearance of ['dark', 'light']) {
  test(`Learn is accessible in ${appearance}`, async ({ page }) => {
    await openLearn(page, { settings: { appearance } });
    await expectAccessible(page);
    for (const id of ['fills', 'results', 'overfitting', 'dmi']) {
      await rowOf(page, article(id)).click();
      await heading(page, 'Related terms').waitFor();
      await expectAccessible(page);
      await button(page, 'Back').click();
    }
    await openTab(page, 'Glossary');
    await rowOf(page, GLOSSARY.backtest).click();
    await button(page, 'Fill').click();
    await button(page, 'Stop-loss').click();
    await expectAccessible(page);
    await closeSheet(page);
    await expectAccessible(page);
  });
}
