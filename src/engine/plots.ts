import type { FormulaId, IndicatorId } from './indicators';
import type { Formula, Series } from './indicators/series';
import type { Market } from './market';

import { FORMULAS } from './indicators';

/** One named series. Equal labels mean equal series, so a label can be a key, a legend entry or a column name. */
export interface PlotLine {
  label: string;
  formula: FormulaId;
  args: number[];
}

/** What a condition shows on a chart. It is plain data: `lineValues` computes the series. */
export interface Plot {
  indicator: IndicatorId;
  /** The title of the pane that it needs, or null to draw over the price. Plots with one title share a pane. */
  pane: string | null;
  lines: PlotLine[];
  /** `band` fills between the first two lines, `dots` draws points, and `bars` draws the first line as bars. */
  style?: 'band' | 'dots' | 'bars';
  /** Horizontal reference lines. */
  levels?: number[];
  /** The axis range, where the indicator has one. */
  domain?: readonly [number, number];
}

type ArgsOf<Id extends FormulaId> = (typeof FORMULAS)[Id] extends Formula<infer Args> ? Args : never;

export function line<Id extends FormulaId>(label: string, formula: Id, ...args: ArgsOf<Id>): PlotLine {
  return { label, formula, args };
}

/** A line's value on each of the market's candles, warm-up included. */
export function lineValues(market: Market, { formula, args }: PlotLine): Series {
  return (FORMULAS[formula] as Formula<number[]>)(market, ...args);
}
