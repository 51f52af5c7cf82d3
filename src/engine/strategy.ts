import type { ConditionType } from './conditions';
import type { Period } from './periods';
import type { Timeframe } from './timeframes';

export const MAX_ROWS = 3;
export const SIDES = ['buy', 'sell'] as const;

export type Side = (typeof SIDES)[number];
export type Join = 'AND' | 'OR';
export type Params = Readonly<Record<string, number>>;

/** One row of a rule. `id` is unique within its strategy, and `join` ties the row to the next one. */
export interface Condition {
  id: string;
  side: Side;
  type: ConditionType;
  params: Params;
  join: Join | null;
}

export interface Sizing {
  /** `amount` is in USD, `quantity` in BTC. Every trade has the same size: nothing compounds. */
  sizingMode: 'amount' | 'quantity';
  sizingValue: number;
}

/** What to trade on, apart from when. */
export interface Rule extends Sizing {
  buy: Condition[];
  sell: Condition[];
}

export interface Strategy extends Rule {
  timeframe: Timeframe;
  period: Period;
  /** `YYYY-MM-DD`, UTC. */
  customStart: string | null;
  customEnd: string | null;
  presetId: string | null;
}

/** Why a strategy cannot run. `field` is a key of Strategy, a condition's id, or a `paramKey`. */
export interface Problem {
  field: string;
  message: string;
}

/** Names one parameter of one row, such as `buy1.fast`. */
export function paramKey(conditionId: string, name: string): string {
  return `${conditionId}.${name}`;
}

export function allRows(rule: Pick<Rule, Side>): Condition[] {
  return [...rule.buy, ...rule.sell];
}

/** The BTC that one trade buys at `price`. */
export function quantityAt({ sizingMode, sizingValue }: Sizing, price: number): number {
  return sizingMode === 'amount' ? sizingValue / price : sizingValue;
}
