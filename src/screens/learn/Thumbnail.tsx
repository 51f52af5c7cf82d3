import type { IndicatorId } from '../../engine/indicators';
import type { ArticleId } from '../../learn/glossary/entry';

import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faMagnifyingGlassChart } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassChart';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

import { bandPath, barsPath, dotsPath } from '../../chart/viewport/paths';
import { isGuide } from '../../learn/articles';
import { glimpseOf } from '../../learn/examples/glimpse';
import { Icon } from '../../ui/Icon';
import { makeStyles, RADIUS, useTheme } from '../../ui/theme';

const WIDTH = 64;
const HEIGHT = 44;
const INSET = 6;

const GUIDE_ICONS = { fills: faForwardStep, results: faMagnifyingGlassChart, overfitting: faDice };

function Glimpse({ id }: { id: IndicatorId }) {
  const { colors, series } = useTheme();
  const { style, close, lines } = glimpseOf(id);
  const values = [...close, ...lines.flat(), ...(style === 'bars' ? [0] : [])];
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [HEIGHT - INSET, INSET]);
  const xs = lines[0].map((_, index, { length }) => INSET + (index * (WIDTH - 2 * INSET)) / (length - 1));
  const ys = lines.map((line) => line.map(y));
  const stroke = (line: readonly number[], color: string) => (
    <Polyline key={color} points={line.map((at, index) => `${xs[index]},${at}`).join(' ')} stroke={color} />
  );
  return (
    <Svg width={WIDTH} height={HEIGHT} fill="none" strokeWidth={1.2} strokeLinecap="round" strokeLinejoin="round">
      {style === 'band' && <Path d={bandPath(xs, ys[0], ys[1])} fill={series[0]} fillOpacity={0.16} />}
      {style === 'dots' && <Path d={dotsPath(xs, ys[0])} stroke={series[0]} />}
      {style === 'bars' && (
        <Path
          d={barsPath(
            xs,
            ys[0],
            xs.map(() => y(0)),
            1,
          )}
          fill={series[0]}
        />
      )}
      {close.length > 0 && stroke(close.map(y), colors.body)}
      {ys.map((line, index) => (index > 0 || !style || style === 'band') && stroke(line, series[index]))}
    </Svg>
  );
}

/** A guide's icon, or an indicator in miniature. */
export function Thumbnail({ id }: { id: ArticleId }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, isGuide(id) && styles.guide]}>
      {isGuide(id) ? <Icon icon={GUIDE_ICONS[id]} size={18} color="accent" /> : <Glimpse id={id} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
  guide: { backgroundColor: colors.accentTint },
}));
