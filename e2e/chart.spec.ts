import { button, text } from '../dev/testing/drive';
import { fingersOn } from '../dev/testing/touch';
import { ema } from '../src/engine/indicators/averages';
import { tradeAt } from '../src/engine/report/trades';
import { formatDateTime } from '../src/format/dates';
import { formatExact } from '../src/format/numbers';
import {
  caretTips,
  crosshair,
  market,
  openChart,
  plot,
  readout,
  recogniseCloseLine,
  trades,
  viewAfter,
  viewOf,
} from './support/chart';
import { expect, test } from './support/test';

const { time, open, high, low, close } = market.candles;

async function expectCrosshairOn(page, drawn, candle) {
  await expect(readout(page)).toContainText(formatDateTime(time[candle]));
  const columns = { O: open, H: high, L: low, C: close, 'EMA 20': ema(market, 20), 'EMA 50': ema(market, 50) };
  for (const [label, values] of Object.entries(columns)) {
    await expect(readout(page)).toContainText(`${label} ${formatExact(values[candle])}`);
  }
  const dot = await crosshair(page).boundingBox();
  expect(dot.x + dot.width / 2).toBeCloseTo(drawn.xOf(candle), 0);
  if (drawn.yOf) expect(dot.y + dot.height / 2).toBeCloseTo(drawn.yOf(close[candle]), 0);
}

test('Acceptance 3: Crosshair', async ({ page }) => {
  const at = await openChart(page);
  const fingers = await fingersOn(page);
  const opened = await viewOf(page);
  const panned = await viewAfter(page, () => fingers.drag(at(40), at(283)));
  // The finger crossed three quarters of the plot, and so did the candle under it.
  expect(Math.abs(opened.first - panned.first - 0.75 * opened.count)).toBeLessThan(2);
  const zoomed = await viewAfter(page, () => fingers.pinch(at(160), 30, 280));
  expect(zoomed.count).toBeLessThan(panned.count / 2);
  expect(zoomed.first).toBeGreaterThan(panned.first);
  expect(zoomed.last).toBeLessThan(panned.last);

  const drawn = await recogniseCloseLine(page);
  await fingers.press(at(101));
  await expectCrosshairOn(page, drawn, drawn.candleAt(at(101).x));
  for (const x of [223, 37, 301]) {
    await fingers.move([at(x)]);
    await expectCrosshairOn(page, drawn, drawn.candleAt(at(x).x));
  }
  await fingers.lift();
  await expectCrosshairOn(page, drawn, drawn.candleAt(at(301).x));
  expect(await viewOf(page)).toEqual(zoomed);

  await viewAfter(page, () => fingers.drag(at(200), at(100)));
  await expectCrosshairOn(page, await recogniseCloseLine(page), drawn.candleAt(at(301).x));
  await fingers.tap(at(50));
  await expect(crosshair(page)).toHaveCount(0);
});

test('the crosshair reads real candles where the line is thinned, and none of the warm-up', async ({ page }) => {
  const at = await openChart(page);
  const fingers = await fingersOn(page);
  const all = await viewAfter(page, () => button(page, 'All of the period').click());
  expect(all).toMatchObject({ first: market.start, last: market.end - 1 });
  const drawn = { xOf: (candle) => at((324 * (candle + 0.5 - all.first)) / all.count).x };
  await fingers.press(at(100));
  await expectCrosshairOn(page, drawn, all.first + Math.floor((100 / 324) * all.count));
  await fingers.move([at(0)]);
  await expectCrosshairOn(page, drawn, all.first);
  await fingers.move([at(380)]);
  await expectCrosshairOn(page, drawn, all.last);
});

test('a caret sits on its fill and opens its trade', async ({ page }) => {
  await openChart(page);
  await viewAfter(page, () => button(page, 'Previous trade').click());
  const number = Number((await button(page, /^Open trade/).innerText()).match(/\d+/));
  const trade = tradeAt(trades, number - 1);
  await viewAfter(page, () => button(page, 'Zoom in').click());
  const drawn = await recogniseCloseLine(page);
  const fill = (when, price) => ({ x: drawn.xOf(time.indexOf(when)), y: drawn.yOf(price) });
  const fills = { buys: fill(trade.entryTime, trade.entryPrice), sells: fill(trade.exitTime, trade.exitPrice) };
  for (const [layer, { x, y }] of Object.entries(fills)) {
    expect(await caretTips(page, layer)).toContainEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  }
  await (await fingersOn(page)).tap({ x: fills.buys.x + 6, y: fills.buys.y + 12 });
  await expect(text(page, `Trade ${number} of ${trades.count}`)).toBeVisible();
});

