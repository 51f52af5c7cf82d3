// Reads the price chart off the page, and gives the candles and trades that it should be showing.
import { sampleCandles } from '../../dev/samplePrices';
import { openApp, run } from '../../dev/testing/drive';
import { strategyOf } from '../../dev/testing/rules';
import { backtest } from '../../src/engine/backtest';
import { marketFor, WARM_UP_CANDLES } from '../../src/engine/market';
import { HOUR_MS } from '../../src/engine/timeframes';
import { expect } from './test';

const STEP_MS = 4 * HOUR_MS;
const RANGE = { from: Date.UTC(2024, 0, 1), to: Date.UTC(2025, 0, 1) };

export const YEAR_2024 = { timeframe: '4h', period: 'custom', customStart: '2024-01-01', customEnd: '2024-12-31' };
const strategy = strategyOf('emaCrossUp', 'emaCrossDown OR trailingStop(percent=3)', YEAR_2024);
export const market = marketFor(sampleCandles('4h', { ...RANGE, from: RANGE.from - WARM_UP_CANDLES * STEP_MS }), RANGE);
export const { trades } = backtest(market, strategy).detail;

export const plot = (page) => page.getByRole('img', { name: /^Price chart/ });
export const readout = (page) => page.getByRole('group', { name: 'Candle readout' });
export const crosshair = (page) => page.getByTestId('crosshair');

/** Opens a Result, and gives the point of the price pane that lies `x` from its left edge. */
export async function openChart(page, rule = strategy) {
  await openApp(page, { strategy: rule });
  await run(page);
  const box = await plot(page).boundingBox();
  return (x) => ({ x: box.x + x, y: box.y + 170 });
}

/** The candles in view once the chart has come to rest, from its summary. */
export async function viewOf(page) {
  const summary = () => plot(page).getAttribute('aria-label');
  await expect(plot(page)).not.toHaveAttribute('aria-busy', 'true');
  const times = (await summary()).match(/\d+ \w+ \d+, [\d:]+ UTC/g);
  const [first, last] = times.map((time) => market.candles.time.indexOf(Date.parse(time)));
  return { first, last, count: last - first + 1 };
}

/** Does something that moves the chart, and gives the view that it ends on. */
export async function viewAfter(page, action) {
  let last = await viewOf(page);
  await action();
  await expect.poll(() => viewOf(page)).not.toEqual(last);
  await expect(async () => {
    last = await viewOf(page);
    await page.waitForTimeout(400);
    expect(await viewOf(page)).toEqual(last);
  }).toPass();
  return last;
}

function pointsOnScreen(path, command) {
  return path.evaluate(
    (element, pattern) =>
      Array.from(element.getAttribute('d').matchAll(new RegExp(pattern, 'g')), (match) => {
        const { x, y } = new DOMPoint(Number(match[1]), Number(match[2])).matrixTransform(element.getScreenCTM());
        return { x, y };
      }),
    `${command} ?(-?[\\d.]+) (-?[\\d.]+)`,
  );
}

export function caretTips(page, layer) {
  return pointsOnScreen(plot(page).getByTestId(layer), 'M');
}

/**
 * Where each candle and price is on the screen, found from the picture alone: the one run of known closes whose shape
 * the drawn line has. It needs a zoom at which every candle is drawn.
 */
export async function recogniseCloseLine(page) {
  const points = await pointsOnScreen(plot(page).getByTestId('lines').first().locator('path').last(), '[ML]');
  const { close } = market.candles;
  const ys = points.map(({ y }) => y);
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)].map((y) => ys.indexOf(y));
  const scaleFrom = (first) => (price) =>
    ys[top] + ((price - close[first + top]) * (ys[bottom] - ys[top])) / (close[first + bottom] - close[first + top]);
  const matches = [...close.keys()].filter((first) =>
    ys.every((y, i) => Math.abs(scaleFrom(first)(close[first + i]) - y) < 0.1),
  );
  expect(matches).toHaveLength(1);
  const [first] = matches;
  const pitch = (points.at(-1).x - points[0].x) / (points.length - 1);
  return {
    yOf: scaleFrom(first),
    xOf: (candle) => points[0].x + (candle - first) * pitch,
    candleAt: (x) => first + Math.round((x - points[0].x) / pitch),
  };
}
