import type { ConditionType } from '../conditions';
import type { Params, Rule } from '../strategy';
import type { Overfit } from './overfit';

import { allRows, paramKey } from '../strategy';

/** A value that a search chose. It is tied to a type and not to a row, so that moving the row does not launder it. */
export interface TunedValue {
  type: ConditionType;
  name: string;
  value: number;
}

/** The search that a rule's values came from. */
export interface SearchOrigin {
  /** How many settings were tested. */
  tried: number;
  tuned: TunedValue[];
  overfit: Overfit | null;
  /** The held-out winner in words, such as "Fast 10, Slow 170". The rule may no longer have the rows to name it by. */
  heldOutSetting: string | null;
}

export function tunedValues(rule: Rule, params: Params): TunedValue[] {
  return allRows(rule).flatMap(({ id, type, params: own }) =>
    Object.keys(own)
      .filter((name) => paramKey(id, name) in params)
      .map((name) => ({ type, name, value: params[paramKey(id, name)] })),
  );
}

/** `origin` for as long as one of its tuned values is in the rule; otherwise null. */
export function originIn(rule: Rule, origin: SearchOrigin | null): SearchOrigin | null {
  const rows = allRows(rule);
  const isKept = ({ type, name, value }: TunedValue) =>
    rows.some((row) => row.type === type && row.params[name] === value);
  return origin?.tuned.some(isKept) ? origin : null;
}
