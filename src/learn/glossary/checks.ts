import type { Wording } from './entry';

import { DEEP_DRAWDOWN_PCT, ENOUGH_TRADES, FEE_CAUTION_PCT, LOW_WIN_RATE_PCT } from '../../engine/advice';
import { CONDITIONS } from '../../engine/conditions';
import { CONVINCING_TIMING_RANK, TIMING_PARTS } from '../../engine/report/checks';

const LOSS_LIMITERS = Object.values(CONDITIONS).flatMap(({ label, limitsLoss }) => (limitsLoss ? label : []));

/** What a Result is held against, and the advice that it can carry. */
export const CHECK_TERMS = {
  buyHoldPnl: {
    title: 'Buy and hold',
    summary: 'What buying at the start and doing nothing would have made.',
    body: 'It buys your trade size at the first open and keeps it to the last close. If the rule held several positions at once, it buys that many. Its gains stay invested, while a rule with a fixed amount starts each trade afresh, so over a long rise holding has a head start.',
    example: 'The price goes from $100 to $130, so holding $1,000 makes $300. A rule that made $200 is $100 behind.',
    related: ['alwaysInPnl', 'compounding', 'timeInMarketPct'],
    aliases: ['B&H', 'buy & hold', 'HODL', 'benchmark', 'holding'],
  },
  alwaysInPnl: {
    title: 'Always in',
    summary: 'Buy and hold without the compounding.',
    body: 'It sells and buys the same size again at every open, so it is always invested and, like your rule, never puts gains back in. A rule is called ahead of holding only when it beats both this and buy and hold, and behind only when it trails both. With a fixed quantity the two are equal.',
    example: 'The price goes $100, $110, $121. Holding $1,000 makes $210. Always in makes $100 twice, or $200.',
    related: ['buyHoldPnl', 'compounding', 'sizing'],
    aliases: ['always invested'],
  },
  breakEvenFeePct: {
    title: 'Break-even fee',
    summary: 'The fee per side that would leave no profit.',
    body: 'It is the total P/L divided by the value of all buys and sells. If your exchange’s fee and slippage come to more than this, the profit would have been a loss. A run without a profit has none.',
    example: 'A trade buys for $1,000 and sells for $1,004. Its $4 is 0.20% of the $2,004 traded.',
    related: ['fees', 'slippage', 'feesEatProfit'],
    aliases: ['fee per side'],
  },
  timingRank: {
    title: 'Timing rank',
    summary: 'How the real trades compare with the same trades at other times.',
    body: `All the trades are slid along the period together, keeping their lengths and spacing, to ${TIMING_PARTS - 1} other places. The rank is how many in 100 of those the real timing beat. Under ${CONVINCING_TIMING_RANK} it does not stand out from luck. It is not the chance that the rule works, and it is no evidence for a rule that was tuned on these prices. It needs ${ENOUGH_TRADES} trades and ${TIMING_PARTS} candles.`,
    example:
      'A rank of 75 of 100 means that a quarter of the shifted copies, which followed no signal, did at least as well.',
    related: ['fewTrades', 'overfit', 'buyHoldPnl'],
    aliases: ['luck', 'shifted timings'],
  },
  pnlWithoutBestThree: {
    title: 'P/L without the best three',
    summary: 'The total with its three largest gains taken out.',
    body: 'If this turns a profit into a loss, the result rests on a few trades that may not come again. That is common for trend rules, and it means that missing one signal can change everything.',
    example:
      'Trades make +$200, +$150, +$100, +$30, −$80 and −$120, which is +$280. Without the best three it is −$170.',
    related: ['bestTrade', 'fewTrades', 'trend'],
    aliases: ['outliers', 'rests on three trades'],
  },
  winnersPastStop: {
    title: 'Winners past their stop',
    summary: 'Winning trades that a real stop order would have closed earlier.',
    body: 'Stops here look only at closes. A stop order on an exchange acts the moment that its price is touched. These trades dipped through their stop within a candle and still ended as winners, so with a real order they would have ended differently.',
    example:
      'Bought at $100 with a stop at $95, a candle dips to $94 and closes at $98. The test goes on to sell at $110. A real stop would have sold near $95.',
    related: ['stopLoss', 'fill', 'bestAndWorstMoment'],
    aliases: ['stop order', 'intrabar'],
    article: 'fills',
  },
  noTrades: {
    title: 'No trades',
    summary: 'The rule never bought.',
    body: 'Usually a level is too strict to be reached, or conditions joined by AND were never true on the same candle. Loosen a level, change AND to OR, or test a longer period.',
    example:
      'One cross comes 40 times and another 65 times, but never on the same candle. Joined by AND, they buy nothing.',
    related: ['joins', 'crossAndState', 'period'],
    aliases: ['zero trades'],
  },
  fewTrades: {
    title: 'Few trades',
    summary: `Under ${ENOUGH_TRADES} trades, a result is mostly chance.`,
    body: `A handful of trades can look superb or awful by luck alone. Test a longer period or a shorter timeframe. Reaching ${ENOUGH_TRADES} only ends the warning: it takes many more for the figures to settle.`,
    example:
      'Toss a coin four times. It gives three or more heads, a “win rate” of at least 75%, in 5 tries out of 16.',
    related: ['trades', 'timingRank', 'period'],
    aliases: ['sample size', 'too few trades'],
  },
  noStopLoss: {
    title: 'No stop-loss',
    summary: 'Nothing in the rule sells just because a loss has grown.',
    body: `To limit losses, one of these must be able to sell without help from another kind of condition: ${LOSS_LIMITERS.join(', ')}. A stop that is tied to an indicator by AND does not count.`,
    example: `“${CONDITIONS.stopLoss.label} AND ${CONDITIONS.rsiAbove.label}” needs a deep loss and a high RSI together. In a crash RSI is low, so it keeps holding. With OR, it sells.`,
    related: ['stopLoss', 'trailingStop', 'joins'],
  },
  deepDrawdown: {
    title: 'Deep drawdown',
    summary: `The max drawdown was over ${DEEP_DRAWDOWN_PCT}%.`,
    body: 'A fall like that is hard to sit through, whatever the total at the end. A tighter stop or a trend filter may reduce it. A smaller trade size cuts the dollars lost, and leaves the percent as it is.',
    example: '$1,000 that falls 40% is $600. It then has to gain 67% to get back.',
    related: ['maxDrawdownPct', 'stopLoss', 'closeAboveEma'],
  },
  lowWinRate: {
    title: 'Low win rate',
    summary: `Under ${LOW_WIN_RATE_PCT}% of the trades made money.`,
    body: 'The rule may be buying against the trend, or its stop may be too tight. A trend filter is worth a test. A low win rate can still add up to a profit when the wins are large.',
    example:
      'At a win rate of 25% there are three losses for each win. If a loss costs $20, a win must make $60 to stay even.',
    related: ['winRate', 'closeAboveEma', 'whipsaw'],
  },
  lostMoney: {
    title: 'Lost money',
    summary: 'The total P/L is under zero, even before fees.',
    body: 'That is worth knowing, and it cost nothing to find out. See what holding did over the same dates, and which exit closed the losers. Take care: changing values until the loss goes away is overfitting.',
    example:
      'A rule lost $80 while holding lost $400. It missed most of the fall, and still did worse than not trading.',
    related: ['buyHoldPnl', 'byExit', 'overfit'],
  },
  feesEatProfit: {
    title: 'Fees could erase it',
    summary: `A fee of under ${FEE_CAUTION_PCT}% a side would take the whole profit.`,
    body: 'That is within reach of ordinary exchange fees. The rule makes too little on each trade. A longer timeframe or a wider exit tends to give fewer and larger trades.',
    example: '200 trades of $1,000 make $300. At 0.1% a side they cost about $400, which leaves a loss of about $100.',
    related: ['breakEvenFeePct', 'fees', 'timeframe'],
  },
} satisfies Record<string, Wording>;
