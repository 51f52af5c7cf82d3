import { above } from '../compare';
import { spikeVolume, volume } from '../indicators/volume';
import { line } from '../plots';
import { define } from './definition';
import { length, multiple } from './params';

export const volumeSpike = define({
  label: 'Volume spike',
  summary: 'Volume is above a multiple of its recent average.',
  group: 'Price and volume',
  kind: 'state',
  params: { length: length(20), multiplier: multiple('Multiplier', 2) },
  plot: (p) => ({
    indicator: 'volume',
    pane: 'Volume',
    style: 'bars',
    lines: [line('Volume', 'volume'), line(`Spike ${p.length}/${p.multiplier}`, 'spikeVolume', p.length, p.multiplier)],
  }),
  signal: (market, p) => above(volume(market), spikeVolume(market, p.length, p.multiplier)),
});
