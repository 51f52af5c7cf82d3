import type { Camera } from '../interaction/useCamera';
import type { Crosshair } from '../interaction/useCrosshair';
import type { PriceLayout } from '../usePriceLayout';
import type { ChartData } from '../viewport/chartData';
import type { ValueScale } from '../viewport/valueScale';

import { useStore } from '@nanostores/react';
import { memo, useCallback, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { formatUtc } from '../../format/dates';
import { formatReading } from '../../format/numbers';
import { Text } from '../../ui/Text';
import { makeStyles, RADIUS, useTheme } from '../../ui/theme';
import { CARET_OVERHANG } from '../viewport/carets';
import { clamp, xOfCandle } from '../viewport/viewport';
import { AXIS_INSET } from './Axes';
import { ONE_LINE, useTextRoom } from './measures';
import { OWN_LAYER } from './ownLayer';

const DOT_SIZE = 9;
const TIME_TAG_WIDTH = 92;

/** Along the longer side of a box that is one point thick. */
const Dashes = memo(function Dashes({ width = 1, height = 1 }: { width?: number; height?: number }) {
  const { muted } = useTheme().colors;
  return (
    <Svg width={width} height={height}>
      <Line x1={0.5} y1={0.5} x2={width - 0.5} y2={height - 0.5} stroke={muted} strokeDasharray={[4, 4]} />
    </Svg>
  );
});

interface CrosshairProps {
  data: ChartData;
  crosshair: Crosshair;
  camera: Camera;
  layout: PriceLayout;
  priceScale: ValueScale;
  width: number;
}

function Lines({ data, crosshair, camera, layout, priceScale, width, candle }: CrosshairProps & { candle: number }) {
  const styles = useStyles();
  const { textScale, tagHeight, axisHeight } = useTextRoom();
  const { from, span } = camera;
  const { candle: pointed, $candle } = crosshair;
  const { time, close } = data.market.candles;
  const tagWidth = TIME_TAG_WIDTH * textScale;

  const x = useDerivedValue(() => xOfCandle(pointed.get() ?? -1, { from: from.get(), span: span.get() }, width));
  const isInView = useDerivedValue(() => x.get() >= 0 && x.get() <= width);
  const shown = useAnimatedStyle(() => ({ opacity: isInView.get() ? 1 : 0 }));
  const atCandle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() - 0.5 }] }));
  const underCandle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(x.get() - tagWidth / 2, 0, width - tagWidth) }],
  }));

  const yOf = useCallback((at: number) => clamp(priceScale.y(close[at]), 0, priceScale.height), [priceScale, close]);
  const y = useSharedValue(yOf(candle));
  useEffect(() => $candle.subscribe((at) => at !== null && y.set(yOf(at))), [$candle, y, yOf]);
  const atClose = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));

  const { top } = layout.panes[0];
  const timeTag = { top: layout.axisTop + (axisHeight - tagHeight) / 2, width: tagWidth, height: tagHeight };

  return (
    <Animated.View aria-hidden style={[styles.all, shown]}>
      <Animated.View style={[styles.across, { top: top - tagHeight / 2, height: tagHeight }, atClose]}>
        <Dashes width={width + CARET_OVERHANG} />
        <View style={[styles.tag, styles.priceTag]}>
          <Text variant="axis" color="background" weight="medium" figures {...ONE_LINE}>
            {formatReading(close[candle])}
          </Text>
        </View>
      </Animated.View>
      <Animated.View style={[styles.moved, { top }, atCandle]}>
        <Dashes height={layout.axisTop - top} />
        <Animated.View testID="crosshair" style={[styles.dot, atClose]} />
      </Animated.View>
      <Animated.View style={[styles.moved, styles.tag, timeTag, underCandle]}>
        <Text variant="axis" color="background" weight="medium" figures align="center" numberOfLines={1}>
          {formatUtc(time[candle], 'D MMM, HH:mm')}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

/** Dashed lines through the close of one candle, with a tag on each axis. They move with the candle in a pan. */
export function CrosshairLayer(props: CrosshairProps) {
  const candle = useStore(props.crosshair.$reading);
  return candle !== null && <Lines {...props} candle={candle} />;
}

const useStyles = makeStyles((colors) => ({
  all: { position: 'absolute', inset: 0, overflow: 'hidden' },
  across: { ...OWN_LAYER, position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  moved: { ...OWN_LAYER, position: 'absolute', left: 0 },
  tag: { backgroundColor: colors.body, borderRadius: RADIUS.tag, justifyContent: 'center' },
  priceTag: { flex: 1, alignSelf: 'stretch', marginHorizontal: 2, paddingLeft: AXIS_INSET - 2 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: 0.5 - DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.strong,
  },
}));
