// What the Learn tab lists, as flat rows for a recycling list.
import type { Article } from './articles';
import type { Category, Entry } from './glossary/entry';

import { formatCount } from '../format/numbers';
import { ARTICLES, SHELVES } from './articles';
import { ENTRIES } from './glossary';
import { CATEGORIES, CATEGORY_IDS } from './glossary/entry';
import { createSearch } from './search';

export type Listed =
  | { kind: 'caption'; key: string; title: string }
  | { kind: 'article'; key: string; article: Article }
  | { kind: 'term'; key: string; entry: Entry };

const listTerm = (entry: Entry): Listed => ({ kind: 'term', key: `term:${entry.id}`, entry });
const listArticle = (article: Article): Listed => ({ kind: 'article', key: `article:${article.id}`, article });

function captioned(title: string, rows: Listed[]): Listed[] {
  return rows.length > 0 ? [{ kind: 'caption', key: title, title }, ...rows] : [];
}

const byTitle = (a: Entry, b: Entry) => (a.title.toLowerCase() < b.title.toLowerCase() ? -1 : 1);

export function listArticles(): Listed[] {
  return SHELVES.flatMap(({ title, articles }) => captioned(title, articles.map(listArticle)));
}

/** One category, or all four, each from A to Z. */
export function listGlossary(only: Category | null): Listed[] {
  return (only ? [only] : CATEGORY_IDS).flatMap((category) => {
    const entries = ENTRIES.filter((entry) => entry.category === category).sort(byTitle);
    return captioned(`${CATEGORIES[category].title} · ${entries.length}`, entries.map(listTerm));
  });
}

const search = createSearch([
  ...ENTRIES.map((entry) => ({ ...entry, noun: 'term', row: listTerm(entry) })),
  ...ARTICLES.map((article) => ({ ...article, noun: 'guide', row: listArticle(article) })),
]);

/** Terms and guides apart, starting with whichever holds the best match. */
export function listMatches(query: string): Listed[] {
  const found = search(query);
  return Array.from(new Set(found.map(({ noun }) => noun))).flatMap((noun) => {
    const rows = found.filter((match) => match.noun === noun).map(({ row }) => row);
    return captioned(formatCount(rows.length, noun), rows);
  });
}
