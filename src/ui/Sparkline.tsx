import type { ColorName } from './theme';

import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from './theme';

const HEIGHT = 26;
const STROKE = 1.4;

interface SparklineProps {
  values: readonly number[];
  width: number;
  color: ColorName;
}

/** The shape of a curve, beside a figure that says the same in words. */
export const Sparkline = memo(function Sparkline({ values, width, color }: SparklineProps) {
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  const points = values.map((value, index) => {
    const x = STROKE + ((width - 2 * STROKE) * index) / Math.max(1, values.length - 1);
    const y = HEIGHT - STROKE - (HEIGHT - 2 * STROKE) * (range > 0 ? (value - low) / range : 0.5);
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={useTheme().colors[color]}
          strokeWidth={STROKE}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
