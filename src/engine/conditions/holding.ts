import { AgeWatch } from '../exits/watch';
import { define } from './definition';
import { count } from './params';

export const barsHeld = define({
  label: 'Bars held',
  summary: 'A set number of candles have closed since the entry.',
  group: 'Targets and time',
  kind: 'timer',
  params: { count: count('Candles', 24, 10_000) },
  watch: (_market, p) => new AgeWatch(p.count),
});

export const positionsHeld = define({
  label: 'Positions held',
  summary: 'Sells nothing: it sets how many trades can be open at once.',
  group: 'Targets and time',
  kind: 'limit',
  params: { count: count('Most open at once', 3, 10) },
});
