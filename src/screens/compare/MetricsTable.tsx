import type { Run } from '../../storage/run';

import { View } from 'react-native';

import { useMoney } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { useExplain } from '../shared/Info';
import { LETTERS, metricRows } from './comparison';
import { Letter } from './Letter';

const CELL_WIDTH = 66;

export function MetricsTable({ runs }: { runs: readonly Run[] }) {
  const styles = useStyles();
  const explain = useExplain();
  // Where the cells do not fit beside their label, they wrap under it.
  const cells = [styles.cells, { flexBasis: runs.length * CELL_WIDTH }];
  return (
    <>
      <Caption title="Figures">
        <Text variant="small">The best of each row is boxed</Text>
      </Caption>
      <View aria-hidden style={[styles.row, styles.head]}>
        <View style={styles.label} />
        <View style={cells}>
          {runs.map(({ id }, index) => (
            <View key={id} style={styles.cell}>
              <Letter index={index} />
            </View>
          ))}
        </View>
      </View>
      {metricRows(runs, useMoney()).map((row) => (
        <Touch
          key={row.topic}
          aria-label={`${row.label}: ${row.cells.map(({ text, isBest }, index) => `${LETTERS[index]} ${text}${isBest ? ' (best)' : ''}`).join(', ')}`}
          onPress={() => explain(row.topic)}
          style={styles.row}
        >
          <Text variant="small" style={styles.label}>
            {row.label}
          </Text>
          <View style={cells}>
            {row.cells.map(({ text, isBest }, index) => (
              <View key={index} style={[styles.cell, isBest && styles.best]}>
                <Text
                  figures
                  align="center"
                  weight={isBest ? 'bold' : 'regular'}
                  color={isBest ? 'strong' : 'body'}
                  maxFontSizeMultiplier={1.15}
                  style={styles.value}
                >
                  {text}
                </Text>
              </View>
            ))}
          </View>
        </Touch>
      ))}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 5,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  head: { minHeight: 0, paddingTop: 0 },
  label: { flexGrow: 1, flexBasis: 90 },
  cells: { flexGrow: 3, flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  best: { borderColor: colors.pressed, backgroundColor: colors.field },
  value: { fontSize: 13 },
}));
