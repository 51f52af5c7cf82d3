import type { Line, Pane } from './chartPanes';
import type { View } from './chartView';

import uPlot from 'uplot';

import { timeAxis, valueAxis } from './chartAxes';
import { addChild, addReading, token } from './chartDom';

const PANE_HEIGHT = 104;
/** Dots and bars are thinned or merged where they would be closer than this, in pixels. */
const LEAST_SPACING = 3;

/** uPlot's own mouse handling is off: chartGestures.ts drives every pane at once. */
const NO_LISTENERS = Object.fromEntries(
  ['mousedown', 'mouseup', 'click', 'dblclick', 'mousemove', 'mouseleave', 'mouseenter'].map((name) => [
    name,
    () => null,
  ]),
);

function seriesOf({ color, style }: Line, width: number): uPlot.Series {
  const plain = { stroke: color, width, points: { show: (plot: uPlot) => plot.data[0].length === 1 } };
  if (style === 'area') return { ...plain, fill: `${color}22`, fillTo: 0 };
  if (style === 'bars') {
    const [bars, outline] = [uPlot.paths.bars?.(), uPlot.paths.linear?.()];
    const paths: uPlot.Series.PathBuilder = (plot, series, from, to) =>
      ((to - from) * LEAST_SPACING < plot.width ? bars : outline)?.(plot, series, from, to) ?? null;
    return { ...plain, stroke: `${color}88`, fill: `${color}88`, paths };
  }
  if (style !== 'dots') return plain;
  const filter = (plot: uPlot) => {
    const [from, to] = plot.series[0].idxs ?? [0, 0];
    const stride = Math.ceil(((to - from + 1) * LEAST_SPACING) / plot.width);
    return Array.from({ length: Math.floor((to - from) / stride) + 1 }, (_, k) => from + k * stride);
  };
  return { ...plain, paths: () => null, points: { show: true, size: 2.5, width: 0, fill: color, filter } };
}

function drawLevels(plot: uPlot, levels: number[]): void {
  const { ctx, bbox } = plot;
  const dash = 3 * uPlot.pxRatio;
  ctx.save();
  ctx.fillStyle = `${token('muted')}99`;
  for (const level of levels) {
    const y = Math.round(plot.valToPos(level, 'y', true));
    if (y < bbox.top || y > bbox.top + bbox.height) continue;
    for (let x = bbox.left; x < bbox.left + bbox.width; x += 2 * dash) ctx.fillRect(x, y, dash, uPlot.pxRatio);
  }
  ctx.restore();
}

export interface PlotSetting {
  parent: HTMLElement;
  time: Float64Array;
  view: View;
  isLast: boolean;
  /** Given for the price pane, which carries the trades. */
  tradeHooks?: uPlot.Hooks.Arrays;
}

/** Draws one pane under a readout of its lines, and keeps both in step with the view. */
export function mountPane(pane: Pane, { parent, time, view, isLast, tradeHooks }: PlotSetting): uPlot {
  const isPrice = tradeHooks !== undefined;
  const box = addChild(parent, 'div', 'pane');
  const readout = addChild(box, 'p', 'readout');
  const readings = pane.lines.map(({ label, color }) => addReading(readout, label, color));
  const scaleNote = addChild(readout, 'span');
  const { scale, axis } = valueAxis(
    pane,
    isPrice ? (isLog) => (scaleNote.textContent = isLog ? 'Log scale' : '') : undefined,
  );
  const size = () => ({
    width: parent.clientWidth,
    height: isPrice ? Math.round(240 + parent.clientWidth / 7) : PANE_HEIGHT + (isLast ? 30 : 0),
  });
  // The close goes last, so that no overlay covers it.
  const drawOrder = isPrice ? [...pane.lines].reverse() : pane.lines;
  const seriesAt = (line: Line) => drawOrder.indexOf(line) + 1;
  // uPlot fills only where the first line is the higher, and the two edges of a cloud change places.
  const bands = pane.bands.flatMap(([a, b]): uPlot.Band[] => [
    { series: [seriesAt(a), seriesAt(b)], fill: `${a.color}1a` },
    { series: [seriesAt(b), seriesAt(a)], fill: `${b.color}1a` },
  ]);
  const withGaps = ({ values }: Line) =>
    Number.isNaN(values[0]) ? Array.from(values, (value) => (Number.isNaN(value) ? null : value)) : values;

  const plot = new uPlot(
    {
      ...size(),
      padding: [6, 0, 0, 0],
      legend: { show: false },
      cursor: { y: isPrice, bind: NO_LISTENERS, points: { size: 6 } },
      scales: { x: { time: false }, y: scale },
      axes: [timeAxis(isPrice || isLast), axis],
      series: [{}, ...drawOrder.map((line) => seriesOf(line, line === pane.lines[0] ? 1.25 : 1))],
      bands,
      hooks: tradeHooks ?? { drawAxes: [(drawn) => drawLevels(drawn, pane.levels)] },
    },
    [time, ...drawOrder.map(withGaps)],
    box,
  );

  function showCursor() {
    const cursor = view.$cursor.get();
    const index = cursor ?? time.length - 1;
    pane.lines.forEach(({ values }, line) => {
      readings[line](Number.isNaN(values[index]) ? '–' : pane.format(values[index]));
    });
    const left = plot.valToPos(time[index], 'x');
    const isInView = cursor !== null && left >= 0 && left <= plot.over.clientWidth;
    plot.setCursor(
      isInView ? { left, top: plot.valToPos(pane.lines[0].values[index], 'y') || 0 } : { left: -10, top: -10 },
    );
  }

  // uPlot draws a moment after it is told to, and only then knows where the candle lies.
  (plot.hooks.draw ??= []).push(showCursor);
  view.$cursor.listen(showCursor);
  view.$range.subscribe((range) => plot.setScale('x', { ...range }));
  new ResizeObserver(() => plot.width !== parent.clientWidth && plot.setSize(size())).observe(parent);
  return plot;
}
