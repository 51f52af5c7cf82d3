import { View } from 'react-native';

import { formatPercent } from '../../format/numbers';
import { RANDOM_CHANCE_PCT } from '../../format/overfit';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { InfoButton } from '../shared/Info';

const { from, to } = RANDOM_CHANCE_PCT;
const BAND = `Random prices: ${from}–${to}%`;

/** The chance of overfitting against what pure luck often gives, which shows how rough it is. It has no green end. */
export function OverfitGauge({ chance }: { chance: number }) {
  const styles = useStyles();
  return (
    <View style={styles.gauge}>
      <View
        accessible
        role="img"
        aria-label={`Chance of overfitting: roughly ${formatPercent(chance)}. ${BAND}.`}
        style={layout.fill}
      >
        <View style={styles.track}>
          <View style={[styles.band, styles.bandOnTrack]} />
          <View style={[styles.needle, styles.needleOnTrack, { left: `${chance}%` }]} />
        </View>
        <View style={styles.legend}>
          <View style={styles.key}>
            <View style={styles.needle} />
            <Text variant="axis" weight="bold" color="strong">
              This search
            </Text>
          </View>
          <View style={styles.key}>
            <View style={styles.band} />
            <Text variant="axis" color="body">
              {BAND}
            </Text>
          </View>
        </View>
      </View>
      <InfoButton topic="overfitChance" about="the chance of overfitting" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  gauge: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12, marginTop: -6, paddingBottom: 3 },
  track: { height: 6, marginTop: 4, marginBottom: 8, borderRadius: 3, backgroundColor: `${colors.warning}26` },
  band: { width: 12, height: 6, backgroundColor: `${colors.warning}99` },
  bandOnTrack: { left: `${from}%`, width: `${to - from}%` },
  needle: { width: 4, height: 10, borderRadius: 2, backgroundColor: colors.strong },
  needleOnTrack: { position: 'absolute', top: -4, height: 14, marginLeft: -2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
