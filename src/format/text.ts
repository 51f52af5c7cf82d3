/** The length that a person would count: an emoji outside the basic plane is one, not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** One line, with no spaces at its ends and none doubled. */
export function tidyLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The form in which two texts are compared: "Trend", " trend " and "ＴＲＥＮＤ" are one. */
export function foldText(text: string): string {
  return tidyLine(text).normalize('NFKC').toLowerCase();
}

export const searchable = (text: string) =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[-–]/g, ' ')
    .replace(/’/g, "'");

/** Gives a test of whether texts hold every word of `query`, whatever the case, accents and hyphens. */
export function matcherFor(query: string): (...texts: string[]) => boolean {
  const words = searchable(query).split(' ').filter(Boolean);
  return (...texts) => {
    if (words.length === 0) return true;
    const haystack = searchable(texts.join(' '));
    return words.every((word) => haystack.includes(word));
  };
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}
