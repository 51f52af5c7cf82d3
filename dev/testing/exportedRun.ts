import type { Market } from '../../src/engine/market';
import type { SearchOrigin } from '../../src/engine/search/origin';
import type { Strategy } from '../../src/engine/strategy';
import type { Run } from '../../src/storage/run';

import { backtest } from '../../src/engine/backtest';
import { THEMES } from '../../src/format/palette';
import { TEST_NOW } from './rules';

/** A name that is markup, a replacement pattern, a formula and a path at once. */
export const AWKWARD_NAME = '</script><img src=x onerror=alert(1)> $& =1+1 ../x';

/** A search that chose the default preset's fast length. */
export const SEARCH_ORIGIN: SearchOrigin = {
  tried: 119,
  tuned: [{ type: 'emaCrossUp', name: 'fast', value: 20 }],
  heldOutSetting: 'Fast 10',
  overfit: {
    overfitChance: 61,
    heldOutParams: { 'buy1.fast': 10 },
    heldOutPnl: 24,
    heldOutStanding: 19,
    heldOutTrades: 14,
    heldOutFrom: Date.UTC(2026, 5, 1),
    heldOutBuyHoldPnl: -353,
    distinctResults: 100,
  },
};

/** What the exports are made from, for a rule tested on any market, with no app around it. */
export function exportedRun(market: Market, strategy: Strategy, more: Partial<Run> = {}) {
  const { summary, detail } = backtest(market, strategy);
  const timeOf = (candle: number) => new Date(market.candles.time[candle]).toISOString();
  const run: Run = {
    ...summary,
    id: 'exported',
    name: 'My rule',
    createdAt: new Date(TEST_NOW).toISOString(),
    strategy,
    dataStart: timeOf(market.start),
    dataEnd: timeOf(market.end - 1),
    pricesFrom: 'source',
    origin: null,
    starred: false,
    tags: [],
    note: '',
    parentRunId: null,
    sinceParent: null,
    ...more,
  };
  return { run, trades: detail.trades, market, theme: THEMES.dark };
}
