import type { TradeLog } from '../../engine/report/trades';
import type { Condition } from '../../engine/strategy';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { tradeAt } from '../../engine/report/trades';
import { formatDate, formatDateSpan, formatUtc } from '../../format/dates';
import { formatCount, formatSignedPercent } from '../../format/numbers';
import { formatExitReason } from '../../format/rule';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Pnl } from '../shared/Pnl';

interface TradeRowProps {
  log: TradeLog;
  index: number;
  sell: readonly Condition[];
  onOpen(index: number): void;
}

function when(entry: number, exit: number): string {
  if (formatDate(entry) !== formatDate(exit)) return formatDateSpan(entry, exit, '→');
  return `${formatDate(entry)}, ${formatUtc(entry, 'HH:mm')} → ${formatUtc(exit, 'HH:mm')}`;
}

export const TradeRow = memo(function TradeRow({ log, index, sell, onOpen }: TradeRowProps) {
  const trade = tradeAt(log, index);
  return (
    <Row
      quiet
      chevron
      before={
        <Text variant="small" figures style={styles.number}>
          {index + 1}
        </Text>
      }
      title={when(trade.entryTime, trade.exitTime)}
      detail={`${formatExitReason(sell, trade.exitRow)} · ${formatCount(trade.barsHeld, 'bar')}`}
      after={
        <View style={styles.outcome}>
          <Pnl usd={trade.pnl} />
          <Text variant="small" figures>
            {formatSignedPercent(trade.pnlPct)}
          </Text>
        </View>
      }
      onPress={() => onOpen(index)}
    />
  );
});

const styles = StyleSheet.create({ number: { minWidth: 16 }, outcome: { alignItems: 'flex-end' } });
