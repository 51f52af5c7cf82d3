import type { Market } from '../../engine/market';
import type { TradeLog } from '../../engine/report/trades';
import type { Steps } from '../../engine/steps';

import { formatPrice } from '../../format/money';

const WIDTH = 720;
const HEIGHT = 300;
const MARGIN = 14;
const CARET = 10;

/** The lowest and highest close of each two points of width, in time order. */
function* outline({ candles: { close }, start, end }: Market): Steps<number[]> {
  const kept: number[] = [];
  const bucket = Math.ceil((2 * (end - start)) / WIDTH);
  for (let from = start; from < end; from += bucket) {
    let [low, high] = [from, from];
    for (let i = from + 1, to = Math.min(end, from + bucket); i < to; i++) {
      if (close[i] < close[low]) low = i;
      if (close[i] > close[high]) high = i;
    }
    kept.push(Math.min(low, high), Math.max(low, high));
    yield;
  }
  return kept;
}

/** The closes and trades as a plain picture. Mail apps preview an attachment without running its script. */
export function* stillChart(market: Market, { count, columns }: TradeLog): Steps<string> {
  const { time, close } = market.candles;
  const kept = yield* outline(market);
  const closes = kept.map((i) => close[i]);
  const [low, high] = [Math.min(...closes), Math.max(...closes)];
  const first = time[market.start];
  const pointsPerMs = (WIDTH - 2 * MARGIN) / (time[market.end - 1] - first || 1);
  const pointsPerUsd = (HEIGHT - 2 * MARGIN) / (high - low || 1);
  const point = (at: number, price: number) =>
    `${(MARGIN + (at - first) * pointsPerMs).toFixed(1)} ${(MARGIN + (high - price) * pointsPerUsd).toFixed(1)}`;

  // Each caret's width holds one buy and one sell at most.
  const buys: string[] = [];
  const sells: string[] = [];
  const mark = (slots: string[], at: number, price: number, height: number) =>
    (slots[Math.floor(((at - first) * pointsPerMs) / CARET)] ??=
      `M${point(at, price)}l${CARET / 2} ${height}h${-CARET}z`);
  for (let k = 0; k < count; k++) {
    mark(buys, columns.entryTime[k], columns.entryPrice[k], CARET);
    if (columns.exitRow[k] >= 0) mark(sells, columns.exitTime[k], columns.exitPrice[k], -CARET);
    if (k % 1000 === 0) yield;
  }

  const summary = `Closing prices between ${formatPrice(low)} and ${formatPrice(high)}, with the buys and sells marked`;
  return `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${summary}">
<path class="close" d="M${kept.map((i) => point(time[i], close[i])).join('L')}"/>
<path class="buy" d="${buys.join('')}"/><path class="sell" d="${sells.join('')}"/>
</svg>
<p class="small">${summary}. Open this file in a browser to see the indicators, zoom and read each candle.</p>`;
}
