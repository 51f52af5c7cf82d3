import type { PathProps } from 'react-native-svg';
import type { LayerName, Shape } from '../viewport/sheet';

import { Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { colorOf } from './ink';

type Paint = (color: string, background: string) => PathProps;

const filled =
  (fillOpacity: number): Paint =>
  (fill) => ({ fill, fillOpacity });
const stroked =
  (more: PathProps): Paint =>
  (stroke) => ({ fill: 'none', stroke, ...more });
const outlined: Paint = (fill, stroke) => ({ fill, stroke, strokeWidth: 1, strokeLinejoin: 'round' });

const PAINTS: Record<LayerName, Paint> = {
  grid: stroked({}),
  level: stroked({ strokeOpacity: 0.5, strokeDasharray: [3, 4] }),
  divider: stroked({ strokeDasharray: [2, 3] }),
  tint: filled(0.08),
  band: filled(0.09),
  area: filled(0.16),
  bars: filled(0.55),
  ranges: filled(0.45),
  dots: stroked({ strokeWidth: 2.2, strokeLinecap: 'round' }),
  point: stroked({ strokeWidth: 5, strokeLinecap: 'round' }),
  stop: stroked({ strokeWidth: 1.2, strokeDasharray: [3, 2] }),
  buys: outlined,
  sells: outlined,
};

export function Shapes({ shapes }: { shapes: readonly Shape[] }) {
  const theme = useTheme();
  return shapes.map(({ layer, ink, path }, index) => (
    <Path key={index} testID={layer} d={path} {...PAINTS[layer](colorOf(ink, theme), theme.colors.background)} />
  ));
}
