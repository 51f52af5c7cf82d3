// What every export says about its run. Notes and tags are private, so nothing here reads them.
import type { Money } from '../format/money';
import type { Run } from '../storage/run';

import { formatSpanOf } from '../format/dates';
import { USD } from '../format/money';
import { originWarning } from '../format/overfit';
import { formatChain, formatSizing } from '../format/rule';
import { headlineStats } from '../format/stats';
import { tidyLine } from '../format/text';
import { RESULT_DISCLAIMER } from '../learn/disclaimer';

export const OVERFIT_TITLE = 'Optimized, so it may be overfit';

const SLUG_LENGTH = 40;

/** Control and direction marks, which could end a comment or disguise code, and halves of an emoji, which UTF-8 lacks. */
const UNPRINTABLE = /[^ -~\u00a0-\u2029\u202f-\u2065\u206a-\ud7ff\ue000-\u{10ffff}]/gu;

const FILE_ENDINGS = {
  trades: 'trades.csv',
  chart: 'chart.html',
  python: 'indicators.py',
  candles: 'candles.csv',
  card: 'result.png',
};

/** The run's name as one line that is safe in any file. */
export function titleOf(run: Run): string {
  return tidyLine(run.name.replace(UNPRINTABLE, ' '));
}

/**
 * ASCII letters, digits and underscores only: iOS Mail names an attachment by its percent-encoded address, and Python
 * can import a file with such a name.
 */
export function fileName(run: Run, kind: keyof typeof FILE_ENDINGS): string {
  const letters = run.name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const slug = letters.replace(/[^a-z0-9]+/g, '_').slice(0, SLUG_LENGTH);
  const lastDay = run.dataEnd.slice(0, 10).replace(/-/g, '');
  return `hindcast_${slug}_${lastDay}_${FILE_ENDINGS[kind]}`.replace(/_+/g, '_');
}

/** "BTC/USD · 4h · 2 Jan 2025 – 1 Jan 2027". */
export function scopeOf(run: Run): string {
  return `BTC/USD · ${run.strategy.timeframe} · ${formatSpanOf(run)}`;
}

export function pnlCaption({ strategy }: Run): string {
  return `Total P/L on ${formatSizing(strategy)} a trade`;
}

/** The overfit warning as one paragraph, or null for a rule that did not come from a search. */
export function warningOf({ origin }: Run, money = USD): string | null {
  return origin && `${OVERFIT_TITLE}. ${originWarning(origin, money)}`;
}

/** The result as plain text, for a mail or the share sheet. */
export function summaryOf(run: Run, money: Money): { subject: string; body: string } {
  const paragraphs = [
    [titleOf(run), `Hindcast backtest · ${scopeOf(run)}`],
    [
      `${pnlCaption(run)}: ${money.pnl(run.metrics.totalPnl)}`,
      `Buy and hold: ${money.pnl(run.checks.buyHoldPnl)}`,
      headlineStats(run.metrics)
        .map(({ label, value }) => `${label} ${value}`)
        .join(' · '),
    ],
    [`Buy when: ${formatChain(run.strategy.buy)}`, `Sell when: ${formatChain(run.strategy.sell)}`],
  ].map((lines) => lines.join('\n'));
  return {
    subject: `Hindcast backtest: ${titleOf(run)}`,
    body: [...paragraphs, warningOf(run, money), RESULT_DISCLAIMER].filter(Boolean).join('\n\n'),
  };
}
