import type { SearchRow } from '../../engine/search/search';
import type { Axis } from '../../optimizer/axes';
import type { Landscape } from '../../optimizer/landscape';

import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSetting } from '../../optimizer/axes';
import { hasGaps, pnlSpan } from '../../optimizer/mapShapes';
import { useMoney } from '../../state/context';
import { PickerField } from '../../ui/PickerField';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { HeatMap } from './HeatMap';
import { Neighbours } from './Neighbours';
import { PnlLine } from './PnlLine';
import { TopicCaption } from './TopicCaption';

interface MapSectionProps {
  axes: readonly Axis[];
  landscape: Landscape;
  winner: SearchRow;
  onPick(row: SearchRow): void;
}

const DIRECTIONS = ['Down', 'Across'];

/** P/L over any two of the searched parameters, with the others held where the winner has them. */
export const MapSection = memo(function MapSection({ axes, landscape, winner, onPick }: MapSectionProps) {
  const money = useMoney();
  const [shown, setShown] = useState(() => axes.slice(0, 2));
  const across = shown[shown.length - 1];
  const down = shown.length > 1 ? shown[0] : undefined;
  const cells = useMemo(
    () => landscape.sliceThrough(winner, axes.indexOf(across), down && axes.indexOf(down)),
    [landscape, winner, axes, across, down],
  );
  const { low, high } = pnlSpan(cells);
  const held = axes.filter((axis) => !shown.includes(axis));
  const legend = [
    `From ${money.pnl(low, 'brief')} to ${money.pnl(high, 'brief')}${held.length > 0 ? `, with ${formatSetting(held, winner.params)}` : ''}.`,
    `#1 is ${down ? 'outlined' : 'ringed'}.`,
    ...(hasGaps(cells) ? ['Gaps were not tested.'] : []),
  ].join(' ');
  const subject = `${down ? 'Heat map' : 'Line'} of P/L by ${shown.map(({ name }) => name).join(' and ')}`;
  const map = { cells, across, winner, summary: `${subject}. ${legend}`, onPick };
  const arrows = `${down ? `${down.name} ↓  ` : ''}${across.name} →`;

  /** Choosing the parameter that the other direction has swaps the two. */
  function show(direction: number, param: string) {
    const [chosen] = axes.filter((axis) => axis.param === param);
    setShown(shown.map((axis, k) => (k === direction ? chosen : axis === chosen ? shown[direction] : axis)));
  }

  return (
    <>
      <TopicCaption
        title="P/L by setting"
        aside={held.length > 0 ? undefined : arrows}
        topic="heatMap"
        about="the map"
      />
      {held.length > 0 && (
        <View style={styles.pickers}>
          {DIRECTIONS.map((label, direction) => (
            <PickerField
              key={label}
              label={label}
              value={shown[direction].param}
              options={axes.map(({ param, name }) => ({ value: param, label: name }))}
              onChange={(param) => show(direction, param)}
            />
          ))}
        </View>
      )}
      {down ? <HeatMap {...map} down={down} /> : <PnlLine {...map} />}
      <View style={styles.words}>
        <Text aria-hidden variant="small">
          {legend}
        </Text>
        <Neighbours landscape={landscape} row={winner} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingBottom: 12 },
  words: { paddingHorizontal: GUTTER, gap: 8 },
});
