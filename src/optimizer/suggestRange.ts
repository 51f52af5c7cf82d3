import type { ParamRange } from '../engine/search/grid';
import type { Parameter } from './parameters';

import { CONDITIONS } from '../engine/conditions';
import { valueProblem } from '../engine/validate';
import { isLevel } from './parameters';

const MOST_STEPS = 14;
const LEVEL_STEPS = 3;
const STEP_MULTIPLES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

/** From half the value to twice it, stopping halfway to any parameter that must stay on one side of it. */
function reachOf({ row, name, spec }: Parameter): { low: number; high: number } {
  const value = row.params[name];
  let low = isLevel(name) ? value - LEVEL_STEPS * spec.step : Math.min(value / 2, value - 2 * spec.step);
  let high = isLevel(name) ? value + LEVEL_STEPS * spec.step : Math.max(value * 2, value + 2 * spec.step);
  for (const [lesser, , greater] of CONDITIONS[row.type].order ?? []) {
    const halfway = (row.params[lesser] + row.params[greater]) / 2;
    if (lesser === name) high = Math.min(high, halfway);
    if (greater === name) low = Math.max(low, halfway + spec.step / 100);
  }
  return { low: Math.max(low, spec.min), high: Math.min(high, spec.max) };
}

/** A range worth searching. The rule's own value is always on it, so the results show what tuning changed. */
export function suggestRange(parameter: Parameter): Pick<ParamRange, 'min' | 'max' | 'step'> {
  const { row, name, spec } = parameter;
  const { low, high } = reachOf(parameter);
  const step = spec.step * (STEP_MULTIPLES.find((times) => high - low <= MOST_STEPS * times * spec.step) ?? 1);
  const at = (steps: number) => Number((row.params[name] + steps * step).toFixed(8));
  const isValid = (steps: number) => !valueProblem(spec, at(steps));
  let [down, up] = [0, 0];
  while (isValid(down - 1) && at(down - 1) >= low) down--;
  while (isValid(up + 1) && at(up + 1) <= high) up++;
  // Hemmed in on both sides, it still needs a second value.
  if (down === up) [down, up] = isValid(1) ? [0, 1] : [-1, 0];
  return { min: at(down), max: at(up), step };
}
