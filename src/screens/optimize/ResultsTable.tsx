import type { SearchRow } from '../../engine/search/search';
import type { Axis } from '../../optimizer/axes';

import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatCount, formatNumber } from '../../format/numbers';
import { formatSetting, formatValue } from '../../optimizer/axes';
import { marksOf } from '../../optimizer/wording';
import { useMoney } from '../../state/context';
import { COLUMN_WIDTH, layout, useFrame } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, MAX_FONT_SCALE, pnlColor, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';

/** The least that each column needs at the usual text size. They grow in proportion. */
const WIDTHS = { rank: 34, value: 54, trades: 52, pnl: 76, score: 48 };

/** Whether each parameter gets a column. Where they do not fit, a row names its setting on a line of its own. */
function useHasColumns(axes: readonly Axis[]): boolean {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { rank, value, trades, pnl, score } = WIDTHS;
  return (
    scale * (rank + axes.length * value + trades + pnl + score) <= Math.min(useFrame().width, COLUMN_WIDTH) - 2 * GUTTER
  );
}

export function TableHead({ axes }: { axes: readonly Axis[] }) {
  const styles = useStyles();
  const head = (title: string, column: keyof typeof WIDTHS) => (
    <Text key={title} variant="small" style={styles[column]}>
      {title}
    </Text>
  );
  const hasColumns = useHasColumns(axes);
  // Each row reads out its own column names.
  return (
    <View aria-hidden style={[styles.row, styles.head]}>
      {head('#', 'rank')}
      {hasColumns && axes.map(({ name }) => head(name, 'value'))}
      {head('Trades', 'trades')}
      {head('P/L', 'pnl')}
      {head('Score', 'score')}
    </View>
  );
}

interface TableRowProps {
  axes: readonly Axis[];
  row: SearchRow;
  rank: number;
  onPick(row: SearchRow): void;
}

export const TableRow = memo(function TableRow({ axes, row, rank, onPick }: TableRowProps) {
  const styles = useStyles();
  const hasColumns = useHasColumns(axes);
  const { trades, totalPnl } = row.metrics;
  const pnl = useMoney().pnl(totalPnl, 'brief');
  const score = formatNumber(row.metrics.score, 1);
  const setting = formatSetting(axes, row.params);
  const marks = marksOf(row);
  return (
    <Touch
      aria-label={[
        `Rank ${rank}: ${setting}`,
        formatCount(trades, 'trade'),
        `P/L ${pnl}`,
        `Score ${score}`,
        ...marks,
      ].join('. ')}
      onPress={() => onPick(row)}
      style={[styles.row, styles.body]}
    >
      <View style={layout.row}>
        <Text variant="small" figures style={styles.rank}>
          {rank}
        </Text>
        {hasColumns &&
          axes.map((axis) => (
            <Text key={axis.param} color="strong" figures style={styles.value}>
              {formatValue(axis, row.params[axis.param])}
            </Text>
          ))}
        <Text color="strong" figures style={styles.trades}>
          {formatNumber(trades)}
        </Text>
        <Text color={pnlColor(totalPnl)} figures style={styles.pnl}>
          {pnl}
        </Text>
        <Text variant="label" figures style={styles.score}>
          {score}
        </Text>
      </View>
      {(!hasColumns || marks.length > 0) && (
        <View style={styles.under}>
          <Text variant="small" color="body" style={styles.setting}>
            {hasColumns ? '' : setting}
          </Text>
          <Text variant="small" color="warning">
            {marks.join(' · ')}
          </Text>
        </View>
      )}
    </Touch>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: GUTTER, paddingVertical: 7, borderBottomWidth: 1, borderColor: colors.divider },
  head: { flexDirection: 'row', alignItems: 'flex-end', backgroundColor: colors.background },
  body: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  rank: { flex: WIDTHS.rank },
  value: { flex: WIDTHS.value, textAlign: 'right' },
  trades: { flex: WIDTHS.trades, textAlign: 'right' },
  pnl: { flex: WIDTHS.pnl, textAlign: 'right' },
  score: { flex: WIDTHS.score, textAlign: 'right' },
  under: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  setting: { flexGrow: 1, flexShrink: 1 },
}));
