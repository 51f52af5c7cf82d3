import type { IndicatorId } from '../../engine/indicators';
import type { Wording } from './entry';

/** The body says what an indicator measures, here and at the head of its page. */
export const INDICATOR_TERMS: Record<IndicatorId, Omit<Wording, 'title' | 'article'>> = {
  sma: {
    summary: 'The plain average of recent closes.',
    body: 'The SMA smooths out the jumps from candle to candle, so that the direction underneath is easier to see. Every close within its length counts the same.',
    example: 'The last five closes are $100, $102, $101, $105 and $107. They add up to $515, so SMA 5 is $103.',
    related: ['ema', 'trend', 'whipsaw'],
    aliases: ['SMA', 'MA', 'moving average'],
  },
  ema: {
    summary: 'An average that leans on the newest closes.',
    body: 'The EMA shows the direction of the price with the jumps smoothed out. New closes count the most and old ones fade away, so it reacts sooner than a simple average of the same length.',
    example: 'EMA 9 moves 2 ÷ (9 + 1), or 20%, of the way to each close. From $100, a close of $110 lifts it to $102.',
    related: ['sma', 'macd', 'trend'],
    aliases: ['EMA', 'MA', 'moving average', 'EWMA'],
  },
  bollinger: {
    summary: 'Bands that widen as the price swings.',
    body: 'The bands show how far the price is from its average, compared with how far it has strayed lately. That usual distance is called the standard deviation.',
    example:
      'Closes of $98, $102, $98 and $102 average $100, with a standard deviation of $2. At 2 deviations the bands are $96 and $104.',
    related: ['volatility', 'meanReversion', 'sma'],
    aliases: ['BB', 'BBands', 'standard deviation', 'sigma', 'squeeze'],
  },
  macd: {
    summary: 'The distance between two averages.',
    body: 'Moving average convergence divergence shows whether a move is gathering pace or losing it. The distance grows as the price speeds up. A smoothed copy, the signal line, makes its turns easier to spot.',
    example:
      'The fast EMA is $103 and the slow one is $100, so MACD is 3. Later they are $106 and $105: higher prices, but MACD is down to 1.',
    related: ['ema', 'momentum', 'whipsaw'],
    aliases: ['moving average convergence divergence', 'signal line'],
  },
  rsi: {
    summary: 'Recent gains against recent losses.',
    body: 'The relative strength index is the share of recent movement that was upward. At 50, gains and losses are even. The nearer it is to 100 or to 0, the more one-sided the moves have been.',
    example: 'The average gain per candle is $3 and the average loss is $1. RSI is 100 × 3 ÷ (3 + 1) = 75.',
    related: ['oscillator', 'momentum', 'stochastic'],
    aliases: ['relative strength index'],
  },
  stochastic: {
    summary: 'Where the close sits in its recent range.',
    body: 'Near 100 the price is closing at the top of its recent range, and near 0 at the bottom. It has two lines: %K, and a slower average of it called %D.',
    example:
      'The recent low is $90 and the high is $110. A close of $105 is three quarters of the way up, so the raw reading is 75.',
    related: ['oscillator', 'rsi', 'meanReversion'],
    aliases: ['stoch', '%K', '%D', 'KD', 'stochastic oscillator'],
  },
  rci: {
    summary: 'How steadily the closes rise or fall.',
    body: 'The rank correlation index looks only at the order of recent closes, not at the size of the moves. It is 100 when each close is higher than the last, and −100 when each is lower.',
    example: 'Closes of $100, $101, $103, $102 and $104 are in rising order but for one pair. RCI 5 is 90.',
    related: ['oscillator', 'rsi', 'trend'],
    aliases: ['rank correlation index', 'Spearman'],
  },
  dmi: {
    summary: 'A trend’s direction and its strength.',
    body: 'The directional movement index has two lines: +DI for pushes to higher highs, and −DI for pushes to lower lows. A third, ADX, measures how lopsided they have been. It shows a trend’s strength, not its direction.',
    example:
      '+DI is 30 and −DI is 10. Their difference is half of their sum, so ADX moves toward 50. With the two swapped, it does the same.',
    related: ['trend', 'atr', 'whipsaw'],
    aliases: ['DMI', 'ADX', 'DMI/ADX', 'DI', 'directional movement index', 'average directional index'],
  },
  ichimoku: {
    summary: 'The trend as two lines and a cloud.',
    body: 'Ichimoku compares the price with the middle of its short, medium and long ranges. The two lines show the recent balance. The cloud shows where the balance lay some time ago.',
    example:
      'The short range is $100 to $110, so the conversion line is $105. The medium range is $90 to $110, so the base line is $100.',
    related: ['trend', 'donchian', 'lookAhead'],
    aliases: ['cloud', 'Ichimoku cloud', 'kumo', 'tenkan', 'kijun', 'senkou span'],
  },
  donchian: {
    summary: 'The highest and lowest recent prices.',
    body: 'The channel marks the edges of the range that the price has kept to. A close outside it is a price that none of those candles reached.',
    example:
      'The three candles before had highs of $104, $108 and $106, and lows of $99, $101 and $97. The channel runs from $97 to $108.',
    related: ['breakout', 'trend', 'bollinger'],
    aliases: ['DC', 'price channel', 'turtle'],
  },
  sar: {
    summary: 'Dots that chase a trend until it turns.',
    body: 'SAR stands for stop and reverse. Its dots trail under a rising price and over a falling one, closing in faster as the trend goes on. When the price passes them, the trend counts as turned.',
    example:
      'The dot is at $100 and the trend’s highest high is $110. At a pace of 0.02, the next dot covers 2% of that distance, to $100.20.',
    related: ['trend', 'trailingStop', 'whipsaw'],
    aliases: ['SAR', 'PSAR', 'stop and reverse', 'acceleration factor'],
  },
  atr: {
    summary: 'How far the price travels in a typical candle.',
    body: 'ATR measures the size of recent candles in dollars, whichever way they went. Rules use it as a ruler, so that stops and targets sit further away in a wild market and nearer in a calm one.',
    example:
      'After a close of $100, a candle runs from $103 to $105. Counting the gap, its true range is $5. That lifts ATR 14 from $2.20 to $2.40.',
    related: ['volatility', 'gap', 'stopLoss'],
    aliases: ['ATR', 'true range', 'TR'],
  },
  volume: {
    summary: 'How much Bitcoin changed hands.',
    body: 'Volume shows how much trading stood behind a move. It has no direction, because every trade has both a buyer and a seller.',
    example: 'Three trades of 2, 0.5 and 1.5 BTC take place within one candle. Its volume is 4 BTC.',
    related: ['candle', 'breakout', 'slippage'],
    aliases: ['vol'],
  },
};
