import { above, below, crossesAbove } from '../compare';
import { midpoint, spanA, spanB } from '../indicators/ichimoku';
import { line } from '../plots';
import { both } from '../signal';
import { define } from './definition';
import { length } from './params';

const lengths = { conversion: length(9, 'Conversion'), base: length(26, 'Base') };

export const ichimokuCrossUp = define({
  label: 'Ichimoku cross up',
  summary: 'The conversion line crosses above the base line.',
  group: 'Trend',
  kind: 'cross',
  params: lengths,
  order: [['conversion', '<', 'base']],
  plot: (p) => ({
    indicator: 'ichimoku',
    pane: null,
    lines: [line(`Conversion ${p.conversion}`, 'midpoint', p.conversion), line(`Base ${p.base}`, 'midpoint', p.base)],
  }),
  signal: (market, p) => crossesAbove(midpoint(market, p.conversion), midpoint(market, p.base)),
});

function cloudTest(beyond: typeof above, label: string, summary: string) {
  return define({
    label,
    summary,
    group: 'Trend',
    kind: 'state',
    params: { ...lengths, span: length(52, 'Span') },
    order: [['conversion', '<', 'base']],
    plot: (p) => ({
      indicator: 'ichimoku',
      pane: null,
      style: 'band',
      lines: [
        line(`Span A ${p.conversion}/${p.base}`, 'spanA', p.conversion, p.base),
        line(`Span B ${p.span}/${p.base}`, 'spanB', p.span, p.base),
      ],
    }),
    signal: (market, p) => {
      // Each span leaves out one of the three parameters, so a search meets it again and again.
      const past = (name: string, span: typeof spanA, length: number) =>
        market.cache.get(`${label} ${name} ${length} ${p.base}`, () =>
          beyond(market.candles.close, span(market, length, p.base)),
        );
      return both(past('A', spanA, p.conversion), past('B', spanB, p.span));
    },
  });
}

export const aboveCloud = cloudTest(above, 'Above the cloud', 'The close is above the whole Ichimoku cloud.');
export const belowCloud = cloudTest(below, 'Below the cloud', 'The close is below the whole Ichimoku cloud.');
