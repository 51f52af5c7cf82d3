import type { MapProps } from './MapFrame';

import { useMemo } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { lineShapes, pnlSpan } from '../../optimizer/mapShapes';
import { useMoney } from '../../state/context';
import { useTheme } from '../../ui/theme';
import { MapFrame, usePlotSpan } from './MapFrame';

const HEIGHT = 136;
const LABEL_HEIGHT = 14;

/** The map of a search with one parameter. */
export function PnlLine({ winner, ...frame }: MapProps) {
  const { colors } = useTheme();
  const money = useMoney();
  const { cells } = frame;
  const write = (pnl: number) => money.pnl(pnl, 'brief');
  const { left, width } = usePlotSpan(Object.values(pnlSpan(cells)).map(write));
  const { path, ring, low, high, yOf } = useMemo(
    () => lineShapes(cells, winner, { width, height: HEIGHT }),
    [cells, winner, width],
  );
  const levels = [0, ...[low, high].filter((pnl) => Math.abs(yOf(pnl) - yOf(0)) >= LABEL_HEIGHT)];
  return (
    <MapFrame
      {...frame}
      plot={{ left, width, height: HEIGHT }}
      sideLabels={levels.map((pnl) => ({ text: write(pnl), at: yOf(pnl) }))}
    >
      {levels.map((pnl) => (
        <Line
          key={pnl}
          x2={width}
          y1={yOf(pnl)}
          y2={yOf(pnl)}
          stroke={pnl === 0 ? colors.muted : colors.divider}
          strokeDasharray={pnl === 0 ? '3 3' : undefined}
        />
      ))}
      <Path
        d={path}
        fill="none"
        stroke={colors.strong}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...ring} r={5} fill={colors.background} stroke={colors.strong} strokeWidth={2} />
    </MapFrame>
  );
}
