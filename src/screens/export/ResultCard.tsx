import type { Curves } from '../../engine/report/curves';
import type { Run } from '../../storage/run';

import { memo } from 'react';
import { View } from 'react-native';

import { CurveChart } from '../../chart/CurveChart';
import { SIDES } from '../../engine/strategy';
import { OVERFIT_TITLE, pnlCaption, scopeOf, titleOf } from '../../export/wording';
import { originLine } from '../../format/overfit';
import { formatChain } from '../../format/rule';
import { headlineStats } from '../../format/stats';
import { useMoney } from '../../state/context';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, pnlColor, useTheme } from '../../ui/theme';
import { Pnl } from '../shared/Pnl';

const CURVE_HEIGHT = 136;

/** The picture that Share hands on. Until it has `curves`, it keeps their room. */
export const ResultCard = memo(function ResultCard({ run, curves }: { run: Run; curves: Curves | undefined }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const money = useMoney();
  const { totalPnl } = run.metrics;
  const buyHold = `Buy and hold ${money.pnl(run.checks.buyHoldPnl, 'brief')}`;
  return (
    <View style={styles.card}>
      <View style={styles.body}>
        <View>
          <Text variant="heading">{titleOf(run)}</Text>
          <Text variant="small">{scopeOf(run)}</Text>
        </View>
        <View>
          <Text variant="small">{pnlCaption(run)}</Text>
          <View style={layout.spread}>
            <Pnl variant="hero" usd={totalPnl} />
            <View style={layout.row}>
              <View style={styles.key} />
              <Text variant="small">{buyHold}</Text>
            </View>
          </View>
        </View>
        <View style={styles.curve}>
          {curves && (
            <CurveChart
              height={CURVE_HEIGHT}
              format={(usd) => money.pnl(usd, 'axis')}
              summary={`Cumulative P/L, ending at ${money.pnl(totalPnl)}. ${buyHold}.`}
              curves={[
                {
                  label: 'Buy and hold',
                  color: colors.muted,
                  time: curves.time,
                  values: curves.buyHold,
                  style: 'thin',
                },
                {
                  label: 'Rule',
                  color: colors[pnlColor(totalPnl)],
                  time: curves.time,
                  values: curves.pnl,
                  style: 'area',
                },
              ]}
            />
          )}
        </View>
        <View style={layout.spread}>
          {headlineStats(run.metrics).map((stat) => (
            <View key={stat.label}>
              <Stat {...stat} />
            </View>
          ))}
        </View>
        {SIDES.map((side) => (
          <View key={side} style={[styles.side, { borderColor: colors[side] }]}>
            <Text variant="caption" color={side}>{`${side} when`}</Text>
            <Text color="strong">{formatChain(run.strategy[side])}</Text>
          </View>
        ))}
        {run.origin && <Notice tone="warning" title={OVERFIT_TITLE} message={originLine(run.origin, money)} />}
      </View>
      <View style={[layout.spread, styles.foot]}>
        <Text variant="label" color="accent">
          Hindcast
        </Text>
        <Text variant="small" color="body">
          Backtest: historical, before fees
        </Text>
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.background },
  body: { padding: GUTTER, gap: 12 },
  key: { width: 10, height: 1.5, marginRight: 5, backgroundColor: colors.muted },
  curve: { height: CURVE_HEIGHT, marginHorizontal: -GUTTER },
  side: { borderLeftWidth: 3, paddingLeft: 12 },
  foot: { paddingHorizontal: GUTTER, paddingVertical: 11, backgroundColor: colors.field },
}));
