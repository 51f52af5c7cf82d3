import type { Market } from '../engine/market';
import type { TradeLog } from '../engine/report/trades';
import type { Strategy } from '../engine/strategy';
import type { KeyEntry } from './render/Key';
import type { LayerName, Sheet } from './viewport/sheet';

import { faCaretDown } from '@fortawesome/free-solid-svg-icons/faCaretDown';
import { faCaretUp } from '@fortawesome/free-solid-svg-icons/faCaretUp';
import { useMemo } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../ui/theme';
import { TimeAxis, TimeLabels, ValueAxis } from './render/Axes';
import { Key } from './render/Key';
import { useOwnWidth, useTextRoom } from './render/measures';
import { SheetView } from './render/SheetView';
import { useChartData } from './useChartData';
import { CARET_OVERHANG } from './viewport/carets';
import { viewOfTrade } from './viewport/framing';
import { indicatorEntries, STOP_ENTRY } from './viewport/legend';
import { sceneOf } from './viewport/scene';

export interface StillChartProps {
  market: Market;
  /** Its rows give the indicators. Either side may be empty. */
  strategy: Pick<Strategy, 'timeframe' | 'buy' | 'sell'>;
  /** With it, the chart frames and marks that one trade. Without it, it shows the whole period. */
  trade?: { log: TradeLog; index: number };
  /** What the chart shows, for screen readers. */
  summary: string;
}

const heightOfPane = (index: number) => (index === 0 ? 180 : 64);

const MARK_ENTRIES: Partial<Record<LayerName, KeyEntry>> = {
  stop: STOP_ENTRY,
  buys: { label: 'Buy', symbol: { icon: faCaretUp, color: 'buy' } },
  sells: { label: 'Sell', symbol: { icon: faCaretDown, color: 'sell' } },
};

function marksOn({ under, over }: Sheet): KeyEntry[] {
  return [...under, ...over].filter(({ path }) => path).flatMap(({ layer }) => MARK_ENTRIES[layer] ?? []);
}

/** A small chart without gestures. */
export function StillChart({ market, strategy, trade, summary }: StillChartProps) {
  const styles = useStyles();
  const own = useOwnWidth();
  const { axisWidth, textScale } = useTextRoom();
  const width = own.width - axisWidth - CARET_OVERHANG;
  const data = useChartData(market, strategy, trade?.log, trade?.index);
  const scene = useMemo(() => {
    if (!data || width <= 0) return undefined;
    const view = data.trades.entries.length > 0 ? viewOfTrade(data, 0) : data.period;
    const heights = data.panes.map((_, index) => heightOfPane(index));
    return sceneOf(data, view, { width, heights, textScale, screens: 1 });
  }, [data, width, textScale]);
  const [overlays, ...others] = indicatorEntries(strategy);
  const keys = [[{ label: 'Close' }, ...overlays, ...(scene ? marksOn(scene.panes[0].sheet) : [])], ...others];

  return (
    <View accessible role="img" aria-label={summary} onLayout={own.onLayout}>
      {keys.map((entries, index) => (
        <View key={index} style={index > 0 && styles.oscillator}>
          <Key entries={entries} />
          <View style={{ height: heightOfPane(index) }}>
            {scene && <SheetView sheet={scene.panes[index].sheet} />}
            {scene && <ValueAxis ticks={scene.panes[index].ticks} />}
          </View>
        </View>
      ))}
      <TimeAxis>{scene && <TimeLabels ticks={scene.strip.ticks} width={width} />}</TimeAxis>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ oscillator: { borderTopWidth: 1, borderColor: colors.divider } }));
