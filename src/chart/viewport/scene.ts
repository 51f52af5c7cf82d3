import type { Caret } from './carets';
import type { ChartData } from './chartData';
import type { PaneScene, Strip } from './paneScene';
import type { Viewport } from './viewport';

import { firstAtOrAfter } from '../../engine/candles';
import { oscillatorScene } from './paneScene';
import { priceScene } from './priceScene';
import { bucketsOf } from './thin';
import { candleTicks } from './timeTicks';
import { stripAround, xOfCandle } from './viewport';

interface SceneOptions {
  /** The width of the viewport, in points. */
  width: number;
  /** One for each pane. */
  heights: readonly number[];
  textScale: number;
  /** How many viewports wide the strip is. */
  screens: number;
  /** For a chart in motion: half the points, in half the time. */
  isDraft?: boolean;
  /** Left out, the price axis chooses for itself. */
  isLog?: boolean;
  chosenTrade?: number;
  /** A line is drawn between the candles that meet at this time. */
  dividerTime?: number;
}

/** A price chart as geometry: a strip around one viewport, with every axis fitted to that viewport. */
export interface Scene {
  view: Viewport;
  strip: Strip;
  panes: PaneScene[];
  carets: Caret[];
}

/** chart-kit's time grows with lines × points, so more lines than this share the same number of points. */
const FULL_DETAIL_LINES = 7;

export function sceneOf(data: ChartData, view: Viewport, options: SceneOptions): Scene {
  const { heights, dividerTime } = options;
  const { time } = data.market.candles;
  const stretch = stripAround(view, options.screens, data.period);
  const width = (options.width * stretch.span) / view.span;
  const dividers = dividerTime === undefined ? [] : [firstAtOrAfter(time, dividerTime) - 0.5];
  const detail = Math.min(1, FULL_DETAIL_LINES / (1 + Object.keys(data.series).length)) / (options.isDraft ? 2 : 1);
  const strip: Strip = {
    ...stretch,
    width,
    buckets: bucketsOf(stretch, width, data.period, detail),
    ticks: candleTicks(time, stretch, width, options.textScale),
    dividers: dividers.map((candle) => xOfCandle(candle, stretch, width)).filter((x) => x >= 0 && x <= width),
  };
  const { carets, ...price } = priceScene(data, { view, strip, height: heights[0] }, options);
  const others = data.panes
    .slice(1)
    .map((pane, index) => oscillatorScene(data, pane, { view, strip, height: heights[index + 1] }));
  return { view, strip, panes: [price, ...others], carets };
}
