import type { Crosshair } from '../interaction/useCrosshair';
import type { PriceLayout } from '../usePriceLayout';
import type { ChartData } from '../viewport/chartData';
import type { LegendEntry } from '../viewport/legend';

import { useStore } from '@nanostores/react';
import { memo } from 'react';
import { View } from 'react-native';

import { formatDateTime } from '../../format/dates';
import { formatExact } from '../../format/numbers';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, useTheme } from '../../ui/theme';
import { READOUT_PADDING, TOP_MARGIN } from '../usePriceLayout';
import { ENTRY_GAP_POINTS } from '../viewport/legend';
import { describeCandle } from '../viewport/words';
import { colorOf } from './ink';
import { ONE_LINE, useTextRoom } from './measures';

const Reading = memo(function Reading({ entry: { label, ink }, value }: { entry: LegendEntry; value: number }) {
  const styles = useStyles();
  const theme = useTheme();
  const figure = Number.isNaN(value) ? '–' : formatExact(value);
  const color = colorOf(ink ?? 'muted', theme);
  return (
    <Text variant="small" figures {...ONE_LINE} style={[styles.shrink, { color }]}>
      {`${label} `}
      <Text variant="small" color={ink === undefined ? 'strong' : 'body'} figures>
        {figure}
      </Text>
    </Text>
  );
});

interface ReadoutsProps {
  data: ChartData;
  layout: PriceLayout;
  crosshair: Crosshair;
  /** The candle that is read while the crosshair is hidden. */
  restingCandle: number;
}

/** The time, prices and indicator values of one candle, each above its pane. */
export function Readouts({ data, layout, crosshair, restingCandle }: ReadoutsProps) {
  const styles = useStyles();
  const { rowHeight } = useTextRoom();
  const pointed = useStore(crosshair.$reading);
  const candle = pointed ?? restingCandle;
  const event = pointed === null ? undefined : describeCandle(data, candle);
  const row = [styles.row, { minHeight: rowHeight }];

  return (
    <View role="group" aria-label="Candle readout" style={styles.all}>
      <View style={[row, styles.heading]}>
        <Text variant="small" color="body" figures>
          {formatDateTime(data.market.candles.time[candle])}
        </Text>
        <Text variant="small" color={event?.side} {...ONE_LINE} style={styles.shrink}>
          {pointed === null ? 'Hold to read' : event?.text}
        </Text>
      </View>
      {layout.panes.map(({ rows, readoutTop }, pane) => (
        <View key={pane} accessible style={[styles.pane, pane > 0 && styles.oscillator, { top: readoutTop }]}>
          {rows.map((entries) => (
            <View key={entries[0].label} style={row}>
              {entries.map((entry) => (
                <Reading key={entry.label} entry={entry} value={entry.read(data, candle)} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  all: { position: 'absolute', inset: 0 },
  heading: { marginTop: TOP_MARGIN + READOUT_PADDING, justifyContent: 'space-between' },
  pane: { position: 'absolute', left: 0, right: 0, paddingTop: READOUT_PADDING },
  oscillator: { borderTopWidth: 1, borderColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: ENTRY_GAP_POINTS, paddingHorizontal: GUTTER },
  shrink: { flexShrink: 1 },
}));
