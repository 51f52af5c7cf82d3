import { above, below, crossesAbove, crossesBelow } from '../compare';
import { stochasticD, stochasticK } from '../indicators/stochastic';
import { line } from '../plots';
import { both } from '../signal';
import { define } from './definition';
import { length, level, smoothing } from './params';

function cross(crosses: typeof above, beyond: typeof above, initialLevel: number, label: string, summary: string) {
  return define({
    label,
    summary,
    group: 'Momentum',
    kind: 'cross',
    params: {
      length: length(14),
      smooth: smoothing(3, 'Smooth'),
      signal: smoothing(3, 'Signal'),
      level: level(initialLevel),
    },
    plot: (p) => ({
      indicator: 'stochastic',
      pane: `Stochastic ${p.length}/${p.smooth}`,
      lines: [
        line(`%K ${p.length}/${p.smooth}`, 'stochasticK', p.length, p.smooth),
        line(`%D ${p.length}/${p.smooth}/${p.signal}`, 'stochasticD', p.length, p.smooth, p.signal),
      ],
      levels: [p.level],
      domain: [0, 100],
    }),
    signal: (market, p) => {
      const slow = stochasticD(market, p.length, p.smooth, p.signal);
      return both(crosses(stochasticK(market, p.length, p.smooth), slow), beyond(slow, p.level));
    },
  });
}

export const stochasticCrossUp = cross(
  crossesAbove,
  below,
  20,
  'Stochastic cross up',
  '%K crosses above %D while %D is below the level.',
);

export const stochasticCrossDown = cross(
  crossesBelow,
  above,
  80,
  'Stochastic cross down',
  '%K crosses below %D while %D is above the level.',
);
