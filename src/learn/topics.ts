import type { AdviceCode } from '../engine/advice';
import type { ConditionType } from '../engine/conditions';
import type { Metrics } from '../engine/metrics';
import type { Checks } from '../engine/report/checks';
import type { Figures } from '../engine/report/figures';

/** Whatever an ⓘ, or a tap on a figure, can ask about. */
export type Topic =
  | ConditionType
  | AdviceCode
  | keyof Metrics
  | keyof Checks
  | Exclude<keyof Figures, 'wins' | 'losses' | 'turnover' | 'mostPositions'>
  | 'timeframe'
  | 'joins'
  | 'sizing'
  | 'cumulativePnl'
  | 'fill'
  | 'bestAndWorstMoment'
  | 'rerun'
  | 'optimization'
  | 'overfitChance'
  | 'heldOut'
  | 'heatMap';
