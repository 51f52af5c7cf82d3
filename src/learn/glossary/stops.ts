import type { ConditionWording } from './entry';

import { ATR } from './paramMeanings';

/** The sell conditions that depend on the position. */
export const STOP_TERMS = {
  stopLoss: {
    body: 'It gives up on a trade that has gone wrong. Here it looks only at closes and sells at the next open, so the loss can be larger than the percent that you set.',
    example:
      'Bought at $100, a 5% stop is at $95. A dip to $94 that closes at $96 does nothing. A close of $93 sells, and a next open of $93 makes it a 7% loss.',
    params: { percent: 'How far the close may fall. A tight stop loses less each time, and is hit more often.' },
    related: ['trailingStop', 'atrStop', 'fill', 'winnersPastStop'],
    aliases: ['SL', 'stop', 'loss cut'],
    article: 'fills',
  },
  takeProfit: {
    body: 'It sells a winner before the gain can slip away, and gives up whatever would have come after. A high that touches the target is not enough. It does nothing to limit a loss.',
    example:
      'Bought at $100, a 10% target is at $110. A spike to $112 that closes at $108 does nothing. A close of $110 sells at the next open.',
    params: { percent: 'How far the close must rise. A near target is reached more often, for less each time.' },
    related: ['atrTarget', 'stopLoss', 'trailingStop'],
    aliases: ['TP', 'target', 'profit target'],
    article: 'fills',
  },
  trailingStop: {
    body: 'It starts under the entry, follows each new best close upward, and never moves down. A rise can run for as long as it likes, and the last part of it is given back.',
    example:
      'Bought at $100, a 5% trail starts at $95. After a best close of $120 it stands at $114, and a close there or lower sells.',
    params: { percent: 'How far the stop follows behind. A wide one sits through dips, and gives more back.' },
    related: ['stagedTrailingStop', 'chandelierStop', 'stopLoss'],
    aliases: ['TS', 'TSL', 'trail', 'trailing stop-loss'],
    article: 'fills',
  },
  stagedTrailingStop: {
    body: 'It gives a new trade room and guards a large gain closely. The best close so far sets the stage, so the stop does not loosen when the price slips back.',
    example:
      'Bought at $100 with the default values, the stop starts at $92. A best close of $105 lifts it to $99.75, $110 to $106.70, and $120 to $117.60.',
    params: {
      trail: 'How far the stop follows behind the best close at first.',
      profit1: 'The gain that starts stage 1.',
      trail1: 'How far behind it follows in stage 1.',
      profit2: 'The larger gain that starts stage 2.',
      trail2: 'How far behind it follows in stage 2.',
      profit3: 'The still larger gain that starts stage 3.',
      trail3: 'How far behind it follows from then on. No trail may be wider than the one before.',
    },
    related: ['trailingStop', 'breakEvenStop', 'takeProfit'],
    aliases: ['three-stage trailing stop', 'staged stop'],
    article: 'fills',
  },
  breakEvenStop: {
    body: 'It tries to keep a winner from turning into a large loser. It sleeps until a close has reached the set gain, so a trade that falls from the start has no protection. That is why it does not count as a stop-loss.',
    example:
      'Bought at $100 and set to 3%, a close of $103 arms it. A later close of $99 sells, and a next open of $99 makes it a 1% loss.',
    params: { percent: 'The gain that a close must reach before the stop is placed at the entry.' },
    related: ['stopLoss', 'trailingStop', 'noStopLoss'],
    aliases: ['BE'],
    article: 'fills',
  },
  atrStop: {
    body: 'A stop-loss sized to the market: far away when candles are large, and near when they are small. It uses the ATR of the candle that gave the buy signal, and then stays put.',
    example: 'Bought at $100 with an ATR of $3 and a multiplier of 2, the stop is at $94.',
    params: { ...ATR, multiplier: 'How many ATRs under the entry the stop sits.' },
    related: ['chandelierStop', 'atrTarget', 'stopLoss'],
    aliases: ['volatility stop'],
  },
  chandelierStop: {
    body: 'A trailing stop sized to the market. It rises with each new high, and also when candles shrink. It is never lowered.',
    example:
      'The highest high is $120, the ATR is $4 and the multiplier is 3, so the stop is at $108. If the ATR grows to $5, it stays at $108.',
    params: { ...ATR, multiplier: 'How many ATRs under the highest high the stop hangs.' },
    related: ['trailingStop', 'atrStop', 'volatility'],
    aliases: ['chandelier exit', 'CE'],
  },
  atrTarget: {
    body: 'A profit target sized to the market. It uses the ATR of the candle that gave the buy signal, and then stays put. It does nothing to limit a loss.',
    example: 'Bought at $100 with an ATR of $3 and a multiplier of 4, the target is at $112.',
    params: { ...ATR, multiplier: 'How many ATRs over the entry the target sits.' },
    related: ['atrStop', 'takeProfit', 'volatility'],
  },
  barsHeld: {
    body: 'A bar is a candle, and the one that a trade was bought on counts as its first. As a sell condition, it sells when time is up, at a gain or a loss.',
    example: 'On 1-hour candles with a count of 24, a trade bought at 09:00 is sold at 09:00 the next day.',
    params: { count: 'How many closes the trade is held for.' },
    related: ['timeframe', 'timeInMarketPct', 'stopLoss'],
    aliases: ['time stop', 'time exit', 'holding period'],
  },
  positionsHeld: {
    body: 'Without it, a rule holds one position and ignores buy signals until that is sold. With it, each signal buys another while there is room, and each is judged for sale on its own. The AND or OR after it is left out.',
    example:
      'With room for 3 and $1,000 a trade, four signals in a row buy three times. $3,000 is then at risk together.',
    params: { count: 'The most positions that can be open together. More of them put more money at risk.' },
    related: ['position', 'sizing', 'maxDrawdownPct'],
    aliases: ['pyramiding', 'max positions', 'averaging down'],
  },
} satisfies Record<string, ConditionWording>;
