import type { Money } from '../../format/money';
import type { Topic } from '../../learn/topics';
import type { Run } from '../../storage/run';

import { ENOUGH_TRADES, FEE_CAUTION_PCT } from '../../engine/advice';
import { limitsLosses } from '../../engine/chain';
import { CONVINCING_TIMING_RANK, holdSizingOf } from '../../engine/report/checks';
import { HALF_A_CENT } from '../../format/money';
import { formatNumber } from '../../format/numbers';
import { formatFee, formatSizing } from '../../format/rule';

export interface RealityCheck {
  topic: Topic;
  verdict: 'good' | 'caution' | 'neutral';
  title: string;
  detail: string;
  value: string;
  /** The amount behind `value`, where it is one. */
  amount?: number;
}

const NO_VALUE = '';

function againstHolding({ metrics, checks, figures, strategy }: Run, money: Money): RealityCheck {
  const amount = metrics.totalPnl - checks.buyHoldPnl;
  const leads = [amount, metrics.totalPnl - checks.alwaysInPnl];
  const size = formatSizing(holdSizingOf(strategy, figures.mostPositions));
  const check = {
    topic: 'buyHoldPnl',
    detail: `${size} bought on the first day and kept`,
    value: money.pnl(amount, 'brief'),
    amount,
  } as const;
  if (leads.every((lead) => lead > HALF_A_CENT)) {
    if (metrics.totalPnl > 0) return { ...check, verdict: 'good', title: 'Ahead of buy and hold' };
    const detail =
      metrics.trades === 0
        ? 'Only because it never bought while the price fell'
        : 'Only because holding lost even more';
    return { ...check, verdict: 'neutral', title: 'Ahead of buy and hold', detail };
  }
  if (leads.every((lead) => lead < -HALF_A_CENT)) return { ...check, verdict: 'caution', title: 'Behind buy and hold' };
  if (leads.every((lead) => Math.abs(lead) <= HALF_A_CENT))
    return { ...check, verdict: 'neutral', title: 'Level with buy and hold' };
  return {
    topic: 'alwaysInPnl',
    verdict: 'neutral',
    title: 'No clear answer against holding',
    detail: `Holding made ${money.pnl(checks.buyHoldPnl, 'brief')}, but holding compounds and this rule does not. Without compounding it made ${money.pnl(checks.alwaysInPnl, 'brief')}. The rule is in between.`,
    value: NO_VALUE,
  };
}

function fees({ checks: { breakEvenFeePct: fee } }: Run): RealityCheck {
  const topic = 'breakEvenFeePct';
  if (fee === null) {
    return {
      topic,
      verdict: 'caution',
      title: 'No profit to pay fees from',
      detail: 'Any fee would make it worse',
      value: NO_VALUE,
    };
  }
  const check = { topic, detail: 'The fee per side that leaves no profit', value: formatFee(fee) } as const;
  return fee < FEE_CAUTION_PCT
    ? { ...check, verdict: 'caution', title: 'Fees could erase it' }
    : { ...check, verdict: 'good', title: 'It had room for ordinary fees' };
}

function timing({ checks: { timingRank: rank }, origin }: Run): RealityCheck {
  const check = { topic: 'timingRank', value: NO_VALUE } as const;
  if (origin) {
    return {
      ...check,
      verdict: 'caution',
      title: 'Its timing is no evidence',
      detail: 'A search picks whatever happened to be well timed',
    };
  }
  if (rank === null) {
    return {
      ...check,
      verdict: 'neutral',
      title: 'Too little to test the timing',
      detail: `That takes ${ENOUGH_TRADES} trades and 200 candles`,
    };
  }
  const value = `${Math.floor(rank)} of 100`;
  return rank < CONVINCING_TIMING_RANK
    ? {
        ...check,
        value,
        verdict: 'caution',
        title: 'The timing could be luck',
        detail: `Shifted timings beaten; ${CONVINCING_TIMING_RANK} would stand out`,
      }
    : {
        ...check,
        value,
        verdict: 'good',
        title: 'The timing stood out here',
        detail: 'Shifted timings beaten. Try enough rules and one will',
      };
}

function bestThree({ metrics, figures }: Run, money: Money): RealityCheck {
  const amount = figures.pnlWithoutBestThree;
  const check = {
    topic: 'pnlWithoutBestThree',
    detail: 'P/L without the best three',
    value: money.pnl(amount, 'brief'),
    amount,
  } as const;
  if (amount > 0) return { ...check, verdict: 'good', title: 'More than three lucky trades' };
  if (metrics.totalPnl <= 0) return { ...check, verdict: 'caution', title: 'No profit even with its best trades' };
  return {
    ...check,
    verdict: 'caution',
    title: `Rests on ${['one trade', 'two trades'][figures.wins - 1] ?? 'three trades'}`,
  };
}

function realStops({ figures: { winnersPastStop, wins } }: Run): RealityCheck {
  const check = {
    topic: 'winnersPastStop',
    value: `${formatNumber(winnersPastStop)} of ${formatNumber(wins)}`,
  } as const;
  return winnersPastStop > 0
    ? {
        ...check,
        verdict: 'caution',
        title: 'A real stop would have cut winners',
        detail: 'Their low passed through the stop between closes',
      }
    : {
        ...check,
        verdict: 'good',
        title: 'No winner slipped past its stop',
        detail: 'Winners whose low passed through the stop',
      };
}

/** Whether a result deserves belief. Nothing is "good" about a run that made no money. */
export function realityChecks(run: Run, money: Money): RealityCheck[] {
  const { metrics, figures, strategy } = run;
  const checks = [againstHolding(run, money)];
  if (metrics.trades > 0) checks.push(fees(run), timing(run), bestThree(run, money));
  if (figures.winnersPastStop > 0 || (figures.wins > 0 && limitsLosses(strategy.sell))) checks.push(realStops(run));
  if (metrics.totalPnl > HALF_A_CENT) return checks;
  return checks.map((check) => (check.verdict === 'good' ? { ...check, verdict: 'neutral' } : check));
}
