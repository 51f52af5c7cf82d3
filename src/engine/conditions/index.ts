import type { Plot, PlotLine } from '../plots';
import type { Condition, Params, Side } from '../strategy';
import type { ConditionDefinition } from './definition';

import { atrStop, atrTarget, chandelierStop } from './atrExits';
import {
  closeAboveEma,
  closeBelowEma,
  emaCrossDown,
  emaCrossUp,
  smaCrossDown,
  smaCrossUp,
  smaDiscount,
} from './averages';
import { aboveUpperBand, belowLowerBand, upperBandBreakout } from './bollinger';
import { adxAbove, dmiCrossDown, dmiCrossUp } from './dmi';
import { donchianBreakdown, donchianBreakout } from './donchian';
import { barsHeld, positionsHeld } from './holding';
import { aboveCloud, belowCloud, ichimokuCrossUp } from './ichimoku';
import { macdAboveZero, macdCrossDown, macdCrossUp } from './macd';
import { breakEvenStop, stagedTrailingStop, stopLoss, takeProfit, trailingStop } from './percentExits';
import { rciCrossDown, rciCrossUp } from './rci';
import { rsiAbove, rsiBelow, rsiCrossUp } from './rsi';
import { sarFlipDown, sarFlipUp } from './sar';
import { stochasticCrossDown, stochasticCrossUp } from './stochastic';
import { consecutiveDown, consecutiveUp, dipStreak } from './streaks';
import { volumeSpike } from './volume';

// Type and parameter names are stored with every run: renaming one needs a migration.

const BUY_CONDITIONS = {
  emaCrossUp,
  smaCrossUp,
  closeAboveEma,
  smaDiscount,
  belowLowerBand,
  upperBandBreakout,
  macdCrossUp,
  macdAboveZero,
  rsiBelow,
  rsiCrossUp,
  stochasticCrossUp,
  rciCrossUp,
  dmiCrossUp,
  adxAbove,
  ichimokuCrossUp,
  aboveCloud,
  donchianBreakout,
  sarFlipUp,
  volumeSpike,
  dipStreak,
};

const SELL_CONDITIONS = {
  stopLoss,
  takeProfit,
  trailingStop,
  stagedTrailingStop,
  breakEvenStop,
  atrStop,
  chandelierStop,
  atrTarget,
  barsHeld,
  positionsHeld,
  consecutiveUp,
  consecutiveDown,
  emaCrossDown,
  smaCrossDown,
  closeBelowEma,
  aboveUpperBand,
  macdCrossDown,
  rsiAbove,
  stochasticCrossDown,
  rciCrossDown,
  dmiCrossDown,
  belowCloud,
  donchianBreakdown,
  sarFlipDown,
};

export type ConditionType = keyof typeof BUY_CONDITIONS | keyof typeof SELL_CONDITIONS;

export const CONDITIONS: Readonly<Record<ConditionType, ConditionDefinition>> = {
  ...BUY_CONDITIONS,
  ...SELL_CONDITIONS,
};

export const TYPES_BY_SIDE: Readonly<Record<Side, readonly ConditionType[]>> = {
  buy: Object.keys(BUY_CONDITIONS) as ConditionType[],
  sell: Object.keys(SELL_CONDITIONS) as ConditionType[],
};

export const CONDITION_TYPES = Object.keys(CONDITIONS) as ConditionType[];

type Setting = Pick<Condition, 'type' | 'params'>;

export function initialParams(type: ConditionType): Params {
  return Object.fromEntries(Object.entries(CONDITIONS[type].params).map(([name, spec]) => [name, spec.initial]));
}

/** The label with its values, such as "Trailing stop 3%" or "EMA golden cross 20/50". */
export function describeCondition({ type, params }: Setting): string {
  const definition = CONDITIONS[type];
  const values = Object.entries(definition.params).map(([name, spec]) => `${params[name]}${spec.unit ?? ''}`);
  return `${definition.label} ${values.join('/').replace('-', '−')}`;
}

/** What the rows draw. Rows that use one indicator repeat its lines; `linesOf` gives each once. */
export function plotsOf(rows: readonly Setting[]): Plot[] {
  return rows.flatMap(({ type, params }) => CONDITIONS[type].plot?.(params) ?? []);
}

export function linesOf(rows: readonly Setting[]): PlotLine[] {
  const lines = plotsOf(rows).flatMap((plot) => plot.lines);
  return lines.filter((line, index) => lines.findIndex((other) => other.label === line.label) === index);
}
