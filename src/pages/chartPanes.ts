import type { Plot } from '../engine/plots';
import type { ChartData } from '../export/chart/data';

import { holdingsOf, pnlAt } from '../engine/holdings';
import { lineValues } from '../engine/plots';
import { USD } from '../format/money';
import { formatReading } from '../format/numbers';
import { pnlColor } from '../format/palette';
import { token } from './chartDom';

export interface Line {
  label: string;
  /** One for each candle of the period; NaN until the line is defined. */
  values: Float64Array;
  color: string;
  style?: 'dots' | 'bars' | 'area';
}

export interface Pane {
  lines: Line[];
  /** Pairs of lines with a fill between them. */
  bands: [Line, Line][];
  /** Dashed reference lines. */
  levels: number[];
  /** Values that the axis takes in, wherever the lines are. */
  alwaysShown: number[];
  format(value: number): string;
}

const paneOf = (...lines: Line[]): Pane => ({ lines, bands: [], levels: [], alwaysShown: [], format: formatReading });

function pnlPane({ market, fills, sizing }: ChartData): Pane {
  const holdings = holdingsOf(market, fills, sizing);
  const values = new Float64Array(market.end - market.start).map((_, i) => pnlAt(market, holdings, market.start + i));
  const color = token(pnlColor(values[values.length - 1]));
  return {
    ...paneOf({ label: 'Cumulative P/L', values, color, style: 'area' }),
    levels: [0],
    format: (usd) => USD.pnl(usd),
  };
}

/** The price with its overlays, a pane for each oscillator, then the cumulative P/L. */
export function panesOf(data: ChartData): Pane[] {
  const { market } = data;
  const close = { label: 'Close', values: market.candles.close.subarray(market.start), color: token('strong') };
  const panes = new Map<Plot['pane'], Pane>([[null, paneOf(close)]]);
  let colorsUsed = 0;
  for (const plot of data.plots) {
    const pane = panes.get(plot.pane) ?? paneOf();
    panes.set(plot.pane, pane);
    const [first, second] = plot.lines.map((line) => {
      const known = pane.lines.find(({ label }) => label === line.label);
      if (known) return known;
      const color = token(`series${colorsUsed++ % Number(token('seriesCount'))}`);
      const added: Line = { label: line.label, values: lineValues(market, line).subarray(market.start), color };
      pane.lines.push(added);
      return added;
    });
    if (plot.style === 'dots' || plot.style === 'bars') first.style = plot.style;
    if (plot.style === 'band' && !pane.bands.some(([a, b]) => a === first && b === second))
      pane.bands.push([first, second]);
    pane.levels.push(...(plot.levels ?? []));
    pane.alwaysShown.push(...(plot.domain ?? plot.levels ?? (plot.style === 'bars' ? [0] : [])));
  }
  return [...panes.values(), pnlPane(data)];
}
