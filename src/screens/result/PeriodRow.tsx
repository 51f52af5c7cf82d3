import type { SummaryRow, SummaryUnit } from '../../engine/report/summaries';

import { View } from 'react-native';

import { DAY_MS } from '../../engine/timeframes';
import { formatDateSpan, formatUtc } from '../../format/dates';
import { formatCount, formatNumber } from '../../format/numbers';
import { Row } from '../../ui/Row';
import { makeStyles, RADIUS } from '../../ui/theme';
import { Pnl } from '../shared/Pnl';

interface PeriodRowProps {
  row: SummaryRow;
  unit: SummaryUnit;
  /** The largest gain or loss of any row, which fills half the bar's track. */
  scale: number;
}

function titleOf(start: number | null, unit: SummaryUnit): string {
  if (start === null) return 'Still open';
  return unit === 'month' ? formatUtc(start, 'MMMM YYYY') : formatDateSpan(start, start + 6 * DAY_MS);
}

/** One month or week, with a bar to the right for a gain and to the left for a loss. */
export function PeriodRow({ row: { start, trades, wins, pnl }, unit, scale }: PeriodRowProps) {
  const styles = useStyles();
  const week = unit === 'isoWeek' && start !== null ? `Week ${formatUtc(start, 'W')} · ` : '';
  return (
    <Row
      quiet
      title={titleOf(start, unit)}
      detail={`${week}${formatCount(trades, 'trade')} · ${formatNumber(wins)} ${start === null ? 'in profit' : 'won'}`}
      after={
        <View style={styles.outcome}>
          <Pnl usd={pnl} align="right" />
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                pnl < 0 ? styles.loss : styles.gain,
                { width: `${(50 * Math.abs(pnl)) / (scale || 1)}%` },
              ]}
            />
            <View style={styles.zero} />
          </View>
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  outcome: { minWidth: '38%', gap: 5 },
  track: { height: 6, borderRadius: RADIUS.tag, backgroundColor: colors.grid },
  bar: { position: 'absolute', height: 6, borderRadius: 1 },
  gain: { left: '50%', backgroundColor: colors.accent },
  loss: { right: '50%', backgroundColor: colors.loss },
  zero: { position: 'absolute', left: '50%', top: -2, width: 1, height: 10, backgroundColor: colors.muted },
}));
