import type { Trade } from '../../engine/report/trades';
import type { Condition } from '../../engine/strategy';
import type { Topic } from '../../learn/topics';

import { CONDITIONS } from '../../engine/conditions';
import { formatPrice } from '../../format/money';
import { formatSignedPercent } from '../../format/numbers';

export interface TradeNote {
  topic: Topic;
  title: string;
  message: string;
}

/** What would puzzle a beginner about one trade. */
export function tradeNotes(trade: Trade, sell: readonly Condition[]): TradeNote[] {
  const { stopPrice, exitRow, entryPrice, exitPrice, sellClose } = trade;
  const at = (price: number) => `${formatPrice(price)} (${formatSignedPercent(100 * (price / entryPrice - 1))})`;
  const notes: TradeNote[] = [];
  if (trade.open) {
    notes.push({
      topic: 'fill',
      title: 'Still open',
      message:
        'The prices ran out before it was sold, so it is valued at the last close. It could still end better or worse.',
    });
  }
  if (stopPrice !== null && exitRow !== null && trade.pnl < 0 && stopPrice - exitPrice >= 0.01) {
    notes.push({
      topic: 'fill',
      title: 'It lost more than its stop',
      message: `${CONDITIONS[sell[exitRow].type].label} stood at ${at(stopPrice)}. Stops are judged only when a candle closes, and this one closed at ${formatPrice(sellClose)}. The sale filled at the next open: ${at(exitPrice)}.`,
    });
  }
  if (trade.passedStop) {
    notes.push({
      topic: 'winnersPastStop',
      title: 'A real stop order would have sold earlier',
      message:
        'Within a candle the price dipped through the stop, then closed above it. This test looks only at closes, so the trade went on.',
    });
  }
  return notes;
}
