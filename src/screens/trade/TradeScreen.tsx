import type { Run } from '../../storage/run';
import type { ScreenProps } from '../shared/routes';

import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { StillChart } from '../../chart/StillChart';
import { tradeAt } from '../../engine/report/trades';
import { formatPrice } from '../../format/money';
import { formatNumber, formatPlain, formatSignedPercent } from '../../format/numbers';
import { useRun } from '../../state/context';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/Frame';
import { Placeholder } from '../../ui/Placeholder';
import { Text } from '../../ui/Text';
import { GUTTER, pnlColor } from '../../ui/theme';
import { InfoStat } from '../shared/Info';
import { Pnl } from '../shared/Pnl';
import { RunGone } from '../shared/RunGone';
import { Screen } from '../shared/Screen';
import { useDetail } from '../shared/useRunData';
import { WithCandles } from '../shared/WithCandles';
import { TradeFacts } from './TradeFacts';

const CHART_HEIGHT = 230;

function TradeBody({ run, index }: { run: Run; index: number }) {
  const { value, problem, retry } = useDetail(run);
  const framed = useMemo(() => value && { log: value.trades, index }, [value, index]);
  if (problem !== undefined) {
    return (
      <EmptyState
        icon={faTriangleExclamation}
        title="The trade could not be read"
        message={problem}
        action={{ label: 'Try again', run: retry }}
      />
    );
  }
  if (!framed) return <Placeholder height={CHART_HEIGHT} label="Loading the trade" />;
  const trade = tradeAt(framed.log, index);
  const summary = `Bought at ${formatPrice(trade.entryPrice)}, ranged from ${formatPrice(trade.worstPrice)} to ${formatPrice(trade.bestPrice)}, and ended at ${formatPrice(trade.exitPrice)}.`;
  return (
    <>
      <View style={styles.headline}>
        <Text variant="small">P/L before fees{trade.open && ', not yet sold'}</Text>
        <Pnl variant="hero" usd={trade.pnl} />
        <View style={layout.spread}>
          <InfoStat
            topic="totalPnl"
            label="Change"
            value={formatSignedPercent(trade.pnlPct)}
            color={pnlColor(trade.pnlPct)}
          />
          <InfoStat topic="sizing" label="Quantity" value={`${formatPlain(trade.qty)} BTC`} />
          <InfoStat topic="barsHeld" label="Bars held" value={formatNumber(trade.barsHeld)} />
        </View>
      </View>
      <Divider bold style={styles.aboveChart} />
      <WithCandles run={run} height={CHART_HEIGHT}>
        {(market) => <StillChart market={market} strategy={run.strategy} trade={framed} summary={summary} />}
      </WithCandles>
      <TradeFacts trade={trade} strategy={run.strategy} />
    </>
  );
}

export function TradeScreen({ route, navigation }: ScreenProps<'Trade'>) {
  const { runId, index } = route.params;
  const run = useRun(runId);
  if (!run) return <RunGone title="Trade" />;
  const count = run.metrics.trades;
  const showOnChart = () => navigation.popTo('Result', { runId, showTrade: { index } });
  return (
    <Screen title={`Trade ${formatNumber(index + 1)} of ${formatNumber(count)}`} pushed>
      <ScrollView contentContainerStyle={styles.page}>
        <TradeBody key={runId} run={run} index={index} />
      </ScrollView>
      <Divider bold />
      <View style={styles.footer}>
        <IconButton
          icon={faChevronLeft}
          color="strong"
          label="Previous trade"
          disabled={index === 0}
          onPress={() => navigation.setParams({ index: index - 1 })}
        />
        <Button icon={faChartLine} label="Show on the main chart" onPress={showOnChart} style={layout.fill} />
        <IconButton
          icon={faChevronRight}
          color="strong"
          label="Next trade"
          disabled={index === count - 1}
          onPress={() => navigation.setParams({ index: index + 1 })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: 10, paddingBottom: GUTTER },
  headline: { paddingHorizontal: GUTTER, paddingBottom: 10, gap: 2 },
  aboveChart: { marginBottom: 6 },
  footer: { flexDirection: 'row', padding: 6, gap: 2 },
});
