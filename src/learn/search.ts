import type { Wording } from './glossary/entry';

import { searchable } from '../format/text';

type Findable = Pick<Wording, 'title' | 'summary' | 'body' | 'aliases'>;

/** Numbers count as separators, so that "RSI(14)" and "ema200" find their indicator. */
const SEPARATORS = /[\s.,:;?!()"“”%+−$]|\d+[mhd]?\b/;

/** The words around the term in a question, such as "what is a stop?". */
const FILLERS = new Set(['a', 'an', 'the', 'what', 'whats', 'is', 'are', 'does', 'how']);

/** A word this short is taken as an abbreviation: "MA" must not find every text that says "market". */
const ABBREVIATION_LETTERS = 2;

/** "P/L", "P&L" and "pl" are one word. */
function wordsOf(text: string): string[] {
  return searchable(text).replace(/[/&']/g, '').split(SEPARATORS).filter(Boolean);
}

const singular = (word: string) => (word.length > 3 && !word.endsWith('ss') ? word.replace(/s$/, '') : word);

/** Spaces at both ends, so that the start and the end of any word can be looked for. */
const spaced = (words: readonly string[]) => ` ${words.join(' ')} `;

function indexOf<T extends Findable>(item: T) {
  const names = [item.title, ...(item.aliases ?? [])].map(wordsOf);
  const inNames = spaced(names.flat());
  const inSummary = inNames + spaced(wordsOf(item.summary));
  // Without their spaces, "stoploss" and "draw down" are found too.
  const [title, ...aliases] = names.map((words) => words.join(''));
  return {
    item,
    title,
    aliases,
    inTitle: spaced(names[0]),
    inNames,
    inSummary,
    inAll: inSummary + spaced(wordsOf(item.body)),
  };
}

type Indexed<T extends Findable = Findable> = ReturnType<typeof indexOf<T>>;

/** The ways in which an item can match, the best first. */
function testsFor(words: readonly string[]): ((indexed: Indexed) => boolean)[] {
  const whole = singular(words.join(''));
  const isWhole = (name: string) => singular(name) === whole;
  const starts = words.map((word) => ` ${singular(word)}`);
  const inProse = words.map((word, k) => (word.length > ABBREVIATION_LETTERS ? starts[k] : ` ${word} `));
  const holds = (text: string, parts: readonly string[]) => parts.every((part) => text.includes(part));
  return [
    ({ title }) => isWhole(title),
    ({ aliases }) => aliases.some(isWhole),
    ({ title }) => title.startsWith(whole),
    ({ inTitle }) => holds(inTitle, starts),
    ({ aliases, inNames }) => holds(inNames, starts) || aliases.some((alias) => alias.startsWith(whole)),
    ({ inSummary }) => holds(inSummary, inProse),
    ({ inAll }) => holds(inAll, inProse),
  ];
}

/** Gives a search of `items` that ignores case, accents and punctuation, and puts the best match first. */
export function createSearch<T extends Findable>(items: readonly T[]): (query: string) => T[] {
  let index: Indexed<T>[] | undefined;
  return (query) => {
    const typed = wordsOf(query);
    if (typed.length === 0) return [];
    const termStart = Math.max(
      0,
      typed.findIndex((word) => !FILLERS.has(word)),
    );
    const tests = testsFor(typed.slice(termStart));
    const byRank = tests.map((): T[] => []);
    index ??= items.map(indexOf);
    for (const indexed of index) byRank[tests.findIndex((matches) => matches(indexed))]?.push(indexed.item);
    return byRank.flat();
  };
}
