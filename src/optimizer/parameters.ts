import type { ParamSpec } from '../engine/conditions/params';
import type { Condition, Rule } from '../engine/strategy';
import type { Grain } from '../format/parseNumber';

import { CONDITIONS, plotsOf } from '../engine/conditions';
import { paramKey } from '../engine/strategy';

/** One number of a rule that a search can vary. */
export interface Parameter {
  /** Such as `buy1.fast`. */
  key: string;
  row: Condition;
  name: string;
  spec: ParamSpec;
  grain: Grain;
}

export function parametersOf(row: Condition): Parameter[] {
  return Object.entries(CONDITIONS[row.type].params).map(([name, spec]) => ({
    key: paramKey(row.id, name),
    row,
    name,
    spec,
    grain: spec.whole ? 'coarse' : 'fine',
  }));
}

/** A level is a place on an indicator's scale. Every other parameter is a size. */
export const isLevel = (name: string) => name === 'level';

/** A sell row that reads the same indicator as a buy row, so that `names` can move as one on both. */
export interface Pairing {
  buy: Condition;
  names: string[];
  /** Whether the two rows have the same values for them now. */
  agrees: boolean;
}

export function pairingOf(rule: Rule, row: Condition): Pairing | undefined {
  const indicatorOf = (of: Condition) => plotsOf([of])[0]?.indicator;
  if (row.side !== 'sell' || !indicatorOf(row)) return undefined;
  const pairings = rule.buy.flatMap((buy) => {
    const names = Object.keys(CONDITIONS[row.type].params).filter((name) => name in buy.params && !isLevel(name));
    const agrees = names.every((name) => buy.params[name] === row.params[name]);
    return indicatorOf(buy) === indicatorOf(row) && names.length > 0 ? { buy, names, agrees } : [];
  });
  return pairings.find(({ agrees }) => agrees) ?? pairings[0];
}
