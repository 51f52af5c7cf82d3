import type { DocumentFormat } from './document';

import { z } from 'zod';

import { DEFAULT_PRESET } from '../engine/presets';
import { CURRENCY_IDS } from '../format/money';
import { searchOriginSchema, strategySchema } from './strategySchema';

const APPEARANCES = ['dark', 'light', 'system'] as const;

const settingsSchema = z.object({
  disclaimerAccepted: z.boolean(),
  currency: z.enum(CURRENCY_IDS),
  appearance: z.enum(APPEARANCES),
  /** The latest exchange rates that the price source gave. */
  rates: z.partialRecord(z.enum(CURRENCY_IDS), z.object({ usdPerUnit: z.number().positive(), time: z.number() })),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  initial: { disclaimerAccepted: false, currency: 'USD', appearance: 'dark', rates: {} },
};

const draftSchema = z.object({
  strategy: strategySchema,
  /** The last search applied to the Builder. It counts for as long as one of its values is in the rule. */
  origin: searchOriginSchema.nullable(),
  /** Number fields as typed, by field, while they are being edited or do not read as a number. */
  typed: z.record(z.string(), z.string()),
});

export type Draft = z.infer<typeof draftSchema>;

export const DRAFT_FORMAT: DocumentFormat<Draft> = {
  key: 'draft',
  schema: draftSchema,
  initial: { strategy: DEFAULT_PRESET.strategy, origin: null, typed: {} },
};
