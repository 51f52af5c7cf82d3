import type { PeriodChoice } from '../engine/periods';
import type { Condition, Sizing } from '../engine/strategy';

import { foldChain, positionCap, testsOf } from '../engine/chain';
import { describeCondition } from '../engine/conditions';
import { PERIODS, resolveRange } from '../engine/periods';
import { DAY_MS, TIMEFRAMES } from '../engine/timeframes';
import { formatDateSpan } from './dates';
import { formatCount, formatNumber, formatPercent, formatPlain } from './numbers';

/** One side of a rule in words, with brackets where AND and OR are mixed: "(A OR B) AND C". */
export function formatChain(
  rows: readonly Condition[],
  nameOf: (row: Condition) => string = describeCondition,
): string {
  const tests = testsOf(rows);
  if (tests.length === 0) return '';
  const joinWith = (join: string) => (left: { text: string; join?: string }, right: { text: string }) => ({
    text: `${left.join && left.join !== join ? `(${left.text})` : left.text} ${join} ${right.text}`,
    join,
  });
  const { text } = foldChain(tests, (row) => ({ text: nameOf(row) }), { AND: joinWith('AND'), OR: joinWith('OR') });
  const cap = positionCap(rows);
  return cap > 1 ? `${text}; up to ${cap} positions at once` : text;
}

/** "$1,000" or "0.01 BTC". */
export function formatSizing({ sizingMode, sizingValue }: Sizing): string {
  if (sizingMode === 'quantity') return `${formatPlain(sizingValue)} BTC`;
  return `$${formatNumber(sizingValue, Number.isInteger(sizingValue) ? 0 : 2)}`;
}

/** "2 years", or the custom dates. */
export function formatPeriod({ period, customStart, customEnd }: PeriodChoice): string {
  if (period !== 'custom') return PERIODS[period].label;
  return customStart && customEnd ? formatDateSpan(Date.parse(customStart), Date.parse(customEnd)) : 'Custom dates';
}

/** A run's timeframe and length in brief: "4h · 2 years". Custom dates, and a period cut short, are counted in days. */
export function formatRange({
  strategy,
  dataStart,
  dataEnd,
}: {
  strategy: PeriodChoice;
  dataStart: string;
  dataEnd: string;
}): string {
  const { timeframe, period } = strategy;
  const [from, to] = [Date.parse(dataStart), Date.parse(dataEnd) + TIMEFRAMES[timeframe].stepMs];
  const isWhole = period !== 'custom' && from - resolveRange(strategy, to).from < DAY_MS;
  return `${timeframe} · ${isWhole ? PERIODS[period].label : formatCount(Math.ceil((to - from) / DAY_MS), 'day')}`;
}

/** What closed a trade, from its `exitRow`. */
export function formatExitReason(sell: readonly Condition[], exitRow: number | null): string {
  return exitRow === null ? 'Still open' : describeCondition(sell[exitRow]);
}

export function formatProfitFactor(profitFactor: number | null): string {
  return profitFactor === null ? 'No losses' : formatNumber(profitFactor, 2);
}

/** Rounded down, so that a break-even fee just under a threshold never reads as the threshold. */
export function formatFee(percent: number): string {
  return percent < 0.01 ? '<0.01%' : formatPercent(Math.floor(percent * 100) / 100, 2);
}
