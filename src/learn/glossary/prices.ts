import type { Wording } from './entry';

import { WARM_UP_CANDLES } from '../../engine/market';
import { MAX_CANDLES } from '../../engine/periods';
import { formatNumber } from '../../format/numbers';

export const PRICE_TERMS = {
  candle: {
    title: 'Candle',
    summary: 'The open, high, low and close of one slice of time.',
    body: 'The open is the first price and the close is the last. The high and the low are the extremes in between. A candle, also called a bar, is named by the time it opens, in UTC. Only finished candles are tested.',
    example:
      'An hour starts at $100, rises to $104, dips to $99 and ends at $103. Its candle reads O 100, H 104, L 99, C 103.',
    related: ['timeframe', 'volume', 'gap'],
    aliases: ['OHLC', 'OHLCV', 'bar', 'candlestick', 'open', 'high', 'low', 'close', 'closing price', 'wick', 'UTC'],
    article: 'fills',
  },
  timeframe: {
    title: 'Timeframe',
    summary: 'How much time one candle covers.',
    body: 'A rule is checked once per candle, and every length counts candles. So the same rule on a shorter timeframe watches smaller moves and usually trades far more often, which would cost more in fees.',
    example:
      'An average of 24 candles covers 1 day on 1-hour candles, 4 days on 4-hour candles and 24 days on daily ones.',
    related: ['candle', 'period', 'fees'],
    aliases: ['TF', 'interval', 'resolution'],
  },
  period: {
    title: 'Period',
    summary: 'The stretch of history that a test covers.',
    body: `It counts back from the last finished candle, unless you choose your own dates. One test can hold ${formatNumber(MAX_CANDLES)} candles, so short timeframes allow only short periods. A period with both rises and falls tells you the most.`,
    example: 'A year of 365 days holds 2,190 4-hour candles. It holds 525,600 1-minute candles, which is too many.',
    related: ['timeframe', 'warmUp', 'rerun'],
    aliases: ['date range', 'custom dates'],
  },
  warmUp: {
    title: 'Warm-up',
    summary: 'Earlier candles that let indicators settle.',
    body: `An indicator needs past candles before it has a value. So indicators start ${formatNumber(WARM_UP_CANDLES)} candles before your period, or as far back as there are prices. Those candles are never traded or drawn.`,
    example: 'A test starts on 1 March. Its 200-day average is ready that day, built from the months before.',
    related: ['indicator', 'period'],
  },
  indicator: {
    title: 'Indicator',
    summary: 'A number worked out from past prices or volume.',
    body: 'It sums up one side of recent trading, such as its direction or speed. Most have a length: how many candles they look back. A longer one is steadier but reacts later, which is called lag. No indicator knows what comes next.',
    example: 'After 10 closes at $100 the price jumps to $110. The average of the last 10 closes moves only to $101.',
    related: ['sma', 'oscillator', 'signal', 'warmUp'],
    aliases: ['technical analysis', 'TA', 'lag', 'length', 'lookback'],
  },
  oscillator: {
    title: 'Overbought and oversold',
    summary: 'The two ends of an indicator that swings within a range.',
    body: 'Such an indicator is called an oscillator. Near its top the price has risen hard (overbought), and near its bottom it has fallen hard (oversold). Neither means that a turn is due: a strong trend can keep it there.',
    example: 'RSI runs from 0 to 100. By custom, a reading of 78 is overbought and 22 is oversold.',
    related: ['rsi', 'stochastic', 'rci', 'meanReversion'],
    aliases: ['oscillator', 'overbought', 'oversold', 'OB', 'OS'],
  },
  trend: {
    title: 'Trend',
    summary: 'A lasting move in one direction.',
    body: 'In an uptrend each peak and each dip is higher than the last. A trend-following rule buys after a rise has begun and sells after it has turned. It tends to take many small losses while it waits for a few long moves.',
    example: 'The price goes $100, $110, $105, $118, $112. Both the peaks and the dips are rising: an uptrend.',
    related: ['whipsaw', 'closeAboveEma', 'dmi', 'meanReversion'],
    aliases: ['uptrend', 'downtrend', 'trend following', 'bull market', 'bear market', 'bullish', 'bearish'],
  },
  momentum: {
    title: 'Momentum',
    summary: 'How fast the price is moving.',
    body: 'A price can keep rising while its momentum fades, which is called divergence. That sometimes comes before a turn. Often it is only a pause.',
    example:
      'Closes of $100, $106, $109 and $110 gain $6, then $3, then $1. The price is rising and momentum is falling.',
    related: ['macd', 'rsi', 'trend'],
    aliases: ['divergence'],
  },
  meanReversion: {
    title: 'Mean reversion',
    summary: 'The idea that a stretched price returns to its average.',
    body: 'A rule built on it buys a fall and hopes for a rebound. It tends to win often and by little, and to lose a lot when the fall keeps going.',
    example:
      'The price has hovered near $100 and drops to $94. A return to $100 gains $6. A slide to $76 loses three times that.',
    related: ['belowLowerBand', 'smaDiscount', 'stopLoss', 'trend'],
    aliases: ['counter-trend', 'contrarian', 'rebound', 'reversal'],
  },
  breakout: {
    title: 'Breakout',
    summary: 'The price leaves the range that it has been in.',
    body: 'A level where rises keep stalling is called resistance, and one where falls keep stopping is support. A close beyond either is a breakout. Some start a trend. Many fall straight back: false breakouts.',
    example: 'For a month the price stays between $95 and $105. Then a candle closes at $107.',
    related: ['donchianBreakout', 'upperBandBreakout', 'volumeSpike', 'whipsaw'],
    aliases: ['support', 'resistance', 'support and resistance', 'false breakout'],
  },
  whipsaw: {
    title: 'Whipsaw',
    summary: 'A signal that is reversed soon after you act on it.',
    body: 'When the price drifts sideways, a trend rule keeps buying near the top of the range and selling near the bottom. Longer lengths give fewer false starts, and later entries.',
    example:
      'A rule buys at $102 and sells at $99, then buys at $102 and sells at $99 again. The price went nowhere and the rule lost twice.',
    related: ['trend', 'adxAbove', 'longestLosingStreak'],
    aliases: ['false signal', 'sideways market', 'choppy'],
  },
  volatility: {
    title: 'Volatility',
    summary: 'How far the price swings, in either direction.',
    body: 'It differs between markets, between timeframes and from month to month. A stop that leaves plenty of room in a calm market can be hit by one ordinary candle in a wild one.',
    example:
      'If a typical candle moves 0.5%, a 2% stop is four such moves away. If it moves 2%, the stop is one move away.',
    related: ['atr', 'bollinger', 'atrStop'],
  },
  gap: {
    title: 'Gap',
    summary: 'A jump between one close and the next open.',
    body: 'Bitcoin trades around the clock, so its gaps are usually small. Stocks often gap overnight, and currencies over the weekend. No stop can sell at a price that was skipped.',
    example: 'A share closes at $100 and opens at $88 after bad news. A stop at $95 sells at about $88.',
    related: ['fill', 'slippage', 'atr'],
  },
} satisfies Record<string, Wording>;
