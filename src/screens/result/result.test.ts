import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyStrategy } from '../../../dev/testing/arbitraries';
import { sampleMarket, strategyOf, TEST_NOW } from '../../../dev/testing/rules';
import { backtest } from '../../engine/backtest';
import { limitsLosses } from '../../engine/chain';
import { periodProblems } from '../../engine/periods';
import { ruleProblems } from '../../engine/validate';
import { USD } from '../../format/money';
import { adviceItems } from './advice';
import { realityChecks } from './realityChecks';

const market = sampleMarket(1500, '4h');

function read(strategy) {
  const { summary, detail } = backtest(market, strategy);
  const run = { ...summary, strategy, origin: null };
  const advice = Object.fromEntries(adviceItems(run, detail.firing, USD, TEST_NOW).map((item) => [item.code, item]));
  return { run, advice };
}

it('for any rule: suggests only rules that run, can always add a stop, and shows nothing green without a profit', () => {
  fc.assert(
    fc.property(anyStrategy, (strategy) => {
      const { run, advice } = read(strategy);
      const checks = realityChecks(run, USD);
      for (const { suggestion } of Object.values(advice).filter((item) => item.suggestion)) {
        expect([...ruleProblems(suggestion.strategy), ...periodProblems(suggestion.strategy, TEST_NOW)]).toEqual([]);
        expect(suggestion.strategy).not.toEqual(strategy);
      }
      if (advice.noStopLoss) expect(limitsLosses(advice.noStopLoss.suggestion.strategy.sell)).toBe(true);
      if (run.metrics.totalPnl <= 0) expect(checks.map((check) => check.verdict)).not.toContain('good');
      expect(JSON.stringify([advice, checks])).not.toMatch(/NaN|undefined|Infinity/);
    }),
    { numRuns: 400 },
  );
});

it.each([
  [
    'emaCrossUp AND rciCrossUp(level=-99)',
    'stopLoss',
    'noTrades',
    'A cross lasts one candle',
    'Join the buy conditions with OR',
  ],
  ['rsiBelow(level=1)', 'stopLoss', 'noTrades', 'RSI oversold 14/1 was never true', 'Try RSI oversold 14/30'],
  ['emaCrossUp', 'stopLoss AND takeProfit', 'fewTrades', 'A stop AND a target', 'Join the sell conditions with OR'],
  ['emaCrossUp', 'stopLoss AND rsiAbove', 'noStopLoss', 'joined by AND', 'Let Stop-loss sell by itself'],
  [
    'emaCrossUp',
    'takeProfit OR rsiAbove OR positionsHeld',
    'noStopLoss',
    'Nothing in this rule limits',
    'Replace RSI overbought with a 5% stop-loss',
  ],
])('explains %s / %s', (buy, sell, code, words, label) => {
  expect(read(strategyOf(buy, sell)).advice[code]).toMatchObject({
    message: expect.stringContaining(words),
    suggestion: { label },
  });
});

describe('the reality check', () => {
  const { run } = read(strategyOf('dipStreak', 'trailingStop(percent=2)'));
  const check = (index, checks, origin = null) =>
    realityChecks(
      { ...run, origin, metrics: { ...run.metrics, totalPnl: 100 }, checks: { ...run.checks, ...checks } },
      USD,
    )[index];

  it.each([
    [50, 60, 'Ahead of buy and hold'],
    [500, 200, 'Behind buy and hold'],
    [500, 60, 'No clear answer against holding'],
    [50, 200, 'No clear answer against holding'],
  ])('holds $100 against $%i held and $%i always in', (buyHoldPnl, alwaysInPnl, title) => {
    expect(check(0, { buyHoldPnl, alwaysInPnl }).title).toBe(title);
  });

  it('cautions under a fee of 0.5% and a timing rank of 95, and never rounds up to either', () => {
    expect([check(1, { breakEvenFeePct: 0.499 }), check(1, { breakEvenFeePct: 0.5 })]).toMatchObject([
      { verdict: 'caution', value: '0.49%' },
      { verdict: 'good' },
    ]);
    expect([check(2, { timingRank: 94.97 }), check(2, { timingRank: 95.4 })]).toMatchObject([
      { verdict: 'caution', value: '94 of 100' },
      { verdict: 'good' },
    ]);
  });

  it('does not offer the timing of an optimized rule as evidence', () => {
    expect(check(2, { timingRank: 100 }, { tried: 50 })).toMatchObject({ verdict: 'caution', value: '' });
  });
});
