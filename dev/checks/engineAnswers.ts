import type { ParamRange } from '../../src/engine/search/grid';
import type { Rule } from '../../src/engine/strategy';

import { backtest } from '../../src/engine/backtest';
import { candlesFromRows } from '../../src/engine/candles';
import { createMarket, WARM_UP_CANDLES } from '../../src/engine/market';
import { search } from '../../src/engine/search/search';

/** A run or, with ranges, a search. */
export interface Question {
  name: string;
  rule: Rule;
  ranges?: ParamRange[];
}

/** JSON would turn NaN and both infinities into the same null. */
function keepNonFinite(_key: string, value: unknown) {
  return typeof value === 'number' && !Number.isFinite(value) ? String(value) : value;
}

/** All that the engine says to each question, as JSON. This runs on Node and on Hermes. */
export function engineAnswers(rows: number[][], questions: Question[]): string[] {
  const market = createMarket(candlesFromRows(rows), WARM_UP_CANDLES);
  return questions.map(({ rule, ranges }) =>
    JSON.stringify(ranges ? search(market, rule, ranges) : backtest(market, rule), keepNonFinite),
  );
}
