import { readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import AxeBuilder from '@axe-core/playwright';

import { button } from '../dev/testing/drive';
import { AWKWARD_NAME, exportedRun, SEARCH_ORIGIN } from '../dev/testing/exportedRun';
import { sampleMarket, strategyOf } from '../dev/testing/rules';
import { fingersOn } from '../dev/testing/touch';
import { rsi } from '../src/engine/indicators/rsi';
import { finishSteps } from '../src/engine/steps';
import { candleCsv } from '../src/export/candleCsv';
import { chartHtml } from '../src/export/chart/chartHtml';
import { formatDateTime } from '../src/format/dates';
import { USD } from '../src/format/money';
import { formatNumber, formatReading } from '../src/format/numbers';
import { THEMES } from '../src/format/palette';
import { RESULT_DISCLAIMER } from '../src/learn/disclaimer';
import { expect, test } from './support/test';

const strategy = strategyOf('aboveCloud AND volumeSpike OR sarFlipUp', 'rsiAbove OR aboveUpperBand OR atrStop');
const usual = exportedRun(sampleMarket(1000, '4h'), strategy, { name: AWKWARD_NAME, origin: SEARCH_ORIGIN });
const { market } = usual;

test.use({ timezoneId: 'Asia/Tokyo' });

async function openChart(page, { run, trades, market, theme } = usual) {
  const path = test.info().outputPath('chart.html');
  writeFileSync(path, finishSteps(chartHtml(run, trades, market, theme)).join(''));
  await page.goto(pathToFileURL(path).href);
}

async function middleOfPlot(page) {
  const plot = page.locator('.u-over').first();
  await plot.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await plot.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The candle that the readout names, having checked that its values are that candle's. */
async function candleRead(page) {
  // Both at one moment: a hold can move the crosshair between two reads.
  const [readout, panes] = await page.evaluate(() =>
    ['candle', 'panes'].map((id) => document.getElementById(id).textContent.replace(/\s+/g, ' ')),
  );
  const index = market.candles.time.findIndex((time) => readout.trim().startsWith(formatDateTime(time)));
  expect(readout).toContain(`H ${formatNumber(market.candles.high[index], 2)}`);
  expect(panes).toContain(`RSI 14 ${formatReading(rsi(market, 14)[index])}`);
  return index - market.start;
}

test('shows the run with no request, and its name stays text', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await openChart(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(AWKWARD_NAME);
  await expect(page).toHaveTitle(`${AWKWARD_NAME} · Hindcast`);
  await expect(page.locator('img')).toHaveCount(0);
  await expect(page.locator('canvas')).toHaveCount(5);
  for (const words of [
    `Cumulative P/L ${USD.pnl(usual.run.metrics.totalPnl)}`,
    'SAR flips up 0.02/0.2',
    '61% of splits',
    RESULT_DISCLAIMER,
  ])
    await expect(page.locator('main')).toContainText(words);
  expect(requests).toEqual([page.url()]);
});

test.describe(() => {
  // At this density a line has pixels of its pure colour.
  test.use({ deviceScaleFactor: 3 });

  test('paints the closes, the overlays and both kinds of marker', async ({ page }) => {
    await openChart(page);
    await button(page, 'Next trade').click();
    const painted = await page
      .locator('canvas')
      .first()
      .evaluate((canvas) => {
        const pixels = new DataView(
          canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.buffer,
        );
        const colors = new Set(Array.from({ length: pixels.byteLength / 4 }, (_, i) => pixels.getUint32(4 * i)));
        return Array.from(colors, (color) => `#${color.toString(16).padStart(8, '0')}`);
      });
    const { colors, series } = usual.theme;
    for (const color of [colors.strong, colors.buy, colors.sell, series[0], series[1]])
      expect(painted).toContain(`${color}ff`);
  });
});

test('offers its candles, warm-up included', async ({ page }) => {
  await openChart(page);
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Download candles').click()]);
  expect(file.suggestedFilename()).toMatch(/^hindcast_\w+_candles\.csv$/);
  expect(readFileSync(await file.path(), 'utf8')).toBe(candleCsv(market.candles));
});

test('a mouse reads, zooms and pans, and the keyboard steps', async ({ page }) => {
  await openChart(page);
  const { x, y } = await middleOfPlot(page);
  await page.mouse.move(x, y);
  expect(await candleRead(page)).toBeCloseTo(500, -1);
  await page.mouse.wheel(0, -500);
  await expect(page.locator('#span')).toContainText('250 candles');
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 4 });
  await page.mouse.up();
  await page.mouse.move(x, y);
  const panned = await candleRead(page);
  expect(panned).toBeCloseTo(450, -1);
  await page.keyboard.press('ArrowRight');
  expect(await candleRead(page)).toBe(panned + 1);
  await button(page, 'All').click();
  await expect(page.locator('#span')).toContainText('1,000 candles');
});

test('fingers pinch, pan, and hold to read', async ({ page }) => {
  await openChart(page);
  const { x, y } = await middleOfPlot(page);
  const fingers = await fingersOn(page);
  const at = (offset) => ({ x: x + offset, y });

  await fingers.press(at(-25), at(25));
  await fingers.move([at(-100), at(100)], 3);
  await fingers.lift();
  await expect(page.locator('#span')).toContainText('250 candles');

  await fingers.grab(at(0), at(60));
  await fingers.move([at(60)]);
  await fingers.lift();
  await fingers.press(at(0));
  await expect.poll(() => candleRead(page)).toBeCloseTo(450, -1);
  await fingers.move([at(120)]);
  await fingers.lift();
  expect(await candleRead(page)).toBeCloseTo(550, -1);
});

test('steps through the trades', async ({ page }) => {
  const { count, columns } = usual.trades;
  await openChart(page);
  for (const [name, k] of [
    ['Next trade', 0],
    ['Next trade', 1],
    ['Previous trade', 0],
    ['Previous trade', count - 1],
  ]) {
    await button(page, name).click();
    await expect(page.locator('#trade')).toContainText(`Trade ${k + 1} of ${count}: ${USD.pnl(columns.pnl[k])}`);
    await expect(page.locator('#candle')).toContainText(formatDateTime(columns.entryTime[k]));
  }
});

test('draws a run of one candle and no trade', async ({ page }) => {
  await openChart(page, exportedRun(sampleMarket(1, '4h'), strategy));
  await button(page, 'Zoom in').click();
  await expect(page.locator('#span')).toContainText('1 candle,');
  await expect(button(page, 'Next trade')).toBeDisabled();
  await expect(page.locator('main')).not.toContainText(/NaN|Invalid/);
});

for (const [name, theme] of Object.entries(THEMES)) {
  test(`is accessible, and fits a small phone, in ${name}`, async ({ page }) => {
    await openChart(page, { ...usual, theme });
    await page.setViewportSize({ width: 320, height: 568 });
    await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}

test.describe(() => {
  test.use({ expectedErrors: /Content Security Policy/ });

  test('its policy refuses a load, even from the preview’s own server', async ({ page, baseURL }) => {
    await openChart(page);
    const refused = await page.evaluate(
      (address) =>
        new Promise((resolve) => {
          document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
          new Image().src = address;
        }),
      baseURL,
    );
    expect(refused).toBe('img-src');
  });
});

test.describe(() => {
  test.use({ javaScriptEnabled: false });

  test('a preview that runs no script still shows the figures and a picture', async ({ page }) => {
    await openChart(page);
    await expect(page.getByRole('img', { name: /Closing prices between/ })).toBeVisible();
    await expect(page.getByText(USD.pnl(usual.run.metrics.totalPnl))).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
  });
});
