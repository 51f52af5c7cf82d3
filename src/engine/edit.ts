import type { ConditionType } from './conditions';
import type { Condition, Join, Params, Rule, Side } from './strategy';

import { initialParams } from './conditions';
import { paramKey } from './strategy';

/** Buy rows usually narrow each other down; sell rows usually offer more ways out. */
const USUAL_JOIN: Record<Side, Join> = { buy: 'AND', sell: 'OR' };

/** `rows` with a new last row. Parameters that are not given take their defaults. */
export function withRow(
  rows: readonly Condition[],
  side: Side,
  type: ConditionType,
  params: Params = {},
  join: Join = USUAL_JOIN[side],
): Condition[] {
  let number = 1;
  while (rows.some((row) => row.id === `${side}${number}`)) number++;
  const added: Condition = {
    id: `${side}${number}`,
    side,
    type,
    params: { ...initialParams(type), ...params },
    join: null,
  };
  // "Positions held" drops out of the chain with its join, so the join that counts may be that of the row before it.
  const joinedFrom = rows.length - (rows[rows.length - 1]?.type === 'positionsHeld' ? 2 : 1);
  return [...rows.map((row, index) => (index >= joinedFrom ? { ...row, join } : row)), added];
}

/** `rows` without one row and the join after it. */
export function withoutRow(rows: readonly Condition[], id: string): Condition[] {
  const kept = rows.filter((row) => row.id !== id);
  return kept.map((row, index) => (index === kept.length - 1 ? { ...row, join: null } : row));
}

/** `row` with other parameter values, keyed like `buy1.fast`. */
export function rowWithValues(row: Condition, values: Params): Condition {
  const params = { ...row.params };
  for (const name of Object.keys(params)) params[name] = values[paramKey(row.id, name)] ?? params[name];
  return { ...row, params };
}

export function withValues<T extends Rule>(rule: T, values: Params): T {
  const apply = (row: Condition) => rowWithValues(row, values);
  return { ...rule, buy: rule.buy.map(apply), sell: rule.sell.map(apply) };
}
