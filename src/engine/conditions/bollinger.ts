import type { Plot } from '../plots';

import { above, below, crossesAbove } from '../compare';
import { band } from '../indicators/bollinger';
import { line } from '../plots';
import { define } from './definition';
import { length, multiple } from './params';

const bands = {
  group: 'Volatility',
  params: { length: length(20), deviations: multiple('Deviations', 2) },
  plot: (p: { length: number; deviations: number }): Plot => ({
    indicator: 'bollinger',
    pane: null,
    style: 'band',
    lines: [
      line(`Upper ${p.length}/${p.deviations}`, 'band', p.length, p.deviations),
      line(`Lower ${p.length}/${p.deviations}`, 'band', p.length, -p.deviations),
      line(`SMA ${p.length}`, 'sma', p.length),
    ],
  }),
} as const;

export const belowLowerBand = define({
  ...bands,
  label: 'Below lower band',
  summary: 'The close is under the lower Bollinger band.',
  kind: 'state',
  signal: (market, p) => below(market.candles.close, band(market, p.length, -p.deviations)),
});

export const upperBandBreakout = define({
  ...bands,
  label: 'Upper band breakout',
  summary: 'The close crosses above the upper Bollinger band.',
  kind: 'cross',
  signal: (market, p) => crossesAbove(market.candles.close, band(market, p.length, p.deviations)),
});

export const aboveUpperBand = define({
  ...bands,
  label: 'Above upper band',
  summary: 'The close is over the upper Bollinger band.',
  kind: 'state',
  signal: (market, p) => above(market.candles.close, band(market, p.length, p.deviations)),
});
