import type { Watch } from '../exits/watch';
import type { Market } from '../market';
import type { Plot } from '../plots';
import type { Signal } from '../signal';
import type { ParamSpec } from './params';

/** The captions of the condition picker, in order. */
export const CONDITION_GROUPS = [
  'Stops',
  'Targets and time',
  'Trend',
  'Momentum',
  'Volatility',
  'Price and volume',
] as const;

/** A `cross` is true on one candle only, and a `state` for as long as it lasts. A `limit` is not a test. */
export type ConditionKind = 'cross' | 'state' | 'stop' | 'target' | 'timer' | 'limit';

type Values<Name extends string> = Readonly<Record<Name, number>>;

/** Everything about one condition type. Forms, validation, search ranges, charts, Learn and exports all read this. */
export interface ConditionDefinition<Name extends string = string> {
  label: string;
  /** One line that says when it is true. */
  summary: string;
  group: (typeof CONDITION_GROUPS)[number];
  kind: ConditionKind;
  limitsLoss?: true;
  params: Readonly<Record<Name, ParamSpec>>;
  /** Pairs of parameters that must be in this order. */
  order?: readonly (readonly [NoInfer<Name>, '<' | '<=', NoInfer<Name>])[];
  plot?(params: Values<Name>): Plot;
  /** The test, when it depends on the prices alone. */
  signal?(market: Market, params: Values<Name>): Signal;
  /** The test, when it depends on the position. `key` names this type with these parameters. */
  watch?(market: Market, params: Values<Name>, key: string): Watch;
}

export function define<Name extends string>(definition: ConditionDefinition<Name>): ConditionDefinition {
  return definition;
}
