import type { BacktestSummary } from '../engine/backtest';
import type { TimeRange } from '../engine/periods';
import type { SearchOrigin } from '../engine/search/origin';
import type { Strategy } from '../engine/strategy';

import { z } from 'zod';

import { ADVICE_CODES } from '../engine/advice';
import { TIMEFRAMES } from '../engine/timeframes';
import { ruleProblems } from '../engine/validate';
import { searchOriginSchema, strategySchema } from './strategySchema';

/** What happened after a re-run's parent ended. It is kept in the child, which must outlive its parent. */
export interface SinceParent {
  parentName: string;
  /** When the parent's last candle closed: the dividing line. */
  from: number;
  /** False when the child covers only the time since the parent, the whole range having outgrown the limit. */
  includesParent: boolean;
  candles: number;
  /** Those that closed after the parent was saved, which nobody had seen then. */
  unseenCandles: number;
  pnlChange: number;
  /** Trades bought since. */
  trades: number;
  buyHoldPnl: number;
}

/** A saved test, without its trades and curves (see runDetail.ts). */
export interface Run extends BacktestSummary {
  id: string;
  name: string;
  createdAt: string;
  strategy: Strategy;
  /** The open times of the first and last candle tested. */
  dataStart: string;
  dataEnd: string;
  /** `cache`: no download was needed. `staleCache`: newer prices were wanted and could not be had. */
  pricesFrom: 'source' | 'cache' | 'staleCache';
  origin: SearchOrigin | null;
  starred: boolean;
  tags: string[];
  note: string;
  parentRunId: string | null;
  sinceParent: SinceParent | null;
}

/** The fields that a user can change. */
export type RunLabels = Pick<Run, 'name' | 'starred' | 'tags' | 'note'>;

const figure = z.number();
const optionalFigure = figure.nullable();
const count = z.int().nonnegative();

export const runSchema: z.ZodType<Run> = z.object({
  id: z.string().min(1),
  name: z.string(),
  createdAt: z.iso.datetime(),
  strategy: strategySchema.refine((strategy) => ruleProblems(strategy).length === 0),
  dataStart: z.iso.datetime(),
  dataEnd: z.iso.datetime(),
  pricesFrom: z.enum(['source', 'cache', 'staleCache']),
  origin: searchOriginSchema.nullable(),
  starred: z.boolean(),
  tags: z.array(z.string()),
  note: z.string(),
  parentRunId: z.string().nullable(),
  sinceParent: z
    .object({
      parentName: z.string(),
      from: figure,
      includesParent: z.boolean(),
      candles: count,
      unseenCandles: count,
      pnlChange: figure,
      trades: count,
      buyHoldPnl: figure,
    })
    .nullable(),
  candleCount: count,
  metrics: z.object({
    totalPnl: figure,
    trades: count,
    winRate: figure,
    profitFactor: optionalFigure,
    maxDrawdown: figure,
    maxDrawdownPct: figure,
    score: figure,
  }),
  checks: z.object({
    buyHoldPnl: figure,
    alwaysInPnl: figure,
    breakEvenFeePct: optionalFigure,
    timingRank: optionalFigure,
  }),
  figures: z.object({
    wins: count,
    losses: count,
    averageWin: optionalFigure,
    averageLoss: optionalFigure,
    bestTrade: optionalFigure,
    worstTrade: optionalFigure,
    longestLosingStreak: count,
    timeInMarketPct: figure,
    turnover: figure,
    pnlWithoutBestThree: figure,
    winnersPastStop: count,
    mostPositions: count,
    byExit: z.array(z.object({ exitRow: count.nullable(), trades: count, pnl: figure })),
  }),
  advice: z.array(z.enum(ADVICE_CODES)),
  sparkline: z.array(figure),
});

/** The candles that a run tested. */
export function rangeOf(run: Pick<Run, 'strategy' | 'dataStart' | 'dataEnd'>): TimeRange {
  return { from: Date.parse(run.dataStart), to: Date.parse(run.dataEnd) + TIMEFRAMES[run.strategy.timeframe].stepMs };
}
