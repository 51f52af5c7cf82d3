import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listGlossary, listMatches } from './contents';
import { ENTRIES } from './glossary';

const idsFor = (query) => listMatches(query).flatMap(({ entry }) => entry?.id ?? []);

describe('searching the glossary', () => {
  it.each([
    ['sma', ['MA', 'sma', 'moving averages']],
    ['ema', ['EMA', 'ema', ' Ema ', 'ＥＭＡ', 'E.M.A.', 'EMAs', 'expon', 'EMA 200']],
    ['bollinger', ['BB', 'boll', 'bollinger band', 'Bollínger']],
    ['stopLoss', ['SL', 'S/L', 'stop loss', 'stoploss', 'STOP-LOSS', 'stop', 'What is a stop-loss?']],
    ['takeProfit', ['TP', 'take-profit']],
    ['maxDrawdown', ['DD', 'drawdown', 'draw down']],
    ['maxDrawdownPct', ['MDD', 'max dd']],
    ['profitFactor', ['PF', 'factor profit']],
    ['totalPnl', ['PnL', 'P/L', 'P&L', 'p & l', 'pl', 'profit']],
    ['candle', ['OHLC', 'candles', 'bars']],
    ['rsi', ['rsi', 'relative strength', 'RSI(14)']],
    ['dmi', ['ADX', '+DI', '-DI', '−DI']],
    ['stochastic', ['%K', 'stochastics']],
    ['buyHoldPnl', ['B&H', 'buy & hold', 'hodl']],
    ['joins', ['and', 'OR']],
    ['stagedTrailingStop', ['3 stage', 'three stage']],
    ['overfit', ['overfit', 'over-fitting', 'curve fit']],
  ])('puts %s first', (id, queries) => {
    for (const query of queries) expect(idsFor(query)[0], query).toBe(id);
  });

  it('puts every entry first for its own title, and in the first two for its other names', () => {
    for (const { id, title, aliases = [] } of ENTRIES) {
      expect(idsFor(title.toUpperCase())[0], title).toBe(id);
      for (const alias of aliases) expect(idsFor(alias).slice(0, 2), alias).toContain(id);
    }
  });

  it('ranks titles over mentions', () => {
    expect(idsFor('rsi').slice(0, 4)).toEqual(['rsi', 'rsiBelow', 'rsiCrossUp', 'rsiAbove']);
    expect(idsFor('trailing').slice(0, 3)).toEqual(['trailingStop', 'stagedTrailingStop', 'chandelierStop']);
  });

  it('does not take an abbreviation for the start of any word in a text', () => {
    expect(idsFor('MA')).not.toContain('volatility');
  });

  it.each(['zzzz', '(', '.*', '\\', '日本', '🚀', 'constructor', 'rsi zzzz'])('finds nothing for %s', (query) => {
    expect(listMatches(query)).toEqual([]);
  });

  it('takes any text, and lists nothing twice', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (query) => {
        const keys = listMatches(query).map(({ key }) => key);
        expect(new Set(keys).size).toBe(keys.length);
      }),
    );
  });
});

describe('the Learn tab’s lists', () => {
  it('finds guides as well as terms', () => {
    expect(listMatches('reading')[1].key).toBe('article:results');
    expect(listMatches('rsi')[1].key).toBe('term:rsi');
    expect(listMatches('forex').filter(({ kind }) => kind === 'article').length).toBeGreaterThan(10);
  });

  it('lists each entry once, and one category alone on request', () => {
    const entriesIn = (category) => listGlossary(category).flatMap(({ entry }) => entry ?? []);
    expect(new Set(entriesIn(null))).toEqual(new Set(ENTRIES));
    expect(entriesIn(null)).toHaveLength(ENTRIES.length);
    expect(new Set(entriesIn('sell').map(({ category }) => category))).toEqual(new Set(['sell']));
  });
});
