import type { ParamRange } from '../engine/search/grid';
import type { Parameter } from './parameters';

import { valueProblem } from '../engine/validate';
import { formatForField } from '../format/numbers';
import { parseNumber } from '../format/parseNumber';
import { suggestRange } from './suggestRange';

export const RANGE_PARTS = { min: 'Min', max: 'Max', step: 'Step' } as const;

export type RangePart = keyof typeof RANGE_PARTS;

/** One parameter's check box, and its three fields as typed. */
export interface RangeEntry extends Record<RangePart, string> {
  isChecked: boolean;
}

export interface ReadRange {
  /** Present when the entry is checked and has no problem. */
  range?: ParamRange;
  problems: Partial<Record<RangePart, string>>;
}

/** Values are shown to eight decimals, so a finer step would give rows that look alike. */
const FINEST_STEP = 1e-8;

export function suggestEntry(parameter: Parameter, isChecked: boolean): RangeEntry {
  const { min, max, step } = suggestRange(parameter);
  const write = (value: number) => formatForField(value, parameter.grain);
  return { isChecked, min: write(min), max: write(max), step: write(step) };
}

function stepProblem({ spec }: Parameter, step: number): string | undefined {
  if (step <= 0) return 'Use a number above 0.';
  if (spec.whole && !Number.isInteger(step)) return 'Use a whole number.';
  return step < FINEST_STEP ? 'Use at most 8 decimals.' : undefined;
}

export function readEntry(parameter: Parameter, entry: RangeEntry): ReadRange {
  const problems: ReadRange['problems'] = {};
  if (!entry.isChecked) return { problems };
  const [min, max, step] = (['min', 'max', 'step'] as const).map((part) => {
    const { value = NaN, problem } = parseNumber(entry[part], parameter.grain);
    const message = problem ?? (part === 'step' ? stepProblem(parameter, value) : valueProblem(parameter.spec, value));
    if (message) problems[part] = message;
    return message ? NaN : value;
  });
  if (min >= max) problems.max = 'Use a number above Min.';
  return Object.keys(problems).length > 0
    ? { problems }
    : { problems, range: { param: parameter.key, min, max, step } };
}
