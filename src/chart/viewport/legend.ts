import type { ChartData, ChartRule } from './chartData';
import type { Ink } from './sheet';

import { CONDITIONS } from '../../engine/conditions';
import { panesOf } from '../../engine/panes';
import { nearestStop } from './stops';

export interface LegendEntry {
  label: string;
  /** The colour of its line. A plain figure has none. */
  ink?: Ink;
  /** NaN where there is nothing to read. */
  read(data: ChartData, candle: number): number;
}

const CANDLE_ENTRIES: LegendEntry[] = (['open', 'high', 'low', 'close'] as const).map((column) => ({
  label: column[0].toUpperCase(),
  read: ({ market }, candle) => market.candles[column][candle],
}));

export const STOP_ENTRY: LegendEntry = { label: 'Stop', ink: 'loss', read: nearestStop };

export const ENTRY_GAP_POINTS = 8;

/** What a letter of a label, and the widest value, take at the usual text size. */
const LETTER_POINTS = 6.6;
const VALUE_POINTS = 73;

/** The indicator lines of each pane. */
export function indicatorEntries({ buy, sell }: ChartRule): LegendEntry[][] {
  return panesOf([...buy, ...sell]).map(({ lines }) =>
    lines.map(({ label, ink }) => ({ label, ink, read: ({ series }, candle) => series[label][candle] })),
  );
}

function intoRows(entries: readonly LegendEntry[], width: number): LegendEntry[][] {
  const rows: LegendEntry[][] = [];
  let free = 0;
  for (const entry of entries) {
    const needed = entry.label.length * LETTER_POINTS + VALUE_POINTS;
    if (needed > free) {
      rows.push([]);
      free = width;
    }
    rows[rows.length - 1].push(entry);
    free -= needed + ENTRY_GAP_POINTS;
  }
  return rows;
}

/** The rows of each pane's readout. They depend on the rule alone, so no value can move what lies under them. */
export function readoutRows(rule: ChartRule, width: number): LegendEntry[][][] {
  const [overlays, ...others] = indicatorEntries(rule);
  const stop = rule.sell.some(({ type }) => CONDITIONS[type].kind === 'stop') ? [STOP_ENTRY] : [];
  const fitsOneRow = intoRows(CANDLE_ENTRIES, width).length === 1;
  const candle = fitsOneRow ? [CANDLE_ENTRIES] : [CANDLE_ENTRIES.slice(0, 2), CANDLE_ENTRIES.slice(2)];
  const price = [...candle, ...intoRows([...overlays, ...stop], width)];
  return [price, ...others.map((entries) => intoRows(entries, width))];
}
