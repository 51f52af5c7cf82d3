import { crossesAbove, crossesBelow } from '../compare';
import { rci } from '../indicators/rci';
import { line } from '../plots';
import { define } from './definition';
import { length, level } from './params';

function cross(crosses: typeof crossesAbove, initialLevel: number, label: string, summary: string) {
  return define({
    label,
    summary,
    group: 'Momentum',
    kind: 'cross',
    params: { length: { ...length(9), max: 100 }, level: { ...level(initialLevel), min: -99 } },
    plot: (p) => {
      const pane = `RCI ${p.length}`;
      return { indicator: 'rci', pane, lines: [line(pane, 'rci', p.length)], levels: [p.level], domain: [-100, 100] };
    },
    signal: (market, p) => crosses(rci(market, p.length), p.level),
  });
}

export const rciCrossUp = cross(
  crossesAbove,
  -80,
  'RCI cross up',
  'RCI crosses above the level as a steady fall ends.',
);
export const rciCrossDown = cross(
  crossesBelow,
  80,
  'RCI cross down',
  'RCI crosses below the level as a steady rise ends.',
);
