import type { ConditionType } from './conditions';
import type { RollingPeriod } from './periods';
import type { Condition, Params, Side, Strategy } from './strategy';
import type { Timeframe } from './timeframes';

import { withRow } from './edit';

export interface Preset {
  id: string;
  name: string;
  group: 'Follow the trend' | 'Buy the rebound';
  summary: string;
  strategy: Strategy;
}

/** Types in row order, each with the parameters that differ from its defaults. */
export type Rows = Partial<Record<ConditionType, Params>>;

interface Recipe extends Omit<Preset, 'strategy'> {
  range: [Timeframe, RollingPeriod];
  /** Joined by AND. */
  buy: Rows;
  /** Joined by OR. */
  sell: Rows;
}

/** Textbook rules, not tuned for profit. */
const RECIPES: Recipe[] = [
  {
    id: 'emaGoldenCross',
    name: 'EMA golden cross',
    group: 'Follow the trend',
    summary: 'Buys when a fast average overtakes a slow one.',
    range: ['4h', '2y'],
    buy: { emaCrossUp: {} },
    sell: { emaCrossDown: {}, trailingStop: { percent: 3 } },
  },
  {
    id: 'bollingerCounterTrend',
    name: 'Bollinger counter-trend',
    group: 'Buy the rebound',
    summary: 'Buys an unusually low close and sells an unusually high one.',
    range: ['4h', '1y'],
    buy: { belowLowerBand: {} },
    sell: { aboveUpperBand: {}, stopLoss: {} },
  },
  {
    id: 'rsiRebound',
    name: 'RSI rebound',
    group: 'Buy the rebound',
    summary: 'Buys as heavy selling eases and sells into heavy buying.',
    range: ['1h', '6mo'],
    buy: { rsiCrossUp: {} },
    sell: { rsiAbove: {}, stopLoss: {} },
  },
  {
    id: 'macdWithTrend',
    name: 'MACD with the trend',
    group: 'Follow the trend',
    summary: 'Buys fresh momentum, but only in a long uptrend.',
    range: ['4h', '2y'],
    buy: { macdCrossUp: {}, closeAboveEma: {} },
    sell: { macdCrossDown: {}, atrStop: {} },
  },
  {
    id: 'donchianBreakout',
    name: 'Donchian breakout',
    group: 'Follow the trend',
    summary: 'Buys a 20-day high and sells a 10-day low.',
    range: ['1d', '5y'],
    buy: { donchianBreakout: {} },
    sell: { donchianBreakdown: {}, atrStop: {} },
  },
  {
    id: 'ichimokuCloudRide',
    name: 'Ichimoku cloud ride',
    group: 'Follow the trend',
    summary: 'Buys an upturn above the cloud and holds while it lasts.',
    range: ['4h', '2y'],
    buy: { ichimokuCrossUp: {}, aboveCloud: {} },
    sell: { belowCloud: {}, chandelierStop: {} },
  },
  {
    id: 'stochasticSwing',
    name: 'Stochastic swing',
    group: 'Buy the rebound',
    summary: 'Buys a turn near the bottom of the recent range.',
    range: ['4h', '1y'],
    buy: { stochasticCrossUp: {} },
    sell: { stochasticCrossDown: {}, stopLoss: {} },
  },
  {
    id: 'rciReversal',
    name: 'RCI reversal',
    group: 'Buy the rebound',
    summary: 'Buys when a steady fall breaks and sells when a steady rise does.',
    range: ['4h', '1y'],
    buy: { rciCrossUp: {} },
    sell: { rciCrossDown: {}, stopLoss: {} },
  },
  {
    id: 'adxStrongTrend',
    name: 'ADX strong trend',
    group: 'Follow the trend',
    summary: 'Buys when upward moves take over in a trending market.',
    range: ['4h', '2y'],
    buy: { dmiCrossUp: {}, adxAbove: { level: 20 } },
    sell: { dmiCrossDown: {}, stagedTrailingStop: {} },
  },
  {
    id: 'sarFollow',
    name: 'Parabolic SAR follow',
    group: 'Follow the trend',
    summary: 'Holds for as long as the dots stay under the price.',
    range: ['1d', '3y'],
    buy: { sarFlipUp: {} },
    sell: { sarFlipDown: {}, stopLoss: { percent: 8 } },
  },
  {
    id: 'buyTheDip',
    name: 'Buy the dip',
    group: 'Buy the rebound',
    summary: 'Buys after three falling days, up to three trades at once.',
    range: ['1d', '3y'],
    buy: { dipStreak: {} },
    sell: { takeProfit: { percent: 6 }, stopLoss: { percent: 10 }, positionsHeld: {} },
  },
];

export function rowsOf(side: Side, rows: Rows): Condition[] {
  return Object.entries(rows).reduce<Condition[]>(
    (built, [type, params]) => withRow(built, side, type as ConditionType, params),
    [],
  );
}

export const PRESETS: readonly Preset[] = RECIPES.map(({ range: [timeframe, period], buy, sell, ...preset }) => ({
  ...preset,
  strategy: {
    timeframe,
    period,
    customStart: null,
    customEnd: null,
    buy: rowsOf('buy', buy),
    sell: rowsOf('sell', sell),
    sizingMode: 'amount',
    sizingValue: 1000,
    presetId: preset.id,
  },
}));

export const DEFAULT_PRESET = PRESETS[0];

export function findPreset(id: string | null): Preset | undefined {
  return PRESETS.find((preset) => preset.id === id);
}

function chainKey(rows: readonly Condition[]): string {
  return JSON.stringify(rows.map(({ type, params, join }) => [type, Object.entries(params).sort(), join]));
}

/** The preset with exactly these conditions. An edited rule must not go on under a preset's name. */
export function matchPreset({ buy, sell }: Pick<Strategy, Side>): Preset | undefined {
  const [buyKey, sellKey] = [chainKey(buy), chainKey(sell)];
  return PRESETS.find(({ strategy }) => chainKey(strategy.buy) === buyKey && chainKey(strategy.sell) === sellKey);
}
