import type { Grid } from '../engine/search/grid';
import type { SearchOrigin, TunedValue } from '../engine/search/origin';
import type { Ranking, SearchRow } from '../engine/search/search';
import type { Strategy } from '../engine/strategy';
import type { LoadedPrices } from '../prices/loadPrices';
import type { Axis } from './axes';

import { withValues } from '../engine/edit';
import { tunedValues } from '../engine/search/origin';
import { canJudge } from '../format/overfit';
import { formatSetting } from './axes';

/** A search as it was ordered. */
export interface SearchPlan {
  strategy: Strategy;
  /** The search that some of the rule's values had already come from. */
  earlier: SearchOrigin | null;
  grid: Grid;
  axes: Axis[];
  /** The valid combinations, in the order in which to test them. The rest of the grid is skipped. */
  order: number[];
}

/** A search that has ended. A cancelled one has fewer results than its order. */
export interface SearchOutcome extends SearchPlan, Ranking {
  /** Tells it from the search before. */
  id: number;
  prices: LoadedPrices;
}

const isSame = (a: TunedValue, b: TunedValue) => a.type === b.type && a.name === b.name && a.value === b.value;

/** A row as a rule, with the record of how it was found. Tuning in several rounds is one long search. */
export function ruleOfRow(outcome: SearchOutcome, { params }: SearchRow): { strategy: Strategy; origin: SearchOrigin } {
  const { strategy, earlier, axes, results, overfit } = outcome;
  const tuned = [...tunedValues(strategy, params), ...(earlier?.tuned ?? [])];
  // A last round that is too small to judge must not wipe out what an earlier one measured.
  const measured =
    earlier && canJudge(earlier.overfit) && !canJudge(overfit)
      ? earlier
      : { overfit, heldOutSetting: overfit && formatSetting(axes, overfit.heldOutParams) };
  return {
    strategy: withValues(strategy, params),
    origin: {
      ...measured,
      tried: results.length + (earlier?.tried ?? 0),
      tuned: tuned.filter((value, k) => tuned.findIndex((other) => isSame(other, value)) === k),
    },
  };
}
