import type { ParamSpec } from './conditions/params';
import type { Market } from './market';
import type { Condition, Problem, Rule, Side, Sizing } from './strategy';

import { testsOf } from './chain';
import { CONDITIONS, TYPES_BY_SIDE } from './conditions';
import { allRows, MAX_ROWS, paramKey, SIDES } from './strategy';

export const SIZING_SPECS: Record<Sizing['sizingMode'], ParamSpec> = {
  amount: { label: 'USD', initial: 1000, min: 0.01, max: 1_000_000_000, step: 100 },
  quantity: { label: 'BTC', initial: 0.01, min: 0.00000001, max: 21_000_000, step: 0.01 },
};

const bound = (value: number) =>
  value
    .toFixed(8)
    .replace(/\.?0+$/, '')
    .replace(/\B(?=(\d{3})+$)(?<!\..*)/g, ',');

/** Why `value` does not suit a parameter, if it does not. */
export function valueProblem({ min, max, maxExcluded, whole }: ParamSpec, value: number): string | undefined {
  const inRange = value >= min && (maxExcluded ? value < max : value <= max);
  if (inRange && typeof value === 'number' && (!whole || Number.isInteger(value))) return undefined;
  return `Use a ${whole ? 'whole ' : ''}number from ${bound(min)} to ${maxExcluded ? 'under ' : ''}${bound(max)}.`;
}

export function conditionProblems({ id, type, params }: Condition): Problem[] {
  const { params: specs, order = [] } = CONDITIONS[type];
  const problems: Problem[] = [];
  for (const [name, spec] of Object.entries(specs)) {
    const message = valueProblem(spec, params[name]);
    if (message) problems.push({ field: paramKey(id, name), message });
  }
  if (problems.length > 0) return problems;
  for (const [low, relation, high] of order) {
    if (relation === '<' ? params[low] < params[high] : params[low] <= params[high]) continue;
    const demand = relation === '<' ? 'must be less than' : 'cannot be more than';
    problems.push({ field: paramKey(id, low), message: `${specs[low].label} ${demand} ${specs[high].label}.` });
  }
  return problems;
}

function sideProblems(side: Side, rows: readonly Condition[]): Problem[] {
  const refuse = (message: string) => [{ field: side, message }];
  const stranger = rows.find((row) => !TYPES_BY_SIDE[side].includes(row.type));
  if (stranger) return refuse(`"${stranger.type}" is not a ${side} condition.`);
  if (rows.length > MAX_ROWS) return refuse(`Use at most ${MAX_ROWS} ${side} conditions.`);
  const tests = testsOf(rows);
  if (tests.length === 0) return refuse(`Add a condition that says when to ${side}.`);
  if (rows.length - tests.length > 1) return refuse('Use "Positions held" only once.');
  if (tests.slice(0, -1).some((row) => row.join !== 'AND' && row.join !== 'OR')) {
    return refuse('Join the conditions with AND or OR.');
  }
  return rows.flatMap(conditionProblems);
}

/** Everything that keeps a rule from running, apart from its period (see `periodProblems`). */
export function ruleProblems(rule: Rule): Problem[] {
  const problems = SIDES.flatMap((side) => sideProblems(side, rule[side]));
  const ids = allRows(rule).map((row) => row.id);
  const repeated = ids.find((id, index) => ids.indexOf(id) !== index);
  if (repeated) problems.push({ field: repeated, message: 'Two conditions have the same id.' });
  const message = valueProblem(SIZING_SPECS[rule.sizingMode], rule.sizingValue);
  if (message) problems.push({ field: 'sizingValue', message });
  return problems;
}

export function assertRunnable(market: Market, rule: Rule): void {
  const [problem] = ruleProblems(rule);
  if (problem) throw new Error(`${problem.field}: ${problem.message}`);
  if (market.end === market.start) throw new Error('There are no candles in this period.');
}
