import type { ParamRange } from '../engine/search/grid';
import type { SearchOrigin } from '../engine/search/origin';
import type { Strategy } from '../engine/strategy';

import { z } from 'zod';

import { CONDITION_TYPES } from '../engine/conditions';
import { PERIOD_IDS } from '../engine/periods';
import { SIDES } from '../engine/strategy';
import { TIMEFRAME_IDS } from '../engine/timeframes';

// These check shape only. Whether the values make a rule that can run is for engine/validate.ts.

const paramsSchema = z.record(z.string(), z.number());

const conditionSchema = z.object({
  id: z.string(),
  side: z.enum(SIDES),
  type: z.enum(CONDITION_TYPES),
  params: paramsSchema,
  join: z.enum(['AND', 'OR']).nullable(),
});

export const strategySchema: z.ZodType<Strategy> = z.object({
  timeframe: z.enum(TIMEFRAME_IDS),
  period: z.enum([...PERIOD_IDS, 'custom']),
  customStart: z.iso.date().nullable(),
  customEnd: z.iso.date().nullable(),
  buy: z.array(conditionSchema),
  sell: z.array(conditionSchema),
  sizingMode: z.enum(['amount', 'quantity']),
  sizingValue: z.number(),
  presetId: z.string().nullable(),
});

export const paramRangeSchema: z.ZodType<ParamRange> = z.object({
  param: z.string(),
  min: z.number(),
  max: z.number(),
  step: z.number(),
  linked: z.array(z.string()).optional(),
});

export const searchOriginSchema: z.ZodType<SearchOrigin> = z.object({
  tried: z.int(),
  tuned: z.array(z.object({ type: z.enum(CONDITION_TYPES), name: z.string(), value: z.number() })),
  overfit: z
    .object({
      overfitChance: z.number(),
      heldOutParams: paramsSchema,
      heldOutPnl: z.number(),
      heldOutStanding: z.number(),
      heldOutTrades: z.int(),
      heldOutFrom: z.number(),
      heldOutBuyHoldPnl: z.number(),
      distinctResults: z.int(),
    })
    .nullable(),
  heldOutSetting: z.string().nullable(),
});
