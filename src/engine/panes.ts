import type { Plot, PlotLine } from './plots';
import type { Condition } from './strategy';

import { plotsOf } from './conditions';

/** The price axis turns logarithmic when the highest price in view is more than this many times the lowest. */
export const LOG_FROM_RATIO = 5;

export interface PaneLine extends PlotLine {
  /** Its place in the theme's series colours. */
  ink: number;
  mark: 'line' | 'dots' | 'bars';
}

/** What is drawn against one value axis. */
export interface Pane {
  /** Null for the price. */
  title: string | null;
  lines: PaneLine[];
  /** Pairs of line labels with a fill between them. */
  bands: [string, string][];
  levels: number[];
  domain?: Plot['domain'];
}

/** The price pane, then one for each oscillator. What several rows use is there once. */
export function panesOf(rows: readonly Condition[]): Pane[] {
  const panes: Pane[] = [{ title: null, lines: [], bands: [], levels: [] }];
  for (const plot of plotsOf(rows)) {
    const known = panes.find(({ title }) => title === plot.pane);
    const pane = known ?? { title: plot.pane, lines: [], bands: [], levels: [], domain: plot.domain };
    if (!known) panes.push(pane);
    plot.lines.forEach((line, position) => {
      const mark = plot.style === 'dots' || (plot.style === 'bars' && position === 0) ? plot.style : 'line';
      if (pane.lines.some(({ label }) => label === line.label)) return;
      // The edges of a band never cross, so one colour does for both. Those of the cloud do.
      const isLowerEdge = plot.style === 'band' && position === 1 && plot.indicator !== 'ichimoku';
      const lastInk = pane.lines[pane.lines.length - 1]?.ink ?? -1;
      pane.lines.push({ ...line, ink: isLowerEdge ? lastInk : lastInk + 1, mark });
    });
    const [one, other] = plot.lines.map(({ label }) => label);
    if (plot.style === 'band' && !pane.bands.some(([a, b]) => a === one && b === other)) pane.bands.push([one, other]);
    pane.levels = Array.from(new Set([...pane.levels, ...(plot.levels ?? [])]));
  }
  return panes;
}
