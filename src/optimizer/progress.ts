import type { Trial } from '../engine/search/trial';

import { byRank } from '../engine/search/search';
import { hasEnoughTrades } from './filters';

export interface Tally {
  tested: number;
  /** The row that would head the table if the search ended now. */
  best: Trial | null;
  /** Null until there is a pace to go by. */
  secondsLeft: number | null;
}

/** A longer wait between two trials means that the app was in the background. */
const LONGEST_GAP_MS = 2000;
const SETTLING_MS = 200;

const byPromise = (a: Trial, b: Trial) => +hasEnoughTrades(b) - +hasEnoughTrades(a) || byRank(a, b);

/** Follows a search of `total` combinations. */
export function createTally(total: number) {
  let tested = 0;
  let best: Trial | null = null;
  let pace: { lastAt: number; ms: number; trials: number } | null = null;
  return {
    add(fresh: readonly Trial[], now: number): Tally {
      tested += fresh.length;
      for (const trial of fresh) if (!best || byPromise(trial, best) < 0) best = trial;
      const gap = now - (pace?.lastAt ?? -Infinity);
      pace ??= { lastAt: now, ms: 0, trials: 0 };
      pace.lastAt = now;
      if (gap >= 0 && gap <= LONGEST_GAP_MS) {
        pace.ms += gap;
        pace.trials += fresh.length;
      }
      const msLeft = ((total - tested) * pace.ms) / pace.trials;
      return { tested, best, secondsLeft: pace.ms < SETTLING_MS ? null : Math.ceil(msLeft / 1000) };
    },
    /** The work has moved somewhere slower, so the pace so far says nothing. */
    forgetPace: () => void (pace = null),
  };
}
