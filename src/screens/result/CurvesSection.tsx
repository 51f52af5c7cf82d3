import type { Curve } from '../../chart/CurveChart';
import type { Curves } from '../../engine/report/curves';
import type { Run } from '../../storage/run';

import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurveChart } from '../../chart/CurveChart';
import { useMoney } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { Placeholder } from '../../ui/Placeholder';
import { Text } from '../../ui/Text';
import { pnlColor, useTheme } from '../../ui/theme';
import { InfoButton } from '../shared/Info';

const PNL_HEIGHT = 140;
const DRAWDOWN_HEIGHT = 96;

function Key({ label, color }: { label: string; color: string }) {
  return (
    <View style={styles.key}>
      <View style={[styles.dash, { backgroundColor: color }]} />
      <Text variant="small">{label}</Text>
    </View>
  );
}

/** Cumulative P/L against buy and hold, and drawdown. */
export function CurvesSection({ run, curves }: { run: Run; curves: Curves | undefined }) {
  const { colors } = useTheme();
  const money = useMoney();
  const { totalPnl, maxDrawdown, trades } = run.metrics;
  const ruleColor = colors[pnlColor(totalPnl)];
  const format = useCallback((usd: number) => money.pnl(usd, 'axis'), [money]);
  const lines = useMemo<Record<'pnl' | 'drawdown', Curve[]> | undefined>(
    () =>
      curves && {
        pnl: [
          { label: 'Buy and hold', color: colors.muted, time: curves.time, values: curves.buyHold, style: 'thin' },
          { label: 'Rule', color: ruleColor, time: curves.time, values: curves.pnl },
        ],
        drawdown: [
          {
            label: 'Drawdown',
            color: colors.loss,
            time: curves.time,
            values: curves.drawdown.map((fall) => -fall),
            style: 'area',
          },
        ],
      },
    [curves, colors, ruleColor],
  );

  const chart = (name: 'pnl' | 'drawdown', height: number, summary: string) =>
    lines ? (
      <CurveChart
        curves={lines[name]}
        height={height}
        format={format}
        dividerTime={run.sinceParent?.from}
        summary={summary}
      />
    ) : (
      <Placeholder height={height} label="Loading" />
    );

  return (
    <>
      <Caption title="Cumulative P/L">
        <Key label="Rule" color={ruleColor} />
        <Key label="Buy and hold" color={colors.muted} />
        <InfoButton topic="cumulativePnl" about="cumulative P/L" flush />
      </Caption>
      {chart(
        'pnl',
        PNL_HEIGHT,
        `Cumulative P/L ends at ${money.pnl(totalPnl)}, and buy and hold at ${money.pnl(run.checks.buyHoldPnl)}.`,
      )}
      {trades > 0 && (
        <>
          <Caption title="Drawdown">
            <Text variant="small">Deepest {money.pnl(-maxDrawdown, 'brief')}</Text>
            <InfoButton topic="maxDrawdown" about="drawdown" flush />
          </Caption>
          {chart('drawdown', DRAWDOWN_HEIGHT, `The deepest fall from a peak was ${money.amount(maxDrawdown)}.`)}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dash: { width: 8, height: 2, borderRadius: 1 },
});
