import type { SharedValue } from 'react-native-reanimated';
import type { Viewport } from '../viewport/viewport';

import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isRunningOut } from '../viewport/viewport';

/** What the chart is looking at. It lives on the UI thread, where gestures move it without a render. */
export interface Camera {
  from: SharedValue<number>;
  span: SharedValue<number>;
  /** A finger or a glide is moving it. */
  isMoving: SharedValue<boolean>;
  /** How many times it has jumped. A drawing from before the last jump stands still until it is replaced. */
  jumps: SharedValue<number>;
  /** A worklet. */
  view(): Viewport;
  /** A worklet. */
  jumpTo(view: Viewport): void;
}

/** The viewport for which the strip was last drawn. */
export interface Drawing {
  view: Viewport;
  jumps: number;
  /** It was asked for in motion, so another follows at rest. */
  isDraft: boolean;
  /**
   * The view from which the strip's transform is reckoned. A pan keeps it, so React can swap the strip under a moving
   * finger without having to change the transform in the same frame.
   */
  anchor: Viewport;
}

/** Asks for a new drawing when the camera comes to rest or nears the strip's end, and never for two at once. */
export function useCamera(opening: Viewport, screens: number): { camera: Camera; drawing: Drawing } {
  const from = useSharedValue(opening.from);
  const span = useSharedValue(opening.span);
  const isMoving = useSharedValue(false);
  const jumps = useSharedValue(0);
  const [drawing, setDrawing] = useState<Drawing>({ view: opening, jumps: 0, isDraft: false, anchor: opening });
  /** Null while React is drawing. */
  const shown = useSharedValue<Drawing | null>(null);

  const camera = useMemo<Camera>(() => {
    const view = () => {
      'worklet';
      return { from: from.get(), span: span.get() };
    };
    const jumpTo = (target: Viewport) => {
      'worklet';
      jumps.set(jumps.get() + 1);
      from.set(target.from);
      span.set(target.span);
      isMoving.set(false);
    };
    return { from, span, isMoving, jumps, view, jumpTo };
  }, [from, span, isMoving, jumps]);

  const redraw = useCallback((view: Viewport, jumpCount: number, isDraft: boolean) => {
    setDrawing((last) => {
      const isPan = last.jumps === jumpCount && last.view.span === view.span;
      return { view, jumps: jumpCount, isDraft, anchor: isPan ? last.anchor : view };
    });
  }, []);

  useEffect(() => shown.set(drawing), [shown, drawing]);

  useAnimatedReaction(
    () => ({
      live: { from: from.get(), span: span.get() },
      count: jumps.get(),
      moving: isMoving.get(),
      last: shown.get(),
    }),
    ({ live, count, moving, last }) => {
      if (!last) return;
      const hasMoved = live.from !== last.view.from || live.span !== last.view.span;
      if (count !== last.jumps || (moving ? isRunningOut(live, last.view, screens) : hasMoved || last.isDraft)) {
        shown.set(null);
        scheduleOnRN(redraw, live, count, moving);
      }
    },
  );

  return { camera, drawing };
}
