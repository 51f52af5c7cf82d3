import type { LayoutChangeEvent } from 'react-native';

import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../ui/theme';
import { clamp } from '../viewport/viewport';

/** For a text that shrinks a little where it would be cut short. Its box must be taller than its line, or free to grow. */
export const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.7 };

/** The room that a chart's text takes, which follows the device's text size. */
export function useTextRoom() {
  const textScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const scaled = (points: number) => Math.ceil(points * textScale);
  return { textScale, axisWidth: scaled(60), axisHeight: scaled(24), rowHeight: scaled(17), tagHeight: scaled(18) };
}

/** A view's width, 0 until it is laid out. A screen that is covered keeps the width that it had. */
export function useOwnWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => setWidth((known) => layout.width || known);
  return { width, onLayout };
}
