import type { Problem, Strategy } from './strategy';
import type { Timeframe } from './timeframes';

import moment from 'moment';

import { DAY_MS, floorToCandle, TIMEFRAMES } from './timeframes';

export const MAX_CANDLES = 200_000;
const MIN_CANDLES = 20;
export const TOO_MANY_CANDLES = 'Choose a shorter period or longer timeframe.';

export const PERIODS = {
  '1d': { label: '1 day', count: 1, unit: 'days' },
  '3d': { label: '3 days', count: 3, unit: 'days' },
  '1w': { label: '1 week', count: 1, unit: 'weeks' },
  '1mo': { label: '1 month', count: 1, unit: 'months' },
  '3mo': { label: '3 months', count: 3, unit: 'months' },
  '6mo': { label: '6 months', count: 6, unit: 'months' },
  '1y': { label: '1 year', count: 1, unit: 'years' },
  '2y': { label: '2 years', count: 2, unit: 'years' },
  '3y': { label: '3 years', count: 3, unit: 'years' },
  '5y': { label: '5 years', count: 5, unit: 'years' },
  '10y': { label: '10 years', count: 10, unit: 'years' },
} as const;

export type RollingPeriod = keyof typeof PERIODS;
export type Period = RollingPeriod | 'custom';

export const PERIOD_IDS = Object.keys(PERIODS) as RollingPeriod[];

/** The candles that open from `from` up to, not including, `to`, in Unix milliseconds. */
export interface TimeRange {
  from: number;
  to: number;
}

export type PeriodChoice = Pick<Strategy, 'timeframe' | 'period' | 'customStart' | 'customEnd'>;

/** Midnight UTC of a `YYYY-MM-DD` date; NaN for anything else. */
function startOfDay(date: string | null): number {
  return moment.utc(date, 'YYYY-MM-DD', true).valueOf();
}

function rollingRange(period: RollingPeriod, timeframe: Timeframe, now: number): TimeRange {
  const { count, unit } = PERIODS[period];
  const to = floorToCandle(now, timeframe);
  return { from: moment.utc(to).subtract(count, unit).valueOf(), to };
}

/** The closed candles that a period covers at `now`. Custom dates include the whole end day. */
export function resolveRange({ timeframe, period, customStart, customEnd }: PeriodChoice, now: number): TimeRange {
  if (period !== 'custom') return rollingRange(period, timeframe, now);
  return { from: startOfDay(customStart), to: Math.min(startOfDay(customEnd) + DAY_MS, floorToCandle(now, timeframe)) };
}

export function countCandles({ from, to }: TimeRange, timeframe: Timeframe): number {
  return Math.max(0, Math.round((to - from) / TIMEFRAMES[timeframe].stepMs));
}

export function isPeriodAllowed(period: RollingPeriod, timeframe: Timeframe, now: number): boolean {
  return periodProblems({ timeframe, period, customStart: null, customEnd: null }, now).length === 0;
}

/** `period`, or the one closest to it in length that suits the timeframe. */
export function nearestAllowedPeriod(period: RollingPeriod, timeframe: Timeframe, now: number): RollingPeriod {
  const distance = (other: RollingPeriod) => Math.abs(PERIOD_IDS.indexOf(other) - PERIOD_IDS.indexOf(period));
  return PERIOD_IDS.filter((other) => isPeriodAllowed(other, timeframe, now)).sort(
    (a, b) => distance(a) - distance(b),
  )[0];
}

function dateProblem({ customStart, customEnd }: PeriodChoice, now: number): Problem | undefined {
  const start = startOfDay(customStart);
  const end = startOfDay(customEnd);
  if (Number.isNaN(start)) return { field: 'customStart', message: 'Choose a start date.' };
  if (Number.isNaN(end)) return { field: 'customEnd', message: 'Choose an end date.' };
  if (end > now) return { field: 'customEnd', message: 'The end can be no later than today (UTC).' };
  // The range runs to the end of its last day, so one day as both dates still starts before it ends.
  if (start > end) return { field: 'customStart', message: 'The start must be before the end.' };
  return undefined;
}

export function periodProblems(choice: PeriodChoice, now: number): Problem[] {
  const custom = choice.period === 'custom';
  const problem = custom ? dateProblem(choice, now) : undefined;
  if (problem) return [problem];
  const count = countCandles(resolveRange(choice, now), choice.timeframe);
  if (count > MAX_CANDLES) return [{ field: 'period', message: TOO_MANY_CANDLES }];
  if (custom && count === 0) return [{ field: 'period', message: 'No candle has closed in these dates yet.' }];
  if (!custom && count < MIN_CANDLES) {
    return [{ field: 'period', message: 'Choose a longer period or shorter timeframe.' }];
  }
  return [];
}
