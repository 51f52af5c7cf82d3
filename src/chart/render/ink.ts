import type { Theme } from '../../ui/theme';
import type { Ink } from '../viewport/sheet';

export function colorOf(ink: Ink, { colors, series }: Theme): string {
  if (typeof ink === 'number') return series[ink % series.length];
  return typeof ink === 'string' ? colors[ink] : ink.color;
}
