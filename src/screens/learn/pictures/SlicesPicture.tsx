import { View } from 'react-native';

import { Key } from '../../../chart/render/Key';
import { TRAINING_SLICES } from '../../../engine/search/overfit';
import { SLICES } from '../../../engine/search/trial';
import { layout } from '../../../ui/Frame';
import { Text } from '../../../ui/Text';
import { makeStyles, RADIUS } from '../../../ui/theme';

const ALL_SLICES = Array.from({ length: SLICES }, (_, slice) => slice);

/** Each split lists the slices on which its winner is picked. */
const CHECKS = [
  { name: 'Held-out test', splits: [ALL_SLICES.slice(0, TRAINING_SLICES)] },
  {
    name: 'Overfit figure: three of its splits',
    splits: [
      [0, 1, 2, 3, 4],
      [0, 2, 5, 6, 9],
      [1, 3, 4, 7, 8],
    ],
  },
];

const KEY = [
  { label: 'Solid: pick the winner', ink: 'buy' },
  { label: 'Outlined: judge it', ink: 'warning' },
] as const;

const SUMMARY = `The period as ${SLICES} slices. The held-out test picks on the first ${TRAINING_SLICES} and judges on the rest. The overfit figure picks on any half and judges on the other.`;

export function SlicesPicture() {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={SUMMARY} style={styles.picture}>
      {CHECKS.map(({ name, splits }) => (
        <View key={name} style={[layout.card, styles.check]}>
          <Text variant="caption">{name}</Text>
          {splits.map((picked, row) => (
            <View key={row} style={styles.split}>
              {ALL_SLICES.map((slice) => (
                <View key={slice} style={[styles.slice, picked.includes(slice) ? styles.picked : styles.judged]} />
              ))}
            </View>
          ))}
        </View>
      ))}
      <Key entries={KEY} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  picture: { marginVertical: 4, gap: 4 },
  check: { gap: 5 },
  split: { flexDirection: 'row', gap: 3 },
  slice: { flex: 1, height: 18, borderRadius: RADIUS.tag, borderWidth: 1 },
  picked: { backgroundColor: colors.buy, borderColor: colors.buy },
  judged: { backgroundColor: colors.warningTint, borderColor: colors.warning },
}));
