import { crossesAbove, crossesBelow } from '../compare';
import { signedSar } from '../indicators/sar';
import { line } from '../plots';
import { define } from './definition';

function flip(crosses: typeof crossesAbove, label: string, summary: string) {
  return define({
    label,
    summary,
    group: 'Trend',
    kind: 'cross',
    params: {
      step: { label: 'Step', initial: 0.02, min: 0.001, max: 1, step: 0.005 },
      max: { label: 'Max', initial: 0.2, min: 0.001, max: 1, step: 0.05 },
    },
    order: [['step', '<=', 'max']],
    plot: (p) => ({
      indicator: 'sar',
      pane: null,
      style: 'dots',
      lines: [line(`SAR ${p.step}/${p.max}`, 'sar', p.step, p.max)],
    }),
    signal: (market, p) => crosses(signedSar(market, p.step, p.max), 0),
  });
}

export const sarFlipUp = flip(crossesAbove, 'SAR flips up', 'The Parabolic SAR dots move under the price.');
export const sarFlipDown = flip(crossesBelow, 'SAR flips down', 'The Parabolic SAR dots move over the price.');
