import type { Run, SinceParent } from '../../storage/run';

import { faArrowTurnUp } from '@fortawesome/free-solid-svg-icons/faArrowTurnUp';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useStore } from '@nanostores/react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatDate, formatDateTime } from '../../format/dates';
import { formatCount, formatNumber } from '../../format/numbers';
import { useApp, useMoney } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { layout } from '../../ui/Frame';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { GUTTER, pnlColor } from '../../ui/theme';
import { InfoStat } from '../shared/Info';

function whatIsNew({ candles, unseenCandles, includesParent }: SinceParent, isStale: boolean): string {
  if (candles === 0) {
    return isStale
      ? 'No new candle could be loaded, so nothing has changed. Try again with a connection.'
      : 'No new candle has closed since the original run, so nothing has changed. Come back later.';
  }
  const scope = includesParent ? '' : ' This run covers only that time.';
  if (unseenCandles === 0) {
    return `${formatCount(candles, 'more candle')}, but all from before the original was saved, so they could have shaped the rule.${scope}`;
  }
  const which =
    unseenCandles === candles
      ? formatCount(candles, 'new candle')
      : `Of ${formatNumber(candles)} more candles, ${formatNumber(unseenCandles)}`;
  return `${which} closed after the original was saved: the one test on prices that nobody had seen.${scope}`;
}

function SinceFigures({ since, isStale }: { since: SinceParent; isStale: boolean }) {
  const money = useMoney();
  return (
    <View role="group" aria-label="Since the original run">
      <Caption title="Since the original run">
        <Text variant="small">{formatDateTime(since.from)}</Text>
      </Caption>
      <View style={styles.body}>
        <View style={layout.spread}>
          <InfoStat
            topic="rerun"
            label="P/L change"
            value={money.pnl(since.pnlChange)}
            color={pnlColor(since.pnlChange)}
          />
          <InfoStat topic="rerun" label="New trades" value={formatNumber(since.trades)} />
          <InfoStat
            topic="buyHoldPnl"
            label="Buy and hold"
            value={money.pnl(since.buyHoldPnl)}
            color={pnlColor(since.buyHoldPnl)}
          />
        </View>
        <Text variant="small" color="body">
          {whatIsNew(since, isStale)}
        </Text>
      </View>
      <Divider bold />
    </View>
  );
}

/** What changed since a re-run's parent, and the links from child to parent and back. */
export function RerunSection({ run, onOpenRun }: { run: Run; onOpenRun(id: string): void }) {
  const money = useMoney();
  const runs = useStore(useApp().history.$all);
  const parent = runs.find(({ id }) => id === run.parentRunId);
  const since = run.sinceParent;
  return (
    <>
      {since && <SinceFigures since={since} isStale={run.pricesFrom === 'staleCache'} />}
      {since && (
        <Row
          quiet
          before={<Icon icon={faArrowTurnUp} size={13} />}
          title={`Original: ${parent?.name ?? since.parentName}`}
          detail={parent ? undefined : 'No longer in History'}
          chevron={parent !== undefined}
          onPress={parent && (() => onOpenRun(parent.id))}
        />
      )}
      {runs
        .filter(({ parentRunId }) => parentRunId === run.id)
        .map(({ id, dataEnd, sinceParent }) => (
          <Row
            key={id}
            quiet
            before={<Icon icon={faRotateRight} size={13} />}
            title={`Re-run to ${formatDate(Date.parse(dataEnd))}`}
            after={
              sinceParent && (
                <Text figures color={pnlColor(sinceParent.pnlChange)}>
                  {money.pnl(sinceParent.pnlChange)} since
                </Text>
              )
            }
            chevron
            onPress={() => onOpenRun(id)}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: GUTTER, paddingBottom: 12, marginTop: -6, gap: 4 },
});
