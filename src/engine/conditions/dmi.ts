import { above, crossesAbove, crossesBelow } from '../compare';
import { adx, minusDi, plusDi } from '../indicators/dmi';
import { line } from '../plots';
import { define } from './definition';
import { level, wilderLength } from './params';

function cross(crosses: typeof crossesAbove, label: string, summary: string) {
  return define({
    label,
    summary,
    group: 'Trend',
    kind: 'cross',
    params: { length: wilderLength(14) },
    plot: (p) => ({
      indicator: 'dmi',
      pane: `DMI ${p.length}`,
      lines: [line(`+DI ${p.length}`, 'plusDi', p.length), line(`−DI ${p.length}`, 'minusDi', p.length)],
    }),
    signal: (market, p) => crosses(plusDi(market, p.length), minusDi(market, p.length)),
  });
}

export const dmiCrossUp = cross(crossesAbove, 'DMI cross up', '+DI crosses above −DI: upward moves take over.');
export const dmiCrossDown = cross(crossesBelow, 'DMI cross down', '+DI crosses below −DI: downward moves take over.');

export const adxAbove = define({
  label: 'ADX strong trend',
  summary: 'ADX is above the level: a strong trend, up or down.',
  group: 'Trend',
  kind: 'state',
  params: { length: wilderLength(14), level: level(25) },
  plot: (p) => ({
    indicator: 'dmi',
    pane: `DMI ${p.length}`,
    lines: [line(`ADX ${p.length}`, 'adx', p.length)],
    levels: [p.level],
  }),
  signal: (market, p) => above(adx(market, p.length), p.level),
});
