import type { Curve } from './viewport/curveScene';

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../ui/theme';
import { TimeAxis, TimeLabels, ValueAxis } from './render/Axes';
import { useOwnWidth, useTextRoom } from './render/measures';
import { SheetView } from './render/SheetView';
import { curveScene } from './viewport/curveScene';

export type { Curve };

export interface CurveChartProps {
  curves: readonly Curve[];
  /** The whole height, axes included. */
  height: number;
  /** Writes a value on the axis. */
  format(value: number): string;
  dividerTime?: number;
  /** What the chart shows, for screen readers. */
  summary: string;
}

/** Amounts over time around a zero line: cumulative P/L, drawdown, compared runs. The caller draws the legend. */
export function CurveChart({ curves, height, format, dividerTime, summary }: CurveChartProps) {
  const own = useOwnWidth();
  const { axisWidth, axisHeight, textScale } = useTextRoom();
  const width = own.width - GUTTER - axisWidth;
  const scene = useMemo(
    () => width > 0 && curveScene(curves, { width, height: height - axisHeight, textScale, format, dividerTime }),
    [curves, width, height, axisHeight, textScale, format, dividerTime],
  );
  return (
    <View accessible role="img" aria-label={summary} onLayout={own.onLayout} style={{ height }}>
      {scene && (
        <View style={styles.plot}>
          <SheetView sheet={scene.sheet} />
          <ValueAxis ticks={scene.valueTicks} />
          <TimeAxis>
            <TimeLabels ticks={scene.timeTicks} width={width} />
          </TimeAxis>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { marginLeft: GUTTER } });
