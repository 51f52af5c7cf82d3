import type { ComponentProps, ReactNode } from 'react';
import type { Tick } from '../viewport/sheet';

import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Text } from '../../ui/Text';
import { TIME_LABEL_WIDTH } from '../viewport/timeTicks';
import { ONE_LINE, useTextRoom } from './measures';

/** From the plot's edge to the text of the value axis. */
export const AXIS_INSET = 7;

/** The labels to the right of a pane. It lies over its parent's right edge. */
export function ValueAxis({ ticks }: { ticks: readonly Tick[] }) {
  const { axisWidth, tagHeight } = useTextRoom();
  return ticks.map(({ at, label }, index) => (
    <View key={index} style={[styles.value, { top: at - tagHeight / 2, width: axisWidth, height: tagHeight }]}>
      <Text variant="axis" figures {...ONE_LINE}>
        {label}
      </Text>
    </View>
  ));
}

type LabelStyle = ComponentProps<typeof Animated.View>['style'];

interface TimeLabelsProps {
  ticks: readonly Tick[];
  /** The part of the axis that is in view. */
  left?: number;
  width: number;
  style?: LabelStyle;
  /** For a label that the view's edge cuts through. */
  cutStyle?: LabelStyle;
}

export function TimeLabels({ ticks, left = 0, width, style, cutStyle = styles.hidden }: TimeLabelsProps) {
  const half = (TIME_LABEL_WIDTH * useTextRoom().textScale) / 2;
  return ticks.map(({ at, label }, index) => {
    const isCut = [left, left + width].some((edge) => Math.abs(at - edge) < (half * (label.length + 0.5)) / 9);
    return (
      <Animated.View
        key={`${index} ${isCut}`}
        style={[styles.time, { left: at - half, width: 2 * half }, style, isCut && cutStyle]}
      >
        <Text variant="axis" figures align="center" numberOfLines={1}>
          {label}
        </Text>
      </Animated.View>
    );
  });
}

/** The row under the last pane, which names the time zone in its corner. */
export function TimeAxis({ children }: { children?: ReactNode }) {
  const { axisWidth, axisHeight } = useTextRoom();
  return (
    <View style={{ height: axisHeight }}>
      {children}
      <View style={[styles.value, { width: axisWidth, height: axisHeight }]}>
        <Text variant="axis">UTC</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', right: 0, paddingLeft: AXIS_INSET, justifyContent: 'center' },
  hidden: { opacity: 0 },
  time: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
});
