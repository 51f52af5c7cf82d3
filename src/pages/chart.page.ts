// The script of the exported chart. src/export/chart writes the page around it.
import uPlotCss from 'uplot/dist/uPlot.min.css';

import { firstAtOrAfter, sliceCandles } from '../engine/candles';
import { candleCsv } from '../export/candleCsv';
import { unpackChartData } from '../export/chart/data';
import { formatDateSpan, formatDateTime } from '../format/dates';
import { formatCount, formatNumber } from '../format/numbers';
import { addChild, addReading, element } from './chartDom';
import { listenForGestures } from './chartGestures';
import { panesToDraw } from './chartPanes';
import { mountPane } from './chartPlot';
import { followTrades, tradeHooks } from './chartTrades';
import { createView } from './chartView';

const data = unpackChartData(element('data').textContent);
const period = sliceCandles(data.market.candles, data.market.start, data.market.end);
const { time } = period;
const view = createView(time, data.stepMs);

function showCandle() {
  const showTime = addReading(element('candle'), '');
  const prices = (['open', 'high', 'low', 'close'] as const).map((name) => ({
    values: period[name],
    show: addReading(element('candle'), name[0].toUpperCase()),
  }));
  view.$cursor.subscribe((cursor) => {
    const index = cursor ?? time.length - 1;
    showTime(formatDateTime(time[index]));
    for (const { values, show } of prices) show(formatNumber(values[index], 2));
  });
}

function showSpan() {
  view.$range.subscribe(({ min, max }) => {
    const [from, to] = [firstAtOrAfter(time, min), firstAtOrAfter(time, max)];
    element('span').textContent =
      `Showing ${formatCount(to - from, 'candle')}, ${formatDateSpan(time[from], time[Math.max(from, to - 1)])}`;
  });
}

function showPanes() {
  const parent = element('panes');
  const plots = panesToDraw(data).map((pane, index, { length }) =>
    mountPane(pane, {
      parent,
      time,
      view,
      isLast: index === length - 1,
      tradeHooks: index === 0 ? tradeHooks(data) : undefined,
    }),
  );
  plots[0].root.after(element('trade'));
  listenForGestures(parent, plots[0].over, view);
}

let candleFile: string | undefined;

function downloadCandles() {
  candleFile ??= URL.createObjectURL(new Blob([candleCsv(data.market.candles)], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href: candleFile, download: data.candleFileName }).click();
}

addChild(document.head, 'style').textContent = uPlotCss;
for (const part of document.querySelectorAll<HTMLElement>('.live')) part.hidden = false;
showCandle();
showSpan();
showPanes();
followTrades(data, view);
element('in').onclick = () => view.zoom(2);
element('out').onclick = () => view.zoom(0.5);
element('all').onclick = view.showAll;
element('download').onclick = downloadCandles;
element('still').hidden = true;
