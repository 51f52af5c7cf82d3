import type { Wording } from './entry';

import { NO_LOSS_PROFIT_FACTOR } from '../../engine/metrics';

const FIVE_TRADES = 'Five trades make +$120, −$40, −$30, +$60 and −$50.';

export const METRIC_TERMS = {
  totalPnl: {
    title: 'Total P/L',
    summary: 'The profit or loss of all trades together, before fees.',
    body: 'A trade’s P/L is its exit price less its entry price, times the quantity. A trade that is still open counts at the last close. Read the total against the trade size and the length of the period.',
    example: `${FIVE_TRADES} The total is +$60.`,
    related: ['buyHoldPnl', 'cumulativePnl', 'fees', 'openTrade', 'lostMoney'],
    aliases: ['P/L', 'PnL', 'profit', 'loss', 'profit and loss', 'return'],
  },
  score: {
    title: 'Score',
    summary: 'One number for sorting runs. It is not a grade.',
    body: `It is the profit factor × the square root of the number of trades × the share left after the max drawdown. A run with gains and no loss counts as a profit factor of ${NO_LOSS_PROFIT_FACTOR}. It stops at 100, but ordinary rules land between about 2 and 15. It rewards trading often, so a losing rule can outscore a winning one: always read it beside the P/L.`,
    example:
      'A profit factor of 1.5, 36 trades and a drawdown of 20% give 1.5 × 6 × 0.8 = 7.2. A losing rule with 0.9, 400 trades and 50% gets 9.0.',
    related: ['profitFactor', 'trades', 'maxDrawdownPct', 'totalPnl'],
  },
  winRate: {
    title: 'Win rate',
    summary: 'The share of trades that made money.',
    body: 'It ignores how large the wins and losses were. A rule can win rarely and come out ahead, or win nearly always and lose it all in one trade. A trade that ends exactly even is not a win.',
    example: `${FIVE_TRADES} Two of them won, so the win rate is 40%.`,
    related: ['averageWin', 'averageLoss', 'profitFactor', 'lowWinRate'],
    aliases: ['WR', 'hit rate', 'win ratio'],
  },
  trades: {
    title: 'Trades',
    summary: 'How many times the rule bought.',
    body: 'A buy and its sale are one trade, and a trade that is still open counts too. More trades make the other figures less a matter of chance. They would also cost more in fees.',
    example: 'A rule buys 12 times and has sold 11 times when the period ends. That is 12 trades.',
    related: ['fewTrades', 'openTrade', 'fees'],
    aliases: ['trade count', 'number of trades', 'round trip'],
  },
  profitFactor: {
    title: 'Profit factor',
    summary: 'All the gains divided by all the losses.',
    body: 'Over 1 the rule made money before fees, and under 1 it did not. With gains and no losing trade it reads “No losses”, which usually means too few trades. With no gain it is 0.',
    example: `${FIVE_TRADES} Gains of $180 ÷ losses of $120 = 1.50.`,
    related: ['winRate', 'score', 'fewTrades'],
    aliases: ['PF'],
  },
  maxDrawdownPct: {
    title: 'Max drawdown',
    summary: 'The worst fall from a peak, as a share of the money at stake.',
    body: 'At every close, the fall of the P/L from its peak is divided by the capital plus that peak. Capital is the most that the rule has had in trades at once so far, at cost. This is the largest such share, up to 100%. The future can hold a deeper one.',
    example: 'With $1,000 in a trade, the P/L climbs to +$250 and sinks to +$50. That is $200 of $1,250, or 16%.',
    related: ['maxDrawdown', 'deepDrawdown', 'score'],
    aliases: ['MDD', 'max DD', 'maximum drawdown', 'capital', 'risk'],
  },
  maxDrawdown: {
    title: 'Drawdown',
    summary: 'How far the P/L has fallen from its peak, in money.',
    body: 'It is measured at every close, with open trades included, so it shows what you would have had to sit through. It returns to zero only when the P/L is back at its peak.',
    example: 'The P/L climbs to +$250, sinks to +$50 and ends at +$300. The deepest drawdown was $200.',
    related: ['maxDrawdownPct', 'cumulativePnl', 'longestLosingStreak'],
    aliases: ['DD', 'underwater'],
  },
  cumulativePnl: {
    title: 'Cumulative P/L',
    summary: 'The running total of profit and loss, close by close.',
    body: 'It starts at zero, moves while a trade is open, and is flat in between. Its shape shows whether the total came bit by bit or in one jump.',
    example: 'Closed trades have made $80 and the open one is $30 behind. The curve stands at +$50.',
    related: ['totalPnl', 'maxDrawdown', 'buyHoldPnl'],
    aliases: ['equity curve', 'PnL curve', 'cumulative PnL'],
  },
  averageWin: {
    title: 'Average win',
    summary: 'What a winning trade made, on average.',
    body: 'Hold it against the average loss. The smaller the wins are next to the losses, the more often the rule must win just to stay even.',
    example: `${FIVE_TRADES} The two wins average +$90.`,
    related: ['averageLoss', 'winRate', 'bestTrade'],
    aliases: ['avg win', 'payoff ratio', 'risk reward', 'RR'],
  },
  averageLoss: {
    title: 'Average loss',
    summary: 'What a losing trade cost, on average.',
    body: 'If it is twice the average win, the rule must win two trades in three to stay even. A tighter stop tends to make losses smaller and more frequent.',
    example: `${FIVE_TRADES} The three losses average −$40.`,
    related: ['averageWin', 'worstTrade', 'stopLoss'],
    aliases: ['avg loss'],
  },
  bestTrade: {
    title: 'Best trade',
    summary: 'The highest P/L of any one trade.',
    body: 'When it is larger than the total, all the other trades together lost money.',
    example: `${FIVE_TRADES} The best is +$120, twice the total.`,
    related: ['pnlWithoutBestThree', 'worstTrade', 'averageWin'],
    aliases: ['largest win'],
  },
  worstTrade: {
    title: 'Worst trade',
    summary: 'The lowest P/L of any one trade.',
    body: 'It can be worse than your stop, because a stop waits for a close and sells at the next open. Along the way, a trade may have been further behind than it ended.',
    example: `${FIVE_TRADES} The worst is −$50.`,
    related: ['stopLoss', 'fill', 'bestAndWorstMoment'],
    aliases: ['largest loss'],
  },
  longestLosingStreak: {
    title: 'Longest losing streak',
    summary: 'The most losing trades in a row.',
    body: 'Trades are counted in the order that they were bought. Ask yourself whether you would have kept to the rule after that many losses.',
    example: `${FIVE_TRADES} The longest streak is 2.`,
    related: ['winRate', 'maxDrawdown', 'whipsaw'],
    aliases: ['consecutive losses'],
  },
  timeInMarketPct: {
    title: 'Time in the market',
    summary: 'The share of closes at which a trade was open.',
    body: 'Out of the market, a rule can neither lose nor gain. One that is nearly always in will mostly mirror the price.',
    example:
      'Over 100 candles, a rule holds one trade for 10 closes and later another for 15. It was in the market 25% of the time.',
    related: ['buyHoldPnl', 'alwaysInPnl', 'barsHeld'],
    aliases: ['exposure'],
  },
  byExit: {
    title: 'P/L by exit',
    summary: 'The trades and P/L that each sell condition closed.',
    body: 'When several conditions sell at once, the stop-loss gets the credit, then any other stop, then the one nearest the top. A stop-loss usually shows a loss here. That is its job, and no reason to remove it.',
    example:
      'The target closed 6 trades for +$620 and the stop closed 9 for −$510. Together they are the total, +$110.',
    related: ['stopLoss', 'takeProfit', 'openTrade'],
    aliases: ['exit reason', 'triggering condition', 'PnL by exit'],
  },
  bestAndWorstMoment: {
    title: 'Best and worst moment',
    summary: 'The highest and lowest price while a trade was held.',
    body: 'They show how much of a gain was given back, and how deep a dip had to be sat through. They include highs and lows, which nobody could have picked at the time.',
    example:
      'Bought at $100, the price dips to $96, peaks at $115 and is sold at $108. The moments are −4% and +15%, and the trade made 8%.',
    related: ['trailingStop', 'takeProfit', 'winnersPastStop'],
    aliases: ['MFE', 'MAE', 'excursion', 'run-up'],
  },
} satisfies Record<string, Wording>;
