import type { IndicatorPage } from './page';

import { initialParams } from '../../engine/conditions';
import { exampleRule } from '../examples/rules';

const bands = initialParams('belowLowerBand');

export const ACTIVITY_PAGES = {
  bollinger: {
    reading: [
      'Most closes fall between the bands. One outside is unusual for the recent past.',
      'A rebound rule buys under the lower band. A breakout rule takes the opposite view, and buys over the upper one.',
      'Narrow bands, called a squeeze, show a calm market. They do not say which way it will break.',
    ],
    computing: [
      `The middle line is the simple average of the last ${bands.length} closes, by default.`,
      'Square each of those closes’ distance from it, average the squares, and take the square root. That is the standard deviation.',
      `The bands lie a set number of deviations over and under the middle: ${bands.deviations} by default.`,
    ],
    misleads: [
      'A band is not a wall. In a strong trend the price runs along it.',
      'The bands move too. The price can get back inside without recovering at all.',
      'After a calm stretch, even a small move lands outside them.',
    ],
    markets: {
      Stocks:
        'The bands size themselves to each share. A gap on company results can land far outside them and stay there.',
      Forex:
        'They adapt to the smaller moves by themselves. On short timeframes they narrow in quiet hours and widen when a large market opens.',
    },
    rule: exampleRule({ belowLowerBand: {} }, { aboveUpperBand: {}, stopLoss: {} }),
  },
  donchian: {
    reading: [
      'A close over the top is a breakout. A close under the bottom is a breakdown.',
      'A channel that climbs in steps is an uptrend. A flat one is a sideways market.',
      'Its height is how far the price has ranged over the length.',
    ],
    computing: [
      'Take as many candles as the length, ending with the one before this. Counting this one too, no close could ever be outside.',
      'The top is their highest high, and the bottom is their lowest low.',
    ],
    misleads: [
      'Many breakouts fail, and then the rule has bought at the very top of the range.',
      'The far edge can be a long way down, so much of a gain is given back before it sells.',
      'One freak spike sets an edge for the whole length.',
    ],
    markets: {
      Stocks:
        'A 52-week high is the same idea, on about 250 daily candles. A breakout by a gap fills far over the channel.',
      Forex:
        'Trend followers have long used it on currencies. Brief spikes through an obvious high are common, which is a reason to wait for the close.',
    },
    rule: exampleRule({ donchianBreakout: {} }, { donchianBreakdown: initialParams('donchianBreakout'), stopLoss: {} }),
  },
  atr: {
    reading: [
      'A rising ATR means larger candles, and a falling one means a calmer market.',
      'It has no direction, so it gives no buy signal. It sets the distance to a stop or a target.',
      'A stop less than one ATR away is within reach of a single ordinary candle.',
    ],
    computing: [
      'A candle’s true range is its high less its low, stretched to take in the close before if that lies outside.',
      'ATR starts as the simple average of the first true ranges, as many as the length.',
      'After that it moves 1 ÷ length of the way to each new true range.',
    ],
    misleads: [
      'It describes the recent past. A stop set in a calm spell is too tight when the calm ends.',
      'It is measured in dollars, so it grows with the price even if the market is no wilder.',
      'After a crash it stays high, so an ATR stop then risks much more than usual.',
    ],
    markets: {
      Stocks:
        'The true range counts overnight gaps, which a plain high less low would miss. Divide it by the price to compare two shares.',
      Forex:
        'It is usually quoted in pips: steps of 0.0001 for most pairs. A stop of two ATRs carries over from Bitcoin far better than a stop of 5%.',
    },
    rule: exampleRule({ dipStreak: {} }, { atrTarget: {}, atrStop: {} }),
  },
  volume: {
    reading: [
      'Compare a bar with the ones just before it. The number alone says little.',
      'A move on high volume had much trading behind it. One on low volume had little.',
      'A spike can mark the start of a move, or the last rush at its end.',
    ],
    computing: [
      'Volume comes with each candle, in BTC, from the one exchange that supplies the prices.',
      'The usual volume is the simple average of the candles before this one, as many as the length.',
      'A spike is a volume over the usual one times the multiplier.',
    ],
    misleads: [
      'A panic makes as large a spike as a rally.',
      'One exchange is a small part of all Bitcoin trading.',
      'It follows the clock. After a quiet weekend, an ordinary Monday can look like a spike.',
    ],
    markets: {
      Stocks:
        'Volume is counted in shares, and is more complete. It is high near the open and the close on most days, so those spikes mean little.',
      Forex:
        'There is no central exchange, and so no total volume. Most charts count price changes instead, which is called tick volume.',
    },
    rule: exampleRule({ volumeSpike: {} }, { trailingStop: {} }),
  },
} satisfies Record<string, IndicatorPage>;
