import type { GestureResponderEvent } from 'react-native';
import type { PlotGestureOptions } from './usePlotGestures';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePlotGestures } from './usePlotGestures';

/** A browser follows a tap with a click, which would land on the screen that the tap has just opened. */
const withoutClick = (event: GestureResponderEvent) => event.cancelable && event.preventDefault();

/** The surface that takes the plot's touches. It has no children, so a redraw never disturbs a gesture. */
export const PlotTouch = memo(function PlotTouch(options: PlotGestureOptions) {
  return (
    <GestureDetector gesture={usePlotGestures(options)} touchAction="pan-y">
      <View collapsable={false} onTouchEnd={withoutClick} style={styles.surface} />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ surface: { flex: 1 } });
