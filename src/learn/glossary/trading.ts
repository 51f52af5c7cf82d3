import type { Wording } from './entry';

import { CONDITIONS } from '../../engine/conditions';
import { MAX_ROWS } from '../../engine/strategy';

export const TRADING_TERMS = {
  backtest: {
    title: 'Backtest',
    summary: 'A replay of a trading rule on past prices.',
    body: 'A rule says when to buy and when to sell. A backtest steps through history one candle at a time and writes down the trades that the rule would have made. No order is placed. It shows what happened once, not what will happen.',
    example: '“Buy after three falling days, sell at 6% up or 10% down”, replayed on three years of daily candles.',
    related: ['signal', 'fill', 'totalPnl', 'overfit'],
    aliases: ['backtesting', 'simulation', 'hindcast', 'run', 'rule', 'strategy'],
    article: 'fills',
  },
  signal: {
    title: 'Signal',
    summary: 'A close at which your buy or sell conditions are true.',
    body: 'Conditions are judged only when a candle closes. Not every signal becomes a trade: a buy needs room for another position, and a sell needs a position to sell.',
    example:
      'A buy signal comes on Monday and again on Tuesday. With room for one position and Monday’s still open, Tuesday’s is ignored.',
    related: ['backtest', 'fill', 'crossAndState', 'positionsHeld'],
    aliases: ['condition'],
    article: 'fills',
  },
  crossAndState: {
    title: 'Cross and state',
    summary: 'A cross is true for one candle, a state for as long as it lasts.',
    body: 'A line crosses above another when it is above it now and was not one candle earlier. Two crosses seldom land on the same candle, so with AND, pair a cross with a state. A state alone can buy again right after a sale.',
    example:
      'RSI reads 28, 33, 36. It is above 30 on the last two candles, but crosses above 30 only on the one that reads 33.',
    related: ['joins', 'signal', 'noTrades'],
    aliases: ['cross', 'crosses', 'crossover', 'state'],
  },
  joins: {
    title: 'AND and OR',
    summary: 'AND needs both conditions on the same candle. OR needs either.',
    body: `Each side takes up to ${MAX_ROWS} conditions, read from the top down, so A OR B AND C means (A OR B) AND C. AND makes signals rarer and OR makes them more common. A stop placed last, after OR, can always sell by itself.`,
    example:
      'A is true, and B and C are false. A OR B is true, but A OR B AND C is false, because C has the last word.',
    related: ['crossAndState', 'noStopLoss', 'noTrades'],
    aliases: ['AND', 'OR', 'AND/OR', 'join', 'logic'],
  },
  fill: {
    title: 'Fill',
    summary: 'The price at which a buy or a sell takes place.',
    body: 'A signal is known only once its candle has closed, so the test trades at the next candle’s open. Stops and targets do too, which is why a stop can lose more than its percent.',
    example: 'A candle closes at $100 with a buy signal. The next one opens at $101, so the entry is $101.',
    related: ['signal', 'stopLoss', 'slippage', 'lookAhead'],
    aliases: ['entry', 'exit', 'entry price', 'exit price', 'order', 'execution', 'next open'],
    article: 'fills',
  },
  lookAhead: {
    title: 'Look-ahead bias',
    summary: 'Testing with facts that were not yet known.',
    body: 'It makes a rule look better than anyone could have traded it. Here a signal uses only candles that have closed, and trades afterwards. Your own hindsight can still creep in when you choose the rule and the dates.',
    example:
      'A test that buys at the day’s low of $95 is cheating. Nobody knew that $95 was the low until the day had ended.',
    related: ['fill', 'overfit', 'rerun'],
    aliases: ['hindsight', 'repainting'],
    article: 'fills',
  },
  position: {
    title: 'Position',
    summary: 'Bitcoin that the rule has bought and not yet sold.',
    body: `Every position here is long: it gains when the price rises. There is no selling short and no borrowing. A rule holds one position at a time unless “${CONDITIONS.positionsHeld.label}” allows more.`,
    example: 'A rule buys 0.02 BTC at $50,000. At $55,000 the position is $100 ahead.',
    related: ['sizing', 'openTrade', 'positionsHeld'],
    aliases: ['long', 'short', 'leverage'],
  },
  openTrade: {
    title: 'Open trade',
    summary: 'A position that was still held when the period ended.',
    body: 'It is valued at the last close and counts in every figure, although its gain or loss could still change.',
    example: 'A $1,000 trade was bought at $100 and the last close is $96. It counts as a loss of $40.',
    related: ['position', 'totalPnl', 'rerun'],
    aliases: ['still open', 'unrealized', 'unrealised'],
  },
  sizing: {
    title: 'Trade size',
    summary: 'How much each trade buys: an amount or a quantity.',
    body: 'Amount spends the same dollars every time, so all trades weigh the same. Quantity buys the same BTC every time, so trades made at high prices weigh more. Doubling the size doubles gains and losses, and leaves the win rate and the score as they are.',
    example:
      'An amount of $1,000 buys 0.02 BTC at $50,000 and 0.01 BTC at $100,000. A quantity of 0.02 BTC costs $1,000, then $2,000.',
    related: ['compounding', 'position', 'totalPnl'],
    aliases: ['amount', 'quantity', 'qty', 'position sizing', 'position size', 'BTC'],
  },
  compounding: {
    title: 'Compounding',
    summary: 'Putting gains back in, so that later trades are larger.',
    body: 'These tests never compound. Every trade has the size that you set, whatever came before, so one early stroke of luck cannot swell all that follows.',
    example:
      'Two gains of 10% on $1,000 make $200 here. Compounded, the second trade would put in $1,100, and the two would make $210.',
    related: ['sizing', 'buyHoldPnl', 'alwaysInPnl'],
    aliases: ['reinvesting', 'compound interest'],
  },
  fees: {
    title: 'Fees',
    summary: 'What an exchange charges on every buy and every sell.',
    body: 'A fee is usually a percent of the value traded, per side: once to buy and once to sell. Results here leave fees out, so the more a rule trades, the more its result is flattered.',
    example: 'At 0.25% a side, buying and selling $1,000 costs about $5. Over 100 trades that is about $500.',
    related: ['breakEvenFeePct', 'feesEatProfit', 'slippage'],
    aliases: ['commission', 'costs', 'maker', 'taker'],
  },
  slippage: {
    title: 'Slippage',
    summary: 'The difference between the price you saw and the one you got.',
    body: 'Buyers pay a little more than sellers receive, which is the spread, and prices move while an order is on its way. These tests leave both out and fill exactly at the open.',
    example:
      'A candle opens at $50,000 and a real order fills at $50,050. That is 0.1%, or about $1 on a $1,000 trade.',
    related: ['fees', 'fill', 'gap'],
    aliases: ['spread', 'bid', 'ask', 'liquidity'],
  },
} satisfies Record<string, Wording>;
