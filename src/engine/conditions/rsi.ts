import type { ConditionKind } from './definition';

import { above, below, crossesAbove } from '../compare';
import { rsi } from '../indicators/rsi';
import { line } from '../plots';
import { define } from './definition';
import { level, wilderLength } from './params';

function rsiTest(compare: typeof above, kind: ConditionKind, initialLevel: number, label: string, summary: string) {
  return define({
    label,
    summary,
    group: 'Momentum',
    kind,
    params: { length: wilderLength(14), level: level(initialLevel) },
    plot: (p) => {
      const pane = `RSI ${p.length}`;
      return { indicator: 'rsi', pane, lines: [line(pane, 'rsi', p.length)], levels: [p.level], domain: [0, 100] };
    },
    signal: (market, p) => compare(rsi(market, p.length), p.level),
  });
}

export const rsiBelow = rsiTest(below, 'state', 30, 'RSI oversold', 'RSI is below the level.');
export const rsiCrossUp = rsiTest(crossesAbove, 'cross', 30, 'RSI cross up', 'RSI climbs back above the level.');
export const rsiAbove = rsiTest(above, 'state', 70, 'RSI overbought', 'RSI is above the level.');
