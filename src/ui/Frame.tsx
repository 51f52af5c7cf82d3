import type { ReactNode } from 'react';

import { createContext, useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER } from './theme';

/** From this width, History and Result are two panes. */
const WIDE_POINTS = 700;

/** The width of a column that is comfortable to read. */
export const COLUMN_WIDTH = 640;

const FrameContext = createContext({ width: 0, height: 0 });

/** Measures the room that the app has, which can be less than the window. */
export function Frame({ children }: { children: ReactNode }) {
  const window = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>();
  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <FrameContext value={size ?? window}>{children}</FrameContext>
    </View>
  );
}

export function useFrame() {
  const { width, height } = useContext(FrameContext);
  return { width, height, isWide: width >= WIDE_POINTS };
}

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  /** A block within the gutters, set off from what is above it. */
  card: { marginHorizontal: GUTTER, marginTop: 12 },
  inset: { marginHorizontal: GUTTER },
  /** The content of a scrolling page. */
  page: { paddingBottom: GUTTER },
  /** Figures across the width. */
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});

/** For a list's `maintainVisibleContentPosition`: when its rows change, it does not scroll to follow one of them. */
export const KEEP_OFFSET = { disabled: true };
