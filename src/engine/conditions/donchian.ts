import type { Plot } from '../plots';

import { above, below } from '../compare';
import { channelBottom, channelTop } from '../indicators/donchian';
import { line } from '../plots';
import { define } from './definition';
import { length } from './params';

const channel = {
  group: 'Volatility',
  kind: 'state',
  plot: (p: { length: number }): Plot => ({
    indicator: 'donchian',
    pane: null,
    style: 'band',
    lines: [line(`High ${p.length}`, 'channelTop', p.length), line(`Low ${p.length}`, 'channelBottom', p.length)],
  }),
} as const;

export const donchianBreakout = define({
  ...channel,
  label: 'Donchian breakout',
  summary: 'The close is above every high of the candles before.',
  params: { length: length(20) },
  signal: (market, p) => above(market.candles.close, channelTop(market, p.length)),
});

export const donchianBreakdown = define({
  ...channel,
  label: 'Donchian breakdown',
  summary: 'The close is below every low of the candles before.',
  params: { length: length(10) },
  signal: (market, p) => below(market.candles.close, channelBottom(market, p.length)),
});
