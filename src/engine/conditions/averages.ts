import type { Plot } from '../plots';

import { above, below, crossesAbove, crossesBelow } from '../compare';
import { discountedSma, ema, sma } from '../indicators/averages';
import { line } from '../plots';
import { define } from './definition';
import { fall, length } from './params';

const AVERAGES = { ema, sma };

function averagesPlot(average: keyof typeof AVERAGES, ...lengths: number[]): Plot {
  const lines = lengths.map((n) => line(`${average.toUpperCase()} ${n}`, average, n));
  return { indicator: average, pane: null, lines };
}

function cross(average: keyof typeof AVERAGES, crosses: typeof crossesAbove, label: string, summary: string) {
  const mean = AVERAGES[average];
  return define({
    label,
    summary,
    group: 'Trend',
    kind: 'cross',
    params: { fast: length(20, 'Fast'), slow: length(50, 'Slow') },
    order: [['fast', '<', 'slow']],
    plot: (p) => averagesPlot(average, p.fast, p.slow),
    signal: (market, p) => crosses(mean(market, p.fast), mean(market, p.slow)),
  });
}

export const emaCrossUp = cross('ema', crossesAbove, 'EMA golden cross', 'The fast EMA crosses above the slow one.');
export const emaCrossDown = cross('ema', crossesBelow, 'EMA dead cross', 'The fast EMA crosses below the slow one.');
export const smaCrossUp = cross('sma', crossesAbove, 'SMA golden cross', 'The fast SMA crosses above the slow one.');
export const smaCrossDown = cross('sma', crossesBelow, 'SMA dead cross', 'The fast SMA crosses below the slow one.');

export const closeAboveEma = define({
  label: 'Close above EMA',
  summary: 'The close is above its EMA: a trend filter.',
  group: 'Trend',
  kind: 'state',
  params: { length: length(200) },
  plot: (p) => averagesPlot('ema', p.length),
  signal: (market, p) => above(market.candles.close, ema(market, p.length)),
});

export const closeBelowEma = define({
  label: 'Close below EMA',
  summary: 'The close is below its EMA.',
  group: 'Trend',
  kind: 'state',
  params: { length: length(50) },
  plot: (p) => averagesPlot('ema', p.length),
  signal: (market, p) => below(market.candles.close, ema(market, p.length)),
});

export const smaDiscount = define({
  label: 'Discount to SMA',
  summary: 'The close is more than a set percent under its SMA.',
  group: 'Volatility',
  kind: 'state',
  params: { length: length(25), percent: fall('Discount', 5) },
  plot: (p) => ({
    indicator: 'sma',
    pane: null,
    lines: [
      line(`SMA ${p.length}`, 'sma', p.length),
      line(`SMA ${p.length} −${p.percent}%`, 'discountedSma', p.length, p.percent),
    ],
  }),
  signal: (market, p) => below(market.candles.close, discountedSma(market, p.length, p.percent)),
});
