import type { Viewport } from '../viewport/viewport';
import type { Camera } from './useCamera';

import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { viewAround } from '../viewport/viewport';
import { DRAG_SLOP, SCROLL_SLOP, TAP_SLOP } from './thresholds';

/** A tap or a drag on the overview strip puts the middle of the view under the finger. */
export function useOverviewGestures({ span, isMoving, jumpTo }: Camera, period: Viewport, width: number) {
  const jump = ({ x }: { x: number }) => {
    'worklet';
    jumpTo(viewAround(period.from + (x * period.span) / width, span.get(), period));
  };
  const drag = usePanGesture({
    activeOffsetX: DRAG_SLOP,
    failOffsetY: SCROLL_SLOP,
    onUpdate: (event) => {
      'worklet';
      jump(event);
      isMoving.set(true);
    },
    onDeactivate: () => {
      'worklet';
      isMoving.set(false);
    },
  });
  return useCompetingGestures(drag, useTapGesture({ maxDistance: TAP_SLOP, onActivate: jump }));
}
