import type { Strategy } from '../engine/strategy';
import type { Grain } from '../format/parseNumber';
import type { Draft } from '../storage/preferences';

import { CONDITIONS } from '../engine/conditions';
import { withValues } from '../engine/edit';
import { periodProblems } from '../engine/periods';
import { allRows, paramKey } from '../engine/strategy';
import { ruleProblems } from '../engine/validate';
import { parseNumber } from '../format/parseNumber';

/** A strategy's number fields, each with how its text is read. */
function numberFields(strategy: Strategy): Record<string, Grain> {
  const fields: Record<string, Grain> = { sizingValue: strategy.sizingMode === 'amount' ? 'coarse' : 'fine' };
  for (const { id, type } of allRows(strategy)) {
    for (const [name, spec] of Object.entries(CONDITIONS[type].params)) {
      fields[paramKey(id, name)] = spec.whole ? 'coarse' : 'fine';
    }
  }
  return fields;
}

/** The draft with `text` in a number field. The strategy takes the value only if the text reads as one. */
export function withTyped(draft: Draft, field: string, text: string): Draft {
  const { value } = parseNumber(text, numberFields(draft.strategy)[field]);
  let { strategy } = draft;
  if (value !== undefined && Number.isFinite(value)) {
    strategy = field === 'sizingValue' ? { ...strategy, sizingValue: value } : withValues(strategy, { [field]: value });
  }
  return { ...draft, strategy, typed: { ...draft.typed, [field]: text } };
}

/** The typed texts that do not read as numbers, each with the reason. */
export function unreadable({ strategy, typed }: Draft): Record<string, string> {
  const problems = Object.entries(numberFields(strategy)).flatMap(([field, grain]) => {
    const problem = field in typed ? parseNumber(typed[field], grain).problem : undefined;
    return problem ? [[field, problem] as const] : [];
  });
  return Object.fromEntries(problems);
}

/** The message to show beside each field that keeps the draft from running. */
export function draftProblems(draft: Draft, now: number): Record<string, string | undefined> {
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
