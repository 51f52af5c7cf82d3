import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sampleMarket, strategyOf } from '../../../dev/testing/rules';
import { backtest } from '../../engine/backtest';
import { buildCandles } from '../../engine/candles';
import { CONDITION_TYPES, CONDITIONS, linesOf, TYPES_BY_SIDE } from '../../engine/conditions';
import { createMarket } from '../../engine/market';
import { PRESETS } from '../../engine/presets';
import { tradeAt } from '../../engine/report/trades';
import { finishSteps } from '../../engine/steps';
import { caretNear } from './carets';
import { prepareChart } from './chartData';
import { openingView, tradesAround, viewOfTrade } from './framing';
import { readoutRows } from './legend';
import { tradesHeld } from './placedTrades';
import { sceneOf } from './scene';
import { nearestStop, stopSteps } from './stops';
import { xOfCandle } from './viewport';
import { describeCandle } from './words';

const whole = sampleMarket(3000, '4h');
const holed = createMarket(
  buildCandles((name) => whole.candles[name].filter((_, i) => i < whole.start || i % 97 > 4)),
  whole.start,
);

function chartOf(strategy, market = holed) {
  const log = backtest(market, strategy).detail.trades;
  const data = finishSteps(prepareChart(market, strategy, log));
  const options = { width: 324, heights: data.panes.map(() => 200), textScale: 1, screens: 1 };
  const trades = Array.from({ length: log.count }, (_, index) => tradeAt(log, index));
  return { data, log, trades, draw: (view, more) => sceneOf(data, view, { ...options, ...more }) };
}

const shapesOf = (scene) => scene.panes.flatMap(({ sheet }) => [...sheet.under, ...sheet.over]);
const strokesOf = (scene) => scene.panes.flatMap(({ sheet }) => sheet.strokes);
const pathsOf = (scene, ...layers) =>
  shapesOf(scene).flatMap(({ layer, path }) => (layers.includes(layer) && path) || []);
const allPaths = (scene) =>
  shapesOf(scene)
    .map(({ path }) => path)
    .join();

test.each(CONDITION_TYPES)('%s draws and reads each of its lines', (type) => {
  const strategy = TYPES_BY_SIDE.buy.includes(type)
    ? strategyOf(type, 'barsHeld')
    : strategyOf('dipStreak', `barsHeld(count=90) OR ${type}`);
  const lines = linesOf([...strategy.buy, ...strategy.sell]);
  const { data, draw } = chartOf(strategy);
  const scene = draw(data.period);
  expect(strokesOf(scene).length + pathsOf(scene, 'dots', 'bars').length).toBe(1 + lines.length);
  for (const { ys } of strokesOf(scene)) {
    expect(ys.every((y) => y >= 0 && y <= 200)).toBe(true);
    expect(new Set(ys).size).toBeGreaterThan(20);
  }
  expect(allPaths(scene)).not.toMatch(/NaN|Infinity/);
  expect(pathsOf(scene, 'stop')).toHaveLength(CONDITIONS[type].kind === 'stop' ? 1 : 0);
  const read = readoutRows(strategy, 288)
    .flat(2)
    .filter((entry) => Number.isFinite(entry.read(data, 3000)));
  expect(read.map(({ label }) => label)).toEqual(
    expect.arrayContaining(['O', 'H', 'L', 'C', ...lines.map(({ label }) => label)]),
  );
});

test.each(PRESETS)('$name opens on a view with trades in it', ({ strategy }) => {
  const { data, draw, trades } = chartOf(strategy);
  const lastBuy = draw(openingView(data)).carets.findLast(({ side }) => side === 'buy');
  expect(holed.candles.time[lastBuy.lastCandle]).toBe(trades.at(-1).entryTime);
});

