import type { ComponentRef } from 'react';
import type { Run } from '../../storage/run';
import type { TradesListRef } from './TradesList';

import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { PriceChart, usePriceChartHeight } from '../../chart/PriceChart';
import { useApp, useMoney } from '../../state/context';
import { rangeOf } from '../../storage/run';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { Panes } from '../../ui/Panes';
import { DataBanner } from '../shared/Banner';
import { useNavigator } from '../shared/routes';
import { useDetail } from '../shared/useRunData';
import { WithCandles } from '../shared/WithCandles';
import { adviceItems } from './advice';
import { AdviceSection } from './AdviceSection';
import { CurvesSection } from './CurvesSection';
import { FiguresSection } from './FiguresSection';
import { Headline } from './Headline';
import { RealitySection } from './RealitySection';
import { RerunSection } from './RerunSection';
import { ResultActions } from './ResultActions';
import { RuleSection } from './RuleSection';
import { TradesList } from './TradesList';
import { UnsavedNotice } from './UnsavedNotice';

/** About how far the page scrolls before the total P/L is out of sight. */
const TOTAL_BOTTOM = 80;

interface ResultViewProps {
  run: Run;
  twoPanes?: boolean;
  showTrade?: { index: number };
  onOpenRun(id: string): void;
  onTotalHidden?(isHidden: boolean): void;
}

/** A Result without its title bar. The stored figures show at once; trades and candles follow. Key it by the run's id. */
export const ResultView = memo(function ResultView({
  run,
  twoPanes,
  showTrade,
  onOpenRun,
  onTotalHidden,
}: ResultViewProps) {
  const navigator = useNavigator();
  const detail = useDetail(run);
  const { now } = useApp().services;
  const money = useMoney();
  const firing = detail.value?.firing;
  const items = useMemo(() => adviceItems(run, firing, money, now()), [run, firing, money, now]);
  const chartHeight = usePriceChartHeight(run.strategy);
  const list = useRef<TradesListRef>(null);
  const pane = useRef<ComponentRef<typeof ScrollView>>(null);
  const chartTop = useRef(0);
  const openTrade = useCallback(
    (index: number) => navigator.navigate('Trade', { runId: run.id, index }),
    [navigator, run.id],
  );

  useEffect(() => {
    if (!showTrade) return;
    pane.current?.scrollTo({ y: chartTop.current, animated: false });
    list.current?.scrollToOffset({ offset: chartTop.current, animated: false });
  }, [showTrade]);

  const advice = <AdviceSection run={run} items={items} />;
  // With no trade to chart, the reason why is what the user needs first.
  const leadsWithAdvice = run.metrics.trades === 0 && !twoPanes;
  const charts = (
    <>
      <DataBanner pricesFrom={run.pricesFrom} asOf={rangeOf(run).to} />
      <UnsavedNotice runId={run.id} />
      <Headline run={run} advice={items} />
      <Divider bold />
      <RerunSection run={run} onOpenRun={onOpenRun} />
      {leadsWithAdvice && advice}
      {detail.problem === undefined ? (
        <View onLayout={({ nativeEvent }) => (chartTop.current = nativeEvent.layout.y)}>
          <WithCandles run={run} height={chartHeight}>
            {(market) =>
              detail.value && (
                <PriceChart
                  market={market}
                  strategy={run.strategy}
                  trades={detail.value.trades}
                  dividerTime={run.sinceParent?.from}
                  showTrade={showTrade}
                  onOpenTrade={openTrade}
                />
              )
            }
          </WithCandles>
          <CurvesSection run={run} curves={detail.value?.curves} />
        </View>
      ) : (
        <Notice
          tone="error"
          title="The trades could not be read"
          message={detail.problem}
          actions={[{ label: 'Try again', run: detail.retry }]}
          style={layout.card}
        />
      )}
    </>
  );
  const verdict = (
    <>
      {!leadsWithAdvice && advice}
      <RealitySection run={run} />
    </>
  );
  const particulars = (
    <>
      <FiguresSection run={run} />
      <RuleSection run={run} />
    </>
  );
  const trades = { run, detail, onOpenTrade: openTrade };

  return (
    <View style={layout.fill}>
      {twoPanes ? (
        <Panes share={0.56} right={<TradesList {...trades}>{verdict}</TradesList>}>
          <ScrollView ref={pane}>
            {charts}
            {particulars}
          </ScrollView>
        </Panes>
      ) : (
        <TradesList
          {...trades}
          ref={list}
          onScroll={({ nativeEvent }) => onTotalHidden?.(nativeEvent.contentOffset.y > TOTAL_BOTTOM)}
        >
          {charts}
          {verdict}
          {particulars}
        </TradesList>
      )}
      <ResultActions run={run} />
    </View>
  );
});
