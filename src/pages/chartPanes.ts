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

function pnlPane({ market, fills, sizing }: ChartData): Pane {
  const holdings = holdingsOf(market, fills, sizing);
  const values = new Float64Array(market.end - market.start).map((_, i) => pnlAt(market, holdings, market.start + i));
  const color = token(pnlColor(values[values.length - 1]));
  return {
    lines: [{ label: 'Cumulative P/L', values, color, style: 'area' }],
    bands: [],
    alwaysShown: [],
    levels: [0],
    format: (usd) => USD.pnl(usd),
  };
}

/** The price with its overlays, a pane for each oscillator, then the cumulative P/L. */
export function panesToDraw(data: ChartData): Pane[] {
  const { market } = data;
  const close = { label: 'Close', values: market.candles.close.subarray(market.start), color: token('strong') };
  const panes = data.panes.map(({ title, levels, domain, ...pane }): Pane => {
    const lines = pane.lines.map((line) => ({
      label: line.label,
      values: lineValues(market, line).subarray(market.start),
      color: token(`series${line.ink % Number(token('seriesCount'))}`),
      style: line.mark === 'line' ? undefined : line.mark,
    }));
    const byLabel = Object.fromEntries(lines.map((line) => [line.label, line]));
    return {
      lines: title === null ? [close, ...lines] : lines,
      bands: pane.bands.map(([one, other]) => [byLabel[one], byLabel[other]]),
      levels,
      alwaysShown: [...(domain ?? levels), ...(lines[0]?.style === 'bars' ? [0] : [])],
      format: formatReading,
    };
  });
  return [...panes, pnlPane(data)];
}
