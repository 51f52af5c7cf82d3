import type { TradeLog } from '../../engine/report/trades';
import type { Rule } from '../../engine/strategy';

import { backtest } from '../../engine/backtest';
import { tradeAt } from '../../engine/report/trades';
import { formatPrice } from '../../format/money';
import { formatCount } from '../../format/numbers';
import { formatChain, formatExitReason } from '../../format/rule';
import { exampleMarket } from './prices';

export interface ExampleTrade {
  log: TradeLog;
  index: number;
  pnlPct: number;
  title: string;
  story: string;
}

/** A rule's best and worst finished trade on the example prices. A page shows both, so that neither passes for typical. */
export function exampleTrades(rule: Rule): Record<'best' | 'worst', ExampleTrade> {
  const log = backtest(exampleMarket(), rule).detail.trades;
  const finished = Array.from({ length: log.count }, (_, index) => tradeAt(log, index))
    .filter(({ open }) => !open)
    .sort((a, b) => b.pnl - a.pnl);
  const describe = (name: string, place: number): ExampleTrade => {
    const { index, pnlPct, entryPrice, exitPrice, exitRow } = finished[place];
    return {
      log,
      index,
      pnlPct,
      title: `The ${name} of ${formatCount(finished.length, 'trade')}`,
      story: `Bought at ${formatPrice(entryPrice)} on “${formatChain(rule.buy)}”. Sold at ${formatPrice(exitPrice)} on “${formatExitReason(rule.sell, exitRow)}”.`,
    };
  };
  return { best: describe('best', 0), worst: describe('worst', finished.length - 1) };
}
