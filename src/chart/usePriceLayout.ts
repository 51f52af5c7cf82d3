import type { ChartRule } from './viewport/chartData';

import { useMemo } from 'react';
import { responsiveHeight } from 'react-native-responsive-dimensions';

import { useFrame } from '../ui/Frame';
import { GUTTER, TOUCH_SIZE } from '../ui/theme';
import { useTextRoom } from './render/measures';
import { readoutRows } from './viewport/legend';
import { clamp } from './viewport/viewport';

/** Above and below the rows of a readout. */
export const READOUT_PADDING = 4;

/** Between the chart and what lies above it. */
export const TOP_MARGIN = 4;

export type PriceLayout = ReturnType<typeof usePriceLayout>;

/** Where the parts of a rule's chart lie. It needs no candles and no measuring, so it is known before either. */
export function usePriceLayout({ buy, sell }: ChartRule) {
  const frame = useFrame();
  // This follows the window, which responsiveHeight reads but does not watch.
  const { textScale, rowHeight, axisHeight } = useTextRoom();
  const priceHeight = Math.round(clamp(responsiveHeight(29), 180, 360));
  const textWidth = ((frame.isWide ? frame.width / 2 : frame.width) - 2 * GUTTER) / textScale;

  return useMemo(() => {
    const readouts = readoutRows({ buy, sell }, textWidth);
    const heights = readouts.map((_, index) => (index === 0 ? priceHeight : readouts.length > 3 ? 52 : 68));
    // The row that names the candle comes first.
    let bottom = TOP_MARGIN + rowHeight;
    const panes = readouts.map((rows, index) => {
      const readoutTop = bottom;
      const top = readoutTop + rows.length * rowHeight + 2 * READOUT_PADDING;
      bottom = top + heights[index];
      return { rows, readoutTop, top };
    });
    const plotHeight = bottom + axisHeight;
    return { panes, heights, axisTop: bottom, plotHeight, height: plotHeight + 2 * TOUCH_SIZE };
  }, [buy, sell, textWidth, priceHeight, rowHeight, axisHeight]);
}
