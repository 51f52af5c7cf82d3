import type { ParamRange } from '../engine/search/grid';
import type { Condition, Rule } from '../engine/strategy';
import type { Clash } from './clashes';
import type { Pairing, Parameter } from './parameters';
import type { RangeEntry, ReadRange } from './rangeEntry';

import { countCombinations, createGrid, MAX_COMBINATIONS } from '../engine/search/grid';
import { allRows, paramKey } from '../engine/strategy';
import { formatNumber } from '../format/numbers';
import { clashesIn } from './clashes';
import { pairingOf, parametersOf } from './parameters';
import { readEntry, suggestEntry } from './rangeEntry';

/** What the user has set, by slot. Whatever is missing is suggested from the rule. */
export interface SetupChoices {
  entries: Partial<Record<string, RangeEntry>>;
  links: Partial<Record<string, boolean>>;
}

export const NO_CHOICES: SetupChoices = { entries: {}, links: {} };

export interface SetupField extends ReadRange {
  slot: string;
  parameter: Parameter;
  entry: RangeEntry;
}

export interface SetupCard {
  row: Condition;
  link?: Pairing & { slot: string; isOn: boolean };
  /** The row's parameters, without those that follow a buy row. */
  fields: SetupField[];
}

export interface Setup {
  cards: SetupCard[];
  ranges: ParamRange[];
  /** Null while there is nothing that can be counted. */
  combinations: number | null;
  clashes: Clash[];
  /** Why the search cannot start, if it cannot. */
  obstacle?: string;
}

/** Two parameters make a heat map, and are few enough to learn something from. */
const CHECKED_AT_FIRST = 2;

export const NOTHING_VALID = 'None of these combinations is a valid rule.';

/** The type is part of it, so that a range does not pass to another condition that takes the row's place. */
const slotOf = (row: Condition, name: string) => `${row.type} ${paramKey(row.id, name)}`;

function cardsOf(rule: Rule, { entries, links }: SetupChoices): SetupCard[] {
  let unpaired = 0;
  return allRows(rule).map((row) => {
    const pairing = pairingOf(rule, row);
    const linkSlot = slotOf(row, pairing?.buy.type ?? '');
    const link = pairing && { ...pairing, slot: linkSlot, isOn: links[linkSlot] ?? pairing.agrees };
    const fields = parametersOf(row).flatMap((parameter) => {
      const isPaired = link?.names.includes(parameter.name);
      if (isPaired && link?.isOn) return [];
      const isChecked = !isPaired && unpaired++ < CHECKED_AT_FIRST;
      const slot = slotOf(row, parameter.name);
      const entry = entries[slot] ?? suggestEntry(parameter, isChecked);
      return { slot, parameter, entry, ...readEntry(parameter, entry) };
    });
    return { row, link, fields };
  });
}

function followersOf({ row, name }: Parameter, cards: readonly SetupCard[]): string[] {
  const following = cards.filter(({ link }) => link?.isOn && link.buy === row && link.names.includes(name));
  return following.map((card) => paramKey(card.row.id, name));
}

/** All that the setup screen shows for a rule, and the ranges that it would search. */
export function readSetup(rule: Rule, choices: SetupChoices): Setup {
  const cards = cardsOf(rule, choices);
  const checked = cards.flatMap(({ fields }) => fields).filter(({ entry }) => entry.isChecked);
  const ranges = checked.flatMap(({ range, parameter }) =>
    range ? { ...range, linked: followersOf(parameter, cards) } : [],
  );
  const uncounted = { cards, ranges, combinations: null, clashes: [] };
  if (checked.length === 0) return { ...uncounted, obstacle: 'Check at least one parameter to search.' };
  if (ranges.length < checked.length) return { ...uncounted, obstacle: 'Fix what is marked in red to start.' };
  const combinations = countCombinations(ranges);
  if (combinations > MAX_COMBINATIONS) {
    const obstacle = `The limit is ${formatNumber(MAX_COMBINATIONS)}. Use a larger step or a shorter range.`;
    return { ...uncounted, combinations, obstacle };
  }
  const clashes = clashesIn(rule, createGrid(ranges));
  return {
    cards,
    ranges,
    combinations,
    clashes,
    obstacle: clashes.some(({ isTotal }) => isTotal) ? NOTHING_VALID : undefined,
  };
}

/** `choices` with the searched ranges and the links written in, so that they no longer follow the rule's values. */
export function withSetupKept(choices: SetupChoices, { cards }: Setup): SetupChoices {
  const kept = { entries: { ...choices.entries }, links: { ...choices.links } };
  for (const { link, fields } of cards) {
    if (link) kept.links[link.slot] = link.isOn;
    for (const { slot, entry } of fields) if (entry.isChecked) kept.entries[slot] = entry;
  }
  return kept;
}
