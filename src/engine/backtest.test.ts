import { describe, expect, it } from 'vitest';

import { dailyMarket, sampleMarket, strategyOf } from '../../dev/testing/rules';
import { backtest } from './backtest';
import { summarize } from './report/summaries';
import { tradeAt } from './report/trades';

/** Buys at the open of the third candle, after the fall on the second. */
function afterDip(prices, sell, more) {
  const { summary, detail } = backtest(
    dailyMarket([102, 101, ...prices]),
    strategyOf('dipStreak(count=1)', sell, more),
  );
  return { ...summary, ...detail, first: tradeAt(detail.trades, 0) };
}

describe('a trade', () => {
  it('fills at the next open, so a 5% stop can lose more than 5%', () => {
    const { first } = afterDip([100, [99, 104, 93, 94], 90], 'stopLoss');
    expect(first).toMatchObject({ entryPrice: 100, exitPrice: 90, qty: 10, pnl: -100, barsHeld: 2, open: false });
    expect(first).toMatchObject({
      stopPrice: 95,
      sellClose: 94,
      bestPrice: 104,
      worstPrice: 90,
      worstTime: first.exitTime,
    });
  });

  it('stays open, valued at the last close, when its signal comes on the last candle', () => {
    const { first, metrics } = afterDip([100, [100, 111, 100, 110]], 'takeProfit');
    expect(first).toMatchObject({ open: true, exitRow: null, exitPrice: 110, exitTime: Date.UTC(2024, 0, 4) });
    expect(metrics).toMatchObject({ totalPnl: 100, trades: 1, winRate: 100, profitFactor: null, score: 10 });
  });

  it.each([
    ['barsHeld(count=2) OR trailingStop OR stopLoss', 2],
    ['barsHeld(count=2) OR trailingStop', 1],
    ['stopLoss AND takeProfit OR barsHeld(count=2)', 2],
    ['positionsHeld OR consecutiveDown(count=3) OR barsHeld(count=2)', 1],
  ])('sold by %s names row %i', (sell, row) => {
    expect(afterDip([100, 90, 90], sell).first.exitRow).toBe(row);
  });

  it('is marked when it won after its low passed through its stop', () => {
    const dipTo = (low, sell = 'stopLoss OR takeProfit') =>
      afterDip([100, [100, 100, low, 99], 111, 111], sell).figures.winnersPastStop;
    expect([dipTo(94), dipTo(96), dipTo(94, 'stopLoss AND rsiAbove OR takeProfit')]).toEqual([1, 0, 0]);
  });
});

it('works out the figures and checks of a small run', () => {
  const { metrics, figures, checks, firing } = afterDip([100, 110, 105, 100, 80, 80, 80], 'barsHeld(count=1)');
  expect(metrics).toMatchObject({ totalPnl: -100, trades: 3, profitFactor: 0.5, maxDrawdown: 200 });
  expect(metrics.maxDrawdownPct).toBeCloseTo(20_000 / 1100);
  expect(figures).toMatchObject({
    wins: 1,
    losses: 1,
    bestTrade: 100,
    worstTrade: -200,
    pnlWithoutBestThree: -200,
    turnover: 5900,
  });
  expect(figures.timeInMarketPct).toBeCloseTo(100 / 3);
  expect(checks).toMatchObject({ buyHoldPnl: expect.closeTo(-22_000 / 102), breakEvenFeePct: null, timingRank: null });
  expect(firing).toEqual({ rows: { buy1: 5, sell1: 3 }, buyChain: 5 });
});

it.each([
  ['takeProfit', true],
  ['breakEvenStop', true],
  ['stopLoss AND rsiAbove', true],
  ['stopLoss OR takeProfit AND rsiAbove', true],
  ['takeProfit AND rsiAbove OR atrStop', false],
  ['stopLoss AND trailingStop', false],
])('warns of no stop-loss for %s: %s', (sell, isRaised) => {
  expect(afterDip([100], sell).advice.includes('noStopLoss')).toBe(isRaised);
});

describe('summaries', () => {
  it.each(['month', 'isoWeek'])('by %s add up to the total, with open trades in a last row', (unit) => {
    const { summary, detail } = backtest(
      sampleMarket(2000, '4h'),
      strategyOf('dipStreak(count=1)', 'barsHeld OR positionsHeld'),
    );
    const rows = summarize(detail.trades, unit);
    expect(rows.reduce((sum, row) => sum + row.pnl, 0)).toBeCloseTo(summary.metrics.totalPnl, 6);
    expect(rows.reduce((sum, row) => sum + row.trades, 0)).toBe(summary.metrics.trades);
    expect(rows.findIndex((row) => row.start === null)).toBe(rows.length - 1);
  });

  it('put a Sunday sale in the week that began on Monday', () => {
    const { trades } = afterDip([102, 102, 102, 102, 103], 'barsHeld(count=4)');
    expect(summarize(trades, 'isoWeek')).toMatchObject([{ start: Date.UTC(2024, 0, 1), trades: 1, wins: 1 }]);
  });
});
