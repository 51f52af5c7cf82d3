import type { Condition, Rule, Strategy } from '../engine/strategy';
import type { Grain } from '../format/parseNumber';
import type { Draft } from '../storage/preferences';

import { CONDITIONS } from '../engine/conditions';
import { withValues } from '../engine/edit';
import { periodProblems } from '../engine/periods';
import { allRows, paramKey } from '../engine/strategy';
import { ruleProblems } from '../engine/validate';
import { parseNumber } from '../format/parseNumber';

/** The message to show beside each field that has one. */
export type FieldProblems = Record<string, string | undefined>;

/** How the text of one of a rule's number fields is read. */
export function grainOf(rule: Rule, field: string): Grain {
  if (field === 'sizingValue') return rule.sizingMode === 'amount' ? 'coarse' : 'fine';
  const isCount = ({ id, type }: Condition) =>
    Object.entries(CONDITIONS[type].params).some(([name, spec]) => spec.whole && paramKey(id, name) === field);
  return allRows(rule).some(isCount) ? 'coarse' : 'fine';
}

/** The draft with `text` in a number field. The strategy takes the value only if the text reads as one. */
export function withTyped(draft: Draft, field: string, text: string): Draft {
  const { value } = parseNumber(text, grainOf(draft.strategy, field));
  let { strategy } = draft;
  if (value !== undefined && Number.isFinite(value)) {
    strategy = field === 'sizingValue' ? { ...strategy, sizingValue: value } : withValues(strategy, { [field]: value });
  }
  return { ...draft, strategy, typed: { ...draft.typed, [field]: text } };
}

/** The typed texts that do not read as numbers, each with the reason. */
export function unreadable({ strategy, typed }: Draft): FieldProblems {
  const problems = Object.entries(typed).map(([field, text]) => [
    field,
    parseNumber(text, grainOf(strategy, field)).problem,
  ]);
  return Object.fromEntries(problems.filter(([, problem]) => problem));
}

/** All that keeps the draft from running. */
export function draftProblems(draft: Draft, now: number): FieldProblems {
  const problems = [...periodProblems(draft.strategy, now), ...ruleProblems(draft.strategy)];
  return { ...Object.fromEntries(problems.map(({ field, message }) => [field, message])), ...unreadable(draft) };
}

/** The draft with another strategy. Typed text stays only in the fields that still mean the same. */
export function withStrategy(draft: Draft, strategy: Strategy): Draft {
  const meaning = (of: Strategy, field: string) =>
    field === 'sizingValue' ? of.sizingMode : allRows(of).find(({ id }) => field.startsWith(paramKey(id, '')))?.type;
  const kept = Object.entries(draft.typed).filter(
    ([field]) => meaning(strategy, field) === meaning(draft.strategy, field),
  );
  return { ...draft, strategy, typed: Object.fromEntries(kept) };
}
