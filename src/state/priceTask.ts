import type { PriceDeps } from '../prices/download';
import type { LoadedPrices, PriceRequest } from '../prices/loadPrices';

import { atom } from 'nanostores';

import { countCandles } from '../engine/periods';
import { CancelledError } from '../engine/steps';
import { formatDateSpan } from '../format/dates';
import { formatCount } from '../format/numbers';
import { loadPrices, PeriodError, PricesUnavailableError } from '../prices/loadPrices';
import { explain } from './prompts';

export interface TaskOffer {
  label: string;
  run(): void;
}

export type TaskStatus =
  | { state: 'idle' }
  | { state: 'working'; label: string; progress: number; canCancel: boolean }
  | { state: 'failed'; message: string; detail?: string; offers: TaskOffer[] };

export interface TaskControls {
  signal: AbortSignal;
  report(label: string, progress: number, canCancel?: boolean): void;
}

export type PriceWork = (prices: LoadedPrices, controls: TaskControls) => Promise<void> | void;

export type PriceTask = ReturnType<typeof createPriceTask>;

const IDLE: TaskStatus = { state: 'idle' };

/** Loads prices and then works on them, one job at a time, with progress, Cancel, Retry and the offer of cached data. */
export function createPriceTask(deps: PriceDeps) {
  const $status = atom(IDLE);
  let current: AbortController | undefined;

  function failure(error: unknown, retry: () => void, work: PriceWork): TaskStatus {
    const offers = error instanceof PeriodError ? [] : [{ label: 'Retry', run: retry }];
    if (!(error instanceof PricesUnavailableError)) return { state: 'failed', message: explain(error), offers };
    const details = error.kind === 'offline' ? ['It could not be reached. Check your connection.'] : [];
    const { cached } = error;
    if (cached) {
      const { candles, start, end } = cached.market;
      details.push(`Cached prices cover ${formatDateSpan(candles.time[start], candles.time[end - 1])}.`);
      offers.push({ label: 'Use cached data', run: () => void perform(() => Promise.resolve(cached), work) });
    }
    return { state: 'failed', message: error.message, detail: details.join(' ') || undefined, offers };
  }

  async function perform(load: (controls: TaskControls) => Promise<LoadedPrices>, work: PriceWork) {
    if ($status.get().state === 'working') return;
    const job = (current = new AbortController());
    // A cancelled job may still be winding down when the next one starts.
    const show = (status: TaskStatus) => current === job && $status.set(status);
    const controls: TaskControls = {
      signal: job.signal,
      report: (label, progress, canCancel = true) => show({ state: 'working', label, progress, canCancel }),
    };
    controls.report('Loading prices', 0);
    try {
      const prices = await load(controls);
      if (!job.signal.aborted) await work(prices, controls);
      show(IDLE);
    } catch (error) {
      show(error instanceof CancelledError ? IDLE : failure(error, () => void perform(load, work), work));
    }
  }

  return {
    $status,

    /** Does nothing while a job is under way, so a double tap starts one. */
    start: (request: PriceRequest, work: PriceWork) =>
      perform(({ signal, report }) => {
        const label = `Loading ${formatCount(countCandles(request.rangeAt(deps.now()), request.timeframe), 'candle')}`;
        report(label, 0);
        return loadPrices(deps, request, { signal, onProgress: (done) => report(label, done) });
      }, work),

    /** Shows a failure without starting. */
    refuse(message: string, detail: string, offers: TaskOffer[]) {
      if ($status.get().state !== 'working') $status.set({ state: 'failed', message, detail, offers });
    },

    /** Cancels the job, or puts its failure away. */
    reset() {
      current?.abort();
      current = undefined;
      $status.set(IDLE);
    },
  };
}
