import type { ChartData } from './chartData';
import type { Sheet } from './sheet';

import { extentInView } from './paneScene';
import { bucketsOf, thin } from './thin';
import { fitScale, wantsLog } from './valueScale';

const MARGIN_POINTS = 4;

/** The whole period's closes in miniature. */
export function overviewSheet({ market, period }: ChartData, width: number, height: number): Sheet {
  const { close } = market.candles;
  const extent = extentInView(close, period);
  const scale = fitScale(extent, height, MARGIN_POINTS, wantsLog(extent));
  const buckets = bucketsOf(period, width, period);
  const ys = thin(close, buckets).map(scale.y);
  return { width, height, xs: buckets.xs, under: [], strokes: [{ ink: 'muted', thickness: 1, ys }], over: [] };
}
