import type { ConditionWording } from './entry';

import { AVERAGE, BANDS, CLOUD, DMI, MACD, RCI, RSI, SAR, STOCHASTIC, STREAK, TWO_AVERAGES } from './paramMeanings';

/** The sell conditions that depend on the prices alone. */
export const SELL_TERMS = {
  consecutiveUp: {
    body: 'It sells into a burst of strength. Rises from before the buy count too, and it sells whether or not the trade is ahead.',
    example:
      'Closes of $100, $101, $103 and $104 are three rises in a row. With a count of 3 it is first true at $104.',
    params: STREAK,
    related: ['consecutiveDown', 'dipStreak', 'takeProfit'],
    aliases: ['consecutive up'],
  },
  consecutiveDown: {
    body: 'It leaves when the price keeps slipping. Falls from before the buy count too. It is not a stop-loss: one small rise resets the count, however deep the loss.',
    example: 'With a count of 3, closes of $100, $99, $98 and $97 sell. Closes of $100, $90, $91 and $80 do not.',
    params: STREAK,
    related: ['consecutiveUp', 'dipStreak', 'stopLoss'],
    aliases: ['consecutive down'],
  },
  emaCrossDown: {
    body: 'Recent prices have sunk under older ones, so the uptrend may be over. It comes well after the top. If the fast EMA is already underneath at the buy, it has to rise above and fall again first.',
    example: 'The fast EMA drops from $111 to $109 while the slow one stays near $110. It is true on that candle.',
    params: TWO_AVERAGES,
    related: ['emaCrossUp', 'closeBelowEma', 'trailingStop'],
    aliases: ['dead cross', 'death cross'],
  },
  smaCrossDown: {
    body: 'The average of the last few closes has sunk under the average of many. It sits through small dips, and in a sudden crash it comes long after the damage.',
    example:
      'The price peaked at $130. By the time the fast SMA slips under the slow one at $120, the close is down to $114.',
    params: TWO_AVERAGES,
    related: ['smaCrossUp', 'emaCrossDown', 'stopLoss'],
    aliases: ['dead cross', 'death cross'],
  },
  closeBelowEma: {
    body: 'It holds for as long as the price stays over its average. It needs no cross, so a rule that buys dips under the same average may be sold at its very first close.',
    example: 'The EMA is near $100. Closes of $104 and $101 keep the trade, and a close of $99 sells it.',
    params: AVERAGE,
    related: ['closeAboveEma', 'emaCrossDown', 'crossAndState'],
  },
  aboveUpperBand: {
    body: 'It sells a price that is unusually high next to its recent swings. The band follows the price down, so it can be reached at a loss.',
    example:
      'Bought at $100, the price sinks and the upper band comes down to $94. A close of $95 then sells, about 5% under the entry.',
    params: BANDS,
    related: ['belowLowerBand', 'upperBandBreakout', 'meanReversion'],
  },
  macdCrossDown: {
    body: 'Momentum has turned downward. A rise that merely slows is enough, so it often leaves a long trend early.',
    example: 'MACD falls from 5 to 3 while its signal line stays near 4. That counts, although MACD is still positive.',
    params: MACD,
    related: ['macdCrossUp', 'momentum', 'trailingStop'],
  },
  rsiAbove: {
    body: 'It sells after a one-sided rise. A strong trend may go much further without you. In a long fall RSI may not reach the level at all, and the trade stays open.',
    example: 'With a level of 70, RSI reads 62, 68, 73. It is true at 73.',
    params: { ...RSI, level: 'RSI must be over this. A higher one holds on for longer.' },
    related: ['rsiCrossUp', 'oscillator', 'stopLoss'],
  },
  stochasticCrossDown: {
    body: 'The price has been closing near the top of its range and has just begun to slip. In a strong rise this happens at nearly every pause.',
    example:
      '%K falls from 90 to 83 while %D stays near 86. With a level of 80 that counts. The same cross near 60 does not.',
    params: { ...STOCHASTIC, level: '%D must be over this at the cross. A higher one gives fewer signals.' },
    related: ['stochasticCrossUp', 'oscillator', 'stopLoss'],
  },
  rciCrossDown: {
    body: 'Closes had been rising in nearly perfect order, and that order has begun to break. If RCI never reaches the level, it cannot cross it, and this never sells.',
    example: 'With a level of 80, RCI reads 95, 87, 70. It is true at 70.',
    params: { ...RCI, level: 'RCI must drop past this. The higher it is, the steadier the rise must have been.' },
    related: ['rciCrossUp', 'oscillator', 'stopLoss'],
  },
  dmiCrossDown: {
    body: 'Pushes to lower lows now outweigh pushes to higher highs. It reads highs and lows, so one deep spike can set it off even when the close recovers.',
    example: '+DI falls from 24 to 20 while −DI rises from 19 to 23. It is true on that candle.',
    params: DMI,
    related: ['dmiCrossUp', 'adxAbove', 'whipsaw'],
  },
  belowCloud: {
    body: 'Ichimoku calls this a downtrend. After a fast rise the cloud lies far under the price, so much of a gain can be gone before this sells.',
    example: 'The cloud runs from $96 to $100. A close of $98 is inside it and keeps the trade. A close of $95 sells.',
    params: CLOUD,
    related: ['aboveCloud', 'ichimokuCrossUp', 'chandelierStop'],
  },
  donchianBreakdown: {
    body: 'It sells at a new low. In a rise the channel’s floor climbs behind the price like a trailing stop. Unlike a stop, the floor can also sink.',
    example:
      'The lowest low of the 10 candles before is $97. A close of $96 sells. A dip to $95 that closes at $98 does not.',
    params: { length: 'How many earlier candles set the floor. A shorter one leaves sooner.' },
    related: ['donchianBreakout', 'trailingStop', 'breakout'],
  },
  sarFlipDown: {
    body: 'A candle’s low has passed the rising dots, so they jump overhead. The sale is at the next open, not at the price of the dot.',
    example:
      'The dot is at $110. A candle dips to $109 and closes at $112. The low is enough, so it is true on that candle.',
    params: SAR,
    related: ['sarFlipUp', 'trailingStop', 'fill'],
  },
} satisfies Record<string, ConditionWording>;
