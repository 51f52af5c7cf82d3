import type { Axis } from '../../optimizer/axes';
import type { MapProps } from './MapFrame';

import { useMemo } from 'react';
import { Path, Rect } from 'react-native-svg';

import { formatValue } from '../../optimizer/axes';
import { hasGaps, heatShapes, labelledPlaces, SHADES } from '../../optimizer/mapShapes';
import { useTheme } from '../../ui/theme';
import { endLabels, MapFrame, usePlotSpan } from './MapFrame';

const TALLEST_CELL = 30;
const TALLEST_MAP = 136;
const FAINTEST = 0.12;

export function HeatMap({ down, winner, ...frame }: MapProps & { down: Axis }) {
  const { colors } = useTheme();
  const { cells } = frame;
  const { left, width } = usePlotSpan(endLabels(down));
  const height = Math.min(TALLEST_MAP, TALLEST_CELL * cells.length);
  const shapes = useMemo(() => heatShapes(cells, winner, { width, height }), [cells, winner, width, height]);
  const sideLabels = labelledPlaces(cells.length, height, 28).map(({ place, at }) => ({
    text: formatValue(down, down.values[place]),
    at,
  }));
  return (
    <MapFrame {...frame} plot={{ left, width, height }} sideLabels={sideLabels}>
      {hasGaps(cells) && (
        <Rect width={width} height={height} fill="none" stroke={colors.pressed} strokeDasharray="3 3" />
      )}
      {shapes.shades.map(([shade, path]) => (
        <Path
          key={shade}
          d={path}
          fill={shade === 0 ? colors.muted : shade > 0 ? colors.accent : colors.loss}
          fillOpacity={FAINTEST + ((1 - FAINTEST) * Math.abs(shade)) / SHADES}
        />
      ))}
      <Path d={shapes.minusSigns} stroke={colors.strong} strokeOpacity={0.7} strokeWidth={1} />
      <Rect {...shapes.outline} rx={1.5} fill="none" stroke={colors.strong} strokeWidth={2} />
    </MapFrame>
  );
}
