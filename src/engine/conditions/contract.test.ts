import { describe, expect, it } from 'vitest';

import { CONDITION_TYPES, CONDITIONS, linesOf, TYPES_BY_SIDE } from '.';
import { dailyMarket, sampleMarket, strategyOf } from '../../../dev/testing/rules';
import { backtest } from '../backtest';
import { sliceCandles } from '../candles';
import { rowWatch } from '../chain';
import { createMarket } from '../market';
import { lineValues } from '../plots';
import { allRows } from '../strategy';
import { ruleProblems } from '../validate';

const { candles } = sampleMarket(0, '12h');
const upTo = (count) => createMarket(sliceCandles(candles, 0, count), 0);

function trueCandles(market, row, entry) {
  const watch = rowWatch(market, row);
  return Array.from({ length: market.end - entry }, (_, k) => entry + k).filter(
    (i) => watch.seek(entry, i, i + 1) === i,
  );
}

it('has 20 buy and 24 sell types', () => {
  expect([TYPES_BY_SIDE.buy.length, TYPES_BY_SIDE.sell.length]).toEqual([20, 24]);
});

describe.each(CONDITION_TYPES)('%s', (type) => {
  const isBuy = TYPES_BY_SIDE.buy.includes(type);
  const strategy = isBuy ? strategyOf(type, 'barsHeld') : strategyOf('dipStreak(count=1)', `${type} OR barsHeld`);
  const row = allRows(strategy).find((other) => other.type === type);

  it('is valid with its defaults', () => {
    expect(ruleProblems(strategy)).toEqual([]);
  });

  if (CONDITIONS[type].kind !== 'limit') {
    it('fires, and gives the same signals when later candles are cut off', () => {
      const entries = [1, 40, 90, 150, 300];
      const whole = entries.map((entry) => trueCandles(upTo(2000), row, entry));
      expect(whole.flat()).not.toEqual([]);
      for (const cut of [301, 320, 777, 1999]) {
        const earlier = whole.map((hits) => hits.filter((i) => i < cut));
        expect(entries.map((entry) => trueCandles(upTo(cut), row, entry))).toEqual(earlier);
        for (const line of linesOf([row]))
          expect(lineValues(upTo(cut), line)).toEqual(lineValues(upTo(2000), line).slice(0, cut));
      }
    });
  }

  it('is harmless on flat prices and on too few candles', () => {
    for (const market of [dailyMarket(Array(300).fill(61_234.56)), upTo(1), upTo(2), upTo(5), upTo(33)]) {
      const { summary } = backtest(market, strategy);
      expect(JSON.parse(JSON.stringify(summary))).toEqual(summary);
    }
    expect(backtest(dailyMarket(Array(300).fill(0.1)), strategy).summary.metrics.trades).toBe(0);
  });
});
