import type { AdviceCode } from '../../engine/advice';
import type { Firing } from '../../engine/report/firing';
import type { Change, Suggestion } from '../../engine/suggestions';
import type { Money } from '../../format/money';
import type { Run } from '../../storage/run';

import { ADVICE_SEVERITY, ENOUGH_TRADES } from '../../engine/advice';
import { CONDITIONS } from '../../engine/conditions';
import {
  addStop,
  addTrendFilter,
  lengthenPeriod,
  lengthenTimeframe,
  shortenTimeframe,
  suggest,
  tightenStop,
} from '../../engine/suggestions';
import { formatCount, formatPercent } from '../../format/numbers';
import { originWarning } from '../../format/overfit';
import { whyNeverBought, whyNeverSold } from './whyIdle';

export interface AdviceItem {
  code: AdviceCode;
  severity: 'info' | 'warn';
  title: string;
  message: string;
  suggestion: Suggestion | null;
}

interface Facts extends Run {
  money: Money;
  /** Absent until the run's detail has been read. */
  firing: Firing | undefined;
}

/** A common fee per side at a low-cost exchange. */
const EXAMPLE_FEE_PCT = 0.1;

const feesOn = ({ figures }: Run) => (figures.turnover * EXAMPLE_FEE_PCT) / 100;

const WORDING: Record<AdviceCode, (facts: Facts) => { title: string; message: string; changes: Change[] }> = {
  overfit: ({ origin, money }) => ({
    title: 'Optimized: it may be overfit',
    message: `${origin ? originWarning(origin, money) : ''} Star it, and Re-run it in a few weeks on prices that nobody has seen yet.`,
    changes: [],
  }),

  noTrades: ({ strategy, firing }) => ({ title: 'The rule never bought', ...whyNeverBought(strategy, firing) }),

  fewTrades: ({ metrics: { trades }, figures, strategy, firing }) => {
    const title = 'Few trades';
    const message = `With ${formatCount(trades, 'trade')}, the result is mostly chance. Aim for ${ENOUGH_TRADES} at the very least.`;
    if (trades === 0)
      return { title, message: `A rule needs at least ${ENOUGH_TRADES} trades to be judged.`, changes: [] };
    const hasSold = figures.byExit.some(({ exitRow }) => exitRow !== null);
    const stuck = hasSold || !firing ? null : whyNeverSold(strategy, firing);
    const changes = [...(stuck?.changes ?? []), lengthenPeriod, shortenTimeframe];
    return { title, message: stuck ? `${message} ${stuck.message}` : message, changes };
  },

  noStopLoss: ({ strategy, figures: { worstTrade }, metrics, money }) => {
    const stop = strategy.sell.find((row) => CONDITIONS[row.type].limitsLoss);
    const cause = stop
      ? `${CONDITIONS[stop.type].label} is joined by AND, so it cannot sell by itself.`
      : 'Nothing in this rule limits how much one trade can lose.';
    const seen =
      worstTrade !== null && worstTrade < 0
        ? ` The worst one here lost ${money.amount(worstTrade, 'brief')}, and the next could lose more.`
        : metrics.trades > 0
          ? ` None ended in a loss here, but P/L fell by as much as ${money.amount(metrics.maxDrawdown, 'brief')} on the way.`
          : '';
    return { title: 'No stop-loss', message: cause + seen, changes: [addStop] };
  },

  deepDrawdown: ({ metrics, money }) => ({
    title: 'Deep drawdown',
    message: `At its worst, ${formatPercent(metrics.maxDrawdownPct, 1)} of the money at stake was gone. The largest fall from a peak was ${money.amount(metrics.maxDrawdown, 'brief')}. Most people give up before that.`,
    changes: [addTrendFilter, addStop, tightenStop],
  }),

  lowWinRate: ({ metrics, figures, strategy }) => ({
    title: 'Low win rate',
    message: `${formatPercent(metrics.winRate, 1)} of trades won, and the longest losing streak was ${figures.longestLosingStreak}. ${
      addTrendFilter(strategy, 0)
        ? 'A trend filter buys only while the price is above its long average, which can skip some false starts.'
        : 'It already has a trend filter; a longer one, or longer candles, may skip more false starts.'
    }`,
    changes: [addTrendFilter, lengthenTimeframe],
  }),

  lostMoney: (facts) => ({
    title: 'This rule lost money',
    message: `It lost ${facts.money.amount(facts.metrics.totalPnl, 'brief')} in ${formatCount(facts.metrics.trades, 'trade')}, and fees of ${EXAMPLE_FEE_PCT}% a side would add about ${facts.money.amount(feesOn(facts), 'brief')} to that. Change one thing at a time: enough changes will fit any past.`,
    changes: [addTrendFilter, lengthenTimeframe, lengthenPeriod],
  }),

  feesEatProfit: (facts) => {
    const share = (100 * feesOn(facts)) / facts.metrics.totalPnl;
    return {
      title: `Fees would take ${share >= 100 ? 'all' : formatPercent(share)} of this`,
      message: `At ${EXAMPLE_FEE_PCT}% a side, ${formatCount(facts.metrics.trades, 'trade')} of this size would cost about ${facts.money.amount(feesOn(facts), 'brief')}. Fewer, longer trades pay less.`,
      changes: [lengthenTimeframe, addTrendFilter],
    };
  },
};

/** A run's stored advice codes in words, with its own numbers and, where there is one, a change to try. */
export function adviceItems(run: Run, firing: Firing | undefined, money: Money, now: number): AdviceItem[] {
  return run.advice.map((code) => {
    const { changes, ...words } = WORDING[code]({ ...run, firing, money });
    return { code, severity: ADVICE_SEVERITY[code], ...words, suggestion: suggest(run.strategy, now, changes) };
  });
}
