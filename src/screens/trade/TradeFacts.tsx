import type { Trade } from '../../engine/report/trades';
import type { Strategy } from '../../engine/strategy';
import type { Topic } from '../../learn/topics';

import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { CONDITIONS, describeCondition } from '../../engine/conditions';
import { formatDateTime } from '../../format/dates';
import { formatPrice } from '../../format/money';
import { Caption } from '../../ui/Caption';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { InfoButton, useExplain } from '../shared/Info';
import { Pnl } from '../shared/Pnl';
import { tradeNotes } from './tradeNotes';
import { WhyBought } from './WhyBought';

/** All that was saved of one trade. None of it needs the candles. */
export function TradeFacts({ trade, strategy: { buy, sell } }: { trade: Trade; strategy: Strategy }) {
  const explain = useExplain();
  const trigger = trade.exitRow === null ? null : sell[trade.exitRow];

  const moment = (topic: Topic, title: string, time: number, price: number) => (
    <Row
      quiet
      title={title}
      detail={formatDateTime(time)}
      after={
        <View style={styles.price}>
          <Text variant="label" figures>
            {formatPrice(price)}
          </Text>
          {topic !== 'fill' && <Pnl variant="small" usd={(price - trade.entryPrice) * trade.qty} />}
        </View>
      }
      onPress={() => explain(topic)}
    />
  );

  return (
    <>
      {moment('fill', 'Bought', trade.entryTime, trade.entryPrice)}
      {moment('fill', trade.open ? 'Valued at the last close' : 'Sold', trade.exitTime, trade.exitPrice)}
      {tradeNotes(trade, sell).map(({ topic, title, message }) => (
        <Notice
          key={title}
          tone="info"
          title={title}
          message={message}
          corner={<InfoButton topic={topic} about={title} />}
          style={layout.card}
        />
      ))}
      <WhyBought trade={trade} buy={buy} />
      {trigger && (
        <>
          <Caption title="Why it sold" color="sell">
            <Text variant="small">At a close of {formatPrice(trade.sellClose)}</Text>
          </Caption>
          <Divider bold />
          <Row
            quiet
            title={describeCondition(trigger)}
            detail={CONDITIONS[trigger.type].summary}
            onPress={() => explain(trigger.type)}
          />
        </>
      )}
      <Caption title="While it was held" />
      <Divider bold />
      {moment('bestAndWorstMoment', 'Best moment', trade.bestTime, trade.bestPrice)}
      {moment('bestAndWorstMoment', 'Worst moment', trade.worstTime, trade.worstPrice)}
    </>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'flex-end' } });
