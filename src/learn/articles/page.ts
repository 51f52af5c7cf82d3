import type { Strategy } from '../../engine/strategy';

/** What an indicator's page adds to its glossary entry. */
export interface IndicatorPage {
  reading: readonly string[];
  /** The steps of the engine's own computation. */
  computing: readonly string[];
  misleads: readonly string[];
  /** How it carries over. */
  markets: Record<'Stocks' | 'Forex', string>;
  /** The rule that the page's charts show and "Try it" opens. */
  rule: Strategy;
}
