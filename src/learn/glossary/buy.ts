import type { ConditionWording } from './entry';

import {
  AVERAGE,
  BANDS,
  CLOUD,
  DMI,
  ICHIMOKU,
  MACD,
  RCI,
  RSI,
  SAR,
  STOCHASTIC,
  STREAK,
  TWO_AVERAGES,
} from './paramMeanings';

export const BUY_TERMS = {
  emaCrossUp: {
    body: 'Recent prices have overtaken older ones, which is how an uptrend starts. It is also how many false starts look. The cross always comes after the low, so part of the rise is already gone.',
    example:
      'The fast EMA climbs from $99 to $101 while the slow one stays near $100. It is true on that candle, and not on the next.',
    params: TWO_AVERAGES,
    related: ['emaCrossDown', 'smaCrossUp', 'whipsaw'],
    aliases: ['golden cross', 'GC', 'EMA crossover', 'MA crossover'],
  },
  smaCrossUp: {
    body: 'The average of the last few closes has overtaken the average of many. Simple averages react less to the newest close than EMAs do, so a sudden turn tends to show later.',
    example:
      'On daily candles, SMA 50 rises from $99.80 to $100.30 while SMA 200 stays near $100. This is the golden cross of the news.',
    params: TWO_AVERAGES,
    related: ['smaCrossDown', 'emaCrossUp', 'whipsaw'],
    aliases: ['golden cross', 'GC', 'SMA crossover', 'MA crossover'],
  },
  closeAboveEma: {
    body: 'It stays true for long stretches, so it works best as a filter. Join it to another condition with AND, and that one can buy only while the price is over its average.',
    example:
      'The EMA is $100. Another condition fires at a close of $104 and the rule buys. At a close of $97 it does not.',
    params: AVERAGE,
    related: ['trend', 'closeBelowEma', 'lowWinRate'],
    aliases: ['trend filter'],
  },
  smaDiscount: {
    body: 'It buys a price that has dropped well under its average, in the hope of a rebound. The distance can also close by the average coming down, with no rebound at all.',
    example: 'The SMA is $100 and the discount is 5%. A close of $94 counts. A close of exactly $95 does not.',
    params: { ...AVERAGE, percent: 'How far under the average the close must be. Short timeframes need a small one.' },
    related: ['meanReversion', 'belowLowerBand', 'stopLoss'],
    aliases: ['MA deviation', 'envelope'],
  },
  belowLowerBand: {
    body: 'The price is unusually low next to its recent swings, and this buys in the hope of a rebound. In a hard fall the band drops too, and the price can slide down along it.',
    example:
      'The average is $100 and the standard deviation is $2. At 2 deviations the lower band is $96, so a close of $95 counts.',
    params: BANDS,
    related: ['aboveUpperBand', 'meanReversion', 'stopLoss'],
  },
  upperBandBreakout: {
    body: 'It takes an unusually high close as the start of a move. It is true on the first close over the band, and not again until a close has been back inside.',
    example: 'The upper band is near $104. Closes of $103, $105 and $106 give one signal, at $105.',
    params: BANDS,
    related: ['breakout', 'aboveUpperBand', 'volumeSpike'],
  },
  macdCrossUp: {
    body: 'Momentum has turned upward: a rise is speeding up, or a fall is slowing down. It tends to come before a cross of the averages themselves, and more often.',
    example: 'MACD rises from −3 to −1 while its signal line stays near −2. That counts, although both are under zero.',
    params: MACD,
    related: ['macdCrossDown', 'macdAboveZero', 'momentum'],
  },
  macdAboveZero: {
    body: 'It is true for as long as the fast average leads, so it suits AND as a trend filter. It becomes true at an EMA golden cross of the same lengths.',
    example: 'The fast EMA is $102 and the slow one is $100. MACD is 2, so it is true, even if MACD is falling.',
    params: TWO_AVERAGES,
    related: ['macdCrossUp', 'emaCrossUp', 'crossAndState'],
  },
  rsiBelow: {
    body: 'Falls have far outweighed rises, and this buys without waiting for a turn. It stays true while RSI is low, so it can buy again right after a stop has sold.',
    example: 'With a level of 30, RSI reads 34, 28, 25, 31. It is true at 28 and at 25.',
    params: { ...RSI, level: 'RSI must be under this. A lower one waits for a harder fall.' },
    related: ['rsiCrossUp', 'rsiAbove', 'oscillator'],
  },
  rsiCrossUp: {
    body: 'It waits for a hard fall to ease before it buys. It misses the lowest close in return for a first sign of a rebound, which may not last.',
    example: 'With a level of 30, RSI reads 34, 28, 25, 31. It is true only at 31.',
    params: { ...RSI, level: 'RSI must climb past this. A low one looks for rebounds, and 50 for a new rise.' },
    related: ['rsiBelow', 'rsiAbove', 'crossAndState'],
  },
  stochasticCrossUp: {
    body: 'The price has been closing near the bottom of its range and has just begun to lift. In a steady fall this can happen again and again.',
    example:
      '%K rises from 12 to 18 while %D stays near 15. With a level of 20 that counts. The same cross near 45 does not.',
    params: { ...STOCHASTIC, level: '%D must be under this at the cross. A lower one gives fewer signals.' },
    related: ['stochasticCrossDown', 'oscillator', 'closeAboveEma'],
  },
  rciCrossUp: {
    body: 'Closes had been falling in nearly perfect order, and that order has begun to break. A pause is enough to do it: the price need not have risen much.',
    example: 'With a level of −80, RCI reads −95, −88, −72. It is true at −72.',
    params: { ...RCI, level: 'RCI must climb past this. The lower it is, the steadier the fall must have been.' },
    related: ['rciCrossDown', 'oscillator', 'meanReversion'],
  },
  dmiCrossUp: {
    body: 'Pushes to higher highs now outweigh pushes to lower lows. In a quiet market the two lines keep swapping places, so it is often joined with a test of ADX.',
    example: '+DI rises from 19 to 23 while −DI falls from 22 to 20. It is true on that candle.',
    params: DMI,
    related: ['adxAbove', 'dmiCrossDown', 'whipsaw'],
  },
  adxAbove: {
    body: 'It says that the price has been moving one way, but not which way. Alone it buys a crash as readily as a rally, so join it with AND to a condition that has a direction.',
    example: 'With a level of 25, an ADX of 32 counts, whether the price has been climbing or sinking.',
    params: { ...DMI, level: 'ADX must be over this. A higher one asks for a stronger, and usually older, trend.' },
    related: ['dmiCrossUp', 'trend', 'joins'],
  },
  ichimokuCrossUp: {
    body: 'The middle of the short range has risen past the middle of the medium one. It counts wherever the cloud is. Many traders act on it only above the cloud.',
    example: 'The conversion line rises from $99 to $102 while the base line stays at $100. It is true on that candle.',
    params: ICHIMOKU,
    related: ['aboveCloud', 'belowCloud', 'emaCrossUp'],
    aliases: ['TK cross'],
  },
  aboveCloud: {
    body: 'Ichimoku calls this an uptrend. It stays true for long stretches, so it suits AND as a filter. A close inside the cloud is neither above nor below it.',
    example: 'The cloud runs from $96 to $100. A close of $103 counts, and a close of $98 does not.',
    params: CLOUD,
    related: ['ichimokuCrossUp', 'belowCloud', 'trend'],
  },
  donchianBreakout: {
    body: 'It buys a new high, on the idea that every long rise has to make one. It is true on every candle that closes over the channel, so it can fire several times in a row.',
    example:
      'The highest high of the 20 candles before is $108. A close of $109 counts. A spike to $110 that closes at $107 does not.',
    params: { length: 'How many earlier candles the close must beat. A longer one gives fewer breakouts.' },
    related: ['donchianBreakdown', 'breakout', 'volumeSpike'],
  },
  sarFlipUp: {
    body: 'A candle’s high has passed the falling dots, so they jump underneath and start to climb. The high is enough, even if the candle closes lower.',
    example:
      'The dot is at $104 and a candle reaches $105. The dot moves down to the lowest low of the fall, and it is true on that candle.',
    params: SAR,
    related: ['sarFlipDown', 'adxAbove', 'whipsaw'],
  },
  volumeSpike: {
    body: 'Something has drawn a crowd. It may be a rush to buy or a rush to sell, so join it with AND to a condition that has a direction.',
    example:
      'The 20 candles before averaged 50 BTC. With a multiplier of 2, a volume of 120 BTC counts, and exactly 100 BTC does not.',
    params: {
      length: 'How many earlier candles set the usual volume.',
      multiplier: 'How many times the usual volume it must exceed.',
    },
    related: ['breakout', 'donchianBreakout', 'joins'],
  },
  dipStreak: {
    body: 'It buys after a row of lower closes, however small they are. It stays true for as long as the row goes on. An unchanged close ends the row.',
    example: 'Closes of $100, $99, $97 and $96 are three falls in a row. With a count of 3 it is first true at $96.',
    params: STREAK,
    related: ['meanReversion', 'consecutiveUp', 'positionsHeld'],
    aliases: ['buy the dip', 'pullback'],
  },
} satisfies Record<string, ConditionWording>;
