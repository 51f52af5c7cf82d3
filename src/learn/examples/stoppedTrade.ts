import { backtest } from '../../engine/backtest';
import { tradeAt } from '../../engine/report/trades';
import { formatPrice } from '../../format/money';
import { formatPercent } from '../../format/numbers';
import { marketOf } from './prices';
import { exampleRule } from './rules';

const STOP_PCT = 5;

const CANDLES = [
  [103.5, 106, 102.5, 105, 1],
  [105, 105.5, 102, 103, 1],
  [103, 103.5, 99.5, 100.5, 1],
  [100, 102.5, 99, 102, 1],
  [102, 102.5, 94, 98, 1],
  [98, 99, 92.5, 93.5, 1],
  [93, 96.5, 92.5, 95.5, 1],
];

/** One trade that a stop closes, as the engine fills it, with a sentence for each candle that matters. */
export function stoppedTrade() {
  const market = marketOf(CANDLES);
  const rule = exampleRule({ dipStreak: { count: 2 } }, { stopLoss: { percent: STOP_PCT } });
  const trade = tradeAt(backtest(market, rule).detail.trades, 0);
  const { candles } = market;
  const [entry, exit] = [trade.entryTime, trade.exitTime].map((time) => candles.time.indexOf(time));
  const stop = trade.stopPrice ?? 0;
  const dip = candles.low.findIndex((low) => low < stop);
  const steps = [
    {
      candle: entry - 1,
      text: `A second fall in a row closes at ${formatPrice(trade.buyClose)}. That is this rule’s buy signal.`,
    },
    {
      candle: entry,
      text: `It buys at the next open, ${formatPrice(trade.entryPrice)}. Its ${STOP_PCT}% stop is at ${formatPrice(stop)}.`,
    },
    {
      candle: dip,
      text: `The price dips to ${formatPrice(candles.low[dip])} but closes over the stop. Nothing happens.`,
    },
    {
      candle: exit - 1,
      text: `A close of ${formatPrice(trade.sellClose)} is under the stop. That is the sell signal.`,
    },
    {
      candle: exit,
      text: `It sells at the next open, ${formatPrice(trade.exitPrice)}. The ${STOP_PCT}% stop lost ${formatPercent(-trade.pnlPct)}.`,
    },
  ];
  return { candles, trade, entry, exit, stop, steps };
}
