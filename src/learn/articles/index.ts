import type { IndicatorId } from '../../engine/indicators';
import type { ArticleId, GuideId, Wording } from '../glossary/entry';
import type { IndicatorPage } from './page';

import { GLOSSARY } from '../glossary';
import { ACTIVITY_PAGES } from './activityPages';
import { GUIDES } from './guides';
import { MOMENTUM_PAGES } from './momentumPages';
import { TREND_PAGES } from './trendPages';

export const INDICATOR_PAGES: Readonly<Record<IndicatorId, IndicatorPage>> = {
  ...TREND_PAGES,
  ...MOMENTUM_PAGES,
  ...ACTIVITY_PAGES,
};

/** A guide or an indicator's page, as a list shows it and a search finds it. */
export interface Article extends Pick<Wording, 'title' | 'summary' | 'body' | 'aliases' | 'related'> {
  id: ArticleId;
}

export const isGuide = (id: ArticleId): id is GuideId => id in GUIDES;

function describe(id: ArticleId): Article {
  if (!isGuide(id)) {
    const { reading, computing, misleads, markets } = INDICATOR_PAGES[id];
    const body = [GLOSSARY[id].body, reading, computing, misleads, Object.entries(markets)].flat(2).join(' ');
    return { ...GLOSSARY[id], id, body };
  }
  const { title, summary, sections, related } = GUIDES[id];
  const body = sections.flatMap(({ heading, text = '', points = [] }) => [heading, text, ...points]).join(' ');
  return { id, title, summary, body, related };
}

const shelf = (title: string, pages: Partial<Record<ArticleId, unknown>>) => ({
  title,
  articles: (Object.keys(pages) as ArticleId[]).map(describe),
});

export const SHELVES = [
  shelf('Start here', GUIDES),
  shelf('Trend indicators', TREND_PAGES),
  shelf('Momentum indicators', MOMENTUM_PAGES),
  shelf('Volatility and volume', ACTIVITY_PAGES),
];

export const ARTICLES: readonly Article[] = SHELVES.flatMap(({ articles }) => articles);

export function articleOf(id: string): Article {
  const article = ARTICLES.find((other) => other.id === id);
  if (!article) throw new Error(`There is no page "${id}".`);
  return article;
}

export function articleAfter(id: ArticleId): Article | undefined {
  return ARTICLES[ARTICLES.indexOf(articleOf(id)) + 1];
}
