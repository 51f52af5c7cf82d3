import type { Camera } from '../interaction/useCamera';
import type { ChartData } from '../viewport/chartData';
import type { Viewport } from '../viewport/viewport';

import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { formatDateSpan } from '../../format/dates';
import { GUTTER, makeStyles, RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { useOverviewGestures } from '../interaction/useOverviewGestures';
import { overviewSheet } from '../viewport/overviewSheet';
import { candlesIn, clamp, middleOf, panBy } from '../viewport/viewport';
import { OWN_LAYER } from './ownLayer';
import { SheetView } from './SheetView';

const TRACK_HEIGHT = 32;
const NARROWEST_WINDOW = 8;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrackProps {
  data: ChartData;
  camera: Camera;
  width: number;
}

const Track = memo(function Track({ data, camera, width }: TrackProps) {
  const styles = useStyles();
  const { from, span } = camera;
  const { period } = data;
  const sheet = useMemo(() => overviewSheet(data, width, TRACK_HEIGHT), [data, width]);
  const size = useDerivedValue(() => Math.max(NARROWEST_WINDOW, (width * span.get()) / period.span));
  const sized = useAnimatedStyle(() => ({ width: size.get() }));
  const placed = useAnimatedStyle(() => {
    const middle = (width * (from.get() + span.get() / 2 - period.from)) / period.span;
    return { transform: [{ translateX: clamp(middle - size.get() / 2, 0, width - size.get()) }] };
  });

  return (
    <GestureDetector gesture={useOverviewGestures(camera, period, width)} touchAction="pan-y">
      <View collapsable={false} style={styles.touch}>
        <View style={styles.track}>
          <SheetView sheet={sheet} />
          <Animated.View style={[styles.window, sized, placed]} />
        </View>
      </View>
    </GestureDetector>
  );
});

/** The whole period, with a window on what is in view. A screen reader moves it one screen at a time. */
export function Overview({ view, ...track }: TrackProps & { view: Viewport }) {
  const { market, period } = track.data;
  const { first, last } = candlesIn(view);
  return (
    <View
      accessible
      role="slider"
      aria-label="Part of the period in view"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * (middleOf(view) - period.from)) / period.span)}
      aria-valuetext={formatDateSpan(market.candles.time[first], market.candles.time[last])}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        scheduleOnUI(track.camera.jumpTo, panBy(view, nativeEvent.actionName === 'increment' ? -1 : 1, period))
      }
      style={{ marginLeft: GUTTER, width: track.width }}
    >
      <Track {...track} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  touch: { height: TOUCH_SIZE, justifyContent: 'center' },
  track: { backgroundColor: colors.field, borderRadius: RADIUS.chip, pointerEvents: 'none' },
  window: {
    ...OWN_LAYER,
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    borderColor: colors.accent,
    backgroundColor: `${colors.accent}24`,
  },
}));
