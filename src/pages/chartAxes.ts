import type uPlot from 'uplot';
import type { Pane } from './chartPanes';

import { scaleLinear, scaleLog, scaleUtc } from 'd3-scale';

import { LOG_FROM_RATIO } from '../engine/panes';
import { DAY_MS } from '../engine/timeframes';
import { formatUtc } from '../format/dates';
import { formatPlain } from '../format/numbers';
import { token } from './chartDom';

const HEADROOM = 0.07;
const HALF_LABEL_PIXELS = 18;
const CUSTOM_SCALE = 100 as uPlot.Scale.Distr;

const axisStyle = (): uPlot.Axis => ({
  stroke: token('muted'),
  font: '11px Inter, system-ui, sans-serif',
  grid: { stroke: token('grid'), width: 1 },
  ticks: { show: false },
});

function timeLabel(time: number): string {
  const date = new Date(time);
  if (time % DAY_MS !== 0) return formatUtc(time, 'HH:mm');
  return formatUtc(time, date.getUTCDate() > 1 ? 'D MMM' : date.getUTCMonth() > 0 ? 'MMM' : 'YYYY');
}

export function timeAxis(isLabelled: boolean): uPlot.Axis {
  return {
    ...axisStyle(),
    size: isLabelled ? 26 : 6,
    splits: (plot, _axis, min, max) =>
      scaleUtc([min, max], [0, 1])
        .ticks(plot.width / 110)
        .map(Number),
    values: (plot, times) =>
      times.map((time) => (isLabelled && plot.valToPos(time, 'x') > HALF_LABEL_PIXELS ? timeLabel(time) : '')),
  };
}

/** A scale that fits what is in view, and its axis. `onLog` lets it turn logarithmic, and hears whether it has. */
export function valueAxis(pane: Pane, onLog?: (isLog: boolean) => void): { scale: uPlot.Scale; axis: uPlot.Axis } {
  let isLog = false;
  const fwd = (value: number) => (isLog ? Math.log(Math.max(value, Number.EPSILON)) : value);
  const bwd = (value: number) => (isLog ? Math.exp(value) : value);

  function range(plot: uPlot, least: number | null, most: number | null): uPlot.Range.MinMax {
    const { min: lowestClose = 0, max: highestClose = 0 } = plot.series[plot.series.length - 1];
    isLog = onLog !== undefined && highestClose > LOG_FROM_RATIO * lowestClose;
    onLog?.(isLog);
    // A lower band can fall to zero and beyond, where a logarithm cannot follow.
    const floor = isLog ? Math.max(least ?? 0, lowestClose / 2) : (least ?? 0);
    const [low, high] = [Math.min(floor, ...pane.alwaysShown), Math.max(most ?? 0, ...pane.alwaysShown)].map(fwd);
    const room = HEADROOM * (high - low || Math.abs(high)) || 1;
    return [bwd(low - room), bwd(high + room)];
  }

  function splits(plot: uPlot, _axis: number, min: number, max: number): number[] {
    const count = Math.max(3, plot.height / 60);
    if (!isLog) return scaleLinear([min, max], [0, 1]).ticks(count);
    const leadingDigits = max / min > 1000 ? /^1/ : /^[125]/;
    return scaleLog([min, max], [0, 1])
      .ticks()
      .filter((tick) => leadingDigits.test(tick.toExponential()));
  }

  const label = (tick: number) => (Math.abs(tick) >= 1e6 ? `${formatPlain(tick / 1e6)}M` : formatPlain(tick));
  return {
    scale: { distr: CUSTOM_SCALE, fwd, bwd, range },
    axis: {
      ...axisStyle(),
      side: 1,
      size: 62,
      splits,
      filter: (_plot, ticks) => ticks,
      values: (_plot, ticks) => ticks.map(label),
    },
  };
}
