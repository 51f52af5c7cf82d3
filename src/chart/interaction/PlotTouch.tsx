import type { PlotGestureOptions } from './usePlotGestures';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePlotGestures } from './usePlotGestures';

/** The surface that takes the plot's touches. It has no children, so a redraw never disturbs a gesture. */
export const PlotTouch = memo(function PlotTouch(options: PlotGestureOptions) {
  return (
    <GestureDetector gesture={usePlotGestures(options)} touchAction="pan-y">
      <View collapsable={false} style={styles.surface} />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ surface: { flex: 1 } });
