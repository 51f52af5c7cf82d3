import type { Market } from '../market';
import type { Plot } from '../plots';

import { ChandelierWatch } from '../exits/chandelier';
import { FixedLevelWatch } from '../exits/fixedLevel';
import { atr } from '../indicators/atr';
import { line } from '../plots';
import { define } from './definition';
import { multiple, wilderLength } from './params';

function atrBased(initialLength: number, initialMultiplier: number) {
  return {
    params: {
      length: wilderLength(initialLength, 'ATR length'),
      multiplier: multiple('Multiplier', initialMultiplier),
    },
    plot: (p: { length: number }): Plot => {
      const pane = `ATR ${p.length}`;
      return { indicator: 'atr', pane, lines: [line(pane, 'atr', p.length)] };
    },
  };
}

/** The ATR is the signal candle's: the entry candle's own is not known when the order is placed. */
function entryPlusAtrs(market: Market, length: number, multiplier: number) {
  const range = atr(market, length);
  return (entry: number) => market.candles.open[entry] + multiplier * range[entry - 1];
}

export const atrStop = define({
  ...atrBased(14, 2),
  label: 'ATR stop',
  summary: 'The close has fallen some typical candle ranges below the entry.',
  group: 'Stops',
  kind: 'stop',
  limitsLoss: true,
  watch: (market, p) => new FixedLevelWatch(market, 'stop', entryPlusAtrs(market, p.length, -p.multiplier)),
});

export const chandelierStop = define({
  ...atrBased(22, 3),
  label: 'Chandelier stop',
  summary: 'An ATR stop that hangs from the highest high since entry.',
  group: 'Stops',
  kind: 'stop',
  limitsLoss: true,
  watch: (market, p, key) => new ChandelierWatch(market, key, atr(market, p.length), p.multiplier),
});

export const atrTarget = define({
  ...atrBased(14, 4),
  label: 'ATR target',
  summary: 'The close has risen some typical candle ranges above the entry.',
  group: 'Targets and time',
  kind: 'target',
  watch: (market, p) => new FixedLevelWatch(market, 'target', entryPlusAtrs(market, p.length, p.multiplier)),
});
