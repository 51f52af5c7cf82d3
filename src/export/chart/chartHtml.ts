import type { Market } from '../../engine/market';
import type { TradeLog } from '../../engine/report/trades';
import type { Steps } from '../../engine/steps';
import type { Theme } from '../../format/palette';
import type { Run } from '../../storage/run';

import { describeCondition } from '../../engine/conditions';
import { panesOf } from '../../engine/panes';
import { allRows, SIDES } from '../../engine/strategy';
import { TIMEFRAMES } from '../../engine/timeframes';
import { USD } from '../../format/money';
import { formatCount, formatNumber } from '../../format/numbers';
import { originWarning } from '../../format/overfit';
import { pnlColor } from '../../format/palette';
import { formatChain, formatProfitFactor } from '../../format/rule';
import { headlineStats } from '../../format/stats';
import { chartScript } from '../../generated/chartScript';
import { DISCLAIMER, RESULT_DISCLAIMER } from '../../learn/disclaimer';
import { fileName, OVERFIT_TITLE, pnlCaption, scopeOf, titleOf } from '../wording';
import { packChartData } from './data';
import { stillChart } from './still';
import { pageStyles } from './styles';

/** The page may run what it carries, and load or send nothing. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function figures(run: Run): string {
  const { metrics, checks, origin } = run;
  const stats = [
    ...headlineStats(run.metrics),
    { label: 'Profit factor', value: formatProfitFactor(metrics.profitFactor) },
    { label: 'Buy and hold', value: USD.pnl(checks.buyHoldPnl, 'brief') },
  ];
  return `<section aria-label="Figures">
<dl>
<div class="hero"><dt>${pnlCaption(run)}, before fees</dt><dd class="${pnlColor(metrics.totalPnl)}">${USD.pnl(metrics.totalPnl)}</dd></div>
${stats.map(({ label, value }) => `<div><dt>${label}</dt><dd>${value}</dd></div>`).join('\n')}
</dl>
${origin ? `<p class="warning"><b>${OVERFIT_TITLE}</b><br>${escape(originWarning(origin, USD))}</p>` : ''}
</section>`;
}

/** The script shows what is marked `live` in place of the still picture. */
function chart(still: string): string {
  return `<section aria-label="Chart">
<div id="still">${still}</div>
<div class="live" hidden>
<div class="tools">
<div><button id="previous" aria-label="Previous trade">‹ Trade</button><button id="next" aria-label="Next trade">Trade ›</button></div>
<div><button id="out" aria-label="Zoom out">−</button><button id="in" aria-label="Zoom in">+</button><button id="all">All</button></div>
</div>
<p id="candle" class="readout"></p>
<div id="panes" role="application" tabindex="0" aria-label="Closing prices, indicators, trades and cumulative P/L. Arrow keys read each candle; plus and minus zoom." aria-describedby="candle"></div>
<p id="trade" aria-live="polite"></p>
<p class="small"><span class="buy">▲</span> Buy <span class="sell">▼</span> Sell · <span id="span"></span> · Drag to pan, scroll or pinch to zoom, and point or hold to read a candle.</p>
</div>
</section>`;
}

function rule({ strategy }: Run): string {
  const sides = SIDES.map(
    (side) => `<div class="side ${side}"><h2>${side} when</h2><b>${escape(formatChain(strategy[side]))}</b></div>`,
  );
  return `<section class="columns" aria-label="Rule">${sides.join('')}</section>`;
}

function candles({ start, end }: Market): string {
  return `<section class="live" hidden>
<h2>Check it yourself</h2>
<div class="tools">
<p>The ${formatCount(end - start, 'candle')} tested and ${formatNumber(start)} of warm-up, as a CSV for the Python file that came with this chart.</p>
<button id="download">Download candles</button>
</div>
</section>`;
}

const DISCLAIMER_HTML = `<footer>
<h2>Before use</h2>
<p>${RESULT_DISCLAIMER}</p>
<div class="columns">${DISCLAIMER.map(({ title, body }) => `<p class="small"><b>${title}</b><br>${body}</p>`).join('\n')}</div>
</footer>`;

/** The whole period as one web page that needs no other file. */
export function* chartHtml(run: Run, trades: TradeLog, market: Market, theme: Theme): Steps<string[]> {
  const { sizingMode, sizingValue, sell, timeframe } = run.strategy;
  const facts = {
    stepMs: TIMEFRAMES[timeframe].stepMs,
    panes: panesOf(allRows(run.strategy)),
    sizing: { sizingMode, sizingValue },
    exitReasons: sell.map(describeCondition),
    candleFileName: fileName(run, 'candles'),
  };
  const title = escape(titleOf(run));
  const page = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Hindcast</title>
<style>${pageStyles(theme)}</style>
</head>
<body>
<main>
<header><b class="accent">Hindcast</b><h1 dir="auto">${title}</h1><p class="small">${scopeOf(run)} · times in UTC</p></header>
${figures(run)}
${rule(run)}
${chart(yield* stillChart(market, trades))}
${candles(market)}
${DISCLAIMER_HTML}
</main>
<script id="data" type="application/json">`;
  return [
    page,
    ...(yield* packChartData(facts, market, trades)),
    '</script>\n<script>',
    chartScript,
    '</script>\n</body>\n</html>\n',
  ];
}