describe('with several positions open at once', () => {
  const strategy = strategyOf(
    'dipStreak(count=2)',
    'takeProfit(percent=4) OR trailingStop(percent=6) OR positionsHeld(count=5)',
  );
  const { data, log, trades, draw } = chartOf(strategy);
  const { time } = holed.candles;
  const closed = trades.filter(({ open }) => !open);
  const anyTrade = fc.constantFrom(...closed);

  test('every fill is in one caret, whose tip is on a real fill', () => {
    expect(closed.some(({ exitTime }, i) => exitTime < closed[i - 1]?.exitTime)).toBe(true);
    const { carets, panes } = draw(data.period);
    const total = (wanted) => carets.reduce((sum, { side, count }) => sum + (side === wanted ? count : 0), 0);
    expect([total('buy'), total('sell')]).toEqual([trades.length, closed.length]);
    for (const { side, x, y, trade } of carets) {
      const { entryTime, entryPrice, exitTime, exitPrice } = trades[trade];
      expect(x).toBeCloseTo(xOfCandle(time.indexOf(side === 'buy' ? entryTime : exitTime), data.period, 324));
      expect(y).toBeCloseTo(panes[0].scale.y(side === 'buy' ? entryPrice : exitPrice));
    }
  });

  test('the trades held at a candle are those that a plain search finds', () => {
    fc.assert(
      fc.property(fc.integer({ min: holed.start, max: holed.end - 1 }), (candle) => {
        const held = trades.filter(
          (trade) => trade.entryTime <= time[candle] && (trade.open || trade.exitTime > time[candle]),
        );
        expect(tradesHeld(data.trades, candle, candle)).toEqual(held.map(({ index }) => index));
      }),
    );
  });

  test('a stop is drawn at the price that sold its trade', () => {
    fc.assert(
      fc.property(
        anyTrade.filter(({ stopPrice }) => stopPrice),
        ({ index, exitTime, stopPrice }) => {
          const step = stopSteps(data, viewOfTrade(data, index), 2000).findLast(({ trade }) => trade === index);
          expect(step).toMatchObject({ to: time.indexOf(exitTime), price: expect.closeTo(stopPrice) });
          expect(nearestStop(data, step.to - 1)).toBeGreaterThanOrEqual(step.price);
        },
      ),
    );
  });

  test('one trade can be placed alone', () => {
    const alone = finishSteps(prepareChart(holed, strategy, log, 7)).trades;
    expect(alone).toMatchObject({
      entries: [time.indexOf(trades[7].entryTime)],
      exits: [time.indexOf(trades[7].exitTime)],
    });
  });

  test('previous and next lead to the neighbours of the chosen trade, and stop at the ends', () => {
    const around = (index) => tradesAround(data, viewOfTrade(data, index), index);
    expect(around(0)).toEqual({ current: 0, next: 1 });
    expect(around(trades.length - 1)).toEqual({ previous: trades.length - 2, current: trades.length - 1 });
    expect(tradesAround(data, { from: data.trades.entries[30] - 11.5, span: 24 }, 0)).toEqual({
      previous: 30,
      next: 31,
    });
  });
});

test('an open trade has a buy caret that a tap finds, no sell caret, and a tint to the end', () => {
  const { data, draw } = chartOf(strategyOf('emaCrossUp', 'barsHeld(count=10000)'));
  const scene = draw(openingView(data));
  const [caret] = scene.carets;
  expect(scene.carets).toEqual([expect.objectContaining({ side: 'buy', trade: 0 })]);
  expect([15, 40].map((off) => caretNear(scene.carets, caret.x + off, caret.y))).toEqual([caret, undefined]);
  expect(pathsOf(scene, 'tint')).toEqual([expect.stringContaining('H324V')]);
  expect([-1, 0, 1].map((off) => describeCandle(data, caret.firstCandle + off)?.text)).toEqual([
    undefined,
    expect.stringMatching(/^Bought \$/),
    'In trade 1',
  ]);
});

test('the end of a parent run is a line just before the first new candle', () => {
  const { draw } = chartOf(PRESETS[0].strategy);
  expect(pathsOf(draw({ from: 3000, span: 100 }, { dividerTime: holed.candles.time[3050] }), 'divider')).toEqual([
    'M162 0V200',
  ]);
});

test.each([1, 2])('%i candles with no warm-up and no defined indicator still draw', (count) => {
  const market = createMarket(
    buildCandles((name) => whole.candles[name].slice(0, count)),
    0,
  );
  const { data, draw } = chartOf(
    strategyOf('aboveCloud OR macdCrossUp OR volumeSpike', 'sarFlipDown OR atrStop'),
    market,
  );
  const scene = draw(openingView(data), { screens: 3 });
  expect(scene.panes[0].sheet.strokes.at(-1).ys.filter(Number.isFinite)).toHaveLength(count);
  expect(allPaths(scene)).not.toMatch(/NaN|Infinity/);
});

test('what is drawn does not grow with candles or trades', () => {
  const strategy = strategyOf('emaCrossUp OR dipStreak(count=2)', 'barsHeld(count=1) OR trailingStop');
  const [few, many] = [2000, 200_000].map((count) => {
    const { data, draw } = chartOf(strategy, sampleMarket(count));
    const scene = draw(data.period);
    return {
      trades: data.trades.entries.length,
      nodes: shapesOf(scene).length + strokesOf(scene).length,
      size: allPaths(scene).length + 12 * scene.strip.buckets.xs.length,
    };
  });
  expect(many.trades).toBeGreaterThan(30_000);
  expect(many.nodes).toBe(few.nodes);
  expect(many.size).toBeLessThan(1.2 * few.size);
});
