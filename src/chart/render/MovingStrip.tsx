import type { Camera, Drawing } from '../interaction/useCamera';
import type { PriceLayout } from '../usePriceLayout';
import type { Scene } from '../viewport/scene';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { shiftBetween } from '../viewport/viewport';
import { TimeLabels } from './Axes';
import { OWN_LAYER } from './ownLayer';
import { SheetView } from './SheetView';

interface MovingStripProps extends Pick<Drawing, 'anchor' | 'jumps'> {
  scene: Scene;
  camera: Camera;
  layout: PriceLayout;
  width: number;
}

/** The panes and the time labels, moved and stretched to follow the camera. Mount a new one for each anchor. */
export const MovingStrip = memo(function MovingStrip({
  scene,
  camera,
  anchor,
  jumps,
  layout,
  width,
}: MovingStripProps) {
  const { from, span, isMoving, jumps: liveJumps } = camera;
  const { strip, view } = scene;

  const follow = useAnimatedStyle(() => {
    const live = liveJumps.get() === jumps ? { from: from.get(), span: span.get() } : view;
    const { translateX, scaleX } = shiftBetween(anchor, live, width);
    return { transform: [{ translateX }, { scaleX }] };
  });

  const unstretch = useAnimatedStyle(() => ({
    transform: [{ scaleX: liveJumps.get() === jumps ? span.get() / anchor.span : 1 }],
  }));

  const whileMoving = useAnimatedStyle(() => ({ opacity: isMoving.get() ? 1 : 0 }));

  const pointsACandle = width / view.span;
  const place = { left: (strip.from - anchor.from) * pointsACandle, width: strip.width };
  return (
    <Animated.View style={[styles.strip, { width }, follow]}>
      {scene.panes.map(({ sheet }, index) => (
        <View key={index} style={[styles.part, place, { top: layout.panes[index].top }]}>
          <SheetView sheet={sheet} />
        </View>
      ))}
      <View style={[styles.part, place, { top: layout.axisTop, bottom: 0 }]}>
        <TimeLabels
          ticks={strip.ticks}
          left={(view.from - strip.from) * pointsACandle}
          width={width}
          style={unstretch}
          cutStyle={whileMoving}
        />
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ strip: { flex: 1, ...OWN_LAYER }, part: { position: 'absolute' } });
