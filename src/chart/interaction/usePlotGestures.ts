import type { Viewport } from '../viewport/viewport';
import type { Camera } from './useCamera';
import type { Crosshair } from './useCrosshair';

import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { candleAtX, glideFrom, panBy, zoomBy } from '../viewport/viewport';
import { DRAG_SLOP, LONG_PRESS_MS, SCROLL_SLOP, TAP_SLOP } from './thresholds';

export interface PlotGestureOptions {
  camera: Camera;
  crosshairCandle: Crosshair['candle'];
  period: Viewport;
  width: number;
  /** A tap that neither stopped a glide nor hid the crosshair. `place` is in candles, and `y` in points. */
  onTap(place: number, y: number): void;
}

/** Drag to pan, pinch to zoom, hold for the crosshair, and tap. */
export function usePlotGestures({ camera, crosshairCandle, period, width, onTap }: PlotGestureOptions) {
  const { from, span, isMoving, view } = camera;
  const pressedAt = useSharedValue(0);
  const stoppedGlide = useSharedValue(false);
  const hasPinched = useSharedValue(false);

  const moveTo = (next: Viewport) => {
    'worklet';
    isMoving.set(true);
    from.set(next.from);
    span.set(next.span);
  };

  const pointAt = ({ x }: { x: number }) => {
    'worklet';
    crosshairCandle.set(candleAtX(x, view(), width));
  };

  const pan = usePanGesture({
    activeOffsetX: DRAG_SLOP,
    failOffsetY: SCROLL_SLOP,
    averageTouches: true,
    onBegin: ({ x }) => {
      'worklet';
      pressedAt.set(x);
      stoppedGlide.set(isMoving.get());
      hasPinched.set(false);
      cancelAnimation(from);
      isMoving.set(false);
    },
    onActivate: ({ x, numberOfPointers }) => {
      'worklet';
      // Makes up the slop, so that the candle that was pressed stays under the finger.
      if (numberOfPointers === 1 && !hasPinched.get()) moveTo(panBy(view(), (x - pressedAt.get()) / width, period));
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      moveTo(panBy(view(), changeX / width, period));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const glide = glideFrom(view(), canceled || hasPinched.get() ? 0 : velocityX / width, period);
      const rest = (isFinished?: boolean) => {
        'worklet';
        if (isFinished) isMoving.set(false);
      };
      // Like the system's own scrolling, it also glides with reduced motion, where it would otherwise leap.
      const timing = { duration: glide.durationMs, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
      if (glide.durationMs === 0) rest(true);
      else from.set(withTiming(glide.from, timing, rest));
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      hasPinched.set(true);
      moveTo(zoomBy(view(), scaleChange, period, focalX / width));
    },
    onDeactivate: () => {
      'worklet';
      isMoving.set(false);
    },
  });

  const hold = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: pointAt,
    onUpdate: pointAt,
  });

  const tap = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      if (stoppedGlide.get()) return;
      if (crosshairCandle.get() !== null) crosshairCandle.set(null);
      else scheduleOnRN(onTap, from.get() + (x * span.get()) / width, y);
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), hold, tap);
}
