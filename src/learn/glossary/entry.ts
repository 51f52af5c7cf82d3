import type { IndicatorId } from '../../engine/indicators';
import type { Topic } from '../topics';

export const CATEGORIES = {
  basic: { title: 'Basics', short: 'Basics' },
  buy: { title: 'Buy indicators', short: 'Buy' },
  sell: { title: 'Sell methods', short: 'Sell' },
  metric: { title: 'Evaluation metrics', short: 'Metrics' },
} as const;

export type Category = keyof typeof CATEGORIES;

export const CATEGORY_IDS = Object.keys(CATEGORIES) as Category[];

/** Every topic, every indicator, and the words that explain them. */
export type TermId =
  | Topic
  | IndicatorId
  | 'backtest'
  | 'breakout'
  | 'candle'
  | 'compounding'
  | 'crossAndState'
  | 'fees'
  | 'gap'
  | 'indicator'
  | 'lookAhead'
  | 'meanReversion'
  | 'momentum'
  | 'openTrade'
  | 'oscillator'
  | 'period'
  | 'position'
  | 'signal'
  | 'slippage'
  | 'trend'
  | 'volatility'
  | 'warmUp'
  | 'whipsaw';

export type GuideId = 'fills' | 'results' | 'overfitting';
export type ArticleId = GuideId | IndicatorId;

export interface Wording {
  title: string;
  /** One line, for a list. */
  summary: string;
  body: string;
  example: string;
  related: readonly TermId[];
  /** Abbreviations and other names that a search should take as the title. */
  aliases?: readonly string[];
  /** The page that says more. */
  article?: ArticleId;
}

/** A condition's title, summary and page come from its definition. */
export interface ConditionWording extends Omit<Wording, 'title' | 'summary'> {
  /** What each parameter does, by name. */
  params: Readonly<Record<string, string>>;
}

export interface ParamNote {
  label: string;
  meaning: string;
  /** Its default and bounds. */
  values: string;
}

export interface Entry extends Wording {
  id: TermId;
  category: Category;
  params?: readonly ParamNote[];
}
