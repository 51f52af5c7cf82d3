import type { ConditionType } from './conditions';
import type { Condition, Params, Side, Strategy } from './strategy';

import { limitsLosses, testsOf } from './chain';
import { CONDITIONS, describeCondition, initialParams } from './conditions';
import { withoutRow, withRow, withValues } from './edit';
import { isPeriodAllowed, nearestAllowedPeriod, PERIOD_IDS, periodProblems, PERIODS, resolveRange } from './periods';
import { MAX_ROWS, paramKey } from './strategy';
import { HOUR_MS, TIMEFRAME_IDS, TIMEFRAMES } from './timeframes';
import { ruleProblems } from './validate';

/** A change to try next. `label` says all that it does. */
export interface Suggestion {
  label: string;
  strategy: Strategy;
}

/** Gives null where the change does not apply. */
export type Change = (strategy: Strategy, now: number) => Suggestion | null;

const PERIOD_GROWTH = 2.4;
const TIGHTER = 0.7;

/** The first of `changes` that applies and leaves a rule that can run. */
export function suggest(strategy: Strategy, now: number, changes: readonly Change[]): Suggestion | null {
  const canRun = (next: Suggestion | null) =>
    next !== null && ruleProblems(next.strategy).length + periodProblems(next.strategy, now).length === 0;
  return changes.map((change) => change(strategy, now)).find(canRun) ?? null;
}

/** Adds a last row. In a full block it takes the place of the last test. */
function append(strategy: Strategy, side: Side, type: ConditionType, params: Params, what: string): Suggestion {
  const replaced = strategy[side].length >= MAX_ROWS ? testsOf(strategy[side]).pop() : undefined;
  const rows = replaced ? withoutRow(strategy[side], replaced.id) : strategy[side];
  return {
    label: replaced ? `Replace ${CONDITIONS[replaced.type].label} with ${what}` : `Add ${what}`,
    strategy: { ...strategy, [side]: withRow(rows, side, type, params) },
  };
}

export const addStop: Change = (strategy) => {
  const { sell, timeframe } = strategy;
  if (limitsLosses(sell)) return null;
  const blocked = sell.find((row) => CONDITIONS[row.type].limitsLoss);
  if (blocked) {
    const freed = withRow(withoutRow(sell, blocked.id), 'sell', blocked.type, blocked.params, 'OR');
    return { label: `Let ${CONDITIONS[blocked.type].label} sell by itself`, strategy: { ...strategy, sell: freed } };
  }
  const percent = TIMEFRAMES[timeframe].stepMs < HOUR_MS ? 2 : 5;
  return append(strategy, 'sell', 'stopLoss', { percent }, `a ${percent}% stop-loss`);
};

export const tightenStop: Change = (strategy) => {
  const distanceOf = (row: Condition) => ['percent', 'multiplier', 'trail'].find((name) => name in row.params) ?? '';
  const stop = strategy.sell.find((row) => CONDITIONS[row.type].limitsLoss);
  if (!stop) return null;
  const name = distanceOf(stop);
  const value = Number((stop.params[name] * TIGHTER).toPrecision(2));
  const { label, params } = CONDITIONS[stop.type];
  return {
    label: `Tighten ${label} to ${value}${params[name].unit}`,
    strategy: withValues(strategy, { [paramKey(stop.id, name)]: value }),
  };
};

export const addTrendFilter: Change = (strategy) =>
  strategy.buy.some((row) => row.type === 'closeAboveEma')
    ? null
    : append(strategy, 'buy', 'closeAboveEma', {}, 'a trend filter');

export const lengthenPeriod: Change = (strategy, now) => {
  const spanOf = (period: Strategy['period']) => {
    const { from, to } = resolveRange({ ...strategy, period }, now);
    return to - from;
  };
  const span = spanOf(strategy.period);
  const longer = PERIOD_IDS.filter((id) => spanOf(id) > span && isPeriodAllowed(id, strategy.timeframe, now));
  const period = longer.find((id) => spanOf(id) >= span * PERIOD_GROWTH) ?? longer.pop();
  if (!period) return null;
  return {
    label: `Test the last ${PERIODS[period].label}`,
    strategy: { ...strategy, period, customStart: null, customEnd: null },
  };
};

function shiftTimeframe(steps: number): Change {
  return (strategy, now) => {
    const place = TIMEFRAME_IDS.indexOf(strategy.timeframe) + steps;
    const timeframe = TIMEFRAME_IDS[Math.max(0, Math.min(TIMEFRAME_IDS.length - 1, place))];
    if (timeframe === strategy.timeframe) return null;
    const period = strategy.period === 'custom' ? 'custom' : nearestAllowedPeriod(strategy.period, timeframe, now);
    const over = period === strategy.period || period === 'custom' ? '' : ` over ${PERIODS[period].label}`;
    return { label: `Try ${timeframe} candles${over}`, strategy: { ...strategy, timeframe, period } };
  };
}

export const shortenTimeframe = shiftTimeframe(-2);
export const lengthenTimeframe = shiftTimeframe(2);

export function joinWithOr(side: Side): Change {
  return (strategy) => {
    if (
      !testsOf(strategy[side])
        .slice(0, -1)
        .some((row) => row.join === 'AND')
    )
      return null;
    const rows = strategy[side].map((row) => ({ ...row, join: row.join && 'OR' }));
    return { label: `Join the ${side} conditions with OR`, strategy: { ...strategy, [side]: rows } };
  };
}

/** For a buy row that was never true: its usual values or, failing that, its removal. */
export function loosen(row: Condition): Change {
  return (strategy) => {
    const usual = { ...row, params: initialParams(row.type) };
    const isUsual = describeCondition(usual) === describeCondition(row);
    const buy = isUsual
      ? withoutRow(strategy.buy, row.id)
      : strategy.buy.map((other) => (other === row ? usual : other));
    return {
      label: isUsual ? `Remove ${CONDITIONS[row.type].label}` : `Try ${describeCondition(usual)}`,
      strategy: { ...strategy, buy },
    };
  };
}
