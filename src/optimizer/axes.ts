import type { Grid } from '../engine/search/grid';
import type { Params, Rule } from '../engine/strategy';
import type { Parameter } from './parameters';

import { CONDITIONS } from '../engine/conditions';
import { allRows } from '../engine/strategy';
import { formatPlain } from '../format/numbers';
import { parametersOf } from './parameters';

/** A searched parameter, as the results name it. */
export interface Axis {
  param: string;
  /** The shortest name that no other parameter of the rule has. */
  name: string;
  unit: string;
  values: number[];
}

const SIDE_NAMES = { buy: 'Buy', sell: 'Sell' };

/** Names for a parameter, from the shortest to one that cannot be mistaken. */
function namesOf(rule: Rule, { row, spec }: Parameter): string[] {
  const { label, params } = CONDITIONS[row.type];
  const isAlone = Object.keys(params).length === 1;
  const short = isAlone ? label : spec.label;
  const inner = isAlone ? short : short.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
  const side = SIDE_NAMES[row.side];
  const place = rule[row.side].indexOf(row) + 1;
  return [short, `${side} ${inner}`, isAlone ? label : `${label} ${inner}`, `${side} #${place} ${inner}`];
}

export function axesOf(rule: Rule, { ranges, axes }: Grid): Axis[] {
  const followers = ranges.flatMap(({ linked = [] }) => linked);
  const named = allRows(rule)
    .flatMap(parametersOf)
    .filter(({ key }) => !followers.includes(key))
    .map((parameter) => ({ ...parameter, names: namesOf(rule, parameter) }));
  const isUnique = (name: string, k: number) => named.filter(({ names }) => names[k] === name).length === 1;
  return ranges.map(({ param }, axis) => {
    const [{ names, spec }] = named.filter(({ key }) => key === param);
    return { param, name: names.filter(isUnique)[0], unit: spec.unit ?? '', values: axes[axis] };
  });
}

export function formatValue({ unit }: Axis, value: number): string {
  return formatPlain(value) + unit;
}

/** Such as "Fast 10, Slow 170". */
export function formatSetting(axes: readonly Axis[], params: Params): string {
  return axes.map((axis) => `${axis.name} ${formatValue(axis, params[axis.param])}`).join(', ');
}
