import type { SearchRow } from '../engine/search/search';
import type { Strategy } from '../engine/strategy';
import type { SearchOutcome, SearchPlan } from '../optimizer/outcome';
import type { Tally } from '../optimizer/progress';
import type { RangeEntry } from '../optimizer/rangeEntry';
import type { SetupChoices } from '../optimizer/setup';
import type { LoadedPrices } from '../prices/loadPrices';
import type { Services } from '../services';
import type { Run } from '../storage/run';
import type { PriceTask } from './priceTask';
import type { Runner, RunOrder } from './runner';

import { atom, map } from 'nanostores';

import { createGrid } from '../engine/search/grid';
import { originIn } from '../engine/search/origin';
import { rankTrials } from '../engine/search/search';
import { visitOrder } from '../engine/search/visitOrder';
import { paceSteps } from '../engine/steps';
import { axesOf } from '../optimizer/axes';
import { jobFor } from '../optimizer/job';
import { ruleOfRow } from '../optimizer/outcome';
import { createTally } from '../optimizer/progress';
import { runSearch } from '../optimizer/runSearch';
import { NO_CHOICES, NOTHING_VALID, readSetup, withSetupKept } from '../optimizer/setup';
import { formatClashes } from '../optimizer/wording';
import { requestFor } from '../prices/loadPrices';

export interface SearchProgress extends Tally {
  plan: SearchPlan;
  /** `slowed` is testing without the workers. */
  phase: 'testing' | 'slowed' | 'ranking';
}

const REDRAW_EVERY_MS = 120;

/** The ranges, the search under way and the last one's results. They outlive the screens, so a search can be left. */
export function createOptimizer({ workers }: Services, runner: Runner, createTask: () => PriceTask) {
  const task = createTask();
  const $choices = map(NO_CHOICES);
  const $progress = atom<SearchProgress | null>(null);
  const $outcome = atom<SearchOutcome | null>(null);
  const $isSaving = atom(false);
  let ordered: { strategy: Strategy; choices: SetupChoices } | undefined;

  async function search(plan: SearchPlan, prices: LoadedPrices, signal: AbortSignal): Promise<SearchOutcome> {
    const { strategy, grid, order } = plan;
    const tally = createTally(order.length);
    let progress: SearchProgress = { plan, phase: 'testing', tested: 0, best: null, secondsLeft: null };
    let redraw: ReturnType<typeof setTimeout> | undefined;
    const advance = (change: Partial<SearchProgress>) => {
      progress = { ...progress, ...change };
      redraw ??= setTimeout(() => {
        redraw = undefined;
        $progress.set(progress);
      }, REDRAW_EVERY_MS);
    };
    $progress.set(progress);
    const trials = await runSearch(workers, jobFor(prices.market, strategy, grid.ranges), order, {
      signal,
      onTrials: (fresh) => advance(tally.add(fresh, Date.now())),
      onWorkersLost() {
        tally.forgetPace();
        advance({ phase: 'slowed' });
      },
    }).finally(() => clearTimeout(redraw));
    $progress.set({ ...progress, phase: 'ranking' });
    const ranking = await paceSteps(rankTrials(prices.market, strategy, grid, trials));
    return { ...plan, ...ranking, prices, id: ($outcome.get()?.id ?? 0) + 1 };
  }

  return {
    /** Loads the prices. Resetting it cancels the search, which keeps what it has tested. */
    task,
    $choices,
    $progress,
    $outcome,
    $isSaving,

    setEntry: (slot: string, entry: RangeEntry) =>
      $choices.setKey('entries', { ...$choices.get().entries, [slot]: entry }),
    setLink: (slot: string, isOn: boolean) => $choices.setKey('links', { ...$choices.get().links, [slot]: isOn }),

    /** Retry would search the rule and ranges as they were when it failed, so a change to either puts the failure away. */
    dropStaleFailure(strategy: Strategy) {
      const isStale = strategy !== ordered?.strategy || $choices.get() !== ordered.choices;
      if (isStale && task.$status.get().state === 'failed') task.reset();
    },

    /** Searches the chosen ranges. If it is cancelled before any result, the last results stay and `onDone` is not called. */
    async start({ strategy, origin }: RunOrder, onDone: () => void) {
      const setup = readSetup(strategy, $choices.get());
      if (setup.obstacle || $progress.get() || task.$status.get().state === 'working') return;
      $choices.set(withSetupKept($choices.get(), setup));
      ordered = { strategy, choices: $choices.get() };
      const grid = createGrid(setup.ranges);
      const order = visitOrder(strategy, grid);
      if (order.length === 0) return task.refuse(NOTHING_VALID, formatClashes(setup.clashes), []);
      const plan = { strategy, earlier: originIn(strategy, origin), grid, axes: axesOf(strategy, grid), order };
      await task.start(requestFor(strategy), async (prices, { signal }) => {
        const outcome = await search(plan, prices, signal).finally(() => $progress.set(null));
        if (outcome.results.length === 0) return;
        $outcome.set(outcome);
        onDone();
      });
    },

    /** Runs a row on the search's own candles, so the run has the row's figures. A second call meanwhile does nothing. */
    async saveRow(outcome: SearchOutcome, row: SearchRow, onDone: (run: Run) => void) {
      if ($isSaving.get()) return;
      $isSaving.set(true);
      const controls = { signal: new AbortController().signal, report: () => undefined };
      onDone(await runner.test(ruleOfRow(outcome, row), outcome.prices, controls).finally(() => $isSaving.set(false)));
    },
  };
}
