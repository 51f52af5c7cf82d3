import { backtest } from '../../engine/backtest';
import { exampleMarket } from './prices';
import { exampleRule } from './rules';

function compute() {
  const rule = exampleRule({ rciCrossUp: {} }, { rciCrossDown: {}, stopLoss: {} });
  const { summary, detail } = backtest(exampleMarket(), rule);
  const { time, pnl, drawdown } = detail.curves;
  const trough = drawdown.indexOf(Math.max(...drawdown));
  return { rule, ...summary, time, pnl, peak: drawdown.lastIndexOf(0, trough), trough };
}

let result: ReturnType<typeof compute> | undefined;

/** A run on the example prices. Its deepest fall goes from index `peak` to index `trough` of its P/L curve. */
export function exampleResult() {
  return (result ??= compute());
}
