import type { Run } from '../../storage/run';
import type { AdviceItem } from './advice';

import { StyleSheet, View } from 'react-native';

import { originLine } from '../../format/overfit';
import { formatSizing } from '../../format/rule';
import { headlineStats } from '../../format/stats';
import { useMoney } from '../../state/context';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { InfoStat, useExplain } from '../shared/Info';
import { Pnl } from '../shared/Pnl';
import { RunBadges } from '../shared/RunBadges';

export function Headline({ run, advice }: { run: Run; advice: readonly AdviceItem[] }) {
  const money = useMoney();
  const explain = useExplain();
  const { metrics, checks, figures } = run;
  const open = figures.byExit.find(({ exitRow }) => exitRow === null);
  // The advice is a long way down, and a fine P/L must not be seen without its warnings. A search has its own line.
  const warnings = advice.filter(({ severity, code }) => severity === 'warn' && code !== 'overfit');
  return (
    <View role="group" aria-label="Headline figures" style={styles.headline}>
      <Text variant="small">Total P/L on {formatSizing(run.strategy)} a trade, before fees</Text>
      <View style={layout.spread}>
        <Touch accessibilityHint="Explains total P/L" onPress={() => explain('totalPnl')} style={styles.amount}>
          <Pnl variant="hero" usd={metrics.totalPnl} />
        </Touch>
        <Touch onPress={() => explain('buyHoldPnl')} style={[styles.amount, styles.hold]}>
          <Text variant="small">
            Buy and hold <Pnl variant="small" usd={checks.buyHoldPnl} precision="brief" />
          </Text>
        </Touch>
      </View>
      <View style={layout.spread}>
        {headlineStats(metrics).map((stat) => (
          <InfoStat key={stat.topic} {...stat} />
        ))}
      </View>
      <Text variant="small">
        {open && `Includes ${money.pnl(open.pnl, 'brief')} not yet sold. `}Historical, and guarantees nothing.
      </Text>
      {warnings.length > 0 && (
        <Text variant="small" color="warning">
          See the advice: {warnings.map(({ title }) => title.toLowerCase()).join(', ')}
        </Text>
      )}
      {run.origin && (
        <Text variant="small" color="warning">
          {originLine(run.origin, money)}
        </Text>
      )}
      <RunBadges run={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  amount: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  hold: { paddingTop: 12 },
});
