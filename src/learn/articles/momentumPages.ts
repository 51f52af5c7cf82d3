import type { ConditionType } from '../../engine/conditions';
import type { IndicatorPage } from './page';

import { initialParams } from '../../engine/conditions';
import { formatNumber } from '../../format/numbers';
import { exampleRule } from '../examples/rules';

const macd = initialParams('macdCrossUp');
const levelOf = (type: ConditionType) => formatNumber(initialParams(type).level);

export const MOMENTUM_PAGES = {
  macd: {
    reading: [
      'Over zero, the fast average leads and the trend is up. Under zero, it is down.',
      'MACD crossing above its signal line means that momentum is turning up. Crossing below, it is turning down.',
      'A new high in the price with a lower high in MACD shows a rise that is slowing.',
    ],
    computing: [
      `Take a fast and a slow EMA of the closes: ${macd.fast} and ${macd.slow} candles by default.`,
      'MACD is the fast one less the slow one.',
      `The signal line is an EMA of MACD itself, ${macd.signal} candles by default.`,
    ],
    misleads: [
      'It is measured in dollars. A reading of 500 is huge when the price is $5,000 and small when it is $100,000.',
      'A fall that only slows down gives a cross up, while the price goes on falling.',
      'In a flat market the two lines keep crossing.',
    ],
    markets: {
      Stocks:
        'Crosses are read in the same way. The size of MACD follows the share’s price, so it cannot be compared between two shares.',
      Forex:
        'Readings can be tiny, such as 0.0012, because the prices are small. Crosses and the zero line mean the same.',
    },
    rule: exampleRule({ macdCrossUp: {} }, { macdCrossDown: {}, stopLoss: {} }),
  },
  rsi: {
    reading: [
      `By custom, under ${levelOf('rsiBelow')} is oversold and over ${levelOf('rsiAbove')} is overbought.`,
      `A climb back above ${levelOf('rsiCrossUp')} shows that a hard fall has eased.`,
      'In an uptrend RSI spends most of its time over 50, and in a downtrend under it.',
    ],
    computing: [
      'Take each change from one close to the next as a gain or a loss. The other counts as zero.',
      'Keep an average of the gains and one of the losses. Each starts as a simple average, and then each new candle weighs 1 ÷ length.',
      'RSI is 100 × gain ÷ (gain + loss). If the price has not moved at all, it is 50.',
    ],
    misleads: [
      'Oversold does not mean cheap. In a crash RSI can stay low while the price keeps falling.',
      'Selling at overbought leaves the strongest rises early.',
      'RSI can recover while the price only drifts sideways.',
    ],
    markets: {
      Stocks:
        'The scale is the same for every share. A low reading after bad company news may reflect a lasting change, not a passing dip.',
      Forex:
        'It is often used on pairs that keep to a range. A change in interest rates can hold it near an extreme for weeks.',
    },
    rule: exampleRule({ rsiCrossUp: {} }, { rsiAbove: {}, stopLoss: {} }),
  },
  stochastic: {
    reading: [
      `By custom, under ${levelOf('stochasticCrossUp')} is oversold and over ${levelOf('stochasticCrossDown')} is overbought.`,
      '%K crossing above %D in the low zone is a turn up from the bottom of the range.',
      '%K crossing below %D in the high zone is a turn down from the top.',
    ],
    computing: [
      'Find the highest high and the lowest low over the length, this candle included.',
      'The raw reading is 100 × (close − low) ÷ (high − low). If the range is flat, it is 50.',
      '%K is a simple average of the raw reading, and %D is a simple average of %K.',
    ],
    misleads: [
      'In a trend it sticks to one end and keeps signalling against the move.',
      'It ignores how wide the range is. In a very quiet market a tiny move swings it from end to end.',
      'It can jump when an old high or low drops out of the range.',
    ],
    markets: {
      Stocks:
        'It is read in the same way. An overnight gap stretches the range, and skews the reading until the candles before it drop out.',
      Forex:
        'It is common on short timeframes. Ranges shrink in quiet hours, so a signal may rest on a move smaller than the spread.',
    },
    rule: exampleRule({ stochasticCrossUp: {} }, { stochasticCrossDown: {}, stopLoss: {} }),
  },
  rci: {
    reading: [
      `Over ${levelOf('rciCrossDown')} the closes have been rising steadily. Under ${levelOf('rciCrossUp')} they have been falling steadily.`,
      'Leaving one of those zones shows that the steady run has broken.',
      'Near zero, the closes lean neither up nor down.',
    ],
    computing: [
      'Rank the closes within the length from lowest to highest. Equal closes share the average of their ranks.',
      'Rank the same candles from oldest to newest.',
      'RCI is 100 × the correlation of the two rankings: how well they agree. If every close is the same, it is 0.',
    ],
    misleads: [
      'It cannot see size. A row of one-cent rises reads 100, the same as a huge rally.',
      'It stays at an extreme for as long as a trend lasts, and any pause looks like a turn.',
      'With a short length it swings from end to end every few candles.',
    ],
    markets: {
      Stocks: 'Only the order of the closes matters, so a large gap disturbs it less than it does most indicators.',
      Forex:
        'It is popular with currency traders in Japan, who often watch a short, a medium and a long length together.',
    },
    rule: exampleRule({ rciCrossUp: {} }, { rciCrossDown: {}, stopLoss: {} }),
  },
} satisfies Record<string, IndicatorPage>;
