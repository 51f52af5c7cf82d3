import { StyleSheet, View } from 'react-native';

import { USD } from '../../../format/money';
import { formatSizing } from '../../../format/rule';
import { headlineStats } from '../../../format/stats';
import { exampleResult } from '../../../learn/examples/exampleResult';
import { GLOSSARY } from '../../../learn/glossary';
import { GUTTER, pnlColor } from '../../../ui/theme';
import { InfoStat } from '../../shared/Info';
import { Figure } from './Figure';

export function HeadlinePicture() {
  const { rule, metrics, checks } = exampleResult();
  const stats = [
    { topic: 'totalPnl', value: USD.pnl(metrics.totalPnl), color: pnlColor(metrics.totalPnl) },
    { topic: 'buyHoldPnl', value: USD.pnl(checks.buyHoldPnl), color: pnlColor(checks.buyHoldPnl) },
    ...headlineStats(metrics),
  ] as const;
  return (
    <Figure
      title="An example Result"
      note={`On ${formatSizing(rule)} a trade, before fees. Tap a figure to learn it, here or on any Result.`}
    >
      <View style={styles.stats}>
        {stats.map((stat) => (
          <InfoStat key={stat.topic} {...stat} label={GLOSSARY[stat.topic].title} style={styles.stat} />
        ))}
      </View>
    </Figure>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER, rowGap: 6 },
  stat: { flexGrow: 1, flexBasis: '33%' },
});
