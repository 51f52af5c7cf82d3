import type { SearchOrigin } from '../engine/search/origin';
import type { Strategy } from '../engine/strategy';
import type { LoadedPrices } from '../prices/loadPrices';
import type { Run } from '../storage/run';
import type { History } from './history';
import type { Markets } from './markets';
import type { PriceTask, TaskControls } from './priceTask';

import { v4 as uuid } from 'uuid';

import { backtestSteps } from '../engine/backtest';
import { createMarket } from '../engine/market';
import { countCandles, MAX_CANDLES, TOO_MANY_CANDLES } from '../engine/periods';
import { matchPreset } from '../engine/presets';
import { originIn } from '../engine/search/origin';
import { paceSteps } from '../engine/steps';
import { formatNumber } from '../format/numbers';
import { PeriodError, requestFor } from '../prices/loadPrices';
import { PriceSourceError } from '../prices/source';
import { defaultName } from '../storage/labels';
import { rangeOf } from '../storage/run';
import { childStrategy, compareWithParent, requestUntilNow } from './rerun';

export interface RunOrder {
  strategy: Strategy;
  origin: SearchOrigin | null;
  parent?: Run;
}

const iso = (time: number) => new Date(time).toISOString();

/** An id only has to be unique on this device, and Hermes has no `crypto`. */
const newId = () => uuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });

export type Runner = ReturnType<typeof createRunner>;

export function createRunner(history: History, markets: Markets, now: () => number) {
  /** Tests a rule on loaded prices and saves the run, or keeps it as unsaved. */
  async function test(order: RunOrder, prices: LoadedPrices, { signal, report }: TaskControls): Promise<Run> {
    const { parent } = order;
    const strategy = { ...order.strategy, presetId: matchPreset(order.strategy)?.id ?? null };
    const origin = originIn(strategy, order.origin);
    // A market of its own, since the chart goes on reading its series.
    const market = createMarket(prices.market.candles, prices.market.start);
    const onProgress = (done: number) => report('Testing the rule', done);
    const result = await paceSteps(backtestSteps(market, strategy, origin !== null), { signal, onProgress });
    const run: Run = {
      ...result.summary,
      id: newId(),
      name: parent?.name ?? defaultName(strategy, history.$all.get()),
      createdAt: iso(now()),
      strategy,
      dataStart: iso(market.candles.time[market.start]),
      dataEnd: iso(market.candles.time[market.end - 1]),
      pricesFrom: prices.pricesFrom,
      origin,
      starred: false,
      tags: [],
      note: '',
      parentRunId: parent?.id ?? null,
      sinceParent: parent ? compareWithParent(parent, market, result) : null,
    };
    report('Saving', 1, false);
    markets.remember(run, market);
    await history.save(run, result.detail);
    return run;
  }

  function rerunFrom(task: PriceTask, parent: Run, from: number, onDone: (run: Run) => void) {
    return task.start(requestUntilNow(parent, from), async (prices, controls) => {
      const { market } = prices;
      if (market.candles.time[market.end - 1] < Date.parse(parent.dataEnd)) {
        if (prices.pricesFrom === 'staleCache') throw new PriceSourceError('offline');
        throw new PeriodError('The device’s clock is earlier than the end of this run. Set it right, then re-run.');
      }
      onDone(await test({ strategy: childStrategy(parent, market), origin: parent.origin, parent }, prices, controls));
    });
  }

  return {
    test,

    run: (task: PriceTask, order: RunOrder, onDone: (run: Run) => void) =>
      task.start(requestFor(order.strategy), async (prices, controls) => onDone(await test(order, prices, controls))),

    /** Tests a saved run again from its own start up to now. */
    async rerun(task: PriceTask, parent: Run, onDone: (run: Run) => void) {
      const { from, to } = rangeOf(parent);
      const candlesFrom = (start: number) =>
        countCandles(requestUntilNow(parent, start).rangeAt(now()), parent.strategy.timeframe);
      if (candlesFrom(from) <= MAX_CANDLES) return rerunFrom(task, parent, from, onDone);
      const onlySince = { label: 'Test only the time since', run: () => void rerunFrom(task, parent, to, onDone) };
      task.refuse(
        TOO_MANY_CANDLES,
        `From this run’s start until now is ${formatNumber(candlesFrom(from))} candles, and the limit is ${formatNumber(MAX_CANDLES)}.`,
        candlesFrom(to) <= MAX_CANDLES ? [onlySince] : [],
      );
    },
  };
}
