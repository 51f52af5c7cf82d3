import { describe, expect, it } from 'vitest';

import { articleAfter, articleOf, ARTICLES, INDICATOR_PAGES } from '.';
import { sampleMarket, TEST_NOW } from '../../../dev/testing/rules';
import { ENOUGH_TRADES } from '../../engine/advice';
import { backtest } from '../../engine/backtest';
import { plotsOf } from '../../engine/conditions';
import { INDICATOR_NAMES } from '../../engine/indicators';
import { countCandles, periodProblems, resolveRange } from '../../engine/periods';
import { DEFAULT_PRESET } from '../../engine/presets';
import { search } from '../../engine/search/search';
import { ruleProblems } from '../../engine/validate';
import { exampleResult } from '../examples/exampleResult';
import { exampleTrades } from '../examples/exampleTrades';
import { glimpseOf } from '../examples/glimpse';
import { luckySearch } from '../examples/luckySearch';
import { stoppedTrade } from '../examples/stoppedTrade';
import { GUIDES } from './guides';

const { timeframe, period } = DEFAULT_PRESET.strategy;
const samplePrices = sampleMarket(countCandles(resolveRange(DEFAULT_PRESET.strategy, TEST_NOW), timeframe), timeframe);

describe.each(Object.keys(INDICATOR_NAMES))('the page on %s', (id) => {
  const { rule } = INDICATOR_PAGES[id];

  it('offers a valid rule that uses this indicator alone', () => {
    expect([...ruleProblems(rule), ...periodProblems(rule, TEST_NOW)]).toEqual([]);
    expect(new Set(plotsOf([...rule.buy, ...rule.sell]).map(({ indicator }) => indicator))).toEqual(new Set([id]));
  });

  it('offers a rule that trades on the sample prices, with a stop', () => {
    expect(rule).toMatchObject({ timeframe, period });
    const { metrics, advice } = backtest(samplePrices, rule).summary;
    expect(metrics.trades).toBeGreaterThanOrEqual(ENOUGH_TRADES);
    expect(advice).not.toContain('noStopLoss');
  });

  it('pictures one trade that gained and one that lost', () => {
    const { best, worst } = exampleTrades(rule);
    expect(best.pnlPct).toBeGreaterThan(1);
    expect(worst.pnlPct).toBeLessThan(-1);
  });

  it('has a thumbnail without holes', () => {
    const values = glimpseOf(id).lines.flat();
    expect(new Set(values).size).toBeGreaterThan(3);
    expect(values).not.toContain(NaN);
  });
});

describe('the articles', () => {
  it('lead from one to the next, through every guide and indicator', () => {
    const read = [];
    for (let article = ARTICLES[0]; article; article = articleAfter(article.id)) read.push(article.id);
    expect(read.sort()).toEqual(Object.keys({ ...GUIDES, ...INDICATOR_NAMES }).sort());
    expect(() => articleOf('astrology')).toThrow('There is no page "astrology".');
  });

  it('quote no value that the engine lacks', () => {
    expect(JSON.stringify([GUIDES, INDICATOR_PAGES])).not.toMatch(/undefined|NaN/);
  });
});

describe('the guides’ pictures', () => {
  it('show a stop that ignores a dip and loses more than its percent', () => {
    expect(stoppedTrade().steps).toEqual([
      { candle: 2, text: expect.stringContaining('closes at $100.50') },
      { candle: 3, text: 'It buys at the next open, $100.00. Its 5% stop is at $95.00.' },
      { candle: 4, text: expect.stringContaining('dips to $94.00') },
      { candle: 5, text: expect.stringContaining('A close of $93.50') },
      { candle: 6, text: 'It sells at the next open, $93.00. The 5% stop lost 7%.' },
    ]);
  });

  it('mark the very fall that the engine reports as the drawdown', () => {
    const { metrics, pnl, peak, trough } = exampleResult();
    expect(pnl[peak] - pnl[trough]).toBeCloseTo(metrics.maxDrawdown, 6);
    expect(metrics.trades).toBeGreaterThanOrEqual(ENOUGH_TRADES);
  });

  it('follow the setting that a real search holds out, which goes on to be middling', () => {
    const { market, rule, ranges, early, late } = luckySearch();
    const { heldOutPnl, heldOutStanding } = search(market, rule, ranges).overfit;
    expect(early.winnerPnl).toBeGreaterThan(0);
    expect(late.winnerPnl).toBeCloseTo(heldOutPnl, 6);
    expect(Math.abs(heldOutStanding - 50)).toBeLessThan(10);
  });
});
