import type { Run } from '../../storage/run';

import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatCount, formatNumber, formatPercent } from '../../format/numbers';
import { formatExitReason, formatProfitFactor } from '../../format/rule';
import { useMoney } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { GUTTER, pnlColor } from '../../ui/theme';
import { InfoStat, useExplain } from '../shared/Info';
import { Pnl } from '../shared/Pnl';

export function FiguresSection({ run: { metrics, figures, strategy } }: { run: Run }) {
  const money = useMoney();
  const explain = useExplain();
  if (metrics.trades === 0) return null;

  const amount = (topic: 'averageWin' | 'averageLoss' | 'bestTrade' | 'worstTrade', label: string) => {
    const usd = figures[topic];
    return (
      <InfoStat
        topic={topic}
        label={label}
        value={usd === null ? '–' : money.pnl(usd)}
        color={pnlColor(usd ?? 0)}
        style={styles.figure}
      />
    );
  };

  return (
    <>
      <Caption title="More figures">
        <Text variant="small">Tap one to learn it</Text>
      </Caption>
      <View style={styles.figures}>
        {amount('averageWin', 'Average win')}
        {amount('averageLoss', 'Average loss')}
        {amount('bestTrade', 'Best trade')}
        {amount('worstTrade', 'Worst trade')}
        <InfoStat
          topic="profitFactor"
          label="Profit factor"
          value={formatProfitFactor(metrics.profitFactor)}
          style={styles.figure}
        />
        <InfoStat
          topic="longestLosingStreak"
          label="Longest losing streak"
          value={formatCount(figures.longestLosingStreak, 'trade')}
          style={styles.figure}
        />
        <InfoStat
          topic="winRate"
          label="Won and lost"
          value={`${formatNumber(figures.wins)} / ${formatNumber(figures.losses)}`}
          style={styles.figure}
        />
        <InfoStat
          topic="timeInMarketPct"
          label="Time in the market"
          value={formatPercent(figures.timeInMarketPct)}
          style={styles.figure}
        />
      </View>
      <Caption title="P/L by exit" />
      <Divider bold />
      {figures.byExit.map(({ exitRow, trades, pnl }) => (
        <Row
          key={String(exitRow)}
          quiet
          title={formatExitReason(strategy.sell, exitRow)}
          detail={formatCount(trades, 'trade')}
          after={<Pnl usd={pnl} />}
          onPress={() => explain('byExit')}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER, gap: 8 },
  figure: { flexGrow: 1, flexBasis: '45%' },
});
