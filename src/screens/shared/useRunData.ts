import type { LoadOptions } from '../../prices/download';
import type { Run } from '../../storage/run';

import { useEffect, useEffectEvent, useState } from 'react';

import { useApp } from '../../state/context';
import { explain } from '../../state/prompts';

export interface Loading<T> {
  value?: T;
  /** Why it could not be loaded. */
  problem?: string;
  /** From 0 to 1. */
  progress: number;
  retry(): void;
}

/** Loads something once, when the component mounts, unless it is already `known`. Key the component by what it loads. */
export function useLoaded<T>(known: T | undefined, load: (options: LoadOptions) => Promise<T>): Loading<T> {
  const [state, setState] = useState<Omit<Loading<T>, 'retry'>>({ value: known, progress: 0 });
  const isLoading = state.value === undefined && state.problem === undefined;
  const start = useEffectEvent(load);

  useEffect(() => {
    if (!isLoading) return undefined;
    const job = new AbortController();
    const show = (next: typeof state) => job.signal.aborted || setState(next);
    start({ signal: job.signal, onProgress: (progress) => show({ progress }) }).then(
      (value) => show({ value, progress: 1 }),
      (error: unknown) => show({ problem: explain(error), progress: 0 }),
    );
    return () => job.abort();
  }, [isLoading]);

  return { ...state, retry: () => setState({ progress: 0 }) };
}

/** A run's trades and curves. */
export function useDetail(run: Run) {
  const { history } = useApp();
  return useLoaded(history.knownDetail(run.id), () => history.readDetail(run));
}

/** A run's candles. */
export function useMarket(run: Run) {
  const { markets } = useApp();
  return useLoaded(markets.known(run), (options) => markets.load(run, options));
}
