// Reading a search's results, and keeping a row.
import { sampleCandles } from '../dev/samplePrices';
import { button, field, openApp, openTab, pick, run, text } from '../dev/testing/drive';
import { strategyOf } from '../dev/testing/rules';
import { checkbox, rangeOf, setRanges, startSearch, tableRow } from '../dev/testing/searches';
import { marketFor } from '../src/engine/market';
import { resolveRange } from '../src/engine/periods';
import { search } from '../src/engine/search/search';
import { USD } from '../src/format/money';
import { formatPercent } from '../src/format/numbers';
import { seriousFaults } from './support/axe';
import { expect, test } from './support/test';

const strategy = strategyOf('emaCrossUp', 'emaCrossDown OR trailingStop(percent=3)', {
  period: 'custom',
  customStart: '2020-07-01',
  customEnd: '2021-06-30',
});
const RANGES = { 'EMA golden cross Fast': [5, 35, 5], 'EMA golden cross Slow': [40, 360, 20] };

/** What the engine alone makes of the same search. */
function expected() {
  const candles = sampleCandles('4h', { from: Date.UTC(2019, 0), to: Date.UTC(2021, 6) });
  const ranges = [rangeOf('buy1.fast', 5, 35, 5, 'sell1.fast'), rangeOf('buy1.slow', 40, 360, 20, 'sell1.slow')];
  const { results, overfit } = search(marketFor(candles, resolveRange(strategy, Infinity)), strategy, ranges);
  return { results, overfit, traded: results.filter(({ metrics }) => metrics.trades >= 10) };
}

const settingOf = (params) => `Fast ${params['buy1.fast']}, Slow ${params['buy1.slow']}`;

async function openResults(page, ranges = RANGES, visit = {}) {
  await openApp(page, { strategy, ...visit });
  await button(page, 'Optimize').click();
  await setRanges(page, ranges);
  await startSearch(page);
}

async function expectRunOf(page, { metrics }, overfit) {
  const headline = page.getByRole('group', { name: 'Headline figures' });
  await expect(headline).toContainText(USD.pnl(metrics.totalPnl));
  await expect(headline).toContainText(`Score${metrics.score.toFixed(1)}`);
  await expect(headline).toContainText(
    `Trades${metrics.trades}Max drawdown${formatPercent(metrics.maxDrawdownPct, 1)}`,
  );
  await expect(headline).toContainText(
    `Picked from 119 settings · overfit in roughly ${formatPercent(overfit.overfitChance)}`,
  );
  await expect(text(page, /picked from 119 settings.*Re-run/)).toContainText(settingOf(overfit.heldOutParams));
}

test('The overfit figures are the engine’s, and stand above the table', async ({ page }) => {
  const { overfit } = expected();
  await openResults(page);
  await expect(text(page, `roughly ${formatPercent(overfit.overfitChance)} of splits`)).toBeInViewport();
  await expect(text(page, `Best on the first 70%: ${settingOf(overfit.heldOutParams)}`)).toBeInViewport();
  await expect(button(page, `In the last 30% ${USD.pnl(overfit.heldOutPnl, 'brief')}`)).toBeVisible();
  await expect(button(page, `Ahead of ${formatPercent(overfit.heldOutStanding)} of settings`)).toBeVisible();
  await expect(button(page, `Buy and hold ${USD.pnl(overfit.heldOutBuyHoldPnl, 'brief')}`)).toBeVisible();
  await expect(text(page, 'describe the search, not its top row')).toBeVisible();
});

test('A small search is too little to judge, and one parameter makes a line', async ({ page }) => {
  await openResults(page, { 'EMA golden cross Fast': [5, 25, 5], 'EMA golden cross Slow': null });
  await expect(text(page, 'Too little to judge overfitting')).toBeVisible();
  await expect(text(page, /of splits|last 30%/)).toBeHidden();
  await expect(page.getByRole('img', { name: 'Line of P/L by Fast' })).toBeVisible();
});

test('"10+ trades" starts on and says what it hides; without it such rows are marked', async ({ page }) => {
  const { results, traded } = expected();
  await openResults(page);
  await expect(text(page, `Hiding ${results.length - traded.length} rows with under 10 trades`)).toBeVisible();
  await expect(tableRow(page, 1)).toHaveAccessibleName(new RegExp(`${settingOf(traded[0].params)}\\.`));
  await checkbox(page, '10+ trades').uncheck();
  await expect(tableRow(page, 1 + results.findIndex(({ metrics }) => metrics.trades < 10))).toContainText(
    'Under 10 trades',
  );
  await checkbox(page, 'Profitable').check();
  const losers = results.filter(({ metrics }) => metrics.totalPnl <= 0).length;
  await expect(text(page, new RegExp(`Hiding ${losers} rows? without a profit`))).toBeVisible();
});

test('The heat map shows any two parameters, and a tap opens the setting under the finger', async ({ page }) => {
  await openResults(page, { ...RANGES, 'Trailing stop Below the best close': [2, 6, 2] });
  await pick(page, 'Down', 'Trailing stop');
  const map = page.getByRole('img', { name: /Heat map of P\/L by Trailing stop and Slow.*with Fast \d+/ });
  const { width, height } = await map.boundingBox();
  await map.tap({ position: { x: width - 24, y: height - 32 } });
  await expect(page.getByRole('dialog')).toHaveAccessibleName(/Slow 360, Trailing stop 6%/);
});

test('A row saved as a Run has exactly its figures, and the warning in Result and History', async ({ page }) => {
  const { traded, overfit } = expected();
  await openResults(page);
  await tableRow(page, 2).click();
  await expect(page.getByRole('dialog')).toContainText(USD.pnl(traded[1].metrics.totalPnl));
  await button(page, 'Save as Run').evaluate((save) => [1, 2].forEach(() => save.click()));
  await expectRunOf(page, traded[1], overfit);
  await page.reload();
  await openTab(page, 'History');
  await expect(text(page, '1 of 100')).toBeVisible();
  await expect(text(page, 'Picked from 119 settings')).toBeVisible();
});

test('A row applied and run has exactly its figures, and the warning until no tuned value is left', async ({
  page,
}) => {
  const { traded, overfit } = expected();
  await openResults(page);
  await tableRow(page, 1).click();
  await button(page, 'Apply to Builder').click();
  await expect(field(page, 'EMA dead cross Slow')).toHaveValue(String(traded[0].params['buy1.slow']));
  await run(page);
  await expectRunOf(page, traded[0], overfit);
  await button(page, 'Back').click();
  const edits = {
    'EMA golden cross Fast': 3,
    'EMA dead cross Fast': 3,
    'EMA golden cross Slow': 51,
    'EMA dead cross Slow': 51,
  };
  for (const [name, value] of Object.entries(edits)) {
    await expect(text(page, 'This rule has optimized values')).toBeVisible();
    await field(page, name).fill(String(value));
  }
  await run(page);
  await expect(text(page, /picked from/i)).toBeHidden();
});

for (const appearance of ['dark', 'light']) {
  test(`The results, a row and the setup pass axe in ${appearance}`, async ({ page }) => {
    await openResults(page, RANGES, { settings: { appearance } });
    await tableRow(page, 1).waitFor();
    await page.mouse.move(0, 0);
    expect(await seriousFaults(page)).toEqual([]);
    await tableRow(page, 1).click();
    await button(page, 'Close').hover();
    expect(await seriousFaults(page)).toEqual([]);
    await button(page, 'Close').click();
    await button(page, 'Back').click();
    await field(page, 'EMA golden cross Fast Step').fill('0');
    expect(await seriousFaults(page)).toEqual([]);
  });
}
