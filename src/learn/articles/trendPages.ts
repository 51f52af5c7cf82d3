import type { IndicatorPage } from './page';

import { initialParams } from '../../engine/conditions';
import { exampleRule } from '../examples/rules';

const adx = initialParams('adxAbove');
const cloud = initialParams('aboveCloud');
const sar = initialParams('sarFlipUp');

export const TREND_PAGES = {
  sma: {
    reading: [
      'A rising line with the price over it is an uptrend. A falling line with the price under it is a downtrend.',
      'A short average crossing above a long one is a golden cross. The opposite is a dead cross.',
      'A price far from its average is stretched. Some rules buy that, in the hope of a return.',
    ],
    computing: [
      'Take as many closes as the length, ending with this candle’s.',
      'Add them up and divide by the length.',
    ],
    misleads: [
      'It runs about half its length behind the price, so every turn shows late.',
      'In a sideways market the averages keep crossing, and each cross can be a small loss.',
      'It can move just because an old, extreme close has dropped out of it.',
    ],
    markets: {
      Stocks:
        'The 50-day and 200-day averages are widely watched. Stocks trade five days a week, so 200 daily candles cover over nine months, against under seven for Bitcoin.',
      Forex: 'It works the same way. Brokers end the day at different hours, so their daily averages differ a little.',
    },
    rule: exampleRule({ smaCrossUp: {} }, { smaCrossDown: {}, stopLoss: {} }),
  },
  ema: {
    reading: [
      'A price over a rising EMA is in an uptrend. A long EMA makes a simple trend filter.',
      'The fast EMA crossing above the slow one is a golden cross. The opposite is a dead cross.',
      'Two EMAs that spread apart show a trend gaining pace. Tangled ones show no trend.',
    ],
    computing: [
      'Start with the simple average of the first closes, as many as the length.',
      'Take a weight of 2 ÷ (length + 1).',
      'On each later candle, move that share of the way from the last EMA to the new close.',
    ],
    misleads: [
      'Reacting sooner also means reacting to more noise. One sharp candle can cause a cross.',
      'It still lags. A cross buys after the low and sells after the top.',
      'In a sideways market it can lose many times in a row.',
    ],
    markets: {
      Stocks:
        'It is read in the same way. An overnight gap pulls it sharply, so a cross may come when the whole move is already over.',
      Forex:
        'The sums are the same. Large currency pairs often drift sideways for months, which is where crosses do worst.',
    },
    rule: exampleRule({ emaCrossUp: {} }, { emaCrossDown: {}, stopLoss: {} }),
  },
  dmi: {
    reading: [
      'When +DI is over −DI, upward pushes lead. When it is under, downward ones do.',
      `By custom, an ADX over ${adx.level} is a strong trend, up or down.`,
      'A falling ADX means that the trend is fading, not that the price is falling.',
    ],
    computing: [
      'Measure how far the high rose and how far the low fell since the candle before. Only the larger of the two counts, and only if it is positive.',
      'Smooth the upward and the downward pushes, each new candle weighing 1 ÷ length. As percents of the ATR, they are +DI and −DI.',
      'Take the distance between the two as a percent of their sum. Smoothed again, that is ADX.',
    ],
    misleads: [
      'ADX is smoothed twice, so it may call a trend strong just as the trend ends.',
      'At a fresh cross, a high ADX is mostly left over from the move before.',
      'In a quiet market +DI and −DI cross all the time.',
    ],
    markets: {
      Stocks:
        'The lines are percents, so the same levels suit a share of any price. One large gap can keep them high for weeks.',
      Forex:
        'It is often used to tell a trending pair from a sideways one. Highs and lows differ between brokers, so the readings do too.',
    },
    rule: exampleRule({ dmiCrossUp: {}, adxAbove: { level: 20 } }, { dmiCrossDown: {}, stopLoss: {} }),
  },
  ichimoku: {
    reading: [
      'A close above the cloud is an uptrend, and one below it is a downtrend. Inside, there is no verdict.',
      'The conversion line crossing above the base line is an upturn.',
      'A flat line means that its range has the same high and low as before.',
    ],
    computing: [
      `The conversion line is halfway between the highest high and the lowest low of the last ${cloud.conversion} candles, by default. The base line is the same over ${cloud.base}.`,
      `Span A is halfway between those two lines. Span B is the middle of the last ${cloud.span} candles’ range.`,
      `The cloud lies between the spans as they stood ${cloud.base - 1} candles earlier: one less than the base length. The lagging line of other charts is not used.`,
    ],
    misleads: [
      'Other charts draw the cloud ahead of the price, so it looks like a forecast. It is only old prices moved forward.',
      'By the time every part agrees, much of the move may be over.',
      'In a sideways market the price keeps passing through the cloud.',
    ],
    markets: {
      Stocks:
        'It was made for daily charts of Japanese shares, and its usual lengths come from there. They have no special meaning in a market that never closes.',
      Forex:
        'It is read in the same way, mostly on 4-hour and daily candles. One spike on a news release can hold a line flat for its whole length.',
    },
    rule: exampleRule({ ichimokuCrossUp: {}, aboveCloud: {} }, { belowCloud: {}, stopLoss: {} }),
  },
  sar: {
    reading: [
      'Dots under the price mark an uptrend. Dots over it mark a downtrend.',
      'A switch of sides, called a flip, is the signal.',
      'The nearer the dots are to the price, the smaller the move that will flip them.',
    ],
    computing: [
      'In an uptrend, each dot moves a share of the way to the trend’s highest high. That share is its pace.',
      `By default the pace starts at ${sar.step}, and grows by as much with each new high, up to ${sar.max}. A dot never goes over the lows of the two candles before.`,
      'When a low goes under the dot, the dot jumps to the highest high and the pace starts again. A downtrend is the mirror image.',
    ],
    misleads: [
      'It always shows a trend, even when there is none, and then it flips back and forth.',
      'The dots close in even while the price rests, so a pause can end a good trade.',
      'One brief spike is enough to flip it.',
    ],
    markets: {
      Stocks:
        'It is often used as a trailing stop. A share can gap far past the dot overnight, so the dot is no promise of a selling price.',
      Forex: 'It works the same way. On short timeframes, quiet hours and news spikes cause many false flips.',
    },
    rule: exampleRule({ sarFlipUp: {} }, { sarFlipDown: {}, stopLoss: {} }),
  },
} satisfies Record<string, IndicatorPage>;
