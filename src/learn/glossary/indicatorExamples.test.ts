// Gives the engine the prices of a worked example, and looks for its answer in the example's words.
import { describe, expect, it } from 'vitest';

import { GLOSSARY } from '.';
import { rowsOf } from '../../../dev/testing/rules';
import { buySignal } from '../../engine/chain';
import { FORMULAS } from '../../engine/indicators';
import { countCandles, isPeriodAllowed } from '../../engine/periods';
import { isSet } from '../../engine/signal';
import { DAY_MS } from '../../engine/timeframes';
import { formatNumber } from '../../format/numbers';
import { exampleMarket, marketOf } from '../examples/prices';

/** Each candle is a flat price, or `[open, high, low, close, volume]`. */
const pricesOf = (candles) => marketOf(candles.map((c) => (Array.isArray(c) ? c : [c, c, c, c, 1])));
const times = (count, candle) => Array(count).fill(candle);
const volumeOf = (volume) => [100, 100, 100, 100, volume];

function trueOn(market, chain) {
  const signal = buySignal(market, rowsOf('buy', chain));
  return [...market.candles.close.keys()].filter((index) => isSet(signal, index));
}

describe('the worked examples of indicators', () => {
  const ichimoku = [[95, 100, 90, 100], [100, 110, 100, 108], 105];
  const donchian = [[100, 104, 99, 102], [102, 108, 101, 104], [104, 106, 97, 100], 120];

  it.each([
    ['sma', 'SMA 5 is $#.', 'sma', [5], [100, 102, 101, 105, 107]],
    ['indicator', 'moves only to $#.', 'sma', [10], [...times(10, 100), 110]],
    ['ema', 'lifts it to $#.', 'ema', [9], [...times(9, 100), 110]],
    ['bollinger', 'the bands are $# and', 'band', [4, -2], [98, 102, 98, 102]],
    ['bollinger', 'and $#.', 'band', [4, 2], [98, 102, 98, 102]],
    ['macd', 'so MACD is #.', 'macd', [1, 2], [97, 103]],
    ['rsi', '= #.', 'rsi', [2], [100, 106, 104]],
    ['stochastic', 'raw reading is #.', 'stochasticK', [3, 1], [90, 110, 105]],
    ['rci', 'RCI 5 is #.', 'rci', [5], [100, 101, 103, 102, 104]],
    ['ichimoku', 'conversion line is $#.', 'midpoint', [2], ichimoku],
    ['ichimoku', 'base line is $#.', 'midpoint', [3], ichimoku],
    ['donchian', 'runs from $# to', 'channelBottom', [3], donchian],
    ['donchian', 'to $#.', 'channelTop', [3], donchian],
    ['sar', 'to $#.', 'sar', [0.02, 0.2], [[100, 101, 100, 101], [105, 110, 105, 108], 108, 108]],
    ['atr', 'true range is $#.', 'atr', [1], [100, [103, 105, 103, 104]]],
    ['atr', 'from $2.20 to $#.', 'atr', [14], [...times(15, [100, 101.1, 98.9, 100]), [103, 105, 103, 104]]],
  ])('%s: “%s”', (id, words, formula, args, candles) => {
    const value = FORMULAS[formula](pricesOf(candles), ...args).at(-1);
    expect(GLOSSARY[id].example).toContain(words.replace('#', formatNumber(value, 2).replace('.00', '')));
  });

  it('period', () => {
    const inAYear = (timeframe) => formatNumber(countCandles({ from: 0, to: 365 * DAY_MS }, timeframe));
    expect(GLOSSARY.period.example).toContain(`${inAYear('4h')} 4-hour candles. It holds ${inAYear('1m')} 1-minute`);
    expect(isPeriodAllowed('1y', '1m', Date.UTC(2027, 0))).toBe(false);
  });
});

describe('the worked examples of signals', () => {
  it.each([
    ['smaDiscount(length=2)', 'A close of $94 counts', true, [106, 94]],
    ['smaDiscount(length=2)', 'exactly $95 does not', false, [105, 95]],
    ['donchianBreakout', 'A close of $109 counts', true, [...times(20, 108), 109]],
    ['donchianBreakout', '$110 that closes at $107 does not', false, [...times(20, 108), [108, 110, 107, 107]]],
    ['donchianBreakdown', 'A close of $96 sells', true, [...times(10, 97), 96]],
    ['donchianBreakdown', '$95 that closes at $98 does not', false, [...times(10, 97), [97, 98, 95, 98]]],
    ['volumeSpike', '120 BTC counts', true, [...times(20, volumeOf(50)), volumeOf(120)]],
    ['volumeSpike', 'exactly 100 BTC does not', false, [...times(20, volumeOf(50)), volumeOf(100)]],
    ['dipStreak', 'first true at $96', true, [100, 99, 97, 96]],
    ['consecutiveUp', 'first true at $104', true, [100, 101, 103, 104]],
    ['consecutiveDown', '$100, $99, $98 and $97 sell', true, [100, 99, 98, 97]],
    ['consecutiveDown', '$100, $90, $91 and $80 do not', false, [100, 90, 91, 80]],
    ['sarFlipDown', 'dips to $109 and closes at $112', true, [110, 115, [115, 115, 109, 112]]],
    ['sarFlipUp', 'at $104 and a candle reaches $105', true, [104, 100, [100, 105, 99, 99]]],
  ])('%s: “%s”', (chain, words, isTrue, candles) => {
    expect(GLOSSARY[chain.split('(')[0]].example).toContain(words);
    expect(trueOn(pricesOf(candles), chain)).toEqual(isTrue ? [candles.length - 1] : []);
  });

  it('MACD rises above zero at the EMA golden cross of the same lengths', () => {
    const above = trueOn(exampleMarket(), 'macdAboveZero');
    const starts = above.filter((index) => index > 25 && !above.includes(index - 1));
    expect(starts.length).toBeGreaterThan(3);
    expect(trueOn(exampleMarket(), 'emaCrossUp(fast=12,slow=26)')).toEqual(starts);
  });

  it('a Stochastic with a signal length of 1 never crosses', () => {
    expect(trueOn(exampleMarket(), 'stochasticCrossUp(signal=2,level=99)')).not.toEqual([]);
    expect(trueOn(exampleMarket(), 'stochasticCrossUp(signal=1,level=99)')).toEqual([]);
  });
});
