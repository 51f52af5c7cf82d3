import type uPlot from 'uplot';
import type { ChartData } from '../export/chart/data';
import type { View } from './chartView';

import { firstAtOrAfter } from '../engine/candles';
import { fillPrice } from '../engine/market';
import { quantityAt } from '../engine/strategy';
import { formatUtc } from '../format/dates';
import { formatPrice, USD } from '../format/money';
import { formatNumber, formatSignedPercent } from '../format/numbers';
import { element, token } from './chartDom';

const CARET_PIXELS = 10;
const THINNEST_TINT_PIXELS = 2;

/** Draws on the plot, given where on it each candle lies. */
type Layer = (plot: uPlot, xOf: (candle: number) => number) => void;

/** A tint under the lines for each trade, and a caret at each fill. Carets that would overlap are drawn once. */
export function tradeHooks({ market, fills: { entries, exits } }: ChartData): uPlot.Hooks.Arrays {
  const sales = exits.filter((exit) => exit < market.end).sort();

  const withinPlot = (draw: Layer) => (plot: uPlot) => {
    const { ctx, bbox } = plot;
    const { min = 0, max = 1 } = plot.scales.x;
    const pixelsPerMs = bbox.width / (max - min);
    ctx.save();
    ctx.beginPath();
    ctx.rect(bbox.left, bbox.top, bbox.width, bbox.height);
    ctx.clip();
    draw(plot, (candle) => bbox.left + (market.candles.time[Math.min(candle, market.end - 1)] - min) * pixelsPerMs);
    ctx.restore();
  };

  const drawTints: Layer = (plot, xOf) => {
    const thinnest = THINNEST_TINT_PIXELS * devicePixelRatio;
    const [gain, loss] = [`${token('accent')}12`, `${token('loss')}12`];
    entries.forEach((entry, k) => {
      const [left, right] = [xOf(entry), xOf(exits[k])];
      if (right - left < thinnest || right < 0 || left > plot.bbox.width) return;
      plot.ctx.fillStyle = fillPrice(market, exits[k]) > fillPrice(market, entry) ? gain : loss;
      plot.ctx.fillRect(left, plot.bbox.top, right - left, plot.bbox.height);
    });
  };

  const drawCarets =
    (candles: Int32Array, color: string, direction: 1 | -1): Layer =>
    (plot, xOf) => {
      const size = CARET_PIXELS * devicePixelRatio;
      let outline = '';
      let freeFrom = 0;
      for (const candle of candles) {
        const x = xOf(candle);
        if (x < freeFrom || x > plot.bbox.width) continue;
        freeFrom = x + size;
        outline += `M${x} ${plot.valToPos(fillPrice(market, candle), 'y', true)}l${0.6 * size} ${direction * size}h${-1.2 * size}z`;
      }
      Object.assign(plot.ctx, { fillStyle: token(color), strokeStyle: token('background'), lineWidth: size / 5 });
      plot.ctx.stroke(new Path2D(outline));
      plot.ctx.fill(new Path2D(outline));
    };

  return {
    drawAxes: [withinPlot(drawTints)],
    draw: [drawCarets(entries, 'buy', 1), drawCarets(sales, 'sell', -1)].map(withinPlot),
  };
}

function describeTrade(
  { market, fills: { entries, exits }, exitRow, exitReasons, sizing }: ChartData,
  k: number,
): string {
  const [bought, sold] = [fillPrice(market, entries[k]), fillPrice(market, exits[k])];
  const when = (candle: number) => formatUtc(market.candles.time[candle], 'D MMM YYYY, HH:mm');
  const ending = exitRow[k] < 0 ? 'still open' : `sold by ${exitReasons[exitRow[k]]} on ${when(exits[k])}`;
  const pnl = `${USD.pnl((sold - bought) * quantityAt(sizing, bought))} (${formatSignedPercent(100 * (sold / bought - 1))})`;
  return `Trade ${formatNumber(k + 1)} of ${formatNumber(entries.length)}: ${pnl}. Bought on ${when(entries[k])} at ${formatPrice(bought)}, ${ending} at ${formatPrice(sold)}.`;
}

/** Describes the trade under the crosshair, and lets the buttons step from one trade to the next. */
export function followTrades(data: ChartData, view: View): void {
  const { market } = data;
  const { entries, exits } = data.fills;
  /** The last trade bought at or before the crosshair. */
  let latest = -1;

  view.$cursor.subscribe((cursor) => {
    const candle = market.start + (cursor ?? -1);
    if (cursor !== null) latest = firstAtOrAfter(entries, candle + 1) - 1;
    let held = cursor === null ? -1 : latest;
    while (held >= 0 && exits[held] < candle) held--;
    const idle =
      entries.length > 0 ? 'Point at a trade, or step to one, to see how it went.' : 'This rule made no trade.';
    element('trade').textContent = held < 0 ? idle : describeTrade(data, held);
  });

  function visit(k: number) {
    const [from, to] = [entries[k], Math.min(exits[k], market.end - 1)].map((candle) => market.candles.time[candle]);
    view.show((from + to) / 2, 0.5, 3 * (to - from));
    view.$cursor.set(entries[k] - market.start);
  }

  const disabled = entries.length === 0;
  Object.assign(element('previous'), { disabled, onclick: () => visit((latest > 0 ? latest : entries.length) - 1) });
  Object.assign(element('next'), { disabled, onclick: () => visit((latest + 1) % entries.length) });
}
