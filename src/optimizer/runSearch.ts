import type { Trial } from '../engine/search/trial';
import type { Steps } from '../engine/steps';
import type { SearchJob } from './job';
import type { SearchWorkers } from './workers';

import { paceSteps } from '../engine/steps';
import { testerFor } from './job';

/** Within these, the JavaScript thread is done before a WebView would have started, and no trial holds up the screen. */
const SMALL_SEARCH = { candles: 20_000, candlesInAll: 1_500_000 };

/** Workers that say nothing for this many ticks of a second are given up. */
export const PATIENCE_TICKS = 10;

interface SearchControls {
  signal: AbortSignal;
  /** Hears of trials as they finish. */
  onTrials?(fresh: readonly Trial[]): void;
  /** Hears that the workers were lost, and that the rest is being tested on this thread. */
  onWorkersLost?(): void;
}

type Collect = (fresh: readonly Trial[]) => void;

/** Settles when the workers have finished, failed, fallen silent or been cancelled. */
function testOnWorkers(
  workers: SearchWorkers,
  job: SearchJob,
  order: readonly number[],
  collect: Collect,
  signal: AbortSignal,
): Promise<void> {
  let stop: (() => void) | undefined;
  let watchdog: ReturnType<typeof setInterval> | undefined;
  return new Promise<void>((resolve, reject) => {
    let left = order.length;
    let silentTicks = 0;
    // Ticks and not the clock, because the time that an app spends suspended is no fault of its workers.
    watchdog = setInterval(() => ++silentTicks >= PATIENCE_TICKS && reject(new Error('The workers are silent')), 1000);
    signal.addEventListener('abort', () => resolve());
    stop = workers.start(job, order, {
      onTrials(fresh) {
        silentTicks = 0;
        collect(fresh);
        if ((left -= fresh.length) === 0) resolve();
      },
      onFailure: () => reject(new Error('The workers failed')),
    });
  }).finally(() => {
    clearInterval(watchdog);
    stop?.();
  });
}

export function* batchSteps(
  job: SearchJob,
  order: readonly number[],
  collect: Collect,
  signal?: AbortSignal,
): Steps<void> {
  const test = testerFor(job);
  for (const index of order) {
    if (signal?.aborted) return;
    collect([test(index)]);
    yield;
  }
}

/** Tests the combinations in `order`, on the workers for as long as they last. A cancelled search gives what it has. */
export async function runSearch(
  workers: SearchWorkers,
  job: SearchJob,
  order: readonly number[],
  { signal, onTrials, onWorkersLost }: SearchControls,
): Promise<Trial[]> {
  const trials = new Map<number, Trial>();
  const collect: Collect = (fresh) => {
    for (const trial of fresh) trials.set(trial.index, trial);
    if (fresh.length > 0) onTrials?.(fresh);
  };
  const isSmall = job.end <= SMALL_SEARCH.candles && order.length * job.end <= SMALL_SEARCH.candlesInAll;
  if (!isSmall && !signal.aborted) {
    await testOnWorkers(workers, job, order, collect, signal).catch(() => onWorkersLost?.());
  }
  const untested = order.filter((index) => !trials.has(index));
  if (untested.length > 0) await paceSteps(batchSteps(job, untested, collect, signal));
  return Array.from(trials.values());
}
