import type { Run } from '../../storage/run';

import { describeCondition } from '../../engine/conditions';
import { allRows } from '../../engine/strategy';
import { matcherFor } from '../../format/text';
import { isSameTag } from '../../storage/labels';

export interface RunFilter {
  text: string;
  starred: boolean;
  /** A run must have all of them. */
  tags: string[];
  sort: 'date' | 'totalPnl' | 'score';
}

export const NO_FILTER: RunFilter = { text: '', starred: false, tags: [], sort: 'date' };

/** The runs that pass every part of a filter, in its order. `runs` come newest first. */
export function filterRuns(runs: readonly Run[], { text, starred, tags, sort }: RunFilter): Run[] {
  const matches = matcherFor(text);
  const kept = runs.filter(
    (run) =>
      (run.starred || !starred) &&
      tags.every((tag) => run.tags.some((own) => isSameTag(own, tag))) &&
      (text === '' || matches(run.name, run.note, ...run.tags, ...allRows(run.strategy).map(describeCondition))),
  );
  return sort === 'date' ? kept : kept.sort((a, b) => b.metrics[sort] - a.metrics[sort]);
}
