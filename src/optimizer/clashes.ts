import type { Grid } from '../engine/search/grid';
import type { Rule } from '../engine/strategy';

import { CONDITIONS } from '../engine/conditions';
import { withValues } from '../engine/edit';
import { allRows, paramKey } from '../engine/strategy';
import { conditionProblems } from '../engine/validate';

/** An order between two parameters, such as Fast under Slow, that some combinations break. */
export interface Clash {
  rowId: string;
  message: string;
  /** Whether every combination breaks it. */
  isTotal: boolean;
}

/** Looks at the ends of the ranges only, so it is quick enough to follow typing. */
export function clashesIn(rule: Rule, grid: Grid): Clash[] {
  const [lowest, highest] = [0, grid.size - 1].map((index) => allRows(withValues(rule, grid.paramsOf(index))));
  return lowest.flatMap((row, k) =>
    (CONDITIONS[row.type].order ?? []).flatMap(([lesser, , greater]) => {
      const problemRaising = (name: string) =>
        conditionProblems({ ...row, params: { ...row.params, [name]: highest[k].params[name] } }).find(
          ({ field }) => field === paramKey(row.id, lesser),
        );
      const atWorst = problemRaising(lesser);
      return atWorst ? { rowId: row.id, message: atWorst.message, isTotal: problemRaising(greater) !== undefined } : [];
    }),
  );
}
