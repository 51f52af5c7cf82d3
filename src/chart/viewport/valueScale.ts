import type { Tick } from './sheet';

import { scaleLinear, scaleLog } from 'd3-scale';

import { LOG_FROM_RATIO } from '../../engine/panes';
import { formatNumber } from '../../format/numbers';

/** The lowest and the highest of some values. With no values, `low` is above `high`. */
export interface Extent {
  low: number;
  high: number;
}

/** `low` is at the bottom edge of a pane and `high` at its top. */
export interface ValueScale extends Extent {
  height: number;
  isLog: boolean;
  /** Points from the top. NaN stays NaN. */
  y(value: number): number;
}

const POINTS_A_TICK = 46;
const LABEL_HEIGHT = 14;

export function joinExtents(extents: readonly Extent[]): Extent {
  return { low: Math.min(...extents.map(({ low }) => low)), high: Math.max(...extents.map(({ high }) => high)) };
}

export function extentOfValues(values: readonly number[]): Extent {
  return { low: Math.min(...values), high: Math.max(...values) };
}

/** Whether prices get a logarithmic axis: as the user chose, or else by how far apart they lie. */
export function wantsLog({ low, high }: Extent, choice?: boolean): boolean {
  return low > 0 && (choice ?? high > LOG_FROM_RATIO * low);
}

/** Fits an extent into `height`, leaving `margin` points free above and below. A flat one lies in the middle. */
export function fitScale(extent: Extent, height: number, margin: number, isLog = false): ValueScale {
  const ends = extent.low <= extent.high ? [extent.low, extent.high] : [1, 1];
  const [low, high] = isLog ? ends.map(Math.log) : ends;
  const size = Math.max(Math.abs(low), Math.abs(high));
  const range = high - low > size * 1e-9 ? high - low : size / 100 || 2;
  const perPoint = range / Math.max(1, height - 2 * margin);
  const top = (low + high + perPoint * height) / 2;
  const bottom = top - perPoint * height;
  if (!isLog) return { low: bottom, high: top, height, isLog, y: (value) => (top - value) / perPoint };
  // A lower band can fall to zero or less, which has no logarithm.
  const floor = Math.exp(bottom - range);
  const y = (value: number) => (top - Math.log(Math.max(value, floor))) / perPoint;
  return { low: Math.exp(bottom), high: Math.exp(top), height, isLog, y };
}

function roundValues({ low, high, isLog }: ValueScale, count: number): number[] {
  if (!isLog || high / low <= LOG_FROM_RATIO) return scaleLinear([low, high], [0, 1]).ticks(count);
  const perDecade = count / Math.log10(high / low);
  const leading = perDecade >= 2.2 ? '125' : perDecade >= 1.4 ? '13' : '1';
  const everyDigit = scaleLog([low, high], [0, 1]).ticks(20);
  return everyDigit.filter((value) => leading.includes(value.toExponential(0)[0]));
}

interface TickOptions {
  /** The values to label, the most wanted first. Without them, round ones are chosen. */
  values?: readonly number[];
  format?(value: number): string;
}

/** Labels that are whole inside the pane and clear of each other. */
export function valueTicks(scale: ValueScale, options: TickOptions = {}): Tick[] {
  const { values = roundValues(scale, Math.max(3, scale.height / POINTS_A_TICK)) } = options;
  const decimals = Math.max(0, ...values.map((value) => value.toFixed(6).replace(/^.*\.|0+$/g, '').length));
  const ticks: Tick[] = [];
  for (const value of values) {
    const tick = { at: scale.y(value), label: options.format?.(value) ?? formatNumber(value, decimals) };
    const isInside = Math.abs(tick.at - scale.height / 2) <= (scale.height - LABEL_HEIGHT) / 2 + 3;
    if (isInside && ticks.every(({ at }) => Math.abs(at - tick.at) >= LABEL_HEIGHT)) ticks.push(tick);
  }
  return ticks;
}
