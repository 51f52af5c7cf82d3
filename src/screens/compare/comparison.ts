import type { Money } from '../../format/money';
import type { Topic } from '../../learn/topics';
import type { Run } from '../../storage/run';

import { TIMEFRAMES } from '../../engine/timeframes';
import { formatDateTime, formatSpanOf } from '../../format/dates';
import { formatNumber, formatPercent } from '../../format/numbers';
import { formatChain, formatFee, formatProfitFactor, formatSizing } from '../../format/rule';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 4;
export const LETTERS = 'ABCD';

interface Measure {
  topic: Topic;
  label: string;
  of(run: Run): number | null;
  show(value: number, money: Money): string;
  /** 1 where more is better, -1 where less is, and 0 where neither is. */
  better: number;
}

const amount = (usd: number, money: Money) => money.pnl(usd, 'brief');
const percent = (value: number) => formatPercent(value, 1);

const MEASURES: Measure[] = [
  { topic: 'totalPnl', label: 'Total P/L', of: (run) => run.metrics.totalPnl, show: amount, better: 1 },
  { topic: 'buyHoldPnl', label: 'Buy and hold', of: (run) => run.checks.buyHoldPnl, show: amount, better: 0 },
  {
    topic: 'score',
    label: 'Score',
    of: (run) => run.metrics.score,
    show: (score) => formatNumber(score, 1),
    better: 1,
  },
  {
    topic: 'trades',
    label: 'Trades',
    of: (run) => run.metrics.trades,
    show: (count) => formatNumber(count),
    better: 0,
  },
  { topic: 'winRate', label: 'Win rate', of: ifTraded((run) => run.metrics.winRate), show: percent, better: 1 },
  {
    topic: 'maxDrawdownPct',
    label: 'Max drawdown',
    of: ifTraded((run) => run.metrics.maxDrawdownPct),
    show: percent,
    better: -1,
  },
  {
    topic: 'profitFactor',
    label: 'Profit factor',
    of: ifTraded((run) => run.metrics.profitFactor ?? Infinity),
    show: (factor) => formatProfitFactor(factor === Infinity ? null : factor),
    better: 1,
  },
  { topic: 'worstTrade', label: 'Worst trade', of: (run) => run.figures.worstTrade, show: amount, better: 1 },
  {
    topic: 'pnlWithoutBestThree',
    label: 'Without best three',
    of: ifTraded((run) => run.figures.pnlWithoutBestThree),
    show: amount,
    better: 1,
  },
  {
    topic: 'breakEvenFeePct',
    label: 'Break-even fee',
    of: (run) => run.checks.breakEvenFeePct,
    show: formatFee,
    better: 1,
  },
  {
    topic: 'timeInMarketPct',
    label: 'Time in the market',
    of: (run) => run.figures.timeInMarketPct,
    show: percent,
    better: 0,
  },
];

/** A run that never traded must not win on a drawdown of nothing. */
function ifTraded(of: (run: Run) => number) {
  return (run: Run) => (run.metrics.trades > 0 ? of(run) : null);
}

/** The metrics table. Cells that read the same are all best or none is, and a row that reads the same throughout has none. */
export function metricRows(runs: readonly Run[], money: Money) {
  return MEASURES.map(({ topic, label, of, show, better }) => {
    const values = runs.map(of);
    const texts = values.map((value) => (value === null ? '–' : show(value, money)));
    const merits = values.map((value) => (value === null ? -Infinity : value * better));
    const best = better !== 0 && new Set(texts).size > 1 ? texts[merits.indexOf(Math.max(...merits))] : null;
    return { topic, label, cells: texts.map((text) => ({ text, isBest: text === best })) };
  });
}

function datesOf(runs: readonly Run[]): string[] {
  const days = runs.map(formatSpanOf);
  const times = runs.map((run) =>
    [run.dataStart, run.dataEnd].map((time) => formatDateTime(Date.parse(time))).join(' – '),
  );
  return new Set(times).size > new Set(days).size ? times : days;
}

/** Each part of the runs' set-up, as each run has it. `isGround` marks those that must match for a fair comparison. */
export function ruleParts(runs: readonly Run[]) {
  return [
    { label: 'Buy', isGround: false, texts: runs.map((run) => formatChain(run.strategy.buy)) },
    { label: 'Sell', isGround: false, texts: runs.map((run) => formatChain(run.strategy.sell)) },
    { label: 'Dates', isGround: true, texts: datesOf(runs) },
    { label: 'Timeframe', isGround: true, texts: runs.map((run) => TIMEFRAMES[run.strategy.timeframe].label) },
    { label: 'Trade size', isGround: true, texts: runs.map((run) => formatSizing(run.strategy)) },
  ].map((part) => ({ ...part, differs: new Set(part.texts).size > 1 }));
}
