import type { Strategy } from '../engine/strategy';
import type { Run } from './run';

import { testsOf } from '../engine/chain';
import { CONDITIONS, describeCondition } from '../engine/conditions';
import { matchPreset } from '../engine/presets';
import { formatNumber } from '../format/numbers';
import { countCharacters, foldText, tidyLine } from '../format/text';

/** In characters. With these, 100 runs stay under the 1 MB that one stored value may take. */
export const TEXT_LIMITS = { name: 70, tag: 24, note: 1000 } as const;
export const MAX_TAGS = 8;

export function lengthProblem(kind: keyof typeof TEXT_LIMITS, text: string): string | undefined {
  const over = countCharacters(text) - TEXT_LIMITS[kind];
  if (over <= 0) return undefined;
  return `A ${kind} can have ${formatNumber(TEXT_LIMITS[kind])} characters. Remove ${formatNumber(over)}.`;
}

export function isSameTag(a: string, b: string): boolean {
  return foldText(a) === foldText(b);
}

/** Every tag in use, the most used first. */
export function tagsInUse(runs: readonly Run[]): { tag: string; count: number }[] {
  const found = new Map<string, { tag: string; count: number }>();
  for (const tag of runs.flatMap((run) => run.tags)) {
    const key = foldText(tag);
    found.set(key, { tag, count: (found.get(key)?.count ?? 0) + 1 });
  }
  return Array.from(found.values()).sort((a, b) => b.count - a.count || (a.tag < b.tag ? -1 : 1));
}

/** The tags in some typed text: commas part them. */
export function splitTags(typed: string): string[] {
  return typed
    .split(/[,，、،\n]/)
    .map(tidyLine)
    .filter(Boolean);
}

/** Each tag once. One that is already `known` takes that spelling, so that "Trend" and " trend " are one tag. */
export function mergeTags(tags: readonly string[], known: readonly string[]): string[] {
  const spelled = tags.map((tag) => known.find((other) => isSameTag(other, tag)) ?? tidyLine(tag));
  return spelled.filter((tag, index) => tag !== '' && spelled.findIndex((other) => isSameTag(other, tag)) === index);
}

function ruleName(strategy: Strategy): string {
  const more = (count: number) => (count > 1 ? ` +${count - 1}` : '');
  const sell = testsOf(strategy.sell);
  return `${describeCondition(strategy.buy[0])}${more(strategy.buy.length)} → ${CONDITIONS[sell[0].type].label}${more(sell.length)}`;
}

/** The preset's name, or the rule in brief, numbered if a run already has it. */
export function defaultName(strategy: Strategy, runs: readonly Run[]): string {
  const base = matchPreset(strategy)?.name ?? ruleName(strategy);
  const taken = new Set(runs.map((run) => run.name));
  let name = base;
  for (let number = 2; taken.has(name); number++) name = `${base} (${number})`;
  return name;
}