test('the trade buttons walk to the last trade, keeping each in view', async ({ page }) => {
  await openChart(page);
  await button(page, 'Previous trade').click();
  const start = Number((await button(page, /^Open trade/).innerText()).match(/\d+/));
  expect(start).toBeLessThan(trades.count);
  for (let index = start; index < trades.count; index++) {
    await button(page, 'Next trade').click();
    await expect(button(page, `Open trade ${index + 1}`)).toBeVisible();
    await expect(async () => {
      const { first, last } = await viewOf(page);
      expect(time[first]).toBeLessThanOrEqual(trades.columns.entryTime[index]);
      expect(time[last]).toBeGreaterThanOrEqual(trades.columns.exitTime[index]);
    }).toPass();
  }
  await expect(button(page, 'Next trade')).toBeDisabled();
});

test('a flick glides on, and a vertical drag scrolls the page', async ({ page }) => {
  const at = await openChart(page);
  const fingers = await fingersOn(page);
  const opened = await viewOf(page);
  const flicked = await viewAfter(page, () => fingers.flick(at(40), at(200)));
  expect(opened.first - flicked.first).toBeGreaterThan(opened.count);

  const { y } = await plot(page).boundingBox();
  await fingers.drag(at(150), { x: at(154).x, y: at(150).y - 160 });
  await expect.poll(async () => (await plot(page).boundingBox()).y).toBeLessThan(y - 100);
  expect(await viewOf(page)).toEqual(flicked);
  await expect(crosshair(page)).toHaveCount(0);
});

test('the overview strip jumps to a tap and follows a drag', async ({ page }) => {
  await openChart(page);
  const fingers = await fingersOn(page);
  const box = await page.getByRole('slider', { name: 'Part of the period in view' }).boundingBox();
  const along = (share) => ({ x: box.x + share * box.width, y: box.y + box.height / 2 });
  const tapped = await viewAfter(page, () => fingers.tap(along(0.5)));
  expect(Math.abs(tapped.first + tapped.last - market.start - market.end)).toBeLessThan(16);
  const dragged = await viewAfter(page, () => fingers.drag(along(0.5), along(0)));
  expect(dragged.first).toBe(market.start);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false });

  test('the chart pans, zooms, reads a candle and opens a trade', async ({ page }) => {
    const at = await openChart(page);
    const { mouse } = page;
    const moveTo = (x) => mouse.move(at(x).x, at(x).y);
    const opened = await viewOf(page);
    const panned = await viewAfter(page, async () => {
      await moveTo(40);
      await Promise.all([mouse.down(), moveTo(70)]);
      await moveTo(202);
      await page.waitForTimeout(300);
      await mouse.up();
    });
    expect(Math.abs(opened.first - panned.first - opened.count / 2)).toBeLessThan(2);
    const zoomed = await viewAfter(page, () => button(page, 'Zoom in').click());
    expect(Math.abs(zoomed.count - panned.count / 2)).toBeLessThan(2);
    await viewAfter(page, () => button(page, 'Previous trade').click());

    const drawn = await recogniseCloseLine(page);
    await moveTo(90);
    await mouse.down();
    await crosshair(page).waitFor();
    await moveTo(251);
    await mouse.up();
    await expectCrosshairOn(page, drawn, drawn.candleAt(at(251).x));
    await mouse.click(at(20).x, at(20).y);
    await expect(crosshair(page)).toHaveCount(0);

    const tip = (await caretTips(page, 'sells')).find(({ x }) => x > at(0).x);
    await mouse.click(tip.x, tip.y - 5);
    const index = trades.columns.exitTime.indexOf(time[drawn.candleAt(tip.x)]);
    await expect(text(page, `Trade ${index + 1} of ${trades.count}`)).toBeVisible();
  });
});
