import { describe, expect, it } from 'vitest';

import { FORMULAS } from '.';
import { dailyMarket, sampleMarket } from '../../../dev/testing/rules';

const near = (values, digits = 6) => values.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, digits)));
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
const windows = (values, length, of) =>
  Array.from(values, (_, i) => (i < length - 1 ? NaN : of(Array.from(values.slice(i - length + 1, i + 1)))));

describe('worked examples', () => {
  const closes = dailyMarket([10, 12, 11, 15, 13]);
  const bars = dailyMarket([
    [10, 12, 9, 11],
    [11, 14, 10, 13],
    [13, 15, 12, 12],
    [12, 13, 8, 9],
    [14, 16, 14, 15],
  ]);

  it.each([
    ['sma', closes, [3], [NaN, NaN, 11, 38 / 3, 13]],
    ['ema', closes, [3], [NaN, NaN, 11, 13, 13]],
    ['rsi', closes, [2], [NaN, NaN, 200 / 3, 1000 / 11, 1000 / 19]],
    ['macd', closes, [2, 3], [NaN, NaN, 0, 2 / 3, 2 / 9]],
    ['macdSignal', closes, [2, 3, 2], [NaN, NaN, NaN, 1 / 3, 7 / 27]],
    ['atr', bars, [2], [NaN, NaN, 3.5, 4.25, 5.625]],
    ['plusDi', bars, [2], [NaN, NaN, 150 / 3.5, 75 / 4.25, 187.5 / 5.625]],
    ['minusDi', bars, [2], [NaN, NaN, 0, 200 / 4.25, 100 / 5.625]],
    ['adx', bars, [2], [NaN, NaN, NaN, 800 / 11, 400 / 11 + 350 / 23]],
    ['stochasticK', bars, [2, 1], [NaN, 80, 40, 100 / 7, 87.5]],
    ['channelTop', bars, [2], [NaN, NaN, 14, 15, 15]],
    ['spanB', bars, [2, 3], [NaN, NaN, NaN, 11.5, 12.5]],
    ['sar', bars, [0.1, 0.2], [NaN, 9, 9, 15, 8]],
  ])('%s', (formula, market, args, expected) => {
    expect(Array.from(FORMULAS[formula](market, ...args))).toEqual(near(expected));
  });
});

describe.each([2, 9, 33])('against the plain definition, length %i', (length) => {
  const prices = Array.from(sampleMarket(0, '4h').candles.close.slice(0, 400));

  it('Bollinger stays exact when a wild stretch turns flat', () => {
    const closes = [...prices, ...Array(50).fill(70_000.01), 70_000.02, ...Array(50).fill(70_000.01)];
    const upper = (window) => mean(window) + 2 * Math.sqrt(mean(window.map((close) => (close - mean(window)) ** 2)));
    expect(Array.from(FORMULAS.band(dailyMarket(closes), length, 2))).toEqual(near(windows(closes, length, upper)));
  });

  it('RCI shares ranks among ties', () => {
    const closes = prices.map((price) => Math.round(price / 1500));
    const spearman = (window) => {
      const ranks = window.map((close) => window.reduce((sum, other) => sum + Math.sign(close - other) / 2, 0));
      const times = window.map((_, i) => i - (length - 1) / 2);
      const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);
      return (100 * dot(ranks, times)) / Math.sqrt(dot(ranks, ranks) * dot(times, times)) || 0;
    };
    expect(Array.from(FORMULAS.rci(dailyMarket(closes), length))).toEqual(near(windows(closes, length, spearman)));
  });

  it('the midpoint finds the highest and lowest', () => {
    const middle = (window) => (Math.max(...window) + Math.min(...window)) / 2;
    expect(Array.from(FORMULAS.midpoint(dailyMarket(prices), length))).toEqual(near(windows(prices, length, middle)));
  });
});
