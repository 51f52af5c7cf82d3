import type { Plot, PlotLine } from '../plots';

import { above, crossesAbove, crossesBelow } from '../compare';
import { macd, macdSignal } from '../indicators/macd';
import { line } from '../plots';
import { define } from './definition';
import { length, smoothing } from './params';

const lengths = { fast: length(12, 'Fast'), slow: length(26, 'Slow') };

function macdPlot(fast: number, slow: number, ...more: PlotLine[]): Plot {
  const pane = `MACD ${fast}/${slow}`;
  return { indicator: 'macd', pane, lines: [line(pane, 'macd', fast, slow), ...more], levels: [0] };
}

function cross(crosses: typeof crossesAbove, label: string, summary: string) {
  return define({
    label,
    summary,
    group: 'Momentum',
    kind: 'cross',
    params: { ...lengths, signal: smoothing(9, 'Signal') },
    order: [['fast', '<', 'slow']],
    plot: ({ fast, slow, signal }) =>
      macdPlot(fast, slow, line(`Signal ${fast}/${slow}/${signal}`, 'macdSignal', fast, slow, signal)),
    signal: (market, p) => crosses(macd(market, p.fast, p.slow), macdSignal(market, p.fast, p.slow, p.signal)),
  });
}

export const macdCrossUp = cross(crossesAbove, 'MACD cross up', 'MACD crosses above its signal line.');
export const macdCrossDown = cross(crossesBelow, 'MACD cross down', 'MACD crosses below its signal line.');

export const macdAboveZero = define({
  label: 'MACD above zero',
  summary: 'MACD is positive: the fast EMA is above the slow one.',
  group: 'Momentum',
  kind: 'state',
  params: lengths,
  order: [['fast', '<', 'slow']],
  plot: (p) => macdPlot(p.fast, p.slow),
  signal: (market, p) => above(macd(market, p.fast, p.slow), 0),
});
