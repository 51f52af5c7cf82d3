import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import type { BacktestDetail } from '../../engine/backtest';
import type { SummaryRow } from '../../engine/report/summaries';
import type { Run } from '../../storage/run';
import type { Loading } from '../shared/useRunData';

import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarize } from '../../engine/report/summaries';
import { EmptyState } from '../../ui/EmptyState';
import { KEEP_OFFSET } from '../../ui/Frame';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { PeriodRow } from './PeriodRow';
import { TradeRow } from './TradeRow';

const TABS = ['Trades', 'Monthly', 'Weekly'] as const;

/** A trade's index, or a summary. */
type Item = number | SummaryRow;

export type TradesListRef = FlashListRef<Item>;

interface TradesListProps extends Pick<FlashListProps<Item>, 'onScroll'> {
  run: Run;
  detail: Loading<BacktestDetail>;
  /** Scrolls along, above the tabs. */
  children: ReactNode;
  onOpenTrade(index: number): void;
  ref?: Ref<TradesListRef>;
}

/** The Trades, Monthly and Weekly tabs, newest first. */
export function TradesList({ run, detail, children, onOpenTrade, ...list }: TradesListProps) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Trades');
  const unit = tab === 'Monthly' ? 'month' : 'isoWeek';
  const log = detail.value?.trades;

  const { items, scale } = useMemo((): { items: Item[]; scale: number } => {
    if (!log) return { items: [], scale: 0 };
    if (tab === 'Trades')
      return { items: Array.from({ length: log.count }, (_, place) => log.count - 1 - place), scale: 0 };
    const rows = summarize(log, unit).reverse();
    return { items: rows, scale: Math.max(...rows.map((row) => Math.abs(row.pnl))) };
  }, [log, tab, unit]);

  return (
    <FlashList
      {...list}
      data={items}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={KEEP_OFFSET}
      renderItem={({ item }) =>
        typeof item !== 'number' ? (
          <PeriodRow row={item} unit={unit} scale={scale} />
        ) : log ? (
          <TradeRow log={log} index={item} sell={run.strategy.sell} onOpen={onOpenTrade} />
        ) : null
      }
      ListHeaderComponent={
        <View>
          {children}
          <Tabs tabs={TABS} current={tab} onChange={setTab} />
        </View>
      }
      ListFooterComponent={
        run.metrics.trades === 0 ? (
          <EmptyState
            icon={faListUl}
            title="No trades in this period"
            message="The advice above says why, and what to try."
          />
        ) : (
          <Text variant="small" align="center" style={styles.footnote}>
            {detail.problem ??
              (!log
                ? 'Loading trades'
                : tab === 'Trades'
                  ? 'Times are UTC.'
                  : 'Trades count where they were sold, in UTC.')}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ footnote: { padding: GUTTER } });
